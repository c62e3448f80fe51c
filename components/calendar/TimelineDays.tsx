import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

import { useDoubleTapFilter } from '@/components/ui/doubleTap';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import type { CalendarPage } from '@/lib/calendar/calendarItems';
import { MINUTE_HEIGHT } from '@/lib/calendar/dragGeometry';
import { layOutTimeline, MAX_LANE_COUNT, type TimelineBlock } from '@/lib/calendar/layOutTimeline';
import { fromMinuteOfDay } from '@/lib/dates/localTime';
import { SHAPES } from '@/styles/shapes';
import type { LocalDate } from '@/types/dates';

import { useCalendarActions } from './CalendarActions';
import { OverflowButton, WeekBlock } from './CalendarBlock';
import { COLUMN_MARGIN, getColumnContentWidth, type WeekColumns } from './WeekHeader';

const OVERFLOW_LANE_WIDTH = 22;
const SLOT_DURATION_MIN = 30;
const LAST_SLOT_INDEX = (24 * 60) / SLOT_DURATION_MIN - 1;
const SLOT_HEIGHT = SLOT_DURATION_MIN * MINUTE_HEIGHT;

/** The empty half hours of one day. Screen readers add a card through the day's all-day cell instead. */
function EmptySlots({ date }: { date: LocalDate }) {
	const { colors } = useTheme();
	const { addCard } = useCalendarActions();
	// `onPress` can follow `onPressIn` before a render, so it reads the ref.
	const lastSlotIndex = useRef(0);
	const [pressedSlotIndex, setPressedSlotIndex] = useState<number | null>(null);

	function pressSlot({ nativeEvent }: GestureResponderEvent) {
		lastSlotIndex.current = Math.min(LAST_SLOT_INDEX, Math.floor(nativeEvent.locationY / SLOT_HEIGHT));
		setPressedSlotIndex(lastSlotIndex.current);
	}

	const pressHandlers = useDoubleTapFilter({
		onPressIn: pressSlot,
		onPress: () => addCard(date, fromMinuteOfDay(lastSlotIndex.current * SLOT_DURATION_MIN)),
	});

	return (
		<Pressable
			accessible={false}
			tabIndex={-1}
			testID={`slots-${date}`}
			onPressOut={() => setPressedSlotIndex(null)}
			{...pressHandlers}
			style={StyleSheet.absoluteFill}
		>
			{pressedSlotIndex !== null && (
				<View style={[styles.slot, { top: pressedSlotIndex * SLOT_HEIGHT, backgroundColor: colors.surface }]}>
					<Icon name="plus" size={13} color="textMuted" />
				</View>
			)}
		</Pressable>
	);
}

/** Returns the left edge and the width of a lane. In the selected day the last of three lanes holds only a count. */
function getLaneFrame({ laneIndex, laneCount }: TimelineBlock, dayWidth: number, isSelected: boolean) {
	const hasOverflowLane = isSelected && laneCount === MAX_LANE_COUNT;
	const laneWidth = hasOverflowLane ? (dayWidth - OVERFLOW_LANE_WIDTH) / (laneCount - 1) : dayWidth / laneCount;
	const left = laneIndex * laneWidth;
	const isLastLane = laneIndex === laneCount - 1;
	return { left, width: isLastLane ? dayWidth - left : laneWidth - 1, isOverflowLane: hasOverflowLane && isLastLane };
}

interface DayProps {
	width: number;
	isSelected: boolean;
}

function PositionedBlock({ block, width: dayWidth, isSelected }: DayProps & { block: TimelineBlock }) {
	const { colors } = useTheme();
	const { startMinute, endMinute, items } = block;
	const { left, width, isOverflowLane } = getLaneFrame(block, dayWidth, isSelected);
	const height = (endMinute - startMinute) * MINUTE_HEIGHT - 1;
	const position: ViewStyle = { position: 'absolute', top: startMinute * MINUTE_HEIGHT, left, width };
	if (items.length === 1 && !isOverflowLane) {
		return <WeekBlock item={items[0]} width={width} height={height} hasText={isSelected} style={position} />;
	}
	const style = [position, { height, backgroundColor: colors.surface }];
	return <OverflowButton date={items[0].date} count={items.length} hasText={isSelected} style={style} />;
}

/** Screen readers select a day through its heading instead. */
function DaySelector({ date }: { date: LocalDate }) {
	const { selectDate } = useCalendarActions();
	return (
		<Pressable
			accessible={false}
			tabIndex={-1}
			testID={`slots-${date}`}
			{...useDoubleTapFilter({ onPress: () => selectDate(date) })}
			style={StyleSheet.absoluteFill}
		/>
	);
}

export function TimelineDays({ page, columns }: { page: CalendarPage; columns: WeekColumns }) {
	return (
		<View style={styles.days}>
			{[...page.itemsByDate].map(([date, items], dayIndex) => {
				const isSelected = dayIndex === columns.selectedIndex;
				const width = getColumnContentWidth(columns, dayIndex);
				return (
					<View key={dayIndex} style={[styles.day, { width }]}>
						{isSelected ? <EmptySlots date={date} /> : <DaySelector date={date} />}
						{layOutTimeline(items).map((block, blockIndex) => (
							<PositionedBlock key={blockIndex} block={block} width={width} isSelected={isSelected} />
						))}
					</View>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	days: { flex: 1, flexDirection: 'row' },
	day: { marginHorizontal: COLUMN_MARGIN },
	slot: {
		...SHAPES.segment,
		height: SLOT_HEIGHT,
		alignItems: 'center',
		justifyContent: 'center',
		pointerEvents: 'none',
	},
});
