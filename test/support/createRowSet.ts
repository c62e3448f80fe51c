import type { RowSet } from '@/types/tables';

/** Returns `rows` with an empty list for each table that it omits. */
export function createRowSet(rows: Partial<RowSet> = {}): RowSet {
	return {
		cards: [],
		steps: [],
		rules: [],
		exceptions: [],
		hands: [],
		focusSessions: [],
		locationReminders: [],
		...rows,
	};
}
