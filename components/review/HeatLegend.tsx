import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { HEAT_LEVEL_THRESHOLDS } from '@/lib/review/activity';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

import { getHeatStyle } from './heatScale';

function formatLevelRange(minimum: number, nextMinimum: number | undefined): string {
	if (nextMinimum === undefined) return `${minimum}+`;
	return nextMinimum - minimum === 1 ? String(minimum) : `${minimum}–${nextMinimum - 1}`;
}

export function HeatLegend() {
	const t = useTranslator();
	const { colors } = useTheme();
	return (
		<View accessible role="img" aria-label={t('review.legendDescription')} style={styles.legend}>
			<Text variant="labelTiny" color="textMuted" style={styles.title}>
				{t('review.legend')}
			</Text>
			{HEAT_LEVEL_THRESHOLDS.map((minimum, level) => {
				const { fill, opacity } = getHeatStyle(level);
				return (
					<View key={level} style={styles.entry}>
						<View style={[styles.swatch, { backgroundColor: colors[fill], opacity }]} />
						<Text variant="labelTiny" color="textMuted">
							{formatLevelRange(minimum, HEAT_LEVEL_THRESHOLDS[level + 1])}
						</Text>
					</View>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.groupGap, paddingHorizontal: SPACING.segmentGap },
	title: { flex: 1 },
	entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.segmentGap },
	swatch: { ...SHAPES.segment, width: 10, height: 10 },
});
