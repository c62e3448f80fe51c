import type { Occurrence } from '@/lib/cards/cardState';
import { buildDeadline, type Deadline, shiftDeadline } from '@/lib/cards/deadline';
import { addDays, countDaysBetween } from '@/lib/dates/localDate';
import { coversDate } from '@/lib/recurrence/coversDate';
import { findNextOccurrence } from '@/lib/recurrence/findNextOccurrence';
import { listOccurrences } from '@/lib/recurrence/listOccurrences';
import type { Card, Step } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

import type { Series, SeriesSegment } from './listSeries';
import { createOccurrenceId } from './occurrenceId';

/** Returns the deadline that is as far from `date` as the template's deadline is from its own date. */
function getOccurrenceDeadline({ rule, template }: SeriesSegment, date: LocalDate): Deadline {
	if (template.dueAt === null) return buildDeadline(null, null);
	return shiftDeadline(template, countDaysBetween(template.plannedDate ?? rule.startDate, date));
}

export function buildOccurrence(segment: SeriesSegment, date: LocalDate): Occurrence {
	return {
		...segment.template,
		...getOccurrenceDeadline(segment, date),
		id: createOccurrenceId(segment.rule.id, date),
		ruleId: segment.rule.id,
		occurrenceDate: date,
		plannedDate: date,
		rescheduleCount: 0,
		lastDealtDate: null,
		snoozeUntil: null,
		locationId: null,
	};
}

const occurrenceCache = new WeakMap<RecurrenceRule, { template: Card; byDate: Map<LocalDate, Occurrence> }>();

/** Returns the same object until the rule or the template changes, so that other writes do not re-render its row. */
export function getOccurrence(segment: SeriesSegment, date: LocalDate): Occurrence {
	let entry = occurrenceCache.get(segment.rule);
	if (entry?.template !== segment.template) {
		entry = { template: segment.template, byDate: new Map() };
		occurrenceCache.set(segment.rule, entry);
	}
	const occurrence = entry.byDate.get(date) ?? buildOccurrence(segment, date);
	entry.byDate.set(date, occurrence);
	return occurrence;
}

/** Returns unchecked copies of `steps` for `card`. Their ids are the same before and after it materializes. */
export function copySteps(steps: readonly Step[], card: Pick<Card, 'id'>): Step[] {
	return steps.map(({ text }, order) => ({ id: `${card.id}:${order}`, cardId: card.id, text, order, done: false }));
}

/** Returns whether the occurrence on `date` has neither lapsed, materialized nor been deleted. */
export function isVirtualDate(tables: Tables, series: Series, date: LocalDate): boolean {
	if (series.currentDate !== null && date < series.currentDate) return false;
	const id = createOccurrenceId(series.id, date);
	return !tables.cards.has(id) && tables.exceptions.get(id)?.kind !== 'deleted';
}

/** Returns the virtual occurrences of `series` from `start` through `end`, a missed current one included. */
export function listVirtualOccurrences(tables: Tables, series: Series, start: LocalDate, end: LocalDate): Occurrence[] {
	const firstDate = series.currentDate !== null && series.currentDate > start ? series.currentDate : start;
	return series.segments.flatMap(segment =>
		listOccurrences(segment.rule, firstDate, end)
			.filter(date => isVirtualDate(tables, series, date))
			.map(date => getOccurrence(segment, date)),
	);
}

/** Returns the earliest virtual occurrence of `series`, which may be a missed one, or the earliest from `start` on. */
export function findVirtualOccurrence(tables: Tables, series: Series, start?: LocalDate): Occurrence | undefined {
	for (const segment of series.segments) {
		let date = findNextOccurrence(segment.rule, start ?? series.currentDate ?? segment.rule.startDate);
		while (date !== null && !isVirtualDate(tables, series, date)) {
			date = findNextOccurrence(segment.rule, addDays(date, 1));
		}
		if (date !== null) return getOccurrence(segment, date);
	}
	return undefined;
}

/** Returns the current occurrence of `series` while it is virtual: today's, or the latest missed one. */
export function findCurrentVirtualOccurrence(tables: Tables, series: Series): Occurrence | undefined {
	const { currentDate } = series;
	if (currentDate === null || !isVirtualDate(tables, series, currentDate)) return undefined;
	const segment = series.segments.findLast(({ rule }) => coversDate(rule, currentDate));
	return segment && getOccurrence(segment, currentDate);
}
