import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { SIZES } from '@/styles/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const CHECK_MARK_SIZE = 22;

interface CheckMarkProps {
	isChecked: boolean;
	isOnCard?: boolean;
}

/** The circle of a checkbox, without a touch target. */
export function CheckMark({ isChecked, isOnCard = false }: CheckMarkProps) {
	const { colors } = useTheme();
	const surfaceColor = isChecked ? colors.actionComplete : colors.textMuted;
	const color = isOnCard ? colors.cardTextMuted : surfaceColor;
	return (
		<View style={[styles.circle, { borderColor: color }, isChecked && { backgroundColor: color }]}>
			{isChecked && <Icon name="check" size={11} color={isOnCard ? 'card' : 'onAccent'} />}
		</View>
	);
}

interface CheckboxProps extends CheckMarkProps {
	label: string;
	onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, isOnCard, onChange }: CheckboxProps) {
	return (
		<Touchable
			role="checkbox"
			label={label}
			aria-checked={isChecked}
			onPress={() => onChange(!isChecked)}
			style={styles.target}
		>
			<CheckMark isChecked={isChecked} isOnCard={isOnCard} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	target: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
	circle: {
		width: CHECK_MARK_SIZE,
		height: CHECK_MARK_SIZE,
		borderRadius: CHECK_MARK_SIZE / 2,
		borderWidth: 2,
		alignItems: 'center',
		justifyContent: 'center',
	},
});
