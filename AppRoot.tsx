import { ExpoRoot } from 'expo-router';

import { AdaptersContext } from '@/hooks/useAdapters';
import type { Adapters } from '@/types/adapters';

const routeContext = require.context('./app');

export function AppRoot({ adapters }: { adapters: Adapters }) {
	return (
		<AdaptersContext value={adapters}>
			<ExpoRoot context={routeContext} />
		</AdaptersContext>
	);
}
