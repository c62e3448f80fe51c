import { cleanText } from '@/lib/cards/normalizeCardFields';

import { foldText } from './foldText';

const EXCERPT_LEAD_LENGTH = 12;
const EXCERPT_LENGTH = 120;

/** A quoted phrase, which may be a label or still lack its closing quote, or else a run without spaces. */
const WORD_PATTERN = /([#@]?)"([^"]*[^"\s][^"]*)"?|\S+/g;

const CHUNK_PATTERN = /[^]{1,200}/gu;
const CHARACTER_PATTERN = /[^]/gu;

export interface TextRun {
	text: string;
	isMatch: boolean;
}

/** Returns the folded words of `query`. A card must contain all of them. `@"Li Wei"` is the one word `@li wei`. */
export function parseSearchWords(query: string): string[] {
	const matches = [...foldText(cleanText(query)).matchAll(WORD_PATTERN)];
	return matches.map(([word, symbol, phrase]) => (phrase === undefined ? word : `${symbol}${phrase.trim()}`));
}

/** Longer words come first, so that a word cannot hide one that it starts. */
function createWordPattern(words: readonly string[]): RegExp {
	const longestFirst = [...words].sort((first, second) => second.length - first.length);
	return new RegExp(longestFirst.map(word => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')).join('|'), 'g');
}

/** Returns the index in `text` of the character that `foldText(text)` has at `foldedIndex`. */
function findSourceIndex(text: string, foldedIndex: number): number {
	let index = 0;
	let remainingLength = foldedIndex;
	// Long notes are passed a chunk at a time, and only the last chunk a character at a time.
	for (const partPattern of [CHUNK_PATTERN, CHARACTER_PATTERN]) {
		for (const [part] of text.slice(index).matchAll(partPattern)) {
			const { length } = foldText(part);
			if (length > remainingLength) break;
			remainingLength -= length;
			index += part.length;
		}
	}
	return index;
}

export function splitAtMatches(text: string, words: readonly string[]): TextRun[] {
	if (words.length === 0) return [{ text, isMatch: false }];
	const runs: TextRun[] = [];
	let previousEnd = 0;
	for (const match of foldText(text).matchAll(createWordPattern(words))) {
		const start = findSourceIndex(text, match.index);
		const end = findSourceIndex(text, match.index + match[0].length);
		runs.push(
			{ text: text.slice(previousEnd, start), isMatch: false },
			{ text: text.slice(start, end), isMatch: true },
		);
		previousEnd = end;
	}
	runs.push({ text: text.slice(previousEnd), isMatch: false });
	return runs.filter(run => run.text !== '');
}

/** Returns one line of `notes` from shortly before the first of `words`, or undefined if none occurs. */
export function createExcerpt(notes: string, words: readonly string[]): string | undefined {
	const foldedIndex = words.length === 0 ? -1 : foldText(notes).search(createWordPattern(words));
	if (foldedIndex === -1) return undefined;

	const matchIndex = findSourceIndex(notes, foldedIndex);
	const leadIndex = Math.max(0, matchIndex - EXCERPT_LEAD_LENGTH);
	const lead = notes.slice(leadIndex, matchIndex);
	// A cut can leave part of a word, or half of a surrogate pair, at either end.
	const prefix = leadIndex === 0 ? lead : `…${lead.replace(/^(\S*\s+|[\udc00-\udfff])/, '')}`;
	const remainder = notes.slice(matchIndex, matchIndex + EXCERPT_LENGTH).replace(/[\ud800-\udbff]$/, '');
	return `${prefix}${remainder}`.replace(/\s+/g, ' ').trim();
}
