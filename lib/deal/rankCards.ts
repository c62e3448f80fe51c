import { isOccurrence } from '@/lib/cards/cardState';
import { isInfrequentOccurrence } from '@/lib/cards/findCard';
import { compareNullLast } from '@/lib/compare';
import { findSeries } from '@/lib/series/listSeries';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { calculateScore } from './score';

/** A card with the values that order it in the deal of one date. */
export interface RankedCard {
	card: Card;
	score: number;
	/** A daily or weekly occurrence with a planned time. It has the banner and a reminder, so it loses every tie. */
	isTimedRoutine: boolean;
	/** A one-off card or an infrequent occurrence that is planned for the date or earlier. */
	isPlanned: boolean;
	/** Empty for a card that was never dealt. An occurrence that was not dealt itself has the date of its series. */
	lastDealtDate: LocalDate;
}

export function createRankedCard(tables: Tables, date: LocalDate, card: Card): RankedCard {
	const isRoutine = isOccurrence(card) && !isInfrequentOccurrence(tables, card);
	const template = isRoutine ? findSeries(tables, date, card)?.template : undefined;
	return {
		card,
		score: calculateScore(card, date, tables.settings.decayOn).total,
		isTimedRoutine: isRoutine && card.plannedTime !== null,
		isPlanned: !isRoutine && card.plannedDate !== null && card.plannedDate <= date,
		lastDealtDate: card.lastDealtDate ?? template?.lastDealtDate ?? '',
	};
}

/** Orders cards as the deal takes them: by score, then by the tie-breaks. */
export function compareRankedCards(first: RankedCard, second: RankedCard): number {
	return (
		second.score - first.score ||
		Number(first.isTimedRoutine) - Number(second.isTimedRoutine) ||
		compareNullLast(first.card.dueAt, second.card.dueAt) ||
		Number(second.isPlanned) - Number(first.isPlanned) ||
		compareNullLast(first.lastDealtDate, second.lastDealtDate) ||
		compareNullLast(first.card.createdAt, second.card.createdAt) ||
		compareNullLast(first.card.id, second.card.id)
	);
}

/** Returns `cards` in the order in which the deal of `date` would take them. */
export function rankCards(tables: Tables, date: LocalDate, cards: readonly Card[]): Card[] {
	return cards
		.map(card => createRankedCard(tables, date, card))
		.sort(compareRankedCards)
		.map(({ card }) => card);
}
