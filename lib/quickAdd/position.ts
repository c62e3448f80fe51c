import { CHINESE_COVERB, CHINESE_TASK_VERB, CHINESE_VERB } from './chinese/words';
import { HAN, PHRASE_MASK } from './createMatcher';
import { CLAUSE_END, TASK_VERB } from './english/words';
import type { ScheduleParts, Span, StandalonePosition } from './phrase';

// These functions take the text with every phrase masked, so a phrase next to a tag at the edge is at the edge too.

const CLAUSE_START_PATTERN = new RegExp(`(?:^|[,;。、])[\\s${PHRASE_MASK}]*(?:remind me |提醒我|记得|我们?)?$`, 'i');
const CLAUSE_END_PATTERN = new RegExp(`^(?:${CLAUSE_END}|[。、]| [${HAN}])`, 'i');
const ENGLISH_VERB_PATTERN = new RegExp(`^ ${TASK_VERB}\\b`, 'i');
const CHINESE_VERB_PATTERN = new RegExp(`^${CHINESE_VERB}`);
const HAN_END_PATTERN = new RegExp(`[${HAN}]$`);

const CHINESE_MAIN_VERB = `(?:^|[\\s,;。${PHRASE_MASK}])(?!${CHINESE_COVERB}(?<![上下]))${CHINESE_TASK_VERB}`;
const AFTER_MAIN_VERB_PATTERN = new RegExp(`${CHINESE_MAIN_VERB}[${HAN}]*$`);
const DIRECTLY_AFTER_MAIN_VERB_PATTERN = new RegExp(`${CHINESE_MAIN_VERB}(?:一?下|好|[看问查聊想])?$`);

const DETERMINER_PATTERN = /\b(?:the|an?|my|our|your|his|their) $/i;
const TOPIC_PREFIX_PATTERN =
	/(?:\b(?:(?<!what |how )about|dated|was|were|my|your|our|their|after|from|last|not|of|past|previous|re:?|since|than|to|until|till|yesterday|the) |昨天|昨晚|前天|去年|关于|不是|[把给为]|[改推挪延调移]迟?期?[到至成为])$/i;
/** Both ends of "move it from Monday to Friday" are its topic. */
const MOVE_PATTERN = /\b(?:move|reschedul|push|change|postpone|switch|swap|extend|bump)\w* (?!(?:house|out|in|day)\b)/i;
const MOVED_FROM_PATTERN = /^ ?(?:[改推挪延调移换]迟?期?|提前)[到至成为]/;
const REPORTED_CLAUSE_PATTERN = /\b(?:that|if|whether|because) [^.,;]*\w[^.,;]*$/i;
/** A question or a message to pass on has its own days: "ask if we can meet at 3". */
const MESSAGE_PATTERN =
	/\b(?:(?:ask|find out)\b[^.,;]* (?:if|whether|what|when)|(?:check|see|confirm) (?:if|whether)[^.,;]* (?:is|are|can)|(?:tell \w+|let \w+ know) (?:that|I|we|he|she|they))\b[^.,;]*$|(?:告诉|通知(?=.)|[跟和].{1,4}说)[\u3400-\u9FFF]*$/i;
const SUBORDINATE_PATTERN =
	/\b(?:to|about|that|if|whether|for|re|because|so|since|is|are|it's)\b|说|问|确认|告诉|通知|[订约买把]|因为/i;

function isAtClauseStart(maskedText: string, span: Span): boolean {
	return CLAUSE_START_PATTERN.test(maskedText.slice(0, span.start));
}

function isAtClauseEnd(maskedText: string, span: Span): boolean {
	return CLAUSE_END_PATTERN.test(maskedText.slice(span.end));
}

function isBeforeMainVerb(maskedText: string, span: Span): boolean {
	const textAfter = maskedText.slice(span.end);
	if (ENGLISH_VERB_PATTERN.test(textAfter)) return isAtClauseStart(maskedText, span);
	return CHINESE_VERB_PATTERN.test(textAfter) && !AFTER_MAIN_VERB_PATTERN.test(maskedText.slice(0, span.start));
}

export function isInPosition(maskedText: string, phrase: Span & { text: string; position?: StandalonePosition }) {
	const { position = 'anywhere' } = phrase;
	if (position === 'anywhere' || position === 'none') return position === 'anywhere';
	if (position === 'clauseStart') return isAtClauseStart(maskedText, phrase) && isBeforeMainVerb(maskedText, phrase);
	// Chinese uses a space as punctuation.
	if (maskedText[phrase.end] === ' ' && HAN_END_PATTERN.test(phrase.text)) return true;
	if (position === 'edge' && isAtClauseStart(maskedText, phrase)) return true;
	return isAtClauseEnd(maskedText, phrase) || isBeforeMainVerb(maskedText, phrase);
}

/** Returns whether the date at `span` describes something in the title: "notes from Monday", 订明天的机票. */
export function isDescriptive(maskedText: string, span: Span, { clock, endDate, endClock }: ScheduleParts): boolean {
	const textBefore = maskedText.slice(0, span.start);
	if (MOVED_FROM_PATTERN.test(maskedText.slice(span.end))) return true;
	if (maskedText[span.end] === '的') return !(clock && isAtClauseStart(maskedText, span));
	if (/\bfor $/i.test(textBefore) || ((endDate ?? endClock) && MOVE_PATTERN.test(textBefore))) return true;
	const startsNounPhrase = DETERMINER_PATTERN.test(textBefore) || DIRECTLY_AFTER_MAIN_VERB_PATTERN.test(textBefore);
	return (startsNounPhrase && !isAtClauseEnd(maskedText, span)) || TOPIC_PREFIX_PATTERN.test(textBefore);
}

export function isInMessage(maskedText: string, span: Span): boolean {
	return MESSAGE_PATTERN.test(maskedText.slice(0, span.start));
}

/** Returns whether `text` opens a clause whose days and times are not those of the task: "tell Ann that", "if". */
export function isReportedClause(text: string): boolean {
	return REPORTED_CLAUSE_PATTERN.test(text);
}

/** Returns whether `text` opens a clause that says what the task is about: "to confirm", 问. */
export function isSubordinate(text: string): boolean {
	return SUBORDINATE_PATTERN.test(text);
}
