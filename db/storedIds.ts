import type { StoredIds, StoredTickTickCard } from '@/lib/import/findPresentCardIds';
import type { SqlExecutor } from '@/types/adapters/database';

async function selectIds(sql: SqlExecutor, tableName: 'cards' | 'rules'): Promise<Set<string>> {
	const rows = await sql.query<{ id: string }>(`SELECT id FROM ${tableName}`);
	return new Set(rows.map(row => row.id));
}

export async function selectStoredIds(sql: SqlExecutor): Promise<StoredIds> {
	return {
		cardIds: await selectIds(sql, 'cards'),
		ruleIds: await selectIds(sql, 'rules'),
		ticktickCards: await sql.query<StoredTickTickCard>(
			`SELECT id, title, createdAt, doneAt, ruleId FROM cards WHERE id GLOB 'ticktick-*' ORDER BY id`,
		),
	};
}
