import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { filterByTagSchedules, listDealCandidates } from './candidates';
import { compareHandTimes } from './hand';
import { pickCards, sumBudgetCosts } from './pickCards';
import { rankCards } from './rankCards';

export interface DealOptions {
	/** Replaces the stored picks, which are the cards whose `pinnedDate` is the date of the deal. */
	pinnedCardIds?: readonly string[];
	/** Cards that must not fill the hand. A pinned card is dealt even if it is listed here. */
	excludedCardIds?: readonly string[];
}

/**
 * Returns the first deal of `date` in hand order. It takes the pinned candidates whatever the budget, then fills up to
 * `dealSize` by score.
 */
export function selectDeal(tables: Tables, date: LocalDate, options: DealOptions = {}): Card[] {
	const { pinnedCardIds, excludedCardIds = [] } = options;
	const { dealSize, budgetMin } = tables.settings;
	const isPinned = (card: Card) => (pinnedCardIds ? pinnedCardIds.includes(card.id) : card.pinnedDate === date);

	const candidates = listDealCandidates(tables, date);
	const pinnedCards = candidates.filter(isPinned);
	const otherCandidates = candidates.filter(card => !isPinned(card) && !excludedCardIds.includes(card.id));
	const scoredCards = pickCards(tables, date, filterByTagSchedules(tables, date, otherCandidates), {
		cardCount: dealSize - pinnedCards.length,
		remainingMin: (budgetMin ?? Infinity) - sumBudgetCosts(pinnedCards),
	});
	return rankCards(tables, date, [...pinnedCards, ...scoredCards]).sort((first, second) =>
		compareHandTimes(first, second, date),
	);
}
