import { ScrollView, StyleSheet } from 'react-native';

import { getLabelColor } from '@/components/labels/FilterChip';
import { Chip } from '@/components/ui/Chip';
import type { LabelCount } from '@/lib/labels/cardLabels';
import { SPACING } from '@/styles/tokens';

const MAX_CHIP_COUNT = 30;

interface LabelChipsProps {
	labelCounts: LabelCount[];
	/** One scrolling line instead of a wrapping block. */
	isSingleLine: boolean;
	onSelect: (label: string) => void;
}

export function LabelChips({ labelCounts, isSingleLine, onSelect }: LabelChipsProps) {
	if (labelCounts.length === 0) return null;
	return (
		<ScrollView
			horizontal={isSingleLine}
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			style={isSingleLine && styles.line}
			contentContainerStyle={[styles.chips, !isSingleLine && styles.wrapping]}
		>
			{labelCounts.slice(0, MAX_CHIP_COUNT).map(({ label, cardCount }) => (
				<Chip
					key={label}
					label={`${label} · ${cardCount}`}
					fill={getLabelColor(label)}
					onPress={() => onSelect(label)}
				/>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	line: { flexGrow: 0, flexShrink: 0, marginVertical: -SPACING.segmentGap },
	chips: { flexDirection: 'row', columnGap: SPACING.groupGap },
	wrapping: { flexWrap: 'wrap', paddingHorizontal: SPACING.inset },
});
