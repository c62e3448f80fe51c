import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useAnnouncement } from '@/components/ui/announcements';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { RADII, SIZES } from '@/styles/tokens';

const BAR_PERIODS_MS = [420, 300, 520, 360];

function LevelBar({ periodMs }: { periodMs: number }) {
	const { colors } = useTheme();
	const scale = useSharedValue(0.3);
	useEffect(() => scale.set(withRepeat(withTiming(1, { duration: periodMs }), -1, true)), [scale, periodMs]);
	const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
	return <Animated.View style={[styles.bar, { backgroundColor: colors.actionFocus }, animatedStyle]} />;
}

export function ListeningIndicator() {
	const t = useTranslator();
	useAnnouncement(t('capture.listening'), { includesInitialText: true });
	return (
		<View accessible role="status" aria-label={t('capture.listening')} style={styles.indicator}>
			{BAR_PERIODS_MS.map(periodMs => (
				<LevelBar key={periodMs} periodMs={periodMs} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	indicator: {
		width: SIZES.touchTarget,
		height: SIZES.touchTarget,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 2,
	},
	bar: { width: 4, height: 22, borderRadius: RADII.segment },
});
