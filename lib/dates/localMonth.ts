import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { ISO_WEEKDAYS } from '@/config/weekdays';
import type { LocalDate } from '@/types/dates';

import { addDays, getIsoWeekday, listDates, parseLocalDate, toLocalDate } from './localDate';

export function getYear(date: LocalDate): number {
	return Number(date.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonthNumber(date: LocalDate): number {
	return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: LocalDate): number {
	return Number(date.slice(8));
}

export function getMonthStart(date: LocalDate): LocalDate {
	return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: LocalDate): LocalDate {
	return toLocalDate(lastDayOfMonth(parseLocalDate(date)));
}

/** A day that the target month lacks becomes its last day. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
	return toLocalDate(addMonthsToDate(parseLocalDate(date), monthCount));
}

// A grid starts on the phone's `firstWeekday`, an ISO weekday. Rules and "next week" always count from Monday.

/** Returns the ISO weekday of each column of a grid. */
export function listGridWeekdays(firstWeekday: number): number[] {
	return [...ISO_WEEKDAYS.slice(firstWeekday - 1), ...ISO_WEEKDAYS.slice(0, firstWeekday - 1)];
}

export function getGridColumnIndex(date: LocalDate, firstWeekday: number): number {
	return (getIsoWeekday(date) - firstWeekday + 7) % 7;
}

export function getGridWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
	return addDays(date, -getGridColumnIndex(date, firstWeekday));
}

/** Returns the rows of the month of `date`, with null for the days of other months. */
export function listMonthWeeks(date: LocalDate, firstWeekday: number): (LocalDate | null)[][] {
	const monthStart = getMonthStart(date);
	const dates = listDates(monthStart, getMonthEnd(date));
	const blankCellCount = getGridColumnIndex(monthStart, firstWeekday);
	return Array.from({ length: Math.ceil((blankCellCount + dates.length) / 7) }, (_, rowIndex) =>
		ISO_WEEKDAYS.map((_, columnIndex) => dates[7 * rowIndex + columnIndex - blankCellCount] ?? null),
	);
}
