import { addDays, getWeekStart } from '@/lib/dates/localDate';
import { addMonths, getMonthEnd, getMonthStart } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';

export const CALENDAR_MODES = ['week', 'month'] as const;
export type CalendarMode = (typeof CALENDAR_MODES)[number];

export type PageDirection = -1 | 1;

/** Inclusive. */
export interface DateRange {
	start: LocalDate;
	end: LocalDate;
}

/** Returns the week or the month that contains `date`. */
export function getCalendarRange(mode: CalendarMode, date: LocalDate): DateRange {
	if (mode === 'month') return { start: getMonthStart(date), end: getMonthEnd(date) };
	const start = getWeekStart(date);
	return { start, end: addDays(start, 6) };
}

export function listAdjacentRanges(mode: CalendarMode, { start, end }: DateRange): DateRange[] {
	return [getCalendarRange(mode, addDays(start, -1)), getCalendarRange(mode, addDays(end, 1))];
}

export function getRangeKey({ start, end }: DateRange): string {
	return `${start}/${end}`;
}

/** Returns the date to select on the page before or after that of `date`: `today` if it is there, else the first. */
export function getAdjacentPageDate(mode: CalendarMode, date: LocalDate, direction: PageDirection, today: LocalDate) {
	const { start, end } = getCalendarRange(
		mode,
		mode === 'month' ? addMonths(date, direction) : addDays(date, 7 * direction),
	);
	return today >= start && today <= end ? today : start;
}
