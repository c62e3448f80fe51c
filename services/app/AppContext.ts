import type { AppStore } from '@/store/appStore';
import type { Adapters } from '@/types/adapters';
import type { Unsubscribe } from '@/types/adapters/core';
import type { Database } from '@/types/adapters/database';

import type { TaskQueue } from './TaskQueue';

/** The running app: one connection, one store and one set of subscribers. Every service takes it first. */
export interface AppContext {
	adapters: Adapters;
	store: AppStore;
	/** Use it only from a task of `databaseQueue`, normally through `runAction`, `runQuery` or `runBulkWrite`. */
	database: Database;
	databaseQueue: TaskQueue;
	/** The unfinished work that follows from state or from system events. It may itself use the database. */
	backgroundTasks: Set<Promise<void>>;
	/** What `stopApp` must call. */
	subscriptions: Unsubscribe[];
}
