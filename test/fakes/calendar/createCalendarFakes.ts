import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

export function createCalendarFakes(core: CoreFakes) {
	return {};
}
