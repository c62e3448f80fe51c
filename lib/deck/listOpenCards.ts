import { isSnoozed, isTemplate } from '@/lib/cards/cardState';
import { compareNullLast } from '@/lib/compare';
import { listSeries } from '@/lib/series/listSeries';
import { findCurrentVirtualOccurrence, findVirtualOccurrence } from '@/lib/series/virtualOccurrences';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

export const listStoredOpenCards = memoizeSelector((tables): readonly Card[] =>
	Array.from(tables.cards.values()).filter(card => card.status === 'open' && !isTemplate(card)),
);

/**
 * Returns every open card that the user can see, snoozed ones included and templates excluded. A series
 * contributes its open occurrences and an outstanding virtual one or, with none, its next virtual one.
 */
export const listOpenCards = memoizeSelector((tables, today): readonly Card[] => {
	const virtualCards = listSeries(tables, today).flatMap(series => {
		const findOccurrence = series.openOccurrences.length > 0 ? findCurrentVirtualOccurrence : findVirtualOccurrence;
		return findOccurrence(tables, series) ?? [];
	});
	return listStoredOpenCards(tables, today).concat(virtualCards);
});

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
