import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

const MAX_OPACITY = 0.96;

interface ActionOverlayProps {
	word: string;
	color: ColorName;
	/** From 0, hidden, to 1, at the action's threshold. */
	strength: DerivedValue<number>;
	size?: number;
}

/** The color and word that the top card takes on as it nears an action. */
export function ActionOverlay({ word, color, strength, size }: ActionOverlayProps) {
	const { colors } = useTheme();
	const animatedStyle = useAnimatedStyle(() => ({ opacity: strength.get() * MAX_OPACITY }));
	return (
		<Animated.View aria-hidden style={[styles.overlay, { backgroundColor: colors[color] }, animatedStyle]}>
			<Text
				variant="display"
				size={size}
				color="onAccent"
				numberOfLines={1}
				maxFontSizeMultiplier={1}
				adjustsFontSizeToFit
			>
				{word}
			</Text>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	overlay: {
		...SHAPES.card,
		position: 'absolute',
		inset: 0,
		alignItems: 'center',
		justifyContent: 'center',
		padding: SPACING.groupGap,
		pointerEvents: 'none',
	},
});
