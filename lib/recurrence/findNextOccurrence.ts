import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { getSchedule } from './getSchedule';

/** Returns the first date of `rule` on or after `onOrAfter`, before exceptions. */
export function findNextOccurrence(rule: RecurrencePattern, onOrAfter: LocalDate): LocalDate | null {
	const schedule = getSchedule(rule);
	if (!schedule) return null;
	const firstDate = onOrAfter > schedule.startDate ? onOrAfter : schedule.startDate;
	const lastPeriodIndex = schedule.getPeriodIndex(schedule.endDate);

	for (let periodIndex = schedule.getPeriodIndex(firstDate); periodIndex <= lastPeriodIndex; periodIndex++) {
		const nextDate = schedule.listPeriodDates(periodIndex).find(date => date >= firstDate);
		if (nextDate) return nextDate <= schedule.endDate ? nextDate : null;
	}
	return null;
}
