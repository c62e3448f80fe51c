import type { LocalDate, LocalDateTime, LocalTime, Moment } from '@/types/dates';

import { toLocalDate } from './localDate';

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

export function createMoment(date: Date): Moment {
	return { instant: date.toISOString(), date: toLocalDate(date), time: toLocalTime(date) };
}

/** Returns whether `time` is in the closed period, from `closingTime` until midnight. */
export function isAfterClosing(time: LocalTime, closingTime: LocalTime): boolean {
	return time >= closingTime;
}
