import { minutesInDay } from 'date-fns/constants';

import { addDays } from '@/lib/dates/localDate';
import { fromMinuteOfDay, toMinuteOfDay } from '@/lib/dates/localTime';
import type { LocalDate, LocalTime, Moment } from '@/types/dates';

import type { ClockTime, DayPeriod, ScheduleParts } from './phrase';

const HALF_DAY_MIN = minutesInDay / 2;
/** Without a marker, an hour from 1 to this one is in the afternoon. */
const LAST_AFTERNOON_HOUR = 6;
/** At night, an hour before this one is after midnight. */
const FIRST_NIGHT_HOUR = 5;

/** The hour that a period stands for when the text has no time, and the hour at which it ends. */
const PERIOD_HOURS: Record<DayPeriod, { defaultHour: number; endHour: number }> = {
	earlyMorning: { defaultHour: 5, endHour: 6 },
	morning: { defaultHour: 9, endHour: 12 },
	noon: { defaultHour: 12, endHour: 14 },
	afternoon: { defaultHour: 15, endHour: 18 },
	evening: { defaultHour: 18, endHour: 24 },
	night: { defaultHour: 20, endHour: 24 },
};

/** Returns null for a time that does not exist. A leading zero in `hourText` marks the 24-hour clock. */
export function createClock(hour: number, minute: number, hourText = ''): ClockTime | null {
	if (minute > 59 || hour * 60 + minute > minutesInDay) return null;
	return { hour, minute, isExact: hour === 0 || hour > 12 || hourText.startsWith('0') };
}

export function toClockTime(time: LocalTime): ClockTime {
	return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)), isExact: true };
}

/** Keeps the hour as spoken, so that "quarter to one" resolves like "one". `minute` may become negative. */
export function shiftClock(clock: ClockTime, minuteCount: number): ClockTime {
	return { ...clock, minute: clock.minute + minuteCount };
}

function resolveHour({ hour, isExact }: ClockTime, period?: DayPeriod): number {
	if (hour > 12) return hour;
	switch (period) {
		case 'earlyMorning':
			return hour % 12;
		case 'morning':
			return hour;
		case 'afternoon':
		case 'evening':
			return (hour % 12) + 12;
		case 'night':
			return hour % 12 < FIRST_NIGHT_HOUR ? (hour % 12) + 24 : hour + 12;
		default:
			return !isExact && hour <= LAST_AFTERNOON_HOUR ? hour + 12 : hour;
	}
}

/** Returns the minutes from the start of the stated day, which exceed a day for a time after midnight. */
export function resolveMinuteOfDay({ clock, period }: ScheduleParts): number | undefined {
	if (clock) return resolveHour(clock, period) * 60 + clock.minute;
	return period && PERIOD_HOURS[period].defaultHour * 60;
}

/** Returns the length of a time range in minutes. */
export function measureTimeRange(parts: ScheduleParts): number | undefined {
	const startMinute = resolveMinuteOfDay(parts);
	if (!parts.endClock || startMinute === undefined) return undefined;
	const cycleMin = parts.endClock.isExact ? minutesInDay : HALF_DAY_MIN;
	const endMinute = parts.endClock.hour * 60 + parts.endClock.minute;
	return (endMinute - startMinute + 2 * minutesInDay) % cycleMin || undefined;
}

export interface ResolvedDateTime {
	date: LocalDate;
	time?: LocalTime;
}

export function addMinutesToDate(date: LocalDate, minuteOfDay: number): Required<ResolvedDateTime> {
	const dayCount = Math.floor(minuteOfDay / minutesInDay);
	return { date: addDays(date, dayCount), time: fromMinuteOfDay(minuteOfDay - dayCount * minutesInDay) };
}

/** A time without a date is today if it is still ahead, else tomorrow. */
export function resolveDateTime(parts: ScheduleParts, now: Moment): ResolvedDateTime {
	const { date = now.planningDate, clock, period } = parts;
	const minuteOfDay = resolveMinuteOfDay(parts);
	if (minuteOfDay === undefined) return { date };

	const currentMinute = toMinuteOfDay(now.time);
	if (date !== now.planningDate || minuteOfDay > currentMinute) return addMinutesToDate(date, minuteOfDay);

	// The default hour of the period has passed, so only the day remains.
	if (!clock && period && (parts.date || currentMinute < PERIOD_HOURS[period].endHour * 60)) return { date };
	if (!parts.date) return addMinutesToDate(date, minuteOfDay + minutesInDay);

	// Written in the afternoon, "today at 9" is in the evening.
	const canBeEvening = clock && !clock.isExact && !period && !parts.selector && minuteOfDay < HALF_DAY_MIN;
	return addMinutesToDate(date, canBeEvening ? minuteOfDay + HALF_DAY_MIN : minuteOfDay);
}
