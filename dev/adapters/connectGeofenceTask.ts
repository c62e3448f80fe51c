import { initializeApp } from '@/services/app/initializeApp';
import { handleGeofenceEvent } from '@/services/location/handleGeofenceEvent';
import type { FakeAdapters } from '@/test/fakes/createFakeAdapters';
import type { Adapters } from '@/types/adapters';

/** Delivers the fake monitor's events to the app, as the geofence task does on a phone. */
export function connectGeofenceTask(adapters: Adapters & Pick<FakeAdapters, 'locationMonitor'>): void {
	adapters.locationMonitor.events.subscribe(async event => handleGeofenceEvent(await initializeApp(adapters), event));
}
