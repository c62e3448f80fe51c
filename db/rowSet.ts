import type { SqlExecutor } from '@/types/adapters/database';
import type { DatabaseContents } from '@/types/backup';
import type { RowSet } from '@/types/tables';

import { selectHands, upsertHands } from './hands';
import { readSettings, writeSettings } from './settings';
import {
	cardsTable,
	exceptionsTable,
	focusSessionsTable,
	locationRemindersTable,
	rulesTable,
	stepsTable,
} from './tables';

/** Reads every row of every table but the settings, in primary key order. */
export async function readAllRows(sql: SqlExecutor): Promise<RowSet> {
	return {
		cards: await cardsTable.select(sql, 'ORDER BY id'),
		steps: await stepsTable.select(sql, 'ORDER BY cardId, "order"'),
		rules: await rulesTable.select(sql, 'ORDER BY id'),
		exceptions: await exceptionsTable.select(sql, 'ORDER BY ruleId, occurrenceDate'),
		hands: await selectHands(sql),
		focusSessions: await focusSessionsTable.select(sql, 'ORDER BY id'),
		locationReminders: await locationRemindersTable.select(sql, 'ORDER BY id'),
	};
}

/** Upserts `rows`, referenced tables first. `onBatch` receives the row count of each finished batch. */
export async function upsertRows(sql: SqlExecutor, rows: RowSet, onBatch?: (rowCount: number) => void): Promise<void> {
	await rulesTable.upsert(sql, rows.rules, onBatch);
	await exceptionsTable.upsert(sql, rows.exceptions, onBatch);
	await cardsTable.upsert(sql, rows.cards, onBatch);
	await stepsTable.upsert(sql, rows.steps, onBatch);
	await focusSessionsTable.upsert(sql, rows.focusSessions, onBatch);
	await locationRemindersTable.upsert(sql, rows.locationReminders, onBatch);
	await upsertHands(sql, rows.hands);
	onBatch?.(rows.hands.length);
}

/** Deletes every row of every table, the settings included. */
export function deleteAllRows(sql: SqlExecutor): Promise<void> {
	return sql.execute(`
		DELETE FROM handCards; DELETE FROM hands; DELETE FROM focusSessions; DELETE FROM locationReminders;
		DELETE FROM steps; DELETE FROM cards; DELETE FROM exceptions; DELETE FROM rules; DELETE FROM settings;
	`);
}

export async function readContents(sql: SqlExecutor): Promise<DatabaseContents> {
	return { ...(await readAllRows(sql)), settings: await readSettings(sql) };
}

/** Call it inside a transaction. `onBatch` receives the row count of each finished batch. */
export async function replaceContents(
	sql: SqlExecutor,
	contents: DatabaseContents,
	onBatch?: (rowCount: number) => void,
): Promise<void> {
	await deleteAllRows(sql);
	await upsertRows(sql, contents, onBatch);
	await writeSettings(sql, contents.settings);
}
