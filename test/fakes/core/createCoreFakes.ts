import type { DatabaseProvider } from '@/types/adapters/database';

import { DatabaseFaults } from './DatabaseFaults';
import type { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeFlagStorage } from './FakeFlagStorage';
import { FakeHaptics } from './FakeHaptics';
import { FakeIdGenerator } from './FakeIdGenerator';
import { FakeLifecycle } from './FakeLifecycle';
import { FakePermissions } from './FakePermissions';

/** The preview's provider is the real one, whose file the browser's snapshot storage replaces. */
type ReplaceableProvider = DatabaseProvider & { replaceFile?(bytes: Uint8Array): void };

export function createCoreFakes(databaseProvider: ReplaceableProvider, clock: FakeClock) {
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
