import { getExceptionKey } from '@/lib/series/occurrenceId';
import type { Settings } from '@/types/settings';
import type { RowSet, Tables } from '@/types/tables';

import { groupRows } from './groupRows';

export function createEmptyTables(settings: Settings): Tables {
	return {
		settings,
		cards: new Map(),
		steps: new Map(),
		rules: new Map(),
		exceptions: new Map(),
		hands: new Map(),
		focusSessions: new Map(),
		locationReminders: new Map(),
	};
}

function addEntries<Value>(table: ReadonlyMap<string, Value>, entries: [string, Value][]): ReadonlyMap<string, Value> {
	const newEntries = entries.filter(([key]) => !table.has(key));
	return newEntries.length === 0 ? table : new Map([...table, ...newEntries]);
}

/** Returns `tables` with the `rows` that it lacks. Present rows keep their identity, so nothing re-renders. */
export function addRows(tables: Tables, rows: Partial<RowSet>): Tables {
	const { cards = [], steps = [], rules = [], exceptions = [], hands = [] } = rows;
	const { focusSessions = [], locationReminders = [] } = rows;
	const indexRows = <Row>(list: Row[], getKey: (row: Row) => string) =>
		list.map((row): [string, Row] => [getKey(row), row]);
	const getId = (row: { id: string }) => row.id;

	return {
		settings: tables.settings,
		cards: addEntries(tables.cards, indexRows(cards, getId)),
		steps: addEntries(tables.steps, [...groupRows(steps, step => step.cardId)]),
		rules: addEntries(tables.rules, indexRows(rules, getId)),
		exceptions: addEntries(tables.exceptions, indexRows(exceptions, getExceptionKey)),
		hands: addEntries(
			tables.hands,
			indexRows(hands, row => row.date),
		),
		focusSessions: addEntries(tables.focusSessions, indexRows(focusSessions, getId)),
		locationReminders: addEntries(
			tables.locationReminders,
			indexRows(locationReminders, row => row.cardId),
		),
	};
}
