import { isPlannedLater } from '@/lib/cards/cardState';
import { getDueDate } from '@/lib/cards/deadline';
import { filterByTagSchedules, listDealCandidates } from '@/lib/deal/candidates';
import { selectDeal } from '@/lib/deal/dealCards';
import { compareHandTimes } from '@/lib/deal/hand';
import { rankCards } from '@/lib/deal/rankCards';
import { getBudgetCost, getRemainingMin, selectBestCards } from '@/lib/deal/selectBestCards';
import { listDeckCards } from '@/lib/deck/listOpenCards';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

/** The hand of a coming date while the user arranges it. Nothing of it is stored. */
export interface HandPreview {
	date: LocalDate;
	/** In screen order. A replacement takes the index of the card that it replaces. */
	cardIds: readonly string[];
	/** The cards that the user chose by name. */
	pinnedCardIds: readonly string[];
	/** The cards that were swapped out. They return only when every other card has been offered. */
	excludedCardIds: readonly string[];
}

/** Returns every card that the user can pick for `date`: the deal's candidates, and the cards planned after it. */
export const listPickableCards = memoizeSelector((tables, date): readonly Card[] => [
	...listDealCandidates(tables, date),
	...listDeckCards(tables, date).filter(card => isPlannedLater(card, date)),
]);

export function createHandPreview(tables: Tables, date: LocalDate): HandPreview {
	const cards = selectDeal(tables, date);
	return {
		date,
		cardIds: cards.map(card => card.id),
		pinnedCardIds: cards.filter(card => card.pinnedDate === date).map(card => card.id),
		excludedCardIds: [],
	};
}

function omitCards(cards: readonly Card[], omittedCardIds: readonly string[]): Card[] {
	const omittedIds = new Set(omittedCardIds);
	return cards.filter(card => !omittedIds.has(card.id));
}

function listIds(cards: readonly Card[]): string[] {
	return cards.map(card => card.id);
}

/** Returns the cards that the deal could take besides `cards`. */
function listOtherCandidates(tables: Tables, date: LocalDate, cards: readonly Card[]): Card[] {
	return omitCards(filterByTagSchedules(tables, date, listDealCandidates(tables, date)), listIds(cards));
}

/** Returns the hand that keeping `preview` would deal: its cards that can still be picked, filled up by score. */
export function listPreviewCards(tables: Tables, { date, cardIds }: HandPreview): Card[] {
	const pickableCards = listPickableCards(tables, date);
	const cards = cardIds.flatMap(cardId => pickableCards.find(card => card.id === cardId) ?? []);
	const cardCount = tables.settings.dealSize - cards.length;
	if (cardCount <= 0) return cards;
	const limits = { cardCount, remainingMin: getRemainingMin(tables, cards) };
	return [...cards, ...selectBestCards(tables, date, listOtherCandidates(tables, date, cards), limits)];
}

export type SwapAvailability = 'available' | 'noCandidate' | 'overBudget';

/** Returns, for each of the preview's `cards`, whether `replacePreviewCard` can replace it. */
export function listSwapAvailabilities(tables: Tables, date: LocalDate, cards: readonly Card[]): SwapAvailability[] {
	const candidates = listOtherCandidates(tables, date, cards);
	const lowestCost = candidates.reduce((lowest, card) => Math.min(lowest, getBudgetCost(card)), Infinity);
	return cards.map(card => {
		if (candidates.length === 0) return 'noCandidate';
		return lowestCost <= getSwapBudget(tables, cards, card) ? 'available' : 'overBudget';
	});
}

/** A replacement may always be as long as `card`, even when picks have taken the hand over its budget. */
function getSwapBudget(tables: Tables, cards: readonly Card[], card: Card): number {
	return getBudgetCost(card) + Math.max(0, getRemainingMin(tables, cards));
}

/** Replaces the card `cardId` with the next best one that fits the budget. Without one it returns `preview`. */
export function replacePreviewCard(tables: Tables, preview: HandPreview, cardId: string): HandPreview {
	const { date, excludedCardIds } = preview;
	const cards = listPreviewCards(tables, preview);
	const replacedCard = cards.find(card => card.id === cardId);
	if (!replacedCard) return preview;

	const candidates = listOtherCandidates(tables, date, cards);
	const limits = { cardCount: 1, remainingMin: getSwapBudget(tables, cards, replacedCard) };
	const [unseenCard] = selectBestCards(tables, date, omitCards(candidates, excludedCardIds), limits);
	const replacement = unseenCard ?? selectBestCards(tables, date, candidates, limits)[0];
	if (!replacement) return preview;
	return {
		date,
		cardIds: cards.map(card => (card === replacedCard ? replacement.id : card.id)),
		pinnedCardIds: preview.pinnedCardIds.filter(id => id !== cardId),
		excludedCardIds: unseenCard ? [...excludedCardIds, cardId] : [cardId],
	};
}

/** Adds the card `cardId`. In a full hand it replaces the lowest-scoring card, an unpinned one if there is any. */
export function pinPreviewCard(tables: Tables, preview: HandPreview, cardId: string): HandPreview {
	const cards = listPreviewCards(tables, preview);
	const cardIds = listIds(cards);
	const pinnedCardIds = [...preview.pinnedCardIds, cardId];
	if (cardIds.includes(cardId)) return { ...preview, cardIds, pinnedCardIds };
	if (cards.length < tables.settings.dealSize) return { ...preview, cardIds: [...cardIds, cardId], pinnedCardIds };

	const rankedCards = rankCards(tables, preview.date, cards);
	const replacedId = (omitCards(rankedCards, pinnedCardIds).at(-1) ?? rankedCards.at(-1))?.id;
	return {
		...preview,
		cardIds: cardIds.map(id => (id === replacedId ? cardId : id)),
		pinnedCardIds: pinnedCardIds.filter(id => id !== replacedId),
	};
}

/** Returns the cards planned or due on `date` that are not among the preview's `cards`, by time, untimed first. */
export function listUndealtPlans(tables: Tables, date: LocalDate, cards: readonly Card[]): Card[] {
	const plans = listDealCandidates(tables, date).filter(card => card.plannedDate === date || getDueDate(card) === date);
	return rankCards(tables, date, omitCards(plans, listIds(cards))).sort((first, second) =>
		compareHandTimes(first, second, date),
	);
}

/** Returns the pickable cards that are not among the preview's `cards`: the plans of `date`, then the rest by score. */
export function listPickChoices(tables: Tables, date: LocalDate, cards: readonly Card[]): Card[] {
	const plans = listUndealtPlans(tables, date, cards);
	const otherCards = omitCards(listPickableCards(tables, date), listIds([...cards, ...plans]));
	return [...plans, ...rankCards(tables, date, otherCards)];
}
