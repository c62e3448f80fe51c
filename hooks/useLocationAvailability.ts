import { useEffect, useState } from 'react';

import type { LocationAvailability } from '@/types/adapters/reminders';

import { useAdapters } from './useAdapters';

/** Reads the availability on mount and on each return to the foreground. It is `available` until the first read. */
export function useLocationAvailability(): LocationAvailability {
	const { lifecycle, locationMonitor } = useAdapters();
	const [availability, setAvailability] = useState<LocationAvailability>('available');

	useEffect(() => {
		function refreshAvailability(): void {
			locationMonitor.getAvailability().then(setAvailability, () => setAvailability('disabled'));
		}
		refreshAvailability();
		return lifecycle.subscribe(isForeground => isForeground && refreshAvailability());
	}, [lifecycle, locationMonitor]);

	return availability;
}
