import { getIsoWeekday } from '@/lib/dates/localDate';
import { getDayOfMonth, getMonthNumber, getMonthStart, getYear } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';
import type { DisplayLocale } from '@/types/settings';

import { getMonthName, getWeekdayName } from './dateNames';

// Text is assembled from date-fns' names because Intl.DateTimeFormat on Hermes makes a native call per date.

const MONTH_FIRST_TAG_PATTERN = /^en$|-(US|CA|PH)\b/;

export interface DateTextOptions {
	width: 'short' | 'long';
	hasWeekday: boolean;
	hasYear: boolean;
}

function splitDate(date: LocalDate) {
	return { year: getYear(date), month: getMonthNumber(date), day: getDayOfMonth(date) };
}

export function isMonthFirst(locale: DisplayLocale): boolean {
	return locale.language === 'zh-Hans' || MONTH_FIRST_TAG_PATTERN.test(locale.languageTag);
}

export function buildDateText(date: LocalDate, locale: DisplayLocale, options: DateTextOptions): string {
	const { width, hasWeekday, hasYear } = options;
	const { year, month, day } = splitDate(date);
	const monthName = getMonthName(month, width, locale.language);
	const weekdayName = hasWeekday ? getWeekdayName(getIsoWeekday(date), width, locale.language) : '';
	if (locale.language === 'zh-Hans') return `${hasYear ? `${year}年` : ''}${monthName}${day}日 ${weekdayName}`.trim();
	if (isMonthFirst(locale)) return [weekdayName, `${monthName} ${day}`, hasYear && year].filter(Boolean).join(', ');
	return [weekdayName, day, monthName, hasYear && year].filter(Boolean).join(' ');
}

export function buildMonthYearText(date: LocalDate, locale: DisplayLocale, width: 'short' | 'long'): string {
	const { year, month } = splitDate(date);
	const monthName = getMonthName(month, width, locale.language);
	return locale.language === 'zh-Hans' ? `${year}年${monthName}` : `${monthName} ${year}`;
}

/** Names the month once when `start` and `end` share it. The year is omitted. */
export function buildDateRangeText(start: LocalDate, end: LocalDate, locale: DisplayLocale): string {
	const options: DateTextOptions = { width: 'short', hasWeekday: false, hasYear: false };
	const startText = buildDateText(start, locale, options);
	const endText = buildDateText(end, locale, options);
	if (start === end) return startText;
	if (getMonthStart(start) !== getMonthStart(end)) return `${startText} – ${endText}`;
	if (locale.language === 'zh-Hans') return `${startText}–${splitDate(end).day}日`;
	return isMonthFirst(locale) ? `${startText}–${splitDate(end).day}` : `${splitDate(start).day}–${endText}`;
}
