import { MAX_SCHEDULED_REMINDER_COUNT } from '@/config/limits';
import { addDays } from '@/lib/dates/localDate';
import { listTimelineCards } from '@/lib/deck/listCardsInRange';
import { findNextOccurrence } from '@/lib/recurrence/findNextOccurrence';
import { listSeries, type Series, type SeriesSegment } from '@/lib/series/listSeries';
import { getOccurrence, isVirtualDate } from '@/lib/series/virtualOccurrences';
import type { Moment } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { isUpcoming, listCardReminders, type Reminder } from './cardReminders';

/** Returns the earliest upcoming reminders of the open cards and of future occurrences, earliest first. */
export function planReminders(tables: Tables, now: Moment): Reminder[] {
	const plan: Reminder[] = [];

	function isWithinLimit({ fireAt }: Reminder): boolean {
		const lastReminder = plan[MAX_SCHEDULED_REMINDER_COUNT - 1];
		return lastReminder === undefined || fireAt < lastReminder.fireAt;
	}

	function insertReminder(reminder: Reminder): void {
		if (!isWithinLimit(reminder) || !isUpcoming(reminder, now)) return;
		plan.splice(plan.findLastIndex(({ fireAt }) => fireAt <= reminder.fireAt) + 1, 0, reminder);
		plan.splice(MAX_SCHEDULED_REMINDER_COUNT);
	}

	function insertVirtualReminders(series: Series, segment: SeriesSegment): void {
		let date = findNextOccurrence(segment.rule, series.currentDate ?? segment.rule.startDate);
		while (date !== null) {
			const reminders = listCardReminders(tables, getOccurrence(segment, date));
			// Later occurrences have later reminders, or likewise none.
			if (!reminders.some(isWithinLimit)) return;
			if (isVirtualDate(tables, series, date)) reminders.forEach(insertReminder);
			date = findNextOccurrence(segment.rule, addDays(date, 1));
		}
	}

	for (const card of listTimelineCards(tables, now.planningDate))
		listCardReminders(tables, card).forEach(insertReminder);
	for (const series of listSeries(tables, now.planningDate)) {
		for (const segment of series.segments) insertVirtualReminders(series, segment);
	}
	return plan.map((reminder, index) =>
		index === MAX_SCHEDULED_REMINDER_COUNT - 1 ? { ...reminder, isAtLimit: true } : reminder,
	);
}
