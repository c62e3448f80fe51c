import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';

const FAN_COLORS: readonly ColorName[] = ['actionSplit', 'actionPrimary', 'actionFocus'];
const MAX_HEIGHT = 206;
const MAX_SPREAD_DEGREES = 40;
const MAX_STEP_DEGREES = 17;
/** Lowers the outer cards, so that their corners stay behind the middle card. */
const DROP_PER_DEGREE = 0.8;

interface CardFanProps {
	/** One color for every card. By default the cards take the priority colors. */
	color?: ColorName;
	cardCount?: number;
}

/** The illustration of fanned cards. It shrinks when its column runs out of height. */
export function CardFan({ color, cardCount = 3 }: CardFanProps) {
	const { colors } = useTheme();
	const stepDegrees = Math.min(MAX_STEP_DEGREES, MAX_SPREAD_DEGREES / Math.max(1, cardCount - 1));
	return (
		<View aria-hidden style={styles.frame}>
			<Svg width="100%" height="100%" viewBox="-142 -6 284 206" style={StyleSheet.absoluteFill}>
				{Array.from({ length: cardCount }, (_, index) => {
					const accent = colors[color ?? FAN_COLORS[index % FAN_COLORS.length] ?? 'actionPrimary'];
					const degrees = (index - (cardCount - 1) / 2) * stepDegrees;
					return (
						<G key={index} transform={`translate(0 ${Math.abs(degrees) * DROP_PER_DEGREE}) rotate(${degrees} 0 240)`}>
							<Rect x={-58} y={-2} width={116} height={161} rx={9} fill={colors.background} />
							<Rect x={-56} y={0} width={112} height={157} rx={7} fill={colors.card} />
							<Circle cx={-37} cy={20} r={6} fill={accent} />
							<Path d="M56 101v49a7 7 0 0 1 -7 7h-49a56 56 0 0 1 56 -56z" fill={accent} />
						</G>
					);
				})}
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { alignSelf: 'stretch', height: MAX_HEIGHT, minHeight: 0, flexShrink: 1 },
});
