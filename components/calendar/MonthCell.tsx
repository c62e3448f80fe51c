import { minutesInDay } from 'date-fns/constants';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { type CalendarItem, truncateItems } from '@/lib/calendar/calendarItems';
import type { Holiday } from '@/lib/calendar/holidays';
import { toMinuteOfDay } from '@/lib/dates/localTime';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { useCalendarActions } from './CalendarActions';
import { CalendarBlock, OverflowCount } from './CalendarBlock';
import { HolidayMark, LunarDayLabel, useDayLabel } from './DayLabels';

const HEADING_HEIGHT = 21;
const LINE_HEIGHT = 17;
const CELL_GAP = 2;
const BORDER_WIDTH = 2;
export const MIN_CELL_HEIGHT = HEADING_HEIGHT + 2 * LINE_HEIGHT + CELL_GAP;

/** A bar along the bottom of today's cell whose length is the part of the day that has passed. */
function NowMark() {
	const t = useTranslator();
	const { colors } = useTheme();
	const { formatTime } = useFormatter();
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

/** Takes the width of a day that belongs to another month. */
export function BlankCell() {
	return <View style={styles.cell} />;
}

interface MonthCellProps {
	date: LocalDate;
	items: readonly CalendarItem[];
	holiday: Holiday | undefined;
	/** Includes the gap under the cell. */
	height: number;
	isSelected: boolean;
}

export const MonthCell = memo(function MonthCell({ date, items, holiday, height, isSelected }: MonthCellProps) {
	const { colors } = useTheme();
	const { today } = useFormatter();
	const { showDay } = useCalendarActions();
	const lineCount = Math.floor((height - HEADING_HEIGHT - CELL_GAP) / LINE_HEIGHT);
	const { visibleItems, overflowCount } = truncateItems(items, lineCount);
	const fill = {
		backgroundColor: date === today ? colors.surface : colors.surfaceLow,
		borderColor: isSelected ? colors.actionPrimary : 'transparent',
	};
	return (
		<View style={[styles.cell, { height: height - CELL_GAP }]}>
			<Touchable
				label={useDayLabel(date, items.length, holiday)}
				aria-selected={isSelected}
				onPress={() => showDay(date)}
				style={[styles.background, fill]}
			>
				<Text variant="chip" size={14} color={getNumberColor(date, today)} maxFontSizeMultiplier={1}>
					{Number(date.slice(8))}
				</Text>
				{holiday ? <HolidayMark holiday={holiday} /> : <LunarDayLabel date={date} />}
				{overflowCount > 0 && (
					<OverflowCount
						count={overflowCount}
						style={[styles.overflow, { top: HEADING_HEIGHT + visibleItems.length * LINE_HEIGHT - BORDER_WIDTH }]}
					/>
				)}
			</Touchable>
			{visibleItems.map((item, index) => (
				<CalendarBlock key={index} item={item} height={LINE_HEIGHT - SPACING.rowGap} />
			))}
			{date === today && <NowMark />}
		</View>
	);
});

const styles = StyleSheet.create({
	cell: {
		flex: 1,
		gap: SPACING.rowGap,
		marginHorizontal: CELL_GAP / 2,
		marginBottom: CELL_GAP,
		paddingTop: HEADING_HEIGHT,
		paddingHorizontal: 2,
	},
	background: {
		...SHAPES.segment,
		position: 'absolute',
		inset: 0,
		borderWidth: BORDER_WIDTH,
		flexDirection: 'row',
		alignItems: 'baseline',
		justifyContent: 'space-between',
		paddingLeft: 1,
	},
	overflow: { position: 'absolute', left: 0, right: 0, textAlign: 'center' },
	now: { position: 'absolute', left: 0, bottom: 0, height: 3, pointerEvents: 'none' },
});
