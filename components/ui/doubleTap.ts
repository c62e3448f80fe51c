import { useId, useRef } from 'react';
import type { PressableProps } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import { DOUBLE_TAP } from '@/styles/tokens';

// The first tap of a double tap often replaces the control under the finger: a sheet closes, a row moves up, a label
// changes. The last tap is therefore recorded for the whole app, by position, instead of for each control.

interface Tap {
	controlId: string;
	x: number;
	y: number;
	/** Event timestamps, so that a busy JavaScript thread does not stretch the gap between two taps. */
	startTime: number;
	endTime: number;
}

let lastTap: Tap | null = null;
const lastSwipeTime = makeMutable(0);

function isSecondTap(tap: Tap, previousTap: Tap, isRepeatable: boolean): boolean {
	const gapMs = tap.startTime - previousTap.endTime;
	if (gapMs <= 0 || gapMs > DOUBLE_TAP.timeoutMs) return false;
	if (tap.controlId === previousTap.controlId) return !isRepeatable;
	return Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <= DOUBLE_TAP.radius;
}

type PressHandlers = Pick<PressableProps, 'onPressIn' | 'onPress'>;

/** Wraps the handlers of a `Pressable`, so that `onPress` does not run for the second tap of a double tap. */
export function useDoubleTapFilter({ onPressIn, onPress }: PressHandlers, isRepeatable = false): PressHandlers {
	const controlId = useId();
	const pressInTime = useRef<number | null>(null);
	return {
		onPressIn(event) {
			pressInTime.current = event.timeStamp;
			onPressIn?.(event);
		},
		onPress(event) {
			const { pageX: x, pageY: y } = event.nativeEvent;
			// A screen reader's click has no `onPressIn` and no position, so it can repeat only the same control.
			const tap = { controlId, x, y, startTime: pressInTime.current ?? event.timeStamp, endTime: event.timeStamp };
			pressInTime.current = null;
			if (lastTap && isSecondTap(tap, lastTap, isRepeatable)) return;
			lastTap = tap;
			onPress?.(event);
		},
	};
}

/** Call it when a swipe triggers its action. */
export function recordSwipe(): void {
	'worklet';
	lastSwipeTime.set(Date.now());
}

/** Call it when a pan gesture begins, and ignore that gesture if it returns true. */
export function isSecondSwipe(): boolean {
	'worklet';
	const gapMs = Date.now() - lastSwipeTime.get();
	return gapMs >= 0 && gapMs <= DOUBLE_TAP.timeoutMs;
}
