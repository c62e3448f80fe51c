import { createContext, use } from 'react';

import type { Adapters } from '@/types/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

/** Returns the entry point's adapters. Unlike `useAppContext`, it works before the database is open. */
export function useAdapters(): Adapters {
	const adapters = use(AdaptersContext);
	if (adapters === null) throw new Error('useAdapters requires an AdaptersContext provider.');
	return adapters;
}
