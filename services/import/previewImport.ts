import { selectStoredIds } from '@/db/cards';
import type { MergeCounts } from '@/lib/backup/mergeRows';
import { isOccurrence } from '@/lib/cards/cardState';
import { countCards } from '@/lib/import/countCards';
import { omitPresentRows } from '@/lib/import/presentRows';
import { readImportFiles } from '@/lib/import/readImportFiles';
import { convertReminderLists } from '@/lib/import/reminders/convertReminderLists';
import { runQuery } from '@/services/actions/runQuery';
import { readMoment } from '@/services/actions/syncClock';
import type { AppContext } from '@/services/app/AppContext';
import { requestPermission } from '@/services/app/permissions';
import { previewBackupMerge } from '@/services/backup/importBackup';
import type { ImportFile, SystemReminderList } from '@/types/adapters/import';
import type { BackupImport, CardCounts, CardImport, ImportOptions } from '@/types/import';

export interface CardImportPreview {
	kind: 'cards';
	/** Only the rows that the database lacks. */
	rows: CardImport;
	counts: CardCounts;
	/** The titles of the cards that it has. */
	presentTitles: string[];
}

export interface BackupImportPreview {
	kind: 'backup';
	backup: BackupImport;
	counts: CardCounts;
	mergeCounts: MergeCounts;
}

export type ImportPreview = CardImportPreview | BackupImportPreview;

async function previewCards(context: AppContext, allRows: CardImport): Promise<CardImportPreview> {
	const rows = omitPresentRows(allRows, await runQuery(context, selectStoredIds));
	const newCardIds = new Set(rows.cards.map(card => card.id));
	// An open occurrence is the same task as its template, which stands for both.
	const presentCards = allRows.cards.filter(
		card => !newCardIds.has(card.id) && !(isOccurrence(card) && card.status === 'open'),
	);
	return {
		kind: 'cards',
		rows,
		counts: countCards(rows, readMoment(context).planningDate),
		presentTitles: presentCards.map(card => card.title),
	};
}

/** Reads `files` and changes nothing. Rejects with an `ImportError` when their contents are the cause. */
export async function previewFiles(
	context: AppContext,
	files: ImportFile[],
	options?: ImportOptions,
): Promise<ImportPreview> {
	const now = readMoment(context);
	const parsed = await readImportFiles(files, now, options);
	if (parsed.format !== 'backup') return previewCards(context, parsed);
	const mergeCounts = await previewBackupMerge(context, parsed);
	return { kind: 'backup', backup: parsed, counts: countCards(parsed, now.planningDate), mergeCounts };
}

/** Resolves to the lists that have open reminders, or to null when the permission is denied. */
export async function readReminderLists(context: AppContext): Promise<SystemReminderList[] | null> {
	if (!(await requestPermission(context, 'systemReminders'))) return null;
	const lists = await context.adapters.systemReminderStore.readLists();
	return lists.filter(list => list.reminders.length > 0);
}

export function previewReminderLists(context: AppContext, lists: SystemReminderList[]): Promise<CardImportPreview> {
	return previewCards(context, convertReminderLists(lists, readMoment(context)));
}
