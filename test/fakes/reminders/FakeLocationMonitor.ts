import { calculateDistanceM } from '@/lib/places/coordinates';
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

	/** Moves the phone and returns the state of every region, as the system reports it to the geofence task. */
	moveTo(position: Coordinates): GeofenceEvent[] {
		this.position = position;
		return this.regions.map(region => ({
			regionId: region.id,
			isInside: calculateDistanceM(position, region) <= region.radiusM,
		}));
	}
}
