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

function wrapConnection(connection: SqlJsDatabase): Omit<Database, 'close'> {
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
		async serialize() {
			// sql.js reopens the connection to export it, which resets the pragmas.
			const [pragmas] = queryRows<{ foreign_keys: number }>(connection, 'PRAGMA foreign_keys', []);
			const bytes = connection.export();
			connection.run(`PRAGMA foreign_keys = ${pragmas?.foreign_keys}`);
			return bytes;
		},
	};
}

/** Real SQLite in memory. The data outlives `close`, as a file does. */
export class FakeDatabaseProvider implements DatabaseProvider {
	private connection: SqlJsDatabase | null = null;

	constructor(private readonly initialBytes: Uint8Array | null = null) {}

	async open(): Promise<Database> {
		this.connection ??= new (await initSqlJs()).Database(this.initialBytes?.slice());
		return { ...wrapConnection(this.connection), close: async () => undefined };
	}

	async openInMemory(bytes: Uint8Array): Promise<Database> {
		const connection = new (await initSqlJs()).Database(bytes.slice());
		return { ...wrapConnection(connection), close: async () => connection.close() };
	}
}
