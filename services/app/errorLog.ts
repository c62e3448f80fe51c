import {
	addErrorEntry,
	createErrorEntry,
	errorEntriesSchema,
	formatErrorEntries,
	type ErrorEntry,
} from '@/lib/backup/errorEntries';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import type { Adapters } from '@/types/adapters';

import { LAUNCH_READ_TIMEOUT_MS, withTimeout } from './withTimeout';

export const ERROR_LOG_FLAG = 'errorLog';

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

function updateErrorLog(adapters: Adapters, update: (entries: ErrorEntry[]) => ErrorEntry[]): void {
	const updatedLog = readErrorLog(adapters).then(update);
	errorLogs.set(adapters, updatedLog);
	updatedLog
		.then(entries => adapters.flagStorage.write(ERROR_LOG_FLAG, entries.length > 0 ? JSON.stringify(entries) : null))
		// A failure of the log has nowhere to be logged.
		.catch(() => undefined);
}

/** Adds `error` to the local log, without its message. `source` is a constant that names the operation. */
export function recordError(adapters: Adapters, source: string, error: unknown): void {
	const entry = createErrorEntry(source, error, adapters.clock.getNow().toISOString());
	updateErrorLog(adapters, entries => addErrorEntry(entries, entry));
}

export function clearErrorLog(adapters: Adapters): void {
	updateErrorLog(adapters, () => []);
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
