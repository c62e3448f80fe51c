import type { DatabaseProvider } from '@/types/adapters/database';

import { DatabaseFaults } from './DatabaseFaults';
import type { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeFlagStorage } from './FakeFlagStorage';
import { FakeHaptics } from './FakeHaptics';
import { FakeIdGenerator } from './FakeIdGenerator';
import { FakeLifecycle } from './FakeLifecycle';
import { FakePermissions } from './FakePermissions';

export function createCoreFakes(databaseProvider: DatabaseProvider, clock: FakeClock) {
	const databaseFaults = new DatabaseFaults();
	return {
		clock,
		databaseFaults,
		databaseProvider: databaseFaults.wrapProvider(databaseProvider),
		lifecycle: new FakeLifecycle(),
		device: new FakeDevice(),
		haptics: new FakeHaptics(),
		flagStorage: new FakeFlagStorage(),
		idGenerator: new FakeIdGenerator(),
		permissions: new FakePermissions(),
	};
}

export type CoreFakes = ReturnType<typeof createCoreFakes>;
