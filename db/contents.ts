import type { SqlExecutor } from '@/types/adapters/database';
import type { DatabaseContents } from '@/types/backup';

import { deleteAllRows, readAllRows, upsertRows } from './rowSet';
import { readSettings, writeSettings } from './settings';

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
