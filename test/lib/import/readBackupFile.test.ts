import { serializeBackup } from '@/lib/backup/serializeBackup';
import { readBackupFile } from '@/lib/import/readBackupFile';
import { createImportFile } from '@/test/fakes/import/FakeFilePicker';
import { buildBackup, buildLinkedRows } from '@/test/support/backupBuilders';
import { createDataset } from '@/test/support/createDataset';

const backup = buildBackup(buildLinkedRows());
const text = serializeBackup(backup);
const readText = contents => readBackupFile(createImportFile('backup.json', contents));

describe('a backup of several chunks', () => {
	const largeBackup = buildBackup(createDataset({ openCount: 100, completedCount: 900, ruleCount: 5 }));
	const largeText = serializeBackup(largeBackup);

	test.each([
		['as it was written', largeText],
		['on one line', JSON.stringify(JSON.parse(largeText))],
		['indented, with CRLF', JSON.stringify(JSON.parse(largeText), null, 4).replaceAll('\n', '\r\n')],
		['with sorted members', JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(largeText)).sort()))],
	])('is read %s', async (_description, contents) => {
		expect(await readText(contents)).toEqual(largeBackup);
	});
});

test('a chunk may end at any byte of a backup', async () => {
	const chunkByteCount = 256 * 1024;
	const rowsStart = text.indexOf('"cards"');
	for (let offset = rowsStart; offset < text.length; offset += 13) {
		const padding = ' '.repeat(chunkByteCount - offset);
		expect(await readText(text.slice(0, rowsStart) + padding + text.slice(rowsStart))).toEqual(backup);
	}
});

test('a backup truncated at any length is rejected as invalid JSON', async () => {
	for (let length = 1; length < text.trimEnd().length; length += 7) {
		await expect(readText(text.slice(0, length))).rejects.toMatchObject({ code: 'invalidJson' });
	}
});

test('a backup truncated after its last table is rejected', async () => {
	await expect(readText(text.slice(0, text.lastIndexOf('}')))).rejects.toMatchObject({ code: 'invalidJson' });
});

test('a deeply nested field is rejected with its path', async () => {
	const nestedArrays = '['.repeat(100_000) + ']'.repeat(100_000);
	const reading = readText(text.replace('"notes":', `"notes":${nestedArrays},"other":`));
	await expect(reading).rejects.toMatchObject({ code: 'invalidBackupField', column: 'cards[0].notes' });
});

test('a CSV file is rejected as not a backup', async () => {
	await expect(readText('title\nCall')).rejects.toMatchObject({ code: 'notBackup' });
});

test('the fields of version 2 survive a backup', async () => {
	const [card, ...otherCards] = backup.cards;
	const cardFields = {
		reminderOffsets: [0, 1440],
		repeatsReminder: true,
		ignoresClosingTime: true,
		extraReminderAt: '2027-01-13T15:00:00.000Z',
		pinnedDate: '2027-01-14',
		doneUtcOffsetMin: 345,
		customizedFields: ['notes'],
	};
	const ruleFields = {
		effectiveDate: '2027-01-13',
		pausedUntil: '2027-04-01',
		leadDays: 7,
		usesHolidayCalendar: true,
		holidays: { '2027-02-08': 'restDay' },
	};
	const settingsFields = {
		dayStartTime: '04:00',
		dailyHandNotificationTime: '07:30',
		tagSchedules: [{ tag: 'work', weekdays: [1, 5] }],
	};
	const expected = {
		...backup,
		cards: [{ ...card, ...cardFields }, ...otherCards],
		rules: backup.rules.map(rule => ({ ...rule, ...ruleFields })),
		settings: { ...backup.settings, ...settingsFields },
	};
	expect(await readText(serializeBackup(expected))).toEqual(expected);
});
