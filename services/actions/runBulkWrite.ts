import { loadState } from '@/db/loadTables';
import type { AppContext } from '@/services/app/AppContext';
import { reportDatabaseFailure } from '@/services/app/databaseFailure';
import { runWithSnapshot } from '@/services/backup/snapshots';
import { refreshDay } from '@/services/hand/refreshDay';
import type { SqlExecutor } from '@/types/adapters/database';
import type { SnapshotReason } from '@/types/backup';

export interface BulkWriteOptions {
	/** Takes a snapshot first, which is kept only if the write commits. */
	snapshotReason?: SnapshotReason;
}

/** Replaces the store's rows with the database's, and drops the pending undo. Outdated rows never stay on screen. */
async function reloadStore(context: AppContext): Promise<void> {
	const readState = () => loadState(context.database, context.adapters.clock.getNow());
	try {
		context.store.setState({ ...(await readState().catch(readState)), toast: null });
	} catch (error) {
		reportDatabaseFailure(context, 'reloadFailed', error);
	}
}

/**
 * Runs `write` in one transaction, then reloads the store. It is for changes that reach rows outside the store,
 * and has no undo. It rejects only if nothing was changed, and resolves once the transaction has committed.
 */
export async function runBulkWrite(
	context: AppContext,
	write: (sql: SqlExecutor) => Promise<void>,
	{ snapshotReason }: BulkWriteOptions = {},
): Promise<void> {
	const { database, databaseQueue, store } = context;
	const commitWrite = () => database.runTransaction(() => write(database));
	await databaseQueue.enqueue(async () => {
		await (snapshotReason ? runWithSnapshot(context, snapshotReason, commitWrite) : commitWrite());
		await reloadStore(context);
	});
	if (store.getState().databaseFailure !== null) return;

	// The deal is tried again each minute, and its "Nothing was changed" would read as the outcome of `write`.
	if ((await refreshDay(context)).status === 'failed') store.setState({ toast: null });
}
