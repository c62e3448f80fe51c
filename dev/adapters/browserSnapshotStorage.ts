import { DATABASE_NAME } from '@/config/backup';
import type { DatabaseFaults } from '@/test/fakes/core/DatabaseFaults';
import type { SnapshotStorage } from '@/types/adapters/backup';
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
	return (await navigator.storage.getDirectory()).getDirectoryHandle('snapshots', { create: true });
}

async function openFile(fileName: string): Promise<File> {
	return (await (await openDirectory()).getFileHandle(fileName)).getFile();
}

async function writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
	const handle = await (await openDirectory()).getFileHandle(fileName, { create: true });
	const stream = await handle.createWritable();
	await stream.write(bytes.slice());
	await stream.close();
}

/** Keeps restore points in the browser's origin private file system, so that they persist across a reload. */
export function createBrowserSnapshotStorage(databaseFaults: DatabaseFaults): SnapshotStorage {
	return {
		writeFile,
		async listFileNames() {
			const fileNames: string[] = [];
			for await (const fileName of (await openDirectory()).keys()) fileNames.push(fileName);
			return fileNames;
		},
		getFileSize: async fileName => (await openFile(fileName)).size,
		readFile: async fileName => new Uint8Array(await (await openFile(fileName)).arrayBuffer()),
		async deleteFile(fileName) {
			await (await openDirectory()).removeEntry(fileName);
		},
		// expo-sqlite hides its files in a browser, so the pages are copied over the database.
		async replaceDatabaseFile(bytes, archiveFileName) {
			const destDatabase = await openDatabaseAsync(DATABASE_NAME);
			const sourceDatabase = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
			await writeFile(archiveFileName, await destDatabase.serializeAsync());
			await backupDatabaseAsync({ sourceDatabase, destDatabase });
			await sourceDatabase.closeAsync();
			await destDatabase.closeAsync();
			databaseFaults.isOpenFailing = false;
		},
	};
}
