import { toLocalDate } from '@/lib/dates/localDate';
import { toLocalTime } from '@/lib/dates/localTime';
import type { Formatter } from '@/lib/format/createFormatter';

import { findMainSubject, type Reminder, type ReminderSchedule } from './cardReminders';
import { describeReminderOffset } from './reminderOffsets';

export function formatTimeOfDay(timeMs: number, formatter: Formatter): string {
	return formatter.formatTime(toLocalTime(new Date(timeMs)));
}

/** Returns the fire times with one line a date, such as "Today, 21:00 · 21:45". */
export function describeFireTimes(reminders: Reminder[], formatter: Formatter): string {
	const timesByDate = new Map<string, Set<string>>();
	for (const { fireAtMs } of reminders) {
		const date = toLocalDate(new Date(fireAtMs));
		timesByDate.set(date, (timesByDate.get(date) ?? new Set<string>()).add(formatTimeOfDay(fireAtMs, formatter)));
	}
	return [...timesByDate]
		.map(([date, times]) =>
			formatter.t('common.dateTime', { date: formatter.formatDateTime(date, null), time: [...times].join(' · ') }),
		)
		.join('\n');
}

/** Returns why `reminder` fires at its time. */
export function describeReminderReason(reminder: Reminder, formatter: Formatter): string {
	const { t } = formatter;
	const { type, subject, offsetMin, deferredFromMs } = reminder;
	if (deferredFromMs !== null) {
		return t('reminders.remind.reason.deferred', { time: formatTimeOfDay(deferredFromMs, formatter) });
	}
	if (type !== 'offset') return t(`reminders.remind.reason.${type}`);
	if (offsetMin > 0 || subject === null) return describeReminderOffset(offsetMin, t);
	return subject.time === null ? t('reminders.offset.onDay') : t(`reminders.remind.reason.${subject.kind}`);
}

/** Returns why a card with `schedule` has no upcoming reminder. */
export function describeMissingReminder(schedule: ReminderSchedule, { t }: Formatter): string {
	const subject = findMainSubject(schedule);
	if (schedule.reminderOffsets?.length === 0) return t('reminders.remind.silent.off');
	if (subject === null) return t('reminders.remind.silent.undated');
	const isUntimedPlan = subject.kind === 'planned' && subject.time === null && schedule.reminderOffsets === null;
	return t(isUntimedPlan ? 'reminders.remind.silent.untimed' : 'reminders.remind.silent.past');
}
