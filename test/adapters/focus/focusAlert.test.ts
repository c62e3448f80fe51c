import {
	cancelScheduledNotificationAsync,
	scheduleNotificationAsync,
	setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { focusAlert } from '@/adapters/focus/focusAlert';

jest.mock('expo-notifications', () => ({
	AndroidImportance: { HIGH: 6 },
	SchedulableTriggerInputTypes: { DATE: 'date' },
	cancelScheduledNotificationAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
}));

const request = { fireAt: '2027-01-13T10:25:00.000Z', title: 'Time is up', body: 'Write' };

afterEach(() => {
	jest.restoreAllMocks();
	jest.clearAllMocks();
});

test('the alert sounds at its time and opens the focus screen', async () => {
	await focusAlert.schedule(request);
	expect(scheduleNotificationAsync).toHaveBeenCalledWith({
		identifier: 'focus:end',
		content: { title: 'Time is up', body: 'Write', sound: true, data: { url: '/focus' } },
		trigger: { type: 'date', date: new Date(request.fireAt), channelId: 'focus', delivery: 'alarmClock' },
	});
});

test('Android creates the channel first', async () => {
	jest.replaceProperty(Platform, 'OS', 'android');
	await focusAlert.schedule(request);
	expect(setNotificationChannelAsync).toHaveBeenCalledWith('focus', { name: 'End of focus', importance: 6 });
	expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
		scheduleNotificationAsync.mock.invocationCallOrder[0],
	);
});

test('a scheduling failure rejects', async () => {
	scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
	await expect(focusAlert.schedule(request)).rejects.toThrow('Failed to schedule');
});

test('cancelling touches no other notification', async () => {
	await focusAlert.cancel();
	expect(cancelScheduledNotificationAsync.mock.calls).toEqual([['focus:end']]);
});
