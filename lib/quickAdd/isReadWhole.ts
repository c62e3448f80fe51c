import { joinPatterns, joinWords, maskSpans, PHRASE_MASK } from './createMatcher';
import { NUMBER, ORDINAL } from './english/numbers';
import { CLAUSE_END, WEEKDAYS } from './english/words';
import type { Span } from './phrase';

// The grammar cannot cover every wording, so this check does not depend on it. It looks at the words that were not
// read, and fails when one of them is a fragment of a date or time that is linked to a phrase that was read.

/** Replaces each character of a phrase that the grammar recognised but that sets no field. */
const UNREAD_MASK = '\uE002';

const UNIT = '(?:minute|min|hour|hr|day|night|week|wk|weekend|weekday|fortnight|month|quarter|year|holiday)s?';
const MONTH = joinWords('january february march july september october november december jan feb sept oct nov dec');
const CHINESE_NUMBER = String.raw`[\d一二两三四五六七八九十半几]+`;
const CHINESE_UNIT = '个?(?:分钟?|小时|点|[天日号周月年]|星期|礼拜|工作日)';

/** Words that relate two dates or times: alternatives, ranges, offsets, exceptions and corrections. */
const LINK_WORD = joinWords(
	`or and to till til until through thru before after from of past since following prior except but not no unless
	instead rather than maybe possibly either actually wait sorry mean make`,
);
const FILLER_WORD = joinWords('the a on at in i it that um uh');
const LINK = joinPatterns(
	String.raw`[ ,(]+(?:${FILLER_WORD},? )*${LINK_WORD}(?:,? (?:${LINK_WORD}|${FILLER_WORD}))*[ ,]+`,
	'[-–—~/&+]',
	`[ ,]*(?:或者?是?|还是|[到至和、]|而?是|不对|不是|不,|哦不|改成|要不)[ ,是]*`,
);

const FRAGMENT = joinPatterns(
	`${UNREAD_MASK}+`,
	String.raw`\b(?:${MONTH}|${WEEKDAYS.pattern}(?<=day)|yesterday|mid(?:day|night|week))\b`,
	`${CHINESE_NUMBER}${CHINESE_UNIT}`,
);

/** Words that change the meaning of the phrase after them. */
const MODIFIER_BEFORE = joinPatterns(
	`${FRAGMENT}(?:${LINK}|[ ,]*|的)`,
	String.raw`\b(?:${UNIT}|${ORDINAL}|eve|end|start|beginning|middle|half|rest) (?:before|after|from|following|of|prior to|ahead of) `,
	String.raw`\b(?:every|each|other|alternate|alternating|last|previous|following|next|early|late|mid|half|past|either|except)[ -]`,
	String.raw`\b(?:${NUMBER}|few|several|some) (?:day|week|month|year)s `,
	String.raw`\b${ORDINAL}(?:,| and| or| &) `,
	String.raw`\b\d+(?:[-–~/.:]| or (?:on |at )?)`,
	String.raw`(?:[每隔逢]个?|除了|[农阴旧]历|[单双]周的?|[上中下]旬的?|[前后]的|${CHINESE_NUMBER}[到至或~-]|[\d一二两三四五六七八九十][年月]的?|倒数) ?`,
);

/** Words that change the meaning of the phrase before them. */
const MODIFIER_AFTER = joinPatterns(
	`(?:${LINK}| *)${FRAGMENT}`,
	String.raw`(?:${LINK}| | on )(?:the )?(?:${ORDINAL}|${NUMBER}|\d{4})(?::\d\d)?(?!:\d| (?:of|for|in|on|with) )${CLAUSE_END}`,
	String.raw`${LINK}(?:next |last |this |${NUMBER} )?${UNIT}\b`,
	String.raw` (?:ago|earlier|onwards?|or (?:later|earlier|sooner|after|before)|after next|week|fortnight|last ${UNIT})${CLAUSE_END}`,
	String.raw` (?:in|during|throughout|through) (?:${MONTH}|april|may|june|august)\b`,
	// A numeral between two phrases belongs to one of them.
	`${CHINESE_NUMBER}${PHRASE_MASK}`,
	// A time in another zone is not the local time.
	String.raw` \(?(?:[ecmp][sd]?t|utc|gmt|bst|ces?t|ist|jst|aest|sgt|hkt|(?:eastern|pacific|central|their|his|her) time|eastern|pacific)\b`,
	String.raw` ?(?:[之以]后|过后|前后|以来|后(?![台端勤厨院门天])|除外|[上中下]旬|第${CHINESE_NUMBER}[个周天]|${CHINESE_NUMBER}次|各|(?<! )\d[\d:.]*(?=$|[ ,]))`,
);

/** Wording that changes the schedule from anywhere in the sentence. */
const SENTENCE_MODIFIER = joinPatterns(
	String.raw`\b(?:once|twice|thrice|times|\dx) (?:a|an|per|each|every|daily|weekly)\b`,
	String.raw`\b(?:every|each) (?:\w+ ){0,2}${UNIT}\b`,
	String.raw`\b(?:day|week|month)s? (?:before|prior|ahead|earlier|in advance|after)\b`,
	String.raw`\b(?:until|till|starting|beginning) (?:${MONTH}\b|${UNREAD_MASK})`,
	String.raw`\b(?:except|excluding|apart from|unless) (?:\w+ ){0,3}(?:${UNIT}\b|${UNREAD_MASK})`,
	`每隔?${CHINESE_NUMBER}?个?(?:小时|分钟)|提[前早]${CHINESE_NUMBER}${CHINESE_UNIT}|[前后]${CHINESE_NUMBER}个?[天周月]|除外|节假日`,
);

const PARTIAL_READ_PATTERN = new RegExp(
	joinPatterns(
		`${PHRASE_MASK}(?<=${MODIFIER_BEFORE}${PHRASE_MASK})`,
		`${PHRASE_MASK}${MODIFIER_AFTER}`,
		SENTENCE_MODIFIER,
	),
	'i',
);

/**
 * Returns false when words that were not read change the meaning of the schedule that was read.
 *
 * `text` is normalized, with literals and attributes masked as literals. `readSpans` are the spans of the schedule, and
 * `unreadSpans` those of the schedule phrases that stay in the title.
 */
export function isReadWhole(text: string, readSpans: Span[], unreadSpans: Span[]): boolean {
	const maskedText = maskSpans(maskSpans(text, unreadSpans, UNREAD_MASK), readSpans, PHRASE_MASK);
	return !PARTIAL_READ_PATTERN.test(maskedText);
}
