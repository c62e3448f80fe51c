import { compareNullLast } from '@/lib/compare';
import { countLabels } from '@/lib/labels/cardLabels';
import { getLabelName, isSameName, isTag } from '@/lib/labels/editLabels';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { listAutomaticCandidates, listDealCandidates } from './candidates';
import { getBudgetCost, selectBestCards } from './selectBestCards';

export type DealFilter =
	{ kind: 'maxMinutes'; minutes: number } | { kind: 'tag'; tag: string } | { kind: 'leastRecentlyDealt' };

/** Returns the candidates that match `filter`. Naming a tag overrides its schedule. */
export function listFilteredCandidates(tables: Tables, today: LocalDate, filter: DealFilter): Card[] {
	switch (filter.kind) {
		case 'maxMinutes':
			return listAutomaticCandidates(tables, today).filter(card => getBudgetCost(card) <= filter.minutes);
		case 'tag':
			return listDealCandidates(tables, today).filter(card => card.tags.some(tag => isSameName(tag, filter.tag)));
		case 'leastRecentlyDealt':
			return listAutomaticCandidates(tables, today).filter(
				card => card.plannedDate === null && card.dueAt === null && card.ruleId === null,
			);
	}
}

/** Returns the one card to deal for `filter`, whatever the budget. */
export function findFilteredCard(tables: Tables, today: LocalDate, filter: DealFilter): Card | undefined {
	const cards = listFilteredCandidates(tables, today, filter);
	if (filter.kind !== 'leastRecentlyDealt') {
		return selectBestCards(tables, today, cards, { cardCount: 1, remainingMin: Infinity })[0];
	}
	// A card that was never dealt has been waiting since its creation. An instant sorts after its own date.
	const getWaitStart = (card: Card) => card.lastDealtDate ?? card.createdAt;
	return cards.sort((first, second) => compareNullLast(getWaitStart(first), getWaitStart(second)))[0];
}

/** Returns the tags of the candidates, most used first. */
export function listCandidateTags(tables: Tables, today: LocalDate): string[] {
	const labels = countLabels(listDealCandidates(tables, today)).map(({ label }) => label);
	return labels.filter(isTag).map(getLabelName);
}
