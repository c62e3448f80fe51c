import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { getSchedule } from './getSchedule';

/**
 * Returns the dates of `rule` from `rangeStart` through `rangeEnd`, ascending and before exceptions.
 * A lunar rule has no dates outside the lunar table.
 */
export function listOccurrences(rule: RecurrencePattern, rangeStart: LocalDate, rangeEnd: LocalDate): LocalDate[] {
	const schedule = getSchedule(rule);
	if (!schedule) return [];
	const firstDate = rangeStart > schedule.startDate ? rangeStart : schedule.startDate;
	const lastDate = rangeEnd < schedule.endDate ? rangeEnd : schedule.endDate;
	const lastPeriodIndex = schedule.getPeriodIndex(lastDate);

	const dates: LocalDate[] = [];
	for (let periodIndex = schedule.getPeriodIndex(firstDate); periodIndex <= lastPeriodIndex; periodIndex++) {
		dates.push(...schedule.listPeriodDates(periodIndex));
	}
	return dates.filter(date => date >= firstDate && date <= lastDate);
}
