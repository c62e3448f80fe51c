import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { FADE } from '@/components/stack/animations';
import type { CardSize } from '@/components/stack/CardStack';
import { type CardMotion, isAtRest } from '@/components/stack/useCardMotion';
import type { Card } from '@/types/card';

import { CardBack } from './CardBack';
import { CardFront } from './CardFront';

const FLIP_DURATION_MS = 320;
const PERSPECTIVE = 1000;

interface FlippableCardProps extends CardSize {
	card: Card;
	motion: CardMotion;
}

export const FlippableCard = memo(function FlippableCard({ card, width, height, motion }: FlippableCardProps) {
	const isMotionReduced = useReducedMotion();
	// The back is not built until the first flip.
	const [side, setSide] = useState<'initial' | 'front' | 'back'>('initial');
	const turn = useSharedValue(0);
	const isBackShown = side === 'back';

	function flipCard() {
		if (!isAtRest(motion)) return;
		turn.set(withTiming(isBackShown ? 0 : 1, { ...FADE, duration: FLIP_DURATION_MS }));
		setSide(isBackShown ? 'front' : 'back');
	}

	/** `visibility` is 1 when the side faces the user and 0 when it faces away. */
	function getSideStyle(visibility: number, rotationSign: number) {
		'worklet';
		const rotation = isMotionReduced ? 0 : (1 - visibility) * 180 * rotationSign;
		return {
			opacity: isMotionReduced ? visibility : Math.round(visibility),
			transform: [{ perspective: PERSPECTIVE }, { rotateY: `${rotation}deg` }],
		};
	}
	const frontStyle = useAnimatedStyle(() => getSideStyle(1 - turn.get(), 1));
	const backStyle = useAnimatedStyle(() => getSideStyle(turn.get(), -1));

	return (
		<>
			<Animated.View aria-hidden={isBackShown} style={[styles.side, isBackShown && styles.inert, frontStyle]}>
				<CardFront card={card} size={{ width, height }} motion={motion} onFlip={flipCard} />
			</Animated.View>
			{side !== 'initial' && (
				<Animated.View aria-hidden={!isBackShown} style={[styles.side, !isBackShown && styles.inert, backStyle]}>
					<CardBack card={card} onFlip={flipCard} />
				</Animated.View>
			)}
		</>
	);
});

const styles = StyleSheet.create({
	side: { position: 'absolute', inset: 0 },
	inert: { pointerEvents: 'none' },
});
