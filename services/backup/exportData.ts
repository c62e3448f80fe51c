import { MAX_IMPORT_FILE_BYTES } from '@/config/limits';
import { readMoment } from '@/services/actions/syncClock';
import type { AppContext } from '@/services/app/AppContext';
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

export type ExportOutcome = 'shared' | 'empty' | 'tooLarge' | 'failed';

/** Builds a file with `exporter` and opens the share sheet. It never rejects. */
export async function exportData(context: AppContext, exporter: Exporter): Promise<ExportOutcome> {
	const { fileNameSuffix, mimeType, uti, isImportable } = exporter;
	const now = readMoment(context);
	try {
		const text = await exporter.buildText(context, now);
		if (text === null) return 'empty';
		const bytes = new TextEncoder().encode(text);
		if (isImportable && bytes.length > MAX_IMPORT_FILE_BYTES) return 'tooLarge';
		await context.adapters.fileSharer.shareFile({
			name: `handful-${now.planningDate}-${fileNameSuffix}`,
			bytes,
			mimeType,
			uti,
		});
		await exporter.onShared?.(context, now);
		return 'shared';
	} catch {
		return 'failed';
	}
}
