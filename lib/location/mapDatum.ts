import gcoord from 'gcoord';

import type { Coordinates } from '@/types/adapters/reminders';

/**
 * The area in which maps use GCJ-02, as `[longitude, latitude]`. gcoord's own test is a rectangle that also
 * covers Seoul, Osaka, Delhi and Bangkok. The outline is approximate: it follows the border closely only at
 * large border cities, and runs offshore along the coast.
 */
// prettier-ignore
const GCJ02_OUTLINE: [number, number][] = [
	[73.5, 39.5], [74.8, 40.5], [76.5, 40.4], [78.3, 41.3], [80.2, 42.1], [80.7, 43.2], [80.35, 44.2], [80.0, 44.9],
	[82.5, 45.2], [82.3, 45.6], [83.0, 47.2], [85.5, 47.0], [85.8, 48.4], [87.3, 49.1], [90.0, 47.9], [91.0, 46.6],
	[90.9, 45.3], [93.5, 44.9], [95.4, 44.2], [96.4, 42.7], [101.0, 42.6], [105.0, 41.6], [107.3, 42.4], [110.4, 42.8],
	[111.95, 43.7], [111.4, 44.4], [111.9, 45.1], [113.6, 44.7], [116.6, 46.3], [119.9, 46.7], [118.5, 48.0],
	[115.6, 47.9], [116.7, 49.85], [117.9, 49.55], [119.3, 50.2], [120.8, 52.1], [120.0, 52.7], [121.0, 53.3],
	[123.5, 53.55], [125.9, 53.0], [127.3, 50.7], [127.35, 50.27], [127.58, 50.24], [127.6, 49.8], [130.6, 48.9],
	[131.0, 47.7], [132.5, 47.7], [134.7, 48.4], [134.1, 47.2], [133.1, 45.1], [131.9, 45.3], [131.0, 44.9],
	[131.3, 44.0], [131.1, 42.9], [130.6, 42.45], [129.9, 43.0], [129.7, 42.45], [128.1, 42.0], [128.2, 41.4],
	[126.9, 41.8], [126.2, 41.1], [124.9, 40.45], [124.42, 40.13], [124.35, 40.07], [124.2, 39.7], [123.5, 37.0],
	[123.5, 29.5], [120.2, 26.45], [119.85, 26.3], [119.95, 25.4], [118.6, 24.55], [118.22, 24.52], [118.15, 24.35],
	[117.3, 23.0], [114.55, 22.35], [114.43, 22.56], [114.22, 22.55], [114.16, 22.56], [114.11, 22.53], [114.06, 22.505],
	[113.95, 22.475], [113.86, 22.42], [113.8, 22.22], [113.555, 22.217], [113.53, 22.213], [113.527, 22.18],
	[113.548, 22.14], [113.55, 22.0], [111.5, 19.5], [110.0, 17.9], [108.3, 18.2], [108.05, 21.5], [107.97, 21.535],
	[107.4, 21.62], [106.7, 22.0], [106.7, 22.85], [105.3, 23.35], [103.97, 22.505], [102.5, 22.75], [101.7, 22.4],
	[101.8, 21.15], [100.2, 21.45], [99.2, 22.1], [99.5, 22.95], [98.7, 24.1], [97.6, 23.85], [97.7, 25.0],
	[98.7, 25.9], [98.7, 27.5], [97.4, 28.3], [96.1, 29.4], [94.6, 29.3], [92.0, 27.8], [90.0, 28.3], [88.95, 27.3],
	[88.7, 28.1], [86.0, 27.9], [82.1, 30.3], [81.1, 30.05], [78.8, 31.3], [79.3, 32.6], [78.0, 35.5], [76.0, 36.4],
	[74.5, 37.1], [74.8, 38.5],
];

/** Tests by ray casting. */
function isInGcj02Area({ lat, lng }: Coordinates): boolean {
	const crossedEdges = GCJ02_OUTLINE.filter(([endLng, endLat], index) => {
		const [startLng, startLat] = GCJ02_OUTLINE.at(index - 1) ?? [endLng, endLat];
		if (startLat > lat === endLat > lat) return false;
		return lng < startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng);
	});
	return crossedEdges.length % 2 === 1;
}

/** Converts a WGS-84 position to the coordinates at which the map draws it. */
export function toMapDatum(position: Coordinates): Coordinates {
	if (!isInGcj02Area(position)) return position;
	const [lng, lat] = gcoord.transform<[number, number]>([position.lng, position.lat], gcoord.WGS84, gcoord.GCJ02);
	return { lat, lng };
}

/** Converts a point on the map to its WGS-84 position. */
export function fromMapDatum(point: Coordinates): Coordinates {
	if (!isInGcj02Area(point)) return point;
	const [lng, lat] = gcoord.transform<[number, number]>([point.lng, point.lat], gcoord.GCJ02, gcoord.WGS84);
	return { lat, lng };
}
