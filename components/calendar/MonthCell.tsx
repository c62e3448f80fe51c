import { minutesInDay } from 'date-fns/constants';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { type CalendarItem, truncateItems } from '@/lib/calendar/calendarItems';
import type { Holiday } from '@/lib/calendar/holidays';
import { getDayOfMonth } from '@/lib/dates/localMonth';
import { toMinuteOfDay } from '@/lib/dates/localTime';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { useCalendarActions } from './CalendarActions';
import { MonthBlock, OverflowCount } from './CalendarBlock';
import { HolidayMark, LunarDayLabel, useDayLabel, useHasLunarLabels } from './DayLabels';

const NUMBER_HEIGHT = 20;
const LUNAR_LABEL_HEIGHT = 11;
const LINE_HEIGHT = 17;
/** The lines of a cell shrink to this height before it shows fewer than `PREFERRED_LINE_COUNT`. */
const MIN_LINE_HEIGHT = 14;
const PREFERRED_LINE_COUNT = 2;
const OVERFLOW_COUNT_HEIGHT = 11;
const CELL_GAP = 2;
const CELL_PADDING = 2;
const BORDER_WIDTH = 2;
const DAILY_MARK_SIZE = 9;

function getHeadingHeight(hasLunarLabel: boolean): number {
	return NUMBER_HEIGHT + (hasLunarLabel ? LUNAR_LABEL_HEIGHT : 0);
}

/** Returns `preferredHeight`, increased to fit two lines as far as `maxHeight` allows, and always to fit one. */
export function getCellHeight(preferredHeight: number, maxHeight: number, hasLunarLabel: boolean): number {
	const emptyHeight = getHeadingHeight(hasLunarLabel) + CELL_GAP;
	const legibleHeight = Math.min(emptyHeight + PREFERRED_LINE_COUNT * LINE_HEIGHT, maxHeight);
	return Math.floor(Math.max(preferredHeight, legibleHeight, emptyHeight + MIN_LINE_HEIGHT));
}

/** A bar along the bottom of a cell whose length is the part of the day that has passed. */
function NowMark() {
	const { colors } = useTheme();
	const { t, formatTime } = useFormatter();
	const time = useAppStore(state => state.time);
	return (
		<View
			accessible
			role="img"
			aria-label={t('calendar.now', { time: formatTime(time) })}
			style={[
				styles.now,
				{ width: `${(100 * toMinuteOfDay(time)) / minutesInDay}%`, backgroundColor: colors.actionFocus },
			]}
		/>
	);
}

function getNumberColor(date: LocalDate, today: LocalDate): ColorName {
	if (date === today) return 'actionPrimary';
	return date < today ? 'textMuted' : 'text';
}

/** A spacer for a date outside the month. */
export function BlankCell() {
	return <View style={styles.cell} />;
}

interface MonthCellProps {
	date: LocalDate;
	items: readonly CalendarItem[];
	holiday: Holiday | undefined;
	/** `width` and `height` include the gap between cells. */
	width: number;
	height: number;
	isSelected: boolean;
	hasNowMark: boolean;
}

/** The occurrences of daily series share one dashed mark, so that they leave the lines to the other cards. */
export const MonthCell = memo(function MonthCell(props: MonthCellProps) {
	const { date, items, holiday, width, height, isSelected, hasNowMark } = props;
	const { colors } = useTheme();
	const { today } = useFormatter();
	const { selectDate, openDay } = useCalendarActions();
	const hasLunarLabel = useHasLunarLabels();
	const headingHeight = getHeadingHeight(hasLunarLabel);
	const bodyHeight = height - headingHeight - CELL_GAP;
	const lineHeight = Math.max(MIN_LINE_HEIGHT, Math.min(LINE_HEIGHT, Math.floor(bodyHeight / PREFERRED_LINE_COUNT)));
	const lineCount = Math.floor(bodyHeight / lineHeight);
	const blockItems = items.filter(item => !item.isDaily);
	const fitsCountUnderLines = bodyHeight - lineCount * lineHeight >= OVERFLOW_COUNT_HEIGHT;
	const { visibleItems, overflowCount } = truncateItems(blockItems, lineCount, fitsCountUnderLines ? 0 : 1);
	const fill = {
		backgroundColor: date === today ? colors.surface : colors.surfaceLow,
		borderColor: isSelected ? colors.actionPrimary : 'transparent',
	};

	return (
		<View style={[styles.cell, { height: height - CELL_GAP, paddingTop: headingHeight }]}>
			<Touchable
				label={useDayLabel(date, items.length, holiday)}
				aria-selected={isSelected}
				onPress={() => (isSelected ? openDay(date) : selectDate(date))}
				style={[styles.background, fill]}
			>
				<Text variant="chip" size={14} color={getNumberColor(date, today)} maxFontSizeMultiplier={1} style={styles.day}>
					{getDayOfMonth(date)}
				</Text>
				{holiday && (
					<View style={styles.mark}>
						<HolidayMark holiday={holiday} />
					</View>
				)}
				{items.some(item => item.isDaily && item.isVirtual) && (
					<View testID="daily-mark" style={[styles.dailyMark, { borderColor: colors.textMuted }]} />
				)}
				{hasLunarLabel && (
					<View style={styles.lunarLabel}>
						<LunarDayLabel date={date} />
					</View>
				)}
				{overflowCount > 0 && (
					<OverflowCount
						count={overflowCount}
						style={[styles.overflow, { top: headingHeight + visibleItems.length * lineHeight - BORDER_WIDTH }]}
					/>
				)}
			</Touchable>
			{visibleItems.map((item, index) => (
				<MonthBlock
					key={index}
					item={item}
					width={width - CELL_GAP - 2 * CELL_PADDING}
					height={lineHeight - SPACING.rowGap}
				/>
			))}
			{hasNowMark && <NowMark />}
		</View>
	);
});

const styles = StyleSheet.create({
	cell: {
		flex: 1,
		gap: SPACING.rowGap,
		marginHorizontal: CELL_GAP / 2,
		marginBottom: CELL_GAP,
		paddingHorizontal: CELL_PADDING,
	},
	background: {
		...SHAPES.segment,
		position: 'absolute',
		inset: 0,
		borderWidth: BORDER_WIDTH,
		flexDirection: 'row',
		alignItems: 'flex-start',
		gap: 1,
	},
	day: { flex: 1, paddingLeft: 1, lineHeight: NUMBER_HEIGHT - BORDER_WIDTH },
	mark: { height: NUMBER_HEIGHT - BORDER_WIDTH, justifyContent: 'center' },
	dailyMark: {
		width: DAILY_MARK_SIZE,
		height: DAILY_MARK_SIZE,
		marginTop: (NUMBER_HEIGHT - BORDER_WIDTH - DAILY_MARK_SIZE) / 2,
		borderRadius: DAILY_MARK_SIZE / 2,
		borderWidth: 1,
		borderStyle: 'dashed',
	},
	lunarLabel: { position: 'absolute', top: NUMBER_HEIGHT - 2 * BORDER_WIDTH, left: 1 },
	overflow: { position: 'absolute', left: 0, right: 0, textAlign: 'center', lineHeight: OVERFLOW_COUNT_HEIGHT },
	now: { position: 'absolute', left: 0, bottom: 0, height: 3, pointerEvents: 'none' },
});
