import { MAX_TITLE_LENGTH } from '@/config/limits';
import { removeListMarker } from '@/lib/cards/normalizeCardFields';

/** Matches up to the end of the first sentence. A full stop after a short word may be an abbreviation. */
const FIRST_SENTENCE_PATTERN = /^.+?(?:[。！？]|(?:\S{4}\.|[^\s!][!?])(?=\s))/;

function truncateLine(line: string): string {
	const text = line.slice(0, MAX_TITLE_LENGTH);
	const sentence = FIRST_SENTENCE_PATTERN.exec(text)?.[0];
	// The cut drops a partial last word, or half of a surrogate pair.
	return sentence ?? `${text.slice(0, -1).replace(/\s\S{0,30}$|[\uD800-\uDBFF]$/, '')}…`;
}

/**
 * Returns the part of `text` from which the title is read, and the notes. Text over MAX_TITLE_LENGTH goes into the
 * notes whole; shorter text only from its second line.
 */
export function splitHeadline(text: string): { headline: string; notes: string } {
	const trimmedText = text.trim();
	const lineEnd = trimmedText.search(/[\r\n\u2028\u2029]|$/);
	const line = trimmedText.slice(0, lineEnd).trim();
	const firstLine = lineEnd < trimmedText.length ? removeListMarker(line) : line;
	return {
		headline: firstLine.length > MAX_TITLE_LENGTH ? truncateLine(firstLine) : firstLine,
		notes: trimmedText.length > MAX_TITLE_LENGTH ? trimmedText : trimmedText.slice(lineEnd).trim(),
	};
}
