import { joinPatterns, joinWords, LITERAL_MASK, PHRASE_MASK, UNREAD_MASK } from '../createMatcher';
import { HEDGE } from '../fillers';
import type { UnreadWordRules } from '../phrase';
import { HOUR, MINUTE_WORD, NUMBER, NUMBER_WORD, ORDINAL } from './numbers';
import { CLAUSE_END, DAY_PERIODS, MONTHS, NOT_A_VISIT, NOT_AN_IDENTIFIER, TASK_VERB, WEEKDAYS } from './words';

const UNIT = String.raw`(?:minute|min|hour|hr|day|night|week|wk|weekend|weekday|fortnight|month|quarter|year|holiday|${DAY_PERIODS.pattern})s?\b`;
/** Excludes the months that are also first names or verbs. */
const MONTH = joinWords('january february march july september october november december feb sept oct nov dec');

/** Wording that may name a day, whether or not the grammar reads it. Misspellings count. */
const DAY_WORD = String.raw`\b${joinPatterns(
	'(?:mon|tu|wed|wen|thu|thr|fri|sat|sun)[a-z]{0,4}(?:day|dya|dy)s?|tues?|thu|thurs?|fri|weds',
	'to?m+o?r+o?w?|tomm?or[a-z]*|2m[a-z]+|2?day(?<=2day)|today|toni(?:ght|te)|2ni[a-z]+|yesterday|mid-?week|eo[dwmqy]|co[bp](?<=by co.)',
	`${MONTH}|${MONTHS.pattern}\\.? ?${NUMBER}(?:st|nd|rd|th)?|\\d{1,2} ?${MONTHS.pattern}`,
	String.raw`(?<!(?:'s|his|her|my|our|their) )(?:[12]?\d|3[01])(?:st|nd|rd|th)|on the ${ORDINAL}|\d{1,4}/\d\d?(?:/\d+)?`,
	'(?:mo?|tu?|we?|th|fr?|sa|su)(?:[/,&] ?(?:tu|we?|th|r|fr?|sa|su))+',
	`(?:this|next|last|coming|following) ${UNIT}(?<!minute)`,
	'(?<!(?:the|my|our|a) )(?:bi-?)?(?:dai|night|week|fortnight|month|quarter|year|annual|hour)ly|weekdays|weekends',
)}\b`;

/** Wording that may name a time or a distance in time. */
const TIME_WORD = joinPatterns(
	String.raw`\b${joinPatterns(
		String.raw`noon|midday|midnight|o'? ?clock|[ap][. ]m|in the (?:early |late )?${DAY_PERIODS.pattern}`,
		String.raw`(?=\d)(?<![$£€¥#.])${NOT_AN_IDENTIFIER}(?:[012]?\d(?::[0-5]\d|\.(?:00|15|30|45)|h[0-5]\d)|\d{1,4} ?(?:[ap]m|ish|hrs|[ecmp][sd]t|utc|gmt)|1?\dp)`,
		`(?:${NUMBER}|an?|few|several|half) ${UNIT}|${NUMBER} (?:times|sessions)`,
		`(?:at|by|before|b4|after|around|until|till?|half|past) ${HOUR}(?: ${MINUTE_WORD})?`,
	)}\b`,
	String.raw`@ ?\d+`,
);

const FRAGMENT = `${UNREAD_MASK}+`;

/** Words that relate two dates or times: alternatives, ranges, offsets, exceptions and corrections. */
const LINK_WORD = joinWords(
	`or and to till til until through thru before after from of past since following prior except but not no unless
	onwards instead rather than maybe possibly either actually wait sorry mean make`,
);
const FILLER_WORD = joinWords('the a on at in i it that um uh');
const LINK = joinPatterns(
	String.raw`[ ,(]+(?:${FILLER_WORD},? )*${LINK_WORD}(?:,? (?:${LINK_WORD}|${FILLER_WORD}))*[ ,]+`,
	' ?[-–—~/&+] ?',
);

/** A word that needs a complement, which the phrase after it must have been. */
const DANGLING_WORD = joinPatterns(
	joinWords(
		`every each other alternate alternating last previous following next upcoming early late mid half past either
		except not most often between within during circa nearly almost or than as at until till til thru since before after
		starting latest earliest twenty thirty forty fifty`,
	),
	'(?:each|every) and',
	`${NOT_A_VISIT}by`,
	HEDGE,
);

/** A number that counts no noun. */
const LONE_NUMBER = String.raw`(?:the )?(?:\d+(?:st|nd|rd|th|:\d\d)?|${NUMBER_WORD})(?!:\d| (?:of|for|in|on|with) )${CLAUSE_END}`;
const COUNTED_NOUN = String.raw`(?:[a-z]+s|people|ppl|pax|\w+ (?:st|street|road|rd|ave|avenue|lane))\b`;
const TIME_ZONE = String.raw`(?:[ecmp][sd]?t|utc|gmt|bst|ces?t|ist|jst|ae[sd]t|sgt|hkt|(?!local )\w+ time(?! ?(?:sheet|table|off|to|for|with))|eastern|pacific)\b`;

/** Besides a function word or a verb, only these may follow an incomplete schedule: "call Sam tomorrow please". */
const TRAILING_WORD = joinWords(
	`please pls plz thanks thx don't again too online downtown home here there outside together
	back off out up into onto over under without unless instead`,
);

/** The contexts in which a fragment at the end of a clause is the topic of the task: "book a table for Feb 14". */
const TOPIC_PREFIX = String.raw`\b(?:(?:for|about|re|of|from|to|since|dated|the|my|our|your|their|last) (?:the |next )?|${PHRASE_MASK}.* (?:to|about|that|if|whether|for|re|because|so|since|is|are|it's) .*)`;

export const ENGLISH_UNREAD_WORD_RULES: UnreadWordRules = {
	dayWord: DAY_WORD,
	timeWord: TIME_WORD,
	beforePhrase: joinPatterns(
		`${FRAGMENT}(?:${LINK}|[ ,]*)`,
		String.raw`\b(?:${UNIT}|${ORDINAL}|eve|end|start|beginning|middle|half|rest) (?:before|after|from|following|of|prior to|ahead of) `,
		String.raw`\b${DANGLING_WORD}[ -]`,
		String.raw`\b${ORDINAL}(?:,| and| or| &) `,
		String.raw`\b\d+(?:[-–~/.:]| or (?:on |at )?)`,
		'@ ?|[a-z]-',
	),
	afterPhrase: joinPatterns(
		`${LINK}${joinPatterns(FRAGMENT, LONE_NUMBER, String.raw`(?:next |last |this |\w+ (?=\w+s\b))?${UNIT}`)}`,
		`[ ,]*(?:(?:on|at|in) )?${FRAGMENT}(?!'s)`,
		` (?:on )?${LONE_NUMBER}`,
		String.raw` (?:ago|earlier|later|onwards?|latest|earliest|or [a-z]+|after next|${UNIT})${CLAUSE_END}`,
		String.raw` (?:in|during|throughout|through) ${MONTHS.pattern}\b`,
		String.raw`,? 19\d\d\b`,
		String.raw` (?:(?:at|by|before|b4|after|around|about|till?) ${HOUR}(?![\d:.,]| ${COUNTED_NOUN})|${HOUR} ?(?:plus|ish|${MINUTE_WORD}))`,
		String.raw`(?<=\w.*) \d[\d.:-]*(?![\w.:-]| ${COUNTED_NOUN})`,
		String.raw`(?: ${joinWords('at on in by around about or and the a half past')})+(?: [a-z]+(?<!engl|span|f)ish)?(?=[ .,]*$)`,
		' at the earliest',
		String.raw` \(?${TIME_ZONE}`,
	),
	anywhere: joinPatterns(
		`${UNREAD_MASK}${CLAUSE_END}(?<!${TOPIC_PREFIX}[${UNREAD_MASK} ]+)`,
		String.raw`\b(?:once|twice|thrice|times|\dx) (?:a|an|per|each|every|daily|weekly)\b`,
		String.raw`\b(?:every|each) (?:\w+ ){0,2}(?:${UNIT}|${FRAGMENT}|${WEEKDAYS.pattern}\b)`,
		String.raw`\b(?:day|night|week|month)s? (?:before|prior|ahead|earlier|in advance|after)\b`,
		String.raw`\b(?:until|till|starting|beginning) ${FRAGMENT}`,
	),
	withRule: joinPatterns(
		String.raw`\b(?:except|excluding|apart from|other than|unless|until|till|but not|skip|starting|ending)\b`,
		String.raw`\b(?:for|from|to|in|during|over|through|throughout) (?:\w+ ){0,4}(?:${FRAGMENT}|${UNIT}|term|semester|spring|summer|autumn|winter)${CLAUSE_END}`,
	),
	withoutDay: joinPatterns(
		String.raw`\bon ${LITERAL_MASK}|(?:\d[./-]\d+|(?<![\w'])(?:mo|tu|we|th|sa|su|[mtwrf]{1,4}))\.?,? ${PHRASE_MASK}`,
		String.raw`\b(?:every|each|${WEEKDAYS.pattern}(?<!the sun)|weekend|payday|\w+(?:'s)? (?:day|eve)(?! (?:care|trip|off|shift))|eid|diwali|hanukkah|passover)\b`,
	),
	withTime: String.raw`(?:\b(?:minutes?|mins?|hours?|hrs?)|\d[hm]) (?:before|after|prior|ahead|early)\b`,
	withIncompleteSchedule: joinPatterns(
		String.raw`\w ${PHRASE_MASK}+(?!${CLAUSE_END}) (?!(?:${TRAILING_WORD}|${TASK_VERB})\b)[a-z]`,
		`${PHRASE_MASK} [a-z]+ ${PHRASE_MASK}+ (?<=^${PHRASE_MASK}.*)(?<!${CLAUSE_END} )[a-z]`,
	),
};
