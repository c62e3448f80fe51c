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

/** Android hands background tasks the unparsed `dataString` in place of `data`. */
function readData(content: NotificationContent & { dataString?: string }): Record<string, unknown> {
	return content.data ?? JSON.parse(content.dataString ?? '{}');
}

/** Returns null for a notification that the `Notifier` did not create, such as the end-of-focus alert. */
export function parseCardNotification({ identifier, content }: NotificationRequest): CardNotification | null {
	const { cardId, fireAt } = readData(content);
	if (typeof cardId !== 'string' || typeof fireAt !== 'string') return null;
	return { id: identifier, fireAt, body: { title: content.title ?? '', text: content.body ?? '', cardId } };
}

/** Returns null unless `response` is the press of an action button. */
export function parseActionEvent(response: NotificationResponse): NotificationActionEvent | null {
	const action = NOTIFICATION_ACTIONS.find(name => name === response.actionIdentifier);
	const notification = parseCardNotification(response.notification.request);
	return action && notification ? { action, notificationId: notification.id, cardId: notification.body.cardId } : null;
}

/** Returns null unless `response` is a tap on the notification itself. */
export function parseTapTarget(response: NotificationResponse): NotificationTarget | null {
	if (response.actionIdentifier !== DEFAULT_ACTION_IDENTIFIER) return null;
	const { cardId, url } = readData(response.notification.request.content);
	if (typeof cardId === 'string') return { cardId };
	return typeof url === 'string' ? { url } : null;
}
