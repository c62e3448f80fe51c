import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import type { LocalDate } from '@/types/dates';

import { addDays, getWeekStart, listDates, parseLocalDate, toLocalDate } from './localDate';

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

/** Returns the Monday-based weeks of the month of `date`, with null for the days of other months. */
export function listMonthWeeks(date: LocalDate): (LocalDate | null)[][] {
	const monthStart = getMonthStart(date);
	const monthEnd = getMonthEnd(date);
	const weeks: (LocalDate | null)[][] = [];
	for (let weekStart = getWeekStart(monthStart); weekStart <= monthEnd; weekStart = addDays(weekStart, 7)) {
		const days = listDates(weekStart, addDays(weekStart, 6));
		weeks.push(days.map(day => (day >= monthStart && day <= monthEnd ? day : null)));
	}
	return weeks;
}
