import { getDueDate } from '@/lib/cards/deadline';
import { listSeries } from '@/lib/series/listSeries';
import { isMovedOntoLaterOccurrence } from '@/lib/series/supersededOccurrences';
import { listVirtualOccurrences } from '@/lib/series/virtualOccurrences';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { listStoredOpenCards } from './listOpenCards';

/**
 * Returns the stored open cards that stand on a timeline, snoozed ones included. An occurrence that was moved
 * onto the date of a later one is left out, because the later one stands for both.
 */
export const listTimelineCards = memoizeSelector((tables, today): readonly Card[] => {
	const mergedCards = new Set<Card>(
		listSeries(tables, today).flatMap(series =>
			series.openOccurrences.filter(card => isMovedOntoLaterOccurrence(tables, series, card)),
		),
	);
	return listStoredOpenCards(tables, today).filter(card => !mergedCards.has(card));
});

/** Returns the timeline cards planned or due from `start` through `end`, and the virtual occurrences of those dates. */
export function listCardsInRange(tables: Tables, today: LocalDate, start: LocalDate, end: LocalDate): Card[] {
	const isInRange = (date: LocalDate | null) => date !== null && date >= start && date <= end;
	return [
		...listTimelineCards(tables, today).filter(card => isInRange(card.plannedDate) || isInRange(getDueDate(card))),
		...listSeries(tables, today).flatMap(series => listVirtualOccurrences(tables, series, start, end)),
	];
}
