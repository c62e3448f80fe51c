import { MAX_IMPORT_FILE_BYTES } from '@/config/limits';
import { parseImportFile } from '@/lib/import/parseImportFile';
import { buildRowSet, buildTestCard } from '@/test/support/builders';
import { parseLines, readImportFixture, serializeAsBackup, validateAsBackup } from '@/test/support/importFiles';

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
	const bytes = new TextEncoder().encode(readImportFixture(fileName));
	const listIds = async now => (await parseImportFile(bytes, new Date(now))).cards.map(card => card.id);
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

test.each([
	['an empty file', 'emptyFile', []],
	['a file of blank lines', 'emptyFile', [0x0a, 0x20, 0x0a]],
	['GBK text', 'notUtf8', [0x74, 0x0a, 0xc9, 0xe8, 0xbc, 0xc6]],
	['UTF-16 text', 'notUtf8', [0xff, 0xfe, 0x74, 0x00]],
	['a workbook', 'archiveFile', [0x50, 0x4b, 0x03, 0x04, 0x14]],
	['truncated JSON', 'invalidJson', [0x7b, 0x22, 0x66]],
])('rejects %s as %s', async (_description, code, bytes) => {
	await expect(parseImportFile(Uint8Array.from(bytes), new Date())).rejects.toMatchObject({ code });
});

test('rejects a file over the size limit', async () => {
	const bytes = new Uint8Array(MAX_IMPORT_FILE_BYTES + 1);
	await expect(parseImportFile(bytes, new Date())).rejects.toMatchObject({ code: 'fileTooLarge' });
});
