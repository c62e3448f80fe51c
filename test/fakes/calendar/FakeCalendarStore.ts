import type { AllDayEvent, CalendarStore, SystemCalendar } from '@/types/adapters/calendar';
import type { Permissions } from '@/types/adapters/permissions';
import type { LocalDate } from '@/types/dates';

export const HOLIDAY_CALENDAR: SystemCalendar = {
	id: 'holidays',
	title: '中国大陆节假日',
	accountName: 'Subscribed',
	isHidden: false,
};
export const PERSONAL_CALENDAR: SystemCalendar = {
	id: 'personal',
	title: 'Personal',
	accountName: 'iCloud',
	isHidden: false,
};

/** Fixed events in the format of Apple's feed. The dates are illustrative, not an official schedule. */
const EVENTS_BY_CALENDAR_ID: Record<string, AllDayEvent[]> = {
	[HOLIDAY_CALENDAR.id]: [
		{ title: '元旦（休）', startDate: '2027-01-01', endDate: '2027-01-03' },
		{ title: '大寒', startDate: '2027-01-20', endDate: '2027-01-20' },
		{ title: '春节（班）', startDate: '2027-01-31', endDate: '2027-01-31' },
		{ title: '春节（休）', startDate: '2027-02-05', endDate: '2027-02-12' },
		{ title: '春节（班）', startDate: '2027-02-20', endDate: '2027-02-20' },
		{ title: '清明节（休）', startDate: '2027-04-03', endDate: '2027-04-05' },
		{ title: '劳动节（休）', startDate: '2027-05-01', endDate: '2027-05-05' },
		{ title: '国庆节（休）', startDate: '2027-10-01', endDate: '2027-10-07' },
	],
	[PERSONAL_CALENDAR.id]: [{ title: '调休（休）', startDate: '2027-01-18', endDate: '2027-01-18' }],
};

export class FakeCalendarStore implements CalendarStore {
	calendars: SystemCalendar[] = [PERSONAL_CALENDAR, HOLIDAY_CALENDAR];
	/** While true, every call rejects. */
	isFailing = false;
	/** The ids of the calendars whose events were requested. */
	readonly readCalendarIds = new Set<string>();

	constructor(private readonly permissions: Permissions) {}

	setCalendars(calendars: SystemCalendar[]): void {
		this.calendars = calendars;
	}

	setFailing(isFailing: boolean): void {
		this.isFailing = isFailing;
	}

	async listCalendars(): Promise<SystemCalendar[]> {
		await this.assertReadable();
		return this.calendars;
	}

	async listAllDayEvents(calendarId: string, rangeStart: LocalDate, rangeEnd: LocalDate) {
		await this.assertReadable();
		const calendar = this.calendars.find(({ id }) => id === calendarId);
		if (!calendar) return null;
		this.readCalendarIds.add(calendarId);
		const events = calendar.isHidden ? [] : (EVENTS_BY_CALENDAR_ID[calendarId] ?? []);
		return events.filter(event => event.startDate <= rangeEnd && event.endDate >= rangeStart);
	}

	private async assertReadable(): Promise<void> {
		if (this.isFailing) throw new Error('The calendar provider failed.');
		if ((await this.permissions.getStatus('calendar')) !== 'granted') {
			throw new Error('The calendar permission is not granted.');
		}
	}
}
