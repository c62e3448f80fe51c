import { cleanText } from '@/lib/cards/normalizeCardFields';
import type { Database, SqlExecutor, SqlValue } from '@/types/adapters/database';

import { isDamageError } from './integrity';
import { MIGRATIONS } from './migrations';
import { prepareDatabase, readSchemaVersion } from './prepareDatabase';

const BATCH_SIZE = 200;
const MAX_ROW_ID = 2 ** 32;
/** In a damaged range this many row ids are tried one by one. Then the step grows, to reach `MAX_ROW_ID` quickly. */
const SINGLE_STEP_COUNT = 64;

/** Removes or unlinks the rows that refer to a lost row. It uses only columns that every schema version has. */
const REPAIR_REFERENCES = `
	DELETE FROM rules WHERE id NOT IN (SELECT ruleId FROM cards WHERE ruleId IS NOT NULL AND occurrenceDate IS NULL);
	UPDATE cards SET ruleId = NULL, occurrenceDate = NULL WHERE ruleId IS NOT NULL AND ruleId NOT IN (SELECT id FROM rules);
	DELETE FROM exceptions WHERE ruleId NOT IN (SELECT id FROM rules);
	DELETE FROM steps WHERE cardId NOT IN (SELECT id FROM cards);
	DELETE FROM locationReminders WHERE cardId NOT IN (SELECT id FROM cards);
	DELETE FROM handCards WHERE cardId NOT IN (SELECT id FROM cards) OR date NOT IN (SELECT date FROM hands);
	UPDATE focusSessions SET cardId = NULL WHERE cardId NOT IN (SELECT id FROM cards);
	UPDATE cards SET locationId = NULL WHERE locationId IS NOT NULL AND locationId NOT IN (SELECT id FROM locationReminders);
`;

type StoredRow = Record<string, SqlValue> & { storedRowId: number };

/** Resolves to up to `limit` rows from `rowId` on, or to null if that touches a damaged page. */
async function readRows(
	source: SqlExecutor,
	tableName: string,
	rowId: number,
	limit: number,
): Promise<StoredRow[] | null> {
	try {
		const statement = `SELECT rowid AS storedRowId, * FROM ${tableName} WHERE rowid >= ? ORDER BY rowid LIMIT ?`;
		return await source.query<StoredRow>(statement, [rowId, limit]);
	} catch (error) {
		if (isDamageError(error)) return null;
		throw error;
	}
}

/** Text on a zeroed overflow page reads as NUL, and is left out. */
function insertRows(target: SqlExecutor, tableName: string, columnNames: string[], rows: StoredRow[]): Promise<void> {
	const rowPlaceholders = `(${columnNames.map(() => '?').join()})`;
	const values = rows.flatMap(row => columnNames.map(name => row[name] ?? null));
	return target.run(
		`INSERT OR IGNORE INTO ${tableName} VALUES ${rows.map(() => rowPlaceholders).join()}`,
		values.map(value => (typeof value === 'string' ? cleanText(value) : value)),
	);
}

async function copyReadableRows(source: SqlExecutor, target: SqlExecutor, tableName: string): Promise<void> {
	const columns = await target.query<{ name: string }>(`PRAGMA table_info(${tableName})`);
	const columnNames = columns.map(column => column.name);
	let rowId = 0;
	let limit = BATCH_SIZE;
	let skippedCount = 0;
	while (rowId < MAX_ROW_ID) {
		const rows = await readRows(source, tableName, rowId, limit);
		if (rows === null && limit > 1) {
			limit = 1;
			continue;
		}
		if (rows === null) {
			const step = Math.ceil((skippedCount + 1) / SINGLE_STEP_COUNT);
			rowId += step;
			skippedCount += step;
			continue;
		}
		const lastRow = rows.at(-1);
		if (lastRow === undefined) return;
		await insertRows(target, tableName, columnNames, rows);
		// Damage can put row ids out of order.
		rowId = Math.max(rowId, lastRow.storedRowId) + 1;
		limit = Math.min(2 * limit, BATCH_SIZE);
		skippedCount = 0;
	}
}

/**
 * Copies the rows of the damaged database `source` that can still be read into the empty database `target`, and
 * migrates that. It rejects if the schema of `source` is unreadable or newer than this release's.
 */
export async function salvageDatabase(source: SqlExecutor, target: Database): Promise<void> {
	// With it SQLite opens a file that is shorter than its header says.
	await source.execute('PRAGMA writable_schema = ON');
	const version = await readSchemaVersion(source);
	if (version === 0 || version > MIGRATIONS.length) throw new Error(`Database version ${version} cannot be salvaged.`);

	await prepareDatabase(target, { migrations: MIGRATIONS.slice(0, version) });
	await target.execute('PRAGMA foreign_keys = OFF');
	await target.runTransaction(async () => {
		const tables = await target.query<{ name: string }>(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
		for (const { name } of tables) await copyReadableRows(source, target, name);
		await target.execute(REPAIR_REFERENCES);
	});
	await prepareDatabase(target);
}
