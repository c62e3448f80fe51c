import { ONBOARDED_FLAG } from '@/config/onboarding';
import { compactDatabase, selectCardCount } from '@/db/maintenance';
import { deleteAllRows } from '@/db/rowSet';
import { runBulkWrite } from '@/services/actions/runBulkWrite';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import { clearErrorLog, recordError } from '@/services/app/errorLog';
import { readRawFlags, setFlag, writeFlag } from '@/services/app/flags';

/** Set from before the rows are deleted until their copies are gone too. */
const DELETION_FLAG = 'isDeletionPending';
const KEPT_FLAGS = [ONBOARDED_FLAG, DELETION_FLAG];

/** Flags may hold drafts. It includes those that the store lacks because they were truncated or could not be read. */
async function deleteFlags({ adapters, store }: AppContext): Promise<void> {
	const keptEntries = Object.entries(store.getState().flags).filter(([name]) => KEPT_FLAGS.includes(name));
	store.setState({ flags: Object.fromEntries(keptEntries) });
	clearErrorLog(adapters);
	const storedFlags = await readRawFlags(adapters);
	for (const name of Object.keys(storedFlags)) {
		if (!KEPT_FLAGS.includes(name)) await writeFlag(adapters, name, null);
	}
}

async function deleteCopies(context: AppContext): Promise<void> {
	const { fileSharer, snapshotStorage } = context.adapters;
	await context.databaseQueue.enqueue(async () => {
		for (const fileName of await snapshotStorage.listFileNames()) await snapshotStorage.deleteFile(fileName);
		await fileSharer.deleteSharedFiles();
		await compactDatabase(context.database);
	});
	await deleteFlags(context);
}

/**
 * Erases the rows, the settings, the snapshots, the last exported file, the error log and the flags.
 * The rows go first, so a failed write leaves everything whole. After any other failure it can be called again.
 */
export async function deleteAllData(context: AppContext): Promise<void> {
	await setFlag(context, DELETION_FLAG, 'true');
	await runBulkWrite(context, deleteAllRows).catch(async (error: unknown) => {
		await setFlag(context, DELETION_FLAG, null);
		throw error;
	});
	await deleteCopies(context);
	await setFlag(context, DELETION_FLAG, null);
}

/** Deletes the copies that a kill during `deleteAllData` left behind. If cards remain, the kill came before the commit. */
export async function finishInterruptedDeletion(context: AppContext): Promise<void> {
	if (!(DELETION_FLAG in context.store.getState().flags)) return;
	try {
		if ((await runQuery(context, selectCardCount)) === 0) await deleteCopies(context);
		await setFlag(context, DELETION_FLAG, null);
	} catch (error) {
		recordError(context.adapters, 'finishInterruptedDeletion', error);
	}
}
