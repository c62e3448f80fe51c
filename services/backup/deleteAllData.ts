import { ONBOARDED_FLAG } from '@/config/onboarding';
import { eraseDeletedContent } from '@/db/maintenance';
import { deleteAllRows } from '@/db/rowSet';
import { runBulkWrite } from '@/services/actions/runBulkWrite';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';

/**
 * Erases the rows, the settings, the restore points, the last exported file and the flags, which may hold drafts.
 * The rows go first, so a failed write leaves everything whole. After any other failure it can be called again.
 */
export async function deleteAllData(context: AppContext): Promise<void> {
	const { adapters, database, databaseQueue, store } = context;
	await runBulkWrite(context, deleteAllRows);

	for (const name of Object.keys(store.getState().flags)) {
		if (name !== ONBOARDED_FLAG) await setFlag(context, name, null);
	}
	await adapters.fileSharer.deleteSharedFiles();
	await databaseQueue.enqueue(async () => {
		for (const fileName of await adapters.snapshotStorage.listFileNames()) {
			await adapters.snapshotStorage.deleteFile(fileName);
		}
		await eraseDeletedContent(database);
	});
}
