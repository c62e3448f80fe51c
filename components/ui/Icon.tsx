import { FontAwesome6, type FontAwesome6SolidIconName } from '@react-native-vector-icons/fontawesome6';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';

export type IconName = FontAwesome6SolidIconName;

interface IconProps {
	name: IconName;
	color?: ColorName;
	size?: number;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, color = 'text', size = 17 }: IconProps) {
	const { colors } = useTheme();
	return <FontAwesome6 aria-hidden iconStyle="solid" name={name} size={size} color={colors[color]} />;
}
