import { Directory, File, Paths } from 'expo-file-system';

import { createSnapshotStorage, finishDatabaseReplacement } from '@/adapters/backup/snapshotStorage';

const databaseDirectory = new Directory(Paths.document, 'SQLite');
const storage = createSnapshotStorage();

beforeEach(() => {
	if (databaseDirectory.exists) databaseDirectory.delete();
	databaseDirectory.create();
});

afterEach(() => jest.restoreAllMocks());

test('a fresh installation lists no files', async () => {
	expect(await storage.listFileNames()).toEqual([]);
});

test('a written file reads back', async () => {
	await storage.writeFile('first.db', Uint8Array.of(1, 2));
	expect([...(await storage.readFile('first.db'))]).toEqual([1, 2]);
});

test('the size of a file is its byte count', async () => {
	await storage.writeFile('first.db', Uint8Array.of(1, 2));
	expect(await storage.getFileSize('first.db')).toBe(2);
});

test('a deleted file is no longer listed', async () => {
	await storage.writeFile('first.db', Uint8Array.of(1));
	await storage.writeFile('second.db', Uint8Array.of(2));
	await storage.deleteFile('first.db');
	expect(await storage.listFileNames()).toEqual(['second.db']);
});

describe('replacing the database file', () => {
	const readDatabaseFile = () => new File(databaseDirectory, 'handful.db').text();

	beforeEach(async () => {
		await new File(databaseDirectory, 'handful.db').write('damaged');
		await new File(databaseDirectory, 'handful.db-wal').write('log');
	});

	test('writes the new bytes', async () => {
		await storage.replaceDatabaseFile(new TextEncoder().encode('restored'), 'archive.db');
		expect(await readDatabaseFile()).toBe('restored');
	});

	test('moves the old file and its journal into the storage', async () => {
		await storage.replaceDatabaseFile(Uint8Array.of(1), 'archive.db');
		expect((await storage.listFileNames()).sort()).toEqual(['archive.db', 'archive.db-wal']);
		expect(new File(databaseDirectory, 'handful.db-wal').exists).toBe(false);
	});

	test('is finished before the next open if the process ended between its two moves', async () => {
		const { move } = File.prototype;
		jest.spyOn(File.prototype, 'move').mockImplementation(function (destination) {
			return destination.name === 'handful.db' ? Promise.reject(new Error('Killed')) : move.call(this, destination);
		});
		await expect(storage.replaceDatabaseFile(new TextEncoder().encode('restored'), 'archive.db')).rejects.toThrow();
		jest.restoreAllMocks();
		await finishDatabaseReplacement();
		expect(await readDatabaseFile()).toBe('restored');
	});

	test('leaves the old file in place when the disk is full', async () => {
		jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left on device'));
		await expect(storage.replaceDatabaseFile(Uint8Array.of(1), 'archive.db')).rejects.toThrow('No space');
		expect(await readDatabaseFile()).toBe('damaged');
	});
});
