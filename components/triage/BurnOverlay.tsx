import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { SHAPES } from '@/styles/shapes';

const FLAME_HEIGHT = 150;
/** Tongues of flame across a box 100 wide; everything under them is filled down to y = 100. */
const FLAME_PATH =
	'M0 34Q9 26 7 10Q20 22 19 36Q32 26 30 0Q46 16 44 34Q53 30 56 14Q66 26 64 38Q78 28 77 4Q92 20 89 36Q97 32 100 20V100H0Z';

/** A line of fire that climbs the card as `progress` runs from 0 to 1, and leaves it charred. */
export function BurnOverlay({ progress }: { progress: DerivedValue<number> }) {
	const { colors } = useTheme();
	const [height, setHeight] = useState(0);

	const flameStyle = useAnimatedStyle(() => ({
		opacity: progress.get() > 0 ? 1 : 0,
		transform: [{ translateY: height - progress.get() * (height + FLAME_HEIGHT) }],
	}));

	return (
		<View aria-hidden style={styles.frame} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
			<Animated.View style={flameStyle}>
				<Svg width="100%" height={FLAME_HEIGHT} viewBox="0 0 100 100" preserveAspectRatio="none">
					<Path d={FLAME_PATH} fill={colors.actionPrimary} />
					<Path d={FLAME_PATH} fill={colors.actionDelete} transform="translate(100 22) scale(-1 1)" />
					<Path d={FLAME_PATH} fill={colors.surfaceLow} transform="translate(0 56)" />
				</Svg>
				<View style={[styles.cover, { height, backgroundColor: colors.surfaceLow }]} />
			</Animated.View>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { ...SHAPES.card, position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
	cover: { marginTop: -1 },
});
