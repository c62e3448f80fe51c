import { StyleSheet } from 'react-native';

import { getForegroundColor, type ColorName } from '@/styles/palettes';
import { SIZES } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { SegmentButton } from './Segment';
import type { TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
	icon: IconName;
	color?: ColorName;
	/** Null draws the icon without a background. */
	fill?: ColorName | null;
}

export function IconButton({ icon, color, fill = 'surface', style, ...props }: IconButtonProps) {
	return (
		<SegmentButton fill={fill ?? undefined} style={[styles.button, fill === null && styles.bare, style]} {...props}>
			<Icon name={icon} size={19} color={color ?? getForegroundColor(fill ?? 'surface')} />
		</SegmentButton>
	);
}

const styles = StyleSheet.create({
	button: { flexGrow: 0, flexBasis: 'auto', width: SIZES.iconButton },
	bare: { width: SIZES.touchTarget, backgroundColor: 'transparent' },
});
