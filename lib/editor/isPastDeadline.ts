import type { Deadline } from '@/lib/cards/deadline';
import { createLocalDateTime } from '@/lib/dates/localTime';
import type { LocalDate, LocalTime } from '@/types/dates';

/** A null `time` is any time on `date`, so it is never past a deadline on that date. */
export function isPastDeadline({ dueAt }: Deadline, date: LocalDate | null, time: LocalTime | null): boolean {
	return dueAt !== null && date !== null && createLocalDateTime(date, time ?? '00:00') > dueAt;
}
