import fc from 'fast-check';

import { calculateDistanceM, formatCoordinate, parseCoordinate, parseCoordinatePair } from '@/lib/location/coordinates';

test.each([
	['31.2304', 'lat', 31.2304],
	[' -33.87 ', 'lat', -33.87],
	['−33.87', 'lat', -33.87],
	['48,8566', 'lat', 48.8566],
	['３１。５', 'lat', 31.5],
	['33.87° S', 'lat', -33.87],
	['0.1276w', 'lng', -0.1276],
	['90', 'lat', 90],
	['-180', 'lng', -180],
	['-0', 'lng', 0],
])('"%s" as %s is %d', (text, axis, expected) => {
	expect(parseCoordinate(text, axis)).toBe(expected);
});

test.each([
	['', 'lat'],
	['north', 'lat'],
	['90.01', 'lat'],
	['-180.5', 'lng'],
	['1e1', 'lat'],
	['0x10', 'lat'],
	['31.2.3', 'lat'],
	['31 E', 'lat'],
	['-31 S', 'lat'],
])('"%s" is not a valid %s', (text, axis) => {
	expect(parseCoordinate(text, axis)).toBeNull();
});

test.each([
	'31.2304, 121.4737',
	'(31.2304,121.4737)',
	'31.2304° N，121.4737° E',
	'31.2304 121.4737',
	'31.2304\t121.4737',
	'31.2304\n121.4737',
	'31.2304; 121.4737',
	'31,2304 121,4737',
	'31.2304° N 121.4737° E',
	'31.2304N121.4737E',
])('"%s" is a pair', text => {
	expect(parseCoordinatePair(text)).toEqual({ lat: 31.2304, lng: 121.4737 });
});

test.each(['31,2304', '121.4737, 31.2304', '31.2304,', '31.2304 N', '31 13 49'])('"%s" is not a pair', text => {
	expect(parseCoordinatePair(text)).toBeNull();
});

test('a formatted coordinate parses back to within its rounding', () => {
	fc.assert(
		fc.property(fc.double({ min: -180, max: 180, noNaN: true }), degrees => {
			expect(parseCoordinate(formatCoordinate(degrees), 'lng')).toBeCloseTo(degrees, 4);
		}),
		{ seed: 1 },
	);
});

test('the distance from London to Paris is 344 km', () => {
	expect(calculateDistanceM({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }) / 1000).toBeCloseTo(344, 0);
});

test('the distance across the antimeridian is short', () => {
	expect(calculateDistanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222, 0);
});
