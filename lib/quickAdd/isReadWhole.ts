import { CHINESE_UNREAD_WORD_RULES } from './chinese/unreadWords';
import { HAN_PATTERN, maskSpans, PHRASE_MASK, UNREAD_MASK } from './createMatcher';
import { ENGLISH_UNREAD_WORD_RULES } from './english/unreadWords';
import { measureLeadIn } from './fillers';
import { hasDay, hasTime } from './mergeParts';
import type { ScheduleGroup, ScheduleParts, SchedulePhrase, UnreadWordRules } from './phrase';

// The grammar cannot cover every wording, so this check does not depend on it. It looks at the words that were not
// read. One that resembles a date, time or repeat withdraws the schedule, unless it clearly describes a noun. The less
// a schedule states, the fewer unread words it tolerates.

type RuleName = keyof UnreadWordRules;

/** Returns a test of the named rules of one language. A pattern compiles on first use. */
function createRuleTest(rules: UnreadWordRules) {
	const sources: UnreadWordRules = {
		...rules,
		beforePhrase: `(?<!${PHRASE_MASK})${PHRASE_MASK}(?<=${rules.beforePhrase}${PHRASE_MASK})`,
		afterPhrase: `${PHRASE_MASK}(?!${PHRASE_MASK})${rules.afterPhrase}`,
	};
	const patterns: Partial<Record<RuleName, RegExp>> = {};
	return (name: RuleName, text: string) =>
		sources[name] !== undefined && (patterns[name] ??= new RegExp(sources[name], 'i')).test(text);
}

const matchesEnglishRule = createRuleTest(ENGLISH_UNREAD_WORD_RULES);
const matchesChineseRule = createRuleTest(CHINESE_UNREAD_WORD_RULES);

function selectRuleNames(groups: ScheduleGroup[]): RuleName[] {
	const states = (test: (parts: ScheduleParts) => unknown) => groups.some(({ parts }) => test(parts));
	const statesDay = (parts: ScheduleParts) => hasDay(parts) || parts.repetition;
	const ruleNames: RuleName[] = ['beforePhrase', 'afterPhrase', 'anywhere'];
	if (states(parts => parts.repetition)) ruleNames.push('withRule');
	if (states(hasTime)) ruleNames.push('withTime');
	if (!states(statesDay)) ruleNames.push('withoutDay');
	if (!states(parts => statesDay(parts) && parts.clock)) ruleNames.push('withIncompleteSchedule');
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
	const maskedText = maskedSentence.slice(measureLeadIn(maskedSentence, true));
	const hasChinese = HAN_PATTERN.test(text);
	const hasEnglish = /\w/.test(maskedText) || !hasChinese;
	return !ruleNames.some(
		name =>
			(hasEnglish && matchesEnglishRule(name, maskedText)) || (hasChinese && matchesChineseRule(name, maskedText)),
	);
}
