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

/** Deletes the hands after `maxDate` and the occurrences stored only for them, and resets `lastDealtDate` to match. */
export async function deleteDealsAfter(sql: SqlExecutor, maxDate: LocalDate): Promise<void> {
	await sql.run('DELETE FROM hands WHERE date > ?', [maxDate]);
	await sql.run(
		`DELETE FROM cards WHERE status = 'open' AND customizedFields = '[]' AND lastDealtDate > ? AND occurrenceDate > ?
			AND id NOT IN (SELECT cardId FROM handCards)`,
		[maxDate, maxDate],
	);
	// A template is never in a hand. It has the date of its last dealt occurrence.
	await sql.run(
		`UPDATE cards SET lastDealtDate = (
			SELECT max(date) FROM handCards JOIN cards AS dealt ON dealt.id = cardId
			WHERE dealt.id = cards.id OR (cards.occurrenceDate IS NULL AND dealt.ruleId = cards.ruleId)
		) WHERE lastDealtDate > ?`,
		[maxDate],
	);
}

/** Adds `dayCount` days, which may be negative, to `burnedAt` of the cards burned from `startDate` to before `endDate`. */
export function shiftBurnInstants(
	sql: SqlExecutor,
	startDate: LocalDate,
	endDate: LocalDate,
	dayCount: number,
): Promise<void> {
	return sql.run(
		`UPDATE cards SET burnedAt = strftime('%Y-%m-%dT%H:%M:%fZ', burnedAt, ?)
		WHERE status = 'burned' AND burnedAt >= ? AND burnedAt < ?`,
		[`${dayCount} days`, startDate, endDate],
	);
}
