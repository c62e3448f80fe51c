import { isDeferred, isTemplate } from '@/lib/cards/cardState';
import { compareNullLast } from '@/lib/compare';
import type { Draft } from '@/lib/tables/Draft';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { sumBudgetCosts } from './selectBestCards';

export interface HandSummary {
	/** False until the first foreground launch of the date before closing time. */
	isDealt: boolean;
	/** The top card first. */
	openCards: Card[];
	doneCards: Card[];
	/** The minutes of every card in the hand, open or done. */
	usedMin: number;
}

export function getHandCardIds(tables: Tables, date: LocalDate): string[] {
	return tables.hands.get(date)?.cardIds ?? [];
}

export const summarizeHand = memoizeSelector((tables, today): HandSummary => {
	const cards = getHandCardIds(tables, today).flatMap(cardId => tables.cards.get(cardId) ?? []);
	// A hand reused after a westward change of time zone can hold cards that were burned or became templates since.
	const openCards = cards.filter(card => card.status === 'open' && !isTemplate(card));
	const doneCards = cards.filter(card => card.status === 'done');
	const usedMin = sumBudgetCosts([...openCards, ...doneCards]);
	return { isDealt: tables.hands.has(today), openCards, doneCards, usedMin };
});

/** Returns the cards in memory that were in the hand of `today` at any time, also those that have left it. */
export const listDealtCards = memoizeSelector((tables, today): readonly Card[] =>
	Array.from(tables.cards.values()).filter(card => card.lastDealtDate === today && !isTemplate(card)),
);

/** Returns the time at which `card` is planned on `date`. A time on another date does not count. */
export function getTimeOn(card: Card, date: LocalDate): LocalTime | null {
	return card.plannedDate === date ? card.plannedTime : null;
}

/** Orders the hand of `date`: untimed cards first, then timed ones by time. */
export function compareHandTimes(first: Card, second: Card, date: LocalDate): number {
	return compareNullLast(getTimeOn(first, date) ?? '', getTimeOn(second, date) ?? '');
}

export function setHandCardIds(draft: Draft, cardIds: string[]): void {
	const { planningDate: date, instant } = draft.now;
	draft.set('hands', date, { date, dealtAt: draft.tables.hands.get(date)?.dealtAt ?? instant, cardIds });
}

/** Inserts a stored `card` after the last open card that is not timed later. The other cards keep their order. */
export function insertIntoHand(draft: Draft, card: Card): void {
	const today = draft.now.planningDate;
	const cardIds = getHandCardIds(draft.tables, today);
	if (cardIds.includes(card.id)) return;

	const previousIndex = cardIds.findLastIndex(cardId => {
		const handCard = draft.tables.cards.get(cardId);
		return handCard?.status === 'open' && compareHandTimes(handCard, card, today) <= 0;
	});
	setHandCardIds(draft, [...cardIds.slice(0, previousIndex + 1), card.id, ...cardIds.slice(previousIndex + 1)]);
}

export function removeFromHand(draft: Draft, cardId: string): void {
	const cardIds = getHandCardIds(draft.tables, draft.now.planningDate);
	if (!cardIds.includes(cardId)) return;
	setHandCardIds(
		draft,
		cardIds.filter(id => id !== cardId),
	);
}

/** Returns `card`, as just saved, to the hand if it was dealt today and is no longer burned, snoozed or planned later. */
export function restoreToHand(draft: Draft, card: Card): void {
	const today = draft.now.planningDate;
	if (card.lastDealtDate !== today || card.status === 'burned' || isTemplate(card)) return;
	if (!isDeferred(card, today)) insertIntoHand(draft, card);
}

/** Does nothing if `cardId` is not in the hand or is already the open card at that `end`. */
export function moveWithinHand(draft: Draft, cardId: string, end: 'top' | 'bottom'): void {
	const today = draft.now.planningDate;
	const cardIds = getHandCardIds(draft.tables, today);
	const endCard = summarizeHand(draft.tables, today).openCards.at(end === 'top' ? 0 : -1);
	if (!cardIds.includes(cardId) || endCard?.id === cardId) return;

	const otherIds = cardIds.filter(id => id !== cardId);
	setHandCardIds(draft, end === 'top' ? [cardId, ...otherIds] : [...otherIds, cardId]);
}

/** Takes `card`, as just saved, out of the hand or returns it there, as its status, snooze and plan require. */
export function syncHandMembership(draft: Draft, card: Card): Card {
	const today = draft.now.planningDate;
	const isOpenAndDeferred = card.status === 'open' && isDeferred(card, today);
	if (card.status === 'burned' || isOpenAndDeferred) removeFromHand(draft, card.id);
	else restoreToHand(draft, card);
	return card;
}
