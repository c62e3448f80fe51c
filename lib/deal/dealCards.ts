import { saveCard } from '@/lib/cards/writeCard';
import { getLaterDate } from '@/lib/dates/localDate';
import { isClosedAt } from '@/lib/dates/localTime';
import { findSeries } from '@/lib/series/listSeries';
import type { Draft } from '@/lib/tables/Draft';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { filterByTagSchedules, getRemainingBudget, listAutomaticCandidates, listDealCandidates } from './candidates';
import { compareHandTimes, insertIntoHand, setHandCardIds } from './hand';
import { rankCards } from './rankCards';
import { type DealLimits, getRemainingMin, selectBestCards } from './selectBestCards';

export function isClosed({ now, tables }: Draft): boolean {
	return isClosedAt(now.time, tables.settings);
}

/** Adds `cards` to today's hand, untimed ones before timed ones, and creates the hand if needed. */
export function appendToHand(draft: Draft, cards: readonly Card[]): void {
	const today = draft.now.planningDate;
	// A template records when its series was last dealt, which later occurrences need for the tie-break.
	const templates = cards.flatMap(card => findSeries(draft.tables, today, card)?.template ?? []);
	for (const card of cards) insertIntoHand(draft, saveCard(draft, card, { lastDealtDate: today }));
	for (const template of templates) saveCard(draft, template, { lastDealtDate: today });
}

/** Adds `cards` to today's hand as the user's own choice. A pick for a later date is kept. */
export function pinToHand(draft: Draft, cards: readonly Card[]): void {
	const today = draft.now.planningDate;
	appendToHand(
		draft,
		cards.map(card => ({ ...card, pinnedDate: getLaterDate(today, card.pinnedDate) })),
	);
}

/** Deals up to the deal size within the remaining budget, unless `limits` says otherwise. Returns the card count. */
export function dealCards(draft: Draft, limits?: DealLimits): number {
	const { tables } = draft;
	const today = draft.now.planningDate;
	const defaultLimits = { cardCount: tables.settings.dealSize, remainingMin: getRemainingBudget(tables, today) };
	const cards = selectBestCards(tables, today, listAutomaticCandidates(tables, today), limits ?? defaultLimits);
	appendToHand(draft, cards);
	return cards.length;
}

/**
 * Returns the first deal of `date` in hand order. It takes the pinned candidates whatever the budget, then fills up to
 * `dealSize` by score.
 */
export function selectDeal(tables: Tables, date: LocalDate): Card[] {
	const candidates = listDealCandidates(tables, date);
	const pinnedCards = candidates.filter(card => card.pinnedDate === date);
	const otherCandidates = candidates.filter(card => card.pinnedDate !== date);
	const scoredCards = selectBestCards(tables, date, filterByTagSchedules(tables, date, otherCandidates), {
		cardCount: tables.settings.dealSize - pinnedCards.length,
		remainingMin: getRemainingMin(tables, pinnedCards),
	});
	return rankCards(tables, date, [...pinnedCards, ...scoredCards]).sort((first, second) =>
		compareHandTimes(first, second, date),
	);
}

/** Deals the date's one automatic hand, which may be empty, unless it exists or it is past closing time. */
export function dealDailyHand(draft: Draft): void {
	const today = draft.now.planningDate;
	if (draft.tables.hands.has(today) || isClosed(draft)) return;
	const cards = selectDeal(draft.tables, today);
	setHandCardIds(draft, []);
	appendToHand(draft, cards);
}
