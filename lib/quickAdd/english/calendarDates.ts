import { WORKDAYS } from '@/config/weekdays';
import { createLocalDate } from '@/lib/dates/localDate';

import { type MatchGroups, PHRASE_MASK } from '../createMatcher';
import {
	createNthWeekdaySelector,
	createSchedule,
	extendSchedule,
	LAST,
	selectByRule,
	selectMonthDay,
	selectYearDay,
} from '../dateValues';
import type { ParseContext } from '../phrase';
import { NUMBER_WORD, ORDINAL, parseEnglishNumber } from './numbers';
import { CLAUSE_END, createWordMatcher, MONTHS, NOT_AN_IDENTIFIER, TASK_VERB, WEEKDAYS, WORKDAY } from './words';

const MONTH = String.raw`(?<month>${MONTHS.pattern})(?![a-z])`;
/** A number before one of these is an hour or a quantity. */
const NOT_A_DAY = String.raw`(?![:.]\d| ?(?:[ap]\.?m\b|o'? ?clock|h(?:ou)?rs?\b|min))`;
const JOINED_YEAR = String.raw`(?:(?:[/-]|,? (?:of )?)(?<year>2[01]\d\d)|,? (?:'|two thousand (?:and )?|twenty (?=twenty|thirty))(?<shortYear>\d\d|${NUMBER_WORD}))?`;
const OF_THE_MONTH = '(?<ofMonth> (?:of|in) (?:the )?month)';
const MAX_WEEK_OF_MONTH = 5;

function readOrdinal(text = ''): number {
	return /last/i.test(text) ? LAST : parseEnglishNumber(text);
}

function readDate({ month, day, spokenDay, year, shortYear }: MatchGroups, { today }: ParseContext, text: string) {
	const fullYear = shortYear ? 2000 + parseEnglishNumber(shortYear) : Number(year) || undefined;
	const value = selectYearDay(today, MONTHS.getValue(month) ?? 0, readOrdinal(day ?? spokenDay), fullYear);
	// "May" and "march" are also verbs.
	return extendSchedule(value, { position: /\b(?:may|march)\b/.test(text) ? 'edge' : 'anywhere' });
}

/** Dates with a month name: "the 5th of May", "March 8", "June twenty first", "the second Tuesday of November". */
export const ENGLISH_CALENDAR_DATE_MATCHERS = [
	createWordMatcher(
		`(?:the )?(?<ordinal>${ORDINAL}|last)` +
			// In "first and third Monday" the first ordinal takes the weekday of the second.
			`(?: (?<weekday>${WEEKDAYS.pattern})| ${WORKDAY}|(?= (?:and|&) (?:${ORDINAL}|last) (?<sharedWeekday>${WEEKDAYS.pattern})))` +
			`(?:${OF_THE_MONTH}| (?:of|in) ${MONTH})?(?! (?:before|after|from))`,
		({ ordinal, weekday, sharedWeekday, month, ofMonth }, { today }) => {
			const weekOfMonth = readOrdinal(ordinal);
			if (weekOfMonth === 0 || weekOfMonth > MAX_WEEK_OF_MONTH) return null;
			const isoWeekday = WEEKDAYS.getValue(weekday ?? sharedWeekday);
			const selector = createNthWeekdaySelector(
				weekOfMonth,
				isoWeekday ? [isoWeekday] : WORKDAYS,
				MONTHS.getValue(month),
			);
			const value = selectByRule(today, selector);
			// "The first Thursday of the month" is a routine. Without a month, "last Friday" is in the past, so it counts only beside a rule or a month.
			if (ofMonth) return extendSchedule(value, { repetition: { interval: 1 } });
			return month ? value : extendSchedule(value, { date: undefined, position: 'none' });
		},
	),
	createWordMatcher(String.raw`(?<year>2[01]\d\d)[/-]${MONTH}[/-](?<day>\d{1,2})`, readDate),
	createWordMatcher(
		String.raw`(?:the )?(?:(?<day>${ORDINAL}|last(?= day)|(?=\d)${NOT_AN_IDENTIFIER}(?<!\bat )\d{1,2})(?: day)?(?: of | in |\. |[ /-]?))${MONTH}(?:\.(?= \d))?${JOINED_YEAR}` +
			String.raw`(?! (?:be|have|need|not)\b|(?<=[a-z] \d+ [a-z]+) [a-z]+[^s\W]s$| \d{1,2}(?:st|nd|rd|th)?\b${NOT_A_DAY}(?![-–]| to \d))`,
		readDate,
	),
	createWordMatcher(
		String.raw`${MONTH}[.,]?[ /-]?(?:the )?(?:(?<day>${ORDINAL}(?<=\d\w\w)|\d{1,2})${NOT_A_DAY}|(?<spokenDay>${ORDINAL}|${NUMBER_WORD})(?:${CLAUSE_END}|(?= \d| ${NUMBER_WORD})|(?<=th|third)))${JOINED_YEAR}`,
		readDate,
	),
];

/** "the 15th", "the last day of the month", and the year or month that narrows an adjacent day. */
export const ENGLISH_MONTH_DAY_MATCHERS = [
	createWordMatcher(
		`(?<article>the )?(?<ordinal>${ORDINAL}|last(?= day))(?<!(?:'s|\\b(?:his|her|my|our|their|in|a)) \\w+)(?: day)?` +
			String.raw`(?:${OF_THE_MONTH}|(?! of (?!${PHRASE_MASK}))${CLAUSE_END}|(?= ?[-–/] ?\d)|(?<=\bon the [\w -]+)(?= ${TASK_VERB} )|(?<=(?:^(?:on|by|before) the|\b(?:every|each)(?= \d+\w\w ${TASK_VERB}\b)|${PHRASE_MASK},?(?: the)?) \d+\w\w))`,
		({ article, ordinal = '', ofMonth }, { today }) => {
			const hasDigits = /^\d/.test(ordinal);
			const value = selectMonthDay(today, readOrdinal(ordinal));
			if (ofMonth || (article && hasDigits)) return value;
			// A bare word such as "first" is usually an adverb.
			if (!article && !hasDigits && !/last/i.test(ordinal)) return null;
			return extendSchedule(value, { position: hasDigits ? 'clauseEnd' : 'none' });
		},
	),
	// Without a suffix, a number is a day only beside another phrase: "20 of next month", "8pm on 15".
	createWordMatcher(
		String.raw`(?<day>\d{1,2})(?:(?= of ${PHRASE_MASK})|(?<=\bon (?:the )?\d+)(?= ${PHRASE_MASK})|(?<=${PHRASE_MASK} on (?:the )?\d+)${CLAUSE_END})`,
		({ day }, { today }) => extendSchedule(selectMonthDay(today, Number(day)), { position: 'none' }),
	),
	createWordMatcher(String.raw`(?<year>2[01]\d\d)(?<=${PHRASE_MASK},? (?:of |in )?\d+)`, ({ year }) =>
		createSchedule({ scope: { unit: 'year', startDate: createLocalDate(Number(year), 1, 1) }, position: 'none' }),
	),
];
