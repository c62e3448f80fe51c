import { MAX_IMPORT_FILE_BYTES } from '@/config/limits';
import { selectStoredIds } from '@/db/storedIds';
import type { MergeCounts } from '@/lib/backup/mergeRows';
import { ImportError } from '@/lib/import/ImportError';
import { omitPresentRows } from '@/lib/import/omitPresentRows';
import { parseImportFile } from '@/lib/import/parseImportFile';
import { convertReminderLists } from '@/lib/import/reminders/convertReminderLists';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import { requestPermission } from '@/services/app/permissions';
import { previewBackupMerge } from '@/services/backup/importBackup';
import type { PickedFile, SystemReminderList } from '@/types/adapters/import';
import type { BackupImport, CardImport } from '@/types/import';

export interface CardImportPreview {
	kind: 'cards';
	/** Only the rows that the database lacks. */
	rows: CardImport;
	presentCount: number;
}

export interface BackupImportPreview {
	kind: 'backup';
	backup: BackupImport;
	mergeCounts: MergeCounts;
}

export type ImportPreview = CardImportPreview | BackupImportPreview;

async function previewCards(context: AppContext, allRows: CardImport): Promise<CardImportPreview> {
	const rows = omitPresentRows(allRows, await runQuery(context, selectStoredIds));
	return { kind: 'cards', rows, presentCount: allRows.cards.length - rows.cards.length };
}

async function readPickedFile(file: PickedFile): Promise<Uint8Array> {
	try {
		if (file.byteCount > MAX_IMPORT_FILE_BYTES) throw new ImportError('fileTooLarge');
		return await file.readBytes();
	} finally {
		file.release();
	}
}

/** Reads `file` and changes nothing. Rejects with an `ImportError` when the file's contents are the cause. */
export async function previewFile(context: AppContext, file: PickedFile): Promise<ImportPreview> {
	const parsed = await parseImportFile(await readPickedFile(file), context.adapters.clock.getNow());
	if (parsed.format !== 'backup') return previewCards(context, parsed);
	return { kind: 'backup', backup: parsed, mergeCounts: await previewBackupMerge(context, parsed) };
}

/** Resolves to the lists that have open reminders, or to null when the permission is denied. */
export async function readReminderLists(context: AppContext): Promise<SystemReminderList[] | null> {
	if (!(await requestPermission(context, 'systemReminders'))) return null;
	const lists = await context.adapters.systemReminderStore.readLists();
	return lists.filter(list => list.reminders.length > 0);
}

export function previewReminderLists(context: AppContext, lists: SystemReminderList[]): Promise<CardImportPreview> {
	return previewCards(context, convertReminderLists(lists, context.adapters.clock.getNow()));
}
