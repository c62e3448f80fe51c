import { createLocalDateTime, getDatePart } from '@/lib/dates/localTime';
import type { Card } from '@/types/card';
import type { Moment } from '@/types/dates';

/** The wall-clock part of a `Moment`, which the store also has. */
export type WallClock = Omit<Moment, 'instant'>;

/** A timed deadline passes in real time; an all-day one passes when the planning date changes. */
export function isLate(card: Card, now: WallClock): boolean {
	if (card.dueAt === null) return false;
	if (card.isDueAllDay) return getDatePart(card.dueAt) < now.planningDate;
	return card.dueAt < createLocalDateTime(now.calendarDate, now.time);
}
