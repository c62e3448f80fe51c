import { MAX_DELIVERY_DELAY_MS } from '@/config/reminders';
import { isSnoozed } from '@/lib/cards/cardState';
import { findCard, findLocationReminder } from '@/lib/cards/findCard';
import { toLocalDate } from '@/lib/dates/localDate';
import { indexSeries } from '@/lib/series/listSeries';
import { createOccurrenceId, parseOccurrenceId } from '@/lib/series/occurrenceId';
import type { CardNotification } from '@/types/adapters/reminders';
import type { LocalDate, Moment } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { isLocationAlert } from './buildNotifications';

/** Returns the id of the occurrence that has replaced the lapsed occurrence `cardId`, or null for any other card. */
export function findSupersedingCardId(tables: Tables, today: LocalDate, cardId: string): string | null {
	const parsedId = parseOccurrenceId(cardId);
	if (!parsedId || tables.cards.has(cardId)) return null;
	const currentDate = indexSeries(tables, today).get(parsedId.seriesId)?.currentDate;
	return currentDate && currentDate > parsedId.occurrenceDate
		? createOccurrenceId(parsedId.seriesId, currentDate)
		: null;
}

/** Returns whether the card of `notification` is done, burned or gone. */
function isObsolete(tables: Tables, today: LocalDate, { body: { cardId } }: CardNotification): boolean {
	return findCard(tables, today, cardId)?.status !== 'open' && findSupersedingCardId(tables, today, cardId) === null;
}

/** Returns the `delivered` notifications that are obsolete, or lapsed while a later one of their series is shown. */
export function listDismissibleNotifications(
	tables: Tables,
	today: LocalDate,
	delivered: CardNotification[],
): CardNotification[] {
	const occurrences = delivered.flatMap(({ body }) => parseOccurrenceId(body.cardId) ?? []);

	function isReplaced({ body: { cardId } }: CardNotification): boolean {
		const lapsed = findSupersedingCardId(tables, today, cardId) === null ? null : parseOccurrenceId(cardId);
		return occurrences.some(
			({ seriesId, occurrenceDate }) => seriesId === lapsed?.seriesId && occurrenceDate > lapsed.occurrenceDate,
		);
	}

	return delivered.filter(notification => isObsolete(tables, today, notification) || isReplaced(notification));
}

/**
 * Returns whether a pending notification that the plan lacks must still fire. That is one that Android is delivering
 * late, a deferred location alert, or last night's deferred notification of an occurrence that lapsed at midnight.
 */
export function shouldKeepPending(tables: Tables, now: Moment, notification: CardNotification): boolean {
	const delayMs = Date.parse(now.instant) - Date.parse(notification.fireAt);
	if (delayMs > MAX_DELIVERY_DELAY_MS || isObsolete(tables, now.planningDate, notification)) return false;
	const card = findCard(tables, now.planningDate, notification.body.cardId);
	const fireDate = toLocalDate(new Date(notification.fireAt));
	if (!card) return fireDate <= now.planningDate;
	if (!isLocationAlert(notification)) return delayMs >= 0;
	return !isSnoozed(card, fireDate) && findLocationReminder(tables, now.planningDate, card) !== undefined;
}
