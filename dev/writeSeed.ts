import { DEFAULT_SETTINGS } from '@/config/defaults';
import { ONBOARDED_FLAG } from '@/config/onboarding';
import { prepareDatabase } from '@/db/prepareDatabase';
import { upsertRows } from '@/db/rowSet';
import { writeSettings } from '@/db/settings';
import { buildRowSet } from '@/test/support/builders';
import type { Adapters } from '@/types/adapters';
import type { Settings } from '@/types/settings';
import type { RowSet } from '@/types/tables';

export interface Seed {
	rows?: Partial<RowSet>;
	settings?: Partial<Settings>;
	flags?: Record<string, string>;
	/** Defaults to true. */
	isOnboarded?: boolean;
}

export async function writeSeed(
	{ databaseProvider, flagStorage }: Adapters,
	{ rows, settings, flags = {}, isOnboarded = true }: Seed,
): Promise<void> {
	if (isOnboarded) await flagStorage.write(ONBOARDED_FLAG, 'true');
	for (const [name, value] of Object.entries(flags)) await flagStorage.write(name, value);
	if (!rows && !settings) return;

	const database = await databaseProvider.open();
	await prepareDatabase(database);
	await database.runTransaction(async () => {
		await upsertRows(database, buildRowSet(rows ?? {}));
		await writeSettings(database, { ...DEFAULT_SETTINGS, ...settings });
	});
	await database.close();
}
