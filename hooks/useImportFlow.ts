import { useState } from 'react';

import { ImportError } from '@/lib/import/ImportError';
import { mergeBackup, replaceWithBackup, type ProgressListener } from '@/services/backup/importBackup';
import { importCards } from '@/services/import/importCards';
import {
	previewFile,
	previewReminderLists,
	readReminderLists,
	type BackupImportPreview,
	type CardImportPreview,
	type ImportPreview,
} from '@/services/import/previewImport';
import type { SystemReminderList } from '@/types/adapters/import';

import { useAppContext } from './useAppContext';

export type ImportOutcome = 'added' | 'merged' | 'restored';

export interface ImportFailure {
	cause: ImportError | 'fileReadFailed' | 'remindersReadFailed' | 'writeFailed';
	/** Null when the source is not a file. */
	fileName: string | null;
	retry: () => void;
}

export type ImportStage =
	| { name: 'sources' }
	| { name: 'remindersDenied' }
	| { name: 'reminderLists'; lists: SystemReminderList[] }
	| { name: 'reading' }
	| { name: 'preview'; preview: ImportPreview; fileName: string }
	| { name: 'writing'; fraction: number }
	| { name: 'result'; outcome: ImportOutcome; cardCount: number }
	| { name: 'failure'; failure: ImportFailure };

/** Parsing blocks the JavaScript thread, so the native spinner must be on screen before it starts. */
function waitForPaint(): Promise<void> {
	return new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(() => resolve())));
}

/** The stages of an import, from the choice of a source to the result, and the actions that move between them. */
export function useImportFlow() {
	const context = useAppContext();
	const [stage, setStage] = useState<ImportStage>({ name: 'sources' });
	const showFailure = (failure: ImportFailure) => setStage({ name: 'failure', failure });

	async function chooseFile(): Promise<void> {
		let fileName: string | null = null;
		try {
			const file = await context.adapters.filePicker.pickFile();
			if (file === null) return;
			fileName = file.name;
			setStage({ name: 'reading' });
			await waitForPaint();
			setStage({ name: 'preview', preview: await previewFile(context, file), fileName });
		} catch (error) {
			showFailure({ cause: error instanceof ImportError ? error : 'fileReadFailed', fileName, retry: chooseFile });
		}
	}

	async function readReminders(getNextStage: () => Promise<ImportStage>): Promise<void> {
		setStage({ name: 'reading' });
		try {
			setStage(await getNextStage());
		} catch (error) {
			const cause = error instanceof ImportError ? error : 'remindersReadFailed';
			showFailure({ cause, fileName: null, retry: chooseReminders });
		}
	}

	function chooseReminders(): Promise<void> {
		return readReminders(async () => {
			const lists = await readReminderLists(context);
			return lists === null ? { name: 'remindersDenied' } : { name: 'reminderLists', lists };
		});
	}

	function selectReminderLists(lists: SystemReminderList[]): Promise<void> {
		return readReminders(async () => {
			return { name: 'preview', preview: await previewReminderLists(context, lists), fileName: '' };
		});
	}

	async function runWrite(
		outcome: ImportOutcome,
		cardCount: number,
		write: (onProgress: ProgressListener) => Promise<void>,
	): Promise<void> {
		setStage({ name: 'writing', fraction: 0 });
		try {
			await write(fraction => setStage({ name: 'writing', fraction }));
			setStage({ name: 'result', outcome, cardCount });
		} catch {
			showFailure({ cause: 'writeFailed', fileName: null, retry: () => runWrite(outcome, cardCount, write) });
		}
	}

	return {
		stage,
		chooseFile,
		chooseReminders,
		selectReminderLists,
		showSources: () => setStage({ name: 'sources' }),
		addCards: ({ rows }: CardImportPreview) =>
			runWrite('added', rows.cards.length, onProgress => importCards(context, rows, onProgress)),
		mergeBackup: ({ backup, mergeCounts }: BackupImportPreview) =>
			runWrite('merged', mergeCounts.addedCount + mergeCounts.updatedCount, onProgress =>
				mergeBackup(context, backup, onProgress),
			),
		replaceWithBackup: ({ backup }: BackupImportPreview) =>
			runWrite('restored', backup.cards.length, onProgress => replaceWithBackup(context, backup, onProgress)),
	};
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
