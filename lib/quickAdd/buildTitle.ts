import { HAN_PATTERN, maskSpans, PHRASE_MASK } from './createMatcher';
import { measureClosing, measureLeadIn, measureOpening } from './fillers';
import { normalizeText } from './normalizeText';
import type { TitleCut } from './phrase';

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

/** Returns `text` without `cuts`, the separators and conjunctions that they leave, and a leading "remind me to". */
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
