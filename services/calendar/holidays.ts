import type { DateRange } from '@/lib/calendar/calendarRange';
import { groupHolidaysByDate, isLikelyHolidayCalendar, type HolidaysByDate } from '@/lib/calendar/holidays';
import { isSuccess } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';
import { requestPermission } from '@/services/app/permissions';
import { updateSettings } from '@/services/settings/updateSettings';
import type { SystemCalendar } from '@/types/adapters/calendar';

/** A flag, not a setting, because a calendar id is valid only on this phone. */
export const HOLIDAY_CALENDAR_FLAG = 'holidayCalendarId';

export type HolidayResult =
	| { status: 'ready'; calendars: SystemCalendar[]; calendar: SystemCalendar; holidays: HolidaysByDate }
	| { status: 'noCalendar'; calendars: SystemCalendar[] }
	| { status: 'failed' };

export async function setHolidaysOn(context: AppContext, holidaysOn: boolean): Promise<void> {
	const isSaved = isSuccess(await updateSettings(context, { holidaysOn }));
	if (isSaved && holidaysOn) await requestPermission(context, 'calendar');
}

/** Reads the calendar `calendarId` or, if there is none with that id, the one named as China's holidays. */
export async function loadHolidays(
	{ adapters: { calendarStore } }: AppContext,
	calendarId: string | undefined,
	{ start, end }: DateRange,
): Promise<HolidayResult> {
	try {
		const calendars = await calendarStore.listCalendars();
		const calendar = calendars.find(({ id }) => id === calendarId) ?? calendars.find(isLikelyHolidayCalendar);
		const events = calendar && (await calendarStore.listAllDayEvents(calendar.id, start, end));
		if (!calendar || !events) return { status: 'noCalendar', calendars };
		return { status: 'ready', calendars, calendar, holidays: groupHolidaysByDate(events, start, end) };
	} catch {
		return { status: 'failed' };
	}
}
