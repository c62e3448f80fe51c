import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { SIZES } from '@/styles/tokens';

const BOX_SIZE = 20;

/** A square, unlike the circle that completes a card, and as wide as that circle's touch target. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
	const { colors } = useTheme();
	const color = isSelected ? colors.actionPrimary : colors.textMuted;
	return (
		<View style={styles.frame}>
			<View style={[styles.box, { borderColor: color }, isSelected && { backgroundColor: color }]}>
				{isSelected && <Icon name="check" size={11} color="onAccent" />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { width: SIZES.touchTarget, alignItems: 'center' },
	box: {
		width: BOX_SIZE,
		height: BOX_SIZE,
		borderRadius: 4,
		borderWidth: 2,
		alignItems: 'center',
		justifyContent: 'center',
	},
});
