import type { RemindersAdapters } from '@/types/adapters/reminders';

export function createRemindersAdapters(): RemindersAdapters {
	return {};
}
