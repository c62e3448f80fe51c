import type { SqlExecutor } from '@/types/adapters/database';
import type { Instant } from '@/types/dates';

import { JSON_LIST } from './SqlTable';
import { cardsTable, rulesTable } from './tables';

/** Returns the ids of the cards burned at or before `cutoff`. */
export async function selectExpiredCardIds(sql: SqlExecutor, cutoff: Instant): Promise<string[]> {
	const statement = `SELECT id FROM cards WHERE status = 'burned' AND burnedAt <= ?`;
	return (await sql.query<{ id: string }>(statement, [cutoff])).map(row => row.id);
}

/**
 * Deletes cards. A template takes its rule with it, and the rule's remaining occurrences become
 * ordinary cards. Foreign keys remove steps, locations and hand entries, and unlink focus sessions.
 */
export async function purgeCardRows(sql: SqlExecutor, cardIds: string[]): Promise<void> {
	const templates = await sql.query<{ ruleId: string }>(
		`SELECT ruleId FROM cards WHERE id IN ${JSON_LIST} AND ruleId IS NOT NULL AND occurrenceDate IS NULL`,
		[JSON.stringify(cardIds)],
	);
	const ruleIds = templates.map(template => template.ruleId);
	await cardsTable.deleteWhereIn(sql, 'id', cardIds);
	await sql.run(
		`UPDATE cards SET ruleId = NULL, occurrenceDate = NULL, customizedFields = '[]' WHERE ruleId IN ${JSON_LIST}`,
		[JSON.stringify(ruleIds)],
	);
	await rulesTable.deleteWhereIn(sql, 'id', ruleIds);
}
