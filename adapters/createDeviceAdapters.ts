import type { Adapters } from '@/types/adapters';

import { externalStorage } from './backup/externalStorage';
import { createFileSharer } from './backup/fileSharer';
import { createSnapshotStorage, finishDatabaseReplacement } from './backup/snapshotStorage';
import { createCalendarStore } from './calendar/createCalendarStore';
import { createSharedTextReceiver } from './capture/createSharedTextReceiver';
import { createSpeechRecognizer } from './capture/createSpeechRecognizer';
import { asyncFlagStorage } from './core/asyncFlagStorage';
import { uuidGenerator } from './core/expoCrypto';
import { sqliteDatabaseProvider } from './core/sqliteDatabase';
import { appLifecycle, expoClipboard, expoDevice, expoHaptics, systemClock } from './core/systemAdapters';
import { focusAlert } from './focus/focusAlert';
import { focusCalendar } from './focus/focusCalendar';
import { focusCountdown } from './focus/focusCountdown';
import { homeWidget } from './focus/handWidget';
import { filePicker } from './import/filePicker';
import { systemReminderStore } from './import/systemReminderStore';
import { createLocationMonitor } from './reminders/createLocationMonitor';
import { createNotifier } from './reminders/createNotifier';
import { createPermissions } from './reminders/createPermissions';
import { getLocationMap } from './reminders/getLocationMap';

export function createDeviceAdapters(): Adapters {
	return {
		clock: systemClock,
		lifecycle: appLifecycle,
		device: expoDevice,
		haptics: expoHaptics,
		flagStorage: asyncFlagStorage,
		idGenerator: uuidGenerator,
		databaseProvider: {
			...sqliteDatabaseProvider,
			open: () => finishDatabaseReplacement().then(sqliteDatabaseProvider.open),
		},
		permissions: createPermissions(),

		calendarStore: createCalendarStore(),

		speechRecognizer: createSpeechRecognizer(),
		sharedTextReceiver: createSharedTextReceiver(),
		clipboard: expoClipboard,

		focusAlert,
		focusCalendar,
		focusCountdown,
		homeWidget,

		notifier: createNotifier(),
		locationMonitor: createLocationMonitor(),
		LocationMap: getLocationMap(),

		filePicker,
		systemReminderStore,

		externalStorage,
		fileSharer: createFileSharer(),
		snapshotStorage: createSnapshotStorage(),
	};
}
