import { createWordTable, joinWords, PHRASE_MASK } from '../createMatcher';
import type { CalendarUnit, DayPeriod } from '../phrase';

/** Numbers each group of space-separated spellings from 1. */
function createNumberedTable(spellingGroups: string[]) {
	const entries = spellingGroups.flatMap((group, index) => group.split(' ').map(word => [word, index + 1] as const));
	return createWordTable(Object.fromEntries(entries));
}

export const WEEKDAYS = createNumberedTable([
	'monday mon',
	'tuesday tues tue',
	'wednesday weds wed',
	'thursday thurs thur thu',
	'friday fri',
	'saturday sat',
	'sunday sun',
]);

export const MONTHS = createNumberedTable([
	'january jan',
	'february feb',
	'march mar',
	'april apr',
	'may',
	'june jun',
	'july jul',
	'august aug',
	'september sept sep',
	'october oct',
	'november nov',
	'december dec',
]);

export const CALENDAR_UNITS = createWordTable<CalendarUnit>({
	day: 'day',
	week: 'week',
	wk: 'week',
	month: 'month',
	year: 'year',
	yr: 'year',
});

export const DAY_PERIODS = createWordTable<DayPeriod>({
	morning: 'morning',
	afternoon: 'afternoon',
	evening: 'evening',
	night: 'night',
});

/** Words that start a new clause or complement, so the phrase before them does not describe them. */
const FUNCTION_WORD = joinWords(
	`about after and around at because before beginning but by deadline due each ending every for from if in near
	of on or please re regarding so starting then through till to until via when while with`.split(/\s+/),
);

/** The verbs that commonly start a task. A phrase before one of them does not describe it. */
export const TASK_VERB = joinWords(
	`ask bake bring buy call cancel clean collect cook do drop email feed finish fix get give go iron leave make meditate
	meet mow order pack pay pick practice practise prepare put read renew return send sort start stretch submit take
	text tidy vacuum visit walk wash watch water write`.split(/\s+/),
);

/** Matches where an English clause ends. */
export const CLAUSE_END = String.raw`(?=\s*(?:$|[,.;:!?()${PHRASE_MASK}]|- )|\s+${FUNCTION_WORD}\b)`;
