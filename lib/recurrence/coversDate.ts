import type { LocalDate } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';

/** Returns whether `date` is between the start and the `until` of `rule`, whether or not the rule falls on it. */
export function coversDate({ startDate, until }: RecurrenceRule, date: LocalDate): boolean {
	return startDate <= date && date <= (until ?? date);
}
