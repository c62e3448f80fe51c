import { useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isSecondSwipe, recordSwipe } from '@/components/ui/doubleTap';
import { useAppContext } from '@/hooks/useAppContext';
import { completeCard } from '@/services/cards/completeCard';
import { postponeCard } from '@/services/cards/rescheduleCard';
import { DURATIONS_MS } from '@/styles/tokens';
import type { Card } from '@/types/card';

export type SwipeAction = 'complete' | 'postpone';

const SWIPE_SERVICES = { complete: completeCard, postpone: postponeCard };
const THRESHOLD_WIDTH_RATIO = 0.3;
const ACTIVATION_DISTANCE = 16;
/** A finger that moves this far up or down first is scrolling the list. */
const SCROLL_DISTANCE = 12;
const TIMING = { duration: DURATIONS_MS.fast };

function getSwipeAction(translationX: number): SwipeAction {
	'worklet';
	return translationX > 0 ? 'complete' : 'postpone';
}

/** Swiping a row: right completes its card and left postpones it. `runSwipeAction` does the same without a gesture. */
export function useRowSwipe(card: Card, isEnabled: boolean) {
	const context = useAppContext();
	const { width } = useWindowDimensions();
	const threshold = width * THRESHOLD_WIDTH_RATIO;
	const offset = useSharedValue(0);
	const isIgnored = useSharedValue(false);
	// Only a row that has been swiped renders the label underneath it.
	const [revealedAction, setRevealedAction] = useState<SwipeAction | null>(null);

	// The list recycles the row for another card, or passes the changed card after the action.
	useLayoutEffect(() => offset.set(0), [offset, card]);

	async function runSwipeAction(action: SwipeAction) {
		const { status } = await SWIPE_SERVICES[action](context, card.id);
		if (status !== 'saved') offset.set(withTiming(0, TIMING));
	}
	const playThresholdHaptic = () => context.adapters.haptics.play('impact');

	const gesture = usePanGesture({
		enabled: isEnabled,
		activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
		failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
		onBegin: () => {
			isIgnored.set(isSecondSwipe());
		},
		onUpdate: ({ translationX }) => {
			if (isIgnored.get()) return;
			const previousOffset = offset.get();
			if (Math.sign(translationX) !== Math.sign(previousOffset)) {
				scheduleOnRN(setRevealedAction, getSwipeAction(translationX));
			}
			if (Math.abs(translationX) >= threshold && Math.abs(previousOffset) < threshold) {
				scheduleOnRN(playThresholdHaptic);
			}
			offset.set(translationX);
		},
		onDeactivate: ({ canceled }) => {
			if (isIgnored.get()) return;
			if (canceled || Math.abs(offset.get()) < threshold) return offset.set(withTiming(0, TIMING));
			recordSwipe();
			const action = getSwipeAction(offset.get());
			offset.set(withTiming(Math.sign(offset.get()) * width, TIMING));
			// At once, because by the end of the animation the list may have recycled the row.
			scheduleOnRN(runSwipeAction, action);
		},
	});

	return { gesture, offset, threshold, revealedAction, runSwipeAction };
}
