import { cleanText } from '@/lib/cards/normalizeCardFields';
import { createMoment, toMinuteOfDay } from '@/lib/dates/localTime';
import type { SystemReminder, SystemReminderList } from '@/types/adapters/import';
import type { Instant, Moment } from '@/types/dates';
import type { CardImport } from '@/types/import';

import { buildCardImport } from '../buildCardImport';
import { createIdFactory } from '../createIdFactory';
import { formatWallClock } from '../fieldText';
import { appendNotes, createImportedTask, keepInNotes, setRrule, type ImportedTask } from '../importedTask';
import { setAlarms, type ImportedAlarm } from '../setAlarms';

function createAlarm(instant: Instant): ImportedAlarm {
	const { calendarDate, time } = createMoment(new Date(instant));
	return { date: calendarDate, minute: toMinuteOfDay(time), text: formatWallClock(calendarDate, time) };
}

function createTask(id: string, reminder: SystemReminder, listTitle: string): ImportedTask {
	const dueAt = reminder.dueAt ?? reminder.alarms[0];
	const due = dueAt === undefined ? null : createMoment(new Date(dueAt));
	const task = createImportedTask(null, {
		id,
		title: cleanText(reminder.title),
		notes: cleanText(reminder.notes).trim(),
		tags: [listTitle],
		createdAt: reminder.createdAt ?? undefined,
		plannedDate: due?.calendarDate ?? null,
		plannedTime: due === null || due.time === '00:00' ? null : due.time,
	});
	appendNotes(task, reminder.url);
	setRrule(task, reminder.recurrence ?? '');
	setAlarms(task, reminder.alarms.map(createAlarm));
	if (reminder.location !== '') keepInNotes(task, 'location', reminder.location);
	return task;
}

/** A reminder's date is the time at which the phone alerts, so it becomes the plan. The list becomes a tag. */
export function convertReminderLists(lists: SystemReminderList[], now: Moment): CardImport {
	const createId = createIdFactory('reminder');
	const tasks = lists.flatMap(list =>
		list.reminders.map(reminder => createTask(createId([reminder.id]), reminder, list.title)),
	);
	return buildCardImport('reminders', tasks, now);
}
