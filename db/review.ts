import { NO_ACTIVITY } from '@/lib/review/activity';
import type { SqlExecutor } from '@/types/adapters/database';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { ActivityByDate, ActivityTotals, Streak } from '@/types/review';

import { cardsTable } from './tables';

// The aggregates are answered from the indexes cardsByStatus and focusSessionsByDate, without reading a row.

interface DateTotal {
	date: LocalDate;
	total: number;
}

/** Returns the totals per date from `start` through `end`. */
export async function selectActivity(sql: SqlExecutor, start: LocalDate, end: LocalDate): Promise<ActivityByDate> {
	const doneCounts = await sql.query<DateTotal>(
		`SELECT doneDate AS date, count(*) AS total FROM cards
		WHERE status = 'done' AND doneDate BETWEEN ? AND ? GROUP BY doneDate`,
		[start, end],
	);
	const focusTotals = await sql.query<DateTotal>(
		`SELECT localDate AS date, sum(minutes) AS total FROM focusSessions
		WHERE localDate BETWEEN ? AND ? AND minutes > 0 GROUP BY localDate`,
		[start, end],
	);

	const activity = new Map<LocalDate, ActivityTotals>();
	for (const { date, total } of doneCounts) activity.set(date, { ...NO_ACTIVITY, doneCount: total });
	for (const { date, total } of focusTotals) {
		activity.set(date, { ...(activity.get(date) ?? NO_ACTIVITY), focusMinutes: total });
	}
	return activity;
}

/**
 * Returns every streak, in date order. It seeks from each date to the next, so its cost follows the dates and not the cards.
 * Consecutive dates have the same difference between their day number and their rank.
 */
export function selectStreaks(sql: SqlExecutor): Promise<Streak[]> {
	return sql.query<Streak>(
		`WITH RECURSIVE doneDates (date, rank) AS (
			SELECT min(doneDate), 0 FROM cards WHERE status = 'done'
			UNION ALL
			SELECT (SELECT min(doneDate) FROM cards WHERE status = 'done' AND doneDate > date), rank + 1
			FROM doneDates WHERE date IS NOT NULL
		), streaks AS (
			SELECT min(date) AS "start", max(date) AS "end", count(*) AS dayCount FROM doneDates
			WHERE date IS NOT NULL GROUP BY julianday(date) - rank
		)
		SELECT *,
			(SELECT doneUtcOffsetMin FROM cards WHERE status = 'done' AND doneDate = streaks."start"
				ORDER BY doneAt LIMIT 1) AS startUtcOffsetMin,
			(SELECT doneUtcOffsetMin FROM cards WHERE status = 'done' AND doneDate = streaks."end"
				ORDER BY doneAt DESC LIMIT 1) AS endUtcOffsetMin
		FROM streaks ORDER BY "start"`,
	);
}

/** Returns the earliest date with a completed card or focus minutes, or null without any history. */
export async function selectFirstActivityDate(sql: SqlExecutor): Promise<LocalDate | null> {
	const [row] = await sql.query<{ date: LocalDate | null }>(
		`SELECT min(date) AS date FROM (
			SELECT min(doneDate) AS date FROM cards WHERE status = 'done'
			UNION ALL SELECT min(localDate) FROM focusSessions WHERE minutes > 0
		)`,
	);
	return row?.date ?? null;
}

/** Returns the cards completed on `date`, latest first. A negative `limit` means all of them. */
export function selectDoneCards(sql: SqlExecutor, date: LocalDate, limit = -1): Promise<Card[]> {
	return cardsTable.select(sql, `WHERE status = 'done' AND doneDate = ? ORDER BY doneAt DESC LIMIT ?`, [date, limit]);
}
