import type { TextStyle } from 'react-native';

export const MAX_FONT_SCALE = 1.3;

export const FONT_FAMILIES = {
	'400': 'Roboto_400Regular',
	'600': 'RobotoCondensed_600SemiBold',
	'900': 'RobotoCondensed_900Black',
} as const;

export const ICON_FONT_FAMILY = 'FontAwesome6_Solid';

interface TypeSpec {
	weight: keyof typeof FONT_FAMILIES;
	size: number;
	/** The size in a window narrower than `COMPACT_WIDTH`. */
	compactSize?: number;
	lineHeightRatio: number;
	/** Replaces `MAX_FONT_SCALE` for type that shares a bar with other segments. */
	maxScale?: number;
	letterSpacing?: number;
	isUpperCase?: boolean;
}

const TYPE_SPECS = {
	display: { weight: '900', size: 54, compactSize: 42, lineHeightRatio: 1.02, letterSpacing: -1, isUpperCase: true },
	headline: { weight: '900', size: 44, compactSize: 34, lineHeightRatio: 1.06, letterSpacing: -1, isUpperCase: true },
	action: { weight: '900', size: 23, compactSize: 19, lineHeightRatio: 1.2, maxScale: 1.1, isUpperCase: true },
	title: { weight: '600', size: 27, compactSize: 24, lineHeightRatio: 1.18 },
	label: { weight: '600', size: 18, compactSize: 16, lineHeightRatio: 1.25, maxScale: 1.1, isUpperCase: true },
	rowTitle: { weight: '600', size: 18, compactSize: 17, lineHeightRatio: 1.25 },
	chip: { weight: '600', size: 15, lineHeightRatio: 1.25 },
	labelSmall: { weight: '600', size: 14, lineHeightRatio: 1.25, letterSpacing: 0.8, isUpperCase: true },
	labelTiny: { weight: '600', size: 11, lineHeightRatio: 1.25, letterSpacing: 0.4, isUpperCase: true },
	body: { weight: '400', size: 16, compactSize: 15, lineHeightRatio: 1.4 },
	caption: { weight: '400', size: 13, lineHeightRatio: 1.38 },
} satisfies Record<string, TypeSpec>;

export type TextVariant = keyof typeof TYPE_SPECS;

/** Upper-case variants label bars and tiles, which have no width to spare in a compact window. */
export function getMaxFontScale(variant: TextVariant, isCompact: boolean): number {
	const spec: TypeSpec = TYPE_SPECS[variant];
	return isCompact && spec.isUpperCase ? 1 : (spec.maxScale ?? MAX_FONT_SCALE);
}

const MIN_CHINESE_LINE_HEIGHT_RATIO = 1.3;
/** Chinese glyphs fill their em square, so large sizes step down to match the condensed Latin type. */
const LARGE_CHINESE_SCALE = 0.88;
const LARGE_FONT_SIZE = 18;

interface TextStyleOptions {
	/** Selects the system font, because the bundled fonts have no Chinese glyphs. */
	isChinese: boolean;
	isCompact: boolean;
	/** Replaces the variant's font size. */
	size?: number;
}

export function getTextStyle(variant: TextVariant, { isChinese, isCompact, size }: TextStyleOptions): TextStyle {
	const spec: TypeSpec = TYPE_SPECS[variant];
	const fontSize = size ?? (isCompact ? spec.compactSize : undefined) ?? spec.size;
	if (!isChinese) {
		return {
			fontFamily: FONT_FAMILIES[spec.weight],
			fontSize,
			lineHeight: Math.round(fontSize * spec.lineHeightRatio),
			letterSpacing: spec.letterSpacing,
			textTransform: spec.isUpperCase ? 'uppercase' : 'none',
		};
	}
	const chineseFontSize = fontSize >= LARGE_FONT_SIZE ? Math.round(fontSize * LARGE_CHINESE_SCALE) : fontSize;
	return {
		fontWeight: spec.weight,
		fontSize: chineseFontSize,
		lineHeight: Math.round(chineseFontSize * Math.max(MIN_CHINESE_LINE_HEIGHT_RATIO, spec.lineHeightRatio + 0.1)),
		// Chinese has no upper case, and the Latin names within it, such as Siri and iCal, keep theirs.
		textTransform: 'none',
	};
}
