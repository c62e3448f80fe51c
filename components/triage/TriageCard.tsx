import { StyleSheet } from 'react-native';

import { CardFace } from '@/components/stack/CardFace';
import type { CardSize } from '@/components/stack/CardStack';
import { CardBadge } from '@/components/today/CardBadge';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { countDaysBetween, toLocalDate } from '@/lib/dates/localDate';
import type { Card } from '@/types/card';
import type { TriageSource } from '@/types/triage';

/** Shows the deadline as Today does. Without one it names the person who has the card, or else its first tag. */
function TriageBadge({ card }: { card: Card }) {
	const t = useTranslator();
	const [firstTag] = card.tags;
	if (card.dueAt !== null) return <CardBadge card={card} />;
	if (card.delegatedTo) return <Chip label={t('deck.row.waitingOn', { name: card.delegatedTo })} fill="cardTint" />;
	return firstTag ? <Chip label={`#${firstTag}`} fill="cardTint" /> : null;
}

interface TriageCardProps {
	card: Card;
	source: TriageSource;
	size: CardSize;
	onOpen: () => void;
}

/** Shows how long ago the card was last touched or, for a missed plan, planned. */
export function TriageCard({ card, source, size, onOpen }: TriageCardProps) {
	const t = useTranslator();
	const formatter = useFormatter();
	const missedDate = source === 'missedPlans' ? card.plannedDate : null;
	const date = missedDate ?? toLocalDate(new Date(card.lastTouchedAt));
	const dayCount = countDaysBetween(date, formatter.today);

	return (
		<CardFace
			card={card}
			size={size}
			background={
				<Touchable
					label={t('triage.openCard', { title: card.title })}
					onPress={onOpen}
					style={StyleSheet.absoluteFill}
				/>
			}
			badge={<TriageBadge card={card} />}
			footer={
				<Text color="cardTextMuted" size={14} numberOfLines={2} maxFontSizeMultiplier={1}>
					{t(missedDate ? 'triage.plannedFor' : 'triage.untouchedSince', { date: formatter.formatShortDate(date) })}
				</Text>
			}
			corner={dayCount > 0 ? { value: dayCount, unit: t('triage.dayUnit', { count: dayCount }) } : null}
		/>
	);
}
