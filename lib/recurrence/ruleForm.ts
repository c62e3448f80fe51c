import { addDays, getIsoWeekday } from '@/lib/dates/localDate';
import { addMonths } from '@/lib/dates/localMonth';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import type { LocalDate } from '@/types/dates';
import type { Frequency, RecurrencePattern } from '@/types/recurrence';

import { fillPatternDefaults } from './fillPatternDefaults';
import { findNextOccurrence } from './findNextOccurrence';

const DEFAULT_COUNT = 10;
const DEFAULT_UNTIL_MONTH_COUNT = 3;

export const DAY_MODES = ['date', 'weekday'] as const;
export const END_MODES = ['never', 'count', 'until'] as const;

/** The builder's state. It holds a value for every control, so that switching modes loses no choice. */
export interface RuleForm {
	freq: Frequency;
	interval: number;
	startDate: LocalDate;
	isCompletionBased: boolean;
	dayMode: (typeof DAY_MODES)[number];
	/** The weekdays of a weekly rule. */
	weekdays: number[];
	monthDay: number;
	position: number;
	/** The weekday, or weekdays, among which `position` counts. */
	positionWeekdays: number[];
	month: number;
	lunarMonth: number;
	lunarDay: number;
	lunarLeap: boolean;
	endMode: (typeof END_MODES)[number];
	count: number;
	until: LocalDate;
}

function getEndMode({ count, until }: RecurrencePattern): RuleForm['endMode'] {
	if (until) return 'until';
	return count ? 'count' : 'never';
}

/** A null `pattern` gives a weekly rule from `defaultStartDate`. */
export function createRuleForm(pattern: RecurrencePattern | null, defaultStartDate: LocalDate): RuleForm {
	const rule = fillPatternDefaults(pattern ?? { freq: 'weekly', startDate: defaultStartDate });
	const { startDate } = rule;
	const startDay = Number(startDate.slice(8));
	const lunarDate = findLunarDate(startDate);
	const weekdays = rule.byWeekday.length > 0 ? rule.byWeekday : [getIsoWeekday(startDate)];
	return {
		freq: rule.freq === 'daily' && rule.byWeekday.length > 0 ? 'weekly' : rule.freq,
		interval: rule.interval,
		startDate,
		isCompletionBased: rule.isCompletionBased,
		dayMode: rule.bySetPos === null ? 'date' : 'weekday',
		weekdays,
		monthDay: rule.byMonthDay ?? startDay,
		position: rule.bySetPos ?? Math.ceil(startDay / 7),
		positionWeekdays: rule.bySetPos === null ? [getIsoWeekday(startDate)] : weekdays,
		month: rule.byMonth ?? Number(startDate.slice(5, 7)),
		lunarMonth: rule.lunarMonth ?? lunarDate?.month ?? 1,
		lunarDay: rule.lunarDay ?? lunarDate?.day ?? 1,
		lunarLeap: rule.lunarMonth === null ? (lunarDate?.isLeapMonth ?? false) : rule.lunarLeap,
		endMode: getEndMode(rule),
		count: rule.count ?? DEFAULT_COUNT,
		until: rule.until ?? addMonths(defaultStartDate, DEFAULT_UNTIL_MONTH_COUNT),
	};
}

function getSelectors(form: RuleForm): Partial<RecurrencePattern> {
	if (form.isCompletionBased) return {};
	const daySelectors =
		form.dayMode === 'date'
			? { byMonthDay: form.monthDay }
			: { byWeekday: form.positionWeekdays, bySetPos: form.position };
	switch (form.freq) {
		case 'daily':
			return {};
		case 'weekly':
			return { byWeekday: form.weekdays };
		case 'monthly':
			return daySelectors;
		case 'yearly':
			return { ...daySelectors, byMonth: form.month };
		case 'lunarYearly':
			return { lunarMonth: form.lunarMonth, lunarDay: form.lunarDay, lunarLeap: form.lunarLeap };
	}
}

export function buildPattern(form: RuleForm): Required<RecurrencePattern> {
	return fillPatternDefaults({
		freq: form.freq,
		interval: form.interval,
		startDate: form.startDate,
		isCompletionBased: form.isCompletionBased,
		count: form.endMode === 'count' ? form.count : null,
		until: form.endMode === 'until' ? form.until : null,
		...getSelectors(form),
	});
}

/** Adds or removes `weekday`. The last remaining weekday stays. */
export function toggleWeekday(weekdays: number[], weekday: number): number[] {
	if (!weekdays.includes(weekday)) return [...weekdays, weekday];
	return weekdays.length > 1 ? weekdays.filter(other => other !== weekday) : weekdays;
}

/** Returns up to `maxCount` dates from `today` on. A completion-based pattern has its one date, even if past. */
export function listUpcomingDates(pattern: RecurrencePattern, today: LocalDate, maxCount: number): LocalDate[] {
	const dates: LocalDate[] = [];
	let date = findNextOccurrence(pattern, pattern.isCompletionBased ? pattern.startDate : today);
	while (date !== null && dates.length < maxCount) {
		dates.push(date);
		date = findNextOccurrence(pattern, addDays(date, 1));
	}
	return dates;
}
