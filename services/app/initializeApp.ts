import { ONBOARDED_FLAG } from '@/config/onboarding';
import { loadState } from '@/db/loadTables';
import { compactDatabase, hasUserData } from '@/db/maintenance';
import { prepareDatabase } from '@/db/prepareDatabase';
import { finishInterruptedDeletion } from '@/services/backup/deleteAllData';
import { runWithSnapshot } from '@/services/backup/snapshots';
import { purgeExpiredCards } from '@/services/cards/purgeCards';
import { refreshDay } from '@/services/hand/refreshDay';
import { createAppStore } from '@/store/appStore';
import type { Adapters } from '@/types/adapters';
import type { Database } from '@/types/adapters/database';

import type { AppContext } from './AppContext';
import { waitUntilIdle } from './backgroundTasks';
import { reportDatabaseFailure, watchForDamage } from './databaseFailure';
import { recordError } from './errorLog';
import { readFlags, startFlagReadRetries } from './flags';
import { readPermissions } from './permissions';
import { startSubscribers } from './startSubscribers';

const runningApps = new WeakMap<Adapters, Promise<AppContext>>();

function prepareStoredDatabase(adapters: Adapters, database: Database): Promise<void> {
	return prepareDatabase(database, {
		async runMigration(migrate) {
			await runWithSnapshot({ adapters, database }, 'migration', migrate);
			// Without it, the pages that a migration frees would stay in the file and in every snapshot.
			await compactDatabase(database).catch((error: unknown) => recordError(adapters, 'compactDatabase', error));
		},
	});
}

/** Returns the fallback for flags that cannot be read. Someone who has stored anything has finished onboarding. */
async function inferFlags(database: Database): Promise<Record<string, string>> {
	return (await hasUserData(database)) ? { [ONBOARDED_FLAG]: 'true' } : {};
}

async function createContext(adapters: Adapters, database: Database): Promise<AppContext> {
	await prepareStoredDatabase(adapters, database);
	const [storedState, flags, permissions] = await Promise.all([
		loadState(database, adapters.clock.getNow()),
		readFlags(adapters).catch((error: unknown) => recordError(adapters, 'readFlags', error)),
		readPermissions(adapters.permissions),
	]);
	const store = createAppStore({
		...storedState,
		flags: flags ?? (await inferFlags(database)),
		permissions,
		isForeground: adapters.lifecycle.isForeground(),
		deviceLocale: adapters.device.getLocale(),
		toast: null,
		databaseFailure: null,
	});
	const context: AppContext = {
		adapters,
		store,
		...watchForDamage(database, error => reportDatabaseFailure(context, 'damaged', error)),
		backgroundTasks: new Set(),
		subscriptions: [],
	};
	if (!flags) startFlagReadRetries(context);
	return context;
}

async function startApp(adapters: Adapters): Promise<AppContext> {
	const database = await adapters.databaseProvider.open();
	const context = await createContext(adapters, database).catch(async (error: unknown) => {
		await database.close();
		throw error;
	});
	await finishInterruptedDeletion(context);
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
		app.catch((error: unknown) => {
			runningApps.delete(adapters);
			recordError(adapters, 'initializeApp', error);
		});
	}
	return app;
}

/** Finishes pending work, unsubscribes and closes the database. `initializeApp` can then start the app again. */
export async function stopApp(context: AppContext): Promise<void> {
	for (const unsubscribe of context.subscriptions.splice(0)) unsubscribe();
	await waitUntilIdle(context);
	try {
		await context.database.close();
	} finally {
		runningApps.delete(context.adapters);
	}
}

/** Stops the app of `adapters` if it runs. A headless task may have started it behind the recovery screen. */
export async function stopRunningApp(adapters: Adapters): Promise<void> {
	const context = await runningApps.get(adapters)?.catch(() => undefined);
	if (context) await stopApp(context);
}
