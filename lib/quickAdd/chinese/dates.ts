import { WORKDAYS } from '@/config/weekdays';
import { addDays } from '@/lib/dates/localDate';
import { getYear } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';

import { createMatcher, createWordTable, HAN, type MatchGroups } from '../createMatcher';
import {
	createNthWeekdaySelector,
	createSchedule,
	createScope,
	extendSchedule,
	LAST,
	selectByRule,
	selectInScope,
	selectInYear,
	selectMonthDay,
	selectQuarterBoundary,
	selectYearDay,
} from '../dateValues';
import { NUMBER, NUMBER_START, parseChineseNumber, YEAR_NUMBER } from './numbers';
import { WEEK, WEEKDAY, WEEKDAYS } from './weekdays';
import { CHINESE_VERB, CLASSIFIER, DAY_PERIODS, NUMBERED_NOUN, YEAR_OFFSETS } from './words';
import { toClockTime } from '../resolveTime';

/** Taiwan's calendar counts years from 1912. */
const MINGUO_YEAR_OFFSET = 1911;
const MONTH_OFFSETS = createWordTable({ 这: 0, 本: 0, 今: 0, 下: 1, 下下: 2 });
const MONTH_BOUNDARIES = createWordTable({
	初: 1,
	中: 15,
	中旬: 15,
	头: 1,
	尾: LAST,
	底: LAST,
	末: LAST,
	最后一天: LAST,
	第一天: 1,
});

export const YEAR = `(?:(?:(?<year>${YEAR_NUMBER}) ?年|民国(?<minguoYear>\\d{3})年|(?<yearOffset>${YEAR_OFFSETS.pattern}))的? ?)`;
const NAMED_MONTH = `${YEAR}?${NUMBER_START}(?<month>${NUMBER}|元) ?月份?`;
const RELATIVE_MONTH = `(?<!一)(?<monthOffset>${MONTH_OFFSETS.pattern})个?月`;
const RANGE_END = `(?=$|[ ,。]|${CHINESE_VERB})`;
const DAY_UNIT = `(?:号(?!${NUMBERED_NOUN})|日(?!元))`;

export function readYear({ year, minguoYear, yearOffset }: MatchGroups, today: LocalDate): number | undefined {
	if (year) return parseChineseNumber(year);
	if (minguoYear) return Number(minguoYear) + MINGUO_YEAR_OFFSET;
	const offset = YEAR_OFFSETS.getValue(yearOffset);
	return offset === undefined ? undefined : getYear(today) + offset;
}

function readMonth(month: string): number {
	return month === '元' ? 1 : parseChineseNumber(month);
}

function selectDay(groups: MatchGroups, day: number, today: LocalDate) {
	if (groups.month) return selectYearDay(today, readMonth(groups.month), day, readYear(groups, today));
	return selectMonthDay(today, day, MONTH_OFFSETS.getValue(groups.monthOffset));
}

/** 第二个周二, 最后一个工作日, 5月的第二个星期日. */
export const CHINESE_NTH_WEEKDAY_MATCHER = createMatcher(
	`(?:(?:${NAMED_MONTH}|${RELATIVE_MONTH})的?)?(?:第(?<ordinal>[一二三四五1-5])|最后一)(?:个|周的?)(?:${WEEK}(?<weekday>${WEEKDAY})|工作日)`,
	(groups, { today }) => {
		const { month, monthOffset, ordinal, weekday } = groups;
		const isoWeekday = WEEKDAYS.getValue(weekday);
		const byMonth = month ? readMonth(month) : undefined;
		if (byMonth !== undefined && (byMonth < 1 || byMonth > 12)) return null;
		const weekOfMonth = ordinal ? parseChineseNumber(ordinal) : LAST;
		const selector = createNthWeekdaySelector(weekOfMonth, isoWeekday ? [isoWeekday] : WORKDAYS, byMonth);
		const value = selectByRule(today, selector);
		const offset = MONTH_OFFSETS.getValue(monthOffset);
		if (month) return selectInYear(value, readYear(groups, today));
		if (offset !== undefined) return selectInScope(value, createScope(today, 'month', offset));
		return extendSchedule(value, { date: undefined, position: 'none' });
	},
);

export const CHINESE_CALENDAR_DATE_MATCHERS = [
	createMatcher(
		String.raw`(?:${NAMED_MONTH}|${RELATIVE_MONTH})的? ?(?<day>${NUMBER})(?: ?(?<unit>[号日])|(?![\d十点时:天周年折]|${CLASSIFIER}))`,
		(groups, { today }) =>
			extendSchedule(selectDay(groups, parseChineseNumber(groups.day), today), {
				position: groups.unit ? 'anywhere' : 'edge',
			}),
	),
	createMatcher(
		`(?:${NAMED_MONTH}|${RELATIVE_MONTH})(?:的|月)?(?<boundary>${MONTH_BOUNDARIES.pattern})(?![心国午文学级稿])`,
		(groups, { today }) => selectDay(groups, MONTH_BOUNDARIES.getValue(groups.boundary) ?? LAST, today),
	),
	createMatcher(
		`${NUMBER_START}(?:(?<offset>${MONTH_OFFSETS.pattern})个?)?季度?的?(?<boundary>[初底末]|最后一天|第一天)`,
		({ offset, boundary }, { today }) => {
			const day = MONTH_BOUNDARIES.getValue(boundary) === 1 ? 1 : LAST;
			return extendSchedule(selectQuarterBoundary(today, day, MONTH_OFFSETS.getValue(offset)), { position: 'edge' });
		},
	),
	createMatcher(
		`月(?<boundary>[初底末头尾]|中旬|中(?![心国午文学]))|(?<dayName>最后一天|第一天)`,
		(groups, { today }) => {
			const value = selectMonthDay(today, MONTH_BOUNDARIES.getValue(groups.boundary ?? groups.dayName) ?? LAST);
			if (groups.dayName) return extendSchedule(value, { date: undefined, position: 'none' });
			return extendSchedule(value, { position: 'edge' });
		},
	),
	createMatcher(`(?:(?<yearOffset>${YEAR_OFFSETS.pattern})年?|年)[底末]`, (groups, { today }) =>
		extendSchedule(selectYearDay(today, 12, LAST, readYear(groups, today)), { position: 'clauseEnd' }),
	),
	createMatcher(`${RELATIVE_MONTH}(?![饼亮子度报薪])(?<within>之?内(?![容部]))?`, (groups, { today }) => {
		const isCurrentMonth = MONTH_OFFSETS.getValue(groups.monthOffset) === 0;
		const { date } = selectDay(groups, groups.within || isCurrentMonth ? LAST : 1, today) ?? {};
		if (groups.within) return { kind: 'schedule', date, isDeadline: true };
		const scope = createScope(today, 'month', MONTH_OFFSETS.getValue(groups.monthOffset) ?? 0);
		return createSchedule({ date, scope, position: isCurrentMonth ? 'none' : 'clauseEnd' });
	}),
	createMatcher(`(?<yearOffset>${YEAR_OFFSETS.pattern})(?=的?[今明]天)`, ({ yearOffset }, { today }) =>
		createSchedule({ scope: createScope(today, 'year', YEAR_OFFSETS.getValue(yearOffset) ?? 0), position: 'none' }),
	),
	// 3.15 is a date with 号 or 日, with deadline wording, in a range, or where it starts a Chinese clause. Elsewhere it is a version or a price.
	createMatcher(
		String.raw`(?<![\w.])(?<month>\d{1,2})\.(?<day>\d{1,2})(?:(?<unit>[号日])|(?<=(?:ddl|DDL|截止[到于]?|日期)[ :]*[\d.]+)(?![\d.])|(?= ?(?:之?前|截止))|(?<=\.\d\d)(?=[-~到至]\d+\.\d\d${RANGE_END})|(?<=\.\d\d[-~到至]\d+\.\d\d)${RANGE_END}|(?<=^[\d.]+)(?= ?[${HAN}])(?! ?(?:[版元折万倍米寸]|公|小时|英寸|${CLASSIFIER})))`,
		(groups, { today }) =>
			extendSchedule(selectDay(groups, Number(groups.day), today), {
				position: groups.unit ? 'anywhere' : 'clauseEnd',
			}),
	),
	createMatcher(
		`(?<![路街巷弄道栋每隔]|${NUMBER}月)${NUMBER_START}(?<day>${NUMBER}) ?(?<unit>${DAY_UNIT})(?!(?<=日)[以之]?[内后])`,
		(groups, { today }) =>
			extendSchedule(selectDay(groups, parseChineseNumber(groups.day), today), {
				// A spelled numeral before 日 is usually a duration or an idiom: 一日三餐.
				position: groups.unit === '日' && !/^\d/.test(groups.day ?? '') ? 'none' : 'edge',
			}),
	),
];

const DAY_OFFSETS = createWordTable({ 今: 0, 明: 1, 听: 1, 后: 2, 大后: 3, 大大后: 4 });

/** Before 明 or 后, these characters form other words, as in 说明天气 and 然后天天练. */
const NOT_IN_WORD =
	'(?<!说明(?!天(?![气然]))|[证发聪文透表声注查照光简今]明|[然最以之前先午饭课明]后|[如至当]今|[收打试旁倾]听)';

/** The Cantonese 听 is "tomorrow" only before a day word that a time or a verb follows. */
const NOT_THE_VERB_LISTEN = `(?:(?<!听)|(?=[日晚朝](?:$|[ ,]|${NUMBER}|${DAY_PERIODS.pattern}|${CHINESE_VERB}(?<!出))))`;

export const CHINESE_RELATIVE_DATE_MATCHERS = [
	createMatcher(
		`(?<day>${DAY_OFFSETS.pattern})${NOT_IN_WORD}${NOT_THE_VERB_LISTEN}(?:(?<!听)(?:天(?!性)|儿个?)|(?<formal>日)|(?<!后)(?<period>[早晚夜晨]|(?<=[今听])朝早?)(?:上(?![班课学线传门交车]))?)(?<within>之?内(?![容部存衣科]))?`,
		({ day, formal, period, within }, { today }) =>
			createSchedule({
				date: addDays(today, DAY_OFFSETS.getValue(day) ?? 0),
				...(period && { period: DAY_PERIODS.getValue(period) }),
				...(within && { isDeadline: true }),
				// The written forms 今日 and 明日 start many names of apps, shows and games.
				position: formal && !within && day !== '听' ? 'clauseEnd' : 'anywhere',
			}),
	),
	createMatcher(String.raw`(?:现在|此刻)(?=[\s。!?]*$)`, (_groups, { now }) =>
		createSchedule({ date: now.calendarDate, clock: toClockTime(now.time) }),
	),
];
