import { createContext, useMemo, useState } from 'react';
import { useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CalendarItem, CalendarPage } from '@/lib/calendar/calendarItems';
import type { PageDirection } from '@/lib/calendar/calendarRange';
import {
	findDropTarget,
	getMinuteTop,
	type DragGeometry,
	type DropTarget,
	type Point,
} from '@/lib/calendar/dragGeometry';
import { createDragSource, getDropPlan, type DragSource } from '@/lib/calendar/dragSource';
import { rescheduleCard } from '@/services/cards/rescheduleCard';

import { useAppContext } from './useAppContext';

export const DRAG_DELAY_MS = 300;
/** A long press that moves less than this changes nothing. */
const MIN_DRAG_DISTANCE = 6;
/** The distance from the top of a dragged one-line item to the finger. */
const DEFAULT_GRAB_OFFSET = 16;
const SWIPE_ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 48;

/** The state of a drag that changes on every frame. It lives on the UI thread. */
export interface DragMotion {
	pointer: Point;
	grabOffset: number;
	hasMoved: boolean;
}

interface DragHandle {
	draggedItemKey: string | null;
	pressItem(item: CalendarItem): void;
	releaseItem(item: CalendarItem): void;
}

/** Lets each block report that it is under the finger. */
export const DragHandleContext = createContext<DragHandle | null>(null);

interface CalendarDragOptions {
	page: CalendarPage;
	geometry: DragGeometry;
	/** The timeline's offset, for a geometry that has one. */
	scrollOffset?: SharedValue<number>;
	onTurnPage: (direction: PageDirection) => void;
}

/**
 * Handles long-press dragging and swipe paging. One gesture covers the whole area, so that it outlives a page turn
 * and a block costs no gesture of its own.
 */
export function useCalendarDrag({ page, geometry, scrollOffset, onTurnPage }: CalendarDragOptions) {
	const context = useAppContext();
	const pressedSource = useSharedValue<DragSource | null>(null);
	const activeSource = useSharedValue<DragSource | null>(null);
	const motion = useSharedValue<DragMotion>({ pointer: { x: 0, y: 0 }, grabOffset: 0, hasMoved: false });
	const [drag, setDrag] = useState<{ source: DragSource; originPage: CalendarPage } | null>(null);

	function startDrag(source: DragSource) {
		context.adapters.haptics.play('selection');
		setDrag({ source, originPage: page });
	}

	function finishDrag(source: DragSource, target: DropTarget | null) {
		setDrag(null);
		if (!target) return;
		const { date, time } = getDropPlan(source, target, page.start, geometry.hasTimeline);
		context.adapters.haptics.play('impact');
		void rescheduleCard(context, source.cardId, date, time);
	}

	const dragGesture = usePanGesture({
		activateAfterLongPress: DRAG_DELAY_MS,
		onActivate: ({ x, y }) => {
			const source = pressedSource.get();
			activeSource.set(source);
			if (!source) return;
			const grabOffset =
				scrollOffset && source.minuteOfDay !== null
					? y - getMinuteTop(geometry, source.minuteOfDay, scrollOffset.get())
					: DEFAULT_GRAB_OFFSET;
			motion.set({ pointer: { x, y }, grabOffset, hasMoved: false });
			scheduleOnRN(startDrag, source);
		},
		onUpdate: ({ x, y, translationX, translationY }) => {
			const { grabOffset, hasMoved } = motion.get();
			const isPastThreshold = Math.hypot(translationX, translationY) >= MIN_DRAG_DISTANCE;
			motion.set({ pointer: { x, y }, grabOffset, hasMoved: hasMoved || isPastThreshold });
		},
		onDeactivate: ({ canceled }) => {
			const source = activeSource.get();
			if (!source) return;
			const { pointer, grabOffset, hasMoved } = motion.get();
			const target = findDropTarget(geometry, pointer, grabOffset, scrollOffset?.get() ?? 0);
			scheduleOnRN(finishDrag, source, hasMoved && !canceled ? target : null);
		},
	});

	const swipeGesture = usePanGesture({
		activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
		failOffsetY: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
		onDeactivate: ({ canceled, translationX }) => {
			if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
				scheduleOnRN(onTurnPage, translationX < 0 ? 1 : -1);
		},
	});

	const draggedItemKey = drag?.source.itemKey ?? null;
	const handle = useMemo<DragHandle>(
		() => ({
			draggedItemKey,
			pressItem: item => pressedSource.set(item.isMovable ? createDragSource(item) : null),
			releaseItem: item => {
				if (pressedSource.get()?.itemKey === item.key) pressedSource.set(null);
			},
		}),
		[draggedItemKey, pressedSource],
	);

	return {
		gesture: useCompetingGestures(dragGesture, swipeGesture),
		handle,
		motion,
		source: drag?.source ?? null,
		/** The page on which the drag began, once another page has replaced it. */
		originPage: drag && drag.originPage.start !== page.start ? drag.originPage : null,
	};
}
