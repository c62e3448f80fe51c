import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SegmentButton } from '@/components/ui/Segment';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

interface ChoiceRowProps {
	icon: IconName;
	color: ColorName;
	title: string;
	/** What the choice does. */
	description: string;
	/** Disables the row and replaces `description`. */
	disabledReason?: string | null;
	onPress: () => void;
}

/** A choice in a sheet that acts at once. The whole row, with its description, is one control. */
export function ChoiceRow({ icon, color, title, description, disabledReason, onPress }: ChoiceRowProps) {
	return (
		<SegmentButton
			label={title}
			aria-valuetext={description}
			fill="surface"
			disabledReason={disabledReason}
			onPress={onPress}
			style={styles.row}
		>
			<View style={styles.icon}>
				<Icon name={icon} color={color} />
			</View>
			<View style={styles.text}>
				<Text variant="rowTitle">{title}</Text>
				<Text variant="caption" color="textMuted">
					{disabledReason ?? description}
				</Text>
			</View>
		</SegmentButton>
	);
}

const styles = StyleSheet.create({
	row: { gap: SPACING.screenMargin, paddingHorizontal: SPACING.inset, paddingVertical: 10 },
	icon: { width: 22, alignItems: 'center' },
	text: { flex: 1 },
});
