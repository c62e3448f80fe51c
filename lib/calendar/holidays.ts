import { listDates } from '@/lib/dates/localDate';
import type { AllDayEvent, SystemCalendar } from '@/types/adapters/calendar';
import type { LocalDate } from '@/types/dates';

export interface Holiday {
	kind: 'restDay' | 'workday';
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
	for (const date of listDates(rangeStart, rangeEnd)) {
		for (const event of events) {
			const holiday = event.startDate <= date && date <= event.endDate ? parseHoliday(event.title) : null;
			if (holiday) holidays.set(date, holiday);
		}
	}
	return holidays;
}
