import { MAX_TITLE_LENGTH } from '@/config/limits';
import { removeListMarker } from '@/lib/cards/normalizeCardFields';

import { HAN_PATTERN, maskSpans, PHRASE_MASK } from './createMatcher';
import { measureClosing, measureLeadIn, measureOpening } from './fillers';
import { normalizeText } from './normalizeText';
import type { TitleCut } from './phrase';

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

const SYMBOL_MASK = '\uE003';

const SEPARATOR = String.raw`[\s,，、;；:：~–—|·⋅•・‧]|-(?=\s|${PHRASE_MASK})|(?<=${PHRASE_MASK})-`;
const REMOVED = String.raw`(?:[(（[【]\s*${PHRASE_MASK}[${PHRASE_MASK}\s,，]*[)）\]】]|${PHRASE_MASK}+的?)`;
/** One or more removed spans with the separators around them, and a full stop that they leave at the end. */
const GAP_PATTERN = new RegExp(`(?:${SEPARATOR})*(?:${REMOVED}(?:${SEPARATOR})*)+(?:[.。]$)?`, 'g');
/** A conjunction that only removed spans separate from the start or the end of the text. */
const DANGLING_CONNECTIVE_PATTERN = new RegExp(
	String.raw`(?<=^[\s,]*${PHRASE_MASK}[\s,${PHRASE_MASK}]*)(?:and|but|&)(?= )|(?:\b(?:and|but)|&)(?=[\s,]*${PHRASE_MASK}[\s,.${PHRASE_MASK}]*$)`,
	'gi',
);

function getGapReplacement(gap: string, previousCharacter = '', nextCharacter = ''): string {
	const isBeforePunctuation = /[.!?。！？)）]/.test(nextCharacter) && !/\s$/.test(gap);
	if (!previousCharacter || !nextCharacter || isBeforePunctuation || /[(（]/.test(previousCharacter)) return '';
	const mark = /[,，;；:：]| [-–—] /.exec(gap)?.[0];
	if (mark) return /[,;:]/.test(mark) ? `${mark} ` : mark;
	return /\s/.test(gap) || !HAN_PATTERN.test(previousCharacter + nextCharacter) ? ' ' : '';
}

/** Returns `text` without `cuts`, the separators and conjunctions that they leave, and a lead-in such as "remind me to". */
export function buildTitle(text: string, cuts: TitleCut[], hasSchedule: boolean): string {
	const textWithoutSymbols = maskSpans(
		text.replace(/[\uE000-\uE00F]/g, ' '),
		cuts.filter(cut => cut.isInWord),
		SYMBOL_MASK,
	);
	const maskedSentence = maskSpans(
		textWithoutSymbols,
		cuts.filter(cut => !cut.isInWord),
		PHRASE_MASK,
	)
		.replaceAll(SYMBOL_MASK, '')
		.replace(DANGLING_CONNECTIVE_PATTERN, PHRASE_MASK);
	const openingLength = hasSchedule
		? measureOpening(maskedSentence.split(PHRASE_MASK).map(normalizeText).join(PHRASE_MASK))
		: 0;
	const maskedText = maskedSentence.slice(openingLength);
	const title = maskedText
		.replace(GAP_PATTERN, (gap, index: number) =>
			getGapReplacement(gap, maskedText[index - 1], maskedText[index + gap.length]),
		)
		.replace(/^[.?。？]\s+/, '')
		.trim();
	const task = title.slice(measureLeadIn(normalizeText(title), hasSchedule));
	return hasSchedule ? task.slice(0, task.length - measureClosing(normalizeText(task))) : task;
}
