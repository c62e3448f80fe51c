import { countCards } from '@/db/maintenance';
import { createSnapshotFileName, listExpiredSnapshots, parseSnapshotFileNames } from '@/lib/backup/snapshotFiles';
import { createMoment } from '@/lib/dates/localTime';
import type { AppContext } from '@/services/app/AppContext';
import type { Adapters } from '@/types/adapters';
import type { Database } from '@/types/adapters/database';
import type { DatabaseSnapshot, SnapshotReason } from '@/types/backup';

/** Returns the restore points, newest first. It works while the database does not open. */
export async function listSnapshots({ snapshotStorage }: Adapters): Promise<DatabaseSnapshot[]> {
	return parseSnapshotFileNames(await snapshotStorage.listFileNames());
}

/** Stores a copy of `database` unless it has no cards, then deletes the copies beyond the retention limits. */
export async function saveSnapshot(adapters: Adapters, database: Database, reason: SnapshotReason): Promise<void> {
	const cardCount = await countCards(database);
	if (cardCount === 0) return;

	const now = createMoment(adapters.clock.getNow());
	const metadata = { createdAt: now.instant, localDate: now.planningDate, reason, cardCount };
	const snapshot = { ...metadata, fileName: createSnapshotFileName(metadata) };
	await adapters.snapshotStorage.writeFile(snapshot.fileName, await database.serialize());

	// The new snapshot comes first even if the clock was set back, so that it is never the one deleted.
	const otherSnapshots = (await listSnapshots(adapters)).filter(other => other.fileName !== snapshot.fileName);
	for (const { fileName } of listExpiredSnapshots([snapshot, ...otherSnapshots])) {
		await adapters.snapshotStorage.deleteFile(fileName);
	}
}

/** Takes a restore point after every earlier action has been committed. */
export function createSnapshot(context: AppContext, reason: SnapshotReason): Promise<void> {
	return context.databaseQueue.enqueue(() => saveSnapshot(context.adapters, context.database, reason));
}
