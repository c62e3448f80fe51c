import { calculateDistanceM } from '@/lib/location/coordinates';
import { Emitter } from '@/test/fakes/core/Emitter';
import type {
	Coordinates,
	GeofenceEvent,
	GeofenceRegion,
	LocationAvailability,
	LocationMonitor,
} from '@/types/adapters/reminders';

export class FakeLocationMonitor implements LocationMonitor {
	availability: LocationAvailability = 'available';
	/** Null makes `getCurrentPosition` reject. */
	position: Coordinates | null = { lat: 31.2304, lng: 121.4737 };
	regions: GeofenceRegion[] = [];
	registrationCount = 0;
	/** What the system sends to the geofence task. */
	readonly events = new Emitter<GeofenceEvent>();

	async getAvailability(): Promise<LocationAvailability> {
		return this.availability;
	}

	async getCurrentPosition(): Promise<Coordinates> {
		if (!this.position) throw new Error('The current position is unavailable.');
		return this.position;
	}

	async setRegions(regions: GeofenceRegion[]): Promise<void> {
		this.regions = regions;
		this.registrationCount += 1;
	}

	/** Moves the phone, then emits and returns the state of every region. */
	moveTo({ lat, lng }: Coordinates): GeofenceEvent[] {
		this.position = { lat, lng };
		const events = this.regions.map(region => ({
			regionId: region.id,
			isInside: calculateDistanceM({ lat, lng }, region) <= region.radiusM,
		}));
		for (const event of events) this.events.emit(event);
		return events;
	}
}
