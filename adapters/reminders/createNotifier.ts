import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTIFICATION_ACTION_TASK_NAME, TODAY_ROUTE } from '@/config/reminders';
import { toMinuteOfDay } from '@/lib/dates/localTime';
import type { Unsubscribe } from '@/types/adapters/core';
import {
	NOTIFICATION_ACTIONS,
	type CardNotification,
	type DailyNotification,
	type NotificationBody,
	type NotificationLabels,
	type Notifier,
} from '@/types/adapters/reminders';
import type { Instant } from '@/types/dates';

import { parseActionEvent, parseCardNotification, parseTapTarget } from './notificationPayload';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'card';
const DAILY_NOTIFICATION_ID = 'daily';

/** iOS discards notifications beyond its limit; Android's `AlarmManager` throws. */
const IOS_PENDING_LIMIT = 64;
const ANDROID_PENDING_LIMIT = 500;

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
	const { title, text, cardId, scheduleKeys } = body;
	const content = { title, body: text, sound: true };
	return cardId === null
		? { ...content, data: { url: TODAY_ROUTE, fireAt, scheduleKeys } }
		: { ...content, categoryIdentifier: CATEGORY_ID, data: { cardId, fireAt, scheduleKeys } };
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

/** A daily trigger takes one slot, and repeats while the app stays closed. */
async function setDailyNotification(notification: DailyNotification | null): Promise<void> {
	if (!notification) return Notifications.cancelScheduledNotificationAsync(DAILY_NOTIFICATION_ID);
	const minuteOfDay = toMinuteOfDay(notification.time);
	await Notifications.scheduleNotificationAsync({
		identifier: DAILY_NOTIFICATION_ID,
		content: { title: notification.title, body: notification.text, sound: true, data: { url: TODAY_ROUTE } },
		trigger: {
			type: Notifications.SchedulableTriggerInputTypes.DAILY,
			hour: Math.floor(minuteOfDay / 60),
			minute: minuteOfDay % 60,
			channelId: CHANNEL_ID,
		},
	});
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
		pendingLimit: Platform.OS === 'ios' ? IOS_PENDING_LIMIT : ANDROID_PENDING_LIMIT,
		configure: configureNotifications,
		setDailyNotification,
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
