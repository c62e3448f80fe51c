import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';

import { CHECK_MARK_SIZE } from './Checkbox';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface DetailRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
	leading: ReactNode;
	title: string;
	detail?: string;
	trailing?: ReactNode;
	fill?: ColorName;
	onPress?: () => void;
}

/** A row of two lines that is one touch target, or one element for a screen reader when it has no `onPress`. */
export function DetailRow(props: DetailRowProps) {
	const { leading, title, detail, trailing, fill = 'surfaceLow', onPress, ...touchableProps } = props;
	const { colors } = useTheme();
	const style = [styles.row, { backgroundColor: colors[fill] }];
	const content = (
		<>
			<View style={styles.leading}>{leading}</View>
			<View style={styles.lines}>
				<Text variant="rowTitle" numberOfLines={2}>
					{title}
				</Text>
				{detail ? (
					<Text variant="caption" color="textMuted">
						{detail}
					</Text>
				) : null}
			</View>
			{trailing}
		</>
	);
	if (!onPress) {
		return (
			<View accessible style={style}>
				{content}
			</View>
		);
	}
	return (
		<Touchable
			label={detail ? `${title}, ${detail}` : title}
			style={style}
			onPress={() => onPress()}
			{...touchableProps}
		>
			{content}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		...SHAPES.segment,
		minHeight: SIZES.action,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.screenMargin,
		paddingHorizontal: SPACING.screenMargin,
		paddingVertical: SPACING.groupGap,
	},
	leading: { width: CHECK_MARK_SIZE, alignItems: 'center' },
	lines: { flex: 1 },
});
