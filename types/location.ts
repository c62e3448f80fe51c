/** A geofence for one card, in WGS-84 coordinates. For a series it belongs to the template card. */
export interface LocationReminder {
	id: string;
	cardId: string;
	label: string;
	lat: number;
	lng: number;
	radiusM: number;
	onEnter: boolean;
}
