import { createMoment } from '@/lib/dates/localTime';
import type { QuickAddOptions, QuickAddResult, QuickAddTokenKind } from '@/types/quickAdd';

import { LITERAL_MASK } from './createMatcher';
import { findPhrases } from './findPhrases';
import { normalizeText } from './normalizeText';
import type { ParseContext, Phrase, ResolvedToken } from './phrase';
import { readTokens } from './readTokens';
import { findPeriodHint } from './resolveTime';
import { buildTitle, splitHeadline } from './title';

const SCHEDULE_KINDS: QuickAddTokenKind[] = ['date', 'time', 'deadline', 'rule'];
/** A card cannot have these fields without one of the listed ones. */
const ANCHOR_KINDS: Partial<Record<QuickAddTokenKind, QuickAddTokenKind[]>> = {
	time: ['date'],
	rule: ['date'],
	reminder: ['date', 'deadline'],
};

/** Parsing these compiles the patterns of both languages, in steps from the most to the least commonly needed. */
export const WARM_UP_TEXTS = [
	'a',
	'call Sam on Friday',
	'call at 3',
	'gym every day 30m',
	'明天3点开会',
	'每天8:30跑步',
	'3点开会 1/2',
];

function maskLiteralText(headline: string, literalText = ''): string {
	// The headline of a long text ends before its literal text does.
	const literal = literalText.startsWith(headline.slice(0, -1)) ? headline : literalText;
	return normalizeText(literalText ? headline.replace(literal, LITERAL_MASK.repeat(literal.length)) : headline);
}

function swapClock(phrase: Phrase, swappedPhrases: readonly string[] = []): Phrase {
	if (phrase.kind !== 'schedule' || !phrase.clock || !swappedPhrases.includes(phrase.text)) return phrase;
	return { ...phrase, clock: { ...phrase.clock, isSwapped: true } };
}

/**
 * Returns `tokens` without the removed ones, and the others unchanged. A removed token gives way to the one of its
 * kind in `fallbackTokens`, which were read without the removed phrases.
 */
function applyRemovals(tokens: ResolvedToken[], fallbackTokens: ResolvedToken[], ignoredPhrases: readonly string[]) {
	const isRemoved = ({ phrases }: ResolvedToken) => phrases.some(phrase => ignoredPhrases.includes(phrase));
	const getKey = ({ kind, name }: ResolvedToken) => `${kind}:${name}`;
	const isStated = ({ phrases }: ResolvedToken) => phrases.length > 0;
	const keptTokens = tokens.flatMap(token => {
		const fallbackToken = fallbackTokens.find(candidate => getKey(candidate) === getKey(token));
		const isReplaced = isRemoved(token) || (!isStated(token) && fallbackToken && isStated(fallbackToken));
		return isReplaced ? (fallbackToken ?? []) : token;
	});
	const newTokens = fallbackTokens.filter(token => !tokens.some(other => getKey(other) === getKey(token)));
	const result = [...keptTokens, ...newTokens];
	const isSupported = ({ impliedBy }: ResolvedToken) =>
		!impliedBy || result.some(token => !token.impliedBy && impliedBy.includes(token.kind));
	const kinds = result.filter(isSupported).map(({ kind }) => kind);
	const hasAnchor = ({ kind }: ResolvedToken) =>
		ANCHOR_KINDS[kind]?.some(anchorKind => kinds.includes(anchorKind)) ?? true;
	return result.filter(token => isSupported(token) && hasAnchor(token));
}

function buildResult(headline: string, notes: string, tokens: ResolvedToken[]): QuickAddResult {
	const result: QuickAddResult = {
		title: buildTitle(
			headline,
			tokens.flatMap(({ spans }) => spans),
			tokens.some(({ kind, phrases }) => SCHEDULE_KINDS.includes(kind) && phrases.length > 0),
		),
		...(notes && { notes }),
		tokens: tokens.map(({ fields, spans, ...token }) => token),
	};
	for (const { tags, people, notes: rangeNotes, ...fields } of tokens.map(token => token.fields)) {
		Object.assign(result, fields);
		if (tags) result.tags = [...(result.tags ?? []), ...tags];
		if (people) result.people = [...(result.people ?? []), ...people];
		if (rangeNotes && !notes.includes(rangeNotes)) result.notes = `${rangeNotes}\n${notes}`.trim();
	}
	return result;
}

/**
 * Reads the fields of a card from one line of English, Chinese or both. Only the first line or sentence is read.
 *
 * Matchers find phrases, linked schedule phrases form runs, the words around a run give it a role, and the runs
 * resolve to dates. The schedule is read whole or not at all, and a phrase that sets no field stays in the title.
 */
export function parseQuickAddText(text: string, currentTime: Date, options: QuickAddOptions = {}): QuickAddResult {
	const { headline, notes } = splitHeadline(text);
	const normalizedText = maskLiteralText(headline, options.literalText);
	const now = createMoment(currentTime, options.dayStartTime);
	const context: ParseContext = {
		...options,
		now,
		today: now.planningDate,
		periodHint: findPeriodHint(normalizedText),
	};
	const phrases = findPhrases(normalizedText, context).map(phrase => swapClock(phrase, options.swappedPhrases));
	const sentence = { text: headline, normalizedText, phrases };

	const ignoredPhrases = (options.ignoredPhrases ?? []).map(normalizeText);
	const activePhrases = phrases.filter(phrase => !ignoredPhrases.includes(phrase.text));
	const { tokens, offers } = readTokens(sentence, activePhrases, context);
	const keptTokens =
		activePhrases.length < phrases.length
			? applyRemovals(readTokens(sentence, phrases, context).tokens, tokens, ignoredPhrases)
			: tokens;

	const result = buildResult(headline, notes, keptTokens);
	return offers.length > 0
		? { ...result, offeredCards: offers.map(offer => buildResult(headline, notes, offer)) }
		: result;
}
