import { addDays, createLocalDate, getIsoWeekday, getWeekStart, isValidLocalDate } from '@/lib/dates/localDate';
import { addMonths, getMonthEnd, getMonthNumber, getMonthStart, getYear } from '@/lib/dates/localMonth';
import { findLunarDate, isLunarYearInRange } from '@/lib/lunar/lunarDate';
import { findNextOccurrence } from '@/lib/recurrence/occurrenceDates';
import type { LocalDate } from '@/types/dates';
import type { QuickAddRule } from '@/types/quickAdd';

import type { PhraseValue, ScheduleParts } from './phrase';

export type ScheduleValue = Extract<PhraseValue, { kind: 'schedule' }>;
type DateFinder = NonNullable<ScheduleParts['findDate']>;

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

/** Returns the next day that `findDate` finds, today included, or null when it finds none. */
export function selectNextDate(today: LocalDate, findDate: DateFinder, selector?: QuickAddRule): ScheduleValue | null {
	const date = findDate(today);
	return date ? createSchedule({ date, findDate, selector }) : null;
}

export function selectByRule(today: LocalDate, selector: QuickAddRule): ScheduleValue | null {
	const findDate: DateFinder = startDate => findNextOccurrence({ ...selector, startDate }, startDate) ?? undefined;
	return selectNextDate(today, findDate, selector);
}

/** Returns a finder that tries the candidate of each month or year in turn, from the period of its `startDate`. */
export function createPeriodFinder(getCandidate: (startDate: LocalDate, periodIndex: number) => string): DateFinder {
	return startDate => {
		for (let periodIndex = 0; periodIndex < MAX_SEARCH_PERIOD_COUNT; periodIndex++) {
			const date = getCandidate(startDate, periodIndex);
			if (date >= startDate && isValidLocalDate(date)) return date;
		}
		return undefined;
	};
}

/** Returns the day of `value` that lies in `scope`, or null when the scope has none. */
export function selectInScope(value: ScheduleValue | null, scope: ScheduleParts['scope']): ScheduleValue | null {
	if (!value || !scope) return value;
	const { unit, startDate } = scope;
	const date = value.findDate?.(startDate);
	const nextStartDate = unit === 'week' ? addDays(startDate, 7) : addMonths(startDate, unit === 'month' ? 1 : 12);
	return date && date < nextStartDate ? { ...value, date, findDate: undefined } : null;
}

/** Offset 0 is the current Monday-based week, month or year. */
export function createScope(today: LocalDate, unit: 'week' | 'month' | 'year', offset: number) {
	if (unit === 'week') return { unit, startDate: addDays(getWeekStart(today), offset * 7) };
	if (unit === 'month') return { unit, startDate: addMonths(getMonthStart(today), offset) };
	return { unit, startDate: createLocalDate(getYear(today) + offset, 1, 1) };
}

/** Without `weekOffset` the date is the next of `weekdays`, today included. Offset 1 is the next Monday-based week. */
export function selectWeekdays(today: LocalDate, weekdays: number[], weekOffset = 0): ScheduleValue {
	const findDate = (startDate: LocalDate) =>
		addDays(startDate, Math.min(...weekdays.map(weekday => (weekday - getIsoWeekday(startDate) + 7) % 7)));
	const selector: QuickAddRule = { freq: 'weekly', byWeekday: [...new Set(weekdays)].sort() };
	if (weekOffset === 0) return createSchedule({ date: findDate(today), findDate, selector });
	return createSchedule({ date: findDate(createScope(today, 'week', weekOffset).startDate), selector });
}

export function listWeekdayRange(first: number, last: number): number[] {
	return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, index) => ((first + index - 1) % 7) + 1);
}

function getDateInMonth(monthStart: LocalDate, day: number): string {
	return day === LAST ? getMonthEnd(monthStart) : `${monthStart.slice(0, 8)}${String(day).padStart(2, '0')}`;
}

/** `day` may be `LAST`. Without `monthOffset` the date is the next such day, today included. */
export function selectMonthDay(today: LocalDate, day: number, monthOffset?: number): ScheduleValue | null {
	const findDate = createPeriodFinder((date, index) => getDateInMonth(addMonths(getMonthStart(date), index), day));
	const value = selectNextDate(today, findDate, { freq: 'monthly', byMonthDay: day });
	return monthOffset === undefined ? value : selectInScope(value, createScope(today, 'month', monthOffset));
}

/** Returns the first or last day of the next calendar quarter that still has it ahead, plus `quarterOffset` quarters. */
export function selectQuarterBoundary(today: LocalDate, day: 1 | typeof LAST, quarterOffset = 0) {
	const getQuarterStart = (date: LocalDate, offset: number) =>
		addMonths(getMonthStart(date), offset * 3 - ((getMonthNumber(date) - 1) % 3));
	const findDate = createPeriodFinder((date, index) =>
		getDateInMonth(addMonths(getQuarterStart(date, index), day === LAST ? 2 : 0), day),
	);
	const startDate = quarterOffset === 0 ? today : getQuarterStart(today, quarterOffset);
	return selectNextDate(startDate, findDate, { freq: 'monthly', interval: 3, byMonthDay: day });
}

/** Returns `value` in `year`, if given. A number outside the years of the lunar table is not taken for a year. */
export function selectInYear(value: ScheduleValue | null, year: number | undefined): ScheduleValue | null {
	if (year === undefined) return value;
	return isLunarYearInRange(year)
		? selectInScope(value, { unit: 'year', startDate: createLocalDate(year, 1, 1) })
		: null;
}

/** `day` may be `LAST`. Without `year` the date is the next such day, today included. */
export function selectYearDay(today: LocalDate, month: number, day: number, year?: number): ScheduleValue | null {
	if (month < 1 || month > 12) return null;
	const findDate = createPeriodFinder((date, index) =>
		getDateInMonth(createLocalDate(getYear(date) + index, month, 1), day),
	);
	return selectInYear(selectNextDate(today, findDate, { freq: 'yearly', byMonth: month, byMonthDay: day }), year);
}

export function createNthWeekdaySelector(bySetPos: number, byWeekday: number[], byMonth?: number): QuickAddRule {
	return byMonth ? { freq: 'yearly', byMonth, byWeekday, bySetPos } : { freq: 'monthly', byWeekday, bySetPos };
}

/** A date in a leap month is in the next year that has that leap month; a rule falls back to the regular month. */
export function selectLunarDay(startDate: LocalDate, lunarMonth: number, lunarDay: number, isLeapMonth = false) {
	if (lunarMonth < 1 || lunarMonth > 12 || lunarDay < 1 || lunarDay > 30) return null;
	const selector: QuickAddRule = { freq: 'lunarYearly', lunarMonth, lunarDay, ...(isLeapMonth && { lunarLeap: true }) };
	const firstValue = selectByRule(startDate, selector);
	let value = firstValue;
	while (isLeapMonth && value?.date && !findLunarDate(value.date)?.isLeapMonth) {
		value = selectByRule(addDays(value.date, 1), selector);
	}
	return value ?? firstValue;
}
