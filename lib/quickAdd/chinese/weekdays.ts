import { WORKDAYS } from '@/config/weekdays';

import { createMatcher, createWordTable } from '../createMatcher';
import { createSchedule, listWeekdayRange, selectWeekday, selectWeekdays, selectWeekend } from '../dateValues';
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
const WEEK_OFFSETS = createWordTable({ 这: 0, 本: 0, 下: 1, 下下: 2 });

export const WEEK = '(?:周|星期|礼拜)';
/** Excludes a character that starts the next word: 每周一次, 下周天气, 本周日程. */
export const WEEKDAY = String.raw`(?:[一二三四五六](?![次遍趟点])|日(?![程志历常])|天(?!气)|[1-7](?![\d次遍点:个]|小时|分钟))`;
/** In 整理一下周报 the 下 belongs to the verb. */
const WEEK_PREFIX = `(?:(?<offset>(?<!(?<!${WEEK})一)${WEEK_OFFSETS.pattern})一?个?)`;
/** After a numeral, 周 is a duration, as in 一周三练. */
const NOT_A_DURATION = String.raw`(?<![\d一两二三四五六七八九十几]个?)`;

/** After a word that takes a person, 周 is a surname. */
const NOT_A_SURNAME = '(?<![问找给跟和与叫请]|通知|联系|告诉)';

/** A weekday that continues a list without 周. It must not start a time or a quantity. */
const BARE_WEEKDAY = `(?:[一二三四五六](?![点时起]|十|${CLASSIFIER})|日(?![语本文报记常程料用]))`;
const LIST_SEPARATOR = '[、,和及与跟/ ]';

function listWeekdays(text: string): number[] {
	return [...text].flatMap(character => WEEKDAYS.getValue(character) ?? []);
}

export const CHINESE_WEEKDAY_MATCHERS = [
	createMatcher(`${WEEK}${WEEKDAY} ?[到至~-] ?${WEEK}?${WEEKDAY}(?!${CLASSIFIER})`, (_groups, _context, text) => {
		const [first = 1, last = 1] = listWeekdays(text);
		return selectWeekdays(listWeekdayRange(first, last));
	}),
	createMatcher(
		`(?<=[每逢隔周期拜][个的 ]?)${WEEK}${WEEKDAY}(?:${LIST_SEPARATOR}?${WEEK}${WEEKDAY}|[、,和及与跟/]?${BARE_WEEKDAY})+`,
		(_groups, _context, text) => selectWeekdays(listWeekdays(text)),
	),
	createMatcher(`${WEEK}${WEEKDAY}(?:[、,和及与跟/]?${WEEK}${WEEKDAY})+`, (_groups, _context, text) =>
		selectWeekdays(listWeekdays(text)),
	),
	createMatcher(
		`(?:${WEEK_PREFIX}(?:${WEEK}[的 ]?)?|${NOT_A_DURATION}${NOT_A_SURNAME})${WEEK}(?<weekday>${WEEKDAY})`,
		({ offset, weekday }, { now }) =>
			selectWeekday(now.planningDate, WEEKDAYS.getValue(weekday) ?? 1, WEEK_OFFSETS.getValue(offset)),
	),
	createMatcher(`${WEEK_PREFIX}?周?周末`, ({ offset }, { now }) => ({
		...selectWeekend(now.planningDate, WEEK_OFFSETS.getValue(offset)),
		position: offset ? 'anywhere' : 'edge',
	})),
	createMatcher(`(?<!${NUMBER}个)工作日`, () =>
		createSchedule({ ...selectWeekdays(WORKDAYS), repetition: { interval: 1 }, position: 'clauseEnd' }),
	),
	createMatcher(
		`${WEEK_PREFIX}${WEEK}(?![报年边围期记刊会岁])(?<within>之?内(?![容部]))?`,
		({ offset, within }, { now }) => {
			const weekOffset = WEEK_OFFSETS.getValue(offset) ?? 0;
			const { date } = selectWeekday(now.planningDate, within || weekOffset === 0 ? 7 : 1, weekOffset);
			if (within) return createSchedule({ date, isDeadline: true });
			return createSchedule({ date, position: weekOffset === 0 ? 'none' : 'clauseEnd' });
		},
	),
];
