import type { SqlExecutor } from '@/types/adapters/database';
import type { Card } from '@/types/card';

import { cardsTable } from './tables';

/** Returns up to `limit` done cards that contain all of the lower-case `words`, most recently done first. */
export function selectMatchingDoneCards(sql: SqlExecutor, words: readonly string[], limit: number): Promise<Card[]> {
	// Unlike LIKE, instr has no wildcard characters.
	const conditions = [`status = 'done'`, ...words.map(() => 'instr(searchText, ?) > 0')];
	// The index holds the text in result order, so the scan reads no row that does not match.
	const clause = `INDEXED BY doneCardsWithSearchText
		WHERE ${conditions.join(' AND ')} ORDER BY doneDate DESC, doneAt DESC LIMIT ?`;
	return cardsTable.select(sql, clause, [...words, limit]);
}
