import { openDatabaseAsync } from 'expo-sqlite';

import { sqliteDatabaseProvider } from '@/adapters/core/sqliteDatabase';
import { excludeFromBackup } from '@/modules/handful-platform';

jest.mock('@/modules/handful-platform', () => ({ excludeFromBackup: jest.fn() }));
jest.mock('expo-sqlite', () => ({
	defaultDatabaseDirectory: '/Documents/SQLite',
	openDatabaseAsync: jest.fn(async () => ({ serializeAsync: async () => new Uint8Array(100).fill(2) })),
	async deserializeDatabaseAsync(bytes) {
		if (bytes.length === 0) throw new Error('Unable to allocate memory for 0 bytes');
		return {};
	},
}));

test('opening the database excludes its directory from cloud backup', async () => {
	await sqliteDatabaseProvider.open();
	expect(excludeFromBackup).toHaveBeenCalledWith('/Documents/SQLite');
});

test('serializing clears only the WAL mark in the header', async () => {
	const bytes = await (await sqliteDatabaseProvider.open()).serialize();
	expect([...bytes.slice(17, 21)]).toEqual([2, 1, 1, 2]);
});

test('zero bytes open an empty database in memory', async () => {
	await sqliteDatabaseProvider.openInMemory(new Uint8Array());
	expect(openDatabaseAsync).toHaveBeenLastCalledWith(':memory:', { useNewConnection: true });
});
