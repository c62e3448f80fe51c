import { isTemplate } from '@/lib/cards/cardState';
import type { Draft } from '@/lib/tables/Draft';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { getBudgetCost } from './pickCards';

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
	// A hand reused after flying west can hold cards that were burned or became templates since.
	const openCards = cards.filter(card => card.status === 'open' && !isTemplate(card));
	const doneCards = cards.filter(card => card.status === 'done');
	const usedMin = [...openCards, ...doneCards].reduce((total, card) => total + getBudgetCost(card), 0);
	return { isDealt: tables.hands.has(today), openCards, doneCards, usedMin };
});

export function setHandCardIds(draft: Draft, cardIds: string[]): void {
	const { planningDate: date, instant } = draft.now;
	draft.set('hands', date, { date, dealtAt: draft.tables.hands.get(date)?.dealtAt ?? instant, cardIds });
}

export function removeFromHand(draft: Draft, cardId: string): void {
	const cardIds = getHandCardIds(draft.tables, draft.now.planningDate);
	if (!cardIds.includes(cardId)) return;
	setHandCardIds(
		draft,
		cardIds.filter(id => id !== cardId),
	);
}
