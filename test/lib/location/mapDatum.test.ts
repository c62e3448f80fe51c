import { calculateDistanceM } from '@/lib/location/coordinates';
import { fromMapDatum, toMapDatum } from '@/lib/location/mapDatum';

const GCJ02_CITIES = [
	['Shanghai', 31.2304, 121.4737],
	['Beijing', 39.9042, 116.4074],
	['Shenzhen', 22.5431, 114.0579],
	['Zhuhai', 22.271, 113.5767],
	['Xiamen', 24.4798, 118.0894],
	['Sanya', 18.2528, 109.5119],
	['Kunming', 25.0389, 102.7183],
	['Lhasa', 29.652, 91.1721],
	['Kashgar', 39.4704, 75.9898],
	['Harbin', 45.8038, 126.535],
	['Dandong', 40.1292, 124.3838],
	['Dalian', 38.914, 121.6147],
];

const WGS84_CITIES = [
	['Hong Kong', 22.3193, 114.1694],
	['Macau', 22.1987, 113.5439],
	['Taipei', 25.033, 121.5654],
	['Seoul', 37.5665, 126.978],
	['Osaka', 34.6937, 135.5023],
	['Hanoi', 21.0278, 105.8342],
	['Bangkok', 13.7563, 100.5018],
	['Delhi', 28.6139, 77.209],
	['Kathmandu', 27.7172, 85.324],
	['Almaty', 43.222, 76.8512],
	['Ulaanbaatar', 47.8864, 106.9057],
	['Vladivostok', 43.1198, 131.8869],
	['London', 51.5072, -0.1276],
];

test('Shanghai is drawn about 480 m south-east of its WGS-84 position', () => {
	const position = { lat: 31.2304, lng: 121.4737 };
	const point = toMapDatum(position);
	expect(calculateDistanceM(position, point)).toBeCloseTo(480, -1);
	expect(point.lat).toBeLessThan(position.lat);
	expect(point.lng).toBeGreaterThan(position.lng);
});

test.each(GCJ02_CITIES)('a position in %s is offset on the map', (_city, lat, lng) => {
	expect(calculateDistanceM({ lat, lng }, toMapDatum({ lat, lng }))).toBeGreaterThan(100);
});

test.each(GCJ02_CITIES)('a pin in %s converts back to within a metre', (_city, lat, lng) => {
	expect(calculateDistanceM({ lat, lng }, fromMapDatum(toMapDatum({ lat, lng })))).toBeLessThan(1);
});

test.each(WGS84_CITIES)('coordinates in %s are not converted', (_city, lat, lng) => {
	expect([toMapDatum({ lat, lng }), fromMapDatum({ lat, lng })]).toEqual([
		{ lat, lng },
		{ lat, lng },
	]);
});
