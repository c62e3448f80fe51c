import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { SegmentButton } from '@/components/ui/Segment';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { ColorName } from '@/styles/palettes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { TriageAction } from '@/types/triage';

import { TRIAGE_STYLES } from './triageStyles';

const HEIGHT_RATIO = 0.11;
/** Below the threshold the fill stays faint, so that a full box always means that a release drops the card. */
const APPROACH_OPACITY = 0.45;

interface TriageBoxProps {
	action: TriageAction;
	/** The box that the card is heading for, and how near it is, from 0 to 1. */
	target: SharedValue<TriageAction>;
	progress: SharedValue<number>;
	onPress: () => void;
}

export function TriageBox({ action, target, progress, onPress }: TriageBoxProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	const height = useWindowDimensions().height * HEIGHT_RATIO;
	const { icon, color } = TRIAGE_STYLES[action];
	const label = t(`triage.actions.${action}`);

	const fillStyle = useAnimatedStyle(() => {
		const dropProgress = target.get() === action ? progress.get() : 0;
		return { opacity: dropProgress === 1 ? 1 : dropProgress * APPROACH_OPACITY };
	});

	const renderContent = (contentColor: ColorName) => (
		<>
			<Icon name={icon} size={19} color={contentColor} />
			<Text variant="action" color={contentColor} numberOfLines={1} adjustsFontSizeToFit>
				{label}
			</Text>
		</>
	);

	return (
		<SegmentButton
			label={label}
			fill="background"
			onPress={onPress}
			style={[styles.content, styles.box, { height, borderColor: colors[color] }]}
		>
			<>
				{renderContent(color)}
				<Animated.View aria-hidden style={[styles.content, styles.fill, { backgroundColor: colors[color] }, fillStyle]}>
					{renderContent('onAccent')}
				</Animated.View>
			</>
		</SegmentButton>
	);
}

const styles = StyleSheet.create({
	content: { flexDirection: 'column', alignItems: 'center', justifyContent: 'center', gap: SPACING.segmentGap },
	box: { borderWidth: SIZES.outline, overflow: 'hidden' },
	fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
