import { WORKDAYS } from '@/config/weekdays';
import { addMonths, getMonthStart } from '@/lib/dates/localMonth';

import { createWordMatcher, type MatchGroups } from '../createMatcher';
import {
	createNthWeekdaySelector,
	extendSchedule,
	LAST,
	selectMonthDay,
	selectNextDate,
	selectYearDay,
} from '../dateValues';
import { NUMBER_WORD, ORDINAL, parseEnglishNumber } from './numbers';
import { CLAUSE_END, MONTHS, WEEKDAYS } from './words';

const OF_MONTH = '(?<ofMonth> of (?:the|(?<current>this)|(?<next>next)) month)';
const MAX_WEEK_OF_MONTH = 5;

function readOrdinal(text = ''): number {
	return /last/i.test(text) ? LAST : parseEnglishNumber(text);
}

function readMonthOffset({ current, next, nextBefore }: MatchGroups): number | undefined {
	if (next || nextBefore) return 1;
	return current ? 0 : undefined;
}

/** "the second Tuesday", "the last weekday of the month", "the fourth Thursday of November". */
export const ENGLISH_NTH_WEEKDAY_MATCHER = createWordMatcher(
	`(?:the )?(?<ordinal>${ORDINAL}|last) (?:(?<weekday>${WEEKDAYS.pattern})|(?:week|work ?|working |business )day)` +
		`(?:${OF_MONTH}| (?:of|in) (?<month>${MONTHS.pattern}))?`,
	(groups, { now }) => {
		const weekOfMonth = readOrdinal(groups.ordinal);
		if (weekOfMonth === 0 || weekOfMonth > MAX_WEEK_OF_MONTH) return null;
		const weekday = WEEKDAYS.getValue(groups.weekday);
		const month = MONTHS.getValue(groups.month);
		const selector = createNthWeekdaySelector(weekOfMonth, weekday ? [weekday] : WORKDAYS, month);
		// Without a month, "last Friday" is in the past, so it counts only as part of a rule.
		if (!groups.ofMonth && !month) return { kind: 'schedule', selector };
		return selectNextDate(selector, groups.next ? addMonths(getMonthStart(now.planningDate), 1) : now.planningDate);
	},
);

/** "the 15th", "the last day of the month", "next month on the 3rd". Dates with a month name are matched before it. */
export const ENGLISH_MONTH_DAY_MATCHERS = [
	createWordMatcher(
		`(?<month>${MONTHS.pattern}) (?:the (?<ordinal>${ORDINAL})|(?<cardinal>${NUMBER_WORD}))${CLAUSE_END}`,
		({ month, ordinal, cardinal }, { now }) =>
			selectYearDay(now.planningDate, MONTHS.getValue(month) ?? 0, parseEnglishNumber(ordinal ?? cardinal)),
	),
	createWordMatcher(
		`(?<!'s |\\b(?:his|her|my|our|their|at|in) )(?<nextBefore>next month,? (?:on )?)?(?<article>the )?(?<ordinal>${ORDINAL}|last(?= day))(?: day)?` +
			String.raw`(?:${OF_MONTH}|${CLAUSE_END}|(?<=^(?:on|by|before) the \d+\w\w))`,
		(groups, { now }) => {
			const hasMonth = Boolean(groups.ofMonth ?? groups.nextBefore);
			const hasDigits = /^\d/.test(groups.ordinal ?? '');
			const value = selectMonthDay(now.planningDate, readOrdinal(groups.ordinal), readMonthOffset(groups));
			if (hasMonth || (groups.article && hasDigits)) return value;
			// A bare word such as "first" is usually an adverb.
			if (!groups.article && !hasDigits) return value && { kind: 'schedule', selector: value.selector };
			return extendSchedule(value, { position: hasDigits ? 'clauseEnd' : 'none' });
		},
	),
];
