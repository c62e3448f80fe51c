import { DEFAULT_ESTIMATE_MIN } from '@/config/defaults';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { compareRankedCards, createRankedCard, type RankedCard } from './rankCards';

export interface DealLimits {
	cardCount: number;
	/** `Infinity` without a budget. */
	remainingMin: number;
}

export function getBudgetCost(card: Card): number {
	return card.estimateMin ?? DEFAULT_ESTIMATE_MIN;
}

export function sumBudgetCosts(cards: readonly Card[]): number {
	return cards.reduce((total, card) => total + getBudgetCost(card), 0);
}

/** Returns the minutes of the budget that `cards` leave: `Infinity` without a budget, and negative beyond it. */
export function getRemainingMin({ settings }: Tables, cards: readonly Card[]): number {
	return (settings.budgetMin ?? Infinity) - sumBudgetCosts(cards);
}

function findBestCard(rankedCards: RankedCard[], remainingMin: number): RankedCard | undefined {
	return rankedCards.reduce<RankedCard | undefined>((best, entry) => {
		const isBetter = !best || compareRankedCards(entry, best) < 0;
		return isBetter && getBudgetCost(entry.card) <= remainingMin ? entry : best;
	}, undefined);
}

/**
 * Returns the best `candidates` on `date`, skipping any whose estimate exceeds the minutes that remain.
 * A hand is so small that one scan per card is faster than sorting the deck.
 */
export function selectBestCards(
	tables: Tables,
	date: LocalDate,
	candidates: readonly Card[],
	limits: DealLimits,
): Card[] {
	const rankedCards = candidates.map(card => createRankedCard(tables, date, card));
	const selectedCards: Card[] = [];
	let { remainingMin } = limits;
	while (selectedCards.length < limits.cardCount) {
		const best = findBestCard(rankedCards, remainingMin);
		if (!best) break;
		rankedCards.splice(rankedCards.indexOf(best), 1);
		selectedCards.push(best.card);
		remainingMin -= getBudgetCost(best.card);
	}
	return selectedCards;
}
