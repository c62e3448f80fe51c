import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { getForegroundColor, type ColorName } from '@/styles/palettes';
import { SIZES, SPACING } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { useSegmentShape } from './SegmentBar';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A segment that only displays its children. */
export function Segment({ fill = 'surfaceLow', style, ...props }: ViewProps & { fill?: ColorName }) {
	const { colors } = useTheme();
	return <View style={[styles.segment, useSegmentShape(), { backgroundColor: colors[fill] }, style]} {...props} />;
}

export interface SegmentButtonProps extends Omit<TouchableProps, 'children'> {
	/** The visible text, when it differs from `label`. */
	text?: string;
	icon?: IconName;
	iconColor?: ColorName;
	color?: ColorName;
	fill?: ColorName;
	/** Replaces the icon and the text. */
	children?: ReactNode;
}

export function SegmentButton(props: SegmentButtonProps) {
	const { text, icon, iconColor, fill = 'surfaceLow', color = getForegroundColor(fill), ...rest } = props;
	const { children, style, ...touchableProps } = rest;
	const { colors } = useTheme();
	return (
		<Touchable
			style={[styles.segment, useSegmentShape(), { backgroundColor: colors[fill] }, style]}
			{...touchableProps}
		>
			{children ?? (
				<>
					{icon && <Icon name={icon} color={iconColor ?? color} />}
					<Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.text}>
						{text ?? props.label}
					</Text>
				</>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	segment: {
		minHeight: SIZES.segment,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.groupGap,
		paddingHorizontal: SPACING.segmentGap,
	},
	text: { flexShrink: 1 },
});
