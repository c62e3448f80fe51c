import { createFormatter } from '@/lib/format/createFormatter';
import { buildReminderNotification } from '@/lib/reminders/buildNotifications';
import { planReminders } from '@/lib/reminders/planReminders';
import { i18n } from '@/locales/i18n';
import { readMoment } from '@/services/actions/syncClock';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { runInBackground, startReconciler } from '@/services/app/backgroundTasks';
import { requestPermission } from '@/services/app/permissions';
import { GEOFENCE_STATES_FLAG } from '@/services/places/geofenceStates';
import { startGeofences } from '@/services/places/startGeofences';
import type { AppState } from '@/store/appStore';
import { selectLocale } from '@/store/selectors';
import type { CardNotification } from '@/types/adapters/reminders';

import { handleNotificationAction } from './handleNotificationAction';
import { reconcileNotifications } from './reconcileNotifications';
import { reportFirstFailure } from './reportFirstFailure';

function selectInputs({
	tables,
	planningDate: date,
	time,
	isForeground,
	deviceLocale,
	permissions,
	flags,
}: AppState): unknown[] {
	// A change of geofence state may add a deferred alert, which counts towards the pending limit.
	// The time refills the set as reminders fire, and brings past ones back when the clock is set back.
	return [tables, date, time, isForeground, deviceLocale, permissions, flags[GEOFENCE_STATES_FLAG]];
}

function planNotifications(context: AppContext): CardNotification[] {
	const state = context.store.getState();
	const formatter = createFormatter(selectLocale(state), state.planningDate);
	const reminders = planReminders(state.tables, readMoment(context));
	return reminders.map(reminder => buildReminderNotification(reminder, formatter));
}

async function requestNotificationPermission(context: AppContext): Promise<void> {
	if (await requestPermission(context, 'notifications')) return;
	showToast(context, { tone: 'info', message: i18n.t('permissions.notificationsRefused') });
}

function startNotifications(context: AppContext): void {
	const { notifier } = context.adapters;
	let previousPlannedCount: number | null = null;
	// Android drops its alarms on a force stop yet still lists them, and an alarm set without the exact-alarm
	// permission stays inexact. So everything is scheduled again at launch and when this key changes.
	let appliedConfigurationKey: string | null = null;

	async function reconcileReminders(): Promise<void> {
		const { permissions, isForeground } = context.store.getState();
		const configurationKey = [i18n.language, permissions.notifications, permissions.exactAlarms].join();
		const isConfigurationChanged = configurationKey !== appliedConfigurationKey;
		if (isConfigurationChanged) {
			await notifier.configure({
				channelName: i18n.t('reminders.title'),
				complete: i18n.t('common.done'),
				postpone: i18n.t('common.tomorrow'),
			});
		}

		const planned = planNotifications(context);
		const isFirstReminder = previousPlannedCount === 0 && planned.length > 0;
		previousPlannedCount = planned.length;
		// Not awaited: the prompt must not block the background queue. Its answer triggers another reconciliation.
		if (isFirstReminder && isForeground && permissions.notifications === 'undetermined') {
			void requestNotificationPermission(context);
		}

		const isPermitted = permissions.notifications === 'granted';
		await reconcileNotifications(context, isPermitted ? planned : [], isConfigurationChanged);
		appliedConfigurationKey = configurationKey;
	}

	startReconciler(context, selectInputs, reportFirstFailure(context, reconcileReminders, 'reminders.scheduleFailed'));
	context.subscriptions.push(
		notifier.subscribeToActions(event => runInBackground(context, () => handleNotificationAction(context, event))),
	);
}

/** Keeps the phone's notifications and geofences in step with the store, and handles notification actions. */
export function startReminders(context: AppContext): void {
	startNotifications(context);
	startGeofences(context);
}
