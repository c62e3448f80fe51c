import {
	defaultDatabaseDirectory,
	deserializeDatabaseAsync,
	openDatabaseAsync,
	type SQLiteDatabase,
} from 'expo-sqlite';

import { DATABASE_NAME } from '@/config/backup';
import { excludeFromBackup } from '@/modules/handful-platform';
import type { Database, DatabaseProvider } from '@/types/adapters/database';

/** The offset of the header's two file format bytes, which are 2 in WAL mode and 1 otherwise. */
const FILE_FORMAT_OFFSET = 18;

function wrapConnection(connection: SQLiteDatabase): Database {
	return {
		execute: sql => connection.execAsync(sql),
		run: async (sql, parameters = []) => {
			await connection.runAsync(sql, parameters);
		},
		query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
		// The exclusive variant opens a second connection, which would lack the pragmas.
		runTransaction: work => connection.withTransactionAsync(work),
		// SQLite cannot deserialize a file that is marked as WAL; its documentation prescribes clearing the mark.
		serialize: async () => (await connection.serializeAsync()).fill(1, FILE_FORMAT_OFFSET, FILE_FORMAT_OFFSET + 2),
		close: () => connection.closeAsync(),
	};
}

export const sqliteDatabaseProvider: DatabaseProvider = {
	async open() {
		// The snapshots are in the same directory.
		excludeFromBackup(defaultDatabaseDirectory);
		return wrapConnection(await openDatabaseAsync(DATABASE_NAME));
	},
	async openInMemory(bytes) {
		const options = { useNewConnection: true };
		// On both platforms expo-sqlite throws when it deserializes zero bytes.
		if (bytes.length === 0) return wrapConnection(await openDatabaseAsync(':memory:', options));
		return wrapConnection(await deserializeDatabaseAsync(bytes, options));
	},
};
