import type { Adapters } from '@/types/adapters';
import type { DatabaseProvider } from '@/types/adapters/database';

import { createBackupFakes } from './backup/createBackupFakes';
import { createCalendarFakes } from './calendar/createCalendarFakes';
import { createCaptureFakes } from './capture/createCaptureFakes';
import { createCoreFakes } from './core/createCoreFakes';
import type { FakeClock } from './core/FakeClock';
import { createFocusFakes } from './focus/createFocusFakes';
import { createImportFakes } from './import/createImportFakes';
import { createRemindersFakes } from './reminders/createRemindersFakes';

export function createFakeAdapters(databaseProvider: DatabaseProvider, clock: FakeClock) {
	const core = createCoreFakes(databaseProvider, clock);
	return {
		...core,
		...createCalendarFakes(core),
		...createCaptureFakes(core),
		...createFocusFakes(core),
		...createRemindersFakes(core),
		...createImportFakes(core),
		...createBackupFakes(core),
	} satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
