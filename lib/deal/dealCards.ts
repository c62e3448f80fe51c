import { saveCard } from '@/lib/cards/writeCard';
import { isClosedAt } from '@/lib/dates/localTime';
import type { Draft } from '@/lib/tables/Draft';
import type { Card } from '@/types/card';

import { getRemainingBudget, listDealCandidates } from './candidates';
import { getHandCardIds, setHandCardIds } from './hand';
import { type DealLimits, pickCards } from './pickCards';

export function isClosed({ now, tables }: Draft): boolean {
	return isClosedAt(now.time, tables.settings);
}

/** Appends `cards` to today's hand, creating the hand if needed. */
export function appendToHand(draft: Draft, cards: Card[]): void {
	const today = draft.now.planningDate;
	for (const card of cards) saveCard(draft, card, { lastDealtDate: today });
	setHandCardIds(draft, [...new Set([...getHandCardIds(draft.tables, today), ...cards.map(card => card.id)])]);
}

/** Deals up to the deal size within the remaining budget, unless `limits` says otherwise. Returns the card count. */
export function dealCards(draft: Draft, limits?: DealLimits): number {
	const { tables, now } = draft;
	const { dealSize, decayOn } = tables.settings;
	const dealLimits = limits ?? { cardCount: dealSize, remainingMin: getRemainingBudget(tables, now.planningDate) };
	const cards = pickCards(listDealCandidates(tables, now.planningDate), now.planningDate, decayOn, dealLimits);
	appendToHand(draft, cards);
	return cards.length;
}

/** Deals the date's one automatic hand, unless it exists or it is past closing time. */
export function dealDailyHand(draft: Draft): void {
	if (!draft.tables.hands.has(draft.now.planningDate) && !isClosed(draft)) dealCards(draft);
}
