import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

const MAX_DIAMETER = 320;
/** Fractions of the diameter. */
const STROKE_RATIO = 0.065;
const VALUE_SIZE_RATIO = 0.28;
const CAPTION_WIDTH_RATIO = 0.7;

interface FocusRingProps {
	/** The filled part of the ring, from 0 to 1. */
	fraction: number;
	color: ColorName;
	value: string;
	caption: string;
}

/** Takes the remaining height and draws the largest ring that fits. */
export function FocusRing({ fraction, color, value, caption }: FocusRingProps) {
	const { colors } = useTheme();
	const [diameter, setDiameter] = useState<number>();
	const size = diameter ?? MAX_DIAMETER;
	return (
		<View
			accessible
			role="timer"
			aria-label={`${value}, ${caption}`}
			style={[styles.area, diameter === undefined && styles.unmeasured]}
			onLayout={({ nativeEvent: { layout } }) => setDiameter(Math.min(MAX_DIAMETER, layout.width, layout.height))}
		>
			<CircularProgress
				size={size}
				width={size * STROKE_RATIO}
				fill={fraction * 100}
				rotation={0}
				tintColor={colors[color]}
				backgroundColor={colors.surfaceLow}
				style={styles.ring}
			/>
			<Text variant="display" size={size * VALUE_SIZE_RATIO} maxFontSizeMultiplier={1} style={styles.value}>
				{value}
			</Text>
			<Text
				variant="labelSmall"
				color="textMuted"
				numberOfLines={1}
				adjustsFontSizeToFit
				style={{ maxWidth: size * CAPTION_WIDTH_RATIO }}
			>
				{caption}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACING.groupGap },
	unmeasured: { opacity: 0 },
	ring: { position: 'absolute' },
	value: { fontVariant: ['tabular-nums'] },
});
