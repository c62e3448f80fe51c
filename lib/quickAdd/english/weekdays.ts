import { WORKDAYS } from '@/config/weekdays';

import { createWordMatcher } from '../createMatcher';
import { listWeekdayRange, selectWeekday, selectWeekdays, selectWeekend, WEEKEND_DAYS } from '../dateValues';
import { WEEKDAYS } from './words';

const WEEKDAY = WEEKDAYS.pattern;
const WEEKDAY_PATTERN = new RegExp(WEEKDAY, 'gi');
const LIST_SEPARATOR = '(?:,? (?:and|&) |, ?|[/&+ ])';

/** These abbreviations are also words, and in capitals they are acronyms. */
const AMBIGUOUS_ABBREVIATION_PATTERN = /^(?:sat|sun|wed|weds|mon)$/i;

function listWeekdays(text: string): number[] {
	return (text.match(WEEKDAY_PATTERN) ?? []).flatMap(word => WEEKDAYS.getValue(word) ?? []);
}

export const ENGLISH_WEEKDAY_MATCHERS = [
	createWordMatcher(
		'(?:this(?: coming)?|(?:on|over|at) the|(?<next>next)|(?<=(?:by|before) )the) weekend',
		({ next }, { now }) => selectWeekend(now.planningDate, next ? 1 : 0),
	),
	createWordMatcher(`(?:from )?${WEEKDAY}(?: ?[-–] ?| (?:to|through|thru) )${WEEKDAY}`, (_groups, _context, text) => {
		const [first = 1, last = 1] = listWeekdays(text);
		return selectWeekdays(listWeekdayRange(first, last));
	}),
	// A plural repeats by itself: "on Mondays and Thursdays".
	createWordMatcher(`${WEEKDAY}(?<=day)s(?:${LIST_SEPARATOR}${WEEKDAY}s)*`, (_groups, _context, text) => ({
		...selectWeekdays(listWeekdays(text)),
		repetition: { interval: 1 },
		position: /^[A-Z]/.test(text) ? 'clauseEnd' : 'edge',
	})),
	createWordMatcher(`${WEEKDAY}(?:${LIST_SEPARATOR}${WEEKDAY})+`, (_groups, _context, text) =>
		selectWeekdays(listWeekdays(text)),
	),
	createWordMatcher(
		'(?:(?<weekend>weekend)|(?:week|work ?|working |business )day)(?<plural>s)?',
		({ weekend, plural }) => ({
			...selectWeekdays(weekend ? WEEKEND_DAYS : WORKDAYS),
			...(plural && { repetition: { interval: 1 } }),
			position: plural ? 'clauseEnd' : 'none',
		}),
	),
	// After a person, a weekday cannot describe the next word: "meet Sam Monday downtown".
	createWordMatcher(
		'(?<= (?:(?!Next|This|Last)[A-Z][a-z]+|him|them|mom|mum|dad) )(?<weekday>[A-Za-z]+day)(?= [a-z])(?! (?:of|next|this|after)\\b)',
		({ weekday }, { now }) => {
			const isoWeekday = WEEKDAYS.getValue(weekday);
			return isoWeekday ? selectWeekday(now.planningDate, isoWeekday) : null;
		},
		'',
	),
	createWordMatcher(
		`(?:(?<prefix>this coming|this|coming|(?<next>next week,?(?: on)?|next)) )?(?<weekday>${WEEKDAY})` +
			'(?<suffix> this week|(?<nextWeek> (?:of )?next week)|(?<afterNext> after next))?',
		({ prefix, next, weekday = '', suffix, nextWeek, afterNext }, { now }) => {
			const weekOffset = afterNext ? 2 : next || nextWeek ? 1 : 0;
			const value = selectWeekday(now.planningDate, WEEKDAYS.getValue(weekday) ?? 1, weekOffset);
			if (prefix || suffix) return value;
			if (!AMBIGUOUS_ABBREVIATION_PATTERN.test(weekday)) return { ...value, position: 'edge' };
			return { ...value, position: weekday === weekday.toUpperCase() ? 'none' : 'clauseEnd' };
		},
	),
];
