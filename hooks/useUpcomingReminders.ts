import { listReminders, type Reminder, type ReminderSchedule } from '@/lib/reminders/cardReminders';
import { CLOSING_HISTORY_FLAG, parseFormerClosedPeriods } from '@/services/reminders/closingHistory';
import { selectSettings } from '@/store/selectors';
import type { Frequency } from '@/types/recurrence';

import { useAppStore } from './useAppStore';
import { useMoment } from './useMoment';

/** Returns the times at which an open card with `schedule` is still to ring, earliest first. */
export function useUpcomingReminders(schedule: ReminderSchedule, frequency: Frequency | undefined): Reminder[] {
	const nowMs = Date.parse(useMoment().instant);
	const current = useAppStore(selectSettings);
	const former = parseFormerClosedPeriods(useAppStore(state => state.flags[CLOSING_HISTORY_FLAG]));
	return listReminders(schedule, frequency, { current, former }).filter(({ fireAtMs }) => fireAtMs > nowMs);
}
