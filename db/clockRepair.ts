import type { SqlExecutor } from '@/types/adapters/database';
import type { LocalDate } from '@/types/dates';

/** Returns the date of the latest hand up to `maxDate`, or null without one. */
export async function selectLastHandDate(sql: SqlExecutor, maxDate: LocalDate): Promise<LocalDate | null> {
	const statement = 'SELECT max(date) AS date FROM hands WHERE date <= ?';
	const [row] = await sql.query<{ date: LocalDate | null }>(statement, [maxDate]);
	return row?.date ?? null;
}

export async function hasDeletedCards(sql: SqlExecutor): Promise<boolean> {
	return (await sql.query(`SELECT 1 FROM cards WHERE status = 'burned' LIMIT 1`)).length > 0;
}

/** Deletes the hands after `maxDate`, and forgets that cards were dealt then. */
export async function deleteDealsAfter(sql: SqlExecutor, maxDate: LocalDate): Promise<void> {
	await sql.run('DELETE FROM hands WHERE date > ?', [maxDate]);
	await sql.run('UPDATE cards SET lastDealtDate = NULL WHERE lastDealtDate > ?', [maxDate]);
}

/** Adds `dayCount` days to `burnedAt` of the cards burned before `endDate`. */
export function shiftBurnInstants(sql: SqlExecutor, endDate: LocalDate, dayCount: number): Promise<void> {
	return sql.run(
		`UPDATE cards SET burnedAt = strftime('%Y-%m-%dT%H:%M:%fZ', burnedAt, ?) WHERE status = 'burned' AND burnedAt < ?`,
		[`+${dayCount} days`, endDate],
	);
}
