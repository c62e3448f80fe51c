import type { SqlExecutor } from '@/types/adapters/database';

export async function countCards(sql: SqlExecutor): Promise<number> {
	const [row] = await sql.query<{ cardCount: number }>('SELECT count(*) AS cardCount FROM cards');
	return row?.cardCount ?? 0;
}

/** Rejects if a page of the database is damaged. */
export async function checkDatabaseIntegrity(sql: SqlExecutor): Promise<void> {
	const [row] = await sql.query<{ quick_check: string }>('PRAGMA quick_check(1)');
	if (row?.quick_check !== 'ok') throw new Error(`PRAGMA quick_check failed: ${row?.quick_check}`);
}

/** Removes the text of deleted rows from free pages and the write-ahead log. Call it outside a transaction. */
export function eraseDeletedContent(sql: SqlExecutor): Promise<void> {
	return sql.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
