import { DEFERRED_REMINDER_TIME, MAX_DELIVERY_DELAY_MS } from '@/config/reminders';
import { isDeferred } from '@/lib/cards/cardState';
import { findCard, findLocationReminder } from '@/lib/cards/findCard';
import { addDays, toLocalDate } from '@/lib/dates/localDate';
import { toEpochMs } from '@/lib/dates/localTime';
import { indexSeries } from '@/lib/series/listSeries';
import { createOccurrenceId, parseOccurrenceId } from '@/lib/series/occurrenceId';
import type { CardNotification } from '@/types/adapters/reminders';
import type { LocalDate, Moment } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { getScheduleKey, isLocationAlert } from './buildNotifications';

/** Returns the id of the occurrence that has replaced the lapsed occurrence `cardId`, or null for any other card. */
export function findSupersedingCardId(tables: Tables, today: LocalDate, cardId: string): string | null {
	const parsedId = parseOccurrenceId(cardId);
	if (!parsedId || tables.cards.has(cardId)) return null;
	const currentDate = indexSeries(tables, today).get(parsedId.ruleId)?.currentDate;
	return currentDate && currentDate > parsedId.occurrenceDate ? createOccurrenceId(parsedId.ruleId, currentDate) : null;
}

/** Returns whether the card is open and scheduled as it was for `notification`, or is an occurrence that has lapsed. */
function isCardUnchanged(tables: Tables, today: LocalDate, cardId: string, notification: CardNotification): boolean {
	const card = findCard(tables, today, cardId);
	if (!card) return findSupersedingCardId(tables, today, cardId) !== null;
	if (card.status !== 'open') return false;
	const scheduleKey = notification.body.scheduleKeys[cardId];
	// Without a key, any change that the user made after the notification fired may have been a new plan.
	return scheduleKey === undefined ? card.lastTouchedAt <= notification.fireAt : scheduleKey === getScheduleKey(card);
}

/** Returns whether every card that `notification` names has been handled, re-planned or snoozed. */
function isObsolete(tables: Tables, today: LocalDate, notification: CardNotification): boolean {
	const { cardId, scheduleKeys } = notification.body;
	const cardIds = cardId === null ? Object.keys(scheduleKeys) : [cardId];
	return !cardIds.some(id => isCardUnchanged(tables, today, id, notification));
}

/** Returns whether `notification` is a closing summary of several cards, whose own reminders have fired by `now`. */
function isExpiredSummary({ fireAt, body }: CardNotification, now: Moment): boolean {
	const morningAtMs = toEpochMs(addDays(toLocalDate(new Date(fireAt)), 1), DEFERRED_REMINDER_TIME);
	return body.cardId === null && Date.parse(now.instant) >= morningAtMs;
}

/** Returns the `delivered` notifications that are obsolete or expired, or that a later one about the same thing replaces. */
export function listDismissibleNotifications(
	tables: Tables,
	now: Moment,
	delivered: CardNotification[],
): CardNotification[] {
	const today = now.planningDate;
	function isReplacedBy(notification: CardNotification, later: CardNotification): boolean {
		const { cardId } = notification.body;
		if (later.fireAt <= notification.fireAt) return false;
		if (later.body.cardId === cardId) return true;
		if (cardId === null || later.body.cardId === null || !findSupersedingCardId(tables, today, cardId)) return false;
		return parseOccurrenceId(cardId)?.ruleId === parseOccurrenceId(later.body.cardId)?.ruleId;
	}

	return delivered.filter(
		notification =>
			isObsolete(tables, today, notification) ||
			isExpiredSummary(notification, now) ||
			delivered.some(other => isReplacedBy(notification, other)),
	);
}

/**
 * Returns whether a pending notification that no plan contains must still fire. That is one that Android is delivering
 * late, a deferred location alert, or last night's deferred notification of an occurrence that has since lapsed.
 */
export function shouldKeepPending(tables: Tables, now: Moment, notification: CardNotification): boolean {
	const { planningDate } = now;
	const { cardId } = notification.body;
	const delayMs = Date.parse(now.instant) - Date.parse(notification.fireAt);
	if (delayMs >= 0) return delayMs <= MAX_DELIVERY_DELAY_MS && !isObsolete(tables, planningDate, notification);
	if (cardId === null) return false;

	const fireDate = toLocalDate(new Date(notification.fireAt));
	if (fireDate <= now.calendarDate && findSupersedingCardId(tables, planningDate, cardId) !== null) return true;
	const card = isLocationAlert(notification) ? findCard(tables, planningDate, cardId) : undefined;
	if (card?.status !== 'open' || isDeferred(card, fireDate)) return false;
	return findLocationReminder(tables, planningDate, card) !== undefined;
}
