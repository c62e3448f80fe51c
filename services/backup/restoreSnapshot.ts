import { runBulkWrite } from '@/services/actions/runBulkWrite';
import type { AppContext } from '@/services/app/AppContext';
import type { DatabaseSnapshot } from '@/types/backup';

import { writeBackup } from './importBackup';
import { readSnapshot } from './snapshots';

/** Replaces all data with `snapshot`, after taking a snapshot. It rejects with nothing changed. */
export async function restoreSnapshot(context: AppContext, snapshot: DatabaseSnapshot): Promise<void> {
	const backup = await readSnapshot(context.adapters, snapshot);
	await runBulkWrite(context, sql => writeBackup(context.adapters, sql, backup), { snapshotReason: 'restore' });
}
