import { useDeferredValue } from 'react';

import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useIsSelectedRoute } from './useIsSelectedRoute';

/**
 * Like `useTables`, for a memoized `select` that scans the whole deck. After a write the screen answers first with
 * the previous value, and `select` runs in a later, interruptible render. Another tab catches up on its return.
 */
export function useDeferredTables<Value>(select: (tables: Tables, today: LocalDate) => Value): Value {
	const { store } = useAppContext();
	const isSelected = useIsSelectedRoute();
	const selectedTables = useAppStore(state => (isSelected ? state.tables : null));
	const tables = useDeferredValue(selectedTables) ?? store.getState().tables;
	const today = useDeferredValue(useAppStore(state => state.planningDate));
	return select(tables, today);
}
