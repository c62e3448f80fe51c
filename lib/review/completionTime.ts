import { millisecondsInMinute } from 'date-fns/constants';

import { toLocalDate } from '@/lib/dates/localDate';
import { toLocalTime } from '@/lib/dates/localTime';
import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';

export type Completion = Pick<Card, 'doneAt' | 'doneDate' | 'doneUtcOffsetMin'>;

/**
 * Returns what the phone's clock showed at the completion, or null for a card that is not done. Without a stored
 * offset the current time zone is assumed; if that contradicts `doneDate`, the time is unknown.
 */
export function getCompletionTime(completion: Completion): { date: LocalDate; time: LocalTime | null } | null {
	const { doneAt, doneDate, doneUtcOffsetMin } = completion;
	if (doneAt === null || doneDate === null) return null;
	if (doneUtcOffsetMin === null) {
		const instant = new Date(doneAt);
		return { date: doneDate, time: toLocalDate(instant) === doneDate ? toLocalTime(instant) : null };
	}
	const wallClock = new Date(Date.parse(doneAt) + doneUtcOffsetMin * millisecondsInMinute).toISOString();
	return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}
