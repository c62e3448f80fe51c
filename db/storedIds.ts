import type { StoredIds } from '@/lib/import/omitPresentRows';
import type { SqlExecutor } from '@/types/adapters/database';

async function selectIds(sql: SqlExecutor, tableName: 'cards' | 'rules'): Promise<Set<string>> {
	const rows = await sql.query<{ id: string }>(`SELECT id FROM ${tableName}`);
	return new Set(rows.map(row => row.id));
}

export async function selectStoredIds(sql: SqlExecutor): Promise<StoredIds> {
	return { cardIds: await selectIds(sql, 'cards'), ruleIds: await selectIds(sql, 'rules') };
}
