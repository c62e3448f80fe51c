import { useDeferredValue } from 'react';

import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { useAppStore } from './useAppStore';

/**
 * Like `useTables`, for a memoized `select` that scans the whole deck. After a write the screen answers first with
 * the previous value, and `select` runs in a later, interruptible render.
 */
export function useDeferredTables<Value>(select: (tables: Tables, today: LocalDate) => Value): Value {
	const tables = useDeferredValue(useAppStore(state => state.tables));
	const today = useDeferredValue(useAppStore(state => state.date));
	return select(tables, today);
}
