import { createContext, useContext } from 'react';

import type { AppContext } from '@/services/app/AppContext';

export const RunningAppContext = createContext<AppContext | null>(null);

/** Returns the running app, which every service takes as its first argument. */
export function useAppContext(): AppContext {
	const context = useContext(RunningAppContext);
	if (!context) throw new Error('useAppContext requires a RunningAppContext provider.');
	return context;
}
