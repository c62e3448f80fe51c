import { Directory, File, Paths } from 'expo-file-system';

import { DATABASE_NAME } from '@/config/backup';
import type { SnapshotStorage } from '@/types/adapters/backup';

const TEMPORARY_FILE_NAME = 'incomplete.tmp';

/** SQLite would apply a leftover journal to the new database file and corrupt it. */
const JOURNAL_SUFFIXES = ['-wal', '-shm', '-journal'];

function getDirectories() {
	// The directory of expo-sqlite, whose contents are excluded from the phone's cloud backup.
	const databaseDirectory = new Directory(Paths.document, 'SQLite');
	return { databaseDirectory, snapshotDirectory: new Directory(databaseDirectory, 'snapshots') };
}

/**
 * Moves the replacement file into position if the old database file is gone. Call it before opening the database:
 * after a kill between the two moves of `replaceDatabaseFile`, SQLite would create an empty one.
 */
export async function finishDatabaseReplacement(): Promise<void> {
	const { databaseDirectory, snapshotDirectory } = getDirectories();
	const databaseFile = new File(databaseDirectory, DATABASE_NAME);
	const replacementFile = new File(snapshotDirectory, TEMPORARY_FILE_NAME);
	if (!databaseFile.exists && replacementFile.exists) await replacementFile.move(databaseFile);
}

export function createSnapshotStorage(): SnapshotStorage {
	const { databaseDirectory, snapshotDirectory } = getDirectories();

	async function writeTemporaryFile(bytes: Uint8Array): Promise<File> {
		snapshotDirectory.create({ intermediates: true, idempotent: true });
		const file = new File(snapshotDirectory, TEMPORARY_FILE_NAME);
		await file.write(bytes);
		return file;
	}

	return {
		async listFileNames() {
			return snapshotDirectory.exists ? snapshotDirectory.list().map(entry => entry.name) : [];
		},
		getFileSize: async fileName => new File(snapshotDirectory, fileName).size,
		readFile: fileName => new File(snapshotDirectory, fileName).bytes(),
		async writeFile(fileName, bytes) {
			const temporaryFile = await writeTemporaryFile(bytes);
			await temporaryFile.move(new File(snapshotDirectory, fileName), { overwrite: true });
		},
		async deleteFile(fileName) {
			new File(snapshotDirectory, fileName).delete();
		},
		async replaceDatabaseFile(bytes, archiveFileName) {
			await writeTemporaryFile(bytes);
			for (const suffix of [...JOURNAL_SUFFIXES, '']) {
				const file = new File(databaseDirectory, DATABASE_NAME + suffix);
				if (file.exists) await file.move(new File(snapshotDirectory, archiveFileName + suffix));
			}
			await finishDatabaseReplacement();
		},
	};
}
