import { ReduceMotion, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { recordSwipe } from '@/components/ui/doubleTap';
import { DURATIONS_MS } from '@/styles/tokens';

import type { CardMotion } from './useCardMotion';

const SPRING = { duration: 350, dampingRatio: 0.75 };

/** The timing of a fade, which also runs under reduced motion, where it replaces movement. */
export const FADE = { duration: DURATIONS_MS.normal, reduceMotion: ReduceMotion.Never };

export interface Exit {
	x: number;
	y: number;
	scale: number;
	opacity: number;
}

export function resetCardPosition(motion: CardMotion): void {
	'worklet';
	motion.x.set(withSpring(0, SPRING));
	motion.y.set(withSpring(0, SPRING));
	motion.scale.set(withSpring(1, SPRING));
	motion.opacity.set(withTiming(1, FADE));
	motion.progress.set(withTiming(0, FADE));
	motion.isLeaving.set(false);
}

/** Moves the top card to `exit`, or fades it out under reduced motion, then calls `onExitComplete(action)` on the JS thread. */
export function dismissCard<Action>(
	motion: CardMotion,
	exit: Exit,
	isMotionReduced: boolean,
	onExitComplete: (action: Action) => void,
	action: Action,
): void {
	'worklet';
	recordSwipe();
	motion.isLeaving.set(true);
	if (!isMotionReduced) {
		motion.x.set(withTiming(exit.x, FADE));
		motion.y.set(withTiming(exit.y, FADE));
		motion.scale.set(withTiming(exit.scale, FADE));
	}
	motion.opacity.set(withTiming(isMotionReduced ? 0 : exit.opacity, FADE));
	motion.progress.set(withTiming(1, FADE));
	motion.exitProgress.set(0);
	motion.exitProgress.set(
		withTiming(1, FADE, isFinished => {
			if (isFinished) scheduleOnRN(onExitComplete, action);
		}),
	);
}
