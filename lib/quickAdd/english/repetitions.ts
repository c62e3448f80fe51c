import { createWordMatcher, createWordTable, type MatchGroups, PHRASE_MASK } from '../createMatcher';
import { createSchedule } from '../dateValues';
import type { Repetition } from '../phrase';
import { createRepetition } from '../resolveRule';
import { CALENDAR_DURATION, readCalendarDuration } from './durations';
import { NUMBER, parseEnglishNumber } from './numbers';
import { CALENDAR_UNITS, CLAUSE_END, DAY_PERIODS, TASK_VERB } from './words';

const ADVERBS = createWordTable<Repetition>({
	daily: { freq: 'daily', interval: 1 },
	everyday: { freq: 'daily', interval: 1 },
	nightly: { freq: 'daily', interval: 1 },
	weekly: { freq: 'weekly', interval: 1 },
	biweekly: { freq: 'weekly', interval: 2 },
	'bi weekly': { freq: 'weekly', interval: 2 },
	fortnightly: { freq: 'weekly', interval: 2 },
	'every fortnight': { freq: 'weekly', interval: 2 },
	monthly: { freq: 'monthly', interval: 1 },
	quarterly: { freq: 'monthly', interval: 3 },
	'every quarter': { freq: 'monthly', interval: 3 },
	yearly: { freq: 'yearly', interval: 1 },
	annually: { freq: 'yearly', interval: 1 },
});

const REPEAT = '(?:repeat(?:s|ing)? )?';
/** Todoist writes "every!" for a rule that counts from completion. */
const EVERY = `${REPEAT}(?:once )?(?:every|each)(?<bang>!)?`;
const INTERVAL = `(?:(?<other>other|second(?= (?:day|week|month|year)))|(?<amount>${NUMBER}))`;
const AFTER_COMPLETION =
	"(?<completion> (?:after|from) (?:(?:the )?(?:last )?completion|completing(?: it)?|(?:I |it'?s |it is )?(?:last )?(?:done|finish(?:ed)?|completed?|did)(?: it)?))";

function readRepetition(groups: MatchGroups) {
	const amount = groups.other ? 2 : parseEnglishNumber(groups.amount ?? '1');
	const unit = CALENDAR_UNITS.getValue(groups.unit) ?? 'day';
	const repetition = createRepetition({ amount, unit }, Boolean(groups.bang ?? groups.completion));
	return repetition && createSchedule({ repetition });
}

export const ENGLISH_REPETITION_MATCHERS = [
	createWordMatcher(
		`${EVERY} (?:${INTERVAL} ?)?(?:single |lunar )?(?<unit>${CALENDAR_UNITS.pattern})s?${AFTER_COMPLETION}?`,
		readRepetition,
	),
	createWordMatcher(`once (?:a|per) (?<unit>${CALENDAR_UNITS.pattern})`, readRepetition),
	createWordMatcher(
		`${REPEAT}(?<amount>${NUMBER}) (?<unit>${CALENDAR_UNITS.pattern})s?${AFTER_COMPLETION}`,
		readRepetition,
	),
	createWordMatcher(`${EVERY} (?<period>${DAY_PERIODS.pattern})`, ({ period }) =>
		createSchedule({ repetition: { freq: 'daily', interval: 1 }, period: DAY_PERIODS.getValue(period) }),
	),
	createWordMatcher(`${EVERY}(?: ${INTERVAL})?(?= ${PHRASE_MASK})`, ({ bang, other, amount = '1' }) =>
		createSchedule({
			repetition: { interval: other ? 2 : parseEnglishNumber(amount) || 1, isCompletionBased: !!bang },
		}),
	),
	// Before a noun the word is an adjective: "write the weekly report".
	createWordMatcher(
		`${REPEAT}(?<adverb>${ADVERBS.pattern})(?:${CLAUSE_END}|(?<=^\\w+)(?= ${TASK_VERB}\\b))`,
		({ adverb }) => createSchedule({ repetition: ADVERBS.getValue(adverb) }),
	),
];

/** The end of a rule by count or duration: "12 times", "for 6 weeks". */
export const ENGLISH_RULE_LIMIT_MATCHERS = [
	createWordMatcher(
		String.raw`(?:(?:for|repeat|ends? after) )?(?:(?<count>${NUMBER})(?: (?:times|occurrences|sessions)|x)|x(?<multiplier>\d{1,3}))(?: (?:in )?total)?(?! (?:a|per|each) )`,
		({ count, multiplier }) => ({ kind: 'ruleCount', count: parseEnglishNumber(count ?? multiplier) }),
	),
	createWordMatcher(`for (?:the next )?${CALENDAR_DURATION}`, groups => ({
		kind: 'ruleDuration',
		duration: readCalendarDuration(groups),
	})),
];
