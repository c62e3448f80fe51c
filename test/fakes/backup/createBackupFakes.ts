import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

export function createBackupFakes(core: CoreFakes) {
	return {};
}
