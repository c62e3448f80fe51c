import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Segment, SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text, TextSpan } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { summarizeHand } from '@/lib/deal/hand';
import { getUndealtCounter, listUndealtTodayCards, type UndealtCounter } from '@/lib/deal/undealtCards';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

import type { TodaySectionProps } from './TodaySheets';

const MAX_PIP_COUNT = 9;
/** In a compact window with all three segments, more pips than this would shrink to lines. */
const MAX_COMPACT_PIP_COUNT = 3;

interface CardCounts {
	openCount: number;
	doneCount: number;
}

/** One pip per card of the hand: green when it is done. */
function HandPips({ doneCount, openCount }: CardCounts) {
	const { colors } = useTheme();
	const totalCount = doneCount + openCount;
	const pipCount = Math.min(totalCount, MAX_PIP_COUNT);
	const donePipCount = Math.floor((doneCount / totalCount) * pipCount);
	return (
		<View style={styles.pips}>
			{Array.from({ length: pipCount }, (_, index) => (
				<View
					key={index}
					style={[styles.pip, { backgroundColor: index < donePipCount ? colors.actionComplete : colors.text }]}
				/>
			))}
		</View>
	);
}

interface BudgetSegmentProps {
	usedMin: number;
	budgetMin: number | null;
	isNarrow: boolean;
}

function BudgetSegment({ usedMin, budgetMin, isNarrow }: BudgetSegmentProps) {
	const t = useTranslator();
	const { colors, isCompact } = useTheme();
	// Beside both counters, a compact window has no room for the unit after two three-digit numbers.
	const hasUnit = !(isCompact && isNarrow && usedMin >= 100 && budgetMin !== null);
	const label = t(budgetMin === null ? 'today.status.minutesLabel' : 'today.status.budgetLabel', {
		usedMin,
		budgetMin,
	});
	return (
		<Segment accessible role="group" aria-label={label} style={[styles.segment, isNarrow && styles.narrow]}>
			<Text variant="label" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1}>
				{usedMin}
				<TextSpan color="textMuted">
					{budgetMin !== null && ` / ${budgetMin}`}
					{hasUnit && ` ${t('today.minuteUnit')}`}
				</TextSpan>
			</Text>
			{budgetMin !== null && (
				<View
					style={[
						styles.budgetBar,
						{ width: `${Math.min(1, usedMin / budgetMin) * 100}%`, backgroundColor: colors.actionPrimary },
					]}
				/>
			)}
		</Segment>
	);
}

interface OpenCountSegmentProps extends CardCounts {
	isNarrow: boolean;
	onPress: () => void;
}

function OpenCountSegment({ openCount, doneCount, isNarrow, onPress }: OpenCountSegmentProps) {
	const t = useTranslator();
	const { isCompact } = useTheme();
	const hasPips = !(isCompact && isNarrow) || openCount + doneCount <= MAX_COMPACT_PIP_COUNT;
	return (
		<SegmentButton
			label={t('today.status.leftLabel', { count: openCount })}
			onPress={onPress}
			style={[styles.segment, styles.leftSegment]}
		>
			<Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.leftCount}>
				{openCount}
				<TextSpan color="textMuted">{` ${t('today.status.left')}`}</TextSpan>
			</Text>
			{hasPips && <HandPips doneCount={doneCount} openCount={openCount} />}
		</SegmentButton>
	);
}

function UndealtSegment({ kind, cardCount, onPress }: UndealtCounter & { onPress: () => void }) {
	const t = useTranslator();
	const color = kind === 'late' ? 'actionDelete' : 'actionPrimary';
	return (
		<SegmentButton
			label={t(kind === 'late' ? 'today.status.lateLabel' : 'today.status.alsoLabel', { count: cardCount })}
			onPress={onPress}
			style={[styles.segment, styles.narrow]}
		>
			<Text variant="label" color={color} maxFontSizeMultiplier={1}>
				{t(kind === 'late' ? 'today.status.late' : 'today.status.also', { count: cardCount })}
			</Text>
			<Icon name="chevron-right" size={12} color={color} />
		</SegmentButton>
	);
}

/** Cards left, minutes used, and the count of the commitments outside the hand. */
export function HandStatusBar({ tables, now, onOpenSheet }: TodaySectionProps) {
	const { budgetMin, decayOn } = tables.settings;
	const { openCards, doneCards, usedMin } = summarizeHand(tables, now.planningDate);
	const counter = getUndealtCounter(listUndealtTodayCards(tables, now.planningDate), now, decayOn);
	const hasMinutes = budgetMin !== null || [...openCards, ...doneCards].some(card => card.estimateMin !== null);
	const hasUndealtCards = counter.cardCount > 0;
	return (
		<SegmentBar>
			<OpenCountSegment
				openCount={openCards.length}
				doneCount={doneCards.length}
				isNarrow={hasMinutes && hasUndealtCards}
				onPress={() => onOpenSheet({ name: 'hand' })}
			/>
			{hasMinutes && <BudgetSegment usedMin={usedMin} budgetMin={budgetMin} isNarrow={hasUndealtCards} />}
			{hasUndealtCards && <UndealtSegment {...counter} onPress={() => onOpenSheet({ name: 'undealt' })} />}
		</SegmentBar>
	);
}

const styles = StyleSheet.create({
	segment: { flexBasis: 'auto', paddingHorizontal: SPACING.groupGap },
	leftSegment: {
		flexShrink: 1,
		justifyContent: 'space-between',
		paddingHorizontal: SPACING.screenMargin,
	},
	leftCount: { flexShrink: 0 },
	narrow: { flexGrow: 0, gap: 6, paddingHorizontal: 10 },
	pips: { flexShrink: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 2, overflow: 'hidden' },
	pip: { ...SHAPES.segment, width: 11, height: 15, flexShrink: 1, minWidth: 1 },
	budgetBar: { position: 'absolute', left: 0, bottom: 0, height: 3 },
});
