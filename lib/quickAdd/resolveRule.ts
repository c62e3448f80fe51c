import { addDays } from '@/lib/dates/localDate';
import { findNextOccurrence } from '@/lib/recurrence/occurrenceDates';
import type { LocalDate } from '@/types/dates';
import type { QuickAddRule } from '@/types/quickAdd';
import type { Frequency } from '@/types/recurrence';

import { addDuration } from './dateValues';
import type { CalendarDuration, CalendarUnit, Repetition } from './phrase';

const FREQUENCY_BY_UNIT: Record<CalendarUnit, Frequency> = {
	day: 'daily',
	week: 'weekly',
	month: 'monthly',
	year: 'yearly',
};

/** Returns null when `amount` is 0. */
export function createRepetition({ amount, unit }: CalendarDuration, isCompletionBased: boolean): Repetition | null {
	return amount > 0 ? { freq: FREQUENCY_BY_UNIT[unit], interval: amount, isCompletionBased } : null;
}

/** Returns whether `selector` picks days within the periods of `repetition`, as "Friday" does for "every week". */
export function isSelectorOf({ freq, interval }: Repetition, selector: QuickAddRule | undefined): boolean {
	if (!selector) return false;
	if (freq === undefined || freq === selector.freq) return true;
	if (freq === 'yearly') return selector.freq === 'lunarYearly';
	// "Every day, Monday to Friday" narrows a daily rule.
	return freq === 'daily' && interval === 1 && (selector.byWeekday?.length ?? 0) > 1;
}

/** Returns null for a bare "every" without a selector. */
export function combineRule(repetition: Repetition, selector: QuickAddRule | undefined): QuickAddRule | null {
	const base = selector ?? (repetition.freq && { freq: repetition.freq });
	if (!base) return null;
	return {
		...base,
		...(repetition.interval > 1 && { interval: repetition.interval }),
		...(repetition.isCompletionBased && { isCompletionBased: true }),
	};
}

/** The interval counts from the first occurrence, so it has no part in finding it. */
export function findFirstOccurrence(rule: QuickAddRule, startDate: LocalDate): LocalDate | null {
	return findNextOccurrence({ ...rule, interval: 1, isCompletionBased: false, startDate }, startDate);
}

/** "For 6 weeks" is a count when each week has one occurrence, and an end date otherwise. */
export function limitByDuration(rule: QuickAddRule, startDate: LocalDate, duration: CalendarDuration): QuickAddRule {
	const hasOneOccurrencePerUnit =
		FREQUENCY_BY_UNIT[duration.unit] === rule.freq && !rule.interval && (rule.byWeekday?.length ?? 1) === 1;
	return hasOneOccurrencePerUnit
		? { ...rule, count: duration.amount }
		: { ...rule, until: addDays(addDuration(startDate, duration), -1) };
}
