import { StyleSheet } from 'react-native';

import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

import { Segment } from './Segment';
import { Text } from './Text';

interface StatTileProps {
	value: string | number;
	label: string;
	color?: ColorName;
}

/** A large figure over its label. Place tiles in a `SegmentBar`. */
export function StatTile({ value, label, color }: StatTileProps) {
	return (
		<Segment accessible role="group" aria-label={`${label}, ${value}`} style={styles.tile}>
			<Text variant="headline" color={color} numberOfLines={1} adjustsFontSizeToFit>
				{value}
			</Text>
			<Text variant="labelSmall" size={13} color="textMuted">
				{label}
			</Text>
		</Segment>
	);
}

const styles = StyleSheet.create({
	tile: {
		flexDirection: 'column',
		alignItems: 'stretch',
		justifyContent: 'flex-start',
		gap: 0,
		paddingHorizontal: 14,
		paddingVertical: SPACING.screenMargin,
	},
});
