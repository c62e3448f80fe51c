import { isPlannedLater, isSnoozed } from '@/lib/cards/cardState';
import { getDueDate } from '@/lib/cards/deadline';
import { compareByTimeAndPriority, compareNullLast } from '@/lib/compare';
import { listOpenCards, listStoredOpenCards } from '@/lib/deck/listOpenCards';
import { listSeries } from '@/lib/series/listSeries';
import { findCurrentVirtualOccurrence } from '@/lib/series/virtualOccurrences';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { getHandCardIds, summarizeHand } from './hand';
import { getBudgetCost } from './pickCards';

/** Whether "Deal more" can deal, or the reason why it cannot. */
export type DealAvailability = 'available' | 'closed' | 'deckEmpty' | 'allPlannedLater' | 'budgetSpent';

/** Returns the open, unsnoozed cards outside the hand, without the occurrences that are still to come. */
function listCardsOutsideHand(tables: Tables, today: LocalDate): Card[] {
	const handCardIds = new Set(getHandCardIds(tables, today));
	const storedCards = listStoredOpenCards(tables, today).filter(
		card => !isSnoozed(card, today) && !handCardIds.has(card.id),
	);
	return storedCards.concat(
		listSeries(tables, today).flatMap(series => findCurrentVirtualOccurrence(tables, series) ?? []),
	);
}

export const listDealCandidates = memoizeSelector((tables, today) =>
	listCardsOutsideHand(tables, today).filter(card => !isPlannedLater(card, today)),
);

/** Returns the cards outside the hand that are due, planned or recurring today, then the missed occurrences by priority. */
export const listUndealtTodayCards = memoizeSelector((tables, today): readonly Card[] => {
	const todayCards: Card[] = [];
	const missedCards: Card[] = [];
	for (const card of listCardsOutsideHand(tables, today)) {
		if (card.plannedDate === today || getDueDate(card) === today) todayCards.push(card);
		else if (card.occurrenceDate !== null && (card.plannedDate ?? card.occurrenceDate) <= today) missedCards.push(card);
	}
	todayCards.sort(compareByTimeAndPriority);
	missedCards.sort(
		(first, second) => second.priority - first.priority || compareNullLast(second.occurrenceDate, first.occurrenceDate),
	);
	return todayCards.concat(missedCards);
});

/** Returns `Infinity` without a budget, and a negative number when the hand exceeds it. */
export function getRemainingBudget(tables: Tables, today: LocalDate): number {
	return (tables.settings.budgetMin ?? Infinity) - summarizeHand(tables, today).usedMin;
}

export function getDealAvailability(tables: Tables, today: LocalDate, isClosed: boolean): DealAvailability {
	if (isClosed) return 'closed';
	const candidates = listDealCandidates(tables, today);
	if (candidates.length === 0) {
		const isDeckEmpty = listOpenCards(tables, today).length === summarizeHand(tables, today).openCards.length;
		return isDeckEmpty ? 'deckEmpty' : 'allPlannedLater';
	}
	const remainingMin = getRemainingBudget(tables, today);
	return candidates.some(card => getBudgetCost(card) <= remainingMin) ? 'available' : 'budgetSpent';
}
