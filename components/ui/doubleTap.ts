import { useId, useLayoutEffect, useRef } from 'react';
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
	/** When `onPress` ran, by `performance.now()`. The clock of the event timestamps differs between platforms. */
	handledAt: number;
}

interface TapContext {
	/** When the tapped control was mounted, relabeled or uncovered, by `performance.now()`. */
	shownAt: number;
	/** When the finger came down, by `performance.now()`. */
	pressedAt: number;
	isRepeatable: boolean;
}

let lastTap: Tap | null = null;
/** When the control of `lastTap` was unmounted or given another label, by `performance.now()`. */
let lastControlRemovedAt = 0;
const lastSwipeTime = makeMutable(0);

function isSecondTap(tap: Tap, previousTap: Tap, { shownAt, pressedAt, isRepeatable }: TapContext): boolean {
	const gapMs = tap.startTime - previousTap.endTime;
	// The first tap's effect may take a while to appear, and the timeout then counts from its appearance.
	const isJustShown = shownAt > previousTap.handledAt && pressedAt - shownAt <= DOUBLE_TAP.timeoutMs;
	if (gapMs <= 0 || gapMs > DOUBLE_TAP.timeoutMs * (isJustShown ? 2 : 1)) return false;
	if (tap.controlId === previousTap.controlId) return !isRepeatable;
	return Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <= DOUBLE_TAP.radius;
}

type PressHandlers = Pick<PressableProps, 'onPressIn' | 'onPress'>;

/**
 * Wraps the handlers of a `Pressable`, so that `onPress` does not run for the second tap of a double tap. A control
 * whose `label` changes counts as a new one.
 */
export function useDoubleTapFilter(
	{ onPressIn, onPress }: PressHandlers,
	{ label, isRepeatable = false }: { label?: string; isRepeatable?: boolean } = {},
): PressHandlers {
	const controlId = useId();
	const mountedAt = useRef(0);
	const pressIn = useRef<{ eventTime: number; handledAt: number } | null>(null);

	useLayoutEffect(() => {
		mountedAt.current = performance.now();
		return () => {
			if (lastTap?.controlId === controlId) lastControlRemovedAt = performance.now();
		};
	}, [controlId, label]);

	return {
		onPressIn(event) {
			pressIn.current = { eventTime: event.timeStamp, handledAt: performance.now() };
			onPressIn?.(event);
		},
		onPress(event) {
			const { pageX: x, pageY: y } = event.nativeEvent;
			const handledAt = performance.now();
			// A screen reader's click has no `onPressIn` and no position, so it can repeat only the same control.
			const start = pressIn.current ?? { eventTime: event.timeStamp, handledAt };
			pressIn.current = null;
			const tap = { controlId, x, y, startTime: start.eventTime, endTime: event.timeStamp, handledAt };
			const shownAt = Math.max(mountedAt.current, lastControlRemovedAt);
			if (lastTap && isSecondTap(tap, lastTap, { shownAt, pressedAt: start.handledAt, isRepeatable })) return;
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
