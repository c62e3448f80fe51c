import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/ui/Header';
import { VirtualList } from '@/components/ui/VirtualList';
import { useFormatter } from '@/hooks/useFormatter';
import { useReviewQuery } from '@/hooks/useReviewQuery';
import { useTranslator } from '@/hooks/useTranslator';
import { isValidLocalDate } from '@/lib/dates/localDate';
import { addMonths, getMonthEnd, getMonthStart } from '@/lib/dates/localMonth';
import type { AppContext } from '@/services/app/AppContext';
import { readMonthReview } from '@/services/review/readReview';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';
import type { MonthReview } from '@/types/review';

import { DayTotals } from './DayTotals';
import { DoneCardRow } from './DoneCardRow';
import { HeatLegend } from './HeatLegend';
import { MonthGrid } from './MonthGrid';
import { PeriodPager } from './PeriodPager';
import { ReviewError } from './ReviewError';

interface MonthOverviewProps {
	review: MonthReview;
	onSelect: (date: LocalDate) => void;
}

function MonthOverview({ review: { day, activity, firstDate }, onSelect }: MonthOverviewProps) {
	const t = useTranslator();
	const { today, formatMonthYear } = useFormatter();
	const month = getMonthStart(day.date);

	function selectPagedDate(monthOffset: number) {
		const date = addMonths(day.date, monthOffset);
		onSelect(date > today ? today : date);
	}

	return (
		<View style={styles.overview}>
			<PeriodPager
				title={formatMonthYear(month)}
				previousLabel={t('common.picker.previousMonth')}
				nextLabel={t('common.picker.nextMonth')}
				hasPrevious={firstDate !== null && firstDate < month}
				hasNext={today > getMonthEnd(month)}
				onPage={selectPagedDate}
			/>
			<MonthGrid selectedDate={day.date} activity={activity} onSelect={onSelect} />
			<HeatLegend />
			<DayTotals day={day} />
		</View>
	);
}

/** A month of the heat map, with the cards and focus time of its selected date. `initialDate` may come from a link. */
export function MonthHistory({ initialDate = '' }: { initialDate?: string }) {
	const t = useTranslator();
	const { today, formatShortDate } = useFormatter();
	const [date, setDate] = useState(isValidLocalDate(initialDate) ? initialDate : today);
	const { value, hasFailed, reload } = useReviewQuery(
		useCallback((context: AppContext) => readMonthReview(context, date), [date]),
	);

	return (
		<>
			<BackHeader title={t('review.title')} detail={value ? formatShortDate(value.day.date) : undefined} />
			{hasFailed && <ReviewError onRetry={reload} />}
			{value && (
				<VirtualList
					data={value.day.cards}
					keyExtractor={card => card.id}
					renderItem={({ item }) => (
						<View style={styles.row}>
							<DoneCardRow card={item} />
						</View>
					)}
					ListHeaderComponent={<MonthOverview review={value} onSelect={setDate} />}
					maintainVisibleContentPosition={{ disabled: true }}
					indicatorStyle="white"
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	overview: { gap: SPACING.groupGap },
	row: { paddingTop: SPACING.rowGap },
});
