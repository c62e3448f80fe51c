import { MAX_CLOSING_TIME } from '@/config/limits';
import type { LocalDate, LocalDateTime, LocalTime, Moment } from '@/types/dates';
import type { Settings } from '@/types/settings';

import { addDays, toLocalDate } from './localDate';

export function createLocalTime(hour: number, minute: number): LocalTime {
	return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Returns the wall-clock time of `date` in the phone's time zone. */
export function toLocalTime(date: Date): LocalTime {
	return createLocalTime(date.getHours(), date.getMinutes());
}

export function isValidLocalTime(value: string): boolean {
	return /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export function toMinuteOfDay(time: LocalTime): number {
	return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
	return createLocalTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}

export function createLocalDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
	return `${date}T${time}`;
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
	return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
	return dateTime.slice(11);
}

/** A time that DST skips becomes the instant one hour later; a repeated time is its first instance. */
export function toEpochMs(date: LocalDate, time: LocalTime): number {
	return new Date(createLocalDateTime(date, time)).getTime();
}

/** Returns the minutes by which the phone's time zone is ahead of UTC at `date`. */
export function getUtcOffsetMin(date: Date): number {
	// Subtracting from 0 avoids -0, which JSON and SQLite would return as 0.
	return 0 - date.getTimezoneOffset();
}

/** Without `dayStartTime`, the planning date is the calendar date. For the present, services use `readMoment`. */
export function createMoment(date: Date, dayStartTime: LocalTime = '00:00'): Moment {
	const calendarDate = toLocalDate(date);
	const time = toLocalTime(date);
	const planningDate = time < dayStartTime ? addDays(calendarDate, -1) : calendarDate;
	return { instant: date.toISOString(), calendarDate, time, planningDate };
}

/** Returns whether `time` is in the closed period, from `closingTime` until `dayStartTime`. 24:00 never closes. */
export function isClosedAt(
	time: LocalTime,
	{ closingTime, dayStartTime }: Pick<Settings, 'closingTime' | 'dayStartTime'>,
): boolean {
	return closingTime !== MAX_CLOSING_TIME && (time >= closingTime || time < dayStartTime);
}
