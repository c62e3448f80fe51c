import { addDays, createLocalDate, getIsoWeekday, getWeekStart, isValidLocalDate } from '@/lib/dates/localDate';
import { addMonths, getMonthEnd, getMonthStart } from '@/lib/dates/localMonth';
import { createMoment } from '@/lib/dates/localTime';
import { findLunarDate, isLunarYearInRange } from '@/lib/lunar/lunarDate';
import { findNextOccurrence } from '@/lib/recurrence/occurrenceDates';
import type { LocalDate, Moment } from '@/types/dates';
import type { QuickAddRule } from '@/types/quickAdd';

import type { CalendarDuration, PhraseValue, ScheduleParts } from './phrase';
import { toClockTime } from './resolveTime';

type ScheduleValue = Extract<PhraseValue, { kind: 'schedule' }>;

export const WEEKEND_DAYS = [6, 7];
export const LAST = -1;

/** Covers the longest gap between two 29 Februaries, which is 8 years. */
const MAX_SEARCH_PERIOD_COUNT = 9;

export function createSchedule(parts: Omit<ScheduleValue, 'kind'>): ScheduleValue {
	return { kind: 'schedule', ...parts };
}

/** Returns `value` with `overrides`, or null when `value` is null. */
export function extendSchedule(value: ScheduleValue | null, overrides: Omit<ScheduleValue, 'kind'>) {
	return value && { ...value, ...overrides };
}

export function addDuration(date: LocalDate, { amount, unit }: CalendarDuration): LocalDate {
	if (unit === 'day' || unit === 'week') return addDays(date, unit === 'week' ? amount * 7 : amount);
	return addMonths(date, unit === 'year' ? amount * 12 : amount);
}

/** Returns the wall-clock date and time after `minuteCount` elapsed minutes. */
export function createMinuteOffset(now: Moment, minuteCount: number): ScheduleParts {
	const { calendarDate: date, time } = createMoment(new Date(Date.parse(now.instant) + minuteCount * 60_000));
	return { date, clock: toClockTime(time) };
}

/** Returns the first day that `selector` selects on or after `startDate`. */
export function selectNextDate(selector: QuickAddRule, startDate: LocalDate): ScheduleValue | null {
	const date = findNextOccurrence({ ...selector, startDate }, startDate);
	return date ? createSchedule({ date, selector }) : null;
}

/** Without `weekOffset` the date is the next such weekday, today included. Offset 1 is the next Monday-based week. */
export function selectWeekday(today: LocalDate, weekday: number, weekOffset = 0): ScheduleValue {
	const date =
		weekOffset === 0
			? addDays(today, (weekday - getIsoWeekday(today) + 7) % 7)
			: addDays(getWeekStart(today), weekOffset * 7 + weekday - 1);
	return createSchedule({ date, selector: { freq: 'weekly', byWeekday: [weekday] } });
}

/** Several weekdays have no single date, so they count only as part of a rule. */
export function selectWeekdays(weekdays: number[]): ScheduleValue {
	return createSchedule({ selector: { freq: 'weekly', byWeekday: [...new Set(weekdays)].sort() } });
}

export function listWeekdayRange(first: number, last: number): number[] {
	return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, index) => ((first + index - 1) % 7) + 1);
}

/** The date is Saturday, or today on a Sunday of the current week. */
export function selectWeekend(today: LocalDate, weekOffset = 0): ScheduleValue {
	const saturday = addDays(getWeekStart(today), weekOffset * 7 + 5);
	return { ...selectWeekdays(WEEKEND_DAYS), date: saturday < today ? today : saturday };
}

function findValidDate(today: LocalDate, getCandidate: (periodIndex: number) => string): LocalDate | undefined {
	const candidates = Array.from({ length: MAX_SEARCH_PERIOD_COUNT }, (_, index) => getCandidate(index));
	return candidates.find(date => date >= today && isValidLocalDate(date));
}

/** `day` may be `LAST`. Without `monthOffset` the date is the next such day, today included. */
export function selectMonthDay(today: LocalDate, day: number, monthOffset?: number): ScheduleValue | null {
	const getDateInMonth = (offset: number) => {
		const monthStart = addMonths(getMonthStart(today), offset);
		return day === LAST ? getMonthEnd(monthStart) : `${monthStart.slice(0, 8)}${String(day).padStart(2, '0')}`;
	};
	const date = monthOffset === undefined ? findValidDate(today, getDateInMonth) : getDateInMonth(monthOffset);
	return date && isValidLocalDate(date)
		? createSchedule({ date, selector: { freq: 'monthly', byMonthDay: day } })
		: null;
}

/**
 * `day` may be `LAST`. Without `year` the date is the next such day, today included. A number outside the years of
 * the lunar table is not taken for a year.
 */
export function selectYearDay(today: LocalDate, month: number, day: number, year?: number): ScheduleValue | null {
	if (month < 1 || month > 12 || (year !== undefined && !isLunarYearInRange(year))) return null;
	const getDateInYear = (candidateYear: number) =>
		day === LAST ? getMonthEnd(createLocalDate(candidateYear, month, 1)) : createLocalDate(candidateYear, month, day);
	const date =
		year === undefined ? findValidDate(today, index => getDateInYear(getYear(today) + index)) : getDateInYear(year);
	return date && isValidLocalDate(date)
		? createSchedule({ date, selector: { freq: 'yearly', byMonth: month, byMonthDay: day } })
		: null;
}

export function getYear(date: LocalDate): number {
	return Number(date.slice(0, 4));
}

export function createNthWeekdaySelector(bySetPos: number, byWeekday: number[], byMonth?: number): QuickAddRule {
	return byMonth ? { freq: 'yearly', byMonth, byWeekday, bySetPos } : { freq: 'monthly', byWeekday, bySetPos };
}

/** A date in a leap month is in the next year that has that leap month; a rule falls back to the regular month. */
export function selectLunarDay(startDate: LocalDate, lunarMonth: number, lunarDay: number, isLeapMonth = false) {
	if (lunarMonth < 1 || lunarMonth > 12 || lunarDay < 1 || lunarDay > 30) return null;
	const selector: QuickAddRule = { freq: 'lunarYearly', lunarMonth, lunarDay, ...(isLeapMonth && { lunarLeap: true }) };
	const firstValue = selectNextDate(selector, startDate);
	let value = firstValue;
	while (isLeapMonth && value?.date && !findLunarDate(value.date)?.isLeapMonth) {
		value = selectNextDate(selector, addDays(value.date, 1));
	}
	return value ?? firstValue;
}
