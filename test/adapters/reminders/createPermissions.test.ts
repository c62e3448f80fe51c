import * as Calendar from 'expo-calendar';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { AppState, Linking, Platform } from 'react-native';

import { createPermissions } from '@/adapters/reminders/createPermissions';

jest.mock('expo-calendar', () => ({
	getCalendarPermissions: jest.fn(),
	requestCalendarPermissions: jest.fn(),
	getRemindersPermissions: jest.fn(),
	requestRemindersPermissions: jest.fn(),
}));
jest.mock('expo-location', () => ({
	getForegroundPermissionsAsync: jest.fn(),
	requestForegroundPermissionsAsync: jest.fn(),
	getBackgroundPermissionsAsync: jest.fn(),
	requestBackgroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	getExactAlarmPermissionsAsync: jest.fn(),
	requestExactAlarmPermissionsAsync: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({
	ExpoSpeechRecognitionModule: {
		getMicrophonePermissionsAsync: jest.fn(),
		requestMicrophonePermissionsAsync: jest.fn(),
	},
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

const permissions = createPermissions();

beforeEach(() => {
	jest.resetAllMocks();
	Platform.OS = 'ios';
	AppState.currentState = 'active';
	Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
	Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
});

describe.each([
	['notifications', Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
	['calendar', Calendar.getCalendarPermissions, Calendar.requestCalendarPermissions],
	['systemReminders', Calendar.getRemindersPermissions, Calendar.requestRemindersPermissions],
	[
		'microphone',
		ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync,
		ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync,
	],
	['location', Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync],
	['backgroundLocation', Location.getBackgroundPermissionsAsync, Location.requestBackgroundPermissionsAsync],
])('%s', (name, getPermission, requestPermission) => {
	test.each([GRANTED, UNDETERMINED, DENIED])('the status $status is reported', async response => {
		getPermission.mockResolvedValue(response);
		expect(await permissions.getStatus(name)).toBe(response.status);
	});

	test.each([GRANTED, DENIED])('a request resolves to $status', async response => {
		requestPermission.mockResolvedValue(response);
		expect(await permissions.request(name)).toBe(response.status);
	});
});

test('notifications are undetermined before the first prompt on Android 13, which reports denied', async () => {
	Notifications.getPermissionsAsync.mockResolvedValue({ ...DENIED, canAskAgain: true });
	expect(await permissions.getStatus('notifications')).toBe('undetermined');
});

test('notifications are denied when the permission is held but they are switched off', async () => {
	Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true, canAskAgain: true });
	expect(await permissions.getStatus('notifications')).toBe('denied');
});

test('exact alarms are denied rather than undetermined, since they have no prompt', async () => {
	Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ ...DENIED, canAskAgain: true });
	expect(await permissions.getStatus('exactAlarms')).toBe('denied');
});

test('system reminders are denied on Android, where the library throws', async () => {
	Platform.OS = 'android';
	Calendar.getRemindersPermissions.mockRejectedValue(new Error('UnavailabilityError'));
	expect(await permissions.getStatus('systemReminders')).toBe('denied');
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
	'an approximate location, %j, counts as denied',
	async details => {
		Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });
		Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
		expect(await permissions.getStatus('backgroundLocation')).toBe('denied');
	},
);

test('background location is not requested when foreground location is refused', async () => {
	Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);
	expect(await permissions.request('backgroundLocation')).toBe('denied');
	expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('background location is requested only after the foreground prompt has closed', async () => {
	AppState.currentState = 'inactive';
	const subscribed = new Promise(resolve => {
		jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
			resolve(listener);
			return { remove: jest.fn() };
		});
	});
	Location.requestBackgroundPermissionsAsync.mockResolvedValue(GRANTED);

	const request = permissions.request('backgroundLocation');
	const emitAppState = await subscribed;
	expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
	emitAppState('active');
	expect(await request).toBe('granted');
});

test('the settings of exact alarms are their own page', async () => {
	await permissions.openSettings('exactAlarms');
	expect(Notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalled();
});

test('the settings of any other permission are the app page', async () => {
	const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
	await permissions.openSettings('calendar');
	expect(openSettings).toHaveBeenCalled();
});
