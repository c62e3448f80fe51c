import { LITERAL_MASK, maskSpans, PHRASE_MASK } from './createMatcher';
import { groupSchedulePhrases } from './groupSchedulePhrases';
import { isReadWhole } from './isReadWhole';
import type { ParseContext, Phrase, ResolvedToken, ScheduleGroup } from './phrase';
import { resolveAttributes, resolveReminders } from './resolveAttributes';
import { resolveSchedule } from './resolveSchedule';

/** One line of text with the phrases found in it. */
export interface Sentence {
	text: string;
	normalizedText: string;
	phrases: Phrase[];
}

interface SentenceTokens {
	tokens: ResolvedToken[];
	/** The tokens of each card, when the text lists days or times that one card cannot hold. */
	offers: ResolvedToken[][];
}

/** Returns the groups once for each item of their list. Two lists have too many combinations to offer. */
function expandVariants(groups: ScheduleGroup[]): ScheduleGroup[][] {
	const [list, secondList] = groups.filter(({ role, variants }) => variants && role !== 'ruleException');
	if (!list?.variants) return [groups];
	if (secondList) return [];
	return list.variants.map(parts => groups.map(group => (group === list ? { ...list, parts } : group)));
}

/** Returns the schedule of each card, or none when it cannot be read whole. */
function readSchedules(sentence: Sentence, maskedText: string, phrases: Phrase[], context: ParseContext) {
	const schedulePhrases = phrases.filter(phrase => phrase.kind === 'schedule');
	const groups = groupSchedulePhrases(maskedText, schedulePhrases, context);
	if (groups.length === 0) return [];
	const results = expandVariants(groups).map(variant => resolveSchedule(variant, phrases, sentence.text, context));
	const schedules = results.filter(tokens => tokens !== null);
	if (schedules.length < results.length) return [];

	const hasRule = groups.some(({ parts }) => parts.repetition);
	const isScheduleWording = ({ kind }: Phrase) => kind === 'schedule' || (kind === 'ruleDuration' && !hasRule);
	const literalSpans = sentence.phrases.filter(phrase => !isScheduleWording(phrase) || !phrases.includes(phrase));
	const text = maskSpans(sentence.normalizedText, literalSpans, LITERAL_MASK);
	return isReadWhole(text, groups, schedulePhrases) ? schedules : [];
}

/** Resolves `phrases`, which are those of `sentence` that the user has not returned to the title. */
export function readTokens(sentence: Sentence, phrases: Phrase[], context: ParseContext): SentenceTokens {
	// An ignored phrase stays masked, so that removing one chip does not change how its neighbors are read.
	const maskedText = sentence.phrases.reduce(
		(text, phrase) => maskSpans(text, [phrase], phrase.kind === 'literal' ? LITERAL_MASK : PHRASE_MASK),
		sentence.normalizedText,
	);
	const attributes = resolveAttributes(sentence.text, maskedText, phrases);
	const addAttributes = (schedule: ResolvedToken[]) => [
		...schedule,
		...(schedule.length > 0 ? resolveReminders(phrases) : []),
		...attributes.filter(({ kind }) => !schedule.some(token => token.kind === kind)),
	];

	const cards = readSchedules(sentence, maskedText, phrases, context).map(addAttributes);
	if (cards.length === 1) return { tokens: cards.flat(), offers: [] };
	return { tokens: addAttributes(resolveSchedule([], [], '', context) ?? []), offers: cards };
}
