import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getForegroundColor, type ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SIZES } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
	label: string;
	icon?: IconName;
	fill?: ColorName;
	isUpperCase?: boolean;
	/** Gives a chip that cannot be pressed the size of one that can, for a row with both. */
	isLarge?: boolean;
	onPress?: () => void;
	/** Adds a cross; pressing the chip then removes it. */
	onRemove?: () => void;
}

export function Chip(props: ChipProps) {
	const { label, icon, fill = 'surface', isUpperCase = false, onPress, onRemove } = props;
	const t = useTranslator();
	const { colors } = useTheme();
	const color = getForegroundColor(fill);
	const handlePress = onRemove ?? onPress;
	const isLarge = props.isLarge ?? Boolean(handlePress);
	const chip = (
		<View style={[styles.chip, isLarge && styles.largeChip, { backgroundColor: colors[fill] }]}>
			{icon && <Icon name={icon} size={12} color={color} />}
			<Text
				variant="chip"
				size={isLarge ? undefined : 14}
				color={color}
				numberOfLines={1}
				style={[styles.text, isUpperCase && styles.upperCase]}
			>
				{label}
			</Text>
			{onRemove && <Icon name="xmark" size={12} color={color} />}
		</View>
	);
	if (!handlePress) return isLarge ? <View style={styles.target}>{chip}</View> : chip;
	return (
		<Touchable
			label={onRemove ? t('common.remove', { name: label }) : label}
			onPress={handlePress}
			style={styles.target}
		>
			{chip}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	chip: {
		...SHAPES.chip,
		minHeight: 26,
		maxWidth: '100%',
		flexShrink: 1,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 6,
		paddingHorizontal: 10,
	},
	largeChip: { minHeight: 36 },
	target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
	text: { flexShrink: 1 },
	upperCase: { textTransform: 'uppercase' },
});
