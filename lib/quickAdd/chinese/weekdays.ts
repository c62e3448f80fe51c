import { WORKDAYS } from '@/config/weekdays';
import { addDays } from '@/lib/dates/localDate';

import { createMatcher, createWordTable, PHRASE_MASK } from '../createMatcher';
import { createSchedule, createScope, listWeekdayRange, selectWeekdays, WEEKEND_DAYS } from '../dateValues';
import { addDuration } from '../durations';
import { NUMBER } from './numbers';
import { CLASSIFIER } from './words';

export const WEEKDAYS = createWordTable({
	一: 1,
	二: 2,
	三: 3,
	四: 4,
	五: 5,
	六: 6,
	日: 7,
	天: 7,
	1: 1,
	2: 2,
	3: 3,
	4: 4,
	5: 5,
	6: 6,
	7: 7,
});
const WEEK_OFFSETS = createWordTable({ 这: 0, 本: 0, 今: 0, 下: 1, 下下: 2 });

export const WEEK = '(?:周|星期|礼拜)';
/** Excludes a character that starts the next word: 每周一次, 下周天气, 本周日程. */
export const WEEKDAY = String.raw`(?:(?!一[定直共])[一二三四五六](?![次遍趟点])|日(?![程志历常])|天(?!气)|[1-7](?![\d次遍点:个]|小时|分钟))`;
/** In 整理一下周报 the 下 belongs to the verb. */
const WEEK_PREFIX = `(?:(?<offset>(?<!(?<!${WEEK})一)${WEEK_OFFSETS.pattern})一?个?)`;
/** After a numeral, 周 is a duration, as in 一周三练. */
const NOT_A_DURATION = String.raw`(?<![\d一两二三四五六七八九十几]个?)`;

/** After a word that takes a person, 周 is a surname. */
const NOT_A_SURNAME =
	'(?:(?<!(?<![一二三四五六日天点午上])[跟和与]|[问找给叫请]|通知|联系|告诉)|(?<=请)(?=周.(?:之?前|[上下中]午|[早晚]上)))';

/** A weekday that continues a list without 周. It must not start a time or a quantity. */
const BARE_WEEKDAY = `(?:(?!一[起定直早大共般块])[一二三四五六](?![点时周天月年]|十|分钟|小时|${CLASSIFIER})|日(?![语本文报记常程料用]))`;

function listWeekdays(text: string): number[] {
	return [...text].flatMap(character => WEEKDAYS.getValue(character) ?? []);
}

export const CHINESE_WEEKDAY_MATCHERS = [
	// A range or list that names 周 once: 周一到五, 每周一三五.
	createMatcher(
		`${WEEK_PREFIX}?${WEEK}(?<first>${WEEKDAY}) ?[到至~-] ?(?<last>${WEEKDAY})(?!${CLASSIFIER})`,
		({ offset, first, last }, { today }) => {
			const weekdays = listWeekdayRange(WEEKDAYS.getValue(first) ?? 1, WEEKDAYS.getValue(last) ?? 1);
			const { date = today, findDate } = selectWeekdays(today, weekdays.slice(0, 1), WEEK_OFFSETS.getValue(offset));
			return { ...selectWeekdays(today, weekdays), date, findDate, endDate: addDays(date, weekdays.length - 1) };
		},
	),
	createMatcher(
		`(?=${WEEK})(?<=(?<every>[每逢隔].{0,4})?)${NOT_A_DURATION}(?<![下这本]个?)${WEEK}${WEEKDAY}(?:[、,和及与跟/]?${BARE_WEEKDAY})+`,
		({ every }, { today }, text) => {
			const weekdays = listWeekdays(text);
			const value = selectWeekdays(today, weekdays);
			// 周六日 is the coming weekend, and other lists are timetables.
			if (String(weekdays) === String(WEEKEND_DAYS)) return value;
			return every || weekdays.length > 2 ? { ...value, repetition: { interval: 1 } } : null;
		},
	),
	createMatcher(
		`(?:${WEEK_PREFIX}(?:${WEEK}[的 ]?)?|(?:${NOT_A_DURATION}|(?<=${WEEK}.))${NOT_A_SURNAME})${WEEK}(?<weekday>${WEEKDAY})`,
		({ offset, weekday }, { today }) => {
			const value = selectWeekdays(today, [WEEKDAYS.getValue(weekday) ?? 1], WEEK_OFFSETS.getValue(offset));
			return offset ? { ...value, findDate: undefined } : value;
		},
	),
	createMatcher(`${WEEK_PREFIX}?周?周末|双休日`, ({ offset }, { today }) => ({
		...selectWeekdays(today, WEEKEND_DAYS, WEEK_OFFSETS.getValue(offset)),
		position: offset ? 'anywhere' : 'edge',
	})),
	createMatcher('下一?个工作日', (_groups, { today }) =>
		createSchedule({ date: addDuration(today, { day: 1, weekdays: WORKDAYS }) }),
	),
	createMatcher(`(?<!${NUMBER}个?)(?<statutory>法定)?工作日`, ({ statutory }) =>
		createSchedule({
			selector: { freq: 'weekly', byWeekday: WORKDAYS, ...(statutory && { usesHolidayCalendar: true }) },
			repetition: { interval: 1 },
			position: 'clauseEnd',
		}),
	),
	createMatcher(
		`${WEEK_PREFIX}${WEEK}(?![报年边围期记刊会岁])(?<within>之?内(?![容部]))?`,
		({ offset, within }, { today }) => {
			const weekOffset = WEEK_OFFSETS.getValue(offset) ?? 0;
			const { date } = selectWeekdays(today, [within || weekOffset === 0 ? 7 : 1], weekOffset);
			if (within) return createSchedule({ date, isDeadline: true });
			const scope = createScope(today, 'week', weekOffset);
			return createSchedule({ date, scope, position: weekOffset === 0 ? 'none' : 'clauseEnd' });
		},
	),
];

/** A notice gives the weekday after the date: 1/20(三). */
export const CHINESE_BRACKETED_WEEKDAY_MATCHER = createMatcher(
	String.raw`(?<=${PHRASE_MASK} ?\()(?<weekday>[一二三四五六日])(?=\))`,
	({ weekday }, { today }) => selectWeekdays(today, [WEEKDAYS.getValue(weekday) ?? 1]),
);
