import type { FocusAdapters } from '@/types/adapters/focus';

import { focusAlert } from './focusAlert';
import { focusCalendar } from './focusCalendar';
import { focusCountdown } from './focusCountdown';
import { homeWidget } from './handWidget';

export function createFocusAdapters(): FocusAdapters {
	return { focusAlert, focusCalendar, focusCountdown, homeWidget };
}
