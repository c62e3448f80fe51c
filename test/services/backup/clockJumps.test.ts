import { MAX_DAILY_SNAPSHOT_COUNT } from '@/config/backup';
import { buildRule } from '@/lib/recurrence/fillPatternDefaults';
import { replaceWithBackup, restoreSnapshot } from '@/services/backup/importBackup';
import { createSnapshot, listSnapshots } from '@/services/backup/snapshots';
import { completeCard } from '@/services/cards/completeCard';
import { purgeCard } from '@/services/cards/purgeCards';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { updateCard } from '@/services/cards/updateCard';
import { buildBackup } from '@/test/support/backupBuilders';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const YEAR_AHEAD = '2028-01-13T09:00';
const YEAR_BEHIND = '2026-01-13T09:00';
const CORRECT_TIME = '2027-01-13T10:00';

let app;

beforeEach(async () => {
	const cards = [
		buildTestCard('Burned', { status: 'burned', burnedAt: '2027-01-10T12:00:00.000Z' }),
		buildTestCard('Report'),
		buildTestCard('Stretch', { ruleId: 'daily', plannedDate: '2027-01-13' }),
	];
	const rules = [buildRule('daily', { freq: 'daily', startDate: '2027-01-13' }, '2027-01-13T12:00:00.000Z')];
	app = await startTestApp({ rows: { cards, rules } });
});

async function listSnapshotReasons() {
	return (await listSnapshots(app.fakes)).map(snapshot => snapshot.reason);
}

describe('with the clock a year ahead', () => {
	test.each([
		['at a launch', () => app.relaunch(YEAR_AHEAD)],
		['while the app runs', () => app.setClock(YEAR_AHEAD)],
	])('%s, a snapshot restores everything that expired', async (_, jumpAhead) => {
		const expected = await app.readRows();
		await jumpAhead();
		await app.relaunch(CORRECT_TIME);
		await restoreSnapshot(app.context, (await listSnapshots(app.fakes))[0]);
		expect(await app.readRows()).toEqual(expected);
	});

	test('the snapshot is kept by the daily rotation', async () => {
		await app.relaunch(YEAR_AHEAD);
		for (let index = 0; index <= MAX_DAILY_SNAPSHOT_COUNT; index++) await createSnapshot(app.context, 'daily');
		expect(await listSnapshotReasons()).toContain('clock');
	});

	test('a second launch takes no further snapshot', async () => {
		await app.relaunch(YEAR_AHEAD);
		await app.relaunch();
		expect(await listSnapshotReasons()).toEqual(['clock']);
	});

	test('the jump is recognised without the flags', async () => {
		app.fakes.flagStorage.flags.clear();
		await app.relaunch(YEAR_AHEAD);
		expect(await listSnapshotReasons()).toEqual(['clock']);
	});

	test.each(['Burned', 'daily_2027-01-13'])('%s does not expire while the snapshot fails', async cardId => {
		app.fakes.snapshotStorage.isWriteFailing = true;
		await app.relaunch(YEAR_AHEAD);
		expect((await app.readRows()).cards.map(card => card.id)).toContain(cardId);
	});

	test.each([
		['between launches', now => app.relaunch(now)],
		['while the app runs', now => app.setClock(now)],
	])('a correction %s leaves every row as it was', async (_, setClock) => {
		const expected = await app.readRows();
		await setClock(YEAR_AHEAD);
		await setClock(CORRECT_TIME);
		expect(await app.readRows()).toEqual(expected);
	});

	test('the correction restores a burned series with its history', async () => {
		await completeCard(app.context, 'daily_2027-01-13');
		await softDeleteCard(app.context, 'daily_2027-01-14', 'series');
		const expected = await app.readRows();
		await app.relaunch(YEAR_AHEAD);
		await app.relaunch(CORRECT_TIME);
		expect(await app.readRows()).toEqual(expected);
	});

	test('the correction schedules the same reminders again', async () => {
		await updateCard(app.context, 'Report', { plannedDate: '2027-01-14', plannedTime: '15:00' });
		await app.waitUntilIdle();
		const expected = app.fakes.notifier.pending;
		await app.relaunch(YEAR_AHEAD);
		await app.relaunch(CORRECT_TIME);
		expect(app.fakes.notifier.pending).toEqual(expected);
	});

	test('the correction keeps what the user changed meanwhile', async () => {
		await app.relaunch(YEAR_AHEAD);
		await updateCard(app.context, 'Report', { title: 'Annual report' });
		await app.relaunch(CORRECT_TIME);
		expect((await app.getCard('Report')).title).toBe('Annual report');
	});

	test('a card burned meanwhile counts its 90 days from the correct date', async () => {
		await app.relaunch(YEAR_AHEAD);
		await softDeleteCard(app.context, 'Report');
		await app.relaunch(CORRECT_TIME);
		expect((await app.getCard('Report')).burnedAt).toMatch(/^2027-01-13/);
	});

	test('the correction restores nothing into a deck that was replaced meanwhile', async () => {
		await app.relaunch(YEAR_AHEAD);
		await replaceWithBackup(app.context, buildBackup({ cards: [buildTestCard('Other')] }));
		await app.relaunch(CORRECT_TIME);
		expect((await app.readRows()).cards.map(card => card.id)).toEqual(['Other']);
	});

	test('a damaged snapshot is not taken for a damaged deck', async () => {
		await app.relaunch(YEAR_AHEAD);
		for (const bytes of app.fakes.snapshotStorage.files.values()) bytes.fill(0, 4096);
		await app.relaunch(CORRECT_TIME);
		expect(app.state.databaseFailure).toBeNull();
	});
});

describe('with the clock a year behind', () => {
	beforeEach(async () => {
		await app.relaunch(YEAR_BEHIND);
		await softDeleteCard(app.context, 'Report');
		await app.relaunch(CORRECT_TIME);
	});

	test('a card burned meanwhile survives the correction', async () => {
		expect((await app.getCard('Report')).status).toBe('burned');
	});

	test('that card still expires after its 90 days', async () => {
		await app.relaunch('2027-04-14T10:00');
		expect(await app.getCard('Report')).toBeUndefined();
	});

	test('the real hand stays', async () => {
		expect((await app.readRows()).hands).toContainEqual(
			expect.objectContaining({ date: '2027-01-13', dealtAt: new Date('2027-01-13T09:00').toISOString() }),
		);
	});
});

test('a clock set back long after an absence is no correction, and keeps the hands since', async () => {
	for (const day of ['01-25', '02-01', '02-08', '02-15', '02-22']) await app.relaunch(`2027-${day}T09:00`);
	await app.relaunch('2027-01-26T09:00');
	expect((await app.readRows()).hands.map(hand => hand.date)).toContain('2027-02-22');
});

test('a week without use is no jump', async () => {
	await app.relaunch('2027-01-20T09:00');
	expect(await listSnapshotReasons()).toEqual([]);
});

test('a jump after which nothing can expire takes no snapshot', async () => {
	app = await startTestApp({ rows: { cards: [buildTestCard('Report')] } });
	await app.relaunch(YEAR_AHEAD);
	expect(await listSnapshotReasons()).toEqual([]);
});

test('a jump after which only an occurrence lapses takes one', async () => {
	await purgeCard(app.context, 'Burned');
	await app.relaunch(YEAR_AHEAD);
	expect(await listSnapshotReasons()).toEqual(['clock']);
});
