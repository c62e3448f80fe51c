import { CardFace } from '@/components/stack/CardFace';
import type { CardSize } from '@/components/stack/CardStack';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { countDaysBetween, toLocalDate } from '@/lib/dates/localDate';
import { describeDeadline } from '@/lib/format/describeCard';
import type { Card } from '@/types/card';

export function StaleCard({ card, size }: { card: Card; size: CardSize }) {
	const t = useTranslator();
	const formatter = useFormatter();
	const touchedDate = toLocalDate(new Date(card.lastTouchedAt));
	const [firstTag] = card.tags;
	const badgeLabel =
		(card.delegatedTo && t('deck.row.waitingOn', { name: card.delegatedTo })) ??
		describeDeadline(card, formatter)?.accessibleText ??
		(firstTag && `#${firstTag}`);

	return (
		<CardFace
			card={card}
			size={size}
			badge={badgeLabel ? <Chip label={badgeLabel} fill="cardTint" /> : null}
			footer={
				<Text color="cardTextMuted" size={14} numberOfLines={2} maxFontSizeMultiplier={1}>
					{t('triage.untouchedSince', { date: formatter.formatShortDate(touchedDate) })}
				</Text>
			}
			corner={{ value: countDaysBetween(touchedDate, formatter.today), unit: t('triage.dayUnit') }}
		/>
	);
}
