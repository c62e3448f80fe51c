import { validateSettings } from '@/lib/validateSettings';
import { type ActionResult, isSuccess, runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';
import { requestPermission } from '@/services/app/permissions';
import { refreshDay } from '@/services/hand/refreshDay';
import type { LocalTime } from '@/types/dates';
import type { Settings } from '@/types/settings';

export async function updateSettings(context: AppContext, changes: Partial<Settings>): Promise<ActionResult> {
	const result = await runAction(context, draft => {
		const settings = { ...draft.tables.settings, ...changes };
		validateSettings(settings);
		draft.setSettings(settings);
	});
	// Either time can reopen a date that has no hand yet, and the day start can change the planning date.
	if (isSuccess(result) && ('closingTime' in changes || 'dayStartTime' in changes)) await refreshDay(context);
	return result;
}

/**
 * Sets the time of the daily notification, asking for the permission first; null turns it off. Resolves to false,
 * with nothing changed, when the permission is refused or the write fails.
 */
export async function setDailyHandNotification(context: AppContext, time: LocalTime | null): Promise<boolean> {
	if (time !== null && !(await requestPermission(context, 'notifications'))) return false;
	return isSuccess(await updateSettings(context, { dailyHandNotificationTime: time }));
}
