import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

import { FakeCalendarStore } from './FakeCalendarStore';

export function createCalendarFakes(core: CoreFakes) {
	return { calendarStore: new FakeCalendarStore(core.permissions) };
}
