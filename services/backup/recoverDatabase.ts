import { MAX_IMPORT_FILE_BYTES } from '@/config/limits';
import { prepareDatabase } from '@/db/prepareDatabase';
import { readContents } from '@/db/rowSet';
import { salvageDatabase } from '@/db/salvage';
import { ImportError } from '@/lib/import/ImportError';
import { readBackupFile } from '@/lib/import/readBackupFile';
import { recordError } from '@/services/app/errorLog';
import { stopRunningApp } from '@/services/app/initializeApp';
import type { Adapters } from '@/types/adapters';
import type { Database } from '@/types/adapters/database';
import type { Backup } from '@/types/backup';

import { writeBackup } from './importBackup';
import { withMemoryDatabase, writeSnapshot } from './snapshots';

// Recovery never writes to the damaged file. It builds a new one in memory and replaces the old one as a whole.

const ARCHIVE_PREFIX = 'unreadable_';

/** Passes `read` a copy of the rows that can still be read. Resolves to null if the file gives none. */
async function withSalvagedDatabase<Result>(
	adapters: Adapters,
	read: (database: Database) => Promise<Result>,
): Promise<Result | null> {
	try {
		await stopRunningApp(adapters);
		return await withMemoryDatabase(adapters, new Uint8Array(), async target => {
			const source = await adapters.databaseProvider.open();
			await salvageDatabase(source, target).finally(() => source.close());
			return read(target);
		});
	} catch (error) {
		recordError(adapters, 'salvageDatabase', error);
		return null;
	}
}

/** Stops the app, and resolves to what can still be read of its database, or to null if that has no card. */
export async function readSalvageableContents(adapters: Adapters): Promise<Backup | null> {
	const contents = await withSalvagedDatabase(adapters, readContents);
	if (contents === null || contents.cards.length === 0) return null;
	return { ...contents, exportedAt: adapters.clock.getNow().toISOString() };
}

/** Resolves to the backup that the user picks, or to null if they cancel. An `ImportError` says why a file is refused. */
export async function pickBackupFile({ filePicker }: Adapters): Promise<Backup | null> {
	const file = await filePicker.pickFile();
	if (file === null) return null;
	try {
		if (file.byteCount > MAX_IMPORT_FILE_BYTES) throw new ImportError('fileTooLarge');
		return await readBackupFile(file);
	} finally {
		file.release();
	}
}

function buildDatabaseFile(adapters: Adapters, backup: Backup | null): Promise<Uint8Array> {
	return withMemoryDatabase(adapters, new Uint8Array(), async database => {
		await prepareDatabase(database);
		if (backup) await database.runTransaction(() => writeBackup(adapters, database, backup));
		return database.serialize();
	});
}

/**
 * Stops the app and replaces the database file with one that holds `backup`, or nothing if it is null. What can still
 * be read becomes a snapshot, and the old file stays beside the snapshots until the next recovery.
 */
export async function recoverDatabase(adapters: Adapters, backup: Backup | null): Promise<void> {
	const { clock, snapshotStorage } = adapters;
	const bytes = await buildDatabaseFile(adapters, backup);
	await withSalvagedDatabase(adapters, database => writeSnapshot({ adapters, database }, 'salvage'));

	for (const fileName of await snapshotStorage.listFileNames()) {
		if (fileName.startsWith(ARCHIVE_PREFIX)) await snapshotStorage.deleteFile(fileName);
	}
	await stopRunningApp(adapters);
	await snapshotStorage.replaceDatabaseFile(bytes, `${ARCHIVE_PREFIX}${clock.getNow().getTime()}.db`);
}
