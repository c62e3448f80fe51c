import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { listOpenCards } from '@/lib/deck/listOpenCards';
import { mergeBackup, replaceWithBackup, restoreSnapshot } from '@/services/backup/importBackup';
import { listSnapshots } from '@/services/backup/snapshots';
import { listDeletedCards, restoreCard } from '@/services/cards/softDeleteCard';
import { FakeClock } from '@/test/fakes/core/FakeClock';
import { FakeDatabaseProvider } from '@/test/fakes/core/FakeDatabaseProvider';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { parseContents, validateAsBackup } from '@/test/support/importFiles';
import { startTestApp, TestApp } from '@/test/support/startTestApp';

import { readVisibleState } from './readVisibleState';

const NOW = '2027-01-13T09:20';

function readFixture(fileName) {
	return readFileSync(path.join(__dirname, '../../fixtures/released', fileName));
}

const databaseBytes = new Uint8Array(gunzipSync(readFixture('database-2.db.gz')));
const { deck: releasedDeck, ...releasedScreens } = JSON.parse(readFixture('visible.json').toString());

function readBackup() {
	return parseContents(readFixture('backup-1.json').toString());
}

function openDatabase() {
	const fakes = createFakeAdapters(new FakeDatabaseProvider(databaseBytes), new FakeClock(new Date(NOW)));
	return new TestApp(fakes).launch();
}

async function restoreReleasedSnapshot() {
	const app = await startTestApp({ now: NOW });
	app.fakes.snapshotStorage.files.set('1799850000000_2027-01-13_daily_30.db', databaseBytes);
	await restoreSnapshot(app.context, (await listSnapshots(app.fakes))[0]);
	return app;
}

async function importBackup() {
	const app = await startTestApp({ now: NOW });
	await replaceWithBackup(app.context, await readBackup());
	return app;
}

describe.each([
	['database version 2', openDatabase],
	['a snapshot of database version 2', restoreReleasedSnapshot],
	['backup version 1', importBackup],
])('%s', (_, openApp) => {
	test('shows the same hand, calendar, snoozed, done and burned cards', async () => {
		const { deck: _deck, deleted: _deleted, ...screens } = await readVisibleState(await openApp());
		expect({ ...screens, deleted: releasedScreens.deleted }).toEqual(releasedScreens);
	});

	test('shows every card that the Deck showed', async () => {
		expect((await readVisibleState(await openApp())).deck).toEqual(expect.arrayContaining(releasedDeck));
	});

	test('shows no further card in the Deck that has already arrived', async () => {
		const { deck } = await readVisibleState(await openApp());
		const addedDates = deck.filter(line => !releasedDeck.includes(line)).map(line => line.split(' | ')[1]);
		expect(addedDates.filter(date => date <= '2027-01-13')).toEqual([]);
	});

	test('keeps the burned cards, with each part of a burned series', async () => {
		const { deleted } = await readVisibleState(await openApp());
		expect(deleted).toEqual([...releasedScreens.deleted, 'Book club | 2026-12-31 | New room'].sort());
	});

	test('keeps the settings', async () => {
		const { settings } = (await openApp()).state.tables;
		expect(settings).toMatchObject({ dealSize: 4, closingTime: '21:00', budgetMin: 240, dayStartTime: '00:00' });
	});

	test('gives rows that a backup can hold', async () => {
		const rows = await (await openApp()).readRows();
		expect(() => validateAsBackup(rows)).not.toThrow();
	});

	test('keeps the moved and edited occurrences a year later', async () => {
		const app = await openApp();
		await app.relaunch('2028-01-13T09:00');
		const pianoDates = app.select(listOpenCards).flatMap(card => (card.title === 'Piano' ? [card.plannedDate] : []));
		expect(pianoDates).toEqual(expect.arrayContaining(['2027-01-24', '2027-01-30']));
	});

	test('can restore a part of a burned series', async () => {
		const app = await openApp();
		const template = (await listDeletedCards(app.context)).find(card => card.notes === 'New room');
		await restoreCard(app.context, template.id);
		expect((await readVisibleState(app)).deck).toContain('Book club | 2027-01-21 | New room');
	});
});

test('merging the backup into the upgraded database changes nothing', async () => {
	const app = await openDatabase();
	const expectedRows = await app.readRows();
	await mergeBackup(app.context, await readBackup());
	expect(await app.readRows()).toEqual(expectedRows);
});
