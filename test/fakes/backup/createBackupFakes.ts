import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

import { FakeExternalStorage } from './FakeExternalStorage';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeSnapshotStorage } from './FakeSnapshotStorage';

export function createBackupFakes({ databaseFaults, databaseProvider }: CoreFakes) {
	function replaceDatabaseFile(bytes: Uint8Array) {
		databaseProvider.replaceFile?.(bytes);
		databaseFaults.isOpenFailing = false;
	}
	return {
		externalStorage: new FakeExternalStorage(),
		fileSharer: new FakeFileSharer(),
		snapshotStorage: new FakeSnapshotStorage(replaceDatabaseFile),
	};
}
