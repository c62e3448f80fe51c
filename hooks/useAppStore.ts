import { useStore } from 'zustand';

import type { AppState } from '@/store/appStore';

import { useAppContext } from './useAppContext';

/** `selector` must return the same value for the same state; wrap it in `useShallow` if it builds an object. */
export function useAppStore<Value>(selector: (state: AppState) => Value): Value {
	return useStore(useAppContext().store, selector);
}
