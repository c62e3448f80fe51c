import * as v from 'valibot';

import { ONBOARDED_FLAG } from '@/config/onboarding';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import type { Adapters } from '@/types/adapters';

import type { AppContext } from './AppContext';
import { startReconciler } from './backgroundTasks';
import { ERROR_LOG_FLAG, recordError } from './errorLog';
import { LAUNCH_READ_TIMEOUT_MS, withTimeout } from './withTimeout';

const FLAG_WRITE_TIMEOUT_MS = 2000;

/** Drafts are written on every keystroke, so a failure is shown once per launch. */
const contextsWithReportedFailure = new WeakSet<AppContext>();

function isTruncated(name: string, value: string): boolean {
	if (value === '') return name !== ONBOARDED_FLAG;
	return /^[[{]/.test(value) && parseJsonFlag(value, v.unknown()) === undefined;
}

/** Resolves to every stored entry, the error log and truncated values included. */
export function readRawFlags({ flagStorage }: Adapters): Promise<Record<string, string>> {
	return withTimeout(flagStorage.readAll(), LAUNCH_READ_TIMEOUT_MS, 'flagStorage.readAll');
}

/** Resolves to the stored flags, without those that were truncated. It rejects if the storage fails or hangs. */
export async function readFlags(adapters: Adapters): Promise<Record<string, string>> {
	const flags = await readRawFlags(adapters);
	return Object.fromEntries(
		Object.entries(flags).filter(([name, value]) => name !== ERROR_LOG_FLAG && !isTruncated(name, value)),
	);
}

/** Retries the read that failed at launch until it succeeds. A flag that was set meanwhile keeps its value. */
export function startFlagReadRetries(context: AppContext): void {
	async function addStoredFlags() {
		const storedFlags = await readFlags(context.adapters);
		context.store.setState(({ flags }) => ({ flags: { ...storedFlags, ...flags } }));
	}
	startReconciler(context, () => [], addStoredFlags, { name: 'readFlags' });
}

/** Persists a flag, or removes it if `value` is null. It rejects if the storage fails or hangs. */
export function writeFlag({ flagStorage }: Adapters, name: string, value: string | null): Promise<void> {
	return withTimeout(flagStorage.write(name, value), FLAG_WRITE_TIMEOUT_MS, 'flagStorage.write');
}

/** Sets a flag in the store at once and then persists it. A null `value` removes it. It never rejects. */
export async function setFlag(context: AppContext, name: string, value: string | null): Promise<void> {
	const flags = { ...context.store.getState().flags };
	if (value === null) delete flags[name];
	else flags[name] = value;
	context.store.setState({ flags });

	try {
		await writeFlag(context.adapters, name, value);
	} catch (error) {
		recordError(context.adapters, 'setFlag', error);
		if (contextsWithReportedFailure.has(context)) return;
		contextsWithReportedFailure.add(context);
		showToast(context, { tone: 'error', message: i18n.t('backup.flagWriteFailed') });
	}
}
