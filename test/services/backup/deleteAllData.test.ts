import { DEFAULT_SETTINGS } from '@/config/defaults';
import { ONBOARDED_FLAG } from '@/config/onboarding';
import { readErrorLog, recordError } from '@/services/app/errorLog';
import { setFlag } from '@/services/app/flags';
import { stopApp } from '@/services/app/initializeApp';
import { TaskQueue } from '@/services/app/TaskQueue';
import { deleteAllData } from '@/services/backup/deleteAllData';
import { backupExporter, exportData } from '@/services/backup/exportData';
import { createSnapshot } from '@/services/backup/snapshots';
import { buildLinkedRows } from '@/test/support/backupBuilders';
import { buildRowSet } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

let app;

beforeEach(async () => {
	app = await startTestApp({ rows: buildLinkedRows(), settings: { dealSize: 7 } });
	await createSnapshot(app.context, 'daily');
	await exportData(app.context, backupExporter);
});

test('every row is deleted, leaving only an empty hand for today', async () => {
	await deleteAllData(app.context);
	expect(await app.readRows()).toEqual(buildRowSet({ hands: [expect.objectContaining({ cardIds: [] })] }));
});

test('the settings return to their defaults', async () => {
	await deleteAllData(app.context);
	expect(app.state.tables.settings).toEqual(DEFAULT_SETTINGS);
});

test('the snapshots and an archived database file are deleted', async () => {
	await app.fakes.snapshotStorage.writeFile('unreadable_1.db', new Uint8Array(1));
	await deleteAllData(app.context);
	expect(await app.fakes.snapshotStorage.listFileNames()).toEqual([]);
});

test('the temporary copy of the last export is deleted', async () => {
	await deleteAllData(app.context);
	expect(app.fakes.fileSharer.sharedFiles).toEqual([]);
});

test('only the onboarding flag remains', async () => {
	await setFlag(app.context, ONBOARDED_FLAG, 'true');
	await deleteAllData(app.context);
	expect(await app.fakes.flagStorage.readAll()).toEqual({ [ONBOARDED_FLAG]: 'true' });
});

test('deleted text does not remain in the database file', async () => {
	await deleteAllData(app.context);
	expect(Buffer.from(await app.context.database.serialize()).includes('Pay the rent')).toBe(false);
});

test('a failed write leaves the cards and the snapshots', async () => {
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await expect(deleteAllData(app.context)).rejects.toThrow('disk is full');
	expect((await app.readRows()).cards).toHaveLength(3);
	expect(app.fakes.snapshotStorage.files.size).toBe(1);
});

test('the error log is deleted', async () => {
	recordError(app.fakes, 'test', new Error());
	await deleteAllData(app.context);
	expect(await readErrorLog(app.fakes)).toEqual([]);
});

test('a truncated draft is deleted too', async () => {
	await app.fakes.flagStorage.write('quickAddDrafts', '{"current":{"text":"Call the cli');
	await deleteAllData(app.context);
	expect(await app.fakes.flagStorage.readAll()).toEqual({});
});

describe('after a kill', () => {
	/** Runs the deletion until it calls `method`, which never returns, and launches the app again. */
	async function killAppAtCall(target, method) {
		await new Promise(resolve => {
			jest.spyOn(target, method).mockImplementationOnce(() => new Promise(() => resolve(undefined)));
			void deleteAllData(app.context);
		});
		await stopApp({ ...app.context, databaseQueue: new TaskQueue(), backgroundTasks: new Set() });
		await app.launch();
	}

	test('that follows the commit, the next launch deletes the snapshots', async () => {
		await killAppAtCall(app.fakes.snapshotStorage, 'deleteFile');
		expect(await app.fakes.snapshotStorage.listFileNames()).toEqual([]);
	});

	test('that precedes the commit, the snapshots stay', async () => {
		await killAppAtCall(app.context.database, 'runTransaction');
		expect(await app.fakes.snapshotStorage.listFileNames()).toHaveLength(1);
	});
});
