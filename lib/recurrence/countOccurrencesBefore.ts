import { addDays } from '@/lib/dates/localDate';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { getSchedule } from './getSchedule';
import { listOccurrences } from './listOccurrences';

/** Returns how many dates of `rule` are strictly before `date`, deleted ones included. */
export function countOccurrencesBefore(rule: RecurrencePattern, date: LocalDate): number {
	const schedule = getSchedule(rule);
	if (!schedule || date <= schedule.startDate) return 0;
	const { startDate, endDate, datesPerPeriod } = schedule;
	const lastDate = date > endDate ? endDate : addDays(date, -1);
	if (datesPerPeriod === null) return listOccurrences(rule, startDate, lastDate).length;

	const lastPeriodIndex = schedule.getPeriodIndex(lastDate);
	const leadingCount = schedule.listPeriodDates(0).filter(periodDate => periodDate < startDate).length;
	const trailingCount = schedule.listPeriodDates(lastPeriodIndex).filter(periodDate => periodDate > lastDate).length;
	return (lastPeriodIndex + 1) * datesPerPeriod - leadingCount - trailingCount;
}
