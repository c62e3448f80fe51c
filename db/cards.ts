import type { StoredIds, StoredTickTickCard } from '@/lib/import/presentRows';
import type { SqlExecutor, SqlValue } from '@/types/adapters/database';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RowSet } from '@/types/tables';

import { selectHands } from './hands';
import { JSON_LIST } from './SqlTable';
import { cardsTable, focusSessionsTable, locationRemindersTable, stepsTable } from './tables';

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

/** Returns the hands and focus sessions that refer to any of `cardIds`. */
export async function selectReferencingRows(
	sql: SqlExecutor,
	cardIds: readonly string[],
): Promise<Pick<RowSet, 'hands' | 'focusSessions'>> {
	const clause = `WHERE cardId IN ${JSON_LIST}`;
	const parameters = [JSON.stringify(cardIds)];
	return {
		hands: await selectHands(sql, `WHERE date IN (SELECT date FROM handCards ${clause})`, parameters),
		focusSessions: await focusSessionsTable.select(sql, clause, parameters),
	};
}

/** Returns the burned cards of each series whose template is among `cardIds`. */
export function selectDeletedSeriesRows(sql: SqlExecutor, cardIds: readonly string[]): Promise<CardRows> {
	const ruleIds = `SELECT ruleId FROM cards WHERE id IN ${JSON_LIST} AND occurrenceDate IS NULL`;
	return selectCardRows(sql, `status = 'burned' AND ruleId IN (${ruleIds})`, [JSON.stringify(cardIds)]);
}

/** Returns the id of each rule's latest finished occurrence before `date`. */
export async function selectLatestOccurrenceIds(sql: SqlExecutor, date: LocalDate): Promise<string[]> {
	const latestId = `SELECT id FROM cards INDEXED BY cardsByRule
		WHERE ruleId = rules.id AND occurrenceDate < ? AND doneAt IS NOT NULL ORDER BY occurrenceDate DESC LIMIT 1`;
	const rows = await sql.query<{ id: string | null }>(`SELECT (${latestId}) AS id FROM rules`, [date]);
	return rows.flatMap(row => row.id ?? []);
}

/** Returns the burned cards, most recently burned first. */
export function selectDeletedCards(sql: SqlExecutor): Promise<Card[]> {
	return cardsTable.select(sql, `WHERE status = 'burned' ORDER BY burnedAt DESC, id`);
}

/** Returns the done cards planned from `start` through `end`, and those without a plan that were due then. */
export function selectDoneCardsInRange(sql: SqlExecutor, start: LocalDate, end: LocalDate): Promise<Card[]> {
	return cardsTable.select(
		sql,
		`INDEXED BY doneCardsByCalendarDate
		WHERE status = 'done' AND coalesce(plannedDate, substr(dueAt, 1, 10)) BETWEEN ? AND ?`,
		[start, end],
	);
}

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
