import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

export function createCaptureFakes(core: CoreFakes) {
	return {};
}
