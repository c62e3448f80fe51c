import { readAllRows } from '@/db/rowSet';
import type { AppContext } from '@/services/app/AppContext';
import { waitUntilIdle } from '@/services/app/backgroundTasks';
import { initializeApp } from '@/services/app/initializeApp';
import type { RowSet } from '@/types/tables';
import { router } from 'expo-router';

import { createPreviewAdapters, type PreviewAdapters } from './adapters/createPreviewAdapters';
import { type Seed, writeSeed } from './writeSeed';

/** What the control panel and the end-to-end tests can reach in the running app. */
export interface Preview {
	fakes: PreviewAdapters;
	router: typeof router;
	/** Fills a fresh installation. Call it from `prepareLaunch`, before the app opens the database. */
	writeSeed(seed: Seed): Promise<void>;
	getContext(): Promise<AppContext>;
	waitUntilIdle(): Promise<void>;
	readRows(): Promise<RowSet>;
}

declare global {
	interface Window {
		preview?: Preview;
		/** Set by the page that hosts the app. The app mounts after it resolves. */
		prepareLaunch?: () => Promise<void>;
	}
}

export function createPreview(): Preview {
	const fakes = createPreviewAdapters();
	const getContext = () => initializeApp(fakes);
	return {
		fakes,
		router,
		writeSeed: seed => writeSeed(fakes, seed),
		getContext,
		// An app whose database failed to open has no pending work.
		waitUntilIdle: () => getContext().then(waitUntilIdle, () => undefined),
		async readRows() {
			const { database, databaseQueue } = await getContext();
			return databaseQueue.enqueue(() => readAllRows(database));
		},
	};
}
