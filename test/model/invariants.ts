import { isDeepStrictEqual } from 'node:util';

import { MAX_SCHEDULED_REMINDER_COUNT } from '@/config/limits';
import { checkIntegrity } from '@/lib/backup/checkIntegrity';
import { isTemplate } from '@/lib/cards/cardState';
import { addDays } from '@/lib/dates/localDate';
import { createMoment } from '@/lib/dates/localTime';
import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { toInstant } from '@/lib/reminders/cardReminders';
import { shouldKeepPending } from '@/lib/reminders/notificationValidity';
import { planReminders } from '@/lib/reminders/planReminders';
import { listCurrentOccurrenceIds } from '@/lib/series/currentOccurrence';
import { TABLE_NAMES } from '@/lib/tables/changeSet';
import { buildTables } from '@/test/support/buildTables';

function isRunning(session) {
	return session.endedAt === null;
}

function listVisibleIds(tables, date) {
	const listIds = cards => cards.map(card => card.id).sort();
	return {
		deck: listIds(listOpenCards(tables, date)),
		calendar: listIds(listCardsInRange(tables, date, addDays(date, -40), addDays(date, 14))),
	};
}

/** Returns, per table, the keys of the database rows that the store must hold on `date`. */
function listRequiredKeys(databaseTables, tables, date) {
	const listKeys = (name, isRequired) =>
		[...databaseTables[name]].filter(([key, row]) => isRequired(row, key)).map(([key]) => key);
	const referencedIds = new Set([
		...(databaseTables.hands.get(date)?.cardIds ?? []),
		...listCurrentOccurrenceIds(databaseTables, date),
		...[...databaseTables.focusSessions.values()].filter(isRunning).map(session => session.cardId),
	]);
	const belongsToStoreCard = (_row, cardId) => tables.cards.has(cardId);
	return {
		cards: listKeys(
			'cards',
			card => card.status === 'open' || card.occurrenceDate >= date || referencedIds.has(card.id),
		),
		steps: listKeys('steps', belongsToStoreCard),
		locationReminders: listKeys('locationReminders', belongsToStoreCard),
		rules: [...databaseTables.rules.keys()],
		exceptions: [...databaseTables.exceptions.keys()],
		hands: listKeys('hands', hand => hand.date === date),
		focusSessions: listKeys('focusSessions', isRunning),
	};
}

/** Every row in the store equals its row in the database, and the store shows what the whole database would. */
function* findStoreViolations({ app }, databaseTables, visibleIds) {
	const { tables, planningDate: date } = app.state;
	const requiredKeys = listRequiredKeys(databaseTables, tables, date);
	for (const name of TABLE_NAMES) {
		for (const [key, value] of tables[name]) {
			if (!isDeepStrictEqual(value, databaseTables[name].get(key))) yield `${name}[${key}] differs from the database`;
		}
		for (const key of requiredKeys[name]) {
			if (!tables[name].has(key)) yield `${name}[${key}] is missing from the store`;
		}
	}
	if (!isDeepStrictEqual(tables.settings, databaseTables.settings)) yield 'settings differ from the database';
	if (!isDeepStrictEqual(visibleIds, listVisibleIds(databaseTables, date))) {
		yield 'the visible cards differ from those that the whole database gives';
	}
}

/** No card is lost or doubled, and one that was finished, deleted or purged is not shown as open. */
function* findCardViolations({ rows, model }, { deck, calendar }) {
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
function* findReminderViolations({ app }, databaseTables) {
	const now = createMoment(app.fakes.clock.getNow());
	const planned = planReminders(databaseTables, now).map(({ kind, card, fireAt }) => ({
		id: `${kind}:${card.id}`,
		fireAt: toInstant(fireAt),
	}));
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
		const isExpected = plannedKeys.has(toKey(notification)) || shouldKeepPending(databaseTables, now, notification);
		if (!isExpected && !isAtLimit) yield `${toKey(notification)} is stale`;
	}
}

export function listViolations(world) {
	const { app, rows } = world;
	const databaseTables = buildTables(rows, rows.settings);
	const visibleIds = listVisibleIds(app.state.tables, app.state.planningDate);
	checkIntegrity(rows);
	return [
		...findStoreViolations(world, databaseTables, visibleIds),
		...findCardViolations(world, visibleIds),
		...findReminderViolations(world, databaseTables),
	];
}
