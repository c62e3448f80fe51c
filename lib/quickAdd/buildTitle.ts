import { HAN_PATTERN, PHRASE_MASK } from './createMatcher';
import type { Span } from './phrase';

const REQUEST_PREFIX_PATTERN =
	/^(?:(?:please |can you )?(?:remind me|set a reminder|add a reminder)(?: to| about| that| of|[,:])? |(?:请|记得|麻烦)?提醒(?:一下我|我一下|我(?![们的爸妈哥姐弟妹家])|一下(?=[\s,，]))[\s,，:：]*)(?=\S)/i;

const SEPARATOR = String.raw`[\s,，、;；:：~–—]|-(?=\s)`;
const REMOVED = String.raw`(?:[(（[]\s*${PHRASE_MASK}[${PHRASE_MASK}\s,，]*[)）\]]|${PHRASE_MASK}+[)）]?的?)`;
/** One or more removed spans with the separators around them, and a full stop that they leave at the end. */
const GAP_PATTERN = new RegExp(`(?:${SEPARATOR})*(?:${REMOVED}(?:${SEPARATOR})*)+(?:[.。]$)?`, 'g');

function getGapReplacement(gap: string, previousCharacter = '', nextCharacter = ''): string {
	const isBeforePunctuation = /[.!?。！？)）]/.test(nextCharacter) && !/\s$/.test(gap);
	if (!previousCharacter || !nextCharacter || isBeforePunctuation) return '';
	const comma = /[,，;；]/.exec(gap)?.[0];
	if (comma) return /[,;]/.test(comma) ? `${comma} ` : comma;
	return /\s/.test(gap) || !HAN_PATTERN.test(previousCharacter + nextCharacter) ? ' ' : '';
}

/** Returns `text` without `spans`, the separators that they leave, and a leading "remind me to". */
export function buildTitle(text: string, spans: Span[]): string {
	const characters = text.replaceAll(PHRASE_MASK, ' ').split('');
	for (const { start, end } of spans) characters.fill(PHRASE_MASK, start, end);
	const maskedText = characters.join('');
	return maskedText
		.replace(GAP_PATTERN, (gap, index: number) =>
			getGapReplacement(gap, maskedText[index - 1], maskedText[index + gap.length]),
		)
		.trim()
		.replace(REQUEST_PREFIX_PATTERN, '');
}
