import { StyleSheet, View } from 'react-native';

import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

const COLUMN_COUNT = 3;

interface ChoiceGridProps<Value> {
	label: string;
	values: readonly Value[];
	value: Value;
	color: ColorName;
	formatValue: (value: Value) => string;
	onSelect: (value: Value) => void;
}

export function ChoiceGrid<Value extends string | number>(props: ChoiceGridProps<Value>) {
	const { label, values, value: selectedValue, color, formatValue, onSelect } = props;
	const { isCompact } = useTheme();
	const rows = Array.from({ length: Math.ceil(values.length / COLUMN_COUNT) }, (_, rowIndex) =>
		values.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
	);
	return (
		<View role="radiogroup" aria-label={label} style={styles.grid}>
			{rows.map((row, rowIndex) => (
				<SegmentBar key={rowIndex}>
					{row.map(value => (
						<SegmentButton
							key={value}
							role="radio"
							aria-checked={value === selectedValue}
							label={formatValue(value)}
							fill={value === selectedValue ? color : 'surfaceLow'}
							color={value === selectedValue ? 'onAccent' : 'textMuted'}
							onPress={() => onSelect(value)}
							style={!isCompact && styles.tallCell}
						/>
					))}
				</SegmentBar>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { gap: SPACING.segmentGap },
	tallCell: { minHeight: 60 },
});
