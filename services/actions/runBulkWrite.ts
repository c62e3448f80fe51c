import { loadState } from '@/db/loadTables';
import type { AppContext } from '@/services/app/AppContext';
import { refreshDay } from '@/services/hand/refreshDay';
import type { SqlExecutor } from '@/types/adapters/database';

/** Replaces the store's rows with the database's, and drops the pending undo. Call it inside the queue. */
async function reloadStore({ adapters, database, store }: AppContext): Promise<void> {
	store.setState({ ...(await loadState(database, adapters.clock.getNow())), toast: null });
}

/**
 * Runs `write` in one transaction, then reloads the store. It is for changes that reach rows outside the store,
 * and has no undo. It rejects, with nothing changed, if `write` or the commit fails.
 */
export async function runBulkWrite(context: AppContext, write: (sql: SqlExecutor) => Promise<void>): Promise<void> {
	await context.databaseQueue.enqueue(async () => {
		await context.database.runTransaction(() => write(context.database));
		await reloadStore(context);
	});
	await refreshDay(context);
}
