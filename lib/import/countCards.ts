import { DEFAULT_SETTINGS } from '@/config/defaults';
import { isSnoozed, isTemplate } from '@/lib/cards/cardState';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { addRows, createEmptyTables } from '@/lib/tables/addRows';
import type { LocalDate } from '@/types/dates';
import type { CardCounts } from '@/types/import';
import type { RowSet } from '@/types/tables';

/** Counts the cards of `rows` as the Deck, Review and the list of deleted cards do. */
export function countCards({ cards, rules, exceptions }: RowSet, today: LocalDate): CardCounts {
	// Only a series needs the tables, to resolve its current occurrence.
	const seriesCards = cards.filter(card => card.ruleId !== null);
	const seriesTables = addRows(createEmptyTables(DEFAULT_SETTINGS), { cards: seriesCards, rules, exceptions });
	const openCards = cards
		.filter(card => card.status === 'open' && card.ruleId === null)
		.concat(listOpenCards(seriesTables, today));
	return {
		open: openCards.length,
		snoozed: openCards.filter(card => isSnoozed(card, today)).length,
		done: cards.filter(card => card.status === 'done' && !isTemplate(card)).length,
		burned: cards.filter(card => card.status === 'burned').length,
	};
}

export function getTotalCount({ open, done, burned }: CardCounts): number {
	return open + done + burned;
}
