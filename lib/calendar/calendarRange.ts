import { addDays } from '@/lib/dates/localDate';
import { addMonths, getGridWeekStart, getMonthEnd, getMonthStart } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';

export const CALENDAR_MODES = ['agenda', 'week', 'month'] as const;
export type CalendarMode = (typeof CALENDAR_MODES)[number];
export type GridMode = Exclude<CalendarMode, 'agenda'>;

export type PageDirection = -1 | 1;

/** Inclusive. */
export interface DateRange {
	start: LocalDate;
	end: LocalDate;
}

function isDateInRange(date: LocalDate, { start, end }: DateRange): boolean {
	return date >= start && date <= end;
}

export function getMonthRange(date: LocalDate): DateRange {
	return { start: getMonthStart(date), end: getMonthEnd(date) };
}

/** `firstWeekday` is an ISO weekday. */
export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
	const start = getGridWeekStart(date, firstWeekday);
	return { start, end: addDays(start, 6) };
}

export function listAdjacentRanges(mode: GridMode, { start, end }: DateRange): DateRange[] {
	if (mode === 'month') return [getMonthRange(addDays(start, -1)), getMonthRange(addDays(end, 1))];
	return [-7, 7].map(dayCount => ({ start: addDays(start, dayCount), end: addDays(end, dayCount) }));
}

export function getRangeKey({ start, end }: DateRange): string {
	return `${start}/${end}`;
}

/**
 * Returns the date to select after paging from `date`. A week keeps its weekday, so that its columns keep their
 * widths. A month opens on `today` or else its first date. The agenda first returns to the start of its month.
 */
export function getAdjacentPageDate(mode: CalendarMode, date: LocalDate, direction: PageDirection, today: LocalDate) {
	if (mode === 'week') return addDays(date, 7 * direction);
	if (mode === 'agenda' && direction === -1) return getMonthStart(addDays(date, -1));
	const range = getMonthRange(addMonths(date, direction));
	return isDateInRange(today, range) ? today : range.start;
}
