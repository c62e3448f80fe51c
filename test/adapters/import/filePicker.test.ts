import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { filePicker } from '@/adapters/import/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function mockPickedFile() {
	const file = { size: 2, bytes: jest.fn(async () => Uint8Array.of(1, 2)), delete: jest.fn() };
	File.mockImplementation(uri => (uri === 'file:///cache/1.csv' ? file : null));
	getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'Home.csv', uri: 'file:///cache/1.csv' }] });
	return file;
}

test('offers files of every type', async () => {
	mockPickedFile();
	await filePicker.pickFile();
	expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('reports the name and size without reading the file', async () => {
	const file = mockPickedFile();
	expect(await filePicker.pickFile()).toMatchObject({ name: 'Home.csv', byteCount: 2 });
	expect(file.bytes).not.toHaveBeenCalled();
});

test('reads the bytes of the copy', async () => {
	mockPickedFile();
	expect(await (await filePicker.pickFile()).readBytes()).toEqual(Uint8Array.of(1, 2));
});

test('release deletes the copy', async () => {
	const file = mockPickedFile();
	(await filePicker.pickFile()).release();
	expect(file.delete).toHaveBeenCalledTimes(1);
});

test('resolves to null when the user cancels', async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await filePicker.pickFile()).toBeNull();
});
