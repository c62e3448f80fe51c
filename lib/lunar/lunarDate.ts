import { addDays, countDaysBetween } from '@/lib/dates/localDate';
import { getYear } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';

import { FIRST_LUNAR_YEAR, LAST_LUNAR_YEAR, LUNAR_TABLE, type LunarYearRow } from './lunarTable';

export interface LunarDate {
	year: number;
	month: number;
	day: number;
	isLeapMonth: boolean;
}

export class LunarRangeError extends RangeError {
	constructor(value: LocalDate | number) {
		super(`${value} is outside the lunar table, which covers the years ${FIRST_LUNAR_YEAR} to ${LAST_LUNAR_YEAR}.`);
		this.name = 'LunarRangeError';
	}
}

function findYearRow(year: number): LunarYearRow | undefined {
	return LUNAR_TABLE[year - FIRST_LUNAR_YEAR];
}

export function isLunarYearInRange(year: number): boolean {
	return findYearRow(year) !== undefined;
}

/** Returns the lunar year that contains `date`. Outside the table it is the Gregorian year. */
export function getLunarYear(date: LocalDate): number {
	const year = getYear(date);
	return findLunarDateInYear(date, year - 1) ? year - 1 : year;
}

function findLunarDateInYear(date: LocalDate, year: number): LunarDate | null {
	const row = findYearRow(year);
	if (!row || date < row[0]) return null;
	const [startDate, leapMonth, monthLengths] = row;
	let dayIndex = countDaysBetween(startDate, date);
	for (const [monthIndex, monthLength] of monthLengths.entries()) {
		if (dayIndex < monthLength) {
			const month = leapMonth > 0 && monthIndex >= leapMonth ? monthIndex : monthIndex + 1;
			return { year, month, day: dayIndex + 1, isLeapMonth: leapMonth > 0 && monthIndex === leapMonth };
		}
		dayIndex -= monthLength;
	}
	return null;
}

/** Returns null when `date` is outside the table. */
export function findLunarDate(date: LocalDate): LunarDate | null {
	const year = getYear(date);
	return findLunarDateInYear(date, year) ?? findLunarDateInYear(date, year - 1);
}

/** Throws `LunarRangeError` when `date` is outside the table. */
export function toLunarDate(date: LocalDate): LunarDate {
	const lunarDate = findLunarDate(date);
	if (!lunarDate) throw new LunarRangeError(date);
	return lunarDate;
}

/**
 * A leap month that `year` lacks becomes the regular month, and day 30 of a 29-day month becomes day 29.
 * Throws `LunarRangeError` when `year` is outside the table.
 */
export function fromLunarDate({ year, month, day, isLeapMonth }: LunarDate): LocalDate {
	const row = findYearRow(year);
	if (!row) throw new LunarRangeError(year);
	const [startDate, leapMonth, monthLengths] = row;
	const isShiftedByLeapMonth = leapMonth > 0 && (month > leapMonth || (month === leapMonth && isLeapMonth));
	const monthIndex = isShiftedByLeapMonth ? month : month - 1;
	const monthLength = monthLengths[monthIndex];
	if (monthLength === undefined || month < 1 || day < 1 || day > 30) {
		throw new RangeError(`month must be 1 to 12 and day 1 to 30; received month ${month} and day ${day}.`);
	}
	const precedingDayCount = monthLengths.slice(0, monthIndex).reduce((sum, length) => sum + length, 0);
	return addDays(startDate, precedingDayCount + Math.min(day, monthLength) - 1);
}
