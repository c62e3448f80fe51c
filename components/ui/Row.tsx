import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_WIDTH = 22;
const CONTENT_GAP = 12;

export interface RowProps extends Pick<TouchableProps, 'label' | 'role' | 'aria-checked' | 'disabledReason'> {
	icon?: IconName;
	/** Right-aligned, or under the label if both do not fit. It is appended to the accessible name: "Due, Tomorrow". */
	value?: string;
	/** Replaces the visible `value`. */
	trailing?: ReactNode;
	/** Shown under the label, outside the pressable area. Defaults to `disabledReason`. */
	note?: ReactNode;
	/** The color of the label and the icon. */
	color?: ColorName;
	iconColor?: ColorName;
	fill?: ColorName;
	onPress?: () => void;
}

export function Row(props: RowProps) {
	const { label, icon, value, trailing, note: ownNote, color, iconColor, ...rest } = props;
	const { fill = 'surfaceLow', ...touchableProps } = rest;
	const note = ownNote ?? props.disabledReason;
	const { colors } = useTheme();
	const content = (
		<>
			{icon && (
				<View style={styles.icon}>
					<Icon name={icon} size={16} color={iconColor ?? color ?? 'textMuted'} />
				</View>
			)}
			{trailing === undefined ? (
				<View style={styles.labelAndValue}>
					<Text variant="rowTitle" color={color}>
						{label}
					</Text>
					{value !== undefined && (
						<Text color="textMuted" numberOfLines={2}>
							{value}
						</Text>
					)}
				</View>
			) : (
				<>
					<Text variant="rowTitle" color={color} style={value === undefined ? styles.loneLabel : styles.label}>
						{label}
					</Text>
					{trailing}
				</>
			)}
		</>
	);
	return (
		<View style={[SHAPES.segment, { backgroundColor: colors[fill] }]}>
			{props.onPress ? (
				<Touchable label={value ? `${label}, ${value}` : label} style={styles.content} {...touchableProps}>
					{content}
				</Touchable>
			) : (
				<View style={styles.content}>{content}</View>
			)}
			{note ? (
				<View style={[styles.note, icon && styles.indentedNote]}>
					{typeof note === 'string' ? (
						<Text variant="caption" color="textMuted">
							{note}
						</Text>
					) : (
						note
					)}
				</View>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	content: {
		minHeight: SIZES.row,
		flexDirection: 'row',
		alignItems: 'center',
		gap: CONTENT_GAP,
		paddingHorizontal: SPACING.inset,
		paddingVertical: 6,
	},
	icon: { width: ICON_WIDTH, alignItems: 'center' },
	loneLabel: { flex: 1 },
	label: { maxWidth: '62%' },
	labelAndValue: {
		flex: 1,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: CONTENT_GAP,
	},
	note: { marginTop: -4, paddingHorizontal: SPACING.inset, paddingBottom: 10 },
	indentedNote: { paddingLeft: SPACING.inset + ICON_WIDTH + CONTENT_GAP },
});
