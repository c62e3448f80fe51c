import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SegmentButton, type SegmentButtonProps } from '@/components/ui/Segment';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/styles/tokens';

interface OptionRowProps extends Omit<SegmentButtonProps, 'children' | 'text'> {
	icon: IconName;
	description: string;
	trailing?: ReactNode;
}

/** A row with a second line. Unlike the note of a `Row`, that line is part of the touch target. */
export function OptionRow({ label, description, icon, iconColor = 'textMuted', trailing, ...props }: OptionRowProps) {
	return (
		<SegmentButton label={`${label}, ${description}`} style={styles.row} {...props}>
			<View style={styles.icon}>
				<Icon name={icon} color={iconColor} />
			</View>
			<View style={styles.text}>
				<Text variant="rowTitle">{label}</Text>
				<Text variant="caption" color="textMuted">
					{description}
				</Text>
			</View>
			{trailing}
		</SegmentButton>
	);
}

const styles = StyleSheet.create({
	row: { gap: SPACING.screenMargin, paddingHorizontal: SPACING.inset, paddingVertical: 10 },
	icon: { width: 22, alignItems: 'center' },
	text: { flex: 1 },
});
