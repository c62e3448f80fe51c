import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, DatabaseProvider } from '@/types/adapters/database';

const DATABASE_NAME = 'handful.db';

async function openSqliteDatabase(): Promise<Database> {
	const connection = await openDatabaseAsync(DATABASE_NAME);
	return {
		execute: sql => connection.execAsync(sql),
		run: async (sql, parameters = []) => {
			await connection.runAsync(sql, parameters);
		},
		query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
		// The exclusive variant opens a second connection, which would lack the pragmas.
		runTransaction: work => connection.withTransactionAsync(work),
		close: () => connection.closeAsync(),
	};
}

export const sqliteDatabaseProvider: DatabaseProvider = { open: openSqliteDatabase };
