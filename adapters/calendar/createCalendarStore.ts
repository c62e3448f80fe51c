import { EntityTypes, getCalendars, type ExpoCalendarEvent } from 'expo-calendar';
import { Platform } from 'react-native';

import { addDays, getLaterDate, parseLocalDate, toLocalDate, toUtcDate } from '@/lib/dates/localDate';
import type { AllDayEvent, CalendarStore } from '@/types/adapters/calendar';
import type { LocalDate } from '@/types/dates';

/** Android stores the bounds of an all-day event in UTC; iOS stores them in local time. */
function toEventDate(date: Date): LocalDate {
	return Platform.OS === 'android' ? toUtcDate(date) : toLocalDate(date);
}

function toAllDayEvent(event: ExpoCalendarEvent): AllDayEvent {
	const startDate = toEventDate(new Date(event.startDate));
	// An event ends at 23:59:59 of its last day or at the midnight after it.
	const endDate = toEventDate(new Date(new Date(event.endDate).getTime() - 1));
	return { title: event.title ?? '', startDate, endDate: getLaterDate(startDate, endDate) };
}

export function createCalendarStore(): CalendarStore {
	return {
		async listCalendars() {
			const calendars = await getCalendars(EntityTypes.EVENT);
			return calendars.map(({ id, title, ownerAccount, source, isVisible }) => ({
				id,
				title,
				accountName: ownerAccount ?? source.name,
				// iOS does not report `isVisible`, and reads hidden calendars too.
				isHidden: isVisible === false,
			}));
		},

		async listAllDayEvents(calendarId, rangeStart, rangeEnd) {
			// The module-level `listEvents` reads every calendar on iOS when it is given an unknown id.
			const calendar = (await getCalendars(EntityTypes.EVENT)).find(({ id }) => id === calendarId);
			if (!calendar) return null;
			// The margin covers the difference between UTC and local bounds.
			const events = await calendar.listEvents(
				parseLocalDate(addDays(rangeStart, -2)),
				parseLocalDate(addDays(rangeEnd, 2)),
			);
			return events
				.filter(event => event.allDay)
				.map(toAllDayEvent)
				.filter(event => event.startDate <= rangeEnd && event.endDate >= rangeStart);
		},
	};
}
