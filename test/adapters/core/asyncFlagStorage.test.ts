import AsyncStorage from '@react-native-async-storage/async-storage';

import { asyncFlagStorage } from '@/adapters/core/asyncFlagStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
	jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('reads what was written and not removed', async () => {
	await asyncFlagStorage.write('kept', 'a');
	await asyncFlagStorage.write('removed', 'b');
	await asyncFlagStorage.write('removed', null);
	expect(await asyncFlagStorage.readAll()).toEqual({ kept: 'a' });
});

test('reads the other flags when one value cannot be read', async () => {
	await asyncFlagStorage.write('oversized', 'a');
	await asyncFlagStorage.write('kept', 'b');
	AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
	AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
	expect(await asyncFlagStorage.readAll()).toEqual({ kept: 'b' });
});
