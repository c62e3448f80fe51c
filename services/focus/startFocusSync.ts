import type { AppContext } from '@/services/app/AppContext';

import { startLockScreenSync } from './startLockScreenSync';
import { startSessionLogging } from './startSessionLogging';

export function startFocusSync(context: AppContext): void {
	startSessionLogging(context);
	startLockScreenSync(context);
}
