import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

import { FakeFileSharer } from './FakeFileSharer';
import { FakeSnapshotStorage } from './FakeSnapshotStorage';

export function createBackupFakes(_core: CoreFakes) {
	return { fileSharer: new FakeFileSharer(), snapshotStorage: new FakeSnapshotStorage() };
}
