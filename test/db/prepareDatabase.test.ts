import { MIGRATIONS } from '@/db/migrations';
import { prepareDatabase } from '@/db/prepareDatabase';
import { readAllRows, upsertRows } from '@/db/rowSet';
import { selectMatchingDoneCards } from '@/db/search';
import { createDatabaseFile } from '@/test/db/createDatabaseFile';
import { FakeDatabaseProvider } from '@/test/fakes/core/FakeDatabaseProvider';
import { buildRowSet, buildTestCard } from '@/test/support/builders';
import { createDataset } from '@/test/support/createDataset';

const ADD_COLUMN = 'ALTER TABLE cards ADD COLUMN color TEXT';

async function openCurrentDatabase() {
	const database = await new FakeDatabaseProvider().open();
	await prepareDatabase(database);
	await upsertRows(database, buildRowSet({ cards: [buildTestCard('a')] }));
	return database;
}

async function readVersion(database) {
	return (await database.query('PRAGMA user_version'))[0].user_version;
}

test('a new database reaches the latest version', async () => {
	expect(await readVersion(await openCurrentDatabase())).toBe(MIGRATIONS.length);
});

test.each([1, 2])('a version %i database opens with all its rows', async version => {
	const rows = createDataset({ scale: 0.1, ruleCount: 0 });
	const database = await new FakeDatabaseProvider(await createDatabaseFile(rows, version)).open();
	await prepareDatabase(database);
	const expectedDatabase = await new FakeDatabaseProvider(await createDatabaseFile(rows)).open();
	expect(await readAllRows(database)).toEqual(await readAllRows(expectedDatabase));
});

test('the done cards of a version 2 database are found without their accents', async () => {
	const doneFields = { status: 'done', doneDate: '2027-01-05', doneAt: '2027-01-05T12:00:00.000Z' };
	const rows = buildRowSet({ cards: [buildTestCard('Café', { ...doneFields, notes: 'Crème' })] });
	const database = await new FakeDatabaseProvider(await createDatabaseFile(rows, 2)).open();
	await prepareDatabase(database);
	expect(await selectMatchingDoneCards(database, ['cafe', 'creme'], 10, new Map())).toHaveLength(1);
});

test('a later migration keeps the rows', async () => {
	const database = await openCurrentDatabase();
	await prepareDatabase(database, { migrations: [...MIGRATIONS, ADD_COLUMN] });
	expect((await readAllRows(database)).cards).toEqual([buildTestCard('a')]);
});

test('a failed migration leaves the previous version', async () => {
	const database = await openCurrentDatabase();
	await expect(prepareDatabase(database, { migrations: [...MIGRATIONS, ADD_COLUMN, 'NOT SQL'] })).rejects.toThrow();
	expect(await readVersion(database)).toBe(MIGRATIONS.length);
});

test('runMigration decides when the migration starts', async () => {
	const database = await openCurrentDatabase();
	const versions = [];
	async function runMigration(migrate) {
		versions.push(await readVersion(database));
		await migrate();
		versions.push(await readVersion(database));
	}
	await prepareDatabase(database, { migrations: [...MIGRATIONS, ADD_COLUMN], runMigration });
	expect(versions).toEqual([MIGRATIONS.length, MIGRATIONS.length + 1]);
});

test('a database from a newer release is refused', async () => {
	const database = await openCurrentDatabase();
	await database.execute('PRAGMA user_version = 99');
	await expect(prepareDatabase(database)).rejects.toThrow('Database version 99 is newer');
});

test('a row that references a missing card is refused', async () => {
	const steps = [{ id: 's', cardId: 'missing', text: 'x', order: 0, done: false }];
	await expect(upsertRows(await openCurrentDatabase(), buildRowSet({ steps }))).rejects.toThrow('FOREIGN KEY');
});
