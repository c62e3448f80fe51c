import type { TFunction } from 'i18next';

import { createLocalDate, isValidLocalDate } from '@/lib/dates/localDate';
import { getMonthName, getWeekdayName } from '@/lib/format/dateNames';
import { buildDateText } from '@/lib/format/dateText';
import { formatLunarDay, formatLunarMonth } from '@/lib/lunar/lunarLabels';
import { i18n } from '@/locales/i18n';
import type { RecurrencePattern } from '@/types/recurrence';
import type { DisplayLocale } from '@/types/settings';

import { fillPatternDefaults, isWorkweek } from './fillPatternDefaults';

const POSITION_KEYS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;
/** A leap year has every month and day. */
const LEAP_YEAR = 2024;

interface Description {
	pattern: Required<RecurrencePattern>;
	style: 'long' | 'short';
	locale: DisplayLocale;
	t: TFunction;
}

/** Returns the message key of a `bySetPos` value. */
export function getPositionKey(position: number) {
	return POSITION_KEYS[position - 1] ?? 'last';
}

function describeWeekdays({ pattern, style, locale, t }: Description, conjunction: 'allOf' | 'anyOf'): string {
	const isAbbreviated =
		locale.language !== 'en' || (style === 'short' && (pattern.byWeekday.length > 1 || pattern.freq !== 'weekly'));
	const names = pattern.byWeekday.map(weekday =>
		getWeekdayName(weekday, isAbbreviated ? 'short' : 'long', locale.language),
	);
	const last = names.pop() ?? '';
	if (names.length === 0) return last;
	return t(`recurrence.${style}.${conjunction}`, { leading: names.join(t('recurrence.listSeparator')), last });
}

function describeDayOfMonth(description: Description): string {
	const { pattern, style, t } = description;
	const { byMonthDay, bySetPos, byWeekday } = pattern;
	if (bySetPos === null) {
		return byMonthDay === -1
			? t('recurrence.lastDay')
			: t('recurrence.monthDay', { count: byMonthDay ?? 1, ordinal: true });
	}
	const position = t(`recurrence.${style}.positions.${getPositionKey(bySetPos)}`);
	if (isWorkweek(byWeekday)) return t('recurrence.positionedWeekday', { position });
	return t('recurrence.positionedDay', { position, weekdays: describeWeekdays(description, 'anyOf') });
}

function describeLunarDate({ pattern, style, t }: Description): string {
	const month = pattern.lunarMonth ?? 1;
	const day = pattern.lunarDay ?? 1;
	const values = { month, day, monthName: formatLunarMonth(month, pattern.lunarLeap), dayName: formatLunarDay(day) };
	return t(`recurrence.${style}.${pattern.lunarLeap ? 'lunarLeapDate' : 'lunarDate'}`, values);
}

function describeSchedule(description: Description): string {
	const { pattern, style, locale, t } = description;
	const { freq, interval, byWeekday, byMonth, byMonthDay } = pattern;
	const suffix = interval > 1 ? 'WithInterval' : '';

	if (freq === 'lunarYearly') {
		return t(`recurrence.${style}.yearlyByDate${suffix}`, { interval, date: describeLunarDate(description) });
	}
	if (freq === 'monthly') {
		return t(`recurrence.${style}.monthly${suffix}`, { interval, day: describeDayOfMonth(description) });
	}
	if (freq === 'yearly') {
		const sampleDate = createLocalDate(LEAP_YEAR, byMonth ?? 1, byMonthDay ?? 0);
		if (isValidLocalDate(sampleDate)) {
			const date = buildDateText(sampleDate, locale, { width: style, hasWeekday: false, hasYear: false });
			return t(`recurrence.${style}.yearlyByDate${suffix}`, { interval, date });
		}
		const month = getMonthName(byMonth ?? 1, style, locale.language);
		const day = byMonthDay === null ? describeDayOfMonth(description) : t('recurrence.lastDay');
		return t(`recurrence.${style}.yearly${suffix}`, { interval, month, day });
	}
	const isEveryDay = byWeekday.length === 7 && interval === 1;
	if (byWeekday.length === 0 || isEveryDay) return t(`recurrence.${style}.daily${suffix}`, { interval });
	const weekdays = describeWeekdays(description, 'allOf');
	if (freq === 'daily' && interval > 1) return t(`recurrence.${style}.dailyOnWeekdays`, { interval, weekdays });
	if (isWorkweek(byWeekday)) {
		const rule = t(`recurrence.${style}.workweek${suffix}`, { interval });
		if (!pattern.usesHolidayCalendar) return rule;
		return interval === 1 ? t('recurrence.chinaWorkdays') : t('recurrence.withHolidays', { rule });
	}
	return t(`recurrence.${style}.weekly${suffix}`, { interval, weekdays });
}

function describeFrequency(pattern: RecurrencePattern, locale: DisplayLocale, style: Description['style']): string {
	const t = i18n.getFixedT(locale.language);
	const { isCompletionBased, byWeekday, byMonthDay, bySetPos, byMonth, lunarMonth } = pattern;
	const hasSelector = Boolean(byWeekday?.length || byMonthDay || bySetPos || byMonth || lunarMonth);
	if (isCompletionBased && !hasSelector) {
		const duration = t(`recurrence.duration.${pattern.freq}`, { count: pattern.interval ?? 1 });
		return t('recurrence.afterCompletion', { duration });
	}
	const completePattern = fillPatternDefaults({ ...pattern, isCompletionBased: false });
	const rule = describeSchedule({ pattern: completePattern, style, locale, t });
	return isCompletionBased ? t('recurrence.fromCompletion', { rule }) : rule;
}

/** Returns the whole rule: "The second Tuesday of each month, 3 times", or in short "Monthly, 2nd Tue, 3 times". */
export function describeRule(
	pattern: RecurrencePattern,
	locale: DisplayLocale,
	style: Description['style'] = 'long',
): string {
	const t = i18n.getFixedT(locale.language);
	let rule = describeFrequency(pattern, locale, style);
	if (pattern.count) rule = t('recurrence.withCount', { rule, count: pattern.count });
	if (!pattern.until) return rule;
	const date = buildDateText(pattern.until, locale, { width: 'short', hasWeekday: false, hasYear: true });
	return t('recurrence.withUntil', { rule, date });
}

/** Returns the rule without its end, for the rows of a list, such as "Monthly, 2nd Tue". */
export function describeRuleBriefly(pattern: RecurrencePattern, locale: DisplayLocale): string {
	return describeFrequency(pattern, locale, 'short');
}
