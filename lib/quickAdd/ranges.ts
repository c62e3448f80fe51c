import { minutesInDay } from 'date-fns/constants';

import { addDays } from '@/lib/dates/localDate';
import { getMonthStart } from '@/lib/dates/localMonth';
import { fromMinuteOfDay } from '@/lib/dates/localTime';
import type { LocalDate } from '@/types/dates';

import { listWeekdayRange, selectWeekdays } from './dateValues';
import { getWeekdays, hasDay, hasTime, mergeParts, pickTime, toMonthDay } from './mergeParts';
import type { ScheduleParts } from './phrase';
import { HALF_DAY_MIN, resolveMinuteOfDay, toClockTime } from './resolveTime';

export function isMonthDay({ selector, clock }: ScheduleParts): boolean {
	return Boolean(selector?.byMonthDay) && !clock;
}

/** A day without a month or week takes that of its neighbor: "Jan 20 to 22", "1 and 15 March", 下周一和周三. */
export function alignDays(
	first: ScheduleParts,
	second: ScheduleParts,
	today: LocalDate,
): [ScheduleParts, ScheduleParts] {
	const start = (second.selector?.byMonthDay && !hasDay(first) && toMonthDay(first, today)) || first;
	const end = (isMonthDay(start) && toMonthDay(second, today)) || second;
	const moveToMonthOf = (day: ScheduleParts, { date = today, selector }: ScheduleParts): ScheduleParts => ({
		...day,
		date: day.findDate?.(getMonthStart(date)),
		selector: selector?.byMonth ? { ...selector, byMonthDay: day.selector?.byMonthDay } : day.selector,
	});
	const lacksMonth = ({ findDate, selector }: ScheduleParts) => findDate && selector?.freq === 'monthly';
	if (lacksMonth(start) && !lacksMonth(end) && end.selector?.byMonthDay) return [moveToMonthOf(start, end), end];
	if (lacksMonth(end) && start.selector?.byMonth) return [start, moveToMonthOf(end, start)];
	return [start, start.date && !start.findDate && end.findDate ? { ...end, date: end.findDate(start.date) } : end];
}

function createDateRange(start: ScheduleParts, end: ScheduleParts): ScheduleParts | null {
	const endDate = start.date && (end.findDate?.(start.date) ?? end.date);
	if (!start.date || !endDate || endDate <= start.date) return null;
	const shared = { ...pickTime(hasTime(start) ? start : end), repetition: start.repetition ?? end.repetition };
	const [[firstWeekday] = [], [lastWeekday] = []] = [getWeekdays(start), getWeekdays(end)];
	if (!firstWeekday || !lastWeekday) return shared.repetition ? null : { ...start, ...shared, endDate };
	return {
		...start,
		...shared,
		endDate,
		selector: selectWeekdays(endDate, listWeekdayRange(firstWeekday, lastWeekday)).selector,
	};
}

/** In "11-1pm" the start is the reading that comes last before the end. */
function createTimeRange(start: ScheduleParts, end: ScheduleParts): ScheduleParts | null {
	if (!start.clock || !end.clock || (hasDay(start) && hasDay(end))) return null;
	const endMinute = end.clock.isExact || end.period ? resolveMinuteOfDay(end) : undefined;
	const parts = mergeParts(start, { ...end, clock: undefined, period: undefined });
	if (!parts || endMinute === undefined) return parts && { ...parts, endClock: end.clock };

	const toClock = (minute: number) => toClockTime(fromMinuteOfDay((minute + minutesInDay) % minutesInDay));
	if (start.clock.isExact || start.period) return { ...parts, endClock: toClock(endMinute) };
	const lengthMin = (endMinute - (start.clock.hour * 60 + start.clock.minute) + minutesInDay) % HALF_DAY_MIN;
	return { ...parts, clock: toClock(endMinute - (lengthMin || HALF_DAY_MIN)), endClock: toClock(endMinute) };
}

/** "Friday 10pm to Saturday 6am" lasts less than a day, so it is a range of times. */
function isOvernight(start: ScheduleParts, end: ScheduleParts): boolean {
	if (!start.date || !start.clock || !end.clock || end.date !== addDays(start.date, 1)) return false;
	return (resolveMinuteOfDay(end) ?? 0) < (resolveMinuteOfDay(start) ?? 0);
}

/** Returns the range of dates or times from `first` to `second`, or null when they form none. */
export function createRange(first: ScheduleParts, second: ScheduleParts, today: LocalDate): ScheduleParts | null {
	const [start, end] = alignDays(first, second, today);
	// "10-15 Jan" on the 13th has begun, and its first day cannot be planned.
	if (start.date && start.date < today) return null;
	if (isOvernight(start, end)) return createRange(start, pickTime(end), today);
	const parts = hasDay(start) && hasDay(end) ? createDateRange(start, end) : createTimeRange(start, end);
	return parts && { ...parts, bareNumber: undefined };
}
