import { addDays, getWeekStart } from '@/lib/dates/localDate';
import { addMonths, getMonthStart } from '@/lib/dates/localMonth';

import { createWordMatcher, createWordTable } from '../createMatcher';
import {
	addDuration,
	createSchedule,
	extendSchedule,
	getYear,
	LAST,
	selectMonthDay,
	selectWeekday,
	selectYearDay,
} from '../dateValues';
import { CALENDAR_DURATION, readCalendarDuration } from './durations';
import { DAY_PERIODS, MONTHS, WEEKDAYS } from './words';

const DAY_OFFSETS = createWordTable({
	today: 0,
	'later today': 0,
	tdy: 0,
	tomorrow: 1,
	tomorow: 1,
	tommorow: 1,
	tommorrow: 1,
	tmrw: 1,
	tmr: 1,
	tmw: 1,
	'day after tomorrow': 2,
	'the day after tomorrow': 2,
});

const FRIDAY = 5;
const END_OF = '(?:at )?(?:the )?end of (?:the |this |(?<next>next ))?';

/** "a week from Friday", "two days from tomorrow". */
export const ENGLISH_DATE_OFFSET_MATCHER = createWordMatcher(
	`(?:in )?${CALENDAR_DURATION} from (?:(?<day>${DAY_OFFSETS.pattern})|(?<next>next )?(?<weekday>${WEEKDAYS.pattern}))`,
	(groups, { now }) => {
		const weekday = WEEKDAYS.getValue(groups.weekday);
		const baseDate = weekday
			? selectWeekday(now.planningDate, weekday, groups.next ? 1 : 0).date
			: addDays(now.planningDate, DAY_OFFSETS.getValue(groups.day) ?? 0);
		return baseDate ? createSchedule({ date: addDuration(baseDate, readCalendarDuration(groups)) }) : null;
	},
);

export const ENGLISH_RELATIVE_DATE_MATCHERS = [
	createWordMatcher(`(?<day>${DAY_OFFSETS.pattern})`, ({ day }, { now }) =>
		createSchedule({ date: addDays(now.planningDate, DAY_OFFSETS.getValue(day) ?? 0) }),
	),
	createWordMatcher(`tonight|tonite|this (?<period>morning|afternoon|evening)`, ({ period }, { now }) =>
		createSchedule({ date: now.planningDate, period: DAY_PERIODS.getValue(period) ?? 'night' }),
	),
	createWordMatcher('eod|cob|(?:the )?end of (?:the )?day|close of business', () =>
		createSchedule({ isDeadline: true, position: 'clauseEnd' }),
	),
	createWordMatcher(`${END_OF}week|eow`, ({ next }, { now }) =>
		extendSchedule(selectWeekday(now.planningDate, FRIDAY, next ? 1 : 0), { position: 'edge' }),
	),
	createWordMatcher(`${END_OF}month|eom|month[ -]end`, ({ next }, { now }) =>
		extendSchedule(selectMonthDay(now.planningDate, LAST, next ? 1 : 0), { position: 'clauseEnd' }),
	),
	createWordMatcher(`${END_OF}(?:year|(?<month>${MONTHS.pattern}))|eoy|year[ -]end`, ({ next, month }, { now }) =>
		extendSchedule(
			selectYearDay(
				now.planningDate,
				MONTHS.getValue(month) ?? 12,
				LAST,
				next ? getYear(now.planningDate) + 1 : undefined,
			),
			{ position: 'clauseEnd' },
		),
	),
	createWordMatcher('(?:early |sometime )?next week|(?<afterNext>(?:the )?week after next)', ({ afterNext }, { now }) =>
		createSchedule({ date: addDays(getWeekStart(now.planningDate), afterNext ? 14 : 7), position: 'edge' }),
	),
	createWordMatcher('(?:early |sometime |(?:the )?(?:start|beginning) of )?next month', (_groups, { now }) =>
		createSchedule({ date: addMonths(getMonthStart(now.planningDate), 1), position: 'edge' }),
	),
	createWordMatcher('(?<=(?:by|due|within) )this (?<unit>week|month)', ({ unit = '' }, { now }) =>
		/week/i.test(unit) ? selectWeekday(now.planningDate, 7) : selectMonthDay(now.planningDate, LAST, 0),
	),
];
