import { DEFERRED_REMINDER_TIME, UNTIMED_REMINDER_TIME } from '@/config/reminders';
import { isSnoozed } from '@/lib/cards/cardState';
import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { createLocalDateTime, getDatePart, isClosedAt } from '@/lib/dates/localTime';
import { isInfrequentOccurrence } from '@/lib/series/isInfrequentOccurrence';
import type { Card } from '@/types/card';
import type { Instant, LocalDate, LocalDateTime, LocalTime, Moment } from '@/types/dates';
import type { Tables } from '@/types/tables';

export interface Reminder {
	card: Card;
	kind: 'planned' | 'due';
	/** The plan or deadline that the reminder is about. */
	date: LocalDate;
	time: LocalTime | null;
	fireAt: LocalDateTime;
	/** True when the closing time moved `fireAt` to the next morning. */
	isDeferred: boolean;
	/** True for the last reminder of a full plan. No later one fires until the app runs again. */
	isAtLimit?: boolean;
}

export function getNextMorning(date: LocalDate): LocalDateTime {
	return createLocalDateTime(addDays(date, 1), DEFERRED_REMINDER_TIME);
}

/** A time that DST skips becomes the instant one hour later; a repeated time is its first instance. */
export function toInstant(dateTime: LocalDateTime): Instant {
	return new Date(dateTime).toISOString();
}

export function isUpcoming({ fireAt }: Reminder, now: Moment): boolean {
	const fireDate = getDatePart(fireAt);
	return fireDate === now.planningDate ? toInstant(fireAt) > now.instant : fireDate > now.planningDate;
}

/** Returns the reminders that the dates of `card` imply, past ones included and whatever its status. */
export function listCardReminders(tables: Tables, card: Card): Reminder[] {
	function buildReminder(kind: Reminder['kind'], date: LocalDate, time: LocalTime | null): Reminder {
		const isDeferred = time !== null && isClosedAt(time, tables.settings);
		const fireAt = isDeferred ? getNextMorning(date) : createLocalDateTime(date, time ?? UNTIMED_REMINDER_TIME);
		return { card, kind, date, time, fireAt, isDeferred };
	}

	const { plannedDate, plannedTime } = card;
	const dueDate = getDueDate(card);
	const reminders = dueDate === null ? [] : [buildReminder('due', dueDate, getDueTime(card))];
	if (plannedDate === null || isSnoozed(card, plannedDate)) return reminders;
	if (plannedTime === null && !isInfrequentOccurrence(tables, card)) return reminders;

	const plannedReminder = buildReminder('planned', plannedDate, plannedTime);
	return reminders[0]?.fireAt === plannedReminder.fireAt ? reminders : [...reminders, plannedReminder];
}
