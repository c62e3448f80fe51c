import { shallow } from 'zustand/vanilla/shallow';

import type { AppState } from '@/store/appStore';

import type { AppContext } from './AppContext';

/** Queues work that no caller awaits. A task reports expected failures itself; anything else is logged. */
export function runInBackground(context: AppContext, task: () => Promise<unknown>): void {
	context.backgroundQueue.enqueue(task).catch((error: unknown) => console.error('Background task failed:', error));
}

/**
 * Runs `reconcile` now and whenever an element of `selectInputs(state)` changes. It runs after pending writes
 * have been committed or rolled back, and once for a burst of changes.
 */
export function startReconciler(
	context: AppContext,
	selectInputs: (state: AppState) => unknown[],
	reconcile: () => Promise<void>,
): void {
	let isQueued = false;

	function queueReconciliation() {
		if (isQueued) return;
		isQueued = true;
		runInBackground(context, async () => {
			await context.databaseQueue.waitUntilIdle();
			isQueued = false;
			await reconcile();
		});
	}

	context.subscriptions.push(
		context.store.subscribe((state, previousState) => {
			if (!shallow(selectInputs(state), selectInputs(previousState))) queueReconciliation();
		}),
	);
	queueReconciliation();
}

/** Resolves when every write and all the work that follows from it has finished. Headless tasks await it. */
export async function waitUntilIdle({ databaseQueue, backgroundQueue }: AppContext): Promise<void> {
	while (!databaseQueue.isIdle || !backgroundQueue.isIdle) {
		await databaseQueue.waitUntilIdle();
		await backgroundQueue.waitUntilIdle();
	}
}
