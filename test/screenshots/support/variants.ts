import type { Language } from '@/types/settings';

const VARIANT_NAME_PATTERN = /^(en|zh)-(day|night)-(320|390|430)(-large)?$/;
const HEIGHTS_BY_WIDTH: Record<string, number> = { 320: 568, 390: 844, 430: 932 };

/** Each language appears in both themes, at every size and with the largest text. */
const DEFAULT_VARIANT_NAMES = [
	'en-day-390',
	'en-night-430',
	'en-day-320',
	'en-day-320-large',
	'en-day-390-large',
	'zh-day-390',
	'zh-day-430',
	'zh-night-320',
	'zh-night-390-large',
];

export interface Variant {
	name: string;
	language: Language;
	isNight: boolean;
	isLargeText: boolean;
	viewport: { width: number; height: number };
}

export function parseVariant(name: string): Variant {
	const [, language, theme, width = '', largeSuffix] = VARIANT_NAME_PATTERN.exec(name) ?? [];
	const height = HEIGHTS_BY_WIDTH[width];
	if (!height) throw new Error(`Variant name "${name}" does not match ${VARIANT_NAME_PATTERN}.`);
	return {
		name,
		language: language === 'en' ? 'en' : 'zh-Hans',
		isNight: theme === 'night',
		isLargeText: largeSuffix !== undefined,
		viewport: { width: Number(width), height },
	};
}

/** `nameList` is comma-separated, such as `en-day-390,zh-night-320-large`. */
export function listVariants(nameList: string | undefined): Variant[] {
	return (nameList?.split(',') ?? DEFAULT_VARIANT_NAMES).map(parseVariant);
}
