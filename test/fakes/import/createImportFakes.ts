import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

export function createImportFakes(core: CoreFakes) {
	return {};
}
