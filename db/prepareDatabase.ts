import type { Database, SqlExecutor } from '@/types/adapters/database';

import { MIGRATIONS, ROW_UPGRADES } from './migrations';

// The page cache of 16 MB, in place of 2, holds the search index of 100,000 cards.
const CONNECTION_PRAGMAS =
	'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000; PRAGMA cache_size = -16000;';

interface PrepareOptions {
	/** Wraps the migration of a database that holds data, which starts when it calls `migrate`. */
	runMigration?: (migrate: () => Promise<void>) => Promise<void>;
	migrations?: readonly string[];
}

export async function readSchemaVersion(sql: SqlExecutor): Promise<number> {
	const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
	return row?.user_version ?? 0;
}

/** Sets the connection's pragmas and applies the pending migrations in one transaction. */
export async function prepareDatabase(database: Database, options: PrepareOptions = {}): Promise<void> {
	const { runMigration, migrations = MIGRATIONS } = options;
	await database.execute(CONNECTION_PRAGMAS);

	const version = await readSchemaVersion(database);
	if (version > migrations.length) {
		throw new Error(`Database version ${version} is newer than the supported version ${migrations.length}.`);
	}
	if (version === migrations.length) return;

	const migrate = () =>
		database.runTransaction(async () => {
			for (const script of migrations.slice(version)) await database.execute(script);
			for (const upgrade of ROW_UPGRADES) {
				if (version > 0 && version < upgrade.version) await upgrade.upgradeRows(database);
			}
			await database.execute(`PRAGMA user_version = ${migrations.length}`);
		});
	await (version > 0 && runMigration ? runMigration(migrate) : migrate());
}
