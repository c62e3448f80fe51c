import { selectDoneCardsInRange } from '@/db/cards';
import { type DateRange, getRangeKey } from '@/lib/calendar/calendarRange';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';
import type { Tables } from '@/types/tables';

/** The keys come from `getRangeKey`. */
type CardsByRange = ReadonlyMap<string, readonly Card[]>;

// Every write replaces the tables, and with them the entry.
const lastResults = new WeakMap<Tables, CardsByRange>();

/** A range of the previous call keeps its list, without another query, unless something was written since. */
export function readDoneCardsByRange(context: AppContext, ranges: DateRange[]): Promise<CardsByRange> {
	return runQuery(context, async sql => {
		const { tables } = context.store.getState();
		const result = new Map<string, readonly Card[]>();
		for (const range of ranges) {
			const key = getRangeKey(range);
			result.set(key, lastResults.get(tables)?.get(key) ?? (await selectDoneCardsInRange(sql, range.start, range.end)));
		}
		lastResults.set(tables, result);
		return result;
	});
}
