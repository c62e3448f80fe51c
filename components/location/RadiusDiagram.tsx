import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/config/limits';
import { RADIUS_CHOICES_M } from '@/config/reminders';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { formatRadius } from '@/lib/location/formatLocation';

const MIN_DRAWN_RADIUS = 24;
const MAX_DRAWN_RADIUS = 45;

/** Returns a radius in the 100-unit view box. The scale is logarithmic, so that every choice is legible. */
function getDrawnRadius(radiusM: number): number {
	const fraction = Math.log(radiusM / MIN_RADIUS_M) / Math.log(MAX_RADIUS_M / MIN_RADIUS_M);
	return MIN_DRAWN_RADIUS + fraction * (MAX_DRAWN_RADIUS - MIN_DRAWN_RADIUS);
}

/** Shows the radius without a map, and so without the network. */
export function RadiusDiagram({ radiusM, hasPin }: { radiusM: number; hasPin: boolean }) {
	const t = useTranslator();
	const { colors } = useTheme();
	const color = hasPin ? 'actionPrimary' : 'textMuted';
	const label = hasPin ? t('location.diagram', { radius: formatRadius(radiusM, t) }) : t('location.noPin');
	return (
		<View accessible role="img" aria-label={label} style={styles.diagram}>
			<Svg viewBox="-50 -50 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
				{RADIUS_CHOICES_M.filter(choiceM => choiceM !== radiusM).map(choiceM => (
					<Circle key={choiceM} r={getDrawnRadius(choiceM)} fill="none" stroke={colors.surface} strokeWidth={0.4} />
				))}
				<Circle
					r={getDrawnRadius(radiusM)}
					fill={colors[color]}
					fillOpacity={hasPin ? 0.14 : 0.05}
					stroke={colors[color]}
					strokeWidth={0.9}
					strokeDasharray="2.4 1.6"
				/>
			</Svg>
			<Icon name="location-dot" size={34} color={color} />
		</View>
	);
}

const styles = StyleSheet.create({
	diagram: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
