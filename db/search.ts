import type { SqlExecutor } from '@/types/adapters/database';
import type { Card } from '@/types/card';

import { cardsTable } from './tables';

/** Returns up to `limit` done cards that contain all of the lower-case `words`, most recently done first. */
export function selectMatchingDoneCards(sql: SqlExecutor, words: readonly string[], limit: number): Promise<Card[]> {
	// Unlike LIKE, instr has no wildcard characters.
	const conditions = [`status = 'done'`, ...words.map(() => 'instr(searchText, ?) > 0')];
	const clause = `WHERE ${conditions.join(' AND ')} ORDER BY doneDate DESC, doneAt DESC LIMIT ?`;
	return cardsTable.select(sql, clause, [...words, limit]);
}
