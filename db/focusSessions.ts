import type { SqlExecutor } from '@/types/adapters/database';
import type { FocusSession } from '@/types/focus';

import { focusSessionsTable } from './tables';

export async function selectFocusSession(sql: SqlExecutor, sessionId: string): Promise<FocusSession | undefined> {
	const [session] = await focusSessionsTable.select(sql, 'WHERE id = ?', [sessionId]);
	return session;
}

/** Returns the logged minutes of every session on the card. */
export async function selectFocusMinutes(sql: SqlExecutor, cardId: string): Promise<number> {
	const statement = 'SELECT sum(minutes) AS minutes FROM focusSessions WHERE cardId = ?';
	const [row] = await sql.query<{ minutes: number | null }>(statement, [cardId]);
	return row?.minutes ?? 0;
}
