import { addMinutes } from 'date-fns/addMinutes';
import {
	EntityTypes,
	getCalendars,
	ReminderStatus,
	type ExpoCalendarReminder,
	type RecurrenceRule,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { toLocalDate } from '@/lib/dates/localDate';
import { formatBasicDate, joinRruleParts, WEEKDAY_CODES } from '@/lib/import/rruleParts';
import type { SystemReminder, SystemReminderStore } from '@/types/adapters/import';

function toInstant(date: string | Date | null | undefined): string | null {
	return date ? new Date(date).toISOString() : null;
}

function formatRecurrence(rule: RecurrenceRule): string {
	// EventKit numbers weekdays from Sunday = 1, and gives week number 0 to a weekday of every week.
	const weekdays = rule.daysOfTheWeek?.map(day => `${day.weekNumber || ''}${WEEKDAY_CODES.at(day.dayOfTheWeek - 2)}`);
	return joinRruleParts({
		FREQ: rule.frequency.toUpperCase(),
		INTERVAL: rule.interval,
		BYMONTH: rule.monthsOfTheYear?.join(','),
		BYYEARDAY: rule.daysOfTheYear?.join(','),
		BYMONTHDAY: rule.daysOfTheMonth?.join(','),
		BYDAY: weekdays?.join(','),
		BYSETPOS: rule.setPositions?.join(','),
		COUNT: rule.occurrence,
		UNTIL: rule.endDate ? formatBasicDate(toLocalDate(new Date(rule.endDate))) : null,
	});
}

/** expo-calendar gives `relativeOffset` in minutes, and 0 for an alarm that is absolute or tied to a location. */
function listAlarmInstants({ alarms }: ExpoCalendarReminder, dueAt: string | null): string[] {
	return (alarms ?? []).flatMap(({ absoluteDate, relativeOffset = 0, structuredLocation }) => {
		if (absoluteDate) return new Date(absoluteDate).toISOString();
		return structuredLocation || dueAt === null ? [] : addMinutes(dueAt, relativeOffset).toISOString();
	});
}

function convertReminder(reminder: ExpoCalendarReminder): SystemReminder {
	const locationAlarm = reminder.alarms?.find(alarm => alarm.structuredLocation?.title);
	const dueAt = toInstant(reminder.dueDate ?? reminder.startDate);
	return {
		id: reminder.id ?? '',
		title: reminder.title ?? '',
		notes: reminder.notes ?? '',
		url: reminder.url ?? '',
		location: locationAlarm?.structuredLocation?.title ?? reminder.location ?? '',
		createdAt: toInstant(reminder.creationDate),
		dueAt,
		alarms: listAlarmInstants(reminder, dueAt),
		recurrence: reminder.recurrenceRule ? formatRecurrence(reminder.recurrenceRule) : null,
	};
}

export const systemReminderStore: SystemReminderStore = {
	isAvailable: () => Platform.OS === 'ios',

	async readLists() {
		// Without the entity type iOS also demands the calendar permission.
		const calendars = await getCalendars(EntityTypes.REMINDER);
		return Promise.all(
			calendars.map(async calendar => {
				const reminders = await calendar.listReminders(null, null, ReminderStatus.INCOMPLETE);
				return { id: calendar.id, title: calendar.title, reminders: reminders.map(convertReminder) };
			}),
		);
	},
};
