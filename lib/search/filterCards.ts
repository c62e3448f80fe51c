import type { Card } from '@/types/card';

import { foldText } from './foldText';
import { foldHeading } from './searchIndex';

interface FoldedCard {
	title: string;
	/** The title, the labels and the notes. */
	text: string;
}

/** The texts of many cards as one string, in which `indexOf` passes over the cards that lack a word. */
interface FoldedCardList {
	text: string;
	entries: { card: Card; cardText: string; endIndex: number }[];
}

// Cards and their lists are immutable, so each is folded once and not on every keystroke.
const foldedCards = new WeakMap<Card, FoldedCard>();
const foldedCardLists = new WeakMap<readonly Card[], FoldedCardList>();

function foldCard(card: Card): FoldedCard {
	let foldedCard = foldedCards.get(card);
	if (foldedCard === undefined) {
		foldedCard = { title: foldText(card.title), text: `${foldHeading(card)}\n${foldText(card.notes)}` };
		foldedCards.set(card, foldedCard);
	}
	return foldedCard;
}

function foldCardList(cards: readonly Card[]): FoldedCardList {
	let list = foldedCardLists.get(cards);
	if (list === undefined) {
		let endIndex = 0;
		const entries = cards.map(card => {
			const cardText = foldCard(card).text;
			endIndex += cardText.length + 1;
			return { card, cardText, endIndex };
		});
		// No word contains NUL, so none matches across two cards.
		list = { text: entries.map(entry => entry.cardText).join('\0'), entries };
		foldedCardLists.set(cards, list);
	}
	return list;
}

function containsAll(text: string, words: readonly string[]): boolean {
	for (const word of words) if (!text.includes(word)) return false;
	return true;
}

/** Returns the cards whose title, notes, tags and people together contain all of the folded `words`. */
export function filterCards(cards: readonly Card[], words: readonly string[]): Card[] {
	const [firstWord, ...otherWords] = words;
	if (firstWord === undefined) return [...cards];

	const { text, entries } = foldCardList(cards);
	const matches: Card[] = [];
	let matchIndex = text.indexOf(firstWord);
	for (const { card, cardText, endIndex } of entries) {
		if (matchIndex === -1) break;
		if (matchIndex >= endIndex) continue;
		if (containsAll(cardText, otherWords)) matches.push(card);
		matchIndex = text.indexOf(firstWord, endIndex);
	}
	return matches;
}

/** Returns the words that the title of `card` does not contain. */
export function listWordsOutsideTitle(card: Card, words: readonly string[]): string[] {
	const { title } = foldCard(card);
	return words.filter(word => !title.includes(word));
}

/** Moves the cards that match by title alone to the front. */
export function rankByTitleMatch(cards: readonly Card[], words: readonly string[]): Card[] {
	const titleMatches: Card[] = [];
	const otherMatches: Card[] = [];
	for (const card of cards) (containsAll(foldCard(card).title, words) ? titleMatches : otherMatches).push(card);
	return [...titleMatches, ...otherMatches];
}
