import { useAdapters } from './useAdapters';
import { useAppStore } from './useAppStore';

/** Reads the clock on each render, and renders again each minute. The React Compiler would keep the first reading. */
export function useNow(): Date {
	'use no memo';
	useAppStore(state => state.time);
	return useAdapters().clock.getNow();
}
