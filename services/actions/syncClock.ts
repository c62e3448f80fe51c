import { loadDate } from '@/db/loadTables';
import { createMoment } from '@/lib/dates/localTime';
import type { AppContext } from '@/services/app/AppContext';
import type { Moment } from '@/types/dates';

/** Returns the current moment. Its planning date follows the user's day start. */
export function readMoment({ adapters, store }: AppContext): Moment {
	return createMoment(adapters.clock.getNow(), store.getState().tables.settings.dayStartTime);
}

/** Brings the store's dates and time up to the clock, loading what a new date needs. Call it inside the queue. */
export async function syncClock(context: AppContext): Promise<Moment> {
	const { database, store } = context;
	const now = readMoment(context);
	const { calendarDate, planningDate, time } = now;
	const state = store.getState();
	if (planningDate !== state.planningDate) {
		store.setState({ tables: await loadDate(database, state.tables, planningDate), calendarDate, planningDate, time });
	} else if (time !== state.time || calendarDate !== state.calendarDate) {
		store.setState({ calendarDate, time });
	}
	return now;
}
