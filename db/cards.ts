import type { SqlExecutor, SqlValue } from '@/types/adapters/database';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RowSet } from '@/types/tables';

import { JSON_LIST } from './SqlTable';
import { cardsTable, locationRemindersTable, stepsTable } from './tables';

/** Cards with the rows that belong to them. */
type CardRows = Pick<RowSet, 'cards' | 'steps' | 'locationReminders'>;

/** `condition` is an SQL expression on the columns of `cards`. */
export async function selectCardRows(sql: SqlExecutor, condition: string, parameters: SqlValue[]): Promise<CardRows> {
	const ownerClause = `WHERE cardId IN (SELECT id FROM cards WHERE ${condition})`;
	return {
		cards: await cardsTable.select(sql, `WHERE ${condition}`, parameters),
		steps: await stepsTable.select(sql, `${ownerClause} ORDER BY cardId, "order"`, parameters),
		locationReminders: await locationRemindersTable.select(sql, ownerClause, parameters),
	};
}

export function selectCardRowsById(sql: SqlExecutor, cardIds: readonly string[]): Promise<CardRows> {
	return selectCardRows(sql, `id IN ${JSON_LIST}`, [JSON.stringify(cardIds)]);
}

/** Returns the templates of `ruleIds`, their burned occurrences, and their occurrences from `startDate` on. */
export function selectSeriesCardRows(sql: SqlExecutor, ruleIds: string[], startDate: LocalDate): Promise<CardRows> {
	const condition = `ruleId IN ${JSON_LIST} AND (occurrenceDate IS NULL OR occurrenceDate >= ? OR status = 'burned')`;
	return selectCardRows(sql, condition, [JSON.stringify(ruleIds), startDate]);
}

/** Returns the burned cards, most recently burned first. */
export function selectDeletedCards(sql: SqlExecutor): Promise<Card[]> {
	return cardsTable.select(sql, `WHERE status = 'burned' ORDER BY burnedAt DESC, id`);
}
