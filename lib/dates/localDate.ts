import { millisecondsInDay } from 'date-fns/constants';

import type { LocalDate } from '@/types/dates';

// Day arithmetic runs on UTC midnights, which DST and the phone's time zone cannot shift.

export function createLocalDate(year: number, month: number, day: number): LocalDate {
	return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Returns the wall-clock date of `date` in the phone's time zone. */
export function toLocalDate(date: Date): LocalDate {
	return createLocalDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function toUtcDate(date: Date): LocalDate {
	return date.toISOString().slice(0, 10);
}

/** Returns local noon of `date`, for date-fns and `Intl`. Midnight does not exist on some DST dates. */
export function parseLocalDate(date: LocalDate): Date {
	return new Date(`${date}T12:00`);
}

export function isValidLocalDate(value: string): boolean {
	return /^\d{4}-\d{2}-\d{2}$/.test(value) && !Number.isNaN(Date.parse(value)) && addDays(value, 0) === value;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
	return toUtcDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}

/** Returns the calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
	return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
	return first < second ? first : second;
}

/** Returns the latest of the dates that are present. */
export function getLaterDate(date: LocalDate, ...otherDates: (LocalDate | null | undefined)[]): LocalDate {
	return otherDates.reduce<LocalDate>((latest, other) => (other && other > latest ? other : latest), date);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
	return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
	return addDays(date, 1 - getIsoWeekday(date));
}

/** Returns every date from `start` through `end`. */
export function listDates(start: LocalDate, end: LocalDate): LocalDate[] {
	return Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) => addDays(start, index));
}
