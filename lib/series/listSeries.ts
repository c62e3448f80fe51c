import { isOccurrence, isTemplate, type Occurrence } from '@/lib/cards/cardState';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

import { findCurrentDate, groupRulesBySeries } from './currentOccurrence';
import { getSeriesId } from './occurrenceId';

/** A rule with its template. A series has one, and gains another when a future occurrence starts a change. */
export interface SeriesSegment {
	rule: RecurrenceRule;
	template: Card;
}

export interface Series {
	id: string;
	/** In the order of their dates, which do not overlap. */
	segments: SeriesSegment[];
	/** See `findCurrentDate`. Null before the first occurrence. */
	currentDate: LocalDate | null;
	/** The open materialized occurrences. */
	openOccurrences: Occurrence[];
}

/** Returns the series that are not burned, by series id. */
export const indexSeries = memoizeSelector((tables, today): ReadonlyMap<string, Series> => {
	const seriesCards = Array.from(tables.cards.values()).filter(card => card.ruleId !== null && card.status === 'open');
	const templates = new Map(seriesCards.filter(isTemplate).map(card => [card.ruleId, card]));
	const occurrences = seriesCards.filter(isOccurrence);

	const seriesById = new Map<string, Series>();
	for (const [id, rules] of groupRulesBySeries(tables)) {
		const segments = rules.flatMap(rule => {
			const template = templates.get(rule.id);
			return template ? [{ rule, template }] : [];
		});
		if (segments.length === 0) continue;
		seriesById.set(id, { id, segments, currentDate: findCurrentDate(tables, rules, today), openOccurrences: [] });
	}
	for (const card of occurrences) seriesById.get(getSeriesId(card.ruleId))?.openOccurrences.push(card);
	return seriesById;
});

export function listSeries(tables: Tables, today: LocalDate): Series[] {
	return [...indexSeries(tables, today).values()];
}

/** Returns the series of an occurrence or a template, unless it is burned. */
export function findSeries(tables: Tables, today: LocalDate, card: Card): Series | undefined {
	return card.ruleId === null ? undefined : indexSeries(tables, today).get(getSeriesId(card.ruleId));
}

export function findSegment(tables: Tables, today: LocalDate, card: Card): SeriesSegment | undefined {
	return findSeries(tables, today, card)?.segments.find(segment => segment.rule.id === card.ruleId);
}
