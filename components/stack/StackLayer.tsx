import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
	clamp,
	interpolateColor,
	type SharedValue,
	useAnimatedStyle,
	useReducedMotion,
} from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { SHAPES } from '@/styles/shapes';

import type { CardMotion } from './useCardMotion';

export const LAYER_OFFSET = 6;
const MAX_TILT_DEGREES = 10;
const DEAL_DISTANCE = 120;
/** The top card's shadow is at full strength once it has moved this far. */
const SHADOW_DISTANCE = 30;

interface StackLayerProps {
	/** 0 for the top card. */
	depth: number;
	layerCount: number;
	topCardId: string | undefined;
	motion: CardMotion;
	/** Runs from 0 to 1 while the layers arrive, the bottom one first. */
	dealProgress: SharedValue<number>;
	children: ReactNode;
}

/** One card of a stack. The top one follows `motion`; the others slide up as it leaves. */
export function StackLayer({ depth, layerCount, topCardId, motion, dealProgress, children }: StackLayerProps) {
	const { cardLayerMiddle, cardLayerBottom } = useTheme().colors;
	const windowWidth = useWindowDimensions().width;
	const isMotionReduced = useReducedMotion();
	const { cardId, x, y, scale, opacity, progress } = motion;
	const isTop = depth === 0;

	const layerStyle = useAnimatedStyle(() => {
		const isMoving = cardId.get() === topCardId;
		const isDragged = isTop && isMoving;
		const entryProgress = clamp(dealProgress.get() * layerCount - (layerCount - 1 - depth), 0, 1);
		const dealOffset = isMotionReduced ? 0 : (1 - entryProgress) * DEAL_DISTANCE;
		const stackOffset = Math.max(0, depth - (isMoving ? progress.get() : 0)) * LAYER_OFFSET;
		const tilt = isDragged && !isMotionReduced ? clamp(x.get() / (windowWidth / 2), -1, 1) * MAX_TILT_DEGREES : 0;
		return {
			opacity: entryProgress * (isDragged ? opacity.get() : 1),
			transform: [
				{ translateX: stackOffset + (isDragged ? x.get() : 0) },
				{ translateY: stackOffset + dealOffset + (isDragged ? y.get() : 0) },
				{ rotate: `${tilt}deg` },
				{ scale: isDragged ? scale.get() : 1 },
			],
		};
	});

	const shadowStyle = useAnimatedStyle(() => ({
		opacity: clamp(Math.hypot(x.get(), y.get()) / SHADOW_DISTANCE, 0, 1),
	}));

	const coverStyle = useAnimatedStyle(() => {
		const visibleDepth = depth - (cardId.get() === topCardId ? progress.get() : 0);
		return {
			opacity: clamp(visibleDepth, 0, 1),
			backgroundColor: interpolateColor(visibleDepth, [1, 2], [cardLayerMiddle, cardLayerBottom]),
		};
	});

	return (
		<Animated.View
			testID={isTop ? 'top-card' : undefined}
			aria-hidden={!isTop}
			style={[StyleSheet.absoluteFill, !isTop && styles.inert, layerStyle]}
		>
			{isTop && <Animated.View style={[StyleSheet.absoluteFill, styles.shadow, shadowStyle]} />}
			{children}
			{!isTop && <Animated.View style={[StyleSheet.absoluteFill, SHAPES.card, coverStyle]} />}
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	inert: { pointerEvents: 'none' },
	shadow: { ...SHAPES.card, boxShadow: '0 6px 24px rgba(0, 0, 0, 0.45)' },
});
