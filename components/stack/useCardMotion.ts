import { useLayoutEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

/** The movement of a stack's top card. Gestures write it and styles read it, all on the UI thread. */
export interface CardMotion {
	/** The card that the values describe, so that they never apply to the next card before they are reset. */
	cardId: SharedValue<string>;
	x: SharedValue<number>;
	y: SharedValue<number>;
	scale: SharedValue<number>;
	opacity: SharedValue<number>;
	/** 0 at rest, 1 when releasing the card would trigger an action. */
	progress: SharedValue<number>;
	/** Runs from 0 to 1 while the card leaves. The other values may already be at their targets by then. */
	exitProgress: SharedValue<number>;
	/** True from the release until the card is gone or back, so that a double swipe or tap acts once. */
	isLeaving: SharedValue<boolean>;
}

/** A card that is displaced by more than this is being dragged, and ignores presses. */
const IDLE_TOLERANCE = 6;

export function isMotionIdle({ x, y, isLeaving }: CardMotion): boolean {
	return !isLeaving.get() && Math.hypot(x.get(), y.get()) <= IDLE_TOLERANCE;
}

function resetMotion(motion: CardMotion): void {
	motion.x.set(0);
	motion.y.set(0);
	motion.scale.set(1);
	motion.opacity.set(1);
	motion.progress.set(0);
	motion.isLeaving.set(false);
}

export function useCardMotion(topCardId: string): CardMotion {
	const cardId = useSharedValue(topCardId);
	const x = useSharedValue(0);
	const y = useSharedValue(0);
	const scale = useSharedValue(1);
	const opacity = useSharedValue(1);
	const progress = useSharedValue(0);
	const exitProgress = useSharedValue(0);
	const isLeaving = useSharedValue(false);
	const motion = useMemo(
		() => ({ cardId, x, y, scale, opacity, progress, exitProgress, isLeaving }),
		[cardId, x, y, scale, opacity, progress, exitProgress, isLeaving],
	);

	useLayoutEffect(() => {
		resetMotion(motion);
		motion.cardId.set(topCardId);
	}, [motion, topCardId]);

	return motion;
}
