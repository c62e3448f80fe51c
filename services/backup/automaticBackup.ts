import { millisecondsInHour } from 'date-fns/constants';

import { AUTOMATIC_BACKUP_FLAG, LAST_BACKUP_FLAG, MAX_AUTOMATIC_BACKUP_COUNT } from '@/config/backup';
import { checkDatabaseIntegrity } from '@/db/integrity';
import { selectCardCount } from '@/db/maintenance';
import { getAutomaticBackup, type AutomaticBackup } from '@/lib/backup/backupFlags';
import { runQuery } from '@/services/actions/runQuery';
import { readMoment } from '@/services/actions/syncClock';
import type { AppContext } from '@/services/app/AppContext';
import { runInBackground } from '@/services/app/backgroundTasks';
import { recordError } from '@/services/app/errorLog';
import { setFlag } from '@/services/app/flags';
import { TaskQueue } from '@/services/app/TaskQueue';
import type { OpenDirectory } from '@/types/adapters/backup';

import { backupExporter, buildExportFile } from './exportData';
import { COPY_TIMEOUT_MS, subscribeToDailyUse } from './startDailySnapshots';

/** Leaving the app renews the day's file at most this often. */
export const BACKUP_RENEWAL_INTERVAL_MS = millisecondsInHour;

/** Backups run one at a time, because each one replaces the list of files. */
const backupQueues = new WeakMap<AppContext, TaskQueue>();

function getBackupState({ store }: AppContext): AutomaticBackup | undefined {
	return getAutomaticBackup(store.getState().flags);
}

/** Does nothing if the automatic backup has been turned off meanwhile. */
async function updateBackupState(context: AppContext, changes: Partial<AutomaticBackup>): Promise<void> {
	const state = getBackupState(context);
	if (state) await setFlag(context, AUTOMATIC_BACKUP_FLAG, JSON.stringify({ ...state, ...changes }));
}

/** Writes a new file before it deletes any, so a failure never loses a backup. */
async function writeAndRotateBackups(
	context: AppContext,
	directory: OpenDirectory,
	oldFiles: AutomaticBackup['files'],
) {
	const { tables } = context.store.getState();
	const now = readMoment(context);
	await runQuery(context, checkDatabaseIntegrity);
	const file = await buildExportFile(context, backupExporter, now);
	if (typeof file === 'string') return updateBackupState(context, { failure: 'tooLarge' });

	const clockTime = `${now.time}:${now.instant.slice(17, 19)}`.replaceAll(':', '');
	const id = await directory.writeFile({ ...file, name: `handful-${now.calendarDate}-${clockTime}-backup.json` });
	const files = [
		{ id, localDate: now.calendarDate, createdAt: now.instant },
		...oldFiles.filter(({ localDate }) => localDate !== now.calendarDate),
	].slice(0, MAX_AUTOMATIC_BACKUP_COUNT);
	const hasPendingChanges = context.store.getState().tables !== tables;
	await updateBackupState(context, { files, hasPendingChanges, failure: null });
	await setFlag(context, LAST_BACKUP_FLAG, now.instant);

	for (const oldFile of oldFiles) {
		if (files.some(keptFile => keptFile.id === oldFile.id)) continue;
		await directory
			.deleteFile(oldFile.id)
			.catch((error: unknown) => recordError(context.adapters, 'deleteBackup', error));
	}
}

async function attemptBackup(context: AppContext): Promise<void> {
	const state = getBackupState(context);
	if (!state) return;
	let directory: OpenDirectory | undefined;
	try {
		directory = await context.adapters.externalStorage.openDirectory(state.directory.reference);
		await updateBackupState(context, { directory: { reference: directory.reference, name: directory.name } });
		// An empty deck must not displace the backups of a full one.
		if ((await runQuery(context, selectCardCount)) === 0) await updateBackupState(context, { failure: null });
		else await writeAndRotateBackups(context, directory, state.files);
	} catch (error) {
		recordError(context.adapters, 'automaticBackup', error);
		await updateBackupState(context, { failure: directory ? 'writeFailed' : 'directoryMissing' });
	}
}

function enqueueBackupTask(context: AppContext, task: () => Promise<void>): Promise<void> {
	const queue = backupQueues.get(context) ?? new TaskQueue();
	backupQueues.set(context, queue);
	return runInBackground(context, () => queue.enqueue(task), { name: 'automaticBackup', timeoutMs: COPY_TIMEOUT_MS });
}

/** Writes a backup to the chosen directory. It never rejects; the state of the automatic backup holds the outcome. */
export function runAutomaticBackup(context: AppContext): Promise<void> {
	return enqueueBackupTask(context, () => attemptBackup(context));
}

/** Lets the user pick a directory and writes a backup to it. It rejects if the picker fails. */
export async function chooseBackupDirectory(context: AppContext): Promise<void> {
	const directory = await context.adapters.externalStorage.pickDirectory().catch((error: unknown) => {
		recordError(context.adapters, 'pickDirectory', error);
		throw error;
	});
	if (directory === null) return;
	await enqueueBackupTask(context, async () => {
		// The files in a directory that the user has left stay there.
		const previousState = getBackupState(context);
		const files = previousState?.directory.reference === directory.reference ? previousState.files : [];
		const state: AutomaticBackup = { directory, files, hasPendingChanges: true, failure: null };
		await setFlag(context, AUTOMATIC_BACKUP_FLAG, JSON.stringify(state));
		await attemptBackup(context);
	});
}

/** The files stay in the directory. */
export function turnOffAutomaticBackup(context: AppContext): Promise<void> {
	return setFlag(context, AUTOMATIC_BACKUP_FLAG, null);
}

/** In the foreground only the day's first backup runs, because it occupies the JavaScript thread. */
function isBackupNeeded(context: AppContext): boolean {
	const state = getBackupState(context);
	if (!state?.hasPendingChanges && !state?.failure) return false;
	const now = readMoment(context);
	const [lastFile] = state.files;
	if (state.failure !== null || lastFile?.localDate !== now.calendarDate) return true;
	const ageMs = Math.abs(Date.parse(now.instant) - Date.parse(lastFile.createdAt));
	return !context.store.getState().isForeground && ageMs >= BACKUP_RENEWAL_INTERVAL_MS;
}

/** While a directory is chosen, backs up on each day with changes: after opening the app, and on leaving it. */
export function startAutomaticBackups(context: AppContext): void {
	function enqueueBackupIfNeeded() {
		if (!getBackupState(context)) return;
		void enqueueBackupTask(context, async () => {
			if (isBackupNeeded(context)) await attemptBackup(context);
		});
	}

	subscribeToDailyUse(context, enqueueBackupIfNeeded);
	context.subscriptions.push(
		context.store.subscribe((state, previousState) => {
			if (state.tables !== previousState.tables && getBackupState(context)?.hasPendingChanges === false) {
				void updateBackupState(context, { hasPendingChanges: true });
			}
			if (previousState.isForeground && !state.isForeground) enqueueBackupIfNeeded();
		}),
	);
}
