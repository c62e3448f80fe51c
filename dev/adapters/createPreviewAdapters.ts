import { asyncFlagStorage } from '@/adapters/core/asyncFlagStorage';
import { uuidGenerator } from '@/adapters/core/expoCrypto';
import { sqliteDatabaseProvider } from '@/adapters/core/sqliteDatabase';
import { appLifecycle } from '@/adapters/core/systemAdapters';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import type { Adapters } from '@/types/adapters';

import { loadPreviewState, savePreviewState } from '../previewState';
import { browserFilePicker } from './browserFilePicker';
import { createBrowserSnapshotStorage } from './browserSnapshotStorage';
import { connectGeofenceTask } from './connectGeofenceTask';
import { createDownloadFileSharer } from './downloadFileSharer';
import { DrawnLocationMap } from './DrawnLocationMap';
import { PreviewClock } from './PreviewClock';
import { PreviewDevice } from './PreviewDevice';
import { createSampleReminderLists } from './sampleReminderLists';

/** Returns the real adapters that work in a browser, and fakes for the rest. */
export function createPreviewAdapters() {
	const state = loadPreviewState();
	const clock = new PreviewClock(state.clockOffsetMs);
	const device = new PreviewDevice(state.locale);
	const fakes = createFakeAdapters(sqliteDatabaseProvider, clock);

	Object.assign(fakes.permissions.statuses, state.permissions);
	fakes.databaseFaults.isOpenFailing = state.isOpenFailing;
	window.addEventListener('pagehide', () =>
		savePreviewState({
			clockOffsetMs: clock.offsetMs,
			permissions: fakes.permissions.statuses,
			isOpenFailing: fakes.databaseFaults.isOpenFailing,
			locale: device.localeOverride,
		}),
	);

	// Real events pass through the fake, so that the panel and the tests can add their own.
	fakes.lifecycle.setForeground(appLifecycle.isForeground());
	appLifecycle.subscribe(isForeground => fakes.lifecycle.setForeground(isForeground));

	fakes.systemReminderStore.lists = createSampleReminderLists(clock.getNow());

	const adapters = {
		...fakes,
		clock,
		device,
		flagStorage: asyncFlagStorage,
		idGenerator: uuidGenerator,
		fileSharer: createDownloadFileSharer(),
		snapshotStorage: createBrowserSnapshotStorage(fakes.databaseFaults),
		filePicker: browserFilePicker,
		LocationMap: DrawnLocationMap,
	} satisfies Adapters;
	connectGeofenceTask(adapters);
	return adapters;
}

export type PreviewAdapters = ReturnType<typeof createPreviewAdapters>;
