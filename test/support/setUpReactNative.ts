import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// expo-router's testing library installs this mock, whose `makeMutable` returns the bare value.
jest.mock('react-native-reanimated/mock', () => {
	const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
	return { ...reanimatedMock, __esModule: true, makeMutable: reanimatedMock.useSharedValue };
});
