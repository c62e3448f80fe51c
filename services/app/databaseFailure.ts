import { isDamageError } from '@/db/integrity';
import type { AppState } from '@/store/appStore';
import type { Database } from '@/types/adapters/database';

import type { AppContext } from './AppContext';
import { recordError } from './errorLog';
import { TaskQueue } from './TaskQueue';

/** Leads to the recovery screen, and stops the subscribers so that nothing more is derived from the store. */
export function reportDatabaseFailure(
	{ adapters, store, subscriptions }: AppContext,
	databaseFailure: NonNullable<AppState['databaseFailure']>,
	error: unknown,
): void {
	if (store.getState().databaseFailure !== null) return;
	recordError(adapters, `databaseFailure.${databaseFailure}`, error);
	for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
	store.setState({ databaseFailure });
}

/**
 * Returns a connection and a queue that call `onDamage` for damage, whichever caller meets it and even if that caller
 * handles the error. The connection sees what SQLite reports, and the queue what a task finds in the rows.
 */
export function watchForDamage(
	connection: Database,
	onDamage: (error: unknown) => void,
): Pick<AppContext, 'database' | 'databaseQueue'> {
	function inspectError(error: unknown): never {
		if (isDamageError(error)) onDamage(error);
		throw error;
	}

	class DamageWatchingQueue extends TaskQueue {
		override enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
			return super.enqueue(() => task().catch(inspectError));
		}
	}

	return {
		databaseQueue: new DamageWatchingQueue(),
		database: {
			...connection,
			query: <Row>(...args: Parameters<Database['query']>) => connection.query<Row>(...args).catch(inspectError),
			runTransaction: work => connection.runTransaction(work).catch(inspectError),
		},
	};
}
