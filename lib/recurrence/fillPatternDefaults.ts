import { WORKDAYS } from '@/config/weekdays';
import { getIsoWeekday } from '@/lib/dates/localDate';
import { getDayOfMonth, getMonthNumber } from '@/lib/dates/localMonth';
import { toLunarDate } from '@/lib/lunar/lunarDate';
import type { Instant } from '@/types/dates';
import type { Frequency, RecurrencePattern, RecurrenceRule } from '@/types/recurrence';

type Selectors = Pick<
	RecurrencePattern,
	'byWeekday' | 'byMonthDay' | 'bySetPos' | 'byMonth' | 'lunarMonth' | 'lunarDay' | 'lunarLeap'
>;

function getWeekdays({ byWeekday, startDate }: RecurrencePattern): number[] {
	return byWeekday?.length ? [...new Set(byWeekday)].sort((a, b) => a - b) : [getIsoWeekday(startDate)];
}

/** `bySetPos` takes precedence over `byMonthDay`, and `byMonthDay` over `byWeekday`. */
function getMonthDaySelectors(pattern: RecurrencePattern): Selectors {
	const startDay = getDayOfMonth(pattern.startDate);
	const isByWeekday = pattern.bySetPos || (!pattern.byMonthDay && pattern.byWeekday?.length);
	if (!isByWeekday) return { byMonthDay: pattern.byMonthDay ?? startDay };
	return { byWeekday: getWeekdays(pattern), bySetPos: pattern.bySetPos ?? Math.ceil(startDay / 7) };
}

function getLunarSelectors({ lunarMonth, lunarDay, lunarLeap, startDate }: RecurrencePattern): Selectors {
	return {
		lunarMonth: lunarMonth ?? toLunarDate(startDate).month,
		lunarDay: lunarDay ?? toLunarDate(startDate).day,
		lunarLeap: lunarMonth ? (lunarLeap ?? false) : toLunarDate(startDate).isLeapMonth,
	};
}

function getSelectors(pattern: RecurrencePattern): Selectors {
	switch (pattern.freq) {
		case 'daily':
			return pattern.byWeekday?.length ? { byWeekday: getWeekdays(pattern) } : {};
		case 'weekly':
			return { byWeekday: getWeekdays(pattern) };
		case 'monthly':
			return getMonthDaySelectors(pattern);
		case 'yearly':
			return { ...getMonthDaySelectors(pattern), byMonth: pattern.byMonth ?? getMonthNumber(pattern.startDate) };
		case 'lunarYearly':
			return getLunarSelectors(pattern);
	}
}

/**
 * Makes the selectors that `startDate` implies explicit and clears those that `freq` does not use, so that moving
 * `startDate` to a later occurrence keeps the dates. A completion-based pattern keeps its selectors as they are,
 * because it takes the absent ones from each completion date.
 */
export function fillPatternDefaults(pattern: RecurrencePattern): Required<RecurrencePattern> {
	const selectors = pattern.isCompletionBased ? pattern : getSelectors(pattern);
	return {
		freq: pattern.freq,
		startDate: pattern.startDate,
		interval: pattern.interval ?? 1,
		byWeekday: selectors.byWeekday ?? [],
		byMonthDay: selectors.byMonthDay ?? null,
		bySetPos: selectors.bySetPos ?? null,
		byMonth: selectors.byMonth ?? null,
		lunarMonth: selectors.lunarMonth ?? null,
		lunarDay: selectors.lunarDay ?? null,
		lunarLeap: selectors.lunarLeap ?? false,
		count: pattern.count ?? null,
		until: pattern.until ?? null,
		isCompletionBased: pattern.isCompletionBased ?? false,
		effectiveDate: pattern.effectiveDate ?? null,
		pausedUntil: pattern.pausedUntil ?? null,
		leadDays: pattern.leadDays ?? 0,
		usesHolidayCalendar: pattern.usesHolidayCalendar ?? false,
		holidays: pattern.holidays ?? {},
	};
}

/** Returns the stored form of `pattern`, in which every field is present. */
export function buildRule(id: string, pattern: RecurrencePattern, updatedAt: Instant): RecurrenceRule {
	return { id, ...fillPatternDefaults(pattern), updatedAt };
}

export function isWorkweek(weekdays: readonly number[]): boolean {
	return weekdays.join() === WORKDAYS.join();
}

/** Returns whether `pattern` is on Monday to Friday, and so can follow the holiday calendar. */
export function isWorkweekPattern({ freq, interval = 1, byWeekday = [] }: RecurrencePattern): boolean {
	return (freq === 'weekly' || (freq === 'daily' && interval === 1)) && isWorkweek([...byWeekday].sort());
}

/** Returns whether a series with `frequency` is a daily or weekly one. A one-off card has no frequency. */
export function isFrequent(frequency: Frequency | undefined): boolean {
	return frequency === 'daily' || frequency === 'weekly';
}

/** Returns whether a series with `frequency` is a monthly or yearly one. */
export function isInfrequent(frequency: Frequency | undefined): boolean {
	return frequency !== undefined && !isFrequent(frequency);
}
