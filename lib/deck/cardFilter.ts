import * as v from 'valibot';

import { countLabels, createLabel, type LabelCount, listCardLabels } from '@/lib/labels/cardLabels';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';

import { listDeckCards } from './listOpenCards';

/** Holds label keys, such as `#work` and `@lin`. A key is in at most one of the two lists. */
export interface CardFilter {
	/** Unless this is empty, a card must have at least one of these labels. */
	included: readonly string[];
	/** A card must have none of these labels. */
	excluded: readonly string[];
}

export type FilterMode = keyof CardFilter;

export const EMPTY_FILTER: CardFilter = { included: [], excluded: [] };

const FILTER_SCHEMA = v.object({ included: v.array(v.string()), excluded: v.array(v.string()) });

export function listFilterKeys({ included, excluded }: CardFilter): string[] {
	return [...included, ...excluded];
}

export function isFilterActive({ included, excluded }: CardFilter): boolean {
	return included.length > 0 || excluded.length > 0;
}

export function matchesFilter(card: Card, { included, excluded }: CardFilter): boolean {
	let isIncluded = included.length === 0;
	for (const { key } of listCardLabels(card)) {
		if (excluded.includes(key)) return false;
		isIncluded ||= included.includes(key);
	}
	return isIncluded;
}

/** Returns the cards that match `filter`, or `cards` itself when the filter is not active. */
export function applyFilter(cards: readonly Card[], filter: CardFilter): readonly Card[] {
	return isFilterActive(filter) ? cards.filter(card => matchesFilter(card, filter)) : cards;
}

export function getFilterMode(filter: CardFilter, key: string): FilterMode | null {
	if (filter.included.includes(key)) return 'included';
	return filter.excluded.includes(key) ? 'excluded' : null;
}

/** Returns `filter` with `key` in the list that `mode` names. A null `mode` removes the key. */
export function setFilterMode(filter: CardFilter, key: string, mode: FilterMode | null): CardFilter {
	const updateList = (listMode: FilterMode) => [
		...filter[listMode].filter(otherKey => otherKey !== key),
		...(listMode === mode ? [key] : []),
	];
	return { included: updateList('included'), excluded: updateList('excluded') };
}

/** Returns `filter` with `newLabel` in the mode of `label`. A null `newLabel` only removes `label`. */
export function replaceFilterLabel(filter: CardFilter, label: string, newLabel: string | null): CardFilter {
	const { key } = createLabel(label);
	const remainder = setFilterMode(filter, key, null);
	return newLabel === null
		? remainder
		: setFilterMode(remainder, createLabel(newLabel).key, getFilterMode(filter, key));
}

/** Returns the empty filter unless `json` is a serialized `CardFilter`. */
export function parseFilter(json: string | undefined): CardFilter {
	return parseJsonFlag(json, FILTER_SCHEMA) ?? EMPTY_FILTER;
}

/** Returns the labels of the cards in the Deck, most used first. */
export const countDeckLabels = memoizeSelector((tables, today) => countLabels(listDeckCards(tables, today)));

/** Returns `labelCounts` and, with a count of 0, each label of `filter` that it lacks. */
export function addFilterLabels(labelCounts: readonly LabelCount[], filter: CardFilter): LabelCount[] {
	const missingKeys = listFilterKeys(filter).filter(key => !labelCounts.some(count => count.key === key));
	return [...missingKeys.map(key => ({ ...createLabel(key), cardCount: 0 })), ...labelCounts];
}
