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

interface ScoredCard {
	card: Card;
	score: number;
}

function findBestCard(scoredCards: ScoredCard[], today: LocalDate, remainingMin: number): ScoredCard | undefined {
	return scoredCards.reduce<ScoredCard | undefined>((best, entry) => {
		if ((best && entry.score < best.score) || getBudgetCost(entry.card) > remainingMin) return best;
		return !best || entry.score > best.score || compareTiedCards(entry.card, best.card, today) < 0 ? entry : best;
	}, undefined);
}

/**
 * Returns the best `candidates` by score, skipping any whose estimate exceeds the minutes that remain.
 * A hand is so small that one scan per card is faster than sorting the deck.
 */
export function pickCards(candidates: Card[], today: LocalDate, decayOn: boolean, limits: DealLimits): Card[] {
	const scoredCards = candidates.map(card => ({ card, score: calculateScore(card, today, decayOn).total }));
	const pickedCards: Card[] = [];
	let { remainingMin } = limits;
	while (pickedCards.length < limits.cardCount) {
		const best = findBestCard(scoredCards, today, remainingMin);
		if (!best) break;
		scoredCards.splice(scoredCards.indexOf(best), 1);
		pickedCards.push(best.card);
		remainingMin -= getBudgetCost(best.card);
	}
	return pickedCards;
}
