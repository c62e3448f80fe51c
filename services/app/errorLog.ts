import {
	addErrorEntry,
	createErrorEntry,
	errorEntriesSchema,
	formatErrorEntries,
	type ErrorEntry,
} from '@/lib/errorEntries';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import type { Adapters } from '@/types/adapters';

import { LAUNCH_READ_TIMEOUT_MS, withTimeout } from './withTimeout';

export const ERROR_LOG_FLAG = 'errorLog';
const FATAL_WRITE_TIMEOUT_MS = 1000;

// The log needs neither the database nor a running app, and stays in memory if flag storage fails.
const errorLogs = new WeakMap<Adapters, Promise<ErrorEntry[]>>();

/** Resolves to the logged errors, most recent first. It never rejects. */
export function readErrorLog(adapters: Adapters): Promise<ErrorEntry[]> {
	return (
		errorLogs.get(adapters) ??
		withTimeout(adapters.flagStorage.readAll(), LAUNCH_READ_TIMEOUT_MS, 'readErrorLog').then(
			flags => parseJsonFlag(flags[ERROR_LOG_FLAG], errorEntriesSchema) ?? [],
			() => [],
		)
	);
}

/** Resolves when the log is stored. It never rejects, because a failure of the log has nowhere to be logged. */
function updateErrorLog(adapters: Adapters, update: (entries: ErrorEntry[]) => ErrorEntry[]): Promise<void> {
	const updatedLog = readErrorLog(adapters).then(update);
	errorLogs.set(adapters, updatedLog);
	return updatedLog
		.then(entries => adapters.flagStorage.write(ERROR_LOG_FLAG, entries.length > 0 ? JSON.stringify(entries) : null))
		.catch(() => undefined);
}

function storeError(adapters: Adapters, source: string, error: unknown): Promise<void> {
	const entry = createErrorEntry(source, error, adapters.clock.getNow().toISOString());
	return updateErrorLog(adapters, entries => addErrorEntry(entries, entry));
}

/** Adds `error` to the local log, without its message. `source` is a constant that names the operation. */
export function recordError(adapters: Adapters, source: string, error: unknown): void {
	void storeError(adapters, source, error);
}

/** Like `recordError`, but resolves once the log is stored or the write has timed out. */
export function recordFatalError(adapters: Adapters, source: string, error: unknown): Promise<void> {
	return withTimeout(storeError(adapters, source, error), FATAL_WRITE_TIMEOUT_MS, 'storeError').catch(() => undefined);
}

export function clearErrorLog(adapters: Adapters): void {
	void updateErrorLog(adapters, () => []);
}

export async function shareErrorLog(adapters: Adapters): Promise<void> {
	const bytes = new TextEncoder().encode(formatErrorEntries(await readErrorLog(adapters)));
	await adapters.fileSharer.shareFile({
		name: 'handful-errors.txt',
		bytes,
		mimeType: 'text/plain',
		uti: 'public.plain-text',
	});
}
