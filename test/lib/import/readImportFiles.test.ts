import { MAX_IMPORT_FILE_BYTES } from '@/config/limits';
import { readImportFiles } from '@/lib/import/readImportFiles';
import { createImportFile } from '@/test/fakes/import/FakeFilePicker';
import { buildRowSet, buildTestCard } from '@/test/support/builders';
import {
	createImportMoment,
	parseContents,
	parseLines,
	readImportFixture,
	serializeAsBackup,
	validateAsBackup,
} from '@/test/support/importFiles';

const FIXTURES = [
	['handful.csv', 'csv'],
	['todoist.csv', 'todoist'],
	['ticktick.csv', 'ticktick'],
];

test.each(FIXTURES)('recognizes %s as %s', async (fileName, format) => {
	expect(await parseLines(readImportFixture(fileName))).toMatchObject({ format });
});

test.each(FIXTURES)('the rows of %s make a valid backup', async fileName => {
	const rows = await parseLines(readImportFixture(fileName));
	expect(() => validateAsBackup(rows)).not.toThrow();
});

test.each(FIXTURES)('%s yields the same ids on another day', async fileName => {
	const file = createImportFile(fileName, readImportFixture(fileName));
	const listIds = async now => (await readImportFiles([file], createImportMoment(now))).cards.map(card => card.id);
	expect(await listIds('2027-06-01T10:00')).toEqual(await listIds('2027-01-13T09:00'));
});

test('recognizes a backup that has a byte order mark', async () => {
	const cards = [buildTestCard('Call Mum')];
	const parsed = await parseLines(`\ufeff${serializeAsBackup(buildRowSet({ cards }))}`);
	expect(parsed).toMatchObject({ format: 'backup', cards, warnings: [] });
});

test.each([
	['in a Markdown fence', '```json\n', '```\n'],
	['in a fence with CRLF line ends', '```\r\n', '\r\n```\r\n'],
	['after a comment line', '// Saved from my old phone {2027}\n', ''],
	['inside a message', 'Here is the backup: ', 'Sent from my phone'],
])('reads a backup %s', async (_description, prefix, suffix) => {
	const cards = [buildTestCard('Call Mum')];
	const parsed = await parseLines(prefix + serializeAsBackup(buildRowSet({ cards })) + suffix);
	expect(parsed).toMatchObject({ format: 'backup', cards });
});

test('a truncated backup in a fence is rejected as damaged', async () => {
	const backupText = serializeAsBackup(buildRowSet({ cards: [buildTestCard('Call Mum')] }));
	await expect(parseLines('```json', backupText.slice(0, -20), '```')).rejects.toMatchObject({ code: 'invalidJson' });
});

test('other JSON in a fence is rejected as not a backup', async () => {
	await expect(parseLines('```json', '{ "tasks": [] }', '```')).rejects.toMatchObject({ code: 'notBackup' });
});

test('a CSV file whose notes quote a backup is read as CSV', async () => {
	const parsed = await parseLines('title,notes', 'Keep,"{""format"": ""handful-backup""}"');
	expect(parsed).toMatchObject({ format: 'csv' });
});

test('a title row in brackets is not mistaken for JSON', async () => {
	expect(await parseLines('[Draft] Tasks', 'title', 'Call Mum')).toMatchObject({ cards: [{ title: 'Call Mum' }] });
});

const toBytes = text => Uint8Array.from(text, character => character.charCodeAt(0));

test.each([
	['an empty file', 'emptyFile', ''],
	['a file of blank lines', 'emptyFile', '\n \n'],
	['GBK text', 'notUtf8', 't\n\xc9\xe8\xbc\xc6'],
	['UTF-16 text', 'notUtf8', '\xff\xfet\0'],
	['UTF-16 text without a byte order mark', 'notUtf8', 't\0i\0t\0l\0e\0'],
	['a file that ends inside a Chinese character', 'truncatedFile', 'title\n\xe8\xae\xbe\xe8\xae'],
	['a workbook', 'archiveFile', 'PK\x03\x04\x14'],
	['an Excel 97 workbook', 'archiveFile', '\xd0\xcf\x11\xe0\xa1\xb1'],
	['a PDF', 'pdfFile', '%PDF-1.7\n%\xe2\xe3'],
	['a JPEG photo', 'imageFile', '\xff\xd8\xff\xe0\0\x10JFIF'],
	['a HEIC photo', 'imageFile', '\0\0\0\x18ftypheic'],
	['a screenshot', 'imageFile', '\x89PNG\r\n\x1a\n'],
	['a video', 'binaryFile', '\0\0\0\x18ftypmp42'],
	['a calendar', 'documentFile', 'BEGIN:VCALENDAR\r\nVERSION:2.0'],
	['a Markdown export', 'documentFile', '# Handful\n\n## Today\n\n- [ ] Call Mum\n'],
	['truncated JSON', 'invalidJson', '{"f'],
])('rejects %s as %s', async (_description, code, text) => {
	await expect(parseContents(toBytes(text))).rejects.toMatchObject({ code });
});

/** Returns the error for a file of `byteCount` bytes that starts with `text`, and the offset of the last read. */
async function rejectLargeFile(text, byteCount) {
	const readBytes = jest.fn(createImportFile('large', text.padEnd(1_000_000, '\n1')).readBytes);
	const error = await readImportFiles([{ name: 'large', byteCount, readBytes }], createImportMoment()).catch(
		reason => reason,
	);
	return { code: error.code, lastOffset: readBytes.mock.lastCall?.[0] };
}

test('rejects a file over the size limit without reading it', async () => {
	expect(await rejectLargeFile('title', MAX_IMPORT_FILE_BYTES + 1)).toEqual({ code: 'fileTooLarge' });
});

test.each([
	['a wrong header', 'sensor,reading', 'missingColumn'],
	['other JSON', '{"features": [', 'notBackup'],
	['deeply nested arrays', '['.repeat(500_000), 'notBackup'],
])('rejects %s from the first chunk', async (_description, text, code) => {
	expect(await rejectLargeFile(text, MAX_IMPORT_FILE_BYTES)).toEqual({ code, lastOffset: 0 });
});

test('rejects more rows than fit in a backup', async () => {
	await expect(parseContents(`title\n${'a\n'.repeat(270_000)}`)).rejects.toMatchObject({ code: 'tooManyCards' });
});
