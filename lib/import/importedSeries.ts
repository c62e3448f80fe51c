import { getDueDate } from '@/lib/cards/deadline';
import { addMonths } from '@/lib/dates/localMonth';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import { buildRule, fillPatternDefaults } from '@/lib/recurrence/fillPatternDefaults';
import { findNextOccurrence } from '@/lib/recurrence/occurrenceDates';
import { copySteps, getOccurrence } from '@/lib/series/virtualOccurrences';
import type { Card } from '@/types/card';
import type { LocalDate, Moment } from '@/types/dates';
import type { CardImport } from '@/types/import';
import type { RecurrenceException, RecurrenceRule } from '@/types/recurrence';

import { hashText } from './createIdFactory';
import { keepInNotes, type ImportedStep, type ImportedTask } from './importedTask';
import type { ImportedRecurrence } from './rruleText';

interface ImportedSeries {
	rule: RecurrenceRule;
	exceptions: RecurrenceException[];
	/** The task's own date, when it has arrived and is not a date of the rule, as after a postponement. */
	extraDate: LocalDate | null;
}

/**
 * Other apps export a repeating task with its next date, so a date in the past is overdue. In a spreadsheet a date
 * more than this long ago is when the series began, such as a year of birth.
 */
const MAX_OVERDUE_MONTHS = 12;

/** Returns null when the recurrence has no date on or after the task's date. */
function createRule(
	task: ImportedTask,
	recurrence: ImportedRecurrence,
	format: CardImport['format'],
	now: Moment,
): Omit<ImportedSeries, 'exceptions'> | null {
	const { id, plannedDate, dueAt = null, snoozeUntil } = task.card;
	const today = now.planningDate;
	const taskDate = plannedDate ?? getDueDate({ dueAt, isDueAllDay: false });
	const startDate = recurrence.startDate ?? taskDate ?? today;
	if (recurrence.pattern.freq === 'lunarYearly' && findLunarDate(startDate) === null) return null;
	const pattern = fillPatternDefaults({ ...recurrence.pattern, startDate });
	// An exported rule is restored as it was, even one that has ended, because its occurrences refer to it.
	if (recurrence.ruleId !== undefined)
		return { rule: buildRule(recurrence.ruleId, pattern, now.instant), extraDate: null };

	// A template cannot be snoozed, so its series starts after the snooze instead.
	const firstDate = findNextOccurrence(
		{ ...pattern, effectiveDate: null, pausedUntil: null },
		snoozeUntil ?? startDate,
	);
	if (firstDate === null) return null;
	const isHistoric = format === 'csv' && startDate < addMonths(today, -MAX_OVERDUE_MONTHS);
	const isOffPattern = startDate === taskDate && firstDate !== startDate && !isHistoric;
	const extraDate = isOffPattern && startDate <= today && !snoozeUntil ? startDate : null;
	if (isOffPattern && extraDate === null) task.warnings.push({ code: 'recurrenceStartsLater', value: firstDate });

	Object.assign(task.card, { plannedDate: plannedDate ?? startDate, snoozeUntil: null });
	const effectiveDate = pattern.effectiveDate ?? (isHistoric ? today : null);
	return {
		rule: buildRule(`rule-${hashText(id)}`, { ...pattern, startDate: firstDate, effectiveDate }, now.instant),
		extraDate,
	};
}

/** Makes `task` the template of a series. Returns null, with the recurrence in the notes, when it cannot repeat. */
export function createSeries(
	task: ImportedTask,
	recurrence: ImportedRecurrence,
	format: CardImport['format'],
	now: Moment,
): ImportedSeries | null {
	const series = task.card.status === 'done' ? null : createRule(task, recurrence, format, now);
	if (series === null) {
		keepInNotes(task, 'unsupportedRecurrence', recurrence.text);
		return null;
	}
	const ruleId = series.rule.id;
	task.card.ruleId = ruleId;
	if (series.rule.usesHolidayCalendar) task.warnings.push({ code: 'holidayCalendar', value: '' });
	const exceptions = [...new Set(recurrence.deletedDates)].map((occurrenceDate): RecurrenceException => ({
		ruleId,
		occurrenceDate,
		kind: 'deleted',
		movedTo: null,
		recordedDate: now.planningDate,
	}));
	return { ...series, exceptions };
}

/** Adds the rule and its exceptions to `rows`, and an occurrence that keeps the task on its own date until it is handled. */
export function addSeriesRows(
	rows: CardImport,
	{ rule, exceptions, extraDate }: ImportedSeries,
	template: Card,
	steps: ImportedStep[],
): void {
	rows.rules.push(rule);
	for (const exception of exceptions) rows.exceptions.push(exception);
	if (extraDate === null || template.status !== 'open') return;
	const occurrence = getOccurrence({ rule, template }, extraDate);
	rows.cards.push({ ...occurrence, plannedDate: extraDate, customizedFields: ['plannedDate'] });
	rows.steps.push(...copySteps(steps, occurrence).map(step => ({ ...step, done: steps[step.order]?.done ?? false })));
}
