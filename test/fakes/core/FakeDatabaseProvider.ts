import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Database, DatabaseProvider, SqlValue } from '@/types/adapters/database';

function queryRows<Row>(connection: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
	const statement = connection.prepare(sql, parameters);
	try {
		const rows: Row[] = [];
		while (statement.step()) rows.push(statement.getAsObject() as Row);
		return rows;
	} finally {
		statement.free();
	}
}

/** Real SQLite in memory. The data outlives `close`, as a file does. */
export class FakeDatabaseProvider implements DatabaseProvider {
	private connection: SqlJsDatabase | null = null;

	async open(): Promise<Database> {
		const connection = (this.connection ??= new (await initSqlJs()).Database());
		return {
			execute: async sql => void connection.exec(sql),
			run: async (sql, parameters = []) => void connection.run(sql, parameters),
			query: async (sql, parameters = []) => queryRows(connection, sql, parameters),
			async runTransaction(work) {
				connection.run('BEGIN');
				try {
					await work();
					connection.run('COMMIT');
				} catch (error) {
					connection.run('ROLLBACK');
					throw error;
				}
			},
			close: async () => undefined,
		};
	}
}
