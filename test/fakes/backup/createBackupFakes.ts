import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

import { FakeExternalStorage } from './FakeExternalStorage';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeSnapshotStorage } from './FakeSnapshotStorage';

export function createBackupFakes(_core: CoreFakes) {
	return {
		externalStorage: new FakeExternalStorage(),
		fileSharer: new FakeFileSharer(),
		snapshotStorage: new FakeSnapshotStorage(),
	};
}
