import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { TriageAction } from '@/types/triage';

import { TRIAGE_STYLES } from './triageStyles';

/** One segment per card of the batch, in the color of its box. It stays visible while a toast replaces the title. */
export function TriageProgress({ batchSize, chosenActions }: { batchSize: number; chosenActions: TriageAction[] }) {
	const { colors } = useTheme();
	return (
		<View aria-hidden style={styles.bar}>
			{Array.from({ length: batchSize }, (_, index) => {
				const action = chosenActions[index];
				const backgroundColor = colors[action ? TRIAGE_STYLES[action].color : 'surface'];
				return <View key={index} style={[styles.segment, { backgroundColor }]} />;
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { height: 6, flexDirection: 'row', gap: SPACING.segmentGap },
	segment: { ...SHAPES.segment, flex: 1 },
});
