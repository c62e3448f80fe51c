import type { SqlExecutor, SqlValue } from '@/types/adapters/database';
import type { Hand } from '@/types/card';

import { handCardsTable, handsTable } from './tables';

/** `clause` is a `WHERE` clause on the `date` column. */
export async function selectHands(sql: SqlExecutor, clause = '', parameters: SqlValue[] = []): Promise<Hand[]> {
	const handRows = await handsTable.select(sql, `${clause} ORDER BY date`, parameters);
	const hands = new Map(handRows.map(row => [row.date, { ...row, cardIds: [] as string[] }]));
	for (const { date, cardId } of await handCardsTable.select(sql, `${clause} ORDER BY date, position`, parameters)) {
		hands.get(date)?.cardIds.push(cardId);
	}
	return [...hands.values()];
}

export async function upsertHands(sql: SqlExecutor, hands: readonly Hand[]): Promise<void> {
	const dates = hands.map(hand => hand.date);
	const cardRows = hands.flatMap(({ date, cardIds }) =>
		cardIds.map((cardId, position) => ({ date, position, cardId })),
	);
	await handsTable.upsert(sql, hands);
	await handCardsTable.deleteWhereIn(sql, 'date', dates);
	await handCardsTable.upsert(sql, cardRows);
}
