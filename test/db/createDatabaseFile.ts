import { MIGRATIONS } from '@/db/migrations';
import { prepareDatabase } from '@/db/prepareDatabase';
import { upsertRows } from '@/db/rowSet';
import { FakeDatabaseProvider } from '@/test/fakes/core/FakeDatabaseProvider';
import type { RowSet } from '@/types/tables';

/** Values for the columns that earlier versions have and the current one lacks or fills differently. */
const EARLIER_COLUMN_VALUES = { isCustomized: 0, searchText: '' };

/** Returns the bytes of a database of schema `version` that holds `rows`, as far as that version has their columns. */
export async function createDatabaseFile(rows: RowSet, version = MIGRATIONS.length): Promise<Uint8Array> {
	const source = await new FakeDatabaseProvider().open();
	await prepareDatabase(source);
	await source.runTransaction(() => upsertRows(source, rows));
	if (version === MIGRATIONS.length) return source.serialize();

	const target = await new FakeDatabaseProvider().open();
	await prepareDatabase(target, { migrations: MIGRATIONS.slice(0, version) });
	await target.runTransaction(async () => {
		for (const table of await target.query(`SELECT name FROM sqlite_schema WHERE type = 'table'`)) {
			const columns = await target.query(`PRAGMA table_info(${table.name})`);
			for (const row of await source.query(`SELECT * FROM ${table.name}`)) {
				const values = columns.map(({ name }) => EARLIER_COLUMN_VALUES[name] ?? row[name]);
				await target.run(`INSERT INTO ${table.name} VALUES (${values.map(() => '?').join()})`, values);
			}
		}
	});
	return target.serialize();
}
