import { LAST_BACKUP_FLAG } from '@/config/backup';
import { MAX_IMPORT_FILE_BYTES } from '@/config/limits';
import { readContents } from '@/db/rowSet';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { ImportError } from '@/lib/import/ImportError';
import { runQuery } from '@/services/actions/runQuery';
import { readMoment } from '@/services/actions/syncClock';
import type { AppContext } from '@/services/app/AppContext';
import { recordError } from '@/services/app/errorLog';
import { setFlag } from '@/services/app/flags';
import type { SharedFile } from '@/types/adapters/backup';
import type { Moment } from '@/types/dates';

export interface Exporter extends Pick<SharedFile, 'mimeType' | 'uti'> {
	fileNameSuffix: string;
	/** True for a format that the app imports, and that therefore shares import's size limit. */
	isImportable: boolean;
	/** Resolves to null when there is nothing to export. */
	buildText(context: AppContext, now: Moment): Promise<string | null>;
	onShared?(context: AppContext, now: Moment): Promise<void>;
}

export const backupExporter: Exporter = {
	fileNameSuffix: 'backup.json',
	mimeType: 'application/json',
	uti: 'public.json',
	isImportable: true,
	async buildText(context, now) {
		return serializeBackup({ ...(await runQuery(context, readContents)), exportedAt: now.instant });
	},
	onShared: (context, now) => setFlag(context, LAST_BACKUP_FLAG, now.instant),
};

export type ExportOutcome = 'shared' | 'cancelled' | 'empty' | 'tooLarge' | 'failed';

/** Resolves to the file of `exporter`, or to the reason why there is none. */
export async function buildExportFile(
	context: AppContext,
	exporter: Exporter,
	now: Moment,
): Promise<SharedFile | 'empty' | 'tooLarge'> {
	const { fileNameSuffix, mimeType, uti, isImportable } = exporter;
	try {
		const text = await exporter.buildText(context, now);
		if (text === null) return 'empty';
		const bytes = new TextEncoder().encode(text);
		if (isImportable && bytes.length > MAX_IMPORT_FILE_BYTES) return 'tooLarge';
		return { name: `handful-${now.calendarDate}-${fileNameSuffix}`, bytes, mimeType, uti };
	} catch (error) {
		// An exporter refuses what import would refuse.
		if (error instanceof ImportError) return 'tooLarge';
		throw error;
	}
}

/** Builds a file with `exporter` and opens the share sheet. It never rejects. */
export async function exportData(context: AppContext, exporter: Exporter): Promise<ExportOutcome> {
	const now = readMoment(context);
	try {
		const file = await buildExportFile(context, exporter, now);
		if (typeof file === 'string') return file;
		const outcome = await context.adapters.fileSharer.shareFile(file);
		if (outcome === 'shared') await exporter.onShared?.(context, now);
		return outcome;
	} catch (error) {
		recordError(context.adapters, 'exportData', error);
		return 'failed';
	}
}
