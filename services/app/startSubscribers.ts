import { startAutomaticBackups } from '@/services/backup/automaticBackup';
import { startDailySnapshots } from '@/services/backup/startDailySnapshots';
import { startHolidaySync } from '@/services/calendar/holidays';
import { startSharedTextIntake } from '@/services/capture/startSharedTextIntake';
import { applyPendingEdit } from '@/services/cards/CardEditSession';
import { startFocusSync } from '@/services/focus/startFocusSync';
import { startReminders } from '@/services/reminders/startReminders';
import { startWidgetSync } from '@/services/widget/startWidgetSync';

import type { AppContext } from './AppContext';
import { followLanguage, followSystemEvents } from './followSystem';

/** Starts everything that reacts to the store or to the phone. No action schedules anything itself. */
export function startSubscribers(context: AppContext): void {
	followLanguage(context);
	followSystemEvents(context);
	startHolidaySync(context);
	startFocusSync(context);
	startWidgetSync(context);
	startReminders(context);
	startSharedTextIntake(context);
	startDailySnapshots(context);
	startAutomaticBackups(context);
	void applyPendingEdit(context);
}
