import type { ImportAdapters } from '@/types/adapters/import';

export function createImportAdapters(): ImportAdapters {
	return {};
}
