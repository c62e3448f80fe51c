import type { Adapters } from '@/types/adapters';
import type { DatabaseProvider } from '@/types/adapters/database';

import { FakeExternalStorage } from './backup/FakeExternalStorage';
import { FakeFileSharer } from './backup/FakeFileSharer';
import { FakeSnapshotStorage } from './backup/FakeSnapshotStorage';
import { FakeCalendarStore } from './calendar/FakeCalendarStore';
import { FakeClipboard } from './capture/FakeClipboard';
import { FakeSharedTextReceiver } from './capture/FakeSharedTextReceiver';
import { FakeSpeechRecognizer } from './capture/FakeSpeechRecognizer';
import { DatabaseFaults } from './core/DatabaseFaults';
import type { FakeClock } from './core/FakeClock';
import { FakeDevice } from './core/FakeDevice';
import { FakeFlagStorage } from './core/FakeFlagStorage';
import { FakeHaptics } from './core/FakeHaptics';
import { FakeIdGenerator } from './core/FakeIdGenerator';
import { FakeLifecycle } from './core/FakeLifecycle';
import { FakePermissions } from './core/FakePermissions';
import { FakeFocusAlert } from './focus/FakeFocusAlert';
import { FakeFocusCalendar } from './focus/FakeFocusCalendar';
import { FakeFocusCountdown } from './focus/FakeFocusCountdown';
import { FakeHomeWidget } from './focus/FakeHomeWidget';
import { FakeFilePicker } from './import/FakeFilePicker';
import { FakeSystemReminderStore } from './import/FakeSystemReminderStore';
import { FakeLocationMonitor } from './reminders/FakeLocationMonitor';
import { FakeNotifier } from './reminders/FakeNotifier';

/** The preview's provider is the real one, whose file the browser's snapshot storage replaces. */
type ReplaceableProvider = DatabaseProvider & { replaceFile?(bytes: Uint8Array): void };

export function createFakeAdapters(baseProvider: ReplaceableProvider, clock: FakeClock) {
	const databaseFaults = new DatabaseFaults();
	const databaseProvider = databaseFaults.wrapProvider(baseProvider);
	const permissions = new FakePermissions();

	function replaceDatabaseFile(bytes: Uint8Array) {
		databaseProvider.replaceFile?.(bytes);
		databaseFaults.isOpenFailing = false;
	}

	const adapters = {
		clock,
		databaseProvider,
		permissions,
		lifecycle: new FakeLifecycle(),
		device: new FakeDevice(),
		haptics: new FakeHaptics(),
		flagStorage: new FakeFlagStorage(),
		idGenerator: new FakeIdGenerator(),
		calendarStore: new FakeCalendarStore(permissions),
		speechRecognizer: new FakeSpeechRecognizer(),
		sharedTextReceiver: new FakeSharedTextReceiver(),
		clipboard: new FakeClipboard(),
		focusAlert: new FakeFocusAlert(),
		focusCalendar: new FakeFocusCalendar(permissions),
		focusCountdown: new FakeFocusCountdown(),
		homeWidget: new FakeHomeWidget(clock),
		notifier: new FakeNotifier(clock),
		locationMonitor: new FakeLocationMonitor(),
		LocationMap: null as Adapters['LocationMap'],
		filePicker: new FakeFilePicker(),
		systemReminderStore: new FakeSystemReminderStore(permissions),
		externalStorage: new FakeExternalStorage(),
		fileSharer: new FakeFileSharer(),
		snapshotStorage: new FakeSnapshotStorage(replaceDatabaseFile),
	} satisfies Adapters;
	return { ...adapters, databaseFaults };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
