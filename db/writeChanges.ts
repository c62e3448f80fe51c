import type { SqlExecutor } from '@/types/adapters/database';
import type { ChangeSet } from '@/types/tables';

import { upsertRows } from './rowSet';
import { writeSettings } from './settings';
import { cardsTable, focusSessionsTable, handsTable, locationRemindersTable, rulesTable, stepsTable } from './tables';

function listValues<Value>(changes: Map<string, Value | null>): Value[] {
	return [...changes.values()].filter(value => value !== null);
}

function listDeletedKeys(changes: Map<string, unknown>): string[] {
	return [...changes.keys()].filter(key => changes.get(key) === null);
}

/** Writes `changes`. `inverse` holds the previous values of the same keys. Call it inside a transaction. */
export async function writeChanges(sql: SqlExecutor, changes: ChangeSet, inverse: ChangeSet): Promise<void> {
	// The keys of these three tables in memory are not their SQL primary keys, so their rows are replaced.
	await stepsTable.deleteWhereIn(sql, 'cardId', [...changes.steps.keys()]);
	await locationRemindersTable.deleteWhereIn(sql, 'cardId', [...changes.locationReminders.keys()]);
	for (const { ruleId, occurrenceDate } of listValues(inverse.exceptions)) {
		await sql.run('DELETE FROM exceptions WHERE ruleId = ? AND occurrenceDate = ?', [ruleId, occurrenceDate]);
	}

	await upsertRows(sql, {
		cards: listValues(changes.cards),
		steps: listValues(changes.steps).flat(),
		rules: listValues(changes.rules),
		exceptions: listValues(changes.exceptions),
		hands: listValues(changes.hands),
		focusSessions: listValues(changes.focusSessions),
		locationReminders: listValues(changes.locationReminders),
	});

	await focusSessionsTable.deleteWhereIn(sql, 'id', listDeletedKeys(changes.focusSessions));
	await handsTable.deleteWhereIn(sql, 'date', listDeletedKeys(changes.hands));
	await cardsTable.deleteWhereIn(sql, 'id', listDeletedKeys(changes.cards));
	await rulesTable.deleteWhereIn(sql, 'id', listDeletedKeys(changes.rules));
	if (changes.settings) await writeSettings(sql, changes.settings);
}
