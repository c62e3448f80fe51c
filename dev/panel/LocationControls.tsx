import { formatCoordinate } from '@/lib/location/coordinates';
import type { Coordinates, LocationAvailability } from '@/types/adapters/reminders';

import { PanelButton, PanelList, PanelSection, PanelSelect, type ControlsProps } from './PanelControls';

const AVAILABILITIES: LocationAvailability[] = ['available', 'disabled', 'unsupported'];

/** About 5.5 km, well outside the largest radius. */
const LEAVING_OFFSET_DEGREES = 0.05;

function describePosition({ lat, lng }: Coordinates): string {
	return `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`;
}

export function LocationControls({ fakes: { locationMonitor, lifecycle } }: ControlsProps) {
	function leaveRegion({ lat, lng }: Coordinates): void {
		locationMonitor.moveTo({ lat: lat + (lat > 0 ? -LEAVING_OFFSET_DEGREES : LEAVING_OFFSET_DEGREES), lng });
	}

	function setAvailability(availability: LocationAvailability): void {
		// The user changes this in the phone's settings, outside the app.
		lifecycle.setForeground(false);
		Object.assign(locationMonitor, { availability });
		lifecycle.setForeground(true);
	}

	return (
		<PanelSection title="Watched places">
			<PanelSelect
				label="Location"
				options={AVAILABILITIES}
				value={locationMonitor.availability}
				onChange={setAvailability}
			/>
			<p>
				The phone is at {locationMonitor.position ? describePosition(locationMonitor.position) : 'an unknown position'}
			</p>
			<PanelList
				items={locationMonitor.regions.map(region => (
					<>
						{describePosition(region)} · {region.radiusM} m
						<PanelButton label="Arrive" onPress={() => locationMonitor.moveTo(region)} />
						<PanelButton label="Leave" onPress={() => leaveRegion(region)} />
					</>
				))}
			/>
		</PanelSection>
	);
}
