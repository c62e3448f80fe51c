import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

import { FakeFocusAlert } from './FakeFocusAlert';
import { FakeFocusCalendar } from './FakeFocusCalendar';
import { FakeFocusCountdown } from './FakeFocusCountdown';
import { FakeHomeWidget } from './FakeHomeWidget';

export function createFocusFakes(core: CoreFakes) {
	return {
		focusAlert: new FakeFocusAlert(),
		focusCalendar: new FakeFocusCalendar(core.permissions),
		focusCountdown: new FakeFocusCountdown(),
		homeWidget: new FakeHomeWidget(core.clock),
	};
}
