import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

const MAX_OPACITY = 0.96;
const MAX_SHORT_WORD_LENGTH = 5;

/** The word must fit into the part of the card that is still on the screen at the threshold. */
function getFontSize(word: string, isCompact: boolean): number {
	if (word.length <= MAX_SHORT_WORD_LENGTH) return isCompact ? 56 : 72;
	return isCompact ? 34 : 42;
}

interface ActionOverlayProps {
	word: string;
	color: ColorName;
	/** From 0, hidden, to 1, at the action's threshold. */
	progress: DerivedValue<number>;
	/** The edge of the card that stays on the screen during the swipe. */
	edge: 'left' | 'right' | 'top';
}

/** The color and word that the top card takes on as it nears an action. */
export function ActionOverlay({ word, color, progress: strength, edge }: ActionOverlayProps) {
	const { colors, isCompact } = useTheme();
	const animatedStyle = useAnimatedStyle(() => ({ opacity: strength.get() * MAX_OPACITY }));
	return (
		<Animated.View
			aria-hidden
			style={[styles.overlay, styles[edge], { backgroundColor: colors[color] }, animatedStyle]}
		>
			<Text
				variant="display"
				size={getFontSize(word, isCompact)}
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
		justifyContent: 'center',
		padding: SPACING.inset,
		pointerEvents: 'none',
	},
	left: { alignItems: 'flex-start' },
	right: { alignItems: 'flex-end' },
	top: { alignItems: 'center', justifyContent: 'flex-start', paddingTop: SPACING.section },
});
