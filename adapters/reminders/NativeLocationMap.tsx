import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';

import { METERS_PER_DEGREE } from '@/lib/location/coordinates';
import { fromMapDatum, toMapDatum } from '@/lib/location/mapDatum';
import type { Coordinates, LocationMapProps } from '@/types/adapters/reminders';

const VISIBLE_RADIUS_COUNT = 3.2;
const CIRCLE_FILL_ALPHA = '2e';

function toLatLng(coordinates: Coordinates): LatLng {
	const { lat, lng } = toMapDatum(coordinates);
	return { latitude: lat, longitude: lng };
}

function getRegion(center: Coordinates, radiusM: number): Region {
	const delta = (radiusM * VISIBLE_RADIUS_COUNT) / METERS_PER_DEGREE;
	return { ...toLatLng(center), latitudeDelta: delta, longitudeDelta: delta };
}

export function NativeLocationMap({ pin, radiusM, color, accessibilityLabel, onPinChange }: LocationMapProps) {
	const mapRef = useRef<MapView>(null);
	const { lat, lng } = pin ?? {};

	useEffect(() => {
		if (lat !== undefined && lng !== undefined) mapRef.current?.animateToRegion(getRegion({ lat, lng }, radiusM));
	}, [lat, lng, radiusM]);

	function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
		onPinChange(fromMapDatum({ lat: coordinate.latitude, lng: coordinate.longitude }));
	}

	return (
		<MapView
			ref={mapRef}
			style={StyleSheet.absoluteFill}
			accessibilityLabel={accessibilityLabel}
			initialRegion={pin ? getRegion(pin, radiusM) : undefined}
			userInterfaceStyle="dark"
			pitchEnabled={false}
			rotateEnabled={false}
			toolbarEnabled={false}
			onPress={movePin}
			onPoiClick={movePin}
		>
			{pin && (
				<Circle
					center={toLatLng(pin)}
					radius={radiusM}
					strokeColor={color}
					strokeWidth={2}
					fillColor={`${color}${CIRCLE_FILL_ALPHA}`}
				/>
			)}
			{pin && <Marker coordinate={toLatLng(pin)} pinColor={color} draggable onDragEnd={movePin} />}
		</MapView>
	);
}
