import { selectActivity, selectDoneCards, selectFirstActivityDate, selectStreaks } from '@/db/review';
import { createLocalDate } from '@/lib/dates/localDate';
import { getMonthEnd, getMonthStart } from '@/lib/dates/localMonth';
import { getUtcOffsetMin } from '@/lib/dates/localTime';
import { NO_ACTIVITY } from '@/lib/review/activity';
import { getCurrentStreakLength, getLongestStreakLength, mergeTravelStreaks } from '@/lib/review/streaks';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import type { LocalDate } from '@/types/dates';
import type { DayReview, MonthReview, YearReview } from '@/types/review';

export function readDayReview(context: AppContext, date: LocalDate, cardLimit?: number): Promise<DayReview> {
	return runQuery(context, async sql => {
		const totals = (await selectActivity(sql, date, date)).get(date) ?? NO_ACTIVITY;
		return { ...totals, date, cards: await selectDoneCards(sql, date, cardLimit) };
	});
}

export function readYearReview(context: AppContext, year: number, today: LocalDate): Promise<YearReview> {
	const start = createLocalDate(year, 1, 1);
	const end = createLocalDate(year, 12, 31);
	const utcOffsetMin = getUtcOffsetMin(context.adapters.clock.getNow());
	return runQuery(context, async sql => {
		const streaks = mergeTravelStreaks(await selectStreaks(sql));
		return {
			year,
			activity: await selectActivity(sql, start, end),
			longestStreakLength: getLongestStreakLength(streaks, start, end),
			currentStreakLength: getCurrentStreakLength(streaks, today, utcOffsetMin),
			firstDate: await selectFirstActivityDate(sql),
		};
	});
}

/** Reads the month of `date`, with `date` selected. */
export async function readMonthReview(context: AppContext, date: LocalDate): Promise<MonthReview> {
	const day = await readDayReview(context, date);
	return runQuery(context, async sql => ({
		day,
		activity: await selectActivity(sql, getMonthStart(date), getMonthEnd(date)),
		firstDate: await selectFirstActivityDate(sql),
	}));
}

/** Counts the cards done on `date` with the query that Review uses, whether or not they were in the hand. */
export async function readDoneCount(context: AppContext, date: LocalDate): Promise<number> {
	const activity = await runQuery(context, sql => selectActivity(sql, date, date));
	return activity.get(date)?.doneCount ?? 0;
}
