import { selectActivity } from '@/db/review';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import type { LocalDate } from '@/types/dates';

/** Counts the cards done on `date` with the query that Review uses, whether or not they were in the hand. */
export async function readDoneCount(context: AppContext, date: LocalDate): Promise<number> {
	const activity = await runQuery(context, sql => selectActivity(sql, date, date));
	return activity.get(date)?.doneCount ?? 0;
}
