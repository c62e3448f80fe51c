import type { Database } from '@/types/adapters/database';

import { MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000;';

interface PrepareOptions {
	/** Runs before a database that holds data is migrated. If it rejects, the migration does not start. */
	onBeforeMigration?: () => Promise<void>;
	migrations?: readonly string[];
}

/** Sets the connection's pragmas and applies the pending migrations in one transaction. */
export async function prepareDatabase(database: Database, options: PrepareOptions = {}): Promise<void> {
	const { onBeforeMigration, migrations = MIGRATIONS } = options;
	await database.execute(CONNECTION_PRAGMAS);

	const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
	const version = row?.user_version ?? 0;
	if (version > migrations.length) {
		throw new Error(`Database version ${version} is newer than the supported version ${migrations.length}.`);
	}
	if (version === migrations.length) return;

	if (version > 0) await onBeforeMigration?.();
	await database.runTransaction(async () => {
		for (const script of migrations.slice(version)) await database.execute(script);
		await database.execute(`PRAGMA user_version = ${migrations.length}`);
	});
}
