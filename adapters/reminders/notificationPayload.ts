import {
	DEFAULT_ACTION_IDENTIFIER,
	type NotificationContent,
	type NotificationRequest,
	type NotificationResponse,
} from 'expo-notifications';

import {
	NOTIFICATION_ACTIONS,
	type CardNotification,
	type NotificationActionEvent,
	type NotificationTarget,
} from '@/types/adapters/reminders';

/** The `data` of any notification of the app. Version 1.0 wrote no `scheduleKeys`. */
interface NotificationData {
	fireAt?: string;
	cardId?: string;
	scheduleKeys?: Record<string, string>;
	url?: string;
}

/** Android passes background tasks the unparsed `dataString` in place of `data`. */
function readData(content: NotificationContent & { dataString?: string }): NotificationData {
	return content.data ?? JSON.parse(content.dataString ?? '{}');
}

/** Returns null for a notification that is not about cards, such as the end-of-focus alert. */
export function parseCardNotification({ identifier, content }: NotificationRequest): CardNotification | null {
	const { fireAt, cardId = null, scheduleKeys = {} } = readData(content);
	if (fireAt === undefined) return null;
	const body = { title: content.title ?? '', text: content.body ?? '', cardId, scheduleKeys };
	return { id: identifier, fireAt, body };
}

/** Returns null unless `response` is the press of an action button. */
export function parseActionEvent(response: NotificationResponse): NotificationActionEvent | null {
	const action = NOTIFICATION_ACTIONS.find(name => name === response.actionIdentifier);
	const notification = parseCardNotification(response.notification.request);
	if (!action || !notification?.body.cardId) return null;
	const { cardId, scheduleKeys } = notification.body;
	return { action, notificationId: notification.id, cardId, scheduleKey: scheduleKeys[cardId] };
}

/** Returns null unless `response` is a tap on the notification itself. */
export function parseTapTarget(response: NotificationResponse): NotificationTarget | null {
	if (response.actionIdentifier !== DEFAULT_ACTION_IDENTIFIER) return null;
	const { cardId, url } = readData(response.notification.request.content);
	if (cardId) return { cardId };
	return url ? { url } : null;
}
