import { listDates } from '@/lib/dates/localDate';
import { readBackupFile } from '@/lib/import/readBackupFile';
import {
	BACKUP_RENEWAL_INTERVAL_MS,
	chooseBackupDirectory,
	runAutomaticBackup,
	turnOffAutomaticBackup,
} from '@/services/backup/automaticBackup';
import { selectBackupNotice } from '@/services/backup/backupNotice';
import { deleteAllData } from '@/services/backup/deleteAllData';
import { DAILY_SNAPSHOT_DELAY_MS } from '@/services/backup/startDailySnapshots';
import { createImportFile } from '@/test/fakes/import/FakeFilePicker';
import { buildLinkedRows } from '@/test/support/backupBuilders';
import { startTestApp } from '@/test/support/startTestApp';

let app;
let storage;

beforeEach(async () => {
	jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
	app = await startTestApp({ rows: buildLinkedRows() });
	storage = app.fakes.externalStorage;
});

afterEach(() => jest.useRealTimers());

async function openAppAt(now) {
	await app.relaunch(now);
	await jest.advanceTimersByTimeAsync(DAILY_SNAPSHOT_DELAY_MS);
	await app.waitUntilIdle();
}

async function leaveApp() {
	app.fakes.lifecycle.setForeground(false);
	await app.waitUntilIdle();
}

function listFileNames() {
	return [...storage.files.keys()];
}

function readLastBackup() {
	return readBackupFile(createImportFile('backup.json', [...storage.files.values()].at(-1)));
}

test('nothing is written until a directory is chosen', async () => {
	await openAppAt('2027-01-14T09:00');
	await leaveApp();
	expect(listFileNames()).toEqual([]);
});

test('a cancelled picker leaves it off', async () => {
	storage.isCancelling = true;
	await chooseBackupDirectory(app.context);
	await openAppAt('2027-01-14T09:00');
	expect(listFileNames()).toEqual([]);
});

describe('with a directory', () => {
	const FIRST_FILE_NAME = 'handful-2027-01-13-090000-backup.json';
	beforeEach(() => chooseBackupDirectory(app.context));

	test('the first backup is written at once and holds everything', async () => {
		expect(await readLastBackup()).toMatchObject(await app.readRows());
	});

	test('the last 7 days are kept', async () => {
		for (const date of listDates('2027-01-14', '2027-01-21')) await openAppAt(`${date}T09:00`);
		expect(listFileNames()).toEqual(
			listDates('2027-01-15', '2027-01-21').map(date => `handful-${date}-090000-backup.json`),
		);
	});

	test('files that this installation did not write are never deleted', async () => {
		storage.files.set('handful-2026-01-01-090000-backup.json', new Uint8Array());
		for (const date of listDates('2027-01-14', '2027-01-21')) await openAppAt(`${date}T09:00`);
		expect(listFileNames()).toContain('handful-2026-01-01-090000-backup.json');
	});

	test('a day without changes writes nothing', async () => {
		// After closing time no hand is dealt.
		await openAppAt('2027-01-14T23:00');
		expect(listFileNames()).toEqual([FIRST_FILE_NAME]);
	});

	test('leaving the app an hour later replaces the day’s file', async () => {
		app.fakes.clock.advance(BACKUP_RENEWAL_INTERVAL_MS);
		await app.addCard({ title: 'Later' });
		await leaveApp();
		expect(listFileNames()).toEqual(['handful-2027-01-13-100000-backup.json']);
	});

	test('a change that was too soon for another backup is in the next day’s', async () => {
		await app.addCard({ title: 'Later' });
		await leaveApp();
		app.fakes.lifecycle.setForeground(true);
		await openAppAt('2027-01-14T23:00');
		expect((await readLastBackup()).cards).toHaveLength(4);
	});

	test.each(['isDirectoryMissing', 'isFull'])('%s leads to a notice and keeps the earlier file', async fault => {
		storage[fault] = true;
		await openAppAt('2027-01-14T09:00');
		expect([selectBackupNotice(app.state), listFileNames()]).toEqual(['failing', [FIRST_FILE_NAME]]);
	});

	test('the notice ends with the next backup that succeeds', async () => {
		storage.isFull = true;
		await runAutomaticBackup(app.context);
		storage.isFull = false;
		await openAppAt('2027-01-13T12:00');
		expect(selectBackupNotice(app.state)).toBeNull();
	});

	test.each([turnOffAutomaticBackup, deleteAllData])('%p ends it and leaves the files', async endBackups => {
		await endBackups(app.context);
		await app.addCard({ title: 'Later' });
		await openAppAt('2027-01-14T09:00');
		expect(listFileNames()).toEqual([FIRST_FILE_NAME]);
	});
});
