import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

const MAX_CHIP_COUNT = 3;
/** More than one line of chips at the largest text size, and less than two at the smallest. */
const MAX_LINE_HEIGHT = 40;

/** As many chips as fit on one line, and the count of the rest. Only a lone chip is truncated. */
function ChipLine({ labels }: { labels: string[] }) {
	const [chipCount, setChipCount] = useState(Math.min(labels.length, MAX_CHIP_COUNT));

	function removeChipIfWrapped({ nativeEvent: { layout } }: LayoutChangeEvent) {
		// The first layout, before the stack knows its size, has no width.
		if (chipCount > 1 && layout.width > 0 && layout.height > MAX_LINE_HEIGHT) setChipCount(chipCount - 1);
	}

	// The key forces a layout event for each count, even if the height stays the same.
	return (
		<View key={chipCount} onLayout={removeChipIfWrapped} style={[styles.line, chipCount > 1 && styles.wrapping]}>
			{labels.slice(0, chipCount).map(label => (
				<Chip key={label} label={label} fill="cardTint" />
			))}
			{labels.length > chipCount && <Text variant="chip" color="cardTextMuted">{`+${labels.length - chipCount}`}</Text>}
		</View>
	);
}

/** The delegate, the tags and the people of a card. */
export function CardLabels({ card }: { card: Card }) {
	const t = useTranslator();
	const labels = [
		...(card.delegatedTo === null ? [] : [t('deck.row.waitingOn', { name: card.delegatedTo })]),
		...card.tags.map(tag => `#${tag}`),
		...card.people.map(person => `@${person}`),
	];
	return <ChipLine key={labels.join()} labels={labels} />;
}

const styles = StyleSheet.create({
	line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.segmentGap },
	wrapping: { flexWrap: 'wrap' },
});
