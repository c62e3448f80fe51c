import { selectActivity, selectDoneCards, selectFirstActivityDate, selectStreaks } from '@/db/review';
import { createLocalDate } from '@/lib/dates/localDate';
import { getMonthEnd, getMonthStart } from '@/lib/dates/localMonth';
import { NO_ACTIVITY } from '@/lib/review/activity';
import { getCurrentStreakLength, getLongestStreakLength } from '@/lib/review/streaks';
import type { SqlExecutor } from '@/types/adapters/database';
import type { LocalDate } from '@/types/dates';
import type { DayReview, MonthReview, YearReview } from '@/types/review';

export async function readDayReview(sql: SqlExecutor, date: LocalDate, cardLimit?: number): Promise<DayReview> {
	const totals = (await selectActivity(sql, date, date)).get(date) ?? NO_ACTIVITY;
	return { ...totals, date, cards: await selectDoneCards(sql, date, cardLimit) };
}

export async function readYearReview(sql: SqlExecutor, year: number, today: LocalDate): Promise<YearReview> {
	const start = createLocalDate(year, 1, 1);
	const end = createLocalDate(year, 12, 31);
	const streaks = await selectStreaks(sql);
	return {
		year,
		activity: await selectActivity(sql, start, end),
		longestStreakLength: getLongestStreakLength(streaks, start, end),
		currentStreakLength: getCurrentStreakLength(streaks, today),
		firstDate: await selectFirstActivityDate(sql),
	};
}

/** Reads the month of `date`, with `date` selected. */
export async function readMonthReview(sql: SqlExecutor, date: LocalDate): Promise<MonthReview> {
	return {
		activity: await selectActivity(sql, getMonthStart(date), getMonthEnd(date)),
		day: await readDayReview(sql, date),
		firstDate: await selectFirstActivityDate(sql),
	};
}
