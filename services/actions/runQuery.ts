import type { AppContext } from '@/services/app/AppContext';
import type { SqlExecutor } from '@/types/adapters/database';

/** Reads from the database after every earlier action has been committed or rolled back. */
export function runQuery<Result>(context: AppContext, read: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
	return context.databaseQueue.enqueue(() => read(context.database));
}
