import { useDeferredValue, useSyncExternalStore } from 'react';

import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useIsSelectedRoute } from './useIsSelectedRoute';

const ignoreChanges = () => () => {};

/**
 * Like `useTables`, for a `select` that scans the whole deck. After a write the screen answers first with the previous
 * value, and `select` runs in a later, interruptible render. A hidden tab ignores writes, and catches up on its return.
 */
export function useDeferredTables<Value>(select: (tables: Tables, today: LocalDate) => Value): Value {
	const { store } = useAppContext();
	const isSelected = useIsSelectedRoute();
	const latestTables = useSyncExternalStore(
		isSelected ? store.subscribe : ignoreChanges,
		() => store.getState().tables,
	);
	const tables = useDeferredValue(isSelected ? latestTables : null) ?? latestTables;
	const today = useDeferredValue(useAppStore(state => state.planningDate));
	return select(tables, today);
}
