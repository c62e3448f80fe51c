import { getDocumentAsync } from 'expo-document-picker';

import { filePicker } from '@/adapters/import/filePicker';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { replaceWithBackup } from '@/services/backup/importBackup';
import { importCards } from '@/services/import/importCards';
import { previewFiles } from '@/services/import/previewImport';
import { buildBackup } from '@/test/support/backupBuilders';
import { createDataset } from '@/test/support/createDataset';
import { startTestApp } from '@/test/support/startTestApp';

/** The copies in the cache directory, by URI. */
const mockCachedFiles = new Map();
const mockOpenHandles = new Set();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// Follows FileSystemFile and FileSystemFileHandle in the library's Swift and Kotlin sources.
jest.mock('expo-file-system', () => ({
	FileMode: { ReadOnly: 'r' },
	File: class {
		constructor(uri) {
			this.uri = uri;
		}
		get exists() {
			return mockCachedFiles.has(this.uri);
		}
		get size() {
			return mockCachedFiles.get(this.uri)?.length ?? 0;
		}
		delete() {
			if (!mockCachedFiles.delete(this.uri)) throw new Error(`Unable to delete ${this.uri}: it does not exist.`);
		}
		open(mode) {
			if (!this.exists || mode !== 'r') throw new Error(`Unable to open ${this.uri} in mode ${mode}.`);
			const handle = {
				offset: 0,
				readBytes: async length => {
					await Promise.resolve();
					if (!mockOpenHandles.has(handle)) throw new Error('Unable to read: the handle is closed.');
					return mockCachedFiles.get(this.uri).slice(handle.offset, (handle.offset += length));
				},
				close: () => mockOpenHandles.delete(handle),
			};
			mockOpenHandles.add(handle);
			return handle;
		}
	},
}));

/** The library names each copy at random, so only the asset has the user's file name. */
function selectDocuments(textsByName) {
	const assets = Object.entries(textsByName).map(([name, text], index) => {
		const uri = `file:///cache/DocumentPicker/${index}`;
		mockCachedFiles.set(uri, new TextEncoder().encode(text));
		return { name, uri };
	});
	getDocumentAsync.mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => mockCachedFiles.clear());

test.each([
	['pickFile', false],
	['pickFiles', true],
])('%s offers files of every type', async (methodName, multiple) => {
	selectDocuments({ 'Home.csv': 'title' });
	await filePicker[methodName]();
	expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true, multiple });
});

test.each([
	['pickFile', null],
	['pickFiles', []],
])('%s resolves to %j when the user cancels', async (methodName, expectedResult) => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await filePicker[methodName]()).toEqual(expectedResult);
});

test('reads a range of the copy', async () => {
	selectDocuments({ 'Home.csv': 'title' });
	expect(new TextDecoder().decode(await (await filePicker.pickFile()).readBytes(1, 3))).toBe('itl');
});

test('release deletes the copy', async () => {
	selectDocuments({ 'Home.csv': 'title' });
	(await filePicker.pickFile()).release();
	expect(mockCachedFiles.size).toBe(0);
});

test('release accepts a copy that the system has deleted', async () => {
	selectDocuments({ 'Home.csv': 'title' });
	const file = await filePicker.pickFile();
	mockCachedFiles.clear();
	expect(() => file.release()).not.toThrow();
});

describe('with the import services', () => {
	test('several Todoist projects become cards with their tags', async () => {
		const app = await startTestApp();
		selectDocuments({ '家务.csv': 'TYPE,CONTENT\ntask,Plan', 'Work.csv': 'TYPE,CONTENT\ntask,Plan' });
		await importCards(app.context, (await previewFiles(app.context, await filePicker.pickFiles())).rows);
		expect((await app.readRows()).cards.flatMap(card => card.tags).sort()).toEqual(['Work', '家务']);
	});

	test('a backup of several chunks is restored', async () => {
		const app = await startTestApp();
		const rows = createDataset({ openCount: 20, completedCount: 700, ruleCount: 0 });
		selectDocuments({ 'backup.json': serializeBackup(buildBackup(rows)) });
		await replaceWithBackup(app.context, (await previewFiles(app.context, await filePicker.pickFiles())).backup);
		expect((await app.readRows()).cards).toHaveLength(rows.cards.length);
	});

	test('a rejected file leaves no handle open', async () => {
		const app = await startTestApp();
		selectDocuments({ 'Scan.pdf': '%PDF-1.7' });
		await expect(previewFiles(app.context, await filePicker.pickFiles())).rejects.toMatchObject({ code: 'pdfFile' });
		expect(mockOpenHandles.size).toBe(0);
	});
});
