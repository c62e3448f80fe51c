import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';
import type { RemindersAdapters } from '@/types/adapters/reminders';

import { FakeLocationMonitor } from './FakeLocationMonitor';
import { FakeNotifier } from './FakeNotifier';

export function createRemindersFakes(core: CoreFakes) {
	return {
		notifier: new FakeNotifier(core.clock),
		locationMonitor: new FakeLocationMonitor(),
		LocationMap: null as RemindersAdapters['LocationMap'],
	};
}
