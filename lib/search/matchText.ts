import { cleanText } from '@/lib/cards/normalizeCardFields';

const EXCERPT_LEAD_LENGTH = 12;
const EXCERPT_LENGTH = 120;

export interface TextRun {
	text: string;
	isMatch: boolean;
}

/** Returns the words of `query` in lower case. A card must contain all of them. */
export function parseSearchWords(query: string): string[] {
	return cleanText(query).toLowerCase().split(/\s+/).filter(Boolean);
}

/** The pattern captures one word. Longer words come first, so that a word cannot hide one that it starts. */
function createWordPattern(words: readonly string[]): RegExp {
	const longestFirst = [...words].sort((first, second) => second.length - first.length);
	return new RegExp(`(${longestFirst.map(word => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')).join('|')})`, 'i');
}

export function splitAtMatches(text: string, words: readonly string[]): TextRun[] {
	if (words.length === 0) return [{ text, isMatch: false }];
	// `split` puts each captured match at an odd index.
	const runs = text.split(createWordPattern(words)).map((run, index) => ({ text: run, isMatch: index % 2 === 1 }));
	return runs.filter(run => run.text !== '');
}

/** Returns one line of `notes` from shortly before the first of `words`, or undefined if none occurs. */
export function createExcerpt(notes: string, words: readonly string[]): string | undefined {
	const matchIndex = words.length === 0 ? -1 : notes.search(createWordPattern(words));
	if (matchIndex === -1) return undefined;

	const leadIndex = Math.max(0, matchIndex - EXCERPT_LEAD_LENGTH);
	const lead = notes.slice(leadIndex, matchIndex);
	// A cut can leave part of a word, or half of a surrogate pair, at either end.
	const prefix = leadIndex === 0 ? lead : `…${lead.replace(/^(\S*\s+|[\udc00-\udfff])/, '')}`;
	const remainder = notes.slice(matchIndex, matchIndex + EXCERPT_LENGTH).replace(/[\ud800-\udbff]$/, '');
	return `${prefix}${remainder}`.replace(/\s+/g, ' ').trim();
}
