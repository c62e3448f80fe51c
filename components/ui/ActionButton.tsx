import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';
import { SIZES, SPACING } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { SegmentButton } from './Segment';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';

export interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
	/** The visible text, when it differs from `label`. */
	text?: string;
	color?: ColorName;
	/** `fill` is for the main action, `outline` for a choice. */
	variant?: 'fill' | 'outline';
	icon?: IconName;
	iconPosition?: 'start' | 'end';
}

export function ActionButton(props: ActionButtonProps) {
	const {
		text,
		color = 'actionPrimary',
		variant = 'fill',
		icon,
		iconPosition = 'start',
		style,
		...touchableProps
	} = props;
	const { colors } = useTheme();
	const contentColor = variant === 'fill' ? 'onAccent' : color;
	return (
		<SegmentButton
			fill={variant === 'fill' ? color : 'background'}
			style={[styles.button, { borderColor: colors[color] }, iconPosition === 'end' && styles.reversed, style]}
			{...touchableProps}
		>
			<>
				{icon && <Icon name={icon} color={contentColor} />}
				<Text variant="action" color={contentColor} numberOfLines={1} adjustsFontSizeToFit style={styles.text}>
					{text ?? props.label}
				</Text>
			</>
		</SegmentButton>
	);
}

const styles = StyleSheet.create({
	button: { minHeight: SIZES.action, borderWidth: SIZES.outline, paddingHorizontal: SPACING.segmentGap },
	reversed: { flexDirection: 'row-reverse' },
	text: { flexShrink: 1 },
});
