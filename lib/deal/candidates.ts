import { isPlannedLater, isSnoozed } from '@/lib/cards/cardState';
import { getDueDate } from '@/lib/cards/deadline';
import { toLabelKey } from '@/lib/cards/normalizeCardFields';
import { getIsoWeekday } from '@/lib/dates/localDate';
import { listOpenCards, listStoredOpenCards } from '@/lib/deck/listOpenCards';
import { listSeries } from '@/lib/series/listSeries';
import { listSupersededOccurrences } from '@/lib/series/supersededOccurrences';
import { findCurrentVirtualOccurrence } from '@/lib/series/virtualOccurrences';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { getHandCardIds, summarizeHand } from './hand';
import { getBudgetCost } from './selectBestCards';

/** Whether "Deal more" can deal, or the reason why it cannot. */
export type DealAvailability =
	| 'available'
	| 'closed'
	| 'deckEmpty'
	| 'allSnoozed'
	| 'allPlannedLater'
	| 'allSnoozedOrPlannedLater'
	| 'outsideTagSchedule'
	| 'budgetSpent';

/** Returns the open, unsnoozed cards outside the hand, without the occurrences that are still to come. */
export const listCardsOutsideHand = memoizeSelector((tables, today): readonly Card[] => {
	const handCardIds = new Set(getHandCardIds(tables, today));
	const storedCards = listStoredOpenCards(tables, today).filter(
		card => !isSnoozed(card, today) && !handCardIds.has(card.id),
	);
	return storedCards.concat(
		listSeries(tables, today).flatMap(series => findCurrentVirtualOccurrence(tables, series) ?? []),
	);
});

/** Returns the cards that can be dealt on `date`, which may be ahead. Occurrences that have lapsed by then cannot. */
export const listDealCandidates = memoizeSelector((tables, date): readonly Card[] => {
	const lapsedCards = new Set<Card>(listSupersededOccurrences(tables, date));
	return listCardsOutsideHand(tables, date).filter(card => !isPlannedLater(card, date) && !lapsedCards.has(card));
});

/** Drops the `cards` with a tag whose schedule excludes `date`, unless they are planned for it or due by it. */
export function filterByTagSchedules(tables: Tables, date: LocalDate, cards: readonly Card[]): readonly Card[] {
	const weekday = getIsoWeekday(date);
	const excludedTags = tables.settings.tagSchedules
		.filter(schedule => !schedule.weekdays.includes(weekday))
		.map(schedule => toLabelKey(schedule.tag));
	if (excludedTags.length === 0) return cards;

	return cards.filter(card => {
		const dueDate = getDueDate(card);
		const isExempt = card.plannedDate === date || (dueDate !== null && dueDate <= date);
		return isExempt || !card.tags.some(tag => excludedTags.includes(toLabelKey(tag)));
	});
}

/** Returns the candidates that a deal may take without the user naming them. */
export const listAutomaticCandidates = memoizeSelector((tables, today) =>
	filterByTagSchedules(tables, today, listDealCandidates(tables, today)),
);

/** Returns `Infinity` without a budget, and a negative number when the hand exceeds it. */
export function getRemainingBudget(tables: Tables, today: LocalDate): number {
	return (tables.settings.budgetMin ?? Infinity) - summarizeHand(tables, today).usedMin;
}

function getNoCandidateReason(tables: Tables, today: LocalDate): DealAvailability {
	const handCardIds = getHandCardIds(tables, today);
	const otherCards = listOpenCards(tables, today).filter(card => !handCardIds.includes(card.id));
	const snoozedCount = otherCards.filter(card => isSnoozed(card, today)).length;
	if (otherCards.length === 0) return 'deckEmpty';
	if (snoozedCount === otherCards.length) return 'allSnoozed';
	return snoozedCount === 0 ? 'allPlannedLater' : 'allSnoozedOrPlannedLater';
}

export function getDealAvailability(tables: Tables, today: LocalDate, isClosed: boolean): DealAvailability {
	if (isClosed) return 'closed';
	if (listDealCandidates(tables, today).length === 0) return getNoCandidateReason(tables, today);
	const candidates = listAutomaticCandidates(tables, today);
	if (candidates.length === 0) return 'outsideTagSchedule';
	const remainingMin = getRemainingBudget(tables, today);
	return candidates.some(card => getBudgetCost(card) <= remainingMin) ? 'available' : 'budgetSpent';
}
