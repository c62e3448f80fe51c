import {
	CHINESE_CALENDAR_DATE_MATCHERS,
	CHINESE_NTH_WEEKDAY_MATCHER,
	CHINESE_RELATIVE_DATE_MATCHERS,
} from './chinese/dates';
import { CHINESE_ESTIMATE_MATCHER, CHINESE_OFFSET_MATCHERS, CHINESE_REMINDER_MATCHER } from './chinese/durations';
import { CHINESE_LUNAR_MATCHERS } from './chinese/lunarDates';
import { CHINESE_REPETITION_MATCHERS, CHINESE_RULE_LIMIT_MATCHERS } from './chinese/repetitions';
import { CHINESE_SHORT_PERIOD_MATCHER, CHINESE_TIME_MATCHERS } from './chinese/times';
import { CHINESE_BRACKETED_WEEKDAY_MATCHER, CHINESE_WEEKDAY_MATCHERS } from './chinese/weekdays';
import { matchLabels, PRIORITY_MATCHER, QUOTED_LABEL_MATCHER } from './common/labels';
import { LITERAL_MATCHERS } from './common/literals';
import { BARE_NUMBER_MATCHER, NUMERIC_DATE_MATCHERS } from './common/numericDates';
import { HAN_PATTERN, LITERAL_MASK, maskSpans, PHRASE_MASK } from './createMatcher';
import { ENGLISH_CALENDAR_DATE_MATCHERS, ENGLISH_MONTH_DAY_MATCHERS } from './english/calendarDates';
import {
	ENGLISH_DURATION_MATCHERS,
	ENGLISH_REMINDER_MATCHER,
	ENGLISH_WEEK_OFFSET_MATCHER,
	ENGLISH_WEEKDAY_OFFSET_MATCHER,
} from './english/durations';
import { ENGLISH_FESTIVAL_MATCHERS } from './english/festivals';
import { ENGLISH_RELATIVE_DATE_MATCHERS } from './english/relativeDates';
import { ENGLISH_EVERY_MATCHER, ENGLISH_REPETITION_MATCHERS, ENGLISH_RULE_LIMIT_MATCHERS } from './english/repetitions';
import { ENGLISH_CONTEXTUAL_TIME_MATCHERS, ENGLISH_TIME_MATCHERS } from './english/times';
import { ENGLISH_WEEKDAY_MATCHERS } from './english/weekdays';
import { MONTHS, WEEKDAYS } from './english/words';
import type { Matcher, ParseContext, Phrase } from './phrase';

/** Skips `matchers`, whose patterns are slow to compile, until the text has a word that they need. */
function requireWord(wordPattern: RegExp, matchers: Matcher[]): Matcher[] {
	return matchers.map(matchPhrases => (text, context) => (wordPattern.test(text) ? matchPhrases(text, context) : []));
}

const DATE_WORD_PATTERN = new RegExp(`${MONTHS.pattern}|${WEEKDAYS.pattern}|day`, 'i');
const UNIT_WORD_PATTERN = /\d|min|hour|hr|day|night|week|wk|month|year|yr|times|sessions|lessons|classes|occurrences/i;

// Each matcher sees only the text that earlier ones left, so a longer form precedes the forms that it contains.

const COMMON_MATCHERS: Matcher[] = [QUOTED_LABEL_MATCHER, ...LITERAL_MATCHERS, matchLabels, PRIORITY_MATCHER];

const CHINESE_MATCHERS: Matcher[] = [
	...CHINESE_LUNAR_MATCHERS,
	CHINESE_NTH_WEEKDAY_MATCHER,
	...CHINESE_WEEKDAY_MATCHERS,
	...CHINESE_CALENDAR_DATE_MATCHERS,
	...CHINESE_RELATIVE_DATE_MATCHERS,
	CHINESE_BRACKETED_WEEKDAY_MATCHER,
	CHINESE_SHORT_PERIOD_MATCHER,
	...CHINESE_TIME_MATCHERS,
	CHINESE_REMINDER_MATCHER,
	...CHINESE_REPETITION_MATCHERS,
	...CHINESE_OFFSET_MATCHERS,
	...CHINESE_RULE_LIMIT_MATCHERS,
	CHINESE_ESTIMATE_MATCHER,
];

/** These also read the times of Chinese text that are written with a colon. */
const ENGLISH_MATCHERS: Matcher[] = [
	...ENGLISH_FESTIVAL_MATCHERS,
	...requireWord(DATE_WORD_PATTERN, ENGLISH_CALENDAR_DATE_MATCHERS),
	...ENGLISH_TIME_MATCHERS,
	ENGLISH_WEEKDAY_OFFSET_MATCHER,
	ENGLISH_WEEK_OFFSET_MATCHER,
	...ENGLISH_RELATIVE_DATE_MATCHERS,
	...ENGLISH_REPETITION_MATCHERS,
	...ENGLISH_WEEKDAY_MATCHERS,
	...ENGLISH_MONTH_DAY_MATCHERS,
	...requireWord(UNIT_WORD_PATTERN, [
		...ENGLISH_RULE_LIMIT_MATCHERS,
		ENGLISH_REMINDER_MATCHER,
		...ENGLISH_DURATION_MATCHERS,
	]),
	...ENGLISH_CONTEXTUAL_TIME_MATCHERS,
	ENGLISH_EVERY_MATCHER,
	BARE_NUMBER_MATCHER,
];

function selectMatchers(text: string): Matcher[] {
	return [
		...COMMON_MATCHERS,
		...(/\d[/.-]\d/.test(text) ? NUMERIC_DATE_MATCHERS : []),
		...(HAN_PATTERN.test(text) ? CHINESE_MATCHERS : []),
		...(/\w/.test(text) ? ENGLISH_MATCHERS : []),
	];
}

/** Returns the phrases of a normalized text in order of position, literals included. */
export function findPhrases(text: string, context: ParseContext): Phrase[] {
	const phrases: Phrase[] = [];
	let maskedText = text;
	for (const matchPhrases of selectMatchers(text)) {
		for (const match of matchPhrases(maskedText, context)) {
			phrases.push({ ...match, text: text.slice(match.start, match.end) });
			maskedText = maskSpans(maskedText, [match], match.kind === 'literal' ? LITERAL_MASK : PHRASE_MASK);
		}
	}
	return phrases.sort((first, second) => first.start - second.start);
}
