import { CHINESE_VERB } from './chinese/words';
import { HAN, PHRASE_MASK } from './createMatcher';
import { CLAUSE_END } from './english/words';
import type { Span, StandalonePosition } from './phrase';

const TEXT_START_PATTERN = new RegExp(`(?:^|[,;。、])[\\s${PHRASE_MASK}]*(?:remind me |提醒我|记得|我们?)?$`, 'i');
const CLAUSE_END_PATTERN = new RegExp(`^(?:${CLAUSE_END}|[。、]|${CHINESE_VERB}| [${HAN}])`, 'i');
const HAN_PATTERN = new RegExp(`[${HAN}]$`);

const DETERMINER_PATTERN = /\b(?:the|an?|my|our|your|his|their) $/i;
const TOPIC_PREFIX_PATTERN =
	/(?:\b(?:about|after|from|last|of|past|previous|since|than|to|until|till|yesterday|the) |昨天|昨晚|前天|去年|关于|[改推挪延调]迟?[到至成])$/i;

/** `maskedText` has every phrase masked, so a phrase next to a tag at the edge is at the edge too. */
export function isAtTextStart(maskedText: string, span: Span): boolean {
	return TEXT_START_PATTERN.test(maskedText.slice(0, span.start));
}

export function isAtClauseEnd(maskedText: string, span: Span, phraseText: string): boolean {
	const textAfter = maskedText.slice(span.end);
	// Chinese uses a space as punctuation.
	return CLAUSE_END_PATTERN.test(textAfter) || (textAfter.startsWith(' ') && HAN_PATTERN.test(phraseText));
}

export function isInPosition(maskedText: string, phrase: Span & { text: string; position?: StandalonePosition }) {
	const { position = 'anywhere' } = phrase;
	if (position === 'anywhere' || position === 'none') return position === 'anywhere';
	return isAtClauseEnd(maskedText, phrase, phrase.text) || (position === 'edge' && isAtTextStart(maskedText, phrase));
}

/** Returns whether the date at `span` describes something in the title: "notes from Monday", 订明天的机票. */
export function isDescriptive(maskedText: string, span: Span, hasClock: boolean): boolean {
	const textBefore = maskedText.slice(0, span.start);
	if (maskedText[span.end] === '的') return !(hasClock && isAtTextStart(maskedText, span));
	if (/\bfor $/i.test(textBefore)) return !hasClock;
	if (DETERMINER_PATTERN.test(textBefore) && !isAtClauseEnd(maskedText, span, '')) return true;
	return TOPIC_PREFIX_PATTERN.test(textBefore);
}
