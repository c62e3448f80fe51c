import { useEffect, useState } from 'react';

import { listDateReadings, type DateReading } from '@/lib/import/csv/detectDateOrder';
import { ImportError } from '@/lib/import/ImportError';
import { readColumnMatch } from '@/lib/import/readImportFiles';
import { recordError } from '@/services/app/errorLog';
import { mergeBackup, replaceWithBackup, type ProgressListener } from '@/services/backup/importBackup';
import { importCards } from '@/services/import/importCards';
import {
	previewFiles,
	previewReminderLists,
	readReminderLists,
	type BackupImportPreview,
	type CardImportPreview,
	type ImportPreview,
} from '@/services/import/previewImport';
import type { PickedFile, SystemReminderList } from '@/types/adapters/import';
import type { CardCounts, ColumnMatch, DateOrder, ImportOptions } from '@/types/import';

import { useAppContext } from './useAppContext';

export type ImportOutcome =
	{ name: 'added' | 'restored'; counts: CardCounts } | { name: 'merged'; counts: CardCounts; changedCount: number };

type UnexpectedFailureCause = 'fileReadFailed' | 'remindersReadFailed' | 'writeFailed';

export interface ImportFailure {
	cause: ImportError | UnexpectedFailureCause;
	retry: () => void;
}

export type ImportStage =
	| { name: 'sources' }
	| { name: 'remindersDenied' }
	| { name: 'reminderLists'; lists: SystemReminderList[] }
	| { name: 'reading' }
	| { name: 'columnMatch'; match: ColumnMatch }
	| { name: 'dateOrder'; error: ImportError; readings: DateReading[] }
	| { name: 'preview'; preview: ImportPreview }
	| { name: 'writing'; fraction: number }
	| { name: 'result'; outcome: ImportOutcome }
	| { name: 'failure'; failure: ImportFailure };

/** Parsing blocks the JavaScript thread, so the native spinner must be on screen before it starts. */
function waitForPaint(): Promise<void> {
	return new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(() => resolve())));
}

/** The stages of an import, from the choice of a source to the result, and the actions that move between them. */
export function useImportFlow() {
	const context = useAppContext();
	const [stage, setStage] = useState<ImportStage>({ name: 'sources' });
	// The files are read again with each answer of the user, so their copies stay until the flow moves on.
	const [files, setFiles] = useState<PickedFile[]>([]);
	const [options, setOptions] = useState<ImportOptions>({});
	useEffect(() => () => files.forEach(file => file.release()), [files]);

	function showFailure(error: unknown, unexpectedCause: UnexpectedFailureCause, retry: () => void): void {
		if (!(error instanceof ImportError)) recordError(context.adapters, 'import', error);
		setStage({ name: 'failure', failure: { cause: error instanceof ImportError ? error : unexpectedCause, retry } });
	}

	function showSources(): void {
		setFiles([]);
		setOptions({});
		setStage({ name: 'sources' });
	}

	/** A date that reads well in both orders is a question to the user, not a failure. */
	function showReadError(error: unknown): void {
		const isAmbiguous = error instanceof ImportError && error.code === 'ambiguousDate';
		const readings = isAmbiguous ? listDateReadings(error.value ?? '') : [];
		if (isAmbiguous && readings.length > 0) setStage({ name: 'dateOrder', error, readings });
		// eslint-disable-next-line react-hooks/todo -- The compiler skips mutual recursion, and this hook needs no memoization.
		else showFailure(error, 'fileReadFailed', chooseFiles);
	}

	async function readFiles(getNextStage: () => Promise<ImportStage>): Promise<void> {
		setStage({ name: 'reading' });
		await waitForPaint();
		await getNextStage().then(setStage, showReadError);
	}

	function showPreview(nextFiles: PickedFile[], nextOptions: ImportOptions): Promise<void> {
		setFiles(nextFiles);
		setOptions(nextOptions);
		return readFiles(async () => ({ name: 'preview', preview: await previewFiles(context, nextFiles, nextOptions) }));
	}

	async function chooseFiles(): Promise<void> {
		try {
			const pickedFiles = await context.adapters.filePicker.pickFiles();
			if (pickedFiles.length > 0) await showPreview(pickedFiles, {});
		} catch (error) {
			setFiles([]);
			showFailure(error, 'fileReadFailed', chooseFiles);
		}
	}

	async function showColumnMatch(): Promise<void> {
		const [file] = files;
		if (options.columnMatch) setStage({ name: 'columnMatch', match: options.columnMatch });
		else if (file) await readFiles(async () => ({ name: 'columnMatch', match: await readColumnMatch(file) }));
	}

	async function readReminders(getNextStage: () => Promise<ImportStage>): Promise<void> {
		setStage({ name: 'reading' });
		await getNextStage().then(setStage, error => showFailure(error, 'remindersReadFailed', chooseReminders));
	}

	function chooseReminders(): Promise<void> {
		return readReminders(async () => {
			const lists = await readReminderLists(context);
			return lists === null ? { name: 'remindersDenied' } : { name: 'reminderLists', lists };
		});
	}

	async function runWrite(
		outcome: ImportOutcome,
		write: (onProgress: ProgressListener) => Promise<void>,
	): Promise<void> {
		setStage({ name: 'writing', fraction: 0 });
		try {
			await write(fraction => setStage({ name: 'writing', fraction }));
			setStage({ name: 'result', outcome });
		} catch (error) {
			showFailure(error, 'writeFailed', () => runWrite(outcome, write));
		}
	}

	return {
		stage,
		fileNames: files.map(file => file.name),
		showSources,
		/** Returns to the matched columns from the stages that follow them, otherwise to the sources. */
		goBack: options.columnMatch && stage.name !== 'columnMatch' ? showColumnMatch : showSources,
		chooseFiles,
		showColumnMatch,
		applyColumnMatch: (columnMatch: ColumnMatch) => showPreview(files, { columnMatch }),
		applyDateOrder: (dateOrder: DateOrder) => showPreview(files, { ...options, dateOrder }),
		chooseReminders,
		selectReminderLists: (lists: SystemReminderList[]) =>
			readReminders(async () => ({ name: 'preview', preview: await previewReminderLists(context, lists) })),
		addCards: ({ rows, counts }: CardImportPreview) =>
			runWrite({ name: 'added', counts }, onProgress => importCards(context, rows, onProgress)),
		mergeBackup: ({ backup, counts, mergeCounts }: BackupImportPreview) =>
			runWrite(
				{ name: 'merged', counts, changedCount: mergeCounts.addedCount + mergeCounts.updatedCount },
				onProgress => mergeBackup(context, backup, onProgress),
			),
		replaceWithBackup: ({ backup, counts }: BackupImportPreview) =>
			runWrite({ name: 'restored', counts }, onProgress => replaceWithBackup(context, backup, onProgress)),
	};
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
