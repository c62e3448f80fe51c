import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { DURATIONS_MS } from '@/styles/tokens';

import { Row, type RowProps } from './Row';

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const TRACK_PADDING = 1;
const TRACK_BORDER_WIDTH = 1;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * (TRACK_PADDING + TRACK_BORDER_WIDTH);

interface SwitchRowProps extends Pick<RowProps, 'label' | 'icon' | 'note' | 'disabledReason'> {
	value: boolean;
	onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
	const { colors } = useTheme();
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fast }) }],
	}));
	// The outline keeps an off switch visible in the night palette.
	const trackColors = value
		? { backgroundColor: colors.actionComplete, borderColor: colors.actionComplete }
		: { backgroundColor: colors.surface, borderColor: colors.textMuted };
	const track = (
		<View style={[styles.track, trackColors]}>
			<Animated.View style={[styles.thumb, { backgroundColor: colors.text }, thumbStyle]} />
		</View>
	);
	return <Row role="switch" aria-checked={value} trailing={track} onPress={() => onChange(!value)} {...rowProps} />;
}

const styles = StyleSheet.create({
	track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderWidth: TRACK_BORDER_WIDTH, borderRadius: THUMB_SIZE },
	thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE },
});
