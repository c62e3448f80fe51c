import { loadDate } from '@/db/loadTables';
import { createMoment } from '@/lib/dates/localTime';
import type { AppContext } from '@/services/app/AppContext';
import type { Moment } from '@/types/dates';

/** Brings the store's date and time up to the clock, loading what a new date needs. Call it inside the queue. */
export async function syncClock({ adapters, database, store }: AppContext): Promise<Moment> {
	const now = createMoment(adapters.clock.getNow());
	const { tables, date, time } = store.getState();
	if (now.date !== date) {
		store.setState({ tables: await loadDate(database, tables, now.date), date: now.date, time: now.time });
	} else if (now.time !== time) {
		store.setState({ time: now.time });
	}
	return now;
}
