import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
	clamp,
	Easing,
	interpolate,
	ReduceMotion,
	type SharedValue,
	useAnimatedReaction,
	useAnimatedStyle,
	useDerivedValue,
	useReducedMotion,
	useSharedValue,
	withDelay,
	withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GridLayout, SlotLayout } from './gridLayout';
import { PreviewCardBack } from './PreviewCardFace';

// Reduced motion turns each movement into a fade, which still needs the timing.
const ENTRY_TIMING = { duration: 620, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };
const EXIT_TIMING = { duration: 280, easing: Easing.in(Easing.quad), reduceMotion: ReduceMotion.Never };
const PERSPECTIVE = 700;
/** The cards come from this far below the grid's last row. */
const ENTRY_DISTANCE = 120;
const ENTRY_ANGLE = -24;
/** The share of the entry during which the card is still face down. */
const FACE_DOWN_SHARE = 0.55;
const FLIP_SCALE = 0.12;
const EXIT_DISTANCE = 90;
const EXIT_ANGLE = 14;
const STACK_OFFSET = 3;
/** The share of the stacking during which the card turns face down. */
const STACK_FLIP_SHARE = 0.7;

interface DealtCardProps {
	grid: GridLayout;
	slot: SlotLayout;
	index: number;
	entryDelayMs: number;
	/** True once another card has taken the slot. */
	isReplaced: boolean;
	/** Runs from 0 to 1 while the kept cards turn face down and form a stack. */
	stackProgress: SharedValue<number>;
	children: ReactNode;
}

/** Flies into its slot face down and turns over there. It leaves upward when it is replaced. */
export function DealtCard({ grid, slot, index, entryDelayMs, isReplaced, stackProgress, children }: DealtCardProps) {
	const isMotionReduced = useReducedMotion();
	const entryProgress = useSharedValue(0);
	const exitProgress = useSharedValue(0);
	const toCenterX = (grid.width - grid.cardWidth) / 2 - slot.x;
	const toStackY = (grid.height - grid.cardHeight) / 2 - slot.y - index * STACK_OFFSET;
	const toOriginY = grid.height + ENTRY_DISTANCE - slot.y;
	const { angle } = slot;

	useEffect(() => {
		if (isReplaced) return exitProgress.set(withTiming(1, EXIT_TIMING));
		exitProgress.set(0);
		entryProgress.set(0);
		entryProgress.set(withDelay(entryDelayMs, withTiming(1, ENTRY_TIMING)));
	}, [isReplaced, entryDelayMs, entryProgress, exitProgress]);

	// The card flies over its Swap button and the rows below, whose taps it must not take.
	const [isEntering, setIsEntering] = useState(false);
	useAnimatedReaction(
		() => entryProgress.get() < 1,
		(isMoving, wasMoving) => {
			if (isMoving !== wasMoving) scheduleOnRN(setIsEntering, isMoving);
		},
	);

	/** 1 when the card is face up and 0 when it is face down. */
	const flipProgress = useDerivedValue(() => {
		if (isMotionReduced) return 1;
		const entryFlip = interpolate(entryProgress.get(), [FACE_DOWN_SHARE, 1], [0, 1], 'clamp');
		return entryFlip * interpolate(stackProgress.get(), [0, STACK_FLIP_SHARE], [1, 0], 'clamp');
	});

	const positionStyle = useAnimatedStyle(() => {
		const entry = entryProgress.get();
		const exit = exitProgress.get();
		const stack = stackProgress.get();
		if (isMotionReduced) return { opacity: entry * (1 - exit) * (1 - stack), transform: [{ rotate: `${angle}deg` }] };

		const flip = flipProgress.get();
		return {
			opacity: clamp(entry * 5, 0, 1) * (1 - exit),
			transform: [
				{ perspective: PERSPECTIVE },
				{ translateX: toCenterX * (1 - entry) + (toCenterX - index * STACK_OFFSET) * stack },
				{ translateY: toOriginY * (1 - entry) + toStackY * stack - EXIT_DISTANCE * exit },
				{ rotate: `${angle * (1 - stack) + ENTRY_ANGLE * (1 - entry) + EXIT_ANGLE * exit}deg` },
				// Each side turns by a quarter, so neither is ever drawn mirrored.
				{ rotateY: `${(flip < 0.5 ? -flip : 1 - flip) * 180}deg` },
				{ scale: 1 + Math.sin(flip * Math.PI) * FLIP_SCALE },
			],
		};
	});
	const backStyle = useAnimatedStyle(() => ({ opacity: 1 - Math.round(flipProgress.get()) }));
	const frame = { left: slot.x, top: slot.y, width: grid.cardWidth, height: grid.cardHeight };

	return (
		<Animated.View
			aria-hidden={isReplaced}
			style={[styles.card, frame, (isReplaced || isEntering) && styles.inert, positionStyle]}
		>
			{children}
			<Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.inert, backStyle]}>
				<PreviewCardBack />
			</Animated.View>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	card: { position: 'absolute', zIndex: 1 },
	inert: { pointerEvents: 'none' },
});
