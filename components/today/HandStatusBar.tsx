import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Segment, SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text, TextSpan } from '@/components/ui/Text';
import { useDeferredTables } from '@/hooks/useDeferredTables';
import { useMoment } from '@/hooks/useMoment';
import { useTables } from '@/hooks/useTables';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { summarizeHand } from '@/lib/deal/hand';
import { getUndealtCounter, listUndealtTodayCards, type UndealtCounter } from '@/lib/deal/undealtCards';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import type { TodaySheet } from './TodaySheets';

const MAX_PIP_COUNT = 9;

/** One pip per card of the hand: green when it is done. */
function HandPips({ doneCount, openCount }: { doneCount: number; openCount: number }) {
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

function BudgetSegment({ isNarrow }: { isNarrow: boolean }) {
	const t = useTranslator();
	const { colors } = useTheme();
	const usedMin = useTables((tables, today) => summarizeHand(tables, today).usedMin);
	const budgetMin = useTables(tables => tables.settings.budgetMin);
	const label = t(budgetMin === null ? 'today.status.minutesLabel' : 'today.status.budgetLabel', {
		usedMin,
		budgetMin,
	});
	return (
		<Segment accessible role="group" aria-label={label} style={[styles.segment, isNarrow && styles.narrow]}>
			<Text variant="label" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1}>
				{usedMin}
				<TextSpan color="textMuted">{`${budgetMin === null ? '' : ` / ${budgetMin}`} ${t('today.minuteUnit')}`}</TextSpan>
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

function OpenCountSegment({ onPress }: { onPress: () => void }) {
	const t = useTranslator();
	const openCount = useTables((tables, today) => summarizeHand(tables, today).openCards.length);
	const doneCount = useTables((tables, today) => summarizeHand(tables, today).doneCards.length);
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
			<HandPips doneCount={doneCount} openCount={openCount} />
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

/** Minutes mean nothing without a budget or any estimate. */
function hasMinutes(tables: Tables, today: LocalDate): boolean {
	const { openCards, doneCards } = summarizeHand(tables, today);
	return tables.settings.budgetMin !== null || [...openCards, ...doneCards].some(card => card.estimateMin !== null);
}

interface HandStatusBarProps {
	onOpenSheet: (sheet: TodaySheet) => void;
}

const StatusSegments = memo(function StatusSegments({ onOpenSheet, ...counter }: HandStatusBarProps & UndealtCounter) {
	const isBudgetShown = useTables(hasMinutes);
	const hasUndealtCards = counter.cardCount > 0;
	return (
		<SegmentBar>
			<OpenCountSegment onPress={() => onOpenSheet({ name: 'hand' })} />
			{isBudgetShown && <BudgetSegment isNarrow={hasUndealtCards} />}
			{hasUndealtCards && <UndealtSegment {...counter} onPress={() => onOpenSheet({ name: 'undealt' })} />}
		</SegmentBar>
	);
});

/** Cards left, minutes used, and the count of the commitments outside the hand. */
export function HandStatusBar({ onOpenSheet }: HandStatusBarProps) {
	const decayOn = useTables(tables => tables.settings.decayOn);
	const counter = getUndealtCounter(useDeferredTables(listUndealtTodayCards), useMoment(), decayOn);
	return <StatusSegments {...counter} onOpenSheet={onOpenSheet} />;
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
