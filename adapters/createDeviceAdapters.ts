import type { Adapters } from '@/types/adapters';

import { createBackupAdapters } from './backup/createBackupAdapters';
import { createCalendarAdapters } from './calendar/createCalendarAdapters';
import { createCaptureAdapters } from './capture/createCaptureAdapters';
import { appLifecycle } from './core/appLifecycle';
import { asyncFlagStorage } from './core/asyncFlagStorage';
import { expoDevice } from './core/expoDevice';
import { expoHaptics } from './core/expoHaptics';
import { sqliteDatabaseProvider } from './core/sqliteDatabase';
import { systemClock } from './core/systemClock';
import { uuidGenerator } from './core/uuidGenerator';
import { createFocusAdapters } from './focus/createFocusAdapters';
import { createImportAdapters } from './import/createImportAdapters';
import { createPermissions } from './reminders/createPermissions';
import { createRemindersAdapters } from './reminders/createRemindersAdapters';

export function createDeviceAdapters(): Adapters {
	return {
		clock: systemClock,
		lifecycle: appLifecycle,
		device: expoDevice,
		haptics: expoHaptics,
		flagStorage: asyncFlagStorage,
		idGenerator: uuidGenerator,
		databaseProvider: sqliteDatabaseProvider,
		permissions: createPermissions(),
		...createCalendarAdapters(),
		...createCaptureAdapters(),
		...createFocusAdapters(),
		...createRemindersAdapters(),
		...createImportAdapters(),
		...createBackupAdapters(),
	};
}
