import type { BackupAdapters } from './backup';
import type { CalendarAdapters } from './calendar';
import type { CaptureAdapters } from './capture';
import type { CoreAdapters } from './core';
import type { FocusAdapters } from './focus';
import type { ImportAdapters } from './import';
import type { RemindersAdapters } from './reminders';

/** Everything outside JavaScript that the app uses. An entry point supplies it. */
export type Adapters = CoreAdapters &
	CalendarAdapters &
	CaptureAdapters &
	FocusAdapters &
	RemindersAdapters &
	ImportAdapters &
	BackupAdapters;
