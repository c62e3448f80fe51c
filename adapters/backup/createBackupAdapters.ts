import type { BackupAdapters } from '@/types/adapters/backup';

import { externalStorage } from './externalStorage';
import { createFileSharer } from './fileSharer';
import { installCryptoPolyfill } from './installCryptoPolyfill';
import { createSnapshotStorage } from './snapshotStorage';

export function createBackupAdapters(): BackupAdapters {
	installCryptoPolyfill();
	return { externalStorage, fileSharer: createFileSharer(), snapshotStorage: createSnapshotStorage() };
}
