import type { CalendarAdapters } from '@/types/adapters/calendar';

import { createCalendarStore } from './createCalendarStore';

export function createCalendarAdapters(): CalendarAdapters {
	return { calendarStore: createCalendarStore() };
}
