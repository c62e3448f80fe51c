import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Segment, SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text, TextSpan } from '@/components/ui/Text';
import { useDeferredTables } from '@/hooks/useDeferredTables';
import { useTables } from '@/hooks/useTables';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { listUndealtTodayCards } from '@/lib/deal/candidates';
import { summarizeHand } from '@/lib/deal/hand';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

import { HandSheet } from './HandSheet';
import { UndealtTodaySheet } from './UndealtTodaySheet';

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

const BudgetSegment = memo(function BudgetSegment({ isNarrow }: { isNarrow: boolean }) {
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
});

const OpenCountSegment = memo(function OpenCountSegment({ onPress }: { onPress: () => void }) {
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
});

const UndealtSegment = memo(function UndealtSegment({ count, onPress }: { count: number; onPress: () => void }) {
	const t = useTranslator();
	return (
		<SegmentButton
			label={t('today.status.alsoLabel', { count })}
			onPress={onPress}
			style={[styles.segment, styles.narrow]}
		>
			<Text variant="label" color="actionPrimary" maxFontSizeMultiplier={1}>
				{t('today.status.also', { count })}
			</Text>
			<Icon name="chevron-right" size={12} color="actionPrimary" />
		</SegmentButton>
	);
});

/** Cards left, minutes used, and the count of today's cards outside the hand. */
export function HandStatusBar() {
	const undealtCount = useDeferredTables(listUndealtTodayCards).length;
	const [sheetName, setSheetName] = useState<'hand' | 'undealt' | null>(null);
	const openHandSheet = useCallback(() => setSheetName('hand'), []);
	const openUndealtSheet = useCallback(() => setSheetName('undealt'), []);
	const closeSheet = () => setSheetName(null);

	return (
		<>
			<SegmentBar>
				<OpenCountSegment onPress={openHandSheet} />
				<BudgetSegment isNarrow={undealtCount > 0} />
				{undealtCount > 0 && <UndealtSegment count={undealtCount} onPress={openUndealtSheet} />}
			</SegmentBar>
			{sheetName === 'hand' && <HandSheet onClose={closeSheet} />}
			{sheetName === 'undealt' && <UndealtTodaySheet onClose={closeSheet} />}
		</>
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
