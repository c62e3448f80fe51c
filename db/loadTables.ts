import { createMoment } from '@/lib/dates/localTime';
import { createOccurrenceId } from '@/lib/series/occurrenceId';
import { addRows, createEmptyTables } from '@/lib/tables/addRows';
import type { SqlExecutor } from '@/types/adapters/database';
import type { LocalDate, Moment } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { selectCardRows, selectCardRowsById, selectLatestOccurrenceIds } from './cards';
import { selectHands } from './hands';
import { readSettings } from './settings';
import { exceptionsTable, focusSessionsTable, rulesTable } from './tables';

/** Adds the hand of `today` to `tables`, with the finished cards that decide what is left to do on that date. */
export async function loadDate(sql: SqlExecutor, tables: Tables, today: LocalDate): Promise<Tables> {
	const hands = await selectHands(sql, 'WHERE date = ?', [today]);
	const completionRules = [...tables.rules.values()].filter(rule => rule.isCompletionBased);
	const cardIds = [
		...hands.flatMap(hand => hand.cardIds),
		...(await selectLatestOccurrenceIds(sql, today)),
		...completionRules.map(rule => createOccurrenceId(rule.id, rule.startDate)),
		...[...tables.focusSessions.values()].flatMap(session => session.cardId ?? []),
	];
	const missingIds = cardIds.filter(cardId => !tables.cards.has(cardId));
	const withHand = addRows(tables, { hands, ...(await selectCardRowsById(sql, missingIds)) });
	return addRows(withHand, await selectCardRows(sql, 'occurrenceDate >= ?', [today]));
}

/** Reads the rows that the planning date at `now` needs. Other finished cards and past sessions stay in the database. */
export async function loadState(sql: SqlExecutor, now: Date): Promise<{ tables: Tables } & Omit<Moment, 'instant'>> {
	const tables = addRows(createEmptyTables(await readSettings(sql)), {
		...(await selectCardRows(sql, `status = 'open'`, [])),
		rules: await rulesTable.select(sql),
		exceptions: await exceptionsTable.select(sql),
		focusSessions: await focusSessionsTable.select(sql, 'WHERE endedAt IS NULL'),
	});
	const { calendarDate, planningDate, time } = createMoment(now, tables.settings.dayStartTime);
	return { tables: await loadDate(sql, tables, planningDate), calendarDate, planningDate, time };
}
