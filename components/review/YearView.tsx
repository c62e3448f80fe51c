import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SegmentBar } from '@/components/ui/SegmentBar';
import { StatTile } from '@/components/ui/StatTile';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { createLocalDate } from '@/lib/dates/localDate';
import { listNumbers } from '@/lib/format/wheelValues';
import { getInitialDate, summarizeActivity, toRoundedHours } from '@/lib/review/activity';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';
import type { YearReview } from '@/types/review';

import { HeatLegend } from './HeatLegend';
import { MonthHeatMap } from './MonthHeatMap';
import { PeriodPager } from './PeriodPager';

const MONTH_NUMBERS = listNumbers(1, 12);

interface YearViewProps {
	review: YearReview;
	onChangeYear: (year: number) => void;
}

export function YearView({ review, onChangeYear }: YearViewProps) {
	const { year, activity, firstDate, longestStreakLength, currentStreakLength } = review;
	const t = useTranslator();
	const { today } = useFormatter();
	const router = useRouter();
	const yearStart = createLocalDate(year, 1, 1);
	const yearEnd = createLocalDate(year, 12, 31);
	const { doneCount, focusMinutes } = summarizeActivity(activity, yearStart, yearEnd);

	const openMonth = (month: LocalDate) =>
		router.navigate({ pathname: '/history', params: { date: getInitialDate(activity, month, today) } });

	return (
		<>
			<PeriodPager
				title={String(year)}
				previousLabel={t('common.picker.previousYear')}
				nextLabel={t('common.picker.nextYear')}
				hasPrevious={firstDate !== null && firstDate < yearStart}
				hasNext={today > yearEnd}
				onPage={offset => onChangeYear(year + offset)}
			/>
			<View style={styles.months}>
				{MONTH_NUMBERS.map(month => (
					<MonthHeatMap key={month} month={createLocalDate(year, month, 1)} activity={activity} onOpen={openMonth} />
				))}
			</View>
			<HeatLegend />
			<View style={styles.tiles}>
				<SegmentBar>
					<StatTile value={longestStreakLength} label={t('review.longestStreak')} color="actionPrimary" />
					<StatTile value={doneCount} label={t('review.cardsDone')} />
				</SegmentBar>
				<SegmentBar>
					<StatTile value={currentStreakLength} label={t('review.currentStreak')} color="actionComplete" />
					<StatTile value={toRoundedHours(focusMinutes)} label={t('review.focusHours')} color="actionFocus" />
				</SegmentBar>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	months: { flexDirection: 'row', flexWrap: 'wrap' },
	tiles: { gap: SPACING.segmentGap },
});
