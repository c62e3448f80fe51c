import type { BackupAdapters } from '@/types/adapters/backup';

import { createFileSharer } from './fileSharer';
import { installCryptoPolyfill } from './installCryptoPolyfill';
import { createSnapshotStorage } from './snapshotStorage';

export function createBackupAdapters(): BackupAdapters {
	installCryptoPolyfill();
	return { fileSharer: createFileSharer(), snapshotStorage: createSnapshotStorage() };
}
