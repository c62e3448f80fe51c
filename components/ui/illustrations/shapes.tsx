import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';

const CANVAS_HEIGHT = 206;
/** A smaller drawing would not be recognizable. */
const MIN_VISIBLE_HEIGHT = 40;
const CARD_RECT = { x: -56, y: -78, width: 112, height: 156, rx: 7 };

/** 284 by 206 points with the origin in the center. It shrinks when its column runs out of height. */
export function Canvas({ children }: { children: ReactNode }) {
	const [isTooShort, setIsTooShort] = useState(false);
	return (
		<View
			aria-hidden
			onLayout={({ nativeEvent }) => setIsTooShort(nativeEvent.layout.height < MIN_VISIBLE_HEIGHT)}
			style={[styles.canvas, isTooShort && styles.hidden]}
		>
			<Svg width="100%" height="100%" viewBox="-142 -103 284 206" style={StyleSheet.absoluteFill}>
				{children}
			</Svg>
		</View>
	);
}

interface TransformProps {
	x?: number;
	y?: number;
	/** Clockwise, in degrees. */
	angle?: number;
	scale?: number;
	/** Drawn around the group's own origin. */
	children?: ReactNode;
}

export function Group({ x = 0, y = 0, angle = 0, scale = 1, children }: TransformProps) {
	return <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>{children}</G>;
}

export function Stroke({ d, color, width = 9 }: { d: string; color: ColorName; width?: number }) {
	const { colors } = useTheme();
	return (
		<Path d={d} fill="none" stroke={colors[color]} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
	);
}

/** A filled path, with an outline that separates it from what lies underneath. */
export function Shape({ d, color }: { d: string; color: ColorName }) {
	const { colors } = useTheme();
	return <Path d={d} fill={colors[color]} stroke={colors.background} strokeWidth={3} strokeLinejoin="round" />;
}

export function Dot({ x = 0, y = 0, radius, color }: { x?: number; y?: number; radius: number; color: ColorName }) {
	const { colors } = useTheme();
	return <Circle cx={x} cy={y} r={radius} fill={colors[color]} />;
}

/** A disc for a black symbol. */
export function Badge({ color, children, ...transform }: TransformProps & { color: ColorName }) {
	return (
		<Group {...transform}>
			<Dot radius={37} color="background" />
			<Dot radius={33} color={color} />
			{children}
		</Group>
	);
}

interface CardShapeProps extends TransformProps {
	fill?: ColorName;
	/** The color of the priority dot and the quarter-circle. Without it the card is blank. */
	accent?: ColorName;
}

export function CardShape({ fill = 'card', accent, children, ...transform }: CardShapeProps) {
	const { colors } = useTheme();
	return (
		<Group {...transform}>
			<Rect x={-58.5} y={-80.5} width={117} height={161} rx={9} fill={colors.background} />
			<Rect {...CARD_RECT} fill={colors[fill]} />
			{accent && <Dot x={-37} y={-58} radius={6} color={accent} />}
			{accent && <Path d="M56 22v49a7 7 0 0 1 -7 7h-49a56 56 0 0 1 56 -56z" fill={colors[accent]} />}
			{children}
		</Group>
	);
}

/** A card that lies face down. */
export function CardBackShape({ children, ...transform }: TransformProps) {
	return (
		<CardShape fill="surface" {...transform}>
			<Stroke d="M-45 -67h90v134h-90z" color="textMuted" width={2} />
			{children ?? <Shape d="M0 -30l22 30l-22 30l-22 -30z" color="textMuted" />}
		</CardShape>
	);
}

/** The dashed outline of a card that is not there. */
export function CardOutline({ color = 'textMuted', children, ...transform }: TransformProps & { color?: ColorName }) {
	const { colors } = useTheme();
	const strokeWidth = 3 / (transform.scale ?? 1);
	return (
		<Group {...transform}>
			<Rect
				{...CARD_RECT}
				fill={colors.background}
				stroke={colors[color]}
				strokeWidth={strokeWidth}
				strokeDasharray={[3 * strokeWidth, 2.5 * strokeWidth]}
				strokeLinecap="round"
			/>
			{children}
		</Group>
	);
}

const styles = StyleSheet.create({
	canvas: { alignSelf: 'stretch', height: CANVAS_HEIGHT, minHeight: 0, flexShrink: 1 },
	hidden: { opacity: 0 },
});
