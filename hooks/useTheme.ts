import { createContext, use } from 'react';

import { DAY_PALETTE, type Palette } from '@/styles/palettes';

export interface Theme {
	colors: Palette;
	/** True in a window narrower than `COMPACT_WIDTH`. */
	isCompact: boolean;
}

export const ThemeContext = createContext<Theme>({ colors: DAY_PALETTE, isCompact: false });

export function useTheme(): Theme {
	return use(ThemeContext);
}
