import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/types/adapters/core';
import {
	NOTIFICATION_ACTIONS,
	type CardNotification,
	type NotificationBody,
	type NotificationLabels,
	type Notifier,
} from '@/types/adapters/reminders';
import type { Instant } from '@/types/dates';

import { parseActionEvent, parseCardNotification, parseTapTarget } from './notificationPayload';
import { NOTIFICATION_ACTION_TASK_NAME } from './taskNames';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'card';

async function configureNotifications(labels: NotificationLabels): Promise<void> {
	// Only Android runs an action in the background. iOS can lose one unless it opens the app.
	const isHeadless = Platform.OS === 'android';
	if (isHeadless) {
		await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
			name: labels.channelName,
			importance: Notifications.AndroidImportance.HIGH,
		});
		await Notifications.registerTaskAsync(NOTIFICATION_ACTION_TASK_NAME);
	}
	await Notifications.setNotificationCategoryAsync(
		CATEGORY_ID,
		NOTIFICATION_ACTIONS.map(action => ({
			identifier: action,
			buttonTitle: labels[action],
			options: { opensAppToForeground: !isHeadless },
		})),
	);
}

/** `fireAt` is repeated in the data because iOS reports a date trigger back as an interval. */
function buildContent(fireAt: Instant, body: NotificationBody): Notifications.NotificationContentInput {
	const { title, text, cardId } = body;
	return { title, body: text, sound: true, categoryIdentifier: CATEGORY_ID, data: { cardId, fireAt } };
}

async function scheduleNotification(id: string, fireAt: Instant, body: NotificationBody): Promise<void> {
	await Notifications.scheduleNotificationAsync({
		identifier: id,
		content: buildContent(fireAt, body),
		trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(fireAt), channelId: CHANNEL_ID },
	});
}

async function rescheduleNotification(id: string, fireAt: Instant): Promise<void> {
	const notification = (await listPending()).find(pending => pending.id === id);
	if (!notification) throw new Error(`No notification with id "${id}" is pending.`);
	await scheduleNotification(id, fireAt, notification.body);
}

async function presentNotification(id: string, body: NotificationBody): Promise<void> {
	await Notifications.scheduleNotificationAsync({
		identifier: id,
		content: buildContent(new Date().toISOString(), body),
		trigger: { channelId: CHANNEL_ID },
	});
}

async function listPending(): Promise<CardNotification[]> {
	const requests = await Notifications.getAllScheduledNotificationsAsync();
	return requests.flatMap(request => parseCardNotification(request) ?? []);
}

async function listDelivered(): Promise<CardNotification[]> {
	const notifications = await Notifications.getPresentedNotificationsAsync();
	return notifications.flatMap(({ request }) => parseCardNotification(request) ?? []);
}

/** Calls `listener` once for each response that `parseResponse` accepts, starting with the stored last response. */
function subscribeToResponses<Event>(
	parseResponse: (response: Notifications.NotificationResponse) => Event | null,
	listener: (event: Event) => void,
): Unsubscribe {
	function handleResponse(response: Notifications.NotificationResponse | null): void {
		const event = response && parseResponse(response);
		if (event === null) return;
		Notifications.clearLastNotificationResponse();
		listener(event);
	}
	const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
	handleResponse(Notifications.getLastNotificationResponse());
	return () => subscription.remove();
}

export function createNotifier(): Notifier {
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});
	return {
		configure: configureNotifications,
		schedule: scheduleNotification,
		reschedule: rescheduleNotification,
		present: presentNotification,
		listPending,
		listDelivered,
		cancel: id => Notifications.cancelScheduledNotificationAsync(id),
		dismiss: id => Notifications.dismissNotificationAsync(id),
		subscribeToActions: listener => subscribeToResponses(parseActionEvent, listener),
		subscribeToTaps: listener => subscribeToResponses(parseTapTarget, listener),
	};
}
