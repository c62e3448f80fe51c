import type { Occurrence } from '@/lib/cards/cardState';
import { shiftDeadline } from '@/lib/cards/deadline';
import { addDays, countDaysBetween, getEarlierDate, getLaterDate } from '@/lib/dates/localDate';
import { findNextOccurrence, listOccurrences } from '@/lib/recurrence/occurrenceDates';
import type { Card, Step } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

import { getLeadDays, type Series, type SeriesDefinition } from './listSeries';
import { createOccurrenceId } from './occurrenceId';

/** Returns the date from which the deadline of a template or an occurrence is measured. */
export function getAnchorDate(card: Card, rule: RecurrenceRule): LocalDate {
	if (card.occurrenceDate === null) return card.plannedDate ?? rule.startDate;
	// The occurrence of a completion-based rule keeps its id when the rule's one date changes.
	return rule.isCompletionBased && rule.pausedUntil === null ? rule.startDate : card.occurrenceDate;
}

/** A lead time starts no earlier than the rule, or a new card would arrive as a missed plan. */
function getPlannedDate(series: SeriesDefinition, date: LocalDate): LocalDate {
	const leadDays = getLeadDays(series);
	if (leadDays === 0) return date;
	const { effectiveDate, pausedUntil } = series.rule;
	return getEarlierDate(date, getLaterDate(addDays(date, -leadDays), effectiveDate, pausedUntil));
}

function buildOccurrence(series: SeriesDefinition, date: LocalDate): Occurrence {
	const { rule, template } = series;
	return {
		...template,
		...(template.dueAt !== null && shiftDeadline(template, countDaysBetween(getAnchorDate(template, rule), date))),
		id: createOccurrenceId(rule.id, date),
		ruleId: rule.id,
		occurrenceDate: date,
		plannedDate: getPlannedDate(series, date),
		rescheduleCount: 0,
		lastDealtDate: null,
		pinnedDate: null,
		extraReminderAt: null,
		snoozeUntil: null,
		locationId: null,
	};
}

const occurrenceCache = new WeakMap<RecurrenceRule, { template: Card; byDate: Map<LocalDate, Occurrence> }>();

/** Returns the same object until the rule or the template changes, so that other writes do not re-render its row. */
export function getOccurrence(series: SeriesDefinition, date: LocalDate): Occurrence {
	let entry = occurrenceCache.get(series.rule);
	if (entry?.template !== series.template) {
		entry = { template: series.template, byDate: new Map() };
		occurrenceCache.set(series.rule, entry);
	}
	const occurrence = entry.byDate.get(date) ?? buildOccurrence(series, date);
	entry.byDate.set(date, occurrence);
	return occurrence;
}

/** Returns unchecked copies of `steps` for `card`. Their ids are the same before and after it materializes. */
export function copySteps(steps: readonly Pick<Step, 'text'>[], card: Pick<Card, 'id'>): Step[] {
	return steps.map(({ text }, order) => ({ id: `${card.id}:${order}`, cardId: card.id, text, order, done: false }));
}

/** Returns whether a stored card or an exception has the id of the occurrence on `date`. */
export function isDateUsed(tables: Tables, ruleId: string, date: LocalDate): boolean {
	const id = createOccurrenceId(ruleId, date);
	return tables.cards.has(id) || tables.exceptions.get(id)?.kind === 'deleted';
}

/** Returns whether the occurrence on `date`, a date of the rule, has neither lapsed, materialized nor been deleted. */
export function isVirtualDate(tables: Tables, series: Series, date: LocalDate): boolean {
	if (series.rule.isCompletionBased && series.openOccurrences.length > 0) return false;
	return date >= (series.currentDate ?? date) && !isDateUsed(tables, series.rule.id, date);
}

/** Returns the virtual occurrences whose `occurrenceDate` is from `start` through `end`, a missed one included. */
export function listVirtualOccurrences(tables: Tables, series: Series, start: LocalDate, end: LocalDate): Occurrence[] {
	return listOccurrences(series.rule, getLaterDate(start, series.currentDate), end)
		.filter(date => isVirtualDate(tables, series, date))
		.map(date => getOccurrence(series, date));
}

/** Returns the earliest virtual occurrence of `series`, which may be a missed one. */
export function findVirtualOccurrence(tables: Tables, series: Series): Occurrence | undefined {
	const { rule, currentDate } = series;
	let date = findNextOccurrence(rule, currentDate ?? rule.startDate);
	while (date !== null && !isVirtualDate(tables, series, date)) date = findNextOccurrence(rule, addDays(date, 1));
	return date === null ? undefined : getOccurrence(series, date);
}

/** Returns the current occurrence of `series` while it is virtual: today's, or the latest missed one. */
export function findCurrentVirtualOccurrence(tables: Tables, series: Series): Occurrence | undefined {
	const { currentDate } = series;
	const isVirtual = currentDate !== null && isVirtualDate(tables, series, currentDate);
	return isVirtual ? getOccurrence(series, currentDate) : undefined;
}
