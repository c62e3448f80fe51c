import { DEFAULT_SETTINGS } from '@/config/defaults';
import { addRows, createEmptyTables } from '@/lib/tables/addRows';
import type { Settings } from '@/types/settings';
import type { RowSet, Tables } from '@/types/tables';

export function buildTables(rows: Partial<RowSet>, settings: Partial<Settings> = {}): Tables {
	return addRows(createEmptyTables({ ...DEFAULT_SETTINGS, ...settings }), rows);
}
