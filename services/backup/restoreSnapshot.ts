import { readContents, replaceContents } from '@/db/contents';
import { checkDatabaseIntegrity } from '@/db/maintenance';
import { prepareDatabase } from '@/db/prepareDatabase';
import { runBulkWrite } from '@/services/actions/runBulkWrite';
import type { AppContext } from '@/services/app/AppContext';
import type { Adapters } from '@/types/adapters';
import type { Database } from '@/types/adapters/database';
import type { DatabaseSnapshot } from '@/types/backup';

import { createSnapshot } from './snapshots';

/** Opens `bytes` in memory, migrates and checks that copy, and passes it to `read`. */
async function readMigratedCopy<Result>(
	{ databaseProvider }: Adapters,
	bytes: Uint8Array,
	read: (database: Database) => Promise<Result>,
): Promise<Result> {
	const database = await databaseProvider.openInMemory(bytes);
	try {
		await prepareDatabase(database);
		await checkDatabaseIntegrity(database);
		return await read(database);
	} finally {
		await database.close();
	}
}

async function readSnapshotFile({ snapshotStorage }: Adapters, { fileName }: DatabaseSnapshot): Promise<Uint8Array> {
	const bytes = await snapshotStorage.readFile(fileName);
	// SQLite takes an empty file for a valid database without rows.
	if (bytes.length === 0) throw new Error(`Snapshot "${fileName}" is empty.`);
	return bytes;
}

/** Replaces all data with `snapshot`, after taking a restore point. It rejects with nothing changed. */
export async function restoreSnapshot(context: AppContext, snapshot: DatabaseSnapshot): Promise<void> {
	// Read first: the new restore point may push this one beyond the retention limit.
	const bytes = await readSnapshotFile(context.adapters, snapshot);
	const contents = await readMigratedCopy(context.adapters, bytes, readContents);
	await createSnapshot(context, 'restore');
	await runBulkWrite(context, sql => replaceContents(sql, contents));
}

/**
 * Replaces a database file that does not open with `snapshot`, or with an empty database if it is null.
 * The unreadable file is kept among the restore points' files until the user deletes all data.
 */
export async function recoverDatabase(adapters: Adapters, snapshot: DatabaseSnapshot | null): Promise<void> {
	const bytes = snapshot ? await readSnapshotFile(adapters, snapshot) : new Uint8Array();
	const checkedBytes = await readMigratedCopy(adapters, bytes, database => database.serialize());
	const archiveFileName = `unreadable_${adapters.clock.getNow().getTime()}.db`;
	await adapters.snapshotStorage.replaceDatabaseFile(checkedBytes, archiveFileName);
}
