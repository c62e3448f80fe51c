import { RRule } from 'rrule';

import type { RecurrencePattern } from '@/types/recurrence';

const REFERENCE_FREQUENCIES = {
	daily: RRule.DAILY,
	weekly: RRule.WEEKLY,
	monthly: RRule.MONTHLY,
	yearly: RRule.YEARLY,
};

/** Returns the rrule equivalent of a Gregorian `pattern`, with each date at UTC midnight. */
export function createReferenceRule(pattern: RecurrencePattern): RRule {
	const options = {
		freq: REFERENCE_FREQUENCIES[pattern.freq],
		dtstart: new Date(pattern.startDate),
		interval: pattern.interval ?? 1,
		byweekday: pattern.byWeekday?.map(weekday => weekday - 1) ?? null,
		bymonthday: pattern.byMonthDay ?? null,
		bysetpos: pattern.bySetPos ?? null,
		bymonth: pattern.byMonth ?? null,
		count: pattern.count ?? null,
		until: pattern.until ? new Date(pattern.until) : null,
	};
	return new RRule(options, true);
}
