import { checkDatabaseIntegrity } from '@/db/integrity';
import { selectCardCount } from '@/db/maintenance';
import { prepareDatabase } from '@/db/prepareDatabase';
import { readContents } from '@/db/rowSet';
import { createSnapshotFileName, listExpiredSnapshots, parseSnapshotFileNames } from '@/lib/backup/snapshotFiles';
import { createMoment } from '@/lib/dates/localTime';
import type { AppContext } from '@/services/app/AppContext';
import { recordError } from '@/services/app/errorLog';
import type { Adapters } from '@/types/adapters';
import type { Database } from '@/types/adapters/database';
import type { Backup, DatabaseSnapshot, SnapshotReason } from '@/types/backup';

/** The running app, or what exists of it during a launch or a recovery. */
type SnapshotSource = { adapters: Adapters; database: Database };

/** Returns the snapshots, the last one made first. It works while the database does not open. */
export async function listSnapshots({ snapshotStorage }: Adapters): Promise<DatabaseSnapshot[]> {
	return parseSnapshotFileNames(await snapshotStorage.listFileNames());
}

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

/** Stores a copy of the database and resolves to its file name, or to null without cards. Damage makes it reject. */
export async function writeSnapshot(
	{ adapters, database }: SnapshotSource,
	reason: SnapshotReason,
): Promise<string | null> {
	await checkDatabaseIntegrity(database);
	const cardCount = await selectCardCount(database);
	if (cardCount === 0) return null;

	const [lastSnapshot] = await listSnapshots(adapters);
	const sequenceNumber = (lastSnapshot?.sequenceNumber ?? 0) + 1;
	const { instant: createdAt, calendarDate: localDate } = createMoment(adapters.clock.getNow());
	const fileName = createSnapshotFileName({ sequenceNumber, createdAt, localDate, reason, cardCount });
	await adapters.snapshotStorage.writeFile(fileName, await database.serialize());
	return fileName;
}

/** A failure is only logged: the work that the new snapshot belongs to has succeeded. */
async function deleteExpiredSnapshots(adapters: Adapters): Promise<void> {
	const { snapshotStorage } = adapters;
	const addSize = async (snapshot: DatabaseSnapshot) => ({
		...snapshot,
		byteCount: await snapshotStorage.getFileSize(snapshot.fileName),
	});
	try {
		const snapshots = await Promise.all((await listSnapshots(adapters)).map(addSize));
		for (const { fileName } of listExpiredSnapshots(snapshots)) await snapshotStorage.deleteFile(fileName);
	} catch (error) {
		recordError(adapters, 'deleteExpiredSnapshots', error);
	}
}

/** Takes a snapshot and rotates the earlier ones. In the running app, call it inside the queue. */
export async function saveSnapshot(source: SnapshotSource, reason: SnapshotReason): Promise<void> {
	await writeSnapshot(source, reason);
	await deleteExpiredSnapshots(source.adapters);
}

/** Runs `transaction` after taking a snapshot. If either rejects, the snapshots stay as they were. */
export async function runWithSnapshot(
	source: SnapshotSource,
	reason: SnapshotReason,
	transaction: () => Promise<void>,
): Promise<void> {
	const fileName = await writeSnapshot(source, reason);
	try {
		await transaction();
	} catch (error) {
		if (fileName !== null) await source.adapters.snapshotStorage.deleteFile(fileName);
		throw error;
	}
	await deleteExpiredSnapshots(source.adapters);
}

/** Takes a snapshot after every earlier action has been committed. */
export function createSnapshot(context: AppContext, reason: SnapshotReason): Promise<void> {
	return context.databaseQueue.enqueue(() => saveSnapshot(context, reason));
}
