import { useState } from 'react';
import { useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CalendarPage } from '@/lib/calendar/calendarItems';
import type { PageDirection } from '@/lib/calendar/calendarRange';
import { type DragGeometry, findDropTarget, getMinuteTop } from '@/lib/calendar/dragGeometry';
import { getDropPlan } from '@/lib/calendar/dragSource';

import { useItemDrag } from './useItemDrag';

const SWIPE_ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 48;

interface GridGestureOptions {
	page: CalendarPage;
	geometry: DragGeometry;
	/** The timeline's offset, for a geometry that has one. */
	scrollOffset?: SharedValue<number>;
	onChangePage: (direction: PageDirection) => void;
}

/** Handles dragging and swipe paging in the week and the month. */
export function useGridGestures({ page, geometry, scrollOffset, onChangePage }: GridGestureOptions) {
	const [originPage, setOriginPage] = useState(page);

	const drag = useItemDrag({
		getSourceTop: ({ minuteOfDay }) => {
			'worklet';
			return scrollOffset && minuteOfDay !== null ? getMinuteTop(geometry, minuteOfDay, scrollOffset.get()) : null;
		},
		onStart: () => setOriginPage(page),
		findDropPlan: (source, { pointer, grabOffset }) => {
			const target = findDropTarget(geometry, pointer, grabOffset, scrollOffset?.get() ?? 0);
			return target && getDropPlan(source, target, page.start);
		},
	});

	const swipeGesture = usePanGesture({
		activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
		failOffsetY: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
		onDeactivate: ({ canceled, translationX }) => {
			if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
				scheduleOnRN(onChangePage, translationX < 0 ? 1 : -1);
		},
	});

	return {
		...drag,
		gesture: useCompetingGestures(drag.gesture, swipeGesture),
		/** The page on which the drag began, once another page has replaced it. */
		originPage: drag.source && originPage.start !== page.start ? originPage : null,
	};
}
