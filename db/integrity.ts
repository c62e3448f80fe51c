import type { SqlExecutor } from '@/types/adapters/database';

/** SQLite's messages for `SQLITE_CORRUPT` and `SQLITE_NOTADB`. expo-sqlite gives both the same error code. */
const DAMAGE_MESSAGE_PATTERN = /database disk image is malformed|malformed database schema|file is not a database/;

/** Damage that SQLite itself does not report as an error. */
export class DatabaseDamageError extends Error {
	constructor(finding: string) {
		super(`The database failed its integrity check: ${finding}`);
		this.name = 'DatabaseDamageError';
	}
}

/** Returns whether `error` means that the file is damaged, as opposed to a full disk or a lock. */
export function isDamageError(error: unknown): boolean {
	return error instanceof DatabaseDamageError || DAMAGE_MESSAGE_PATTERN.test(String(error));
}

/** Text that can be long enough to overflow its page. */
const LONG_TEXT_COLUMNS = { cards: 'notes', steps: 'text' };

/** Rejects if a page of the database is damaged. It works on every version of the schema. */
export async function checkDatabaseIntegrity(sql: SqlExecutor): Promise<void> {
	const [row] = await sql.query<{ quick_check: string }>('PRAGMA quick_check(1)');
	if (row?.quick_check !== 'ok') throw new DatabaseDamageError(String(row?.quick_check));

	// A zeroed overflow page at the end of its chain is well-formed. It shows as NUL, which no stored text contains.
	for (const [tableName, column] of Object.entries(LONG_TEXT_COLUMNS)) {
		const rows = await sql.query(`SELECT 1 FROM ${tableName} WHERE instr(CAST(${column} AS BLOB), x'00') LIMIT 1`);
		if (rows.length > 0) throw new DatabaseDamageError(`${tableName}.${column} contains NUL`);
	}
}
