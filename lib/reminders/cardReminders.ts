import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { DEFAULT_DEADLINE_OFFSETS_MIN, REPEAT_DELAYS_MIN, UNTIMED_REMINDER_TIME } from '@/config/reminders';
import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { addDays, toLocalDate } from '@/lib/dates/localDate';
import { toEpochMs } from '@/lib/dates/localTime';
import { isInfrequent } from '@/lib/recurrence/fillPatternDefaults';
import type { Card, CardFields } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Frequency } from '@/types/recurrence';

import { type ClosingHistory, findClosedPeriod, findDeadlineSummaryMs, findDeferral, isExemptAt } from './closingTime';

/** The fields with which the user chooses a card's reminders. */
export type ReminderOptions = Pick<CardFields, 'reminderOffsets' | 'repeatsReminder' | 'ignoresClosingTime'>;

/** The fields that determine a card's reminders. A card that is not stored yet lacks the optional ones. */
export type ReminderSchedule = ReminderOptions &
	Pick<CardFields, 'plannedDate' | 'plannedTime' | 'dueAt' | 'isDueAllDay'> &
	Partial<Pick<Card, 'id' | 'ruleId' | 'lastTouchedAt' | 'snoozeUntil' | 'extraReminderAt'>>;

/** The plan or deadline that a reminder is about. */
export interface ReminderSubject {
	kind: 'planned' | 'due';
	date: LocalDate;
	time: LocalTime | null;
	/** The epoch milliseconds of `date` at `time`, or at `UNTIMED_REMINDER_TIME` without one. */
	timeMs: number;
}

export interface Reminder {
	/** `summary` is the card's line in the closing summary; every other type is a notification of its own. */
	type: 'offset' | 'extra' | 'repeat' | 'summary';
	/** Null for an extra reminder of a card without dates, and for its repeats. */
	subject: ReminderSubject | null;
	/** The minutes before the subject for `offset`, and after the last reminder for `repeat`. Otherwise 0. */
	offsetMin: number;
	fireAtMs: number;
	/** The time in the closed period from which the reminder was moved, or null. */
	deferredFromMs: number | null;
}

function buildSubject(kind: ReminderSubject['kind'], date: LocalDate, time: LocalTime | null): ReminderSubject {
	return { kind, date, time, timeMs: toEpochMs(date, time ?? UNTIMED_REMINDER_TIME) };
}

function findPlan({ plannedDate, plannedTime }: ReminderSchedule): ReminderSubject | null {
	return plannedDate === null ? null : buildSubject('planned', plannedDate, plannedTime);
}

/** Returns what `reminderOffsets` count back from: the deadline, or else the plan. */
export function findMainSubject(schedule: ReminderSchedule): ReminderSubject | null {
	const dueDate = getDueDate(schedule);
	return dueDate === null ? findPlan(schedule) : buildSubject('due', dueDate, getDueTime(schedule));
}

/** Whole days keep the wall-clock time across a change of DST; any other offset is elapsed time. */
function buildOffsetReminder(subject: ReminderSubject, offsetMin: number): Reminder {
	const fireAtMs =
		offsetMin > 0 && offsetMin % minutesInDay === 0
			? toEpochMs(addDays(subject.date, -offsetMin / minutesInDay), subject.time ?? UNTIMED_REMINDER_TIME)
			: subject.timeMs - offsetMin * millisecondsInMinute;
	return { type: 'offset', subject, offsetMin, fireAtMs, deferredFromMs: null };
}

function listOffsetReminders(
	schedule: ReminderSchedule,
	subject: ReminderSubject | null,
	frequency: Frequency | undefined,
): Reminder[] {
	if (subject === null) return [];
	if (schedule.reminderOffsets) return schedule.reminderOffsets.map(offset => buildOffsetReminder(subject, offset));

	const deadlineOffsets = subject.time === null ? [0] : DEFAULT_DEADLINE_OFFSETS_MIN;
	const reminders = subject.kind === 'due' ? deadlineOffsets.map(offset => buildOffsetReminder(subject, offset)) : [];
	const plan = subject.kind === 'planned' ? subject : findPlan(schedule);
	if (plan && (plan.time !== null || isInfrequent(frequency))) reminders.push(buildOffsetReminder(plan, 0));
	return reminders;
}

function isSuppressedBySnooze({ subject, fireAtMs }: Reminder, { snoozeUntil }: ReminderSchedule): boolean {
	return !!snoozeUntil && subject?.kind === 'planned' && fireAtMs < toEpochMs(snoozeUntil, '00:00');
}

function buildSummaryLine(subject: ReminderSubject | null, fireAtMs: number): Reminder {
	return { type: 'summary', subject, offsetMin: 0, fireAtMs, deferredFromMs: null };
}

/** Returns `reminder`, or its replacements when it falls in the closed period. */
function applyClosingTime(reminder: Reminder, history: ClosingHistory): Reminder[] {
	const deferral = findDeferral(reminder.fireAtMs, history);
	if (!deferral) return [reminder];
	const { type, subject, offsetMin, fireAtMs } = reminder;
	const deferred = { ...reminder, fireAtMs: deferral.morningAtMs, deferredFromMs: fireAtMs };
	if (type === 'repeat') return [deferred];
	const summaryLine = buildSummaryLine(subject, deferral.summaryAtMs);
	const isTooLate = subject !== null && offsetMin > 0 && deferral.morningAtMs >= subject.timeMs;
	return isTooLate ? [summaryLine] : [summaryLine, deferred];
}

function listDeadlineSummaryLines(subject: ReminderSubject | null, { current }: ClosingHistory): Reminder[] {
	if (subject?.kind !== 'due' || subject.time === null) return [];
	const summaryAtMs = findDeadlineSummaryMs(subject.date, subject.time, current);
	return summaryAtMs === null ? [] : [buildSummaryLine(subject, summaryAtMs)];
}

function listRepeats(reminders: Reminder[]): Reminder[] {
	const last = sortReminders(reminders).findLast(({ type }) => type !== 'summary');
	if (!last) return [];
	return REPEAT_DELAYS_MIN.map(offsetMin => ({
		type: 'repeat',
		subject: last.subject,
		offsetMin,
		fireAtMs: last.fireAtMs + offsetMin * millisecondsInMinute,
		deferredFromMs: null,
	}));
}

/** Returns the `reminders` earliest first. Of those that would fire together, the first in the list stays. */
function sortReminders(reminders: Reminder[]): Reminder[] {
	if (reminders.length < 2) return reminders;
	const isDuplicate = (first: Reminder, second: Reminder) =>
		first.fireAtMs === second.fireAtMs && (first.type === 'summary') === (second.type === 'summary');
	return reminders
		.filter((reminder, index) => reminders.findIndex(other => isDuplicate(reminder, other)) === index)
		.sort((first, second) => first.fireAtMs - second.fireAtMs);
}

function listRemindersWithSummaries(
	schedule: ReminderSchedule,
	frequency: Frequency | undefined,
	history: ClosingHistory,
): Reminder[] {
	const { extraReminderAt, ignoresClosingTime, repeatsReminder } = schedule;
	const deferReminders = (list: Reminder[]) =>
		list.flatMap(entry => (isExemptAt(schedule, history, entry.fireAtMs) ? entry : applyClosingTime(entry, history)));

	const subject = findMainSubject(schedule);
	const requested = listOffsetReminders(schedule, subject, frequency).filter(
		entry => !isSuppressedBySnooze(entry, schedule),
	);
	if (requested.length === 0 && !extraReminderAt) return requested;

	const reminders = deferReminders(requested);
	if (requested.length > 0 && !ignoresClosingTime) reminders.unshift(...listDeadlineSummaryLines(subject, history));
	// The user asked for this very time, so the closing time does not move it.
	if (extraReminderAt) {
		const fireAtMs = Date.parse(extraReminderAt);
		reminders.push({ type: 'extra', subject, offsetMin: 0, fireAtMs, deferredFromMs: null });
	}
	if (repeatsReminder) reminders.push(...deferReminders(listRepeats(reminders)));
	return sortReminders(reminders);
}

/** Returns the dates on which the summary of a former closed period has named the card as it now is. */
function listFormerSummaryDates(
	schedule: ReminderSchedule,
	frequency: Frequency | undefined,
	history: ClosingHistory,
): LocalDate[] {
	const { lastTouchedAt } = schedule;
	if (!lastTouchedAt) return [];
	return (history.former ?? []).flatMap(period =>
		listRemindersWithSummaries(schedule, frequency, { current: period })
			.filter(({ type, fireAtMs }) => type === 'summary' && findClosedPeriod(history, fireAtMs) === period)
			.filter(({ fireAtMs }) => fireAtMs > Date.parse(lastTouchedAt))
			.map(({ fireAtMs }) => toLocalDate(new Date(fireAtMs))),
	);
}

/** Returns the reminders of an open card with `schedule`, past ones included, earliest first. */
export function listReminders(
	schedule: ReminderSchedule,
	frequency: Frequency | undefined,
	history: ClosingHistory,
): Reminder[] {
	const reminders = listRemindersWithSummaries(schedule, frequency, history);
	if (!history.former?.length || !reminders.some(({ type }) => type === 'summary')) return reminders;
	// A card is in one summary an evening, also when the closing time has since been moved later.
	const dates = listFormerSummaryDates(schedule, frequency, history);
	return reminders.filter(
		({ type, fireAtMs }) => type !== 'summary' || !dates.includes(toLocalDate(new Date(fireAtMs))),
	);
}
