import { selectStoredIds } from '@/db/cards';
import { upsertRows } from '@/db/rowSet';
import { omitPresentRows } from '@/lib/import/presentRows';
import { runBulkWrite } from '@/services/actions/runBulkWrite';
import type { AppContext } from '@/services/app/AppContext';
import { createBatchListener, type ProgressListener } from '@/services/backup/importBackup';
import type { CardImport } from '@/types/import';

/** Inserts the rows that the database lacks, after taking a snapshot. It rejects with nothing changed. */
export async function importCards(context: AppContext, rows: CardImport, onProgress?: ProgressListener): Promise<void> {
	await runBulkWrite(
		context,
		async sql => {
			// The database may have changed since the preview, and a stored card must never be overwritten.
			const newRows = omitPresentRows(rows, await selectStoredIds(sql));
			await upsertRows(sql, newRows, createBatchListener(newRows, onProgress));
		},
		{ snapshotReason: 'import' },
	);
}
