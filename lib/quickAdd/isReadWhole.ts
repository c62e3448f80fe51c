import { CHINESE_VERB } from './chinese/words';
import { joinPatterns, joinWords, maskSpans, PHRASE_MASK } from './createMatcher';
import { HOUR, NUMBER_WORD, ORDINAL } from './english/numbers';
import { CLAUSE_END, MONTHS, WEEKDAYS } from './english/words';
import { hasDay } from './mergeParts';
import type { ScheduleGroup, SchedulePhrase } from './phrase';

// The grammar cannot cover every wording, so this check does not depend on it. It looks at the words that were not
// read, and fails when one of them is a fragment of a date or time that is linked to a phrase that was read.

/** Replaces each character of a phrase that the grammar recognised but that sets no field. */
const UNREAD_MASK = '\uE002';

const UNIT = '(?:minute|min|hour|hr|day|night|week|wk|weekend|weekday|fortnight|month|quarter|year|holiday)s?';
const MONTH = joinWords('january february march july september october november december feb sept oct nov dec');
const CHINESE_NUMBER = String.raw`[\d一二两三四五六七八九十半几]+`;
const CHINESE_UNIT = '个?(?:分钟?|小时|点|[天日号周月年]|星期|礼拜|工作日)';

/** Words that relate two dates or times: alternatives, ranges, offsets, exceptions and corrections. */
const LINK_WORD = joinWords(
	`or and to till til until through thru before after from of past since following prior except but not no unless
	onwards instead rather than maybe possibly either actually wait sorry mean make`,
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
	`(?:[早晚]|[上下中]午|[早晚]上)(?!一[点些下起])${CHINESE_NUMBER}`,
);

/** A number that counts no noun. */
const LONE_NUMBER = String.raw`(?:the )?(?:\d+(?:st|nd|rd|th|:\d\d)?|${NUMBER_WORD})(?!:\d| (?:of|for|in|on|with) )${CLAUSE_END}`;

/** Words that change the meaning of the phrase after them. */
const MODIFIER_BEFORE = joinPatterns(
	`${FRAGMENT}(?:${LINK}|[ ,]*|的)`,
	String.raw`\b(?:${UNIT}|${ORDINAL}|eve|end|start|beginning|middle|half|rest) (?:before|after|from|following|of|prior to|ahead of) `,
	String.raw`\b(?:every|each|other|alternate|alternating|last|previous|following|next|early|late|mid|half|past|either|except|not|most|often|(?:each|every) and)[ -]`,
	String.raw`\b(?:\d+|${NUMBER_WORD}|few|several|some) (?:day|week|month|year)s `,
	String.raw`\b${ORDINAL}(?:,| and| or| &) `,
	String.raw`\b\d+(?:[-–~/.:]| or (?:on |at )?)`,
	String.raw`(?:[每隔逢]个?|不早|[距离]|[上下]个|除了|[农阴旧]历|[单双]周的?|[上中下]旬的?|[前后]的|${CHINESE_NUMBER}[到至或~-]|[\d一二两三四五六七八九十][年月]的?|倒数) ?`,
);

/** Words that change the meaning of the phrase before them. */
const MODIFIER_AFTER = joinPatterns(
	`${LINK}${joinPatterns(FRAGMENT, LONE_NUMBER, String.raw`(?:next |last |this |\w+ (?=\w+s\b))?${UNIT}\b`)}`,
	` *${FRAGMENT}`,
	` (?:on )?${LONE_NUMBER}`,
	String.raw` (?:ago|earlier|onwards?|or (?:later|earlier|sooner|after|before)|after next|week|fortnight|last ${UNIT})${CLAUSE_END}`,
	String.raw` (?:in|during|throughout|through) (?:${MONTH}|april|may|june|august)\b`,
	String.raw`,? 19\d\d\b`,
	// A number that reads like an hour, whatever follows it.
	String.raw` (?:(?:at|by|before|b4|after|around|till?) ${HOUR}(?![\d:.,]| (?:[a-z]+s\b|\w+ (?:st|street|road|rd|ave|avenue|lane)\b))|${HOUR} ?(?:plus|ish|thirty|fifteen|forty))`,
	`(?!一[起定直])${CHINESE_NUMBER}(?:${CHINESE_VERB}|食)(?<![包下])`,
	' at the earliest|往后|还有',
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
	String.raw`\b(?:except|excluding|apart from|unless) (?:\w+ ){0,3}(?:${UNIT}\b|${MONTHS.pattern}\b|${UNREAD_MASK})`,
	`每隔?${CHINESE_NUMBER}?个?(?:小时|分钟)|提[前早]${CHINESE_NUMBER}${CHINESE_UNIT}|[前后]${CHINESE_NUMBER}个?[天周月]|除外|节假日`,
);

const PARTIAL_READ_PATTERNS = [
	`${PHRASE_MASK}(?<=${MODIFIER_BEFORE}${PHRASE_MASK})`,
	`${PHRASE_MASK}${MODIFIER_AFTER}`,
	SENTENCE_MODIFIER,
].map(source => new RegExp(source, 'i'));

/** A distance from an event that was not read moves the time: "2 hours before the flight at 6pm". */
const TIME_OFFSET_PATTERN = /(?:\b(?:minutes?|mins?|hours?|hrs?)|\d[hm]) (?:before|after|prior|ahead|early)\b/i;
/** A time without a day would fall on today or tomorrow, and not on the day that was not read: "Friday's call at 3". */
const DAY_FRAGMENT_PATTERN = new RegExp(
	String.raw`${UNREAD_MASK}|\b(?:${WEEKDAYS.pattern}(?<=day)s?|tomorrow|yesterday|(?:pay|birth)day|\w+(?:'s)? (?:day|eve)(?! (?:care|trip|off|shift))|eid|diwali|hanukkah|passover|on the ${ORDINAL}(?! floor))\b|${CHINESE_NUMBER}月|初[一二三四五六七八九十](?![一次个])|[次隔]日|第二天|[当那]天|明朝|.节(?![目课约奏省日])`,
	'i',
);

/**
 * Returns false when words that were not read change the meaning of `groups`, which were.
 *
 * `text` is normalized, with literals and attributes masked as literals. `phrases` are all its schedule phrases.
 */
export function isReadWhole(text: string, groups: ScheduleGroup[], phrases: SchedulePhrase[]): boolean {
	const maskUnread = (unreadPhrases: SchedulePhrase[]) =>
		maskSpans(maskSpans(text, unreadPhrases, UNREAD_MASK), groups, PHRASE_MASK);
	const maskedText = maskUnread(phrases.filter(({ bareNumber }) => bareNumber === undefined));
	if (PARTIAL_READ_PATTERNS.some(pattern => pattern.test(maskedText))) return false;
	if (!groups.some(({ parts }) => parts.clock)) return true;
	const statesDay = groups.some(({ parts }) => hasDay(parts) || parts.repetition);
	return (
		!TIME_OFFSET_PATTERN.test(maskedText) &&
		(statesDay || !DAY_FRAGMENT_PATTERN.test(maskUnread(phrases.filter(hasDay))))
	);
}
