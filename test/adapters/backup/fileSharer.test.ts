import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createFileSharer } from '@/adapters/backup/fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharer = createFileSharer();

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
afterEach(() => jest.restoreAllMocks());

/** Returns the file that the share sheet received. */
async function shareText(name, text) {
	await sharer.shareFile({ name, bytes: new TextEncoder().encode(text), mimeType: 'text/csv', uti: 'public.text' });
	return new File(shareAsync.mock.lastCall[0]);
}

test('the share sheet receives the written file and its type', async () => {
	const file = await shareText('cards.csv', 'title');
	expect([file.name, await file.text()]).toEqual(['cards.csv', 'title']);
	expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'text/csv' });
});

test('the next export deletes the previous file', async () => {
	const firstFile = await shareText('first.csv', 'title');
	await shareText('second.csv', 'title');
	expect(firstFile.exists).toBe(false);
});

test('deleteSharedFiles deletes the last file', async () => {
	const file = await shareText('cards.csv', 'title');
	await sharer.deleteSharedFiles();
	expect(file.exists).toBe(false);
});

test.each([
	['sharedAction', 'shared'],
	['dismissedAction', 'cancelled'],
])('on iOS, %s is reported as %s', async (action, expectedOutcome) => {
	jest.replaceProperty(Platform, 'OS', 'ios');
	jest.spyOn(Share, 'share').mockResolvedValue({ action });
	expect(await sharer.shareFile({ name: 'a.json', bytes: Uint8Array.of(1), mimeType: 'application/json' })).toBe(
		expectedOutcome,
	);
	expect(Share.share).toHaveBeenCalledWith({ url: expect.stringMatching(/^file:.*a\.json$/) });
});
