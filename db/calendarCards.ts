import type { SqlExecutor } from '@/types/adapters/database';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { cardsTable } from './tables';

/** Returns the done cards planned from `start` through `end`, and those without a plan that were due then. */
export function selectDoneCardsInRange(sql: SqlExecutor, start: LocalDate, end: LocalDate): Promise<Card[]> {
	return cardsTable.select(
		sql,
		`INDEXED BY doneCardsByCalendarDate
		WHERE status = 'done' AND coalesce(plannedDate, substr(dueAt, 1, 10)) BETWEEN ? AND ?`,
		[start, end],
	);
}
