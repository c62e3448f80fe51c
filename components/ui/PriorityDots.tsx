import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { PRIORITY_COLORS, type ColorName } from '@/styles/palettes';
import type { Priority } from '@/types/card';

export const PRIORITY_LABEL_KEYS = {
	0: 'common.priority.none',
	1: 'common.priority.low',
	2: 'common.priority.medium',
	3: 'common.priority.high',
} as const;

const DOT_LEVELS = [1, 2, 3];

interface PriorityDotsProps {
	priority: Priority;
	/** Defaults to the priority's color. */
	color?: ColorName;
	size?: number;
}

export function PriorityDots({ priority, color = PRIORITY_COLORS[priority], size = 7 }: PriorityDotsProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	const dotStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[color] };
	return (
		<View role="img" aria-label={t(PRIORITY_LABEL_KEYS[priority])} style={styles.dots}>
			{DOT_LEVELS.map(level => (
				<View key={level} style={[dotStyle, level > priority && styles.inactive]} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	dots: { flexDirection: 'row', gap: 4 },
	inactive: { opacity: 0.24 },
});
