import { DEFAULT_ESTIMATE_MIN } from '@/config/defaults';
import { compareNullLast } from '@/lib/compare';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { calculateScore } from './score';

export interface DealLimits {
	cardCount: number;
	/** `Infinity` without a budget. */
	remainingMin: number;
}

export function getBudgetCost(card: Card): number {
	return card.estimateMin ?? DEFAULT_ESTIMATE_MIN;
}

/** Orders cards of equal score: earlier deadline, then planned today, then least recently dealt, then older. */
function compareTiedCards(first: Card, second: Card, today: LocalDate): number {
	return (
		compareNullLast(first.dueAt, second.dueAt) ||
		Number(second.plannedDate === today) - Number(first.plannedDate === today) ||
		compareNullLast(first.lastDealtDate ?? '', second.lastDealtDate ?? '') ||
		compareNullLast(first.createdAt, second.createdAt) ||
		compareNullLast(first.id, second.id)
	);
}

/** Returns the best `candidates` by score, skipping any whose estimate exceeds the minutes that remain. */
export function pickCards(candidates: Card[], today: LocalDate, decayOn: boolean, limits: DealLimits): Card[] {
	const scoredCards = candidates.map(card => ({ card, score: calculateScore(card, today, decayOn).total }));
	scoredCards.sort((first, second) => second.score - first.score || compareTiedCards(first.card, second.card, today));

	const pickedCards: Card[] = [];
	let { remainingMin } = limits;
	for (const { card } of scoredCards) {
		if (pickedCards.length === limits.cardCount) break;
		if (getBudgetCost(card) > remainingMin) continue;
		pickedCards.push(card);
		remainingMin -= getBudgetCost(card);
	}
	return pickedCards;
}
