import { createIconSet } from '@react-native-vector-icons/common';
import solidGlyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import { memo } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';
import { ICON_FONT_FAMILY } from '@/styles/typography';

// The package's own component would also bundle its Regular and Brands fonts.
const SolidIcon = createIconSet(solidGlyphs, ICON_FONT_FAMILY, `${ICON_FONT_FAMILY}.ttf`);

export type IconName = keyof typeof solidGlyphs;

interface IconProps {
	name: IconName;
	color?: ColorName;
	size?: number;
}

/** Decorative: the enclosing control carries the accessible name. */
export const Icon = memo(function Icon({ name, color = 'text', size = 17 }: IconProps) {
	const { colors } = useTheme();
	return <SolidIcon aria-hidden name={name} size={size} color={colors[color]} />;
});
