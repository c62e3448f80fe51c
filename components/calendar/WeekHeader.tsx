import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { type CalendarItem, type CalendarPage, truncateItems } from '@/lib/calendar/calendarItems';
import type { Holiday, HolidaysByDate } from '@/lib/calendar/holidays';
import { getIsoWeekday } from '@/lib/dates/localDate';
import { getDayOfMonth } from '@/lib/dates/localMonth';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { useCalendarActions } from './CalendarActions';
import { OverflowButton, WeekBlock } from './CalendarBlock';
import { DAY_SUBTITLE_HEIGHT, HolidayMark, LunarDayLabel, useDayLabel, useHasLunarLabels } from './DayLabels';

export const COLUMN_MARGIN = 1;
const HEADING_HEIGHT = 48;
const LINE_HEIGHT = 28;
const MAX_LINE_COUNT = 3;
const MAX_COMPACT_LINE_COUNT = 2;

export interface WeekColumns {
	/** The x coordinates of the eight edges. The hour labels are left of the first. */
	edges: number[];
	/** The index of the wide column. */
	selectedIndex: number;
}

export function getColumnContentWidth({ edges }: WeekColumns, index: number): number {
	return Math.max(0, (edges[index + 1] ?? 0) - (edges[index] ?? 0) - 2 * COLUMN_MARGIN);
}

function listAllDayItems(items: readonly CalendarItem[]): CalendarItem[] {
	return items.filter(item => item.time === null);
}

/** The all-day row grows with its fullest day, up to a limit. */
export function useWeekHeaderLayout(page: CalendarPage, holidays: HolidaysByDate) {
	const maxLineCount = useTheme().isCompact ? MAX_COMPACT_LINE_COUNT : MAX_LINE_COUNT;
	const itemCounts = [...page.itemsByDate.values()].map(items => listAllDayItems(items).length);
	const lineCount = Math.min(maxLineCount, Math.max(1, ...itemCounts));
	const hasSubtitle = useHasLunarLabels() || [...page.itemsByDate.keys()].some(date => holidays.has(date));
	return {
		lineCount,
		headingHeight: HEADING_HEIGHT + (hasSubtitle ? DAY_SUBTITLE_HEIGHT : 0),
		allDayHeight: lineCount * LINE_HEIGHT + SPACING.rowGap,
	};
}

interface DayProps {
	date: LocalDate;
	items: readonly CalendarItem[];
	isSelected: boolean;
}

/** A press widens the day or, if it is already wide, lists its cards. */
function DayHeading({ date, items, isSelected, holiday }: DayProps & { holiday: Holiday | undefined }) {
	const { colors } = useTheme();
	const { today, formatWeekdayName } = useFormatter();
	const { selectDate, openDay } = useCalendarActions();
	const hasLunarLabels = useHasLunarLabels();
	const isToday = date === today;
	const todayColor = isToday ? 'onAccent' : undefined;
	const mark = holiday && <HolidayMark holiday={holiday} color={todayColor} />;
	return (
		<Touchable
			label={useDayLabel(date, items.length, holiday)}
			aria-selected={isSelected}
			onPress={() => (isSelected ? openDay(date) : selectDate(date))}
			style={[
				styles.heading,
				!isSelected && styles.narrowHeading,
				(isToday || isSelected) && { backgroundColor: isToday ? colors.actionPrimary : colors.surface },
			]}
		>
			<View style={styles.line}>
				<Text variant="labelTiny" color={todayColor ?? 'textMuted'} maxFontSizeMultiplier={1}>
					{formatWeekdayName(getIsoWeekday(date), isSelected ? 'long' : 'narrow')}
				</Text>
				{hasLunarLabels && mark}
			</View>
			<Text variant="label" size={isSelected ? 19 : 17} color={todayColor} maxFontSizeMultiplier={1} style={styles.day}>
				{getDayOfMonth(date)}
			</Text>
			{hasLunarLabels ? <LunarDayLabel date={date} color={todayColor} /> : mark}
		</Touchable>
	);
}

function AllDayCell({ date, items, isSelected, width, lineCount }: DayProps & { width: number; lineCount: number }) {
	const { colors } = useTheme();
	const { t, formatLongDate } = useFormatter();
	const { addCard, selectDate } = useCalendarActions();
	const { visibleItems, overflowCount } = truncateItems(listAllDayItems(items), lineCount);
	const height = LINE_HEIGHT - SPACING.rowGap;
	return (
		<>
			<Touchable
				testID={`all-day-${date}`}
				label={t(isSelected ? 'calendar.addCardOn' : 'calendar.selectDay', { date: formatLongDate(date) })}
				onPress={() => (isSelected ? addCard(date, null) : selectDate(date))}
				style={[styles.allDayBackground, { backgroundColor: colors.surfaceLow }]}
			/>
			{visibleItems.map((item, index) => (
				<WeekBlock key={index} item={item} width={width} height={height} hasText={isSelected} />
			))}
			{overflowCount > 0 && <OverflowButton date={date} count={overflowCount} style={{ height }} />}
		</>
	);
}

interface WeekHeaderProps {
	page: CalendarPage;
	columns: WeekColumns;
	holidays: HolidaysByDate;
}

/** The day headings and the all-day row. */
export function WeekHeader({ page, columns, holidays }: WeekHeaderProps) {
	const { t } = useFormatter();
	const { lineCount, headingHeight, allDayHeight } = useWeekHeaderLayout(page, holidays);
	return (
		<View style={styles.header}>
			<View style={{ width: columns.edges[0], paddingTop: headingHeight }}>
				<Text variant="labelTiny" size={9} color="textMuted" maxFontSizeMultiplier={1} style={styles.allDayLabel}>
					{t('calendar.allDay')}
				</Text>
			</View>
			{[...page.itemsByDate].map(([date, items], dayIndex) => {
				const day = { date, items, isSelected: dayIndex === columns.selectedIndex };
				const width = getColumnContentWidth(columns, dayIndex);
				return (
					<View key={dayIndex} style={[styles.column, { width }]}>
						<View style={{ height: headingHeight }}>
							<DayHeading {...day} holiday={holidays.get(date)} />
						</View>
						<View style={[styles.allDayCell, { height: allDayHeight }]}>
							<AllDayCell {...day} width={width} lineCount={lineCount} />
						</View>
					</View>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: 'row' },
	column: { marginHorizontal: COLUMN_MARGIN },
	heading: { ...SHAPES.chip, flex: 1, alignItems: 'center', paddingTop: 3, marginBottom: SPACING.segmentGap },
	narrowHeading: { borderTopLeftRadius: 8, borderBottomRightRadius: 8 },
	line: { flexDirection: 'row', alignItems: 'center' },
	day: { lineHeight: 23 },
	allDayLabel: { width: 22, textAlign: 'center' },
	allDayCell: { gap: SPACING.rowGap },
	allDayBackground: { ...SHAPES.segment, position: 'absolute', top: 0, left: 0, right: 0, bottom: SPACING.segmentGap },
});
