import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

export function createRemindersFakes(core: CoreFakes) {
	return {};
}
