import { createWordTable, type MatchGroups, PHRASE_MASK } from '../createMatcher';
import { createSchedule } from '../dateValues';
import { hasCalendarUnit } from '../durations';
import type { Repetition } from '../phrase';
import { createRepetition } from '../resolveRule';
import { DURATION, parseDuration, UNITS } from './durations';
import { NUMBER, ORDINAL, parseEnglishNumber } from './numbers';
import { CLAUSE_END, createWordMatcher, DAY_PERIODS, TASK_VERB, WEEKDAYS } from './words';

const ADVERBS = createWordTable<Repetition>({
	daily: { freq: 'daily', interval: 1 },
	everyday: { freq: 'daily', interval: 1 },
	nightly: { freq: 'daily', interval: 1 },
	'on alternate days': { freq: 'daily', interval: 2 },
	weekly: { freq: 'weekly', interval: 1 },
	biweekly: { freq: 'weekly', interval: 2 },
	'bi weekly': { freq: 'weekly', interval: 2 },
	fortnightly: { freq: 'weekly', interval: 2 },
	monthly: { freq: 'monthly', interval: 1 },
	quarterly: { freq: 'monthly', interval: 3 },
	'every quarter': { freq: 'monthly', interval: 3 },
	'each quarter': { freq: 'monthly', interval: 3 },
	'twice a year': { freq: 'monthly', interval: 6 },
	yearly: { freq: 'yearly', interval: 1 },
	annually: { freq: 'yearly', interval: 1 },
});

const REPEAT = '(?:(?:repeat(?:s|ing)?|recurring) )?';
/** Todoist writes "every!" for a rule that counts from completion. */
const EVERY = `${REPEAT}(?:once )?(?:every|each)(?<bang>!)?`;
const UNIT = `(?<unit>${UNITS.pattern})s?`;
const AFTER_COMPLETION =
	"(?<completion> (?:after|from) (?:(?:the )?(?:last )?completion|completing(?: it)?|(?:I |it'?s |it is )?(?:last )?(?:done|finish(?:ed)?|completed?|did)(?: it)?|(?:the )?last (?:time|one)))";

function readRepetition({ other, amount = '1', unit, bang, completion }: MatchGroups) {
	const unitSize = UNITS.getValue(unit);
	const count = other ? 2 : parseEnglishNumber(amount);
	const repetition = unitSize && createRepetition(count, unitSize, Boolean(bang ?? completion));
	return repetition ? createSchedule({ repetition }) : null;
}

export const ENGLISH_REPETITION_MATCHERS = [
	createWordMatcher(
		`${EVERY} (?:(?:(?<other>other|alternate)|(?<amount>${ORDINAL}(?! day of)|${NUMBER})) ?)?(?:single |lunar )?${UNIT}${AFTER_COMPLETION}?`,
		readRepetition,
	),
	createWordMatcher(`once (?:a|per) ${UNIT}`, readRepetition),
	createWordMatcher(`${REPEAT}(?<amount>${NUMBER}) ${UNIT}${AFTER_COMPLETION}`, readRepetition),
	createWordMatcher(`${EVERY} (?<other>other )?(?<period>${DAY_PERIODS.pattern})`, ({ other, period }) =>
		createSchedule({ repetition: { freq: 'daily', interval: other ? 2 : 1 }, period: DAY_PERIODS.getValue(period) }),
	),
	// Before a noun the word is an adjective: "write the weekly report".
	createWordMatcher(
		String.raw`${REPEAT}(?<adverb>${ADVERBS.pattern})(?<!(?:twice|times|\dx) \w+)(?:${CLAUSE_END}|(?= (?:\d|the \d|${WEEKDAYS.pattern}s?\b))|(?<=^\w+)(?= ${TASK_VERB}\b))`,
		({ adverb }) => createSchedule({ repetition: ADVERBS.getValue(adverb) }),
	),
];

/** "Every" before a day that an earlier matcher has read. */
export const ENGLISH_EVERY_MATCHER = createWordMatcher(
	`(?:${EVERY}(?: (?:(?<other>other)|(?<amount>${NUMBER})))?|(?<alternate>(?:every )?alternat(?:e|ing)))(?= ${PHRASE_MASK})`,
	({ bang, other, alternate, amount = '1' }) =>
		createSchedule({
			repetition: { interval: other || alternate ? 2 : parseEnglishNumber(amount) || 1, isCompletionBased: !!bang },
		}),
);

/** The end of a rule by count or duration: "12 times", "for 6 weeks". */
export const ENGLISH_RULE_LIMIT_MATCHERS = [
	createWordMatcher(
		String.raw`(?:(?:for|repeat|ends? after) )?(?:(?<count>${NUMBER})(?: (?:times|occurrences|sessions|lessons|classes)|x)|x ?(?<multiplier>\d{1,3}))(?: (?:in )?total)?(?! (?:a|per|each|daily|weekly)\b)`,
		({ count, multiplier }) => ({ kind: 'ruleCount', count: parseEnglishNumber(count ?? multiplier) }),
	),
	createWordMatcher(`for (?:the next )?(?<length>${DURATION})`, ({ length }) => {
		const duration = parseDuration(length);
		return hasCalendarUnit(duration) ? { kind: 'ruleDuration', duration } : null;
	}),
];
