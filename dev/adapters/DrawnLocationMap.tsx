import { METERS_PER_DEGREE } from '@/lib/location/coordinates';
import type { LocationMapProps } from '@/types/adapters/reminders';
import { useState } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';

const DEFAULT_CENTER = { lat: 31.2304, lng: 121.4737 };
const BLOCK_SIZE_M = 240;
/** The fraction of the shorter side that the radius spans. */
const RADIUS_FRACTION = 0.32;
const COLORS = { street: '#39404d', block: '#232830', park: '#1f3a30', water: '#1c3152' };
const PIN_PATH = 'M0 0C-4 -7 -12 -14 -12 -23A12 12 0 1 1 12 -23C12 -14 4 -7 0 0Z';

/** Stands in for the phone's map with an endless street grid. A tap moves the pin, and the view follows it. */
export function DrawnLocationMap({ pin, radiusM, color, accessibilityLabel, onPinChange }: LocationMapProps) {
	const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
	const center = pin ?? DEFAULT_CENTER;
	const pointsPerMeter = (Math.min(width, height) * RADIUS_FRACTION) / radiusM;
	const metersPerLngDegree = METERS_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180);
	const offsetX = ((DEFAULT_CENTER.lng - center.lng) * metersPerLngDegree) % (2 * BLOCK_SIZE_M);
	const offsetY = ((center.lat - DEFAULT_CENTER.lat) * METERS_PER_DEGREE) % (2 * BLOCK_SIZE_M);

	function movePin({ nativeEvent }: GestureResponderEvent): void {
		const { offsetX: x, offsetY: y } = nativeEvent as unknown as MouseEvent;
		onPinChange({
			lat: center.lat - (y - height / 2) / pointsPerMeter / METERS_PER_DEGREE,
			lng: center.lng + (x - width / 2) / pointsPerMeter / metersPerLngDegree,
		});
	}

	return (
		<Pressable
			role="button"
			aria-label={accessibilityLabel}
			style={StyleSheet.absoluteFill}
			onLayout={event => setSize(event.nativeEvent.layout)}
			onPress={movePin}
		>
			<Svg width={width} height={height} style={styles.drawing}>
				<Defs>
					<Pattern
						id="streets"
						patternUnits="userSpaceOnUse"
						width={2 * BLOCK_SIZE_M}
						height={2 * BLOCK_SIZE_M}
						patternTransform={`translate(${width / 2} ${height / 2}) scale(${pointsPerMeter}) translate(${offsetX} ${offsetY})`}
					>
						<Rect width={480} height={480} fill={COLORS.street} />
						<Path d="M10 10h130v100h-130zM150 10h80v100h-80zM10 120h220v110h-220z" fill={COLORS.block} />
						<Path d="M250 10h100v220h-100zM360 10h110v70h-110zM360 90h110v140h-110z" fill={COLORS.block} />
						<Path d="M10 250h90v220h-90zM110 250h120v120h-120zM110 380h120v90h-120z" fill={COLORS.block} />
						<Rect x={250} y={250} width={220} height={220} rx={12} fill={COLORS.park} />
						<Circle cx={345} cy={350} r={46} fill={COLORS.water} />
					</Pattern>
				</Defs>
				<Rect width={width} height={height} fill="url(#streets)" />
				{pin && (
					<G transform={`translate(${width / 2} ${height / 2})`}>
						<Circle r={radiusM * pointsPerMeter} fill={color} fillOpacity={0.18} stroke={color} strokeWidth={2} />
						<Path d={PIN_PATH} fill={color} />
						<Circle cy={-23} r={4.5} fill={COLORS.block} />
					</G>
				)}
			</Svg>
		</Pressable>
	);
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
