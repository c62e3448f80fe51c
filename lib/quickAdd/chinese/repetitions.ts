import { createMatcher, createWordTable, type MatchGroups, PHRASE_MASK } from '../createMatcher';
import { createSchedule } from '../dateValues';
import type { CalendarDuration } from '../phrase';
import { createRepetition } from '../resolveRule';
import { CALENDAR_DURATION, readCalendarDuration } from './durations';
import { NUMBER, parseChineseNumber } from './numbers';
import { CALENDAR_UNITS, DAY_PERIODS } from './words';

const NAMED_INTERVALS = createWordTable<CalendarDuration>({
	季度: { amount: 3, unit: 'month' },
	半年: { amount: 6, unit: 'month' },
	半个月: { amount: 15, unit: 'day' },
	双周: { amount: 2, unit: 'week' },
});

const AFTER_COMPLETION = '(?<completion>(?:每次|上次)?(?:完成|做完)之?后)';
const ONCE = '(?:重复)?(?:一次)?';

/** 每隔一天 skips one day, but in everyday use 每隔三天 means the same as 每三天. */
function readInterval({ skip, amount }: MatchGroups): number {
	const count = parseChineseNumber(amount ?? '1');
	return skip && count === 1 ? 2 : count;
}

function readRepetition(groups: MatchGroups) {
	const duration = NAMED_INTERVALS.getValue(groups.named) ?? {
		amount: readInterval(groups),
		unit: CALENDAR_UNITS.getValue(groups.unit) ?? 'day',
	};
	const repetition = createRepetition(duration, Boolean(groups.completion));
	// The written forms 每日, 每周 and 每月 also start nouns: 每日坚果, 每周例会纪要.
	const isAttributive = !groups.amount && !groups.skip && groups.unit !== '天';
	const position = !isAttributive ? 'anywhere' : groups.unit === '日' ? 'clauseEnd' : 'edge';
	return repetition && createSchedule({ repetition, position });
}

export const CHINESE_REPETITION_MATCHERS = [
	createMatcher(
		`${AFTER_COMPLETION}?每(?<skip>隔)? ?(?:个?(?<named>${NAMED_INTERVALS.pattern})|(?<amount>${NUMBER})? ?个?(?<unit>${CALENDAR_UNITS.pattern}))${ONCE}(?:都要?)?`,
		readRepetition,
	),
	createMatcher(`${AFTER_COMPLETION}(?<amount>${NUMBER})个?(?<unit>${CALENDAR_UNITS.pattern})再?重复`, readRepetition),
	createMatcher(`(?<![间相])(?<skip>隔)(?<amount>${NUMBER})?(?<unit>[天日周])${ONCE}`, readRepetition),
	createMatcher(`(?<amount>${NUMBER})个?(?<unit>${CALENDAR_UNITS.pattern})一次`, readRepetition),
	createMatcher('天天', () => createSchedule({ repetition: { freq: 'daily', interval: 1 }, position: 'clauseEnd' })),
	createMatcher('每(?<period>[早晚])', ({ period }) =>
		createSchedule({ repetition: { freq: 'daily', interval: 1 }, period: DAY_PERIODS.getValue(period) }),
	),
	createMatcher(`(?:每[个逢]?(?<skip>隔一?个?|双)?|(?<alternate>隔))(?=${PHRASE_MASK})`, ({ skip, alternate }) =>
		createSchedule({ repetition: { interval: skip || alternate ? 2 : 1 } }),
	),
];

/** The end of a rule by count or duration: 共12次, 连续7天. */
export const CHINESE_RULE_LIMIT_MATCHERS = [
	createMatcher(
		String.raw`(?:(?:[一总]?共计?|重复|连续) ?|(?<=[\s,]))(?<count>${NUMBER}) ?(?:次|节课?|期)(?:后?结束)?`,
		({ count }) => ({ kind: 'ruleCount', count: parseChineseNumber(count) }),
	),
	createMatcher(`(?:[一总]?共|连续|持续|坚持|为期) ?${CALENDAR_DURATION}`, groups => ({
		kind: 'ruleDuration',
		duration: readCalendarDuration(groups),
	})),
];
