import Constants from 'expo-constants';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { hasPlayServices } from '@/modules/handful-platform';
import type { RemindersAdapters } from '@/types/adapters/reminders';

const LazyLocationMap = lazy(async () => ({ default: (await import('./NativeLocationMap')).NativeLocationMap }));

/** Returns null where there is no map. On Android, mounting one without a Google Maps key crashes the process. */
export function getLocationMap(): RemindersAdapters['LocationMap'] {
	const hasGoogleMapsApiKey = Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
	return Platform.OS === 'ios' || (hasGoogleMapsApiKey && hasPlayServices()) ? LazyLocationMap : null;
}
