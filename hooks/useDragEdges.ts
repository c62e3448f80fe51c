import type Animated from 'react-native-reanimated';
import {
	scrollTo,
	useFrameCallback,
	useSharedValue,
	type AnimatedRef,
	type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PageDirection } from '@/lib/calendar/calendarRange';
import {
	getAutoScrollOffset,
	getPagingDirection,
	MAX_FRAME_DURATION_MS,
	type DragGeometry,
} from '@/lib/calendar/dragGeometry';

import type { DragMotion } from './useItemDrag';

const FIRST_PAGE_DELAY_MS = 600;
const NEXT_PAGE_DELAY_MS = 1200;

export interface TimelineScroll {
	scrollRef: AnimatedRef<Animated.ScrollView>;
	scrollOffset: SharedValue<number>;
}

export interface DragEdgeOptions {
	geometry: DragGeometry;
	motion: SharedValue<DragMotion>;
	timeline?: TimelineScroll;
	onChangePage: (direction: PageDirection) => void;
}

/** While mounted, scrolls the timeline when the drag is at its top or bottom, and turns the page at either side. */
export function useDragEdges({ geometry, motion, timeline, onChangePage }: DragEdgeOptions): void {
	const pageDelayMs = useSharedValue(FIRST_PAGE_DELAY_MS);

	useFrameCallback(({ timeSincePreviousFrame }) => {
		const { pointer, hasMoved } = motion.get();
		if (!hasMoved) return;
		const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);

		const direction = getPagingDirection(geometry, pointer);
		pageDelayMs.set(direction === 0 ? FIRST_PAGE_DELAY_MS : pageDelayMs.get() - elapsedMs);
		if (direction !== 0 && pageDelayMs.get() <= 0) {
			pageDelayMs.set(NEXT_PAGE_DELAY_MS);
			scheduleOnRN(onChangePage, direction);
		}

		if (!timeline) return;
		const nextOffset = getAutoScrollOffset(geometry, pointer, timeline.scrollOffset.get(), elapsedMs);
		if (nextOffset !== timeline.scrollOffset.get()) scrollTo(timeline.scrollRef, 0, nextOffset, false);
	});
}
