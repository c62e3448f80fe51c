import { DEFAULT_SETTINGS } from '@/config/defaults';
import type { SqlExecutor } from '@/types/adapters/database';
import type { Settings } from '@/types/settings';

import { settingsTable } from './tables';

export async function readSettings(sql: SqlExecutor): Promise<Settings> {
	const rows = await settingsTable.select(sql);
	return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ name, value }) => [name, value])) };
}

export function writeSettings(sql: SqlExecutor, settings: Settings): Promise<void> {
	const rows = Object.entries(settings).map(([name, value]) => ({ name, value }));
	return settingsTable.upsert(sql, rows);
}
