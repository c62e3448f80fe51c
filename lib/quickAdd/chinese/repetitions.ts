import { createMatcher, createWordTable, type MatchGroups, PHRASE_MASK } from '../createMatcher';
import { createSchedule } from '../dateValues';
import { hasCalendarUnit, type UnitSize } from '../durations';
import { createRepetition } from '../resolveRule';
import { DURATION, parseDuration, UNITS } from './durations';
import { NUMBER, NUMBER_START, parseChineseNumber } from './numbers';
import { DAY_PERIODS } from './words';

const AFTER_COMPLETION = '(?<completion>(?:每次|上次)?(?:完成|做完)之?后)';
const ONCE = '(?:重复)?(?:一次)?';
const UNIT = `(?<unit>${UNITS.pattern})`;

const HALF_UNITS = createWordTable<UnitSize>({ 月: { unit: 'day', size: 15 }, 年: { unit: 'month', size: 6 } });

/** 每隔一天 skips one day, but in everyday use 每隔三天 means the same as 每三天. */
function readInterval({ skip, amount = '1' }: MatchGroups): number {
	if (amount === '半') return 1;
	const count = amount === '双' ? 2 : parseChineseNumber(amount);
	return skip && count === 1 ? 2 : count;
}

function readRepetition(groups: MatchGroups) {
	const { skip, amount, unit, completion } = groups;
	const unitSize = (amount === '半' ? HALF_UNITS : UNITS).getValue(unit);
	const repetition = unitSize && createRepetition(readInterval(groups), unitSize, Boolean(completion));
	// The written forms 每日, 每周 and 每月 also start nouns: 每日坚果, 每周例会纪要.
	const isAttributive = !amount && !skip && unit !== '天';
	const position = !isAttributive ? 'anywhere' : unit === '日' ? 'clauseEnd' : 'edge';
	return repetition ? createSchedule({ repetition, position }) : null;
}

export const CHINESE_REPETITION_MATCHERS = [
	createMatcher(
		`(?:以后)?${AFTER_COMPLETION}?每(?:(?<skip>隔)|过)? ?个?(?<amount>${NUMBER}|[半双])? ?个?${UNIT}${ONCE}(?:都要?)?`,
		readRepetition,
	),
	createMatcher(`${AFTER_COMPLETION}(?<amount>${NUMBER})个?${UNIT}再?重复`, readRepetition),
	createMatcher(`(?<![间相])(?<skip>隔)(?<amount>${NUMBER})?(?<unit>[天日周])${ONCE}`, readRepetition),
	createMatcher(`${NUMBER_START}(?<amount>${NUMBER}|半)个?${UNIT}一次`, readRepetition),
	createMatcher('天天', () => createSchedule({ repetition: { freq: 'daily', interval: 1 }, position: 'clauseEnd' })),
	createMatcher('每(?<period>[早晚])', ({ period }) =>
		createSchedule({ repetition: { freq: 'daily', interval: 1 }, period: DAY_PERIODS.getValue(period) }),
	),
	createMatcher(
		`(?:以后)?(?:每[个逢]?(?<skip>隔一?个?|双|两个?)?|(?<![相重])逢|(?<alternate>隔))(?=${PHRASE_MASK})`,
		({ skip, alternate }) => createSchedule({ repetition: { interval: skip || alternate ? 2 : 1 } }),
	),
];

/** The end of a rule by count or duration: 共12次, 连续7天. */
export const CHINESE_RULE_LIMIT_MATCHERS = [
	createMatcher(
		String.raw`(?:(?:[一总]?共计?|重复|连续) ?|(?<=[\s,]))(?<count>${NUMBER}) ?(?:次|节课?|期)(?:后?结束)?`,
		({ count }) => ({ kind: 'ruleCount', count: parseChineseNumber(count) }),
	),
	createMatcher(`(?:[一总]?共|连续|持续|坚持|为期) ?(?<length>${DURATION})`, ({ length }) => {
		const duration = parseDuration(length);
		return hasCalendarUnit(duration) ? { kind: 'ruleDuration', duration } : null;
	}),
];
