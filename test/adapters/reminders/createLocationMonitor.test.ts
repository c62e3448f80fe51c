import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createLocationMonitor } from '@/adapters/reminders/createLocationMonitor';
import { hasPlayServices } from '@/modules/handful-platform';

jest.mock('@/modules/handful-platform', () => ({ hasPlayServices: jest.fn() }));
jest.mock('expo-location', () => ({
	Accuracy: { High: 4 },
	getCurrentPositionAsync: jest.fn(),
	hasServicesEnabledAsync: jest.fn(),
	startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ isTaskRegisteredAsync: jest.fn(), unregisterTaskAsync: jest.fn() }));

const monitor = createLocationMonitor();

beforeEach(() => jest.resetAllMocks());

test.each([
	['ios', false, true, 'available'],
	['ios', false, false, 'disabled'],
	['android', true, true, 'available'],
	['android', true, false, 'disabled'],
	['android', false, true, 'unsupported'],
])('%s with Play Services %s and location %s is %s', async (os, isPlayInstalled, isLocationOn, expected) => {
	Platform.OS = os;
	hasPlayServices.mockReturnValue(isPlayInstalled);
	Location.hasServicesEnabledAsync.mockResolvedValue(isLocationOn);
	expect(await monitor.getAvailability()).toBe(expected);
});

test('a region is registered for both transitions', async () => {
	await monitor.setRegions([{ id: 'a', lat: 31.2, lng: 121.4, radiusM: 200 }]);
	expect(Location.startGeofencingAsync).toHaveBeenCalledWith('geofence', [
		{ identifier: 'a', latitude: 31.2, longitude: 121.4, radius: 200, notifyOnEnter: true, notifyOnExit: true },
	]);
});

test('an empty list unregisters the task, since the library throws on it', async () => {
	TaskManager.isTaskRegisteredAsync.mockResolvedValue(true);
	await monitor.setRegions([]);
	expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledWith('geofence');
	expect(Location.startGeofencingAsync).not.toHaveBeenCalled();
});

test('a task that is not registered is not unregistered, which would throw', async () => {
	TaskManager.isTaskRegisteredAsync.mockResolvedValue(false);
	await monitor.setRegions([]);
	expect(TaskManager.unregisterTaskAsync).not.toHaveBeenCalled();
});

test('the current position is the coordinates alone', async () => {
	Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2, speed: 3 }, timestamp: 4 });
	expect(await monitor.getCurrentPosition()).toEqual({ lat: 1, lng: 2 });
});

test('the current position rejects when the phone has none', async () => {
	Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
	await expect(monitor.getCurrentPosition()).rejects.toThrow('unavailable');
});
