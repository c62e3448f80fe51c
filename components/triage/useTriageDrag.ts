import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
	Easing,
	useDerivedValue,
	useReducedMotion,
	useSharedValue,
	withSpring,
	withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { dismissCard, resetCardPosition } from '@/components/stack/animations';
import { useCardMotion } from '@/components/stack/useCardMotion';
import { isSecondSwipe } from '@/components/ui/doubleTap';
import { useAdapters } from '@/hooks/useAdapters';
import type { TriageAction } from '@/types/triage';

import { TRIAGE_STYLES } from './triageStyles';

const THRESHOLD_HEIGHT_RATIO = 0.16;
const BOX_X_RATIO = 0.25;
const BOX_Y_RATIO = 0.36;
/** The card shrinks as it nears a box, so that the box stays visible. */
const SCALE_AT_THRESHOLD = 0.55;
const SCALE_IN_BOX = 0.1;
const BURN_DURATION_MS = 550;
const DELETE_EXIT_DISTANCE = 40;

function getBoxAction(isLeft: boolean, isUp: boolean): TriageAction {
	'worklet';
	if (isUp) return isLeft ? 'doNow' : 'schedule';
	return isLeft ? 'delegate' : 'burn';
}

/**
 * Dragging the top card into a box. `dropCard` does the same for a tap. `onDrop` runs after the exit animation, but
 * immediately for an action that needs a sheet, behind which the card returns to the stack.
 */
export function useTriageDrag(cardId: string, onDrop: (action: TriageAction) => void) {
	const { haptics } = useAdapters();
	const motion = useCardMotion(cardId);
	const isMotionReduced = useReducedMotion();
	const { width, height } = useWindowDimensions();
	const target = useSharedValue<TriageAction>('doNow');
	const deleteProgress = useSharedValue(0);
	const isIgnored = useSharedValue(false);
	const playHaptic = (effect: 'selection' | 'impact') => haptics.play(effect);

	function playDeleteAnimation() {
		'worklet';
		motion.x.set(withSpring(0));
		motion.y.set(withSpring(0));
		motion.scale.set(withSpring(1));
		motion.progress.set(withTiming(0));
		deleteProgress.set(0);
		deleteProgress.set(
			withTiming(1, { duration: BURN_DURATION_MS, easing: Easing.linear }, isFinished => {
				const exit = { x: 0, y: -DELETE_EXIT_DISTANCE, scale: 0.9, opacity: 0 };
				if (isFinished) dismissCard(motion, exit, false, onDrop, 'burn');
			}),
		);
	}

	function dropCard(action: TriageAction) {
		'worklet';
		if (motion.isLeaving.get()) return;
		target.set(action);
		scheduleOnRN(playHaptic, 'impact');
		if (action === 'schedule' || action === 'delegate') {
			resetCardPosition(motion);
			return scheduleOnRN(onDrop, action);
		}

		motion.isLeaving.set(true);
		if (action === 'burn' && !isMotionReduced) return playDeleteAnimation();

		const { directionX, directionY } = TRIAGE_STYLES[action];
		const box = { x: directionX * width * BOX_X_RATIO, y: directionY * height * BOX_Y_RATIO };
		dismissCard(motion, { ...box, scale: SCALE_IN_BOX, opacity: 0 }, isMotionReduced, onDrop, action);
	}

	const gesture = usePanGesture({
		onBegin: () => {
			isIgnored.set(isSecondSwipe());
		},
		onUpdate: ({ translationX, translationY, absoluteX }) => {
			if (isIgnored.get() || motion.isLeaving.get()) return;
			const progress = Math.min(1, Math.abs(translationY) / (height * THRESHOLD_HEIGHT_RATIO));
			const box = getBoxAction(absoluteX < width / 2, translationY < 0);
			if (progress === 1 && (motion.progress.get() < 1 || box !== target.get())) scheduleOnRN(playHaptic, 'selection');
			target.set(box);
			motion.x.set(translationX);
			motion.y.set(translationY);
			motion.scale.set(1 - progress * (1 - SCALE_AT_THRESHOLD));
			motion.progress.set(progress);
		},
		onDeactivate: ({ canceled }) => {
			if (isIgnored.get() || motion.isLeaving.get()) return;
			if (!canceled && motion.progress.get() === 1) dropCard(target.get());
			else resetCardPosition(motion);
		},
	});

	const burnProgress = useDerivedValue(() => {
		const isBurning = motion.cardId.get() === cardId && motion.isLeaving.get() && target.get() === 'burn';
		return isBurning ? deleteProgress.get() : 0;
	});

	// The card returns to the stack to burn, while its box stays filled.
	const boxProgress = useDerivedValue(() => (burnProgress.get() > 0 ? 1 : motion.progress.get()));

	return { motion, gesture, dropCard, target, boxProgress, burnProgress };
}
