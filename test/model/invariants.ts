import { isDeepStrictEqual } from 'node:util';

import { checkIntegrity } from '@/lib/backup/checkIntegrity';
import { isTemplate } from '@/lib/cards/cardState';
import { addDays, toLocalDate } from '@/lib/dates/localDate';
import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { shouldKeepPending } from '@/lib/reminders/notificationValidity';
import { TABLE_NAMES } from '@/lib/tables/changeSet';
import { readMoment } from '@/services/actions/syncClock';
import { createPlan, translatePlan } from '@/services/reminders/reconcileNotifications';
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

/** No card that the user made, edited or placed is lost or doubled, and one that was finished, deleted or purged is not shown as open. */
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

/** An untouched series never has two open cards that have arrived. A card in focus today stays, but is not dealt. */
function* findDoubledSeries({ app, rows, model }) {
	const today = app.state.planningDate;
	const recentSessions = rows.focusSessions.filter(
		({ endedAt }) => endedAt === null || toLocalDate(new Date(endedAt)) >= today,
	);
	const arrivedRuleIds = app
		.select(listOpenCards)
		.filter(card => card.ruleId !== null && !model.touchedRuleIds.has(card.ruleId) && card.plannedDate <= today)
		.filter(card => card.lastDealtDate === today || !recentSessions.some(session => session.cardId === card.id))
		.map(card => card.ruleId);
	if (new Set(arrivedRuleIds).size !== arrivedRuleIds.length) yield `a series is doubled in ${arrivedRuleIds}`;
}

/** The phone holds the planned notifications, and no stale one. */
function* findReminderViolations({ app }, databaseTables) {
	const now = readMoment(app.context);
	const { pending } = app.fakes.notifier;
	const retained = pending.filter(notification => shouldKeepPending(databaseTables, now, notification));
	const toKey = ({ id, fireAt }) => `${id} at ${fireAt}`;
	const pendingKeys = new Set(pending.map(toKey));
	const expectedKeys = new Set(
		[...retained, ...translatePlan(app.context, createPlan(app.context, retained.length))].map(toKey),
	);
	for (const key of expectedKeys) if (!pendingKeys.has(key)) yield `${key} is not scheduled`;
	for (const key of pendingKeys) if (!expectedKeys.has(key)) yield `${key} is stale`;
}

export function listViolations(world) {
	const { app, rows } = world;
	const databaseTables = buildTables(rows, rows.settings);
	const visibleIds = listVisibleIds(app.state.tables, app.state.planningDate);
	checkIntegrity(rows);
	return [
		...findStoreViolations(world, databaseTables, visibleIds),
		...findCardViolations(world, visibleIds),
		...findDoubledSeries(world),
		...findReminderViolations(world, databaseTables),
	];
}
