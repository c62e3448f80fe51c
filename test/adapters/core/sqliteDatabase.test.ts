import { sqliteDatabaseProvider } from '@/adapters/core/sqliteDatabase';
import { excludeFromBackup } from '@/modules/handful-platform';

jest.mock('@/modules/handful-platform', () => ({ excludeFromBackup: jest.fn() }));
jest.mock('expo-sqlite', () => ({
	defaultDatabaseDirectory: '/Documents/SQLite',
	openDatabaseAsync: async () => ({ serializeAsync: async () => new Uint8Array(100).fill(2) }),
}));

test('opening the database excludes its directory from cloud backup', async () => {
	await sqliteDatabaseProvider.open();
	expect(excludeFromBackup).toHaveBeenCalledWith('/Documents/SQLite');
});

test('serializing clears only the WAL mark in the header', async () => {
	const bytes = await (await sqliteDatabaseProvider.open()).serialize();
	expect([...bytes.slice(17, 21)]).toEqual([2, 1, 1, 2]);
});
