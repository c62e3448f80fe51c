import { MAX_SCHEDULED_REMINDER_COUNT } from '@/config/limits';
import { compareNullLast } from '@/lib/compare';
import { addDays } from '@/lib/dates/localDate';
import { listTimelineCards } from '@/lib/deck/listCardsInRange';
import { findNextOccurrence } from '@/lib/recurrence/findNextOccurrence';
import { listSeries, type Series, type SeriesSegment } from '@/lib/series/listSeries';
import { buildOccurrence, isVirtualDate } from '@/lib/series/virtualOccurrences';
import type { LocalDateTime, Moment } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { isUpcoming, listCardReminders, type Reminder } from './cardReminders';

function takeEarliest(reminders: Reminder[]): Reminder[] {
	return reminders
		.sort((first, second) => compareNullLast(first.fireAt, second.fireAt) || second.card.priority - first.card.priority)
		.slice(0, MAX_SCHEDULED_REMINDER_COUNT);
}

/** Returns the upcoming reminders of a rule's virtual occurrences, stopping once they are all later than `cutoff`. */
function listVirtualReminders(
	tables: Tables,
	now: Moment,
	series: Series,
	segment: SeriesSegment,
	cutoff: LocalDateTime | undefined,
): Reminder[] {
	const reminders: Reminder[] = [];
	let date = findNextOccurrence(segment.rule, series.currentDate ?? segment.rule.startDate);
	while (date !== null && reminders.length < MAX_SCHEDULED_REMINDER_COUNT) {
		const occurrenceReminders = listCardReminders(tables, buildOccurrence(segment, date));
		// This also ends a rule whose occurrences have no reminders.
		if (occurrenceReminders.every(({ fireAt }) => cutoff !== undefined && fireAt > cutoff)) break;
		if (isVirtualDate(tables, series, date)) {
			reminders.push(...occurrenceReminders.filter(reminder => isUpcoming(reminder, now)));
		}
		date = findNextOccurrence(segment.rule, addDays(date, 1));
	}
	return reminders;
}

/** Returns the earliest upcoming reminders of the open cards and of future occurrences, earliest first. */
export function planReminders(tables: Tables, now: Moment): Reminder[] {
	let reminders = takeEarliest(
		listTimelineCards(tables, now.date)
			.flatMap(card => listCardReminders(tables, card))
			.filter(reminder => isUpcoming(reminder, now)),
	);
	for (const series of listSeries(tables, now.date)) {
		for (const segment of series.segments) {
			const cutoff = reminders[MAX_SCHEDULED_REMINDER_COUNT - 1]?.fireAt;
			reminders = takeEarliest([...reminders, ...listVirtualReminders(tables, now, series, segment, cutoff)]);
		}
	}
	return reminders;
}
