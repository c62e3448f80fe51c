import { addDays } from '@/lib/dates/localDate';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { findNextOccurrence } from './findNextOccurrence';

/** Returns the next date of a completion-based rule, strictly after `completionDate`. It ignores `count` and `until`. */
export function getDateAfterCompletion(rule: RecurrencePattern, completionDate: LocalDate): LocalDate {
	const restartedRule = { ...rule, startDate: completionDate, count: null, until: null, isCompletionBased: false };
	const nextDate = findNextOccurrence(restartedRule, addDays(completionDate, 1));
	if (!nextDate) throw new RangeError(`The ${rule.freq} rule has no date after completionDate ${completionDate}.`);
	return nextDate;
}
