import { StyleSheet } from 'react-native';

import { CardFace } from '@/components/stack/CardFace';
import type { CardSize } from '@/components/stack/CardStack';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLate } from '@/hooks/useIsLate';
import { useTranslator } from '@/hooks/useTranslator';
import { countDaysBetween, toLocalDate } from '@/lib/dates/localDate';
import { describeDeadline } from '@/lib/format/describeCard';
import type { Card } from '@/types/card';
import type { TriageSource } from '@/types/triage';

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
	const isLate = useIsLate(card);
	const missedDate = source === 'missedPlans' ? card.plannedDate : null;
	const date = missedDate ?? toLocalDate(new Date(card.lastTouchedAt));
	const dayCount = countDaysBetween(date, formatter.today);
	const [firstTag] = card.tags;
	const badgeLabel =
		(card.delegatedTo && t('deck.row.waitingOn', { name: card.delegatedTo })) ??
		describeDeadline(card, formatter, isLate)?.accessibleText ??
		(firstTag && `#${firstTag}`);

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
			badge={badgeLabel ? <Chip label={badgeLabel} fill="cardTint" /> : null}
			footer={
				<Text color="cardTextMuted" size={14} numberOfLines={2} maxFontSizeMultiplier={1}>
					{t(missedDate ? 'triage.plannedFor' : 'triage.untouchedSince', { date: formatter.formatShortDate(date) })}
				</Text>
			}
			corner={dayCount > 0 ? { value: dayCount, unit: t('triage.dayUnit', { count: dayCount }) } : null}
		/>
	);
}
