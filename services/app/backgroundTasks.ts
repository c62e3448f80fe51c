import { shallow } from 'zustand/vanilla/shallow';

import type { AppState } from '@/store/appStore';

import type { AppContext } from './AppContext';
import { recordError } from './errorLog';
import { withTimeout } from './withTimeout';

/** Below the 30 seconds that iOS and Android give a task without an interface. */
export const BACKGROUND_TASK_TIMEOUT_MS = 20_000;

export interface BackgroundTaskOptions {
	/** Identifies the task in the error log. */
	name?: string;
	timeoutMs?: number;
	/** Called when the task rejects or times out. A reconciler calls it once for consecutive failures. */
	onFailure?: () => void;
}

const DEFAULT_TASK_NAME = 'Background task';

function trackTask({ backgroundTasks }: AppContext, task: Promise<void>): void {
	backgroundTasks.add(task);
	void task.finally(() => backgroundTasks.delete(task));
}

async function runWithTimeout(task: () => Promise<unknown>, options: BackgroundTaskOptions): Promise<void> {
	await withTimeout(task(), options.timeoutMs ?? BACKGROUND_TASK_TIMEOUT_MS, options.name ?? DEFAULT_TASK_NAME);
}

function reportFailure({ adapters }: AppContext, error: unknown, options: BackgroundTaskOptions): void {
	recordError(adapters, options.name ?? DEFAULT_TASK_NAME, error);
	options.onFailure?.();
}

/** Starts `task` at once, so that one that hangs delays no other. Resolves when it has finished, failed or timed out. */
export function runInBackground(
	context: AppContext,
	task: () => Promise<unknown>,
	options: BackgroundTaskOptions = {},
): Promise<void> {
	const run = runWithTimeout(task, options).catch((error: unknown) => reportFailure(context, error, options));
	trackTask(context, run);
	return run;
}

/**
 * Runs `reconcile` now and whenever an element of `selectInputs(state)` changes: after pending writes have been
 * committed or rolled back, one run at a time, and once for a burst of changes. After a rejection or a timeout it
 * also runs each minute and on each change of `isForeground`, until it succeeds. Returns a function that requests a run.
 */
export function startReconciler(
	context: AppContext,
	selectInputs: (state: AppState) => unknown[],
	reconcile: () => Promise<void>,
	options: BackgroundTaskOptions = {},
): () => void {
	let lastRun = Promise.resolve();
	let isRequested = false;
	let isFailing = false;

	async function runReconciliation(): Promise<void> {
		await context.databaseQueue.waitUntilIdle();
		isRequested = false;
		try {
			await runWithTimeout(reconcile, options);
			isFailing = false;
		} catch (error) {
			if (!isFailing) reportFailure(context, error, options);
			isFailing = true;
		}
	}

	function requestReconciliation(): void {
		if (isRequested) return;
		isRequested = true;
		lastRun = lastRun.then(runReconciliation);
		trackTask(context, lastRun);
	}

	context.subscriptions.push(
		context.store.subscribe((state, previousState) => {
			const isRetryTime = state.time !== previousState.time || state.isForeground !== previousState.isForeground;
			if ((isFailing && isRetryTime) || !shallow(selectInputs(state), selectInputs(previousState))) {
				requestReconciliation();
			}
		}),
	);
	requestReconciliation();
	return requestReconciliation;
}

/** Resolves when every write and all the work that follows from it has finished or timed out. */
export async function waitUntilIdle({ databaseQueue, backgroundTasks }: AppContext): Promise<void> {
	while (!databaseQueue.isIdle || backgroundTasks.size > 0) {
		await databaseQueue.waitUntilIdle();
		await Promise.all(backgroundTasks);
	}
}
