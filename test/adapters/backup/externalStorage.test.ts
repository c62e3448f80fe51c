import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { externalStorage } from '@/adapters/backup/externalStorage';
import { createDirectoryBookmark, openDirectoryBookmark } from '@/modules/handful-platform';

jest.mock('@/modules/handful-platform', () => ({
	createDirectoryBookmark: jest.fn(),
	openDirectoryBookmark: jest.fn(),
}));

const directory = new Directory(Paths.document, 'Backups');
const backupFile = { name: 'backup.json', bytes: new TextEncoder().encode('{}'), mimeType: 'application/json' };

beforeEach(() => {
	if (directory.exists) directory.delete();
	directory.create();
	jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
	createDirectoryBookmark.mockReturnValue('new bookmark');
	openDirectoryBookmark.mockReturnValue({ uri: directory.uri, isStale: false });
});

afterEach(() => jest.restoreAllMocks());

describe.each([
	['ios', 'bookmark', 'ERR_FILE_PICKING_CANCELLED'],
	['android', directory.uri, 'ERR_PICKER_CANCELLED'],
])('on %s', (platform, reference, cancellationCode) => {
	beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

	test('a cancelled picker gives no directory', async () => {
		Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code: cancellationCode }));
		expect(await externalStorage.pickDirectory()).toBeNull();
	});

	test('a file is written to the directory', async () => {
		await (await externalStorage.openDirectory(reference)).writeFile(backupFile);
		expect(await new File(directory, 'backup.json').text()).toBe('{}');
	});

	test('a written file is deleted by its id', async () => {
		const openDirectory = await externalStorage.openDirectory(reference);
		await openDirectory.deleteFile(await openDirectory.writeFile(backupFile));
		expect(directory.list()).toEqual([]);
	});

	test('a failed write leaves no file', async () => {
		jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left on device'));
		await expect((await externalStorage.openDirectory(reference)).writeFile(backupFile)).rejects.toThrow('No space');
		expect(directory.list()).toEqual([]);
	});

	test('a deleted directory does not open', async () => {
		directory.delete();
		await expect(externalStorage.openDirectory(reference)).rejects.toThrow('does not exist');
	});
});

test('on iOS the reference of a picked directory is its bookmark', async () => {
	expect(await externalStorage.pickDirectory()).toEqual({ reference: 'new bookmark', name: 'Backups' });
});

test('on iOS a stale bookmark is renewed', async () => {
	openDirectoryBookmark.mockReturnValue({ uri: directory.uri, isStale: true });
	expect((await externalStorage.openDirectory('bookmark')).reference).toBe('new bookmark');
});

test.each([
	['content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FBackups/', 'Backups'],
	['content://com.android.externalstorage.documents/tree/1A2B-3C4D%3ACards/', 'Cards'],
	['content://com.example.drive/tree/acc%3D1%3Bdoc%3D42/', null],
])('on Android %s is named %s', async (uri, name) => {
	jest.replaceProperty(Platform, 'OS', 'android');
	Directory.pickDirectoryAsync.mockResolvedValue({ uri, name: Paths.basename(uri) });
	expect(await externalStorage.pickDirectory()).toEqual({ reference: uri, name });
});
