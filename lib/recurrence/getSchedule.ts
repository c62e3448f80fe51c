import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { createPeriodSequence, type PeriodSequence } from './createPeriodSequence';

/** The last date that `LocalDate` can hold. It ends the search in a rule that never matches. */
const MAX_DATE = '9999-12-31';

/** A period sequence with the inclusive bounds that `startDate`, `count` and `until` give. */
interface Schedule extends PeriodSequence {
	startDate: LocalDate;
	endDate: LocalDate;
}

/** Returns the date of occurrence number `count`, or `limitDate` if that is earlier. */
function findEndDate(sequence: PeriodSequence, startDate: LocalDate, count: number, limitDate: LocalDate): LocalDate {
	const { datesPerPeriod } = sequence;
	const lastPeriodIndex = sequence.getPeriodIndex(limitDate);
	const skippedCount = sequence.listPeriodDates(0).filter(date => date < startDate).length;
	let dateIndex = skippedCount + count - 1;
	let periodIndex = 0;
	if (datesPerPeriod !== null) {
		periodIndex = Math.floor(dateIndex / datesPerPeriod);
		dateIndex %= datesPerPeriod;
	}
	for (; periodIndex <= lastPeriodIndex; periodIndex++) {
		const dates = sequence.listPeriodDates(periodIndex);
		const endDate = dates[dateIndex];
		if (endDate !== undefined) return endDate < limitDate ? endDate : limitDate;
		dateIndex -= dates.length;
	}
	return limitDate;
}

function createSchedule(rule: RecurrencePattern): Schedule | null {
	const { startDate, count } = rule;
	const limitDate = rule.until ?? MAX_DATE;
	if (limitDate < startDate || (count ?? 1) < 1) return null;
	if (rule.isCompletionBased) {
		return { ...createPeriodSequence({ freq: 'daily', startDate }), startDate, endDate: startDate };
	}
	const sequence = createPeriodSequence(rule);
	if (sequence.datesPerPeriod === 0) return null;
	return { ...sequence, startDate, endDate: count ? findEndDate(sequence, startDate, count, limitDate) : limitDate };
}

const schedulesByRule = new WeakMap<RecurrencePattern, Schedule | null>();

/** Returns null when the bounds of `rule` exclude every date. It is cached by identity, so `rule` must not change. */
export function getSchedule(rule: RecurrencePattern): Schedule | null {
	if (!schedulesByRule.has(rule)) schedulesByRule.set(rule, createSchedule(rule));
	return schedulesByRule.get(rule) ?? null;
}
