import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '@/adapters/reminders/createNotifier';

jest.mock('expo-notifications', () => ({
	AndroidImportance: { HIGH: 6 },
	DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
	SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
	addNotificationResponseReceivedListener: jest.fn(),
	cancelScheduledNotificationAsync: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	dismissNotificationAsync: jest.fn(),
	getAllScheduledNotificationsAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPresentedNotificationsAsync: jest.fn(),
	registerTaskAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationCategoryAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

const LABELS = { channelName: 'Reminders', complete: 'Done', remindLater: 'In 15 min', postpone: 'Tomorrow' };
const FIRE_AT = '2027-01-13T15:00:00.000Z';
const SCHEDULE_KEYS = { a: '2027-01-13,10:00,,' };
const BODY = { title: 'Call Mum', text: 'Planned for 10:00', cardId: 'a', scheduleKeys: SCHEDULE_KEYS };
const CARD_REQUEST = {
	identifier: 'planned:a',
	content: { title: BODY.title, body: BODY.text, data: { cardId: 'a', fireAt: FIRE_AT, scheduleKeys: SCHEDULE_KEYS } },
};
const FOCUS_REQUEST = { identifier: 'focus:end', content: { title: 'Time is up', data: { url: '/focus' } } };

function createResponse(request, actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER) {
	return { actionIdentifier, notification: { request } };
}

function emitResponse(response) {
	for (const [listener] of Notifications.addNotificationResponseReceivedListener.mock.calls) listener(response);
}

let notifier;

beforeEach(() => {
	jest.resetAllMocks();
	Notifications.getLastNotificationResponse.mockReturnValue(null);
	notifier = createNotifier();
});

test('on Android the actions run in a background task, on a high-importance channel', async () => {
	Platform.OS = 'android';
	await notifier.configure(LABELS);
	expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
		name: 'Reminders',
		importance: Notifications.AndroidImportance.HIGH,
	});
	expect(Notifications.registerTaskAsync).toHaveBeenCalledWith('notification-action');
	expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('card', [
		{ identifier: 'complete', buttonTitle: 'Done', options: { opensAppToForeground: false } },
		{ identifier: 'remindLater', buttonTitle: 'In 15 min', options: { opensAppToForeground: false } },
		{ identifier: 'postpone', buttonTitle: 'Tomorrow', options: { opensAppToForeground: false } },
	]);
});

test('on iOS the actions open the app', async () => {
	Platform.OS = 'ios';
	await notifier.configure(LABELS);
	const [, actions] = Notifications.setNotificationCategoryAsync.mock.lastCall;
	expect(actions.map(action => action.options.opensAppToForeground)).toEqual([true, true, true]);
	expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
});

test('schedule uses a date trigger on the channel, with the actions and a sound', async () => {
	await notifier.schedule('planned:a', FIRE_AT, BODY);
	expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
		identifier: 'planned:a',
		content: { ...CARD_REQUEST.content, sound: true, categoryIdentifier: 'card' },
		trigger: { type: 'date', date: new Date(FIRE_AT), channelId: 'reminders' },
	});
});

test.each([
	['ios', 64],
	['android', 500],
])('the pending limit on %s is %d', (platform, expected) => {
	Platform.OS = platform;
	expect(createNotifier().pendingLimit).toBe(expected);
});

test('a summary of several cards has no buttons and opens Today', async () => {
	await notifier.schedule('summary:2027-01-13', FIRE_AT, { ...BODY, cardId: null });
	expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content).toEqual({
		title: BODY.title,
		body: BODY.text,
		sound: true,
		data: { url: '/', fireAt: FIRE_AT, scheduleKeys: SCHEDULE_KEYS },
	});
});

test('the daily notification uses a daily trigger with numeric components', async () => {
	await notifier.setDailyNotification({ time: '07:05', title: 'A new day', text: 'Open Handful' });
	expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
		identifier: 'daily',
		content: { title: 'A new day', body: 'Open Handful', sound: true, data: { url: '/' } },
		trigger: { type: 'daily', hour: 7, minute: 5, channelId: 'reminders' },
	});
});

test('a null daily notification cancels it', async () => {
	await notifier.setDailyNotification(null);
	expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily');
});

test('schedule rejects when the system refuses', async () => {
	Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE'));
	await expect(notifier.schedule('planned:a', FIRE_AT, BODY)).rejects.toThrow('FAILED_TO_SCHEDULE');
});

test('reschedule keeps the text and changes the time', async () => {
	Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([CARD_REQUEST]);
	await notifier.reschedule('planned:a', '2027-01-14T13:00:00.000Z');
	expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
		identifier: 'planned:a',
		content: { title: BODY.title, body: BODY.text },
		trigger: { date: new Date('2027-01-14T13:00:00.000Z') },
	});
});

test('reschedule rejects an id that is not pending', async () => {
	Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
	await expect(notifier.reschedule('planned:a', FIRE_AT)).rejects.toThrow('planned:a');
});

test('present uses a channel-only trigger, which fires at once', async () => {
	await notifier.present('location:a', BODY);
	expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({ channelId: 'reminders' });
});

test('the pending list omits the end-of-focus alert', async () => {
	Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([FOCUS_REQUEST, CARD_REQUEST]);
	expect(await notifier.listPending()).toEqual([{ id: 'planned:a', fireAt: FIRE_AT, body: BODY }]);
});

test('the delivered list omits a notification without data, such as the countdown', async () => {
	const countdownRequest = { identifier: 'expo-notifications://foreign_notifications?id=1', content: { data: null } };
	Notifications.getPresentedNotificationsAsync.mockResolvedValue([
		{ request: countdownRequest },
		{ request: CARD_REQUEST },
	]);
	expect((await notifier.listDelivered()).map(({ id }) => id)).toEqual(['planned:a']);
});

test('a notification is shown in the foreground, without a badge', async () => {
	const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
	expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldSetBadge: false });
});

test.each([
	[CARD_REQUEST, { cardId: 'a' }],
	[FOCUS_REQUEST, { url: '/focus' }],
])('a tap reports its target (%#)', (request, expectedTarget) => {
	const listener = jest.fn();
	notifier.subscribeToTaps(listener);
	emitResponse(createResponse(request));
	expect(listener.mock.calls).toEqual([[expectedTarget]]);
});

test('an action button is reported as an action and not as a tap', () => {
	const [actionListener, tapListener] = [jest.fn(), jest.fn()];
	notifier.subscribeToActions(actionListener);
	notifier.subscribeToTaps(tapListener);
	emitResponse(createResponse(CARD_REQUEST, 'complete'));
	expect(actionListener.mock.calls).toEqual([
		[{ action: 'complete', notificationId: 'planned:a', cardId: 'a', scheduleKey: SCHEDULE_KEYS.a }],
	]);
	expect(tapListener).not.toHaveBeenCalled();
});

test('the response that launched the app is reported and cleared', () => {
	Notifications.getLastNotificationResponse.mockReturnValue(createResponse(CARD_REQUEST, 'postpone'));
	const listener = jest.fn();
	notifier.subscribeToActions(listener);
	expect(listener).toHaveBeenCalledTimes(1);
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('the tap that launched the app is kept for the tap subscriber', () => {
	Notifications.getLastNotificationResponse.mockReturnValue(createResponse(CARD_REQUEST));
	notifier.subscribeToActions(jest.fn());
	expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
});
