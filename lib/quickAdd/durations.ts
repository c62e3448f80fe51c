import { minutesInDay } from 'date-fns/constants';

import { MAX_REMINDER_OFFSET_MIN } from '@/config/limits';
import { addDays, getIsoWeekday, getWeekStart, toLocalDate } from '@/lib/dates/localDate';
import { addMonths, getMonthStart } from '@/lib/dates/localMonth';
import { toLocalTime } from '@/lib/dates/localTime';
import type { LocalDate } from '@/types/dates';

import type { Duration, DurationUnit, ParseContext, PhraseValue, ScheduleParts } from './phrase';
import { toClockTime } from './resolveTime';

/** A unit word's value: an hour is 60 minutes, a fortnight 2 weeks. */
export interface UnitSize {
	unit: DurationUnit;
	size: number;
	weekdays?: number[];
}

/** Half a year is 6 months, and half a month 15 days. */
const SUBUNITS: Partial<Record<DurationUnit, UnitSize>> = {
	year: { unit: 'month', size: 12 },
	month: { unit: 'day', size: 30 },
	week: { unit: 'day', size: 7 },
	day: { unit: 'minute', size: minutesInDay },
};

/** Returns `duration` plus `amount` of a unit. A fraction carries over to the next smaller unit. */
export function extendDuration(duration: Duration, amount: number, { unit, size, weekdays }: UnitSize): Duration {
	const subunit = SUBUNITS[unit];
	const wholeAmount = subunit ? Math.floor(amount * size) : Math.round(amount * size);
	const result = { ...duration, [unit]: (duration[unit] ?? 0) + wholeAmount, ...(weekdays && { weekdays }) };
	const fraction = amount * size - wholeAmount;
	return subunit && fraction > 0
		? extendDuration(result, Math.floor(fraction * subunit.size) / subunit.size, subunit)
		: result;
}

export function hasCalendarUnit({ year, month, week, day }: Duration): boolean {
	return Boolean(year || month || week || day);
}

/** Returns undefined for a duration in months, years or workdays, which has no fixed length. */
function toMinutes({ year, month, weekdays, week = 0, day = 0, minute = 0 }: Duration): number | undefined {
	return year || month || weekdays ? undefined : (week * 7 + day) * minutesInDay + minute;
}

/** Adds the calendar units of `duration` to `date`, or subtracts them when `direction` is -1. */
export function addDuration(date: LocalDate, duration: Duration, direction: 1 | -1 = 1): LocalDate {
	const { year = 0, month = 0, week = 0, day = 0, weekdays } = duration;
	let result = addDays(addMonths(date, direction * (year * 12 + month)), direction * week * 7);
	if (!weekdays) return addDays(result, direction * day);
	for (let remainingCount = day; remainingCount > 0;) {
		result = addDays(result, direction);
		if (weekdays.includes(getIsoWeekday(result))) remainingCount--;
	}
	return result;
}

/** Minutes are elapsed time from now, and days count from the planning date. */
export function addDurationToNow(duration: Duration, { now, today }: ParseContext): ScheduleParts {
	if (duration.minute) {
		const endTime = new Date(Date.parse(now.instant) + duration.minute * 60_000);
		return { date: addDuration(toLocalDate(endTime), duration), clock: toClockTime(toLocalTime(endTime)) };
	}
	const date = addDuration(today, duration);
	if (duration.day || duration.year || !hasCalendarUnit(duration)) return { date };
	const scope: ScheduleParts['scope'] = duration.week
		? { unit: 'week', startDate: getWeekStart(date) }
		: { unit: 'month', startDate: getMonthStart(date) };
	return { date, scope };
}

/** Returns null when one of `durations` cannot be a reminder offset. */
export function createReminder(durations: Duration[]): PhraseValue | null {
	const offsets = durations
		.flatMap(duration => toMinutes(duration) ?? [])
		.filter(minutes => minutes <= MAX_REMINDER_OFFSET_MIN);
	return offsets.length === durations.length ? { kind: 'reminder', offsets } : null;
}
