import { isSuccess } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';
import { requestPermission } from '@/services/app/permissions';
import { updateSettings } from '@/services/settings/updateSettings';
import type { LocalTime } from '@/types/dates';

/**
 * Sets the time of the daily notification, asking for the permission first; null turns it off. Resolves to false,
 * with nothing changed, when the permission is refused or the write fails.
 */
export async function setDailyHandNotification(context: AppContext, time: LocalTime | null): Promise<boolean> {
	if (time !== null && !(await requestPermission(context, 'notifications'))) return false;
	return isSuccess(await updateSettings(context, { dailyHandNotificationTime: time }));
}
