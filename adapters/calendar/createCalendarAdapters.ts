import type { CalendarAdapters } from '@/types/adapters/calendar';

export function createCalendarAdapters(): CalendarAdapters {
	return {};
}
