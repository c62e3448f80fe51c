import { minutesInDay } from 'date-fns/constants';

import { MAX_REMINDER_OFFSET_COUNT, MAX_REMINDER_OFFSET_MIN } from '@/config/limits';
import { UNTIMED_REMINDER_TIME } from '@/config/reminders';
import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { sortReminderOffsets } from '@/lib/cards/normalizeCardFields';
import { countDaysBetween } from '@/lib/dates/localDate';
import { fromMinuteOfDay, toMinuteOfDay } from '@/lib/dates/localTime';
import type { LocalDate } from '@/types/dates';

import { keepInNotes, type ImportedTask } from './importedTask';

/** A wall-clock moment: `minute` counts from the midnight that starts `date`, and may be negative or exceed a day. */
export interface ImportedAlarm {
	date: LocalDate;
	minute: number;
	/** For the notes, if the card cannot hold the alarm. */
	text: string;
}

function getMinuteOnDate({ date, minute }: ImportedAlarm, otherDate: LocalDate): number {
	return countDaysBetween(otherDate, date) * minutesInDay + minute;
}

/** Reminders count back from 09:00 of an untimed plan, so an alarm later that day becomes the planned time. */
function planAtLateAlarm({ card }: ImportedTask, alarms: ImportedAlarm[]): void {
	const { plannedDate, plannedTime, dueAt } = card;
	if (!plannedDate || plannedTime || dueAt) return;
	const lateMinutes = alarms
		.map(alarm => getMinuteOnDate(alarm, plannedDate))
		.filter(minute => minute > toMinuteOfDay(UNTIMED_REMINDER_TIME) && minute < minutesInDay);
	if (lateMinutes.length > 0) card.plannedTime = fromMinuteOfDay(Math.max(...lateMinutes));
}

/** Stores `alarms` as the card's own reminders. Those that it cannot hold go into the notes. */
export function setAlarms(task: ImportedTask, alarms: ImportedAlarm[]): void {
	planAtLateAlarm(task, alarms);
	const { plannedDate = null, plannedTime = null, dueAt = null, isDueAllDay = false } = task.card;
	const anchorDate = getDueDate({ dueAt, isDueAllDay }) ?? plannedDate;
	const anchorTime = dueAt === null ? plannedTime : getDueTime({ dueAt, isDueAllDay });
	const anchorMinute = toMinuteOfDay(anchorTime ?? UNTIMED_REMINDER_TIME);

	// The default reminders include the planned time, and follow the plan when it moves.
	const isAtPlannedTime = (alarm: ImportedAlarm) =>
		plannedDate !== null && plannedTime !== null && getMinuteOnDate(alarm, plannedDate) === toMinuteOfDay(plannedTime);
	if (alarms.every(isAtPlannedTime)) return;

	const offsets = new Set<number>();
	for (const alarm of alarms) {
		const offset = anchorDate === null ? null : anchorMinute - getMinuteOnDate(alarm, anchorDate);
		const isInRange = offset !== null && offset >= 0 && offset <= MAX_REMINDER_OFFSET_MIN;
		if (isInRange && (offsets.has(offset) || offsets.size < MAX_REMINDER_OFFSET_COUNT)) offsets.add(offset);
		else keepInNotes(task, 'alarm', alarm.text);
	}
	if (offsets.size > 0) task.card.reminderOffsets = sortReminderOffsets([...offsets]);
}
