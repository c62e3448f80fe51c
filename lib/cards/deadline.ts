import { ALL_DAY_DUE_TIME } from '@/config/defaults';
import { addDays } from '@/lib/dates/localDate';
import { createLocalDateTime, getDatePart, getTimePart } from '@/lib/dates/localTime';
import type { Card, CardFields } from '@/types/card';
import type { LocalDate, LocalTime, Moment } from '@/types/dates';

export type Deadline = Pick<CardFields, 'dueAt' | 'isDueAllDay'>;

/** A null `date` means no deadline; a null `time` means an all-day deadline. */
export function buildDeadline(date: LocalDate | null, time: LocalTime | null): Deadline {
	if (date === null) return { dueAt: null, isDueAllDay: false };
	return { dueAt: createLocalDateTime(date, time ?? ALL_DAY_DUE_TIME), isDueAllDay: time === null };
}

export function getDueDate({ dueAt }: Deadline): LocalDate | null {
	return dueAt === null ? null : getDatePart(dueAt);
}

/** Returns null for an all-day deadline. */
export function getDueTime({ dueAt, isDueAllDay }: Deadline): LocalTime | null {
	return dueAt === null || isDueAllDay ? null : getTimePart(dueAt);
}

export function shiftDeadline(deadline: Deadline, dayCount: number): Deadline {
	const dueDate = getDueDate(deadline);
	return buildDeadline(dueDate === null ? null : addDays(dueDate, dayCount), getDueTime(deadline));
}

/** The wall-clock part of a `Moment`, which the store also has. */
export type WallClock = Omit<Moment, 'instant'>;

/** A timed deadline passes in real time; an all-day one passes when the planning date changes. */
export function isLate(card: Card, now: WallClock): boolean {
	if (card.dueAt === null) return false;
	if (card.isDueAllDay) return getDatePart(card.dueAt) < now.planningDate;
	return card.dueAt < createLocalDateTime(now.calendarDate, now.time);
}

/** A null `time` is any time on `date`, so it is never past a deadline on that date. */
export function isPastDeadline({ dueAt }: Deadline, date: LocalDate | null, time: LocalTime | null): boolean {
	return dueAt !== null && date !== null && createLocalDateTime(date, time ?? '00:00') > dueAt;
}
