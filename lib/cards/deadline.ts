import { ALL_DAY_DUE_TIME } from '@/config/defaults';
import { addDays } from '@/lib/dates/localDate';
import { createLocalDateTime, getDatePart, getTimePart } from '@/lib/dates/localTime';
import type { CardFields } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';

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
