import { CHINESE_UNREAD_WORD_RULES } from './chinese/unreadWords';
import { HAN_PATTERN, maskSpans, PHRASE_MASK, UNREAD_MASK } from './createMatcher';
import { ENGLISH_UNREAD_WORD_RULES } from './english/unreadWords';
import { measureLeadIn, measureOpening } from './fillers';
import { hasDay, hasTime } from './mergeParts';
import type { ScheduleGroup, ScheduleParts, SchedulePhrase, UnreadWordRules } from './phrase';

// The grammar cannot cover every wording, so this check does not depend on it. It looks at the words that were not
// read. One that resembles a date, time or repeat withdraws the schedule, unless it clearly describes a noun. The less
// a schedule states, the fewer unread words it tolerates.

type RuleName = keyof UnreadWordRules;

const NO_MATCH = '(?!)';

/** Returns a function that gives the pattern of a rule, and compiles it on first use. */
function createPatternCache(rules: UnreadWordRules) {
	const sources: UnreadWordRules = {
		...rules,
		beforePhrase: `(?<!${PHRASE_MASK})${PHRASE_MASK}(?<=${rules.beforePhrase}${PHRASE_MASK})`,
		afterPhrase: `${PHRASE_MASK}(?!${PHRASE_MASK})${rules.afterPhrase}`,
	};
	const patterns: Partial<Record<RuleName, RegExp>> = {};
	return (name: RuleName) => (patterns[name] ??= new RegExp(sources[name] ?? NO_MATCH, 'gi'));
}

const getEnglishPattern = createPatternCache(ENGLISH_UNREAD_WORD_RULES);
const getChinesePattern = createPatternCache(CHINESE_UNREAD_WORD_RULES);

function matchesAnyRule(text: string, ruleNames: RuleName[], getPattern: (name: RuleName) => RegExp): boolean {
	const maskedText = text.replace(getPattern('dayWord'), UNREAD_MASK).replace(getPattern('timeWord'), UNREAD_MASK);
	const texts = [...new Set([text, maskedText])];
	return ruleNames.some(name => texts.some(candidate => candidate.search(getPattern(name)) >= 0));
}

function selectRuleNames(groups: ScheduleGroup[]): RuleName[] {
	const hasPart = (test: (parts: ScheduleParts) => unknown) => groups.some(({ parts }) => test(parts));
	const hasDayOrRule = (parts: ScheduleParts) => hasDay(parts) || parts.repetition;
	const ruleNames: RuleName[] = ['beforePhrase', 'afterPhrase', 'anywhere'];
	if (hasPart(parts => parts.repetition)) ruleNames.push('withRule');
	if (hasPart(hasTime)) ruleNames.push('withTime');
	if (!hasPart(hasDayOrRule)) ruleNames.push('dayWord', 'withoutDay');
	if (!hasPart(parts => hasDayOrRule(parts) && parts.clock)) ruleNames.push('withIncompleteSchedule');
	return ruleNames;
}

/**
 * Returns false when words that were not read may change the meaning of `groups`, which were.
 *
 * `text` is normalized, with literals and attributes masked as literals. `phrases` are all its schedule phrases.
 */
export function isReadWhole(text: string, groups: ScheduleGroup[], phrases: SchedulePhrase[]): boolean {
	const unreadPhrases = phrases.filter(
		phrase => phrase.bareNumber === undefined && !groups.some(group => group.phrases.includes(phrase)),
	);
	const ruleNames = selectRuleNames(groups);
	// A time without a day would fall on today or tomorrow, and not on the day that was not read: "Friday's call at 3".
	if (ruleNames.includes('withoutDay') && unreadPhrases.some(hasDay)) return false;

	const maskedSentence = maskSpans(maskSpans(text, unreadPhrases, UNREAD_MASK), groups, PHRASE_MASK);
	const maskedText = maskedSentence.slice(measureOpening(maskedSentence) || measureLeadIn(maskedSentence, true));
	if (HAN_PATTERN.test(text) && matchesAnyRule(maskedText, ruleNames, getChinesePattern)) return false;
	return !/\w/.test(text) || !matchesAnyRule(maskedText, ruleNames, getEnglishPattern);
}
