import { LAST_BACKUP_FLAG } from '@/config/backup';
import { MAX_IMPORT_FILE_BYTES, MAX_NOTES_LENGTH } from '@/config/limits';
import { stepsTable } from '@/db/tables';
import { estimateBackupBytes } from '@/lib/import/checkCsvSize';
import { exportData } from '@/services/backup/exportData';
import { EXPORTERS } from '@/services/backup/exporters';
import { buildLinkedRows } from '@/test/support/backupBuilders';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp, TEST_NOW } from '@/test/support/startTestApp';

test.each([
	['json', 'handful-2027-01-13-backup.json', 'application/json'],
	['markdown', 'handful-2027-01-13-cards.md', 'text/markdown'],
	['csv', 'handful-2027-01-13-cards.csv', 'text/csv'],
	['ical', 'handful-2027-01-13-deadlines.ics', 'text/calendar'],
])('%s is shared as %s in UTF-8', async (format, name, mimeType) => {
	const app = await startTestApp({ rows: buildLinkedRows() });
	await exportData(app.context, EXPORTERS[format]);
	expect(app.fakes.fileSharer.sharedFiles).toMatchObject([{ name, mimeType }]);
	expect(new TextDecoder().decode(app.fakes.fileSharer.sharedFiles[0].bytes)).toContain('评审稿');
});

test('Markdown includes done cards that are not in the store', async () => {
	const app = await startTestApp({ rows: buildLinkedRows() });
	await exportData(app.context, EXPORTERS.markdown);
	expect(new TextDecoder().decode(app.fakes.fileSharer.sharedFiles[0].bytes)).toContain('- [x] Send the invoice');
});

test('a backup records its time', async () => {
	const app = await startTestApp();
	await exportData(app.context, EXPORTERS.json);
	expect(app.state.flags[LAST_BACKUP_FLAG]).toBe(new Date(TEST_NOW).toISOString());
});

test('another format does not count as a backup', async () => {
	const app = await startTestApp();
	await exportData(app.context, EXPORTERS.csv);
	expect(app.state.flags).not.toHaveProperty(LAST_BACKUP_FLAG);
});

test('a failed export does not count as a backup', async () => {
	const app = await startTestApp();
	app.fakes.fileSharer.isFailing = true;
	expect(await exportData(app.context, EXPORTERS.json)).toBe('failed');
	expect(app.state.flags).not.toHaveProperty(LAST_BACKUP_FLAG);
});

test('a cancelled share does not count as a backup', async () => {
	const app = await startTestApp();
	app.fakes.fileSharer.isCancelling = true;
	expect(await exportData(app.context, EXPORTERS.json)).toBe('cancelled');
	expect(app.state.flags).not.toHaveProperty(LAST_BACKUP_FLAG);
});

test('an iCal file without events is not shared', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('No deadline')] } });
	expect(await exportData(app.context, EXPORTERS.ical)).toBe('empty');
});

test('a backup that import would refuse for its size is not shared', async () => {
	// JSON writes a control character as six bytes.
	const notes = '\u0001'.repeat(MAX_NOTES_LENGTH);
	const cardCount = Math.ceil(MAX_IMPORT_FILE_BYTES / (6 * MAX_NOTES_LENGTH));
	const cards = Array.from({ length: cardCount }, (_, index) => buildTestCard(`Card ${index}`, { notes }));
	const app = await startTestApp({ rows: { cards } });
	expect(await exportData(app.context, EXPORTERS.json)).toBe('tooLarge');
});

test('a CSV file that import would refuse for its row count is not shared', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Card')] } });
	const stepCount = Math.ceil(MAX_IMPORT_FILE_BYTES / estimateBackupBytes(0, 0, 1));
	// Storing a million rows would take most of a minute.
	jest.spyOn(stepsTable, 'select').mockResolvedValueOnce(Array(stepCount).fill({ cardId: 'Other' }));
	expect(await exportData(app.context, EXPORTERS.csv)).toBe('tooLarge');
});
