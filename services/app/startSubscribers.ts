import { startAutomaticBackups } from '@/services/backup/automaticBackup';
import { startDailySnapshots } from '@/services/backup/startDailySnapshots';
import { startHolidaySync } from '@/services/calendar/holidays';
import { startSharedTextIntake } from '@/services/capture/startSharedTextIntake';
import { applyPendingEdit } from '@/services/cards/CardEditSession';
import { startLockScreenSync } from '@/services/focus/startLockScreenSync';
import { startSessionLogging } from '@/services/focus/startSessionLogging';
import { startReminders } from '@/services/reminders/startReminders';
import { startWidgetSync } from '@/services/widget/startWidgetSync';

import type { AppContext } from './AppContext';
import { subscribeToLanguage, subscribeToSystemEvents } from './systemSubscriptions';

/** Starts everything that reacts to the store or to the phone. No action schedules anything itself. */
export function startSubscribers(context: AppContext): void {
	subscribeToLanguage(context);
	subscribeToSystemEvents(context);
	startHolidaySync(context);
	startSessionLogging(context);
	startLockScreenSync(context);
	startWidgetSync(context);
	startReminders(context);
	startSharedTextIntake(context);
	startDailySnapshots(context);
	startAutomaticBackups(context);
	void applyPendingEdit(context);
}
