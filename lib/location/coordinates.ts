import type { Coordinates } from '@/types/adapters/reminders';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Five decimals resolve about one metre. */
const DECIMAL_COUNT = 5;

export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export type CoordinateAxis = keyof Coordinates;

const AXES: Record<CoordinateAxis, { maxDegrees: number; positiveSuffix: string; negativeSuffix: string }> = {
	lat: { maxDegrees: 90, positiveSuffix: 'N', negativeSuffix: 'S' },
	lng: { maxDegrees: 180, positiveSuffix: 'E', negativeSuffix: 'W' },
};

function calculateHaversine(degrees: number): number {
	return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
	const latitudeFactor = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
	const centralHaversine =
		calculateHaversine(to.lat - from.lat) + latitudeFactor * calculateHaversine(to.lng - from.lng);
	return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(centralHaversine)));
}

/** Folds full-width characters, the minus sign and the Chinese full stop to ASCII. */
function normalizeText(text: string): string {
	return text.normalize('NFKC').replaceAll('−', '-').replaceAll('。', '.').trim().toUpperCase();
}

/** Parses decimal degrees, such as `-33.87`, `33,87` or `33.87° S`. Returns null when invalid or out of range. */
export function parseCoordinate(text: string, axis: CoordinateAxis): number | null {
	const { maxDegrees, positiveSuffix, negativeSuffix } = AXES[axis];
	const [, sign, digits, suffix] = /^([+-]?)(\d+(?:[.,]\d*)?|\.\d+)\s*°?\s*([NSEW]?)$/.exec(normalizeText(text)) ?? [];
	if (!digits) return null;
	if (suffix && (sign || (suffix !== positiveSuffix && suffix !== negativeSuffix))) return null;
	const degrees = Number(digits.replace(',', '.'));
	if (degrees > maxDegrees) return null;
	return sign === '-' || suffix === negativeSuffix ? 0 - degrees : degrees;
}

/**
 * Parses a latitude and a longitude as map apps copy them: separated by a comma, a semicolon, a slash, white space or
 * only the hemisphere letter. A comma separates only numbers with a decimal point, since `31,23` is one number.
 */
export function parseCoordinatePair(text: string): Coordinates | null {
	const pairText = normalizeText(text).replace(/^\((.*)\)$/s, '$1');
	const [, latText, lngText] =
		/^([^,]*\.[^,]*),([^,]*\.[^,]*)$/.exec(pairText) ??
		/^([+-]?[\d.,]*\d(?:\s*°)?(?:\s*[NS])?)(?:\s*[;/]\s*|\s+|(?<=[NS]))([+-]?\d.*)$/.exec(pairText) ??
		[];
	return latText && lngText ? parseCoordinates({ lat: latText, lng: lngText }) : null;
}

export function parseCoordinates(texts: Record<CoordinateAxis, string>): Coordinates | null {
	const lat = parseCoordinate(texts.lat, 'lat');
	const lng = parseCoordinate(texts.lng, 'lng');
	return lat === null || lng === null ? null : { lat, lng };
}

export function formatCoordinate(degrees: number): string {
	return String(Number(degrees.toFixed(DECIMAL_COUNT)));
}
