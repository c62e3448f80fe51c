import { MAX_DAILY_SNAPSHOT_COUNT } from '@/config/backup';
import { buildRule } from '@/lib/recurrence/fillPatternDefaults';
import { restoreSnapshot } from '@/services/backup/restoreSnapshot';
import { createSnapshot, listSnapshots } from '@/services/backup/snapshots';
import { purgeCard } from '@/services/cards/purgeCards';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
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
	])('%s, a restore point brings back everything that expired', async (_, jumpAhead) => {
		const expected = await app.readRows();
		await jumpAhead();
		await app.relaunch(CORRECT_TIME);
		await restoreSnapshot(app.context, (await listSnapshots(app.fakes))[0]);
		expect(await app.readRows()).toEqual(expected);
	});

	test('the restore point outlives the daily rotation', async () => {
		await app.relaunch(YEAR_AHEAD);
		for (let index = 0; index <= MAX_DAILY_SNAPSHOT_COUNT; index++) await createSnapshot(app.context, 'daily');
		expect(await listSnapshotReasons()).toContain('clock');
	});

	test('a second launch takes no further restore point', async () => {
		await app.relaunch(YEAR_AHEAD);
		await app.relaunch();
		expect(await listSnapshotReasons()).toEqual(['clock']);
	});

	test('the jump is recognised without the flags', async () => {
		app.fakes.flagStorage.flags.clear();
		await app.relaunch(YEAR_AHEAD);
		expect(await listSnapshotReasons()).toEqual(['clock']);
	});

	test.each(['Burned', 'daily_2027-01-13'])('%s does not expire while the restore point fails', async cardId => {
		app.fakes.snapshotStorage.isWriteFailing = true;
		await app.relaunch(YEAR_AHEAD);
		expect((await app.readRows()).cards.map(card => card.id)).toContain(cardId);
	});

	test('the correction removes the hand of that year', async () => {
		await app.relaunch(YEAR_AHEAD);
		await app.relaunch(CORRECT_TIME);
		expect((await app.readRows()).hands.map(hand => hand.date)).toEqual(['2027-01-13']);
	});

	test('the correction leaves no card dealt for that year', async () => {
		await app.relaunch(YEAR_AHEAD);
		await app.relaunch(CORRECT_TIME);
		expect((await app.readRows()).cards.filter(card => card.lastDealtDate > '2027-01-13')).toEqual([]);
	});

	test('the correction points to the restore points', async () => {
		await app.setClock(YEAR_AHEAD);
		await app.setClock(CORRECT_TIME);
		expect(app.state.toast.message).toMatch(/Restore points/);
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

test('a week without use is no jump', async () => {
	await app.relaunch('2027-01-20T09:00');
	expect(await listSnapshotReasons()).toEqual([]);
});

test('a jump after which nothing can expire takes no restore point', async () => {
	app = await startTestApp({ rows: { cards: [buildTestCard('Report')] } });
	await app.relaunch(YEAR_AHEAD);
	expect(await listSnapshotReasons()).toEqual([]);
});

test('a jump after which only an occurrence lapses takes one', async () => {
	await purgeCard(app.context, 'Burned');
	await app.relaunch(YEAR_AHEAD);
	expect(await listSnapshotReasons()).toEqual(['clock']);
});
