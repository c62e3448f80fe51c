import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { getSchedule } from './getSchedule';

/** Returns the last date of `rule` on or before `onOrBefore`, before exceptions. */
export function findPreviousOccurrence(rule: RecurrencePattern, onOrBefore: LocalDate): LocalDate | null {
	const schedule = getSchedule(rule);
	if (!schedule) return null;
	const lastDate = onOrBefore < schedule.endDate ? onOrBefore : schedule.endDate;

	for (let periodIndex = schedule.getPeriodIndex(lastDate); periodIndex >= 0; periodIndex--) {
		const previousDate = schedule.listPeriodDates(periodIndex).findLast(date => date <= lastDate);
		if (previousDate) return previousDate >= schedule.startDate ? previousDate : null;
	}
	return null;
}
