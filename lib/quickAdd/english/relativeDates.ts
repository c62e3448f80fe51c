import { addDays } from '@/lib/dates/localDate';
import { getYear } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';

import { createWordTable, PHRASE_MASK } from '../createMatcher';
import {
	createSchedule,
	createScope,
	extendSchedule,
	LAST,
	selectMonthDay,
	selectQuarterBoundary,
	selectWeekdays,
	selectYearDay,
} from '../dateValues';
import { toClockTime } from '../resolveTime';
import { CLAUSE_END, createWordMatcher, DAY_PERIODS, MONTHS, WEEKDAYS } from './words';

const DAY_OFFSETS = createWordTable({
	today: 0,
	'later today': 0,
	'later on today': 0,
	tdy: 0,
	...Object.fromEntries(
		'tomorrow tomorow tommorow tommorrow tomoz tomo tmrw tmr tmw 2moro'.split(' ').map(word => [word, 1]),
	),
});

const BOUNDARIES = createWordTable({ start: 1, beginning: 1, middle: 15, mid: 15, end: LAST });
const ABBREVIATED_ENDS = createWordTable({ eow: 'week', eom: 'month', eoq: 'quarter', eoy: 'year' });
const PERIOD_UNIT = 'week|month|quarter|year';
const WEEKDAY_BY_BOUNDARY: Record<number, number> = { 1: 1, 15: 3, [LAST]: 5 };

/** `boundary` is a value of BOUNDARIES. `offset` counts periods from the current one. */
function selectBoundary(today: LocalDate, unit: string, boundary: number, offset: number) {
	if (unit === 'week') return selectWeekdays(today, [WEEKDAY_BY_BOUNDARY[boundary] ?? 1], offset);
	if (unit === 'month') return selectMonthDay(today, boundary, offset || undefined);
	if (boundary !== 1 && boundary !== LAST) return null;
	if (unit === 'quarter') return selectQuarterBoundary(today, boundary, offset);
	return selectYearDay(today, boundary === 1 ? 1 : 12, boundary, offset ? getYear(today) + offset : undefined);
}

export const ENGLISH_RELATIVE_DATE_MATCHERS = [
	createWordMatcher(
		`(?:at )?(?:the )?(?:(?:(?<boundary>${BOUNDARIES.pattern})(?: of |[ -])|(?<dayOf>first|last) day of (?=(?:each|every|the) quarter))(?:the |this |(?<every>each |every )|(?<next>next ))?` +
			String.raw`(?:(?<unit>${PERIOD_UNIT})|(?<month>${MONTHS.pattern}))|(?<unitFirst>month|quarter|year)[ -]end|(?<abbreviation>${ABBREVIATED_ENDS.pattern}))`,
		({ boundary = 'end', dayOf, every, next, unit, month, unitFirst, abbreviation }, { today }) => {
			const day = /first/i.test(dayOf ?? '') ? 1 : (BOUNDARIES.getValue(boundary) ?? LAST);
			const periodUnit = (unit ?? unitFirst ?? ABBREVIATED_ENDS.getValue(abbreviation) ?? '').toLowerCase();
			const value = month
				? selectYearDay(today, MONTHS.getValue(month) ?? 0, day)
				: selectBoundary(today, periodUnit, day, next ? 1 : 0);
			return extendSchedule(value, {
				position: unitFirst ? 'clauseEnd' : 'edge',
				...(every && { repetition: { interval: 1 } }),
			});
		},
	),
	createWordMatcher(
		`eod|cob|eob|close of (?:business|play)|(?:the )?end of (?:the )?(?:work ?|business )?day|(?:the )?end of(?= (?:this |next |the )?(?:${DAY_OFFSETS.pattern}|${WEEKDAYS.pattern})\\b)`,
		() => createSchedule({ isDeadline: true, position: 'clauseEnd' }),
	),
	createWordMatcher(
		`(?<after>(?<!\\b(?:a|one|1) )(?:the )?day after )?(?<day>${DAY_OFFSETS.pattern})`,
		({ after, day }, { today }) =>
			createSchedule({ date: addDays(today, (DAY_OFFSETS.getValue(day) ?? 0) + (after ? 1 : 0)) }),
	),
	createWordMatcher(
		`(?:later )?(?:tonight|tonite|2nite|this (?<period>${DAY_PERIODS.pattern}))`,
		({ period }, { today }) => createSchedule({ date: today, period: DAY_PERIODS.getValue(period) ?? 'night' }),
	),
	createWordMatcher(
		String.raw`(?:right )?now(?<!\b(?:from|for|by|until|till|of) (?:right )?now)(?=[\s.!?${PHRASE_MASK}]*$)`,
		(_groups, { now }) => createSchedule({ date: now.calendarDate, clock: toClockTime(now.time) }),
	),
	createWordMatcher(
		`(?:early )?(?:(?<!\\bthe )next|(?<=\\bof )the (?:next|following)|(?<current>this|the current)) (?<unit>week|wk|month|year)|(?:the )?(?<afterNext>week|month) after next${CLAUSE_END}`,
		({ current, unit, afterNext }, { today }, text) => {
			const unitText = (unit ?? afterNext ?? '').toLowerCase();
			const scopeUnit = unitText === 'month' || unitText === 'year' ? unitText : 'week';
			const scope = createScope(today, scopeUnit, current ? 0 : afterNext ? 2 : 1);
			if (scopeUnit === 'year') return /^early/i.test(text) ? null : createSchedule({ scope, position: 'none' });
			if (!current) return createSchedule({ scope, date: scope.startDate, position: 'edge' });
			// The current week or month has a date only as a deadline: "by this week".
			const lastDay = scopeUnit === 'week' ? selectWeekdays(today, [7]) : selectMonthDay(today, LAST, 0);
			return createSchedule({ scope, date: lastDay?.date, position: 'none' });
		},
	),
];
