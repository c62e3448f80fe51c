import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { PRIORITY_LABEL_KEYS } from '@/components/ui/PriorityDots';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useTables } from '@/hooks/useTables';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getDealReason } from '@/lib/deal/dealReason';
import { calculateScore, MAX_SCORE } from '@/lib/deal/score';
import { PRIORITY_COLORS } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

function describeUrgency(t: TFunction, daysToDue: number): string {
	if (daysToDue < 0) return t('deck.row.daysLate', { count: -daysToDue });
	return daysToDue === 0 ? t('today.score.dueToday') : t('today.score.dueIn', { count: daysToDue });
}

/** "Why this card": the parts of its score, and the reason where those do not explain it. */
export function ScoreBreakdownPanel({ card }: { card: Card }) {
	const t = useTranslator();
	const { colors } = useTheme();
	const today = useAppStore(state => state.planningDate);
	const decayOn = useAppStore(state => state.tables.settings.decayOn);
	const reason = useTables((tables, date) => getDealReason(tables, date, card));
	const { priority, urgency, decay, total, daysToDue } = calculateScore(card, today, decayOn);

	const parts = [
		...(priority > 0 ? [{ label: t(PRIORITY_LABEL_KEYS[card.priority]), points: `+${priority}` }] : []),
		...(daysToDue !== null && urgency > 0 ? [{ label: describeUrgency(t, daysToDue), points: `+${urgency}` }] : []),
		...(decay > 0 ? [{ label: t('today.score.decay'), points: `−${decay}` }] : []),
	];
	const barSegments = [
		{ flex: priority, backgroundColor: colors[PRIORITY_COLORS[card.priority]] },
		{ flex: urgency - decay, backgroundColor: colors.actionPrimary },
		{ flex: MAX_SCORE - total, backgroundColor: colors.cardTint },
	].filter(segment => segment.flex > 0);

	return (
		<View style={[styles.panel, { backgroundColor: colors.card }]}>
			<View style={styles.line}>
				<Text variant="labelSmall" color="cardTextMuted">
					{t('today.score.title')}
				</Text>
				{parts.length > 0 && (
					<Text variant="headline" size={32} color="cardText">
						{total}
					</Text>
				)}
			</View>
			{parts.length > 0 && (
				<View style={styles.bar}>
					{barSegments.map((segment, index) => (
						<View key={index} style={[SHAPES.segment, segment]} />
					))}
				</View>
			)}
			{parts.map(({ label, points }) => (
				<View key={label} accessible role="group" aria-label={`${label}, ${points}`} style={styles.line}>
					<Text color="cardTextMuted" style={styles.label}>
						{label}
					</Text>
					<Text variant="rowTitle" size={17} color="cardText">
						{points}
					</Text>
				</View>
			))}
			{reason !== 'score' && (
				<Text variant="rowTitle" size={17} color="cardText">
					{t(`today.score.reasons.${reason}`)}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { ...SHAPES.diagonal, gap: SPACING.segmentGap, padding: SPACING.inset, pointerEvents: 'none' },
	line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.groupGap },
	label: { flexShrink: 1 },
	bar: { height: 12, flexDirection: 'row', gap: 2, marginBottom: SPACING.segmentGap },
});
