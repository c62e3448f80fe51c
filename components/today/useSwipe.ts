import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { dismissCard, returnCard } from '@/components/stack/animations';
import { useCardMotion } from '@/components/stack/useCardMotion';
import { useAppContext } from '@/hooks/useAppContext';
import { isSuccess } from '@/services/actions/runAction';
import { completeCard } from '@/services/cards/completeCard';
import { postponeCard } from '@/services/cards/rescheduleCard';

export const LEFT = -1;
export const RIGHT = 1;
type Direction = typeof LEFT | typeof RIGHT;

const THRESHOLD_WIDTH_RATIO = 0.3;
const EXIT_WIDTH_RATIO = 1.3;
const ACTIVATION_DISTANCE = 12;
const FLING_VELOCITY = 800;
const MIN_FLING_DISTANCE = 40;
const VERTICAL_DAMPING = 0.3;

/** Swiping the top card: left postpones it and right completes it. `swipeCard` does the same for a button. */
export function useSwipe(cardId: string) {
	const context = useAppContext();
	const motion = useCardMotion(cardId);
	const isMotionReduced = useReducedMotion();
	const { width } = useWindowDimensions();
	const direction = useSharedValue<Direction>(RIGHT);

	async function finishSwipe(swipeDirection: Direction) {
		const result = await (swipeDirection === RIGHT ? completeCard : postponeCard)(context, cardId);
		if (!isSuccess(result)) returnCard(motion);
	}
	const playThresholdHaptic = () => context.adapters.haptics.play('impact');

	function swipeCard(swipeDirection: Direction) {
		'worklet';
		if (motion.isLeaving.get()) return;
		direction.set(swipeDirection);
		const exit = { x: swipeDirection * width * EXIT_WIDTH_RATIO, y: motion.y.get(), scale: 1, opacity: 1 };
		dismissCard(motion, exit, isMotionReduced, finishSwipe, swipeDirection);
	}

	const gesture = usePanGesture({
		activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
		onUpdate: ({ translationX, translationY }) => {
			if (motion.isLeaving.get()) return;
			const progress = Math.min(1, Math.abs(translationX) / (width * THRESHOLD_WIDTH_RATIO));
			if (progress === 1 && motion.progress.get() < 1) scheduleOnRN(playThresholdHaptic);
			direction.set(translationX < 0 ? LEFT : RIGHT);
			motion.x.set(translationX);
			motion.y.set(translationY * VERTICAL_DAMPING);
			motion.progress.set(progress);
		},
		onDeactivate: ({ translationX, velocityX, canceled }) => {
			if (motion.isLeaving.get()) return;
			const isFling = velocityX * direction.get() > FLING_VELOCITY && Math.abs(translationX) > MIN_FLING_DISTANCE;
			if (!canceled && (isFling || motion.progress.get() === 1)) swipeCard(direction.get());
			else returnCard(motion);
		},
	});

	const signedProgress = useDerivedValue(() =>
		motion.cardId.get() === cardId ? direction.get() * motion.progress.get() : 0,
	);
	const leftStrength = useDerivedValue(() => Math.max(0, LEFT * signedProgress.get()));
	const rightStrength = useDerivedValue(() => Math.max(0, RIGHT * signedProgress.get()));

	return { motion, gesture, swipeCard, leftStrength, rightStrength };
}
