import { millisecondsInMinute } from 'date-fns/constants';

import { MAX_CLOSING_TIME } from '@/config/limits';
import { CLOSING_SUMMARY_LEAD_MIN, DEFERRED_REMINDER_TIME } from '@/config/reminders';
import { addDays, toLocalDate } from '@/lib/dates/localDate';
import { isClosedAt, toEpochMs, toLocalTime } from '@/lib/dates/localTime';
import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Settings } from '@/types/settings';

export type ClosedPeriod = Pick<Settings, 'closingTime' | 'dayStartTime'>;

export interface FormerClosedPeriod extends ClosedPeriod {
	replacedAtMs: number;
}

/** The value that `ignoresClosingTime` had until `replacedAtMs`. */
export interface FormerExemption {
	/** The id of a card, or the rule id for a template. */
	ownerId: string;
	ignoresClosingTime: boolean;
	replacedAtMs: number;
}

/**
 * The closed period, and the recent changes to it and to the cards' exemptions from it. A past reminder is judged by
 * what applied at its time, so a change neither drops one that waits for the morning nor repeats one that has fired.
 */
export interface ClosingHistory {
	current: ClosedPeriod;
	/** Oldest first. */
	former?: readonly FormerClosedPeriod[];
	/** Oldest first. */
	formerExemptions?: readonly FormerExemption[];
}

/** The fire times that replace a time in the closed period. */
export interface Deferral {
	summaryAtMs: number;
	morningAtMs: number;
}

/** Returns the closed period that applied, or will apply, at `timeMs`. */
export function findClosedPeriod({ current, former }: ClosingHistory, timeMs: number): ClosedPeriod {
	return former?.find(({ replacedAtMs }) => timeMs <= replacedAtMs) ?? current;
}

/** Returns the value that `card.ignoresClosingTime` had, or will have, at `timeMs`. */
export function isExemptAt(
	card: Pick<Card, 'ignoresClosingTime'> & Partial<Pick<Card, 'id' | 'ruleId'>>,
	{ formerExemptions }: ClosingHistory,
	timeMs: number,
): boolean {
	const formerExemption = formerExemptions?.find(
		({ ownerId, replacedAtMs }) => timeMs <= replacedAtMs && (ownerId === card.id || ownerId === card.ruleId),
	);
	return (formerExemption ?? card).ignoresClosingTime;
}

function getDeferral(date: LocalDate, time: LocalTime, { closingTime }: ClosedPeriod): Deferral {
	const eveningDate = time < DEFERRED_REMINDER_TIME ? addDays(date, -1) : date;
	return {
		summaryAtMs: toEpochMs(eveningDate, closingTime) - CLOSING_SUMMARY_LEAD_MIN * millisecondsInMinute,
		morningAtMs: toEpochMs(addDays(eveningDate, 1), DEFERRED_REMINDER_TIME),
	};
}

/** Returns null unless `timeMs` is in the closed period. */
export function findDeferral(timeMs: number, history: ClosingHistory): Deferral | null {
	const date = new Date(timeMs);
	const time = toLocalTime(date);
	const period = findClosedPeriod(history, timeMs);
	return isClosedAt(time, period) ? getDeferral(toLocalDate(date), time, period) : null;
}

/** Returns when the closing summary names a deadline, or null unless it falls between closing and the morning. */
export function findDeadlineSummaryMs(date: LocalDate, time: LocalTime, period: ClosedPeriod): number | null {
	const isOvernight = time >= period.closingTime || time < DEFERRED_REMINDER_TIME;
	return isOvernight && period.closingTime !== MAX_CLOSING_TIME ? getDeferral(date, time, period).summaryAtMs : null;
}
