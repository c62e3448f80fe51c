import { REMIND_LATER_DELAY_MIN } from '@/config/reminders';
import { buildDailyHandNotification } from '@/lib/reminders/buildNotifications';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { startReconciler } from '@/services/app/backgroundTasks';
import { requestPermission } from '@/services/app/permissions';
import { GEOFENCE_STATES_FLAG } from '@/services/location/geofenceStates';
import { startGeofences } from '@/services/location/startGeofences';
import type { AppState } from '@/store/appStore';
import { selectFormatter } from '@/store/selectors';

import { CLOSING_HISTORY_FLAG, startClosingHistory } from './closingHistory';
import { handleNotificationAction } from './handleNotificationAction';
import { reconcileNotifications } from './reconcileNotifications';

function selectInputs({ tables, calendarDate, time, isForeground, deviceLocale, permissions, flags }: AppState) {
	// The time refills the set as reminders fire, and brings past ones back when the clock is set back.
	const inputs = [tables, calendarDate, time, isForeground, deviceLocale, permissions, flags[CLOSING_HISTORY_FLAG]];
	// A change of geofence state may add a deferred alert, which counts towards the pending limit.
	return [...inputs, flags[GEOFENCE_STATES_FLAG]];
}

async function requestNotificationPermission(context: AppContext): Promise<void> {
	if (await requestPermission(context, 'notifications')) return;
	showToast(context, { tone: 'info', message: i18n.t('permissions.notificationsRefused') });
}

function configureNotifier({ adapters: { notifier } }: AppContext): Promise<void> {
	return notifier.configure({
		channelName: i18n.t('reminders.title'),
		complete: i18n.t('common.done'),
		remindLater: i18n.t('reminders.remindLater', { count: REMIND_LATER_DELAY_MIN }),
		postpone: i18n.t('common.tomorrow'),
	});
}

function startNotifications(context: AppContext): void {
	const { notifier } = context.adapters;
	let previousPlannedCount: number | null = null;
	// Android drops its alarms on a force stop yet still lists them, and an alarm set without the exact-alarm
	// permission stays inexact. So everything is scheduled again at launch and when this key changes.
	let appliedConfigurationKey: string | null = null;
	let appliedDailyKey: string | null = null;

	async function reconcileDailyNotification(configurationKey: string): Promise<void> {
		const state = context.store.getState();
		const formatter = selectFormatter(state);
		const notification = buildDailyHandNotification(state.tables.settings, formatter);
		const dailyKey = [configurationKey, notification?.time].join();
		if (dailyKey === appliedDailyKey || (notification && state.permissions.notifications !== 'granted')) return;
		await notifier.setDailyNotification(notification);
		appliedDailyKey = dailyKey;
	}

	async function reconcileReminders(): Promise<void> {
		const { permissions, isForeground } = context.store.getState();
		const configurationKey = [i18n.language, permissions.notifications, permissions.exactAlarms].join();
		const isConfigurationChanged = configurationKey !== appliedConfigurationKey;
		if (isConfigurationChanged) await configureNotifier(context);

		const plannedCount = await reconcileNotifications(context, isConfigurationChanged);
		appliedConfigurationKey = configurationKey;
		const isFirstReminder = previousPlannedCount === 0 && plannedCount > 0;
		previousPlannedCount = plannedCount;
		// Not awaited: the user may take longer than the task's timeout. The answer triggers another reconciliation.
		if (isFirstReminder && isForeground && permissions.notifications === 'undetermined') {
			void requestNotificationPermission(context);
		}
		await reconcileDailyNotification(configurationKey);
	}

	startReconciler(context, selectInputs, reconcileReminders, {
		name: 'Reminders',
		onFailure: () => showToast(context, { tone: 'error', message: i18n.t('reminders.scheduleFailed') }),
	});
	context.subscriptions.push(notifier.subscribeToActions(event => void handleNotificationAction(context, event)));
}

/** Keeps the phone's notifications and geofences in step with the store, and handles notification actions. */
export function startReminders(context: AppContext): void {
	startClosingHistory(context);
	startNotifications(context);
	startGeofences(context);
}
