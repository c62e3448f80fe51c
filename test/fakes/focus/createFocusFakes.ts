import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

export function createFocusFakes(core: CoreFakes) {
	return {};
}
