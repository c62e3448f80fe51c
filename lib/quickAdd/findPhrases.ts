import { CHINESE_CALENDAR_DATE_MATCHERS, CHINESE_NTH_WEEKDAY_MATCHER } from './chinese/calendarDates';
import { CHINESE_ESTIMATE_MATCHER, CHINESE_OFFSET_MATCHERS } from './chinese/durations';
import { CHINESE_LUNAR_MATCHERS } from './chinese/lunarDates';
import { CHINESE_RELATIVE_DATE_MATCHERS } from './chinese/relativeDates';
import { CHINESE_REPETITION_MATCHERS, CHINESE_RULE_LIMIT_MATCHERS } from './chinese/repetitions';
import { CHINESE_SHORT_PERIOD_MATCHER, CHINESE_TIME_MATCHERS } from './chinese/times';
import { CHINESE_WEEKDAY_MATCHERS } from './chinese/weekdays';
import { LABEL_MATCHERS, QUOTED_LABEL_MATCHER } from './common/labels';
import { LITERAL_MATCHERS } from './common/literals';
import { HAN_PATTERN, LITERAL_MASK, PHRASE_MASK } from './createMatcher';
import { matchCalendarDates } from './english/calendarDates';
import { ENGLISH_ESTIMATE_MATCHER, ENGLISH_OFFSET_MATCHERS } from './english/durations';
import { ENGLISH_FESTIVAL_MATCHERS } from './english/festivals';
import { ENGLISH_MONTH_DAY_MATCHERS, ENGLISH_NTH_WEEKDAY_MATCHER } from './english/monthDays';
import { ENGLISH_DATE_OFFSET_MATCHER, ENGLISH_RELATIVE_DATE_MATCHERS } from './english/relativeDates';
import { ENGLISH_REPETITION_MATCHERS, ENGLISH_RULE_LIMIT_MATCHERS } from './english/repetitions';
import { ENGLISH_BARE_HOUR_MATCHERS, ENGLISH_TIME_MATCHERS } from './english/times';
import { ENGLISH_WEEKDAY_MATCHERS } from './english/weekdays';
import type { Matcher, ParseContext, Phrase, Span } from './phrase';

// Each matcher sees only the text that earlier ones left, so a longer form precedes the forms that it contains.

const COMMON_MATCHERS: Matcher[] = [QUOTED_LABEL_MATCHER, ...LITERAL_MATCHERS, ...LABEL_MATCHERS];

const CHINESE_MATCHERS: Matcher[] = [
	...CHINESE_LUNAR_MATCHERS,
	CHINESE_NTH_WEEKDAY_MATCHER,
	...CHINESE_WEEKDAY_MATCHERS,
	...CHINESE_RELATIVE_DATE_MATCHERS,
	...CHINESE_OFFSET_MATCHERS,
	...CHINESE_CALENDAR_DATE_MATCHERS,
	CHINESE_SHORT_PERIOD_MATCHER,
	...CHINESE_TIME_MATCHERS,
	CHINESE_ESTIMATE_MATCHER,
	...CHINESE_REPETITION_MATCHERS,
	...CHINESE_RULE_LIMIT_MATCHERS,
];

/** These also read the numeric dates and times of Chinese text. */
const ENGLISH_MATCHERS: Matcher[] = [
	...ENGLISH_FESTIVAL_MATCHERS,
	...ENGLISH_TIME_MATCHERS,
	...ENGLISH_OFFSET_MATCHERS,
	ENGLISH_ESTIMATE_MATCHER,
	ENGLISH_NTH_WEEKDAY_MATCHER,
	...ENGLISH_RULE_LIMIT_MATCHERS,
	matchCalendarDates,
	ENGLISH_DATE_OFFSET_MATCHER,
	...ENGLISH_WEEKDAY_MATCHERS,
	...ENGLISH_MONTH_DAY_MATCHERS,
	...ENGLISH_RELATIVE_DATE_MATCHERS,
	...ENGLISH_BARE_HOUR_MATCHERS,
	...ENGLISH_REPETITION_MATCHERS,
];

function selectMatchers(text: string): Matcher[] {
	return [
		...COMMON_MATCHERS,
		...(HAN_PATTERN.test(text) ? CHINESE_MATCHERS : []),
		...(/\w/.test(text) ? ENGLISH_MATCHERS : []),
	];
}

const FULL_WIDTH_OFFSET = 0xfee0;

/** Converts full-width ASCII, typographic apostrophes and every kind of space. Each character keeps its index. */
export function normalizeText(text: string): string {
	return text
		.replace(/[\uFF01-\uFF5E]/g, character => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET))
		.replace(/[‘’]/g, "'")
		.replace(/\s/g, ' ')
		.replaceAll(PHRASE_MASK, LITERAL_MASK);
}

export function maskSpan(text: string, { start, end }: Span, mask: string): string {
	return text.slice(0, start) + mask.repeat(end - start) + text.slice(end);
}

/** Returns the phrases of a normalized text in order of position, without literals. */
export function findPhrases(text: string, context: ParseContext): Phrase[] {
	const phrases: Phrase[] = [];
	let maskedText = text;
	for (const matchPhrases of selectMatchers(text)) {
		for (const match of matchPhrases(maskedText, context)) {
			const phrase = { ...match, text: text.slice(match.start, match.end) };
			maskedText = maskSpan(maskedText, match, match.kind === 'literal' ? LITERAL_MASK : PHRASE_MASK);
			if (match.kind !== 'literal') phrases.push(phrase);
		}
	}
	return phrases.sort((first, second) => first.start - second.start);
}
