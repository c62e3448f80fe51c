import { createLocalDateTime, createMoment } from '@/lib/dates/localTime';
import type { Moment } from '@/types/dates';

import { useAppStore } from './useAppStore';

/** Returns the start of the current minute. */
export function useMoment(): Moment {
	const dateTime = useAppStore(state => createLocalDateTime(state.calendarDate, state.time));
	const dayStartTime = useAppStore(state => state.tables.settings.dayStartTime);
	return createMoment(new Date(dateTime), dayStartTime);
}
