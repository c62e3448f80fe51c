import { listReminders, type Reminder, type ReminderSchedule } from '@/lib/reminders/cardReminders';
import type { ClosingHistory } from '@/lib/reminders/closingTime';
import { CLOSING_HISTORY_FLAG, parseClosingHistory } from '@/services/reminders/closingHistory';
import { selectSettings } from '@/store/selectors';
import type { Frequency } from '@/types/recurrence';

import { useAppStore } from './useAppStore';
import { useMoment } from './useMoment';
import { useNow } from './useNow';

export function useClosingHistory(): ClosingHistory {
	const flagValue = useAppStore(state => state.flags[CLOSING_HISTORY_FLAG]);
	return parseClosingHistory(flagValue, useAppStore(selectSettings), useNow().getTime());
}

/** Returns the upcoming reminders of an open card with `schedule`, earliest first. */
export function useUpcomingReminders(schedule: ReminderSchedule, frequency: Frequency | undefined): Reminder[] {
	const nowMs = Date.parse(useMoment().instant);
	return listReminders(schedule, frequency, useClosingHistory()).filter(({ fireAtMs }) => fireAtMs > nowMs);
}
