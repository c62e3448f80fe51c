import { ICalCalendar, ICalCalendarMethod, type ICalEventData, ICalEventTransparency } from 'ical-generator';

import { addDays } from '@/lib/dates/localDate';
import { addMonths } from '@/lib/dates/localMonth';
import { getDatePart } from '@/lib/dates/localTime';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { listSeries } from '@/lib/series/listSeries';
import { listVirtualOccurrences } from '@/lib/series/virtualOccurrences';
import type { Card } from '@/types/card';
import type { LocalDate, LocalDateTime } from '@/types/dates';
import type { Tables } from '@/types/tables';

/** Control characters other than tab and line breaks, which RFC 5545 forbids in text. */
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\r\n]/gu;

/** Returns an iCalendar file with one event for each of `cards` that has a deadline. */
export function exportIcal(cards: Card[], calendarName: string): string {
	const calendar = new ICalCalendar({
		name: calendarName,
		prodId: { company: 'Handful', product: 'Handful', language: 'EN' },
		method: ICalCalendarMethod.PUBLISH,
	});
	for (const card of cards) {
		if (card.dueAt !== null) calendar.createEvent(buildEvent(card, card.dueAt));
	}
	return `${calendar.toString()}\r\n`;
}

function buildEvent(card: Card, dueAt: LocalDateTime): ICalEventData {
	return {
		// The library does not escape the UID, and an imported card id may hold any character.
		id: `${encodeURIComponent(card.id)}@handful`,
		stamp: card.updatedAt,
		summary: removeControlCharacters(card.title),
		description: removeControlCharacters(card.notes) || null,
		categories: card.tags.map(tag => ({ name: removeControlCharacters(tag) })),
		transparency: ICalEventTransparency.TRANSPARENT,
		...buildEventTime(dueAt, card.isDueAllDay),
	};
}

/** The library prints the UTC fields of a date, so wall-clock values are passed as UTC and written without a zone. */
function buildEventTime(dueAt: LocalDateTime, isAllDay: boolean) {
	const dueDate = getDatePart(dueAt);
	if (isAllDay) return { allDay: true, start: new Date(dueDate), end: new Date(addDays(dueDate, 1)) };
	return { floating: true, start: new Date(`${dueAt}Z`) };
}

function removeControlCharacters(text: string): string {
	return text.replace(CONTROL_CHARACTER_PATTERN, '');
}

/** Occurrences are listed one by one, because RRULE cannot express lunar dates or the end-of-month fallback. */
const OCCURRENCE_HORIZON_MONTHS = 12;

/** Returns the open cards that have a deadline, with the occurrences of the coming year. */
export function listDeadlineCards(tables: Tables, today: LocalDate): Card[] {
	const end = addMonths(today, OCCURRENCE_HORIZON_MONTHS);
	const occurrences = listSeries(tables, today)
		.filter(series => series.template.dueAt !== null)
		.flatMap(series => listVirtualOccurrences(tables, series, today, end));
	const cardsById = new Map([...listOpenCards(tables, today), ...occurrences].map(card => [card.id, card]));
	return [...cardsById.values()].filter(card => card.dueAt !== null);
}
