import { createLocalDate, getEarlierDate, getLaterDate, listDates } from '@/lib/dates/localDate';
import { getYear } from '@/lib/dates/localMonth';
import type { AllDayEvent, SystemCalendar } from '@/types/adapters/calendar';
import type { LocalDate } from '@/types/dates';
import type { HolidayKind, RecurrenceRule } from '@/types/recurrence';

import type { DateRange } from './calendarRange';

export interface Holiday {
	kind: HolidayKind;
	/** The event's title without its marker. */
	name: string;
}

export type HolidaysByDate = ReadonlyMap<LocalDate, Holiday>;

const MARKER_PATTERN = /\s*[（(]\s*(?:放假|[调补上]?([休班]))\s*[）)]\s*/;
const HOLIDAY_CALENDAR_PATTERN = /(中国|china|chinese).*(节假日|假期|节日|holiday)|holidays? in .*china|法定节假日/i;

export function isLikelyHolidayCalendar({ title, accountName }: SystemCalendar): boolean {
	return HOLIDAY_CALENDAR_PATTERN.test(title) || HOLIDAY_CALENDAR_PATTERN.test(accountName);
}

/** Returns null for an event without a 休 or 班 marker, such as a solar term. */
function parseHoliday(title: string): Holiday | null {
	const match = MARKER_PATTERN.exec(title);
	if (!match) return null;
	return { kind: match[1] === '班' ? 'workday' : 'restDay', name: title.replace(MARKER_PATTERN, '') };
}

/** Returns the rest days and make-up workdays of `events` within the inclusive range. */
export function groupHolidaysByDate(events: AllDayEvent[], rangeStart: LocalDate, rangeEnd: LocalDate): HolidaysByDate {
	const holidays = new Map<LocalDate, Holiday>();
	for (const { title, startDate, endDate } of events) {
		const holiday = parseHoliday(title);
		if (!holiday) continue;
		const dates = listDates(getLaterDate(startDate, rangeStart), getEarlierDate(endDate, rangeEnd));
		for (const date of dates) holidays.set(date, holiday);
	}
	return holidays;
}

/** Returns the range to read for `date`. It covers any page or agenda of `date`, and is the same for a whole year. */
export function getHolidayRange(date: LocalDate): DateRange {
	const year = getYear(date);
	return { start: createLocalDate(year - 1, 12, 1), end: createLocalDate(year + 1, 12, 31) };
}

/**
 * Replaces the `storedHolidays` from the first of `holidays` through the last. The others stay, because a feed drops
 * past years and can be empty while it synchronizes.
 */
export function mergeRuleHolidays(
	storedHolidays: RecurrenceRule['holidays'],
	holidays: HolidaysByDate,
): RecurrenceRule['holidays'] {
	const dates = [...holidays.keys()].sort();
	const [firstDate, lastDate] = [dates[0], dates.at(-1)];
	if (firstDate === undefined || lastDate === undefined) return storedHolidays;
	return Object.fromEntries([
		...Object.entries(storedHolidays).filter(([date]) => date < firstDate || date > lastDate),
		...[...holidays].map(([date, { kind }]) => [date, kind] as const),
	]);
}
