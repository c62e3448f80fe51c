import { useEffect, useState } from 'react';

import type { LocationAvailability } from '@/types/adapters/reminders';

import { useAdapters } from './useAdapters';
import { useAppStore } from './useAppStore';

/** Reads the availability on mount and on each return to the foreground. It is `available` until the first read. */
export function useLocationAvailability(): LocationAvailability {
	const { locationMonitor } = useAdapters();
	const isForeground = useAppStore(state => state.isForeground);
	const [availability, setAvailability] = useState<LocationAvailability>('available');

	useEffect(() => {
		if (isForeground) locationMonitor.getAvailability().then(setAvailability, () => setAvailability('disabled'));
	}, [locationMonitor, isForeground]);

	return availability;
}
