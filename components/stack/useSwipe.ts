import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isSecondSwipe } from '@/components/ui/doubleTap';
import { useAdapters } from '@/hooks/useAdapters';

import { dismissCard, resetCardPosition } from './animations';
import { useCardMotion } from './useCardMotion';

export type SwipeDirection = 'left' | 'right' | 'down';

const THRESHOLD_WIDTH_RATIO = 0.3;
const EXIT_WIDTH_RATIO = 1.3;
const DOWN_EXIT_WIDTH_RATIO = 0.6;
const DOWN_EXIT_SCALE = 0.85;
const HORIZONTAL_ACTIVATION_DISTANCE = 12;
/** Beyond the distance at which a scroll view takes a drag, so that the back of a card still scrolls. */
const DOWN_ACTIVATION_DISTANCE = 24;
const FLING_VELOCITY = 800;
const MIN_FLING_DISTANCE = 40;
const CROSS_AXIS_DAMPING = 0.3;

/** Returns the component of a translation or a velocity that points in `direction`. */
function projectVector(x: number, y: number, direction: SwipeDirection): number {
	'worklet';
	if (direction === 'down') return y;
	return direction === 'left' ? -x : x;
}

/**
 * Swiping the top card left, right or, if `canSwipeDown`, down. `swipeCard` does the same for a button. `onSwipe` runs
 * once the card has left, and the card returns if it resolves to false.
 */
export function useSwipe(
	cardId: string,
	onSwipe: (direction: SwipeDirection) => Promise<boolean>,
	canSwipeDown = false,
) {
	const { haptics } = useAdapters();
	const motion = useCardMotion(cardId);
	const isMotionReduced = useReducedMotion();
	const { width } = useWindowDimensions();
	const direction = useSharedValue<SwipeDirection>('right');
	const isVertical = useSharedValue(false);
	const isIgnored = useSharedValue(false);

	async function finishSwipe(swipeDirection: SwipeDirection) {
		if (!(await onSwipe(swipeDirection))) resetCardPosition(motion);
	}
	const playThresholdHaptic = () => haptics.play('impact');

	function swipeCard(swipeDirection: SwipeDirection) {
		'worklet';
		if (motion.isLeaving.get()) return;
		direction.set(swipeDirection);
		const exit =
			swipeDirection === 'down'
				? { x: 0, y: width * DOWN_EXIT_WIDTH_RATIO, scale: DOWN_EXIT_SCALE, opacity: 0 }
				: { x: projectVector(width * EXIT_WIDTH_RATIO, 0, swipeDirection), y: motion.y.get(), scale: 1, opacity: 1 };
		dismissCard(motion, exit, isMotionReduced, finishSwipe, swipeDirection);
	}

	const gesture = usePanGesture({
		activeOffsetX: [-HORIZONTAL_ACTIVATION_DISTANCE, HORIZONTAL_ACTIVATION_DISTANCE],
		activeOffsetY: DOWN_ACTIVATION_DISTANCE,
		onBegin: () => {
			isIgnored.set(motion.isLeaving.get() || isSecondSwipe());
		},
		onUpdate: ({ translationX, translationY }) => {
			if (isIgnored.get() || motion.isLeaving.get()) return;
			// The axis is fixed once the card is halfway to an action, so that a curved swipe keeps its meaning.
			if (motion.progress.get() < 0.5) isVertical.set(canSwipeDown && translationY > Math.abs(translationX));
			const horizontalDirection = translationX < 0 ? 'left' : 'right';
			direction.set(isVertical.get() ? 'down' : horizontalDirection);

			const distance = Math.max(0, projectVector(translationX, translationY, direction.get()));
			const progress = Math.min(1, distance / (width * THRESHOLD_WIDTH_RATIO));
			if (progress === 1 && motion.progress.get() < 1) scheduleOnRN(playThresholdHaptic);
			motion.x.set(translationX * (isVertical.get() ? CROSS_AXIS_DAMPING : 1));
			motion.y.set(translationY * (isVertical.get() ? 1 : CROSS_AXIS_DAMPING));
			motion.progress.set(progress);
		},
		onDeactivate: ({ translationX, translationY, velocityX, velocityY, canceled }) => {
			if (isIgnored.get() || motion.isLeaving.get()) return;
			const isFling =
				projectVector(velocityX, velocityY, direction.get()) > FLING_VELOCITY &&
				projectVector(translationX, translationY, direction.get()) > MIN_FLING_DISTANCE;
			if (!canceled && (isFling || motion.progress.get() === 1)) swipeCard(direction.get());
			else resetCardPosition(motion);
		},
	});

	return { motion, gesture, swipeCard, direction };
}
