import { WORKDAYS } from '@/config/weekdays';
import { addDays } from '@/lib/dates/localDate';

import { createWordTable, PHRASE_MASK } from '../createMatcher';
import { selectWeekdays, WEEKEND_DAYS } from '../dateValues';
import { addDuration } from '../durations';
import { AMOUNT } from './numbers';
import { CLAUSE_END, createWordMatcher, TASK_VERB, WEEKDAYS, WORKDAY } from './words';

const WEEKDAY_SETS = createWordTable({
	mwf: [1, 3, 5],
	'm/w/f': [1, 3, 5],
	tth: [2, 4],
	't/th': [2, 4],
	'm f': WORKDAYS,
});

/** These abbreviations are also words, and in capitals they are acronyms. */
const AMBIGUOUS_ABBREVIATION_PATTERN = /^(?:sat|sun|wed|weds|mon)$/i;

export const ENGLISH_WEEKDAY_MATCHERS = [
	createWordMatcher(
		'(?:this(?: coming)?|(?:on|over|at|during) the|(?<next>next)|(?<=(?:by|before) )the) (?:weekend|wknd)',
		({ next }, { today }) => selectWeekdays(today, WEEKEND_DAYS, next ? 1 : 0),
	),
	// A plural repeats by itself: "on Mondays". Alone in the middle of a sentence it may be part of a name.
	createWordMatcher(
		`(?<weekday>${WEEKDAYS.pattern})(?<=day)s(?=(?<nextWord> [a-z])?)`,
		({ weekday, nextWord }, { today }) => ({
			...selectWeekdays(today, [WEEKDAYS.getValue(weekday) ?? 1]),
			repetition: { interval: 1 },
			position: nextWord ? 'clauseStart' : 'edge',
		}),
	),
	createWordMatcher(`(?<days>${WEEKDAY_SETS.pattern})`, ({ days }, { today }) => ({
		...selectWeekdays(today, WEEKDAY_SETS.getValue(days) ?? WORKDAYS),
		repetition: { interval: 1 },
		position: 'clauseEnd',
	})),
	createWordMatcher(`(?:the )?next ${WORKDAY}`, (_groups, { today }) => ({
		kind: 'schedule',
		date: addDuration(today, { day: 1, weekdays: WORKDAYS }),
	})),
	createWordMatcher(
		String.raw`(?:(?<weekend>weekend)|${WORKDAY}|(?<nights>weeknight))(?<plural>s)?(?<!\b${AMOUNT} \w+(?: days?)?)`,
		({ weekend, nights, plural }, { today }) => ({
			...selectWeekdays(today, weekend ? WEEKEND_DAYS : WORKDAYS),
			...(plural ? { repetition: { interval: 1 } } : !weekend && { date: undefined }),
			...(nights && { period: 'night' }),
			position: plural ? 'clauseEnd' : 'none',
		}),
	),
	// After a person, a weekday cannot describe the next word: "meet Sam Monday downtown".
	createWordMatcher(
		'(?<weekday>[A-Za-z]+day)(?<= (?:(?!Next|This|Last|Black|Good|Easter)[A-Z][a-z]+|him|them|mom|mum|dad) \\w+)(?= [a-z])(?! after next| week)',
		({ weekday }, { today }) => {
			const isoWeekday = WEEKDAYS.getValue(weekday);
			return isoWeekday ? selectWeekdays(today, [isoWeekday]) : null;
		},
		'',
	),
	createWordMatcher(
		String.raw`(?<!black |good |easter )(?:(?<prefix>this|(?<coming>(?:this |the |(?=(?:up)?coming)(?<=^|\bon |\bby |^${TASK_VERB} .*))(?:up)?coming)|(?<next>next|nxt)) )?(?<weekday>${WEEKDAYS.pattern})(?:\.(?= [\d${PHRASE_MASK}]))?(?:(?<afterNext> after next)|(?<weekLater> week${CLAUSE_END}))?`,
		({ prefix, coming, next, weekday = '', afterNext, weekLater }, { today }) => {
			const weekdays = [WEEKDAYS.getValue(weekday) ?? 1];
			const value = selectWeekdays(
				addDays(today, weekLater ? 7 : coming ? 1 : 0),
				weekdays,
				afterNext ? 2 : next ? 1 : 0,
			);
			if (prefix || afterNext || weekLater) return { ...value, findDate: undefined };
			if (!AMBIGUOUS_ABBREVIATION_PATTERN.test(weekday)) return { ...value, position: 'edge' };
			return { ...value, position: weekday === weekday.toUpperCase() ? 'none' : 'clauseEnd' };
		},
	),
];
