import type { PermissionResponse } from 'expo';
import * as Calendar from 'expo-calendar';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { AppState, Linking, Platform } from 'react-native';

import type { PermissionName, Permissions, PermissionStatus } from '@/types/adapters/permissions';

type PermissionResult = Pick<PermissionResponse, 'granted' | 'canAskAgain'>;

interface PermissionApi {
	get(): Promise<PermissionResult>;
	request(): Promise<PermissionResult>;
}

const UNAVAILABLE_RESULT: PermissionResult = { granted: false, canAskAgain: false };

/** Android 13 reports `granted: true` with a denied `status` while the app's notifications are switched off. */
function requireEnabledNotifications(response: PermissionResponse): PermissionResult {
	return response.granted && response.status !== 'granted' ? UNAVAILABLE_RESULT : response;
}

/** Geofences do not trigger with an approximate position, and only the phone's settings can make it precise. */
function requirePreciseLocation(response: Location.LocationPermissionResponse): PermissionResult {
	const isApproximate = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
	return response.granted && isApproximate ? UNAVAILABLE_RESULT : response;
}

function waitUntilActive(): Promise<void> {
	if (AppState.currentState === 'active') return Promise.resolve();
	return new Promise(resolve => {
		const subscription = AppState.addEventListener('change', state => {
			if (state !== 'active') return;
			subscription.remove();
			resolve();
		});
	});
}

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
	notifications: {
		get: async () => requireEnabledNotifications(await Notifications.getPermissionsAsync()),
		request: async () =>
			requireEnabledNotifications(
				await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
			),
	},
	exactAlarms: {
		// There is no prompt for exact alarms: the request opens a page of the phone's settings.
		get: async () => ({ ...(await Notifications.getExactAlarmPermissionsAsync()), canAskAgain: false }),
		request: () => Notifications.requestExactAlarmPermissionsAsync(),
	},
	calendar: {
		get: () => Calendar.getCalendarPermissions(),
		request: () => Calendar.requestCalendarPermissions(),
	},
	systemReminders: {
		get: async () => (Platform.OS === 'ios' ? Calendar.getRemindersPermissions() : UNAVAILABLE_RESULT),
		request: async () => (Platform.OS === 'ios' ? Calendar.requestRemindersPermissions() : UNAVAILABLE_RESULT),
	},
	// On-device recognition needs no speech authorization, whose iOS prompt consents to uploading audio.
	microphone: {
		get: () => ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync(),
		request: () => ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync(),
	},
	location: {
		get: async () => requirePreciseLocation(await Location.getForegroundPermissionsAsync()),
		request: async () => requirePreciseLocation(await Location.requestForegroundPermissionsAsync()),
	},
	backgroundLocation: {
		async get() {
			const foreground = await PERMISSION_APIS.location.get();
			return foreground.granted ? Location.getBackgroundPermissionsAsync() : foreground;
		},
		async request() {
			const foreground = await PERMISSION_APIS.location.request();
			if (!foreground.granted) return foreground;
			// On iOS the library detects its prompt by the app resigning active, so the previous prompt must be gone.
			await waitUntilActive();
			return Location.requestBackgroundPermissionsAsync();
		},
	},
};

/** Android 13 reports notifications as denied before the first prompt, so `canAskAgain` decides. */
function toStatus({ granted, canAskAgain }: PermissionResult): PermissionStatus {
	if (granted) return 'granted';
	return canAskAgain ? 'undetermined' : 'denied';
}

export function createPermissions(): Permissions {
	return {
		getStatus: async name => toStatus(await PERMISSION_APIS[name].get()),
		request: async name => ((await PERMISSION_APIS[name].request()).granted ? 'granted' : 'denied'),
		async openSettings(name) {
			if (name === 'exactAlarms') await Notifications.requestExactAlarmPermissionsAsync();
			else await Linking.openSettings();
		},
	};
}
