import { isSnoozed, isTemplate, type Occurrence } from '@/lib/cards/cardState';
import { compareNullLast } from '@/lib/compare';
import { getLaterDate } from '@/lib/dates/localDate';
import { listSeries, type Series } from '@/lib/series/listSeries';
import { findVirtualOccurrence } from '@/lib/series/virtualOccurrences';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

export const listStoredOpenCards = memoizeSelector((tables): readonly Card[] =>
	Array.from(tables.cards.values()).filter(card => card.status === 'open' && !isTemplate(card)),
);

/** Returns the current or next occurrence of `series`, unless a stored one already stands for it. */
function findShownVirtualOccurrence(tables: Tables, series: Series): Occurrence | undefined {
	const virtualCard = findVirtualOccurrence(tables, series);
	if (!virtualCard) return undefined;
	const precedesVirtualCard = (card: Occurrence) =>
		card.occurrenceDate >= (series.currentDate ?? '') &&
		getLaterDate(card.occurrenceDate, card.plannedDate, card.snoozeUntil) < virtualCard.occurrenceDate;
	return series.openOccurrences.some(precedesVirtualCard) ? undefined : virtualCard;
}

/**
 * Returns every open card that the user can see, snoozed ones included and templates excluded. A series
 * contributes its current or next occurrence, and any other that is stored.
 */
export const listOpenCards = memoizeSelector((tables, today): readonly Card[] =>
	listStoredOpenCards(tables, today).concat(
		listSeries(tables, today).flatMap(series => findShownVirtualOccurrence(tables, series) ?? []),
	),
);

/** Returns the open cards that are not snoozed. */
export const listDeckCards = memoizeSelector((tables, today): readonly Card[] =>
	listOpenCards(tables, today).filter(card => !isSnoozed(card, today)),
);

/** Returns the snoozed cards, the first to return first. */
export function listSnoozedCards(tables: Tables, today: LocalDate): Card[] {
	return listOpenCards(tables, today)
		.filter(card => isSnoozed(card, today))
		.sort((first, second) => compareNullLast(first.snoozeUntil, second.snoozeUntil));
}
