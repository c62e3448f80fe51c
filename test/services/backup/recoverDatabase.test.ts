import { checkDatabaseIntegrity, isDamageError } from '@/db/integrity';
import { readContents } from '@/db/rowSet';
import { parseBackupDocument } from '@/lib/backup/parseBackup';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { runQuery } from '@/services/actions/runQuery';
import { initializeApp } from '@/services/app/initializeApp';
import { pickBackupFile, readSalvageableContents, recoverDatabase } from '@/services/backup/recoverDatabase';
import { readSnapshot, createSnapshot, listSnapshots } from '@/services/backup/snapshots';
import { searchDoneCards } from '@/services/search/searchDoneCards';
import { createDatabaseFile } from '@/test/db/createDatabaseFile';
import { FakeClock } from '@/test/fakes/core/FakeClock';
import { FakeDatabaseProvider } from '@/test/fakes/core/FakeDatabaseProvider';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { buildBackup, buildDoneCard, buildLinkedRows } from '@/test/support/backupBuilders';
import { createDataset } from '@/test/support/createDataset';
import { startTestApp, TEST_NOW, TestApp } from '@/test/support/startTestApp';

const PAGE_SIZE = 4096;
/** A page holds about 15 of these cards. */
const MAX_CARDS_PER_PAGE = 20;

/** Has rows in every table, tables of several pages, and notes that end on an overflow page. */
function createRows() {
	const rows = createDataset({ openCount: 20, completedCount: 60, ruleCount: 3 });
	for (const [tableName, linkedRows] of Object.entries(buildLinkedRows())) rows[tableName].push(...linkedRows);
	rows.cards.push(buildDoneCard('diary', '2027-01-05', { notes: 'Swim a mile. '.repeat(900) }));
	return rows;
}

let intact;

beforeAll(async () => {
	const app = await startTestApp({ rows: createRows() });
	await createSnapshot(app.context, 'daily');
	const [[snapshotName, bytes]] = app.fakes.snapshotStorage.files;
	intact = { snapshotName, bytes, rows: await app.readRows() };
});

/** Returns a phone whose database file is `bytes`, and which has one snapshot from before the damage. */
function createPhone(bytes) {
	const fakes = createFakeAdapters(new FakeDatabaseProvider(bytes), new FakeClock(new Date(TEST_NOW)));
	fakes.snapshotStorage.files.set(intact.snapshotName, intact.bytes);
	return fakes;
}

function fillPage(bytes, pageIndex, value = 0) {
	return bytes.slice().fill(value, pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
}

function findPageIndex(bytes, text) {
	return Math.floor(Buffer.from(bytes).lastIndexOf(text) / PAGE_SIZE);
}

/** The launch does not read this page, which holds a finished card. */
function createPhoneWithDamagedHistory() {
	return createPhone(fillPage(intact.bytes, findPageIndex(intact.bytes, 'done-25done')));
}

/** Launches the app and takes the day's snapshot. Resolves to whether that leads to the recovery screen. */
async function isDamageFound(fakes) {
	const context = await initializeApp(fakes).catch(error => (isDamageError(error) ? null : Promise.reject(error)));
	if (context === null) return true;
	await createSnapshot(context, 'daily').catch(() => undefined);
	return context.store.getState().databaseFailure === 'damaged';
}

async function recoverAndLaunch(fakes, backup) {
	await recoverDatabase(fakes, backup);
	return new TestApp(fakes).launch();
}

describe.each([
	['zeroed', 0],
	['filled with ones', 0xff],
])('with any one page %s', (_, value) => {
	const listPhones = () =>
		Array.from({ length: intact.bytes.length / PAGE_SIZE }, (_, index) =>
			createPhone(fillPage(intact.bytes, index, value)),
		);

	test('the data is unchanged, or the damage is found and a snapshot restores everything', async () => {
		for (const fakes of listPhones()) {
			if (await isDamageFound(fakes))
				await recoverDatabase(fakes, await readSnapshot(fakes, (await listSnapshots(fakes))[0]));
			expect(await (await new TestApp(fakes).launch()).readRows()).toEqual(intact.rows);
		}
	});

	test('only its own cards are lost, unless it holds the schema or the root of the cards table', async () => {
		const phones = listPhones();
		const database = await createPhone(intact.bytes).databaseProvider.open();
		const [{ rootpage }] = await database.query(`SELECT rootpage FROM sqlite_schema WHERE name = 'cards'`);
		for (const [pageIndex, fakes] of phones.entries()) {
			const page = Buffer.from(intact.bytes.subarray(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE));
			if (pageIndex === 0 || pageIndex === rootpage - 1 || page.includes('CREATE ')) continue;
			const salvage = await readSalvageableContents(fakes);
			expect(salvage.cards.length).toBeGreaterThanOrEqual(intact.rows.cards.length - MAX_CARDS_PER_PAGE);
		}
	});

	test('what can still be read makes a valid database whose backup imports', async () => {
		for (const fakes of listPhones()) {
			const app = await recoverAndLaunch(fakes, await readSalvageableContents(fakes));
			await runQuery(app.context, checkDatabaseIntegrity);
			const text = serializeBackup(buildBackup(await runQuery(app.context, readContents)));
			expect(() => parseBackupDocument(JSON.parse(text))).not.toThrow();
		}
	});
});

test('a damaged database does not become a snapshot', async () => {
	const fakes = createPhoneWithDamagedHistory();
	await isDamageFound(fakes);
	expect([...fakes.snapshotStorage.files.keys()]).toEqual([intact.snapshotName]);
});

test('a search that reads a damaged page leads to recovery', async () => {
	const app = await new TestApp(createPhoneWithDamagedHistory()).launch();
	expect(app.state.databaseFailure).toBeNull();
	await expect(searchDoneCards(app.context, ['e'], 1000)).rejects.toThrow('malformed');
	expect(app.state.databaseFailure).toBe('damaged');
});

test('a full disk does not lead to recovery', async () => {
	const app = await startTestApp();
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await expect(app.addCard({ title: 'Report' })).rejects.toThrow();
	expect(app.state.databaseFailure).toBeNull();
});

test('a backup file replaces a damaged database', async () => {
	const fakes = createPhoneWithDamagedHistory();
	fakes.filePicker.selectFile('backup.json', serializeBackup(buildBackup(buildLinkedRows())));
	const app = await recoverAndLaunch(fakes, await pickBackupFile(fakes));
	expect((await app.readRows()).cards.map(card => card.id)).toEqual(['invoice', 'rent', 'review']);
});

test('starting with an empty deck keeps what could be read as a snapshot', async () => {
	const app = await recoverAndLaunch(createPhoneWithDamagedHistory(), null);
	expect((await app.readRows()).cards).toEqual([]);
	expect(await listSnapshots(app.fakes)).toMatchObject([{ reason: 'salvage' }, { reason: 'daily' }]);
});

test('a truncated file yields the cards before the truncation', async () => {
	const salvage = await readSalvageableContents(createPhone(intact.bytes.slice(0, -5 * PAGE_SIZE)));
	expect(salvage.cards.length).toBeGreaterThan(50);
});

test('a damaged file of the previous release is salvaged without being migrated in place', async () => {
	const bytes = await createDatabaseFile(createRows(), 2);
	const fakes = createPhone(fillPage(bytes, findPageIndex(bytes, 'done-25done')));
	expect(await isDamageFound(fakes)).toBe(true);
	expect((await readSalvageableContents(fakes)).cards.length).toBeGreaterThan(
		intact.rows.cards.length - MAX_CARDS_PER_PAGE,
	);
});

test('a snapshot that copied damage is refused', async () => {
	const fakes = createPhone(intact.bytes);
	fakes.snapshotStorage.files.set(
		intact.snapshotName,
		fillPage(intact.bytes, findPageIndex(intact.bytes, 'Swim a mile')),
	);
	await expect(readSnapshot(fakes, (await listSnapshots(fakes))[0])).rejects.toThrow('integrity check');
});
