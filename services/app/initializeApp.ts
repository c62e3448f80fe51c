import { loadState } from '@/db/loadTables';
import { prepareDatabase } from '@/db/prepareDatabase';
import { saveSnapshot } from '@/services/backup/snapshots';
import { purgeExpiredCards } from '@/services/cards/purgeCards';
import { refreshDay } from '@/services/hand/refreshDay';
import { createAppStore } from '@/store/appStore';
import type { Adapters } from '@/types/adapters';
import type { Database } from '@/types/adapters/database';

import type { AppContext } from './AppContext';
import { waitUntilIdle } from './backgroundTasks';
import { readPermissions } from './permissions';
import { startSubscribers } from './startSubscribers';
import { TaskQueue } from './TaskQueue';

const runningApps = new WeakMap<Adapters, Promise<AppContext>>();

async function createContext(adapters: Adapters, database: Database): Promise<AppContext> {
	await prepareDatabase(database, { onBeforeMigration: () => saveSnapshot(adapters, database, 'migration') });
	const [storedState, flags, permissions] = await Promise.all([
		loadState(database, adapters.clock.getNow()),
		adapters.flagStorage.readAll(),
		readPermissions(adapters.permissions),
	]);
	const store = createAppStore({
		...storedState,
		flags,
		permissions,
		isForeground: adapters.lifecycle.isForeground(),
		deviceLocale: adapters.device.getLocale(),
		toast: null,
	});
	return {
		adapters,
		database,
		store,
		databaseQueue: new TaskQueue(),
		backgroundQueue: new TaskQueue(),
		subscriptions: [],
	};
}

async function startApp(adapters: Adapters): Promise<AppContext> {
	const database = await adapters.databaseProvider.open();
	const context = await createContext(adapters, database).catch(async (error: unknown) => {
		await database.close();
		throw error;
	});
	startSubscribers(context);
	await Promise.all([refreshDay(context), purgeExpiredCards(context)]);
	return context;
}

/**
 * Starts the app once per `adapters` object; the interface and the headless tasks all await the same start.
 * It rejects if the database cannot be opened or read, and the next call tries again.
 */
export function initializeApp(adapters: Adapters): Promise<AppContext> {
	let app = runningApps.get(adapters);
	if (!app) {
		app = startApp(adapters);
		runningApps.set(adapters, app);
		app.catch(() => runningApps.delete(adapters));
	}
	return app;
}

/** Finishes pending work, unsubscribes and closes the database. `initializeApp` can then start the app again. */
export async function stopApp(context: AppContext): Promise<void> {
	for (const unsubscribe of context.subscriptions) unsubscribe();
	await waitUntilIdle(context);
	await context.database.close();
	runningApps.delete(context.adapters);
}
