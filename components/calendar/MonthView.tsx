import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useMonthPages } from '@/hooks/useCalendarItems';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import type { CalendarPage } from '@/lib/calendar/calendarItems';
import type { PageDirection } from '@/lib/calendar/calendarRange';
import type { HolidaysByDate } from '@/lib/calendar/holidays';
import { SIZES, SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { useCalendarActions } from './CalendarActions';
import { DayList, useDayDetail } from './DayList';
import { MonthGrid } from './MonthGrid';

/** The share of the view that the grid takes. The rest shows the start of the day's list. */
const GRID_HEIGHT_RATIO = 0.71;

/** Returns one row more than can show under the grid before the list is scrolled. */
function countRowsUnderGrid(viewHeight: number): number {
	return Math.ceil((viewHeight * (1 - GRID_HEIGHT_RATIO)) / SIZES.action) + 1;
}

interface MonthViewProps {
	selectedDate: LocalDate;
	holidays: HolidaysByDate;
	onChangePage: (direction: PageDirection) => void;
}

/** The grid scrolls away with the list under it, so that a full day can use the whole screen. */
const MonthPage = memo(function MonthPage({
	page,
	preloadedPages,
	selectedDate,
	holidays,
	onChangePage,
}: MonthViewProps & { page: CalendarPage; preloadedPages: CalendarPage[] }) {
	const t = useTranslator();
	const { formatDate } = useFormatter();
	const actions = useCalendarActions();
	const dayDetail = useDayDetail(selectedDate, holidays.get(selectedDate));
	const [size, setSize] = useState<{ width: number; height: number } | null>(null);

	const header = size && (
		<>
			<MonthGrid
				page={page}
				preloadedPages={preloadedPages}
				selectedDate={selectedDate}
				holidays={holidays}
				width={size.width}
				preferredHeight={size.height * GRID_HEIGHT_RATIO}
				maxHeight={size.height}
				onChangePage={onChangePage}
			/>
			<View style={styles.dayHeading}>
				<Text role="heading" variant="labelSmall" color="textMuted" numberOfLines={2} style={styles.fill}>
					{formatDate(selectedDate)} · {dayDetail}
				</Text>
				<IconButton
					icon="plus"
					fill={null}
					color="actionPrimary"
					label={t('calendar.addCardOn', { date: formatDate(selectedDate) })}
					onPress={() => actions.addCard(selectedDate, null)}
				/>
			</View>
		</>
	);

	return (
		<View
			testID="month-view"
			onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
			style={styles.fill}
		>
			{header && (
				<DayList
					header={header}
					initialRowCount={countRowsUnderGrid(size.height)}
					items={page.itemsByDate.get(selectedDate) ?? []}
					actions={actions}
				/>
			)}
		</View>
	);
});

/** Reading ahead renders this component again, but not the page. */
export function MonthView(props: MonthViewProps) {
	return <MonthPage {...props} {...useMonthPages(props.selectedDate)} />;
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	dayHeading: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.inset },
});
