import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
	type SharedValue,
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';

import { FADE } from './animations';
import { type CardMotion, isMotionIdle } from './useCardMotion';

const FLIP_DURATION_MS = 320;
const PERSPECTIVE = 1000;

interface CardSideProps {
	isBack: boolean;
	isShown: boolean;
	/** 0 when the front faces the user and 1 when the back does. */
	flipProgress: SharedValue<number>;
	children: ReactNode;
}

function CardSide({ isBack, isShown, flipProgress, children }: CardSideProps) {
	const isMotionReduced = useReducedMotion();
	const animatedStyle = useAnimatedStyle(() => {
		const visibility = isBack ? flipProgress.get() : 1 - flipProgress.get();
		const rotation = isMotionReduced ? 0 : (1 - visibility) * (isBack ? -180 : 180);
		return {
			opacity: isMotionReduced ? visibility : Math.round(visibility),
			transform: [{ perspective: PERSPECTIVE }, { rotateY: `${rotation}deg` }],
		};
	});
	return (
		<Animated.View aria-hidden={!isShown} style={[styles.side, !isShown && styles.inert, animatedStyle]}>
			{children}
		</Animated.View>
	);
}

interface FlipViewProps {
	/** A card that is being dragged does not flip. */
	motion: CardMotion;
	renderFront: (flipCard: () => void) => ReactNode;
	/** Not called until the first flip. */
	renderBack: (flipCard: () => void) => ReactNode;
}

/** The two sides of a card, which fill their parent. */
export function FlipView({ motion, renderFront, renderBack }: FlipViewProps) {
	const [side, setSide] = useState<'initial' | 'front' | 'back'>('initial');
	const flipProgress = useSharedValue(0);
	const isBackShown = side === 'back';

	function flipCard() {
		if (!isMotionIdle(motion)) return;
		flipProgress.set(withTiming(isBackShown ? 0 : 1, { ...FADE, duration: FLIP_DURATION_MS }));
		setSide(isBackShown ? 'front' : 'back');
	}

	return (
		<>
			<CardSide isBack={false} isShown={!isBackShown} flipProgress={flipProgress}>
				{renderFront(flipCard)}
			</CardSide>
			{side !== 'initial' && (
				<CardSide isBack isShown={isBackShown} flipProgress={flipProgress}>
					{renderBack(flipCard)}
				</CardSide>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	side: { position: 'absolute', inset: 0 },
	inert: { pointerEvents: 'none' },
});
