import { DEFAULT_SETTINGS } from '@/config/defaults';
import { ONBOARDED_FLAG } from '@/config/onboarding';
import { prepareDatabase } from '@/db/prepareDatabase';
import { upsertRows } from '@/db/rowSet';
import { writeSettings } from '@/db/settings';
import { buildRowSet } from '@/test/support/builders';
import type { Settings } from '@/types/settings';
import type { RowSet } from '@/types/tables';

import type { PreviewAdapters } from './adapters/createPreviewAdapters';
import type { PreviewState } from './previewState';

export interface Seed {
	rows?: Partial<RowSet>;
	settings?: Partial<Settings>;
	flags?: Record<string, string>;
	permissions?: PreviewState['permissions'];
	/** Defaults to true. */
	isOnboarded?: boolean;
}

export async function writeSeed(fakes: PreviewAdapters, seed: Seed): Promise<void> {
	const { databaseProvider, flagStorage } = fakes;
	const { rows, settings, permissions, flags = {}, isOnboarded = true } = seed;
	Object.assign(fakes.permissions.statuses, permissions);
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
