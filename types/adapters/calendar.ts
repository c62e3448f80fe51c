import type { LocalDate } from '../dates';

export interface SystemCalendar {
	id: string;
	title: string;
	/** The account or feed that the calendar belongs to. */
	accountName: string;
	/** True on Android for a calendar that is switched off in the phone's Calendar app. Its events cannot be read. */
	isHidden: boolean;
}

export interface AllDayEvent {
	title: string;
	startDate: LocalDate;
	/** Inclusive. */
	endDate: LocalDate;
}

/** Read access to the phone's calendars. Each call rejects without the `calendar` permission. */
export interface CalendarStore {
	listCalendars(): Promise<SystemCalendar[]>;
	/**
	 * Returns the all-day events of one calendar that overlap the inclusive range, or null when the calendar
	 * no longer exists.
	 */
	listAllDayEvents(calendarId: string, rangeStart: LocalDate, rangeEnd: LocalDate): Promise<AllDayEvent[] | null>;
}

export interface CalendarAdapters {
	calendarStore: CalendarStore;
}
