import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useFormatter } from '@/hooks/useFormatter';
import { useGridGestures } from '@/hooks/useGridGestures';
import { DragHandleContext } from '@/hooks/useItemDrag';
import type { CalendarPage } from '@/lib/calendar/calendarItems';
import type { PageDirection } from '@/lib/calendar/calendarRange';
import { type DragGeometry, listColumnEdges } from '@/lib/calendar/dragGeometry';
import type { HolidaysByDate } from '@/lib/calendar/holidays';
import { getGridColumnIndex, getMonthNumber, listGridWeekdays, listMonthWeeks } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';

import { useHasLunarLabels } from './DayLabels';
import { DragPreview } from './DragPreview';
import { BlankCell, getCellHeight, MonthCell } from './MonthCell';
import { PageStack } from './PageStack';

const WEEKDAYS_HEIGHT = 20;

interface MonthWeeksProps {
	page: CalendarPage;
	selectedDate: LocalDate;
	holidays: HolidaysByDate;
	width: number;
	preferredHeight: number;
	/** The visible height. A drag does not scroll the grid, so it cannot reach a row below that. */
	maxHeight: number;
}

function useMonthGeometry({ page, width, preferredHeight, maxHeight }: MonthWeeksProps): DragGeometry {
	const blankCellCount = getGridColumnIndex(page.start, useFirstWeekday());
	const dayCount = page.itemsByDate.size;
	const rowCount = Math.ceil((blankCellCount + dayCount) / 7);
	const toRowHeight = (gridHeight: number) => (gridHeight - WEEKDAYS_HEIGHT) / rowCount;
	const rowHeight = getCellHeight(toRowHeight(preferredHeight), toRowHeight(maxHeight), useHasLunarLabels());
	return {
		width,
		height: WEEKDAYS_HEIGHT + rowCount * rowHeight,
		columnEdges: listColumnEdges(0, width),
		gridTop: WEEKDAYS_HEIGHT,
		rowCount,
		rowHeight,
		blankCellCount,
		dayCount,
		hasTimeline: false,
	};
}

function MonthWeeks(props: MonthWeeksProps) {
	const { page, selectedDate, holidays, width } = props;
	const calendarDate = useAppStore(state => state.calendarDate);
	const { rowHeight } = useMonthGeometry(props);
	return listMonthWeeks(page.start, useFirstWeekday()).map((week, weekIndex) => (
		<View key={weekIndex} style={styles.row}>
			{week.map((date, dayIndex) =>
				date === null ? (
					<BlankCell key={dayIndex} />
				) : (
					<MonthCell
						key={dayIndex}
						date={date}
						items={page.itemsByDate.get(date) ?? []}
						holiday={holidays.get(date)}
						width={width / 7}
						height={rowHeight}
						isSelected={date === selectedDate}
						hasNowMark={date === calendarDate}
					/>
				),
			)}
		</View>
	));
}

/** Consecutive months have different slots. */
function getMonthSlot({ start }: CalendarPage): number {
	return getMonthNumber(start) % 3;
}

interface MonthGridProps extends MonthWeeksProps {
	preloadedPages: CalendarPage[];
	onChangePage: (direction: PageDirection) => void;
}

export function MonthGrid({ preloadedPages, onChangePage, ...props }: MonthGridProps) {
	const { page } = props;
	const { formatWeekdayName } = useFormatter();
	const weekdays = listGridWeekdays(useFirstWeekday());
	const geometry = useMonthGeometry(props);
	const { gesture, handle, motion, source, originPage } = useGridGestures({ page, geometry, onChangePage });

	return (
		<GestureDetector gesture={gesture}>
			<View testID="month-grid" collapsable={false} style={{ height: geometry.height }}>
				<View aria-hidden style={[styles.row, styles.weekdays]}>
					{weekdays.map(weekday => (
						<Text key={weekday} variant="labelTiny" color="textMuted" style={styles.weekday}>
							{formatWeekdayName(weekday, 'narrow')}
						</Text>
					))}
				</View>
				<DragHandleContext value={handle}>
					<View style={styles.pages}>
						<PageStack
							page={page}
							originPage={originPage}
							preloadedPages={preloadedPages}
							getSlot={getMonthSlot}
							style={styles.page}
							renderPage={stackedPage => <MonthWeeks {...props} page={stackedPage} />}
						/>
					</View>
				</DragHandleContext>
				{source && (
					<DragPreview
						source={source}
						pageStart={page.start}
						geometry={geometry}
						motion={motion}
						onChangePage={onChangePage}
					/>
				)}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row' },
	pages: { flex: 1, overflow: 'hidden' },
	page: { position: 'absolute', top: 0, left: 0, right: 0 },
	weekdays: { height: WEEKDAYS_HEIGHT },
	weekday: { flex: 1, textAlign: 'center' },
});
