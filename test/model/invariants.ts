import { isDeepStrictEqual } from 'node:util';

import { MAX_SCHEDULED_REMINDER_COUNT } from '@/config/limits';
import { loadTables } from '@/db/loadTables';
import { checkIntegrity } from '@/lib/backup/checkIntegrity';
import { isTemplate } from '@/lib/cards/cardState';
import { addDays } from '@/lib/dates/localDate';
import { createMoment } from '@/lib/dates/localTime';
import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { createFormatter } from '@/lib/format/createFormatter';
import { buildReminderNotification } from '@/lib/reminders/buildNotifications';
import { shouldKeepPending } from '@/lib/reminders/notificationValidity';
import { planReminders } from '@/lib/reminders/planReminders';
import { TABLE_NAMES } from '@/lib/tables/changeSet';
import { runQuery } from '@/services/actions/runQuery';
import { selectLocale } from '@/store/selectors';
import { buildTables } from '@/test/support/buildTables';

function listVisibleIds(tables, date) {
	const listIds = cards => cards.map(card => card.id).sort();
	return {
		deck: listIds(listOpenCards(tables, date)),
		calendar: listIds(listCardsInRange(tables, date, addDays(date, -40), addDays(date, 14))),
	};
}

/** Every row in the store equals its row in the database, and the store shows what a new launch would. */
function* findStoreViolations({ app, rows }, launchTables) {
	const { tables, date } = app.state;
	const databaseTables = buildTables(rows);
	for (const name of TABLE_NAMES) {
		for (const [key, value] of tables[name]) {
			if (!isDeepStrictEqual(value, databaseTables[name].get(key))) yield `${name}[${key}] differs from the database`;
		}
		for (const key of launchTables[name].keys()) {
			if (!tables[name].has(key)) yield `${name}[${key}] is missing from the store`;
		}
	}
	if (!isDeepStrictEqual(tables.settings, launchTables.settings)) yield 'settings differ from the database';
	if (!isDeepStrictEqual(listVisibleIds(tables, date), listVisibleIds(databaseTables, date))) {
		yield 'the visible cards differ from those that the whole database gives';
	}
}

/** No card is lost or doubled, and one that was finished, deleted or purged is not shown as open. */
function* findCardViolations({ app, rows, model }) {
	const { deck, calendar } = listVisibleIds(app.state.tables, app.state.date);
	for (const cardIds of [deck, calendar, ...rows.hands.map(hand => hand.cardIds)]) {
		if (new Set(cardIds).size !== cardIds.length) yield `a card is doubled in ${cardIds}`;
	}
	const storedCards = new Map(rows.cards.map(card => [card.id, card]));
	for (const [cardId, { status }] of model.cards) {
		const card = storedCards.get(cardId);
		// A card that became a template is represented by its series from then on.
		if (card && isTemplate(card)) model.cards.delete(cardId);
		else if ((card?.status ?? 'purged') !== status) yield `card ${cardId} is ${card?.status}, expected ${status}`;
		else if (deck.includes(cardId) !== (status === 'open'))
			yield `${status} card ${cardId} is wrongly in or out of the deck`;
		else if (status !== 'open' && calendar.includes(cardId)) yield `${status} card ${cardId} is on the calendar`;
	}
}

/** The phone holds the earliest reminders that the database calls for, and no stale one. */
function* findReminderViolations({ app }, launchTables) {
	const now = createMoment(app.fakes.clock.getNow());
	const formatter = createFormatter(selectLocale(app.state), now.date);
	const planned = planReminders(launchTables, now).map(reminder => buildReminderNotification(reminder, formatter));
	const { pending } = app.fakes.notifier;
	const toKey = ({ id, fireAt }) => `${id} at ${fireAt}`;
	const pendingKeys = new Set(pending.map(toKey));
	const plannedKeys = new Set(planned.map(toKey));

	// Reminders that fire while nothing changes leave room at the end of a full plan, until the next change.
	const lastFireAt = planned.length === MAX_SCHEDULED_REMINDER_COUNT ? pending.at(-1)?.fireAt : undefined;
	for (const notification of planned) {
		const isBeyondLimit = lastFireAt !== undefined && notification.fireAt >= lastFireAt;
		if (!isBeyondLimit && !pendingKeys.has(toKey(notification))) yield `${toKey(notification)} is not scheduled`;
	}
	for (const notification of pending) {
		const isAtLimit = planned.length === MAX_SCHEDULED_REMINDER_COUNT && notification.fireAt >= planned.at(-1).fireAt;
		const isExpected = plannedKeys.has(toKey(notification)) || shouldKeepPending(launchTables, now, notification);
		if (!isExpected && !isAtLimit) yield `${toKey(notification)} is stale`;
	}
}

export async function listViolations(world) {
	const launchTables = await runQuery(world.context, sql => loadTables(sql, world.app.state.date));
	checkIntegrity(world.rows);
	return [
		...findStoreViolations(world, launchTables),
		...findCardViolations(world),
		...findReminderViolations(world, launchTables),
	];
}
