import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

import { FakeFilePicker } from './FakeFilePicker';
import { FakeSystemReminderStore } from './FakeSystemReminderStore';

export function createImportFakes(core: CoreFakes) {
	return { filePicker: new FakeFilePicker(), systemReminderStore: new FakeSystemReminderStore(core.permissions) };
}
