import type { Card } from '@/types/card';

import { foldText } from './foldText';

const MASK_COUNT = 4;
/** SQLite stores an integer below 2^47 in six bytes, and a JavaScript number holds it exactly. */
const BITS_PER_MASK = 47;
const BIT_COUNT = MASK_COUNT * BITS_PER_MASK;
const FULL_MASKS: number[] = Array(MASK_COUNT).fill(2 ** BITS_PER_MASK - 1);
/** A longer text would set nearly every bit, so its masks are not computed. */
const MAX_MASKED_LENGTH = 1000;

/** The first mask has a bit for each of these, and bit 0 for the rest of ASCII. The other masks hold hashed keys. */
const EXACT_CHARACTERS = "abcdefghijklmnopqrstuvwxyz0123456789#@.,:/-' \n";
const ASCII_BIT_INDEXES = Uint8Array.from(
	{ length: 128 },
	(_, code) => EXACT_CHARACTERS.indexOf(String.fromCharCode(code)) + 1,
);

const TOKEN_PATTERN = /[\p{L}\p{N}]+|\S/gu;

export type SearchableFields = Pick<Card, 'title' | 'notes' | 'tags' | 'people' | 'delegatedTo'>;

/** What the database stores so that it can search a card without a second copy of its notes. */
export interface SearchIndexEntry {
	/** The folded title and labels, and those folded tokens of the notes that SQL's `LIKE` would not find in them. */
	searchText: string;
	masks: number[];
}

/** Splits `text` into runs of letters and digits, and single other characters. */
export function listTokens(text: string): string[] {
	return text.match(TOKEN_PATTERN) ?? [];
}

/** Returns the folded title, tags and people of `card`. */
export function foldHeading({ title, tags, people, delegatedTo }: SearchableFields): string {
	const names = delegatedTo === null ? people : [...people, delegatedTo];
	return foldText([title, ...tags.map(tag => `#${tag}`), ...names.map(name => `@${name}`)].join('\n'));
}

/** Returns a bit outside the first mask, by Fibonacci hashing. */
function hashToBitIndex(key: number): number {
	return BITS_PER_MASK + ((Math.imul(key, 0x9e3779b1) >>> 12) % (BIT_COUNT - BITS_PER_MASK));
}

/**
 * Returns a Bloom filter of the characters and pairs of adjacent characters in `texts`.
 * A text can contain a word only if its masks have every bit of the word's masks.
 */
export function createMasks(texts: readonly string[]): number[] {
	const bits = new Uint8Array(BIT_COUNT);
	for (const text of texts) {
		let previousCode = 0;
		for (let index = 0; index < text.length; index++) {
			const code = text.charCodeAt(index);
			if (code < ASCII_BIT_INDEXES.length) {
				bits[ASCII_BIT_INDEXES[code] ?? 0] = 1;
			} else {
				// A Chinese word is one or two characters long, so each character sets two bits.
				bits[hashToBitIndex(code)] = 1;
				bits[hashToBitIndex(code * code)] = 1;
			}
			if (index > 0) bits[hashToBitIndex((previousCode << 16) | code)] = 1;
			previousCode = code;
		}
	}
	const masks: number[] = [];
	for (let startIndex = 0; startIndex < BIT_COUNT; startIndex += BITS_PER_MASK) {
		let mask = 0;
		for (let index = startIndex; index < startIndex + BITS_PER_MASK; index++) mask = mask * 2 + (bits[index] ?? 0);
		masks.push(mask);
	}
	return masks;
}

/** `LIKE` ignores the case of ASCII letters and nothing else. */
function listTokensChangedByFolding(notes: string, foldedNotes: string): string[] {
	const asciiLowerCaseNotes = notes.replace(/[A-Z]+/g, letters => letters.toLowerCase());
	if (asciiLowerCaseNotes === foldedNotes) return [];
	const unchangedTokens = new Set(listTokens(asciiLowerCaseNotes));
	return [...new Set(listTokens(foldedNotes))].filter(token => !unchangedTokens.has(token));
}

export function buildSearchIndexEntry(card: SearchableFields): SearchIndexEntry {
	const heading = foldHeading(card);
	const foldedNotes = foldText(card.notes);
	return {
		searchText: [heading, ...listTokensChangedByFolding(card.notes, foldedNotes)].join('\n'),
		masks: foldedNotes.length > MAX_MASKED_LENGTH ? FULL_MASKS : createMasks([heading, foldedNotes]),
	};
}
