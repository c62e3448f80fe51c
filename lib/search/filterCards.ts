import { buildSearchText } from '@/lib/cards/buildSearchText';
import type { Card } from '@/types/card';

// Cards are immutable, so each one's text is lower-cased once and not on every keystroke.
const searchTextCache = new WeakMap<Card, string>();

function getSearchText(card: Card): string {
	let searchText = searchTextCache.get(card);
	if (searchText === undefined) {
		searchText = buildSearchText(card);
		searchTextCache.set(card, searchText);
	}
	return searchText;
}

/** Returns the cards whose title, notes, tags and people together contain all of the lower-case `words`. */
export function filterCards(cards: readonly Card[], words: readonly string[]): Card[] {
	return cards.filter(card => words.every(word => getSearchText(card).includes(word)));
}

/** Returns the words that the title of `card` does not contain. */
export function listWordsOutsideTitle(card: Card, words: readonly string[]): string[] {
	const title = card.title.toLowerCase();
	return words.filter(word => !title.includes(word));
}

/** Moves the cards that match by title alone to the front. */
export function rankCards(cards: readonly Card[], words: readonly string[]): Card[] {
	const titleMatches: Card[] = [];
	const otherMatches: Card[] = [];
	for (const card of cards) (listWordsOutsideTitle(card, words).length === 0 ? titleMatches : otherMatches).push(card);
	return [...titleMatches, ...otherMatches];
}
