import { ICalCalendar, ICalCalendarMethod, ICalEventTransparency, type ICalEventData } from 'ical-generator';

import { addDays } from '@/lib/dates/localDate';
import { getDatePart } from '@/lib/dates/localTime';
import type { Card } from '@/types/card';
import type { LocalDateTime } from '@/types/dates';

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
