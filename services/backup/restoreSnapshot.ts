import { readContents } from '@/db/contents';
import { checkDatabaseIntegrity } from '@/db/integrity';
import { prepareDatabase } from '@/db/prepareDatabase';
import { runBulkWrite } from '@/services/actions/runBulkWrite';
import type { AppContext } from '@/services/app/AppContext';
import type { Adapters } from '@/types/adapters';
import type { Database } from '@/types/adapters/database';
import type { Backup, DatabaseSnapshot } from '@/types/backup';

import { writeBackup } from './importBackup';

/** Opens `bytes` as a database in memory for the duration of `work`. No bytes give an empty one. */
export async function withMemoryDatabase<Result>(
	{ databaseProvider }: Adapters,
	bytes: Uint8Array,
	work: (database: Database) => Promise<Result>,
): Promise<Result> {
	const database = await databaseProvider.openInMemory(bytes);
	try {
		return await work(database);
	} finally {
		await database.close();
	}
}

/** Resolves to the contents of `snapshot` in the current schema. It rejects if the file is damaged. */
export async function readSnapshot(adapters: Adapters, { fileName, createdAt }: DatabaseSnapshot): Promise<Backup> {
	const bytes = await adapters.snapshotStorage.readFile(fileName);
	// SQLite takes an empty file for a valid database without rows.
	if (bytes.length === 0) throw new Error(`Snapshot "${fileName}" is empty.`);
	return withMemoryDatabase(adapters, bytes, async database => {
		await checkDatabaseIntegrity(database);
		await prepareDatabase(database);
		return { ...(await readContents(database)), exportedAt: createdAt };
	});
}

/** Replaces all data with `snapshot`, after taking a restore point. It rejects with nothing changed. */
export async function restoreSnapshot(context: AppContext, snapshot: DatabaseSnapshot): Promise<void> {
	const backup = await readSnapshot(context.adapters, snapshot);
	await runBulkWrite(context, sql => writeBackup(context.adapters, sql, backup), { snapshotReason: 'restore' });
}
