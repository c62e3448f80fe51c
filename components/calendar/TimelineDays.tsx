import { memo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import type { ItemsByDate } from '@/lib/calendar/calendarItems';
import { MINUTE_HEIGHT } from '@/lib/calendar/dragGeometry';
import { layOutTimeline, type TimelineBlock } from '@/lib/calendar/layOutTimeline';
import { fromMinuteOfDay } from '@/lib/dates/localTime';
import { SHAPES } from '@/styles/shapes';
import type { LocalDate } from '@/types/dates';

import { useCalendarActions } from './CalendarActions';
import { CalendarBlock, OverflowButton } from './CalendarBlock';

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

	return (
		<Pressable
			accessible={false}
			tabIndex={-1}
			testID={`slots-${date}`}
			onPressIn={pressSlot}
			onPressOut={() => setPressedSlotIndex(null)}
			onPress={() => addCard(date, fromMinuteOfDay(lastSlotIndex.current * SLOT_DURATION_MIN))}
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

function PositionedBlock({ block }: { block: TimelineBlock }) {
	const { colors } = useTheme();
	const { startMinute, endMinute, laneIndex, laneCount, items } = block;
	const height = (endMinute - startMinute) * MINUTE_HEIGHT - 1;
	const position: ViewStyle = {
		position: 'absolute',
		top: startMinute * MINUTE_HEIGHT,
		left: `${(100 * laneIndex) / laneCount}%`,
		right: `${(100 * (laneCount - laneIndex - 1)) / laneCount}%`,
		marginRight: laneIndex < laneCount - 1 ? 1 : 0,
	};
	if (items.length === 1) return <CalendarBlock isTimed item={items[0]} height={height} style={position} />;
	const overflowStyle = [position, { height, backgroundColor: colors.surface }];
	return <OverflowButton date={items[0].date} count={items.length} style={overflowStyle} />;
}

export const TimelineDays = memo(function TimelineDays({ itemsByDate }: { itemsByDate: ItemsByDate }) {
	return (
		<View style={styles.days}>
			{[...itemsByDate].map(([date, items], dayIndex) => (
				<View key={dayIndex} style={styles.day}>
					<EmptySlots date={date} />
					{layOutTimeline(items).map((block, blockIndex) => (
						<PositionedBlock key={blockIndex} block={block} />
					))}
				</View>
			))}
		</View>
	);
});

const styles = StyleSheet.create({
	days: { flex: 1, flexDirection: 'row' },
	day: { flex: 1, marginHorizontal: 1 },
	slot: {
		...SHAPES.segment,
		height: SLOT_HEIGHT,
		alignItems: 'center',
		justifyContent: 'center',
		pointerEvents: 'none',
	},
});
