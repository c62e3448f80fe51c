import { createContext, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CalendarItem } from '@/lib/calendar/calendarItems';
import type { Point } from '@/lib/calendar/dragGeometry';
import { createDragSource, type DragSource, type DropPlan } from '@/lib/calendar/dragSource';
import { rescheduleCard } from '@/services/cards/rescheduleCard';

import { useAppContext } from './useAppContext';

export const DRAG_DELAY_MS = 300;
/** A long press that moves less than this changes nothing. */
const MIN_DRAG_DISTANCE = 6;
/** The distance from the top of a dragged one-line item to the finger. */
const DEFAULT_GRAB_OFFSET = 16;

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

/** Lets each item report that it is under the finger. */
export const DragHandleContext = createContext<DragHandle | null>(null);

interface ItemDragOptions {
	/** A worklet that returns the y coordinate of the top of `source`, or null for a one-line item. */
	getSourceTop?: (source: DragSource) => number | null;
	onStart?: () => void;
	/** Returns null where a drop cancels. */
	findDropPlan: (source: DragSource, motion: DragMotion) => DropPlan | null;
}

/**
 * Reschedules a calendar item by a long press and a drag. One gesture covers the whole view, so that it continues
 * across a page turn or a scroll, and items need no gesture handlers.
 */
export function useItemDrag({ getSourceTop, onStart, findDropPlan }: ItemDragOptions) {
	const context = useAppContext();
	const pressedSource = useSharedValue<DragSource | null>(null);
	const activeSource = useSharedValue<DragSource | null>(null);
	const motion = useSharedValue<DragMotion>({ pointer: { x: 0, y: 0 }, grabOffset: 0, hasMoved: false });
	const [source, setSource] = useState<DragSource | null>(null);

	function startDrag(dragSource: DragSource) {
		context.adapters.haptics.play('selection');
		setSource(dragSource);
		onStart?.();
	}

	function finishDrag(dragSource: DragSource, lastMotion: DragMotion, isCanceled: boolean) {
		setSource(null);
		const plan = lastMotion.hasMoved && !isCanceled ? findDropPlan(dragSource, lastMotion) : null;
		if (!plan) return;
		context.adapters.haptics.play('impact');
		void rescheduleCard(context, dragSource.cardId, plan.date, plan.time);
	}

	const gesture = usePanGesture({
		activateAfterLongPress: DRAG_DELAY_MS,
		onActivate: ({ x, y }) => {
			const dragSource = pressedSource.get();
			activeSource.set(dragSource);
			if (!dragSource) return;
			const top = getSourceTop?.(dragSource) ?? y - DEFAULT_GRAB_OFFSET;
			motion.set({ pointer: { x, y }, grabOffset: y - top, hasMoved: false });
			scheduleOnRN(startDrag, dragSource);
		},
		onUpdate: ({ x, y, translationX, translationY }) => {
			const { grabOffset, hasMoved } = motion.get();
			const isPastThreshold = Math.hypot(translationX, translationY) >= MIN_DRAG_DISTANCE;
			motion.set({ pointer: { x, y }, grabOffset, hasMoved: hasMoved || isPastThreshold });
		},
		onDeactivate: ({ canceled }) => {
			const dragSource = activeSource.get();
			if (dragSource) scheduleOnRN(finishDrag, dragSource, motion.get(), canceled);
		},
	});

	const draggedItemKey = source?.itemKey ?? null;
	const handle: DragHandle = {
		draggedItemKey,
		pressItem: item => pressedSource.set(item.isMovable ? createDragSource(item) : null),
		releaseItem: item => {
			if (pressedSource.get()?.itemKey === item.key) pressedSource.set(null);
		},
	};

	return { gesture, handle, motion, source };
}
