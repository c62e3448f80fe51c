import type { SqlExecutor } from '@/types/adapters/database';
import type { Instant } from '@/types/dates';

export async function selectCardCount(sql: SqlExecutor): Promise<number> {
	const [row] = await sql.query<{ cardCount: number }>('SELECT count(*) AS cardCount FROM cards');
	return row?.cardCount ?? 0;
}

export async function selectFirstCreationInstant(sql: SqlExecutor): Promise<Instant | null> {
	const [row] = await sql.query<{ createdAt: Instant | null }>('SELECT min(createdAt) AS createdAt FROM cards');
	return row?.createdAt ?? null;
}

/** Returns whether the database has a card or a stored setting. */
export async function hasUserData(sql: SqlExecutor): Promise<boolean> {
	return (await sql.query('SELECT 1 FROM cards UNION ALL SELECT 1 FROM settings LIMIT 1')).length > 0;
}

/** Removes free pages and the write-ahead log, and with them the text of deleted rows. Call it outside a transaction. */
export function compactDatabase(sql: SqlExecutor): Promise<void> {
	return sql.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
