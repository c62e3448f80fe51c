import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getLocationMap } from '@/adapters/reminders/getLocationMap';
import { NativeLocationMap } from '@/adapters/reminders/NativeLocationMap';
import { toMapDatum } from '@/lib/location/mapDatum';
import { hasPlayServices } from '@/modules/handful-platform';

jest.mock('@/modules/handful-platform', () => ({ hasPlayServices: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
	const { useImperativeHandle } = jest.requireActual('react');
	const { View } = jest.requireActual('react-native');
	function MapView({ ref, ...props }) {
		useImperativeHandle(ref, () => ({ animateToRegion: jest.fn() }));
		return <View {...props} />;
	}
	return {
		__esModule: true,
		default: MapView,
		Circle: props => <View testID="circle" {...props} />,
		Marker: props => <View testID="marker" {...props} />,
	};
});

const SHANGHAI = { lat: 31.2304, lng: 121.4737 };
const SHANGHAI_ON_MAP = { latitude: toMapDatum(SHANGHAI).lat, longitude: toMapDatum(SHANGHAI).lng };

async function renderMap(pin) {
	const onPinChange = jest.fn();
	await render(
		<NativeLocationMap pin={pin} radiusM={200} color="#ffb01f" accessibilityLabel="Map" onPinChange={onPinChange} />,
	);
	return onPinChange;
}

test.each([
	['ios', false, false, true],
	['android', true, true, true],
	['android', false, true, false],
	['android', true, false, false],
])('%s with a key %s and Play Services %s has a map: %s', (os, hasKey, isPlayInstalled, expected) => {
	Platform.OS = os;
	Constants.expoConfig.extra.hasGoogleMapsApiKey = hasKey;
	hasPlayServices.mockReturnValue(isPlayInstalled);
	expect(getLocationMap() !== null).toBe(expected);
});

test('the pin and the circle are drawn in the map datum', async () => {
	await renderMap(SHANGHAI);
	expect(screen.getByTestId('marker').props.coordinate).toEqual(SHANGHAI_ON_MAP);
	expect(screen.getByTestId('circle').props).toMatchObject({ center: SHANGHAI_ON_MAP, radius: 200 });
});

test('a tap reports the WGS-84 position', async () => {
	const onPinChange = await renderMap(null);
	await fireEvent(screen.getByLabelText('Map'), 'press', { nativeEvent: { coordinate: SHANGHAI_ON_MAP } });
	expect(onPinChange).toHaveBeenCalledWith({
		lat: expect.closeTo(SHANGHAI.lat, 5),
		lng: expect.closeTo(SHANGHAI.lng, 5),
	});
});
