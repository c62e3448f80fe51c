import { MAX_EVENT_SNAPSHOT_COUNT, MAX_SNAPSHOT_TOTAL_BYTES } from '@/config/backup';
import { MIGRATIONS } from '@/db/migrations';
import { listDates } from '@/lib/dates/localDate';
import { initializeApp, stopApp } from '@/services/app/initializeApp';
import { restoreSnapshot } from '@/services/backup/importBackup';
import { createSnapshot, listSnapshots } from '@/services/backup/snapshots';
import { DAILY_SNAPSHOT_DELAY_MS } from '@/services/backup/startDailySnapshots';
import { updateSettings } from '@/services/settings/updateSettings';
import { createDatabaseFile } from '@/test/db/createDatabaseFile';
import { buildLinkedRows } from '@/test/support/backupBuilders';
import { startTestApp } from '@/test/support/startTestApp';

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

describe('daily snapshots', () => {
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

test('a database without cards gets no snapshot', async () => {
	const emptyApp = await startTestApp();
	await createSnapshot(emptyApp.context, 'import');
	expect(await listSnapshots(emptyApp.fakes)).toEqual([]);
});

test('many imports do not evict a daily snapshot', async () => {
	await takeSnapshot('daily');
	for (let index = 0; index < MAX_EVENT_SNAPSHOT_COUNT + 2; index++) await takeSnapshot();
	expect(await listSnapshotFields('reason')).toEqual([...Array(MAX_EVENT_SNAPSHOT_COUNT).fill('import'), 'daily']);
});

test('a new snapshot is kept after the clock is set back', async () => {
	for (let index = 0; index < MAX_EVENT_SNAPSHOT_COUNT; index++) await takeSnapshot();
	await app.setClock('2026-01-01T09:00');
	await takeSnapshot();
	expect(await listSnapshotFields('localDate')).toContain('2026-01-01');
});

test('snapshots from a clock that was ahead rotate out before later ones', async () => {
	await app.setClock('2027-01-19T09:00');
	for (let index = 0; index < MAX_EVENT_SNAPSHOT_COUNT; index++) await takeSnapshot();
	await app.setClock('2027-01-13T09:00');
	for (let index = 0; index < MAX_EVENT_SNAPSHOT_COUNT; index++) await takeSnapshot();
	expect(await listSnapshotFields('localDate')).toEqual(Array(MAX_EVENT_SNAPSHOT_COUNT).fill('2027-01-13'));
});

describe('the size limit', () => {
	function setSnapshotSize(fractionOfLimit) {
		app.fakes.snapshotStorage.getFileSize = async () => fractionOfLimit * MAX_SNAPSHOT_TOTAL_BYTES;
	}

	test('removes the oldest snapshots', async () => {
		setSnapshotSize(0.3);
		for (const reason of ['migration', 'daily', 'import', 'restore']) await takeSnapshot(reason);
		expect(await listSnapshotFields('reason')).toEqual(['restore', 'import', 'daily']);
	});

	test('leaves two of any size', async () => {
		setSnapshotSize(2);
		for (const reason of ['daily', 'import', 'restore']) await takeSnapshot(reason);
		expect(await listSnapshotFields('reason')).toEqual(['restore', 'import']);
	});

	test('keeps a recent snapshot from a clock jump', async () => {
		setSnapshotSize(0.5);
		for (const reason of ['clock', 'import', 'daily']) await takeSnapshot(reason);
		expect(await listSnapshotFields('reason')).toEqual(['daily', 'clock']);
	});
});

describe('a snapshot of release 1.0.0', () => {
	const fileName = `${Date.parse('2028-01-10T14:00:00.000Z')}_2028-01-10_daily_3.db`;
	beforeEach(async () => app.fakes.snapshotStorage.writeFile(fileName, await createDatabaseFile(buildLinkedRows(), 2)));

	test('is listed after those made since, whatever its date', async () => {
		await takeSnapshot();
		expect(await listSnapshots(app.fakes)).toMatchObject([{ reason: 'import' }, { fileName, cardCount: 3 }]);
	});

	test('restores', async () => {
		await app.addCard({ title: 'Later' });
		await restoreSnapshot(app.context, (await listSnapshots(app.fakes))[0]);
		expect((await app.readRows()).cards.map(card => card.id)).toEqual(['invoice', 'rent', 'review']);
	});
});

describe('with a newer schema', () => {
	const addMigration = () => MIGRATIONS.push('ALTER TABLE cards ADD COLUMN color TEXT');
	afterEach(() => MIGRATIONS.pop());

	test('a snapshot is taken before the migration', async () => {
		addMigration();
		await app.relaunch();
		expect(await listSnapshotFields('reason')).toEqual(['migration']);
	});

	test('a failed migration leaves no snapshot', async () => {
		await stopApp(app.context);
		MIGRATIONS.push('NOT SQL');
		await expect(initializeApp(app.fakes)).rejects.toThrow('syntax error');
		expect(await listSnapshots(app.fakes)).toEqual([]);
	});

	test('a snapshot of the earlier schema restores', async () => {
		const expected = await app.readRows();
		addMigration();
		await app.relaunch();
		await app.addCard({ title: 'Later' });
		await restoreSnapshot(app.context, (await listSnapshots(app.fakes))[0]);
		expect(await app.readRows()).toEqual(expected);
	});
});

describe('restoring', () => {
	test('restores the rows', async () => {
		const [expected, snapshot] = [await app.readRows(), await takeSnapshot()];
		await app.addCard({ title: 'Later' });
		await restoreSnapshot(app.context, snapshot);
		expect(await app.readRows()).toEqual(expected);
	});

	test('restores the settings', async () => {
		const snapshot = await takeSnapshot();
		await updateSettings(app.context, { dealSize: 9 });
		await restoreSnapshot(app.context, snapshot);
		expect(app.state.tables.settings.dealSize).toBe(3);
	});

	test('first takes a snapshot of the current data', async () => {
		const snapshot = await takeSnapshot();
		await app.addCard({ title: 'Later' });
		await restoreSnapshot(app.context, snapshot);
		expect(await listSnapshots(app.fakes)).toContainEqual(expect.objectContaining({ reason: 'restore', cardCount: 4 }));
	});

	test('works for the oldest snapshot at the retention limit', async () => {
		const oldestSnapshot = await takeSnapshot();
		await app.addCard({ title: 'Later' });
		for (let index = 1; index < MAX_EVENT_SNAPSHOT_COUNT; index++) await takeSnapshot();
		await restoreSnapshot(app.context, oldestSnapshot);
		expect((await app.readRows()).cards).toHaveLength(3);
	});

	test('a failure leaves the snapshots as they were', async () => {
		for (let index = 0; index < MAX_EVENT_SNAPSHOT_COUNT; index++) await takeSnapshot();
		const expected = await listSnapshots(app.fakes);
		app.fakes.databaseFaults.isNextWriteFailing = true;
		await expect(restoreSnapshot(app.context, expected.at(-1))).rejects.toThrow('disk is full');
		expect(await listSnapshots(app.fakes)).toEqual(expected);
	});

	test.each([0, 50, 9000])('a snapshot truncated to %i bytes changes nothing', async length => {
		const [expected, snapshot] = [await app.readRows(), await takeSnapshot()];
		const { files } = app.fakes.snapshotStorage;
		files.set(snapshot.fileName, files.get(snapshot.fileName).slice(0, length));
		await expect(restoreSnapshot(app.context, snapshot)).rejects.toThrow();
		expect(await app.readRows()).toEqual(expected);
	});
});
