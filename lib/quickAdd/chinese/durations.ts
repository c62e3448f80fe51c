import { createMatcher, type MatchGroups } from '../createMatcher';
import { addDuration, createMinuteOffset, createSchedule } from '../dateValues';
import type { CalendarDuration } from '../phrase';
import { NUMBER, NUMBER_START, parseChineseNumber } from './numbers';
import { CALENDAR_UNITS, CHINESE_VERB } from './words';

const HOUR_UNIT = '(?:小时|钟头)';

const CLOCK_DURATION = `${NUMBER_START}(?:${[
	`(?<halfHour>半个?${HOUR_UNIT})`,
	String.raw`(?<hours>\d{1,2}\.\d{1,2}|${NUMBER}) ?个?(?<half>半)?${HOUR_UNIT}(?:(?<halfAfter>半)|零?(?<extraMinutes>${NUMBER})分钟?)?`,
	`(?<minutes>${NUMBER}) ?分钟`,
	'(?<quarters>[一两三])刻钟',
].join('|')})`;

/** A number of months needs 个: 3月 is March. */
export const CALENDAR_DURATION = `${NUMBER_START}(?:(?<amount>${NUMBER}) ?(?:个|(?!月))(?<unit>${CALENDAR_UNITS.pattern})|半个?(?<halfUnit>[月年]))`;

/** 后 is "after" unless it starts one of these words. */
const OFFSET_SUFFIX = '(?<suffix>[以之过]?后(?![台端勤备续])|(?<within>[以之]?内(?![容部存衣科])))?';

function readMinutes(groups: MatchGroups): number {
	const hasHalfHour = Boolean(groups.halfHour ?? groups.half ?? groups.halfAfter);
	const hourCount =
		parseChineseNumber(groups.hours) + parseChineseNumber(groups.quarters) / 4 + (hasHalfHour ? 0.5 : 0);
	return Math.round(hourCount * 60) + parseChineseNumber(groups.minutes ?? groups.extraMinutes);
}

export function readCalendarDuration({ amount, unit, halfUnit }: MatchGroups): CalendarDuration {
	if (halfUnit) return halfUnit === '月' ? { amount: 15, unit: 'day' } : { amount: 6, unit: 'month' };
	return { amount: parseChineseNumber(amount), unit: CALENDAR_UNITS.getValue(unit) ?? 'day' };
}

const OFFSET_PREFIX = '(?<prefix>(?<![不超经通度错跳难])再?过)?';

/** 30分钟后, 过两天, 一周内. */
export const CHINESE_OFFSET_MATCHERS = [
	createMatcher(`${OFFSET_PREFIX}${CLOCK_DURATION}${OFFSET_SUFFIX}`, (groups, { now }) =>
		groups.prefix || groups.suffix
			? createSchedule({ ...createMinuteOffset(now, readMinutes(groups)), ...(groups.within && { isDeadline: true }) })
			: null,
	),
	createMatcher(`${OFFSET_PREFIX}(?<!月|完成)${CALENDAR_DURATION}${OFFSET_SUFFIX}`, (groups, { now }) =>
		groups.prefix || groups.suffix
			? createSchedule({
					date: addDuration(now.planningDate, readCalendarDuration(groups)),
					position: groups.suffix ? 'anywhere' : 'edge',
					...(groups.within && { isDeadline: true }),
				})
			: null,
	),
];

/** 15分钟, 一个半小时, 花半小时. */
export const CHINESE_ESTIMATE_MATCHER = createMatcher(
	`(?<!提前|迟到|推迟|延长|缩短|超过|不到|[每隔前后到至])(?<prefix>(?:预计|估计|大约|大概|需要|耗时|用时|(?<![浇买赏种插])花|(?<![使费信])用|(?<![预签])约)+ ?)?` +
		`${CLOCK_DURATION}(?:左右)?(?![前的])(?:时间(?=${CHINESE_VERB}))?`,
	groups => ({ kind: 'estimate', minutes: readMinutes(groups), position: 'clauseEnd' }),
);
