import { Platform } from 'react-native';

import { excludeFromBackup, hasPlayServices } from '@/modules/handful-platform';

// Each platform's module defines only its own functions.
const mockModules = { ios: { excludeFromBackup: jest.fn() }, android: { hasPlayServices: jest.fn() } };
const mockGetModule = () => mockModules[Platform.OS];
jest.mock('expo', () => ({ requireNativeModule: () => mockGetModule() }));

afterEach(() => jest.restoreAllMocks());

test('iOS excludes a directory from backup', () => {
	excludeFromBackup('/Documents/SQLite');
	expect(mockModules.ios.excludeFromBackup).toHaveBeenCalledWith('/Documents/SQLite');
});

test('Android needs no backup exclusion', () => {
	jest.replaceProperty(Platform, 'OS', 'android');
	expect(() => excludeFromBackup('/files/SQLite')).not.toThrow();
});

test.each([true, false])('Android reports Play Services as %s', isAvailable => {
	jest.replaceProperty(Platform, 'OS', 'android');
	mockModules.android.hasPlayServices.mockReturnValue(isAvailable);
	expect(hasPlayServices()).toBe(isAvailable);
});
