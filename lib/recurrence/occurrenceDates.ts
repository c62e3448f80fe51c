import { addDays, getEarlierDate, getLaterDate } from '@/lib/dates/localDate';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { createPeriodSequence, type PeriodSequence } from './createPeriodSequence';

// These functions give the dates of a rule before its exceptions.

/** The last date that `LocalDate` can hold. It ends the search in a rule that never matches. */
const MAX_DATE = '9999-12-31';

/** A period sequence with the inclusive bounds of a rule. */
interface Schedule extends PeriodSequence {
	firstDate: LocalDate;
	untilDate: LocalDate;
	/** Returns `date`, or the end that `until` or `count` gives if that is earlier. */
	clampToEnd(date: LocalDate): LocalDate;
}

/** Returns the date of occurrence number `count`, or `untilDate` if there is none by then. */
function findCountEnd(sequence: PeriodSequence, startDate: LocalDate, count: number, untilDate: LocalDate): LocalDate {
	const lastPeriodIndex = sequence.getPeriodIndex(untilDate);
	const skippedCount = sequence.listPeriodDates(0).filter(date => date < startDate).length;
	let dateIndex = skippedCount + count - 1;
	let periodIndex = 0;
	if (sequence.isUniform) {
		periodIndex = Math.floor(dateIndex / sequence.maxDatesPerPeriod);
		dateIndex %= sequence.maxDatesPerPeriod;
	}
	for (; periodIndex <= lastPeriodIndex; periodIndex++) {
		const dates = sequence.listPeriodDates(periodIndex);
		const endDate = dates[dateIndex];
		if (endDate !== undefined) return endDate;
		dateIndex -= dates.length;
	}
	return untilDate;
}

function createSchedule(rule: RecurrencePattern): Schedule | null {
	const { startDate, count = null, isCompletionBased } = rule;
	const untilDate = rule.until ?? MAX_DATE;
	const firstDate = getLaterDate(startDate, rule.pausedUntil, isCompletionBased ? null : rule.effectiveDate);
	if (untilDate < firstDate || count === 0) return null;
	if (isCompletionBased) return createSchedule({ freq: 'daily', startDate: firstDate, until: firstDate });

	const sequence = createPeriodSequence(rule);
	if (sequence.maxDatesPerPeriod === 0) return null;
	let countEnd: LocalDate | undefined;
	function clampToEnd(date: LocalDate): LocalDate {
		const lastDate = getEarlierDate(date, untilDate);
		// Finding the end can take a pass over every period, so it waits until a date could be beyond it.
		if (count === null || (sequence.getPeriodIndex(lastDate) + 1) * sequence.maxDatesPerPeriod <= count)
			return lastDate;
		countEnd ??= findCountEnd(sequence, startDate, count, untilDate);
		return getEarlierDate(lastDate, countEnd);
	}
	return { ...sequence, firstDate, untilDate, clampToEnd };
}

const schedulesByRule = new WeakMap<RecurrencePattern, Schedule | null>();

/** Returns null when the bounds of `rule` exclude every date. It is cached by identity, so `rule` must not change. */
function getSchedule(rule: RecurrencePattern): Schedule | null {
	if (!schedulesByRule.has(rule)) schedulesByRule.set(rule, createSchedule(rule));
	return schedulesByRule.get(rule) ?? null;
}

/** Returns the dates from `rangeStart` through `rangeEnd`, ascending. A lunar rule has none outside the lunar table. */
export function listOccurrences(rule: RecurrencePattern, rangeStart: LocalDate, rangeEnd: LocalDate): LocalDate[] {
	const schedule = getSchedule(rule);
	if (!schedule) return [];
	const firstDate = getLaterDate(rangeStart, schedule.firstDate);
	const lastDate = schedule.clampToEnd(rangeEnd);
	const lastPeriodIndex = schedule.getPeriodIndex(lastDate);

	const dates: LocalDate[] = [];
	for (let periodIndex = schedule.getPeriodIndex(firstDate); periodIndex <= lastPeriodIndex; periodIndex++) {
		dates.push(...schedule.listPeriodDates(periodIndex));
	}
	return dates.filter(date => date >= firstDate && date <= lastDate);
}

export function isOccurrenceDate(rule: RecurrencePattern, date: LocalDate): boolean {
	return listOccurrences(rule, date, date).length > 0;
}

export function findNextOccurrence(rule: RecurrencePattern, onOrAfter: LocalDate): LocalDate | null {
	const schedule = getSchedule(rule);
	if (!schedule) return null;
	const firstDate = getLaterDate(onOrAfter, schedule.firstDate);
	const lastPeriodIndex = schedule.getPeriodIndex(schedule.untilDate);

	for (let periodIndex = schedule.getPeriodIndex(firstDate); periodIndex <= lastPeriodIndex; periodIndex++) {
		const nextDate = schedule.listPeriodDates(periodIndex).find(date => date >= firstDate);
		if (nextDate) return schedule.clampToEnd(nextDate) === nextDate ? nextDate : null;
	}
	return null;
}

export function findPreviousOccurrence(rule: RecurrencePattern, onOrBefore: LocalDate): LocalDate | null {
	const schedule = getSchedule(rule);
	if (!schedule) return null;
	const lastDate = schedule.clampToEnd(onOrBefore);

	for (let periodIndex = schedule.getPeriodIndex(lastDate); periodIndex >= 0; periodIndex--) {
		const previousDate = schedule.listPeriodDates(periodIndex).findLast(date => date <= lastDate);
		if (previousDate) return previousDate >= schedule.firstDate ? previousDate : null;
	}
	return null;
}

/** Returns how much of its `count` the rule has used strictly before `date`, skipped and deleted dates included. */
export function countOccurrencesBefore(rule: RecurrencePattern, date: LocalDate): number {
	const unboundedRule = { ...rule, effectiveDate: null, pausedUntil: null };
	return listOccurrences(unboundedRule, rule.startDate, addDays(date, -1)).length;
}

/** Returns the next date of a completion-based rule, strictly after `completionDate`. It ignores the rule's bounds. */
export function getDateAfterCompletion(rule: RecurrencePattern, completionDate: LocalDate): LocalDate {
	const bounds = { startDate: completionDate, count: null, until: null, effectiveDate: null, pausedUntil: null };
	const nextDate = findNextOccurrence({ ...rule, ...bounds, isCompletionBased: false }, addDays(completionDate, 1));
	if (!nextDate) throw new RangeError(`The ${rule.freq} rule has no date after completionDate ${completionDate}.`);
	return nextDate;
}
