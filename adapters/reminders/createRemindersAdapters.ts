import Constants from 'expo-constants';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { hasPlayServices } from '@/modules/handful-platform';
import type { RemindersAdapters } from '@/types/adapters/reminders';

import { createLocationMonitor } from './createLocationMonitor';
import { createNotifier } from './createNotifier';

const LazyLocationMap = lazy(async () => ({ default: (await import('./NativeLocationMap')).NativeLocationMap }));

/** On Android, mounting the map without a Google Maps key crashes the process. */
function isMapAvailable(): boolean {
	return Platform.OS === 'ios' || (Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true && hasPlayServices());
}

export function createRemindersAdapters(): RemindersAdapters {
	return {
		notifier: createNotifier(),
		locationMonitor: createLocationMonitor(),
		LocationMap: isMapAvailable() ? LazyLocationMap : null,
	};
}
