import { addDays, getIsoWeekday } from '@/lib/dates/localDate';
import { getDayOfMonth, getMonthNumber } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';

import { createSchedule, selectInScope, selectMonthDay, selectWeekdays, selectYearDay } from './dateValues';
import type { DayPeriod, ScheduleParts } from './phrase';

/** A day of the month falls on a given weekday at least once in 20 months. */
const MAX_WEEKDAY_SEARCH_COUNT = 20;
const FREQUENCIES_BY_SCOPE = { week: ['weekly'], month: ['monthly'], year: ['yearly', 'lunarYearly', undefined] };

export const hasTime = ({ clock, period }: ScheduleParts) => Boolean(clock ?? period);
export const hasDay = ({ date, selector, scope }: ScheduleParts) => Boolean(date ?? selector ?? scope);

/** Returns the weekdays that `parts` names: [5] for "Friday", and undefined for "the first Friday". */
export function getWeekdays({ selector }: ScheduleParts): number[] | undefined {
	return selector?.freq === 'weekly' ? selector.byWeekday : undefined;
}

export function pickDay({ date, endDate, findDate, selector, scope }: ScheduleParts): ScheduleParts {
	return { date, endDate, findDate, selector, scope };
}

export function pickTime({ clock, endClock, period }: ScheduleParts): ScheduleParts {
	return { clock, endClock, period };
}

/** Reads a bare number as a day of the month in place of an hour. */
export function toMonthDay(parts: ScheduleParts, today: LocalDate): ScheduleParts | null {
	const day = parts.bareNumber === undefined ? null : selectMonthDay(today, parts.bareNumber);
	return day && { ...parts, ...pickDay(day), clock: undefined, bareNumber: undefined };
}

/** 下周的今天 is today's weekday in the next week, and 明年今天 today's date in the next year. */
function selectSameDay(date: LocalDate, unit: keyof typeof FREQUENCIES_BY_SCOPE): ScheduleParts | null {
	if (unit === 'week') return selectWeekdays(date, [getIsoWeekday(date)]);
	const day = getDayOfMonth(date);
	return unit === 'month' ? selectMonthDay(date, day) : selectYearDay(date, getMonthNumber(date), day);
}

/** "Next week" + "Tuesday", "the 3rd" + "next month", "Easter" + "2028". */
function mergeScope({ scope }: ScheduleParts, parts: ScheduleParts): ScheduleParts | null {
	const isRelativeDay = !parts.selector && !parts.findDate && !parts.scope;
	const day = (scope && isRelativeDay && parts.date && selectSameDay(parts.date, scope.unit)) || parts;
	const frequencies: (string | undefined)[] = scope ? FREQUENCIES_BY_SCOPE[scope.unit] : [];
	if (!frequencies.includes(day.selector?.freq)) return null;
	const value = selectInScope(createSchedule(day), scope);
	// "Next week, Monday to Wednesday" keeps the length of its range.
	const endDate = value?.date && day.endDate && addDays(value.date, (getWeekdays(day)?.length ?? 1) - 1);
	return value && { ...pickDay(value), endDate };
}

/** "Friday, Jan 15" must agree. "Fri 14th" is the next 14th that is a Friday. */
function mergeWeekday(weekday: ScheduleParts, day: ScheduleParts): ScheduleParts | null {
	const weekdays = getWeekdays(weekday);
	if (!weekdays || getWeekdays(day) || day.scope) return null;
	const searchCount = day.selector?.freq === 'monthly' ? MAX_WEEKDAY_SEARCH_COUNT : 1;
	for (let { date } = day, index = 0; date && index < searchCount; index++) {
		if (weekdays.includes(getIsoWeekday(date))) return { ...pickDay(day), date };
		date = day.findDate?.(addDays(date, 1));
	}
	return null;
}

function mergeDays(first: ScheduleParts, second: ScheduleParts): ScheduleParts | null {
	if (!hasDay(first) || !hasDay(second)) return pickDay(hasDay(first) ? first : second);
	// A day may be named twice: 3月8号妇女节.
	const sameDay = first.date && first.date === second.date ? pickDay(first) : null;
	return (
		mergeScope(first, second) ??
		mergeScope(second, first) ??
		mergeWeekday(first, second) ??
		mergeWeekday(second, first) ??
		sameDay
	);
}

/** The small hours belong to the night before them (今晚凌晨), and an evening may be called night. */
function arePeriodsCompatible(first?: DayPeriod, second?: DayPeriod): boolean {
	return !first || !second || first === second || (first === 'night' && ['earlyMorning', 'evening'].includes(second));
}

/** Returns the parts of two adjacent phrases as one schedule, or null when they state the same part or disagree. */
export function mergeParts(first: ScheduleParts, second: ScheduleParts): ScheduleParts | null {
	const isConflict =
		(first.clock && second.clock) ??
		(first.offset && second.offset) ??
		(first.repetition?.freq && second.repetition?.freq);
	const day = isConflict || !arePeriodsCompatible(first.period, second.period) ? null : mergeDays(first, second);
	if (!day) return null;
	return {
		...day,
		offset: first.offset ?? second.offset,
		clock: first.clock ?? second.clock,
		endClock: first.endClock ?? second.endClock,
		period: first.period ?? second.period,
		repetition: second.repetition?.freq ? second.repetition : (first.repetition ?? second.repetition),
		isDeadline: first.isDeadline ?? second.isDeadline,
		// The number stays open to being a day only while no other day or time accompanies it: 每月1、15号.
		bareNumber: hasDay(first) || hasTime(first) ? undefined : second.bareNumber,
	};
}
