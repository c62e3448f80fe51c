import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { ISO_WEEKDAYS } from '@/config/weekdays';
import { DragHandleContext, useCalendarDrag } from '@/hooks/useCalendarDrag';
import { useFormatter } from '@/hooks/useFormatter';
import type { CalendarPage } from '@/lib/calendar/calendarItems';
import type { PageDirection } from '@/lib/calendar/calendarRange';
import type { DragGeometry } from '@/lib/calendar/dragGeometry';
import { listMonthWeeks } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';

import { DragPreview } from './DragPreview';
import { BlankCell, MIN_CELL_HEIGHT, MonthCell } from './MonthCell';
import { PageStack } from './PageStack';

const WEEKDAYS_HEIGHT = 20;

function getRowHeight(preferredHeight: number, rowCount: number): number {
	return Math.max(MIN_CELL_HEIGHT, Math.floor((preferredHeight - WEEKDAYS_HEIGHT) / rowCount));
}

interface MonthGridProps {
	page: CalendarPage;
	selectedDate: LocalDate;
	width: number;
	preferredHeight: number;
	onTurnPage: (direction: PageDirection) => void;
}

function MonthWeeks({ page, selectedDate, preferredHeight }: Omit<MonthGridProps, 'width' | 'onTurnPage'>) {
	const weeks = listMonthWeeks(page.start);
	const rowHeight = getRowHeight(preferredHeight, weeks.length);
	return weeks.map((week, weekIndex) => (
		<View key={weekIndex} style={styles.row}>
			{week.map((date, dayIndex) =>
				date === null ? (
					<BlankCell key={dayIndex} />
				) : (
					<MonthCell
						key={dayIndex}
						date={date}
						items={page.itemsByDate.get(date) ?? []}
						holiday={page.holidays.get(date)}
						height={rowHeight}
						isSelected={date === selectedDate}
					/>
				),
			)}
		</View>
	));
}

export function MonthGrid({ page, selectedDate, width, preferredHeight, onTurnPage }: MonthGridProps) {
	const { formatWeekdayName } = useFormatter();
	const rowCount = listMonthWeeks(page.start).length;
	const rowHeight = getRowHeight(preferredHeight, rowCount);
	const geometry: DragGeometry = {
		width,
		height: WEEKDAYS_HEIGHT + rowCount * rowHeight,
		gridLeft: 0,
		gridTop: WEEKDAYS_HEIGHT,
		rowCount,
		rowHeight,
		hasTimeline: false,
	};
	const { gesture, handle, motion, source, originPage } = useCalendarDrag({ page, geometry, onTurnPage });

	return (
		<GestureDetector gesture={gesture} touchAction="pan-y">
			<View collapsable={false}>
				<View aria-hidden style={[styles.row, styles.weekdays]}>
					{ISO_WEEKDAYS.map(weekday => (
						<Text key={weekday} variant="labelTiny" color="textMuted" style={[styles.column, styles.weekday]}>
							{formatWeekdayName(weekday, 'narrow')}
						</Text>
					))}
				</View>
				<DragHandleContext value={handle}>
					<PageStack
						page={page}
						originPage={originPage}
						renderPage={stackedPage => (
							<MonthWeeks page={stackedPage} selectedDate={selectedDate} preferredHeight={preferredHeight} />
						)}
					/>
				</DragHandleContext>
				{source && (
					<DragPreview
						source={source}
						pageStart={page.start}
						geometry={geometry}
						motion={motion}
						onTurnPage={onTurnPage}
					/>
				)}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row' },
	column: { flex: 1 },
	weekdays: { height: WEEKDAYS_HEIGHT },
	weekday: { textAlign: 'center' },
});
