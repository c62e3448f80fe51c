import type { BackupAdapters } from '@/types/adapters/backup';

export function createBackupAdapters(): BackupAdapters {
	return {};
}
