import { MIGRATIONS } from '@/db/migrations';
import { prepareDatabase } from '@/db/prepareDatabase';
import { readAllRows, upsertRows } from '@/db/rowSet';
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

test('a version 1 database opens with all its rows', async () => {
	const database = await new FakeDatabaseProvider().open();
	await prepareDatabase(database, { migrations: MIGRATIONS.slice(0, 1) });
	await upsertRows(database, createDataset({ scale: 0.1 }));
	const expectedRows = await readAllRows(database);
	await prepareDatabase(database);
	expect(await readAllRows(database)).toEqual(expectedRows);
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

test('onBeforeMigration sees the previous version', async () => {
	const database = await openCurrentDatabase();
	const versions = [];
	const onBeforeMigration = async () => void versions.push(await readVersion(database));
	await prepareDatabase(database, { migrations: [...MIGRATIONS, ADD_COLUMN], onBeforeMigration });
	expect(versions).toEqual([MIGRATIONS.length]);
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
