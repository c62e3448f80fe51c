import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Language } from '@/types/settings';

export type NameWidth = 'narrow' | 'short' | 'long';

type Day = Parameters<typeof enUS.localize.day>[0];
type Month = Parameters<typeof enUS.localize.month>[0];

const LOCALES = { en: enUS, 'zh-Hans': zhCN };
const LOCALE_WIDTHS = { narrow: 'narrow', short: 'abbreviated', long: 'wide' } as const;

/** `isoWeekday` is 1 for Monday. */
export function getWeekdayName(isoWeekday: number, width: NameWidth, language: Language): string {
	return LOCALES[language].localize.day((isoWeekday % 7) as Day, { width: LOCALE_WIDTHS[width] });
}

/** `month` is 1 for January. Chinese dates use the numeric form, 1月, at either width. */
export function getMonthName(month: number, width: 'short' | 'long', language: Language): string {
	const localeWidth = LOCALE_WIDTHS[language === 'zh-Hans' ? 'short' : width];
	return LOCALES[language].localize.month((month - 1) as Month, { width: localeWidth });
}
