import { MAX_LEAD_DAYS } from '@/config/limits';
import { isOccurrence, isTemplate, type Occurrence } from '@/lib/cards/cardState';
import { addDays, getLaterDate } from '@/lib/dates/localDate';
import { findPreviousOccurrence } from '@/lib/recurrence/occurrenceDates';
import { groupRows } from '@/lib/tables/groupRows';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

import { createOccurrenceId } from './occurrenceId';

export interface SeriesDefinition {
	rule: RecurrenceRule;
	template: Card;
}

export interface Series extends SeriesDefinition {
	/** The date of the latest occurrence that has arrived, handled or not. Earlier ones have lapsed. */
	currentDate: LocalDate | null;
	/** The open stored occurrences. */
	openOccurrences: Occurrence[];
}

/** Returns the days by which each occurrence arrives ahead of its date. Only a deadline has a lead time. */
export function getLeadDays({ rule, template }: SeriesDefinition): number {
	return template.dueAt === null || rule.isCompletionBased ? 0 : Math.min(rule.leadDays, MAX_LEAD_DAYS[rule.freq]);
}

export function isPaused(rule: RecurrenceRule, today: LocalDate): boolean {
	return rule.pausedUntil !== null && rule.pausedUntil > today;
}

const latestDates = new WeakMap<RecurrenceRule, { onOrBefore: LocalDate; date: LocalDate | null }>();

/** Caches `findPreviousOccurrence`, because every write asks again for every rule. */
function findLatestDate(rule: RecurrenceRule, onOrBefore: LocalDate): LocalDate | null {
	let entry = latestDates.get(rule);
	if (entry?.onOrBefore !== onOrBefore) {
		entry = { onOrBefore, date: findPreviousOccurrence(rule, onOrBefore) };
		latestDates.set(rule, entry);
	}
	return entry.date;
}

function findCurrentDate(tables: Tables, series: SeriesDefinition, storedCards: Occurrence[], today: LocalDate) {
	const { rule } = series;
	if (rule.isCompletionBased) return findLatestDate(rule, today);

	// An occurrence that was deleted ahead of time never arrives, so it does not make a missed one lapse.
	const leadDays = isPaused(rule, today) ? 0 : getLeadDays(series);
	function wasDeletedInAdvance(date: LocalDate): boolean {
		const exception = tables.exceptions.get(createOccurrenceId(rule.id, date));
		return exception?.kind === 'deleted' && addDays(exception.recordedDate, leadDays) < date;
	}
	let currentDate = findLatestDate(rule, leadDays === 0 ? today : addDays(today, leadDays));
	while (currentDate !== null && wasDeletedInAdvance(currentDate)) {
		currentDate = findPreviousOccurrence(rule, addDays(currentDate, -1));
	}
	// A stored occurrence has arrived even if the rule has since lost its date, as to a holiday.
	for (const { occurrenceDate } of storedCards) {
		if (occurrenceDate <= today && !wasDeletedInAdvance(occurrenceDate)) {
			currentDate = getLaterDate(occurrenceDate, currentDate);
		}
	}
	return currentDate;
}

/** Returns the series that are not burned, by rule id. */
export const indexSeries = memoizeSelector((tables, today): ReadonlyMap<string, Series> => {
	const seriesCards = Array.from(tables.cards.values()).filter(card => card.ruleId !== null);
	const occurrencesByRuleId = groupRows(seriesCards.filter(isOccurrence), card => card.ruleId);

	const seriesByRuleId = new Map<string, Series>();
	for (const template of seriesCards.filter(isTemplate)) {
		const rule = tables.rules.get(template.ruleId);
		if (!rule || template.status !== 'open') continue;
		const storedCards = occurrencesByRuleId.get(rule.id) ?? [];
		seriesByRuleId.set(rule.id, {
			rule,
			template,
			currentDate: findCurrentDate(tables, { rule, template }, storedCards, today),
			openOccurrences: storedCards.filter(card => card.status === 'open'),
		});
	}
	return seriesByRuleId;
});

export function listSeries(tables: Tables, today: LocalDate): Series[] {
	return [...indexSeries(tables, today).values()];
}

/** Returns the series of an occurrence or a template, unless it is burned. */
export function findSeries(tables: Tables, today: LocalDate, card: Pick<Card, 'ruleId'>): Series | undefined {
	return card.ruleId === null ? undefined : indexSeries(tables, today).get(card.ruleId);
}
