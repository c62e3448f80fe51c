import { MAX_ESTIMATE_MIN, MAX_REMINDER_OFFSET_COUNT } from '@/config/limits';

import { HAN, joinWords, PHRASE_MASK } from './createMatcher';
import type { Phrase, ResolvedToken, Span } from './phrase';
import { isInPosition } from './position';

/** Words that take a person as their object. */
const PERSON_HEAD = String.raw`\b${joinWords(
	`with to for from and or of by at about on w/ cc then call ring phone email text message ping ask tell remind meet see
	visit thank invite pay send give help let get show contact interview chase nudge up off if when that`,
)} |[和跟与同给找向对问约叫请让帮陪替等接送为带见催]|通知|联系|告诉|提醒|回复|感谢|邀请|拜访|发给|&`;
const AFTER_HEAD_PATTERN = new RegExp(`(?:${PERSON_HEAD}) ?$|[${HAN}]$|^\\s*\\w+ $`, 'i');
const BEFORE_DEPENDENT_PATTERN =
	/^(?:'s| ?的|[说要想]| (?:to|is|has|was|will|can|should|must|needs|wants|said|says|owes)\b)/i;
const BETWEEN_WORDS_PATTERN = new RegExp(
	`\\w ${PHRASE_MASK} (?!(?:on|at|by|due|in|for|every|before) ${PHRASE_MASK})[a-z]`,
	'i',
);
const NAME_SEPARATOR_PATTERN = /^ ?[,、] ?$/;

/** Returns whether the sentence needs the name at `span`: "send slides to @Ann", 和@张伟吃饭. */
function isNameInSentence(maskedText: string, { start, end }: Span): boolean {
	const [textBefore, textAfter] = [maskedText.slice(0, start), maskedText.slice(end)];
	return (
		AFTER_HEAD_PATTERN.test(textBefore) ||
		BEFORE_DEPENDENT_PATTERN.test(textAfter) ||
		BETWEEN_WORDS_PATTERN.exec(textBefore.slice(-2) + PHRASE_MASK + textAfter)?.index === 0
	);
}

/** Returns the spans of the symbol and quotes around a name. */
function listSymbolSpans({ start, end, text }: Phrase): Span[] {
	return /["”]$/.test(text)
		? [
				{ start, end: start + 2 },
				{ start: end - 1, end },
			]
		: [{ start, end: start + 1 }];
}

/** A tag or person that is named twice has one token. */
function resolveLabels(text: string, maskedText: string, phrases: Phrase[]): ResolvedToken[] {
	const tokensByKey = new Map<string, ResolvedToken>();
	let keptNameEnd: number | undefined;
	for (const phrase of phrases) {
		if (phrase.kind !== 'tag' && phrase.kind !== 'person') continue;
		const { kind, start, end } = phrase;
		const continuesList =
			keptNameEnd !== undefined && NAME_SEPARATOR_PATTERN.test(maskedText.slice(keptNameEnd, start));
		const isKept = kind === 'person' && (continuesList || isNameInSentence(maskedText, phrase));
		keptNameEnd = isKept ? end : undefined;

		// The phrase has the normalized name, and the card takes the characters as typed.
		const nameStart = start + phrase.text.indexOf(phrase.name, 1);
		const getTypedName = ({ length }: string) => text.slice(nameStart, nameStart + length);
		const name = getTypedName(phrase.name);
		const key = `${kind}:${name.toLowerCase()}`;
		const token = tokensByKey.get(key) ?? {
			kind,
			name,
			...(phrase.alternativeNames && { alternativeNames: phrase.alternativeNames.map(getTypedName) }),
			fields: kind === 'tag' ? { tags: [name] } : { people: [name] },
			phrases: [],
			spans: [],
		};
		token.phrases.push(phrase.text);
		token.spans.push(...(isKept ? listSymbolSpans(phrase).map(span => ({ ...span, isInWord: true })) : [phrase]));
		tokensByKey.set(key, token);
	}
	return [...tokensByKey.values()];
}

function createPhraseToken(
	kind: ResolvedToken['kind'],
	fields: ResolvedToken['fields'],
	phrases: Phrase[],
): ResolvedToken {
	return { kind, fields, phrases: phrases.map(({ text }) => text), spans: phrases };
}

/** Resolves tags, people, priority and estimate. A second priority or estimate stays in the title. */
export function resolveAttributes(text: string, maskedText: string, phrases: Phrase[]): ResolvedToken[] {
	const tokens = resolveLabels(text, maskedText, phrases);
	const priority = phrases.find(phrase => phrase.kind === 'priority');
	if (priority) tokens.push(createPhraseToken('priority', { priority: priority.priority }, [priority]));
	const estimate = phrases
		.filter(phrase => phrase.kind === 'estimate')
		.find(phrase => phrase.minutes >= 1 && phrase.minutes < MAX_ESTIMATE_MIN && isInPosition(maskedText, phrase));
	if (estimate) tokens.push(createPhraseToken('estimate', { estimateMin: estimate.minutes }, [estimate]));
	return tokens;
}

/** Returns no token when the text asks for more reminders than a card holds. */
export function resolveReminders(phrases: Phrase[]): ResolvedToken[] {
	const reminders = phrases.filter(phrase => phrase.kind === 'reminder');
	const reminderOffsets = [...new Set(reminders.flatMap(({ offsets }) => offsets))].sort(
		(first, second) => second - first,
	);
	const isValid = reminderOffsets.length > 0 && reminderOffsets.length <= MAX_REMINDER_OFFSET_COUNT;
	return isValid ? [createPhraseToken('reminder', { reminderOffsets }, reminders)] : [];
}
