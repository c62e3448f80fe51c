import { useIsFocused } from 'expo-router';

import type { Tables } from '@/types/tables';

import { useAppStore } from './useAppStore';

/** Returns null while the screen is not focused, so that writes on other screens do not render it. */
export function useFocusedTables(): Tables | null {
	const isFocused = useIsFocused();
	return useAppStore(state => (isFocused ? state.tables : null));
}
