import { MIGRATIONS } from '@/db/migrations';
import { MAX_EVENT_SNAPSHOT_COUNT } from '@/lib/backup/snapshotFiles';
import { listDates } from '@/lib/dates/localDate';
import { stopApp } from '@/services/app/initializeApp';
import { recoverDatabase, restoreSnapshot } from '@/services/backup/restoreSnapshot';
import { createSnapshot, listSnapshots } from '@/services/backup/snapshots';
import { DAILY_SNAPSHOT_DELAY_MS } from '@/services/backup/startDailySnapshots';
import { updateSettings } from '@/services/settings/updateSettings';
import { FakeDatabaseProvider } from '@/test/fakes/core/FakeDatabaseProvider';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { buildLinkedRows } from '@/test/support/backupBuilders';
import { startTestApp, TestApp } from '@/test/support/startTestApp';

let app;

beforeEach(async () => {
	jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
	app = await startTestApp({ rows: buildLinkedRows() });
});

afterEach(() => jest.useRealTimers());

async function advancePastDailyDelay() {
	await jest.advanceTimersByTimeAsync(DAILY_SNAPSHOT_DELAY_MS);
	await app.waitUntilIdle();
}

async function takeSnapshot(reason = 'import') {
	app.fakes.clock.advance(1000);
	await createSnapshot(app.context, reason);
	return (await listSnapshots(app.fakes))[0];
}

async function listSnapshotFields(field) {
	return (await listSnapshots(app.fakes)).map(snapshot => snapshot[field]);
}

describe('daily restore points', () => {
	test('the launch does not wait for one', async () => {
		expect(await listSnapshots(app.fakes)).toEqual([]);
	});

	test('one is taken shortly after the launch', async () => {
		await advancePastDailyDelay();
		expect(await listSnapshots(app.fakes)).toMatchObject([{ reason: 'daily', localDate: '2027-01-13', cardCount: 3 }]);
	});

	test('a second launch on the same date takes none', async () => {
		await advancePastDailyDelay();
		await app.relaunch('2027-01-13T18:00');
		await advancePastDailyDelay();
		expect(await listSnapshots(app.fakes)).toHaveLength(1);
	});

	test('none is taken in the background', async () => {
		app.fakes.lifecycle.setForeground(false);
		await advancePastDailyDelay();
		expect(await listSnapshots(app.fakes)).toEqual([]);
	});

	test('the last 7 days of use are kept, however long ago they were', async () => {
		for (const date of [...listDates('2027-01-13', '2027-01-20'), '2027-06-01']) {
			await app.setClock(`${date}T10:00`);
			await advancePastDailyDelay();
		}
		expect(await listSnapshotFields('localDate')).toEqual([
			'2027-06-01',
			...listDates('2027-01-15', '2027-01-20').reverse(),
		]);
	});

	test('a failure is reported', async () => {
		app.fakes.snapshotStorage.isWriteFailing = true;
		await advancePastDailyDelay();
		expect(app.state.toast).toMatchObject({ tone: 'error', message: expect.stringContaining('restore point') });
	});
});

test('a database without cards gets no restore point', async () => {
	const emptyApp = await startTestApp();
	await createSnapshot(emptyApp.context, 'import');
	expect(await listSnapshots(emptyApp.fakes)).toEqual([]);
});

test('many imports do not push out a daily restore point', async () => {
	await takeSnapshot('daily');
	for (let index = 0; index < MAX_EVENT_SNAPSHOT_COUNT + 2; index++) await takeSnapshot();
	expect(await listSnapshotFields('reason')).toEqual([...Array(MAX_EVENT_SNAPSHOT_COUNT).fill('import'), 'daily']);
});

test('a new restore point is kept after the clock is set back', async () => {
	for (let index = 0; index < MAX_EVENT_SNAPSHOT_COUNT; index++) await takeSnapshot();
	await app.setClock('2026-01-01T09:00');
	await takeSnapshot();
	expect(await listSnapshotFields('localDate')).toContain('2026-01-01');
});

describe('with a newer schema', () => {
	const addMigration = () => MIGRATIONS.push('ALTER TABLE cards ADD COLUMN color TEXT');
	afterEach(() => MIGRATIONS.pop());

	test('a restore point is taken before the migration', async () => {
		addMigration();
		await app.relaunch();
		expect(await listSnapshotFields('reason')).toEqual(['migration']);
	});

	test('a restore point of the earlier schema restores', async () => {
		const expected = await app.readRows();
		addMigration();
		await app.relaunch();
		await app.addCard({ title: 'Later' });
		await restoreSnapshot(app.context, (await listSnapshots(app.fakes))[0]);
		expect(await app.readRows()).toEqual(expected);
	});
});

describe('restoring', () => {
	test('brings back the rows', async () => {
		const [expected, snapshot] = [await app.readRows(), await takeSnapshot()];
		await app.addCard({ title: 'Later' });
		await restoreSnapshot(app.context, snapshot);
		expect(await app.readRows()).toEqual(expected);
	});

	test('brings back the settings', async () => {
		const snapshot = await takeSnapshot();
		await updateSettings(app.context, { dealSize: 9 });
		await restoreSnapshot(app.context, snapshot);
		expect(app.state.tables.settings.dealSize).toBe(3);
	});

	test('first takes a restore point of the current data', async () => {
		const snapshot = await takeSnapshot();
		await app.addCard({ title: 'Later' });
		await restoreSnapshot(app.context, snapshot);
		expect(await listSnapshots(app.fakes)).toContainEqual(expect.objectContaining({ reason: 'restore', cardCount: 4 }));
	});

	test('works for the oldest restore point at the retention limit', async () => {
		const oldestSnapshot = await takeSnapshot();
		await app.addCard({ title: 'Later' });
		for (let index = 1; index < MAX_EVENT_SNAPSHOT_COUNT; index++) await takeSnapshot();
		await restoreSnapshot(app.context, oldestSnapshot);
		expect((await app.readRows()).cards).toHaveLength(3);
	});

	test.each([0, 50, 9000])('a restore point truncated to %i bytes changes nothing', async length => {
		const [expected, snapshot] = [await app.readRows(), await takeSnapshot()];
		const { files } = app.fakes.snapshotStorage;
		files.set(snapshot.fileName, files.get(snapshot.fileName).slice(0, length));
		await expect(restoreSnapshot(app.context, snapshot)).rejects.toThrow();
		expect(await app.readRows()).toEqual(expected);
	});
});

describe('when the database does not open', () => {
	async function recoverAndLaunch(snapshot) {
		await stopApp(app.context);
		app.fakes.databaseFaults.isOpenFailing = true;
		await recoverDatabase(app.fakes, snapshot);
		const { bytes } = app.fakes.snapshotStorage.replacement;
		return new TestApp(createFakeAdapters(new FakeDatabaseProvider(bytes), app.fakes.clock)).launch();
	}

	test('a restore point becomes the database', async () => {
		const expected = await app.readRows();
		const recoveredApp = await recoverAndLaunch(await takeSnapshot());
		expect(await recoveredApp.readRows()).toEqual(expected);
	});

	test('the user can start with an empty database', async () => {
		const recoveredApp = await recoverAndLaunch(null);
		expect((await recoveredApp.readRows()).cards).toEqual([]);
	});

	test('a damaged restore point does not replace the database file', async () => {
		const snapshot = await takeSnapshot();
		app.fakes.snapshotStorage.files.get(snapshot.fileName).fill(255, 0, 200);
		await expect(recoverDatabase(app.fakes, snapshot)).rejects.toThrow('not a database');
		expect(app.fakes.snapshotStorage.replacement).toBeNull();
	});
});
