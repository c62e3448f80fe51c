import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

/** Caches the result of `select` per `tables` object and date. Callers must not modify the result. */
export function memoizeSelector<Result>(select: (tables: Tables, today: LocalDate) => Result) {
	const cache = new WeakMap<Tables, { today: LocalDate; result: Result }>();
	return (tables: Tables, today: LocalDate): Result => {
		const entry = cache.get(tables);
		if (entry?.today === today) return entry.result;
		const result = select(tables, today);
		cache.set(tables, { today, result });
		return result;
	};
}
