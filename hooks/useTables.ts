import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { useAppStore } from './useAppStore';

/** Returns `select(tables, today)`. `select` must be memoized, or return a row or a primitive. */
export function useTables<Value>(select: (tables: Tables, today: LocalDate) => Value): Value {
	return useAppStore(state => select(state.tables, state.planningDate));
}
