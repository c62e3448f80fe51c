import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { GEOFENCE_TASK_NAME } from '@/config/reminders';
import { hasPlayServices } from '@/modules/handful-platform';
import type { GeofenceRegion, LocationAvailability, LocationMonitor } from '@/types/adapters/reminders';

/** Android resolves a registration even when monitoring cannot start, so the causes are checked here. */
async function getAvailability(): Promise<LocationAvailability> {
	if (Platform.OS === 'android' && !hasPlayServices()) return 'unsupported';
	return (await Location.hasServicesEnabledAsync()) ? 'available' : 'disabled';
}

async function setRegions(regions: GeofenceRegion[]): Promise<void> {
	if (regions.length > 0) {
		await Location.startGeofencingAsync(
			GEOFENCE_TASK_NAME,
			regions.map(({ id, lat, lng, radiusM }) => ({
				identifier: id,
				latitude: lat,
				longitude: lng,
				radius: radiusM,
				notifyOnEnter: true,
				notifyOnExit: true,
			})),
		);
	} else if (await TaskManager.isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
		// On Android `stopGeofencingAsync` throws once the background permission is revoked.
		await TaskManager.unregisterTaskAsync(GEOFENCE_TASK_NAME);
	}
}

export function createLocationMonitor(): LocationMonitor {
	return {
		getAvailability,
		setRegions,
		async getCurrentPosition() {
			const { coords } = await Location.getCurrentPositionAsync({
				accuracy: Location.Accuracy.High,
				mayShowUserSettingsDialog: false,
			});
			return { lat: coords.latitude, lng: coords.longitude };
		},
	};
}
