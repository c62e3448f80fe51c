import type { ImportAdapters } from '@/types/adapters/import';

import { filePicker } from './filePicker';
import { systemReminderStore } from './systemReminderStore';

export function createImportAdapters(): ImportAdapters {
	return { filePicker, systemReminderStore };
}
