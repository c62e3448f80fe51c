import { readAllRows, readContents, replaceContents } from '@/db/rowSet';
import { type MergeCounts, mergeRows } from '@/lib/backup/mergeRows';
import { TABLE_NAMES } from '@/lib/tables/changeSet';
import { runBulkWrite } from '@/services/actions/runBulkWrite';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import { resolveRestoredSessions } from '@/services/focus/restoredSessions';
import type { Adapters } from '@/types/adapters';
import type { SqlExecutor } from '@/types/adapters/database';
import type { Backup, DatabaseSnapshot } from '@/types/backup';
import type { RowSet } from '@/types/tables';

import { readSnapshot } from './snapshots';

export type ProgressListener = (fraction: number) => void;

/** Returns an `onBatch` callback for `upsertRows` that reports the written fraction of `rows` at each whole percent. */
export function createBatchListener(rows: RowSet, onProgress?: ProgressListener): (rowCount: number) => void {
	const totalCount = TABLE_NAMES.reduce((count, name) => count + rows[name].length, 0);
	let writtenCount = 0;
	let reportedPercent = 0;
	return rowCount => {
		writtenCount += rowCount;
		const percent = Math.floor((100 * writtenCount) / totalCount);
		if (percent > reportedPercent) onProgress?.(percent / 100);
		reportedPercent = percent;
	};
}

/** Makes `backup` the contents of the database. Call it inside a transaction. */
export async function writeBackup(
	{ clock }: Adapters,
	sql: SqlExecutor,
	backup: Backup,
	onProgress?: ProgressListener,
): Promise<void> {
	const instants = { takenAt: backup.exportedAt, now: clock.getNow().toISOString() };
	const focusSessions = await resolveRestoredSessions(sql, backup.focusSessions, instants);
	await replaceContents(sql, { ...backup, focusSessions }, createBatchListener(backup, onProgress));
}

/** Replaces all data and settings with `backup`, after taking a snapshot. It rejects with nothing changed. */
export async function replaceWithBackup(
	context: AppContext,
	backup: Backup,
	onProgress?: ProgressListener,
): Promise<void> {
	await runBulkWrite(context, sql => writeBackup(context.adapters, sql, backup, onProgress), {
		snapshotReason: 'import',
	});
}

/** Merges `backup` by id and keeps the settings, after taking a snapshot. It rejects with nothing changed. */
export async function mergeBackup(context: AppContext, backup: Backup, onProgress?: ProgressListener): Promise<void> {
	async function writeMergedRows(sql: SqlExecutor) {
		const contents = await readContents(sql);
		const { rows } = mergeRows(contents, backup);
		await replaceContents(sql, { ...contents, ...rows }, createBatchListener(rows, onProgress));
	}
	await runBulkWrite(context, writeMergedRows, { snapshotReason: 'import' });
}

/** Returns what `mergeBackup` would do to the cards, and changes nothing. */
export async function previewBackupMerge(context: AppContext, backup: Backup): Promise<MergeCounts> {
	return mergeRows(await runQuery(context, readAllRows), backup).counts;
}

/** Replaces all data with `snapshot`, after taking a snapshot. It rejects with nothing changed. */
export async function restoreSnapshot(context: AppContext, snapshot: DatabaseSnapshot): Promise<void> {
	const backup = await readSnapshot(context.adapters, snapshot);
	await runBulkWrite(context, sql => writeBackup(context.adapters, sql, backup), { snapshotReason: 'restore' });
}
