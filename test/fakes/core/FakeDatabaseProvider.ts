import initSqlJs, { type Database as SqlJsDatabase, type Statement } from 'sql.js';

import type { Database, DatabaseProvider, SqlValue } from '@/types/adapters/database';

/** Longer statements are bulk writes. They are compiled each time, as on a phone, so that benchmarks include it. */
const MAX_CACHED_SQL_LENGTH = 2000;

/** Runs statements and keeps them compiled. On small tables compiling costs more than running. */
class StatementCache {
	private readonly statementsBySql = new Map<string, Statement>();

	constructor(private readonly connection: SqlJsDatabase) {}

	run<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
		const statement = this.statementsBySql.get(sql) ?? this.connection.prepare(sql);
		const isCacheable = sql.length <= MAX_CACHED_SQL_LENGTH;
		if (isCacheable) this.statementsBySql.set(sql, statement);
		try {
			statement.bind(parameters);
			return readRows(statement);
		} finally {
			if (isCacheable) statement.reset();
			else statement.free();
		}
	}

	clear(): void {
		this.statementsBySql.clear();
	}
}

function readRows<Row>(statement: Statement): Row[] {
	const rows: Row[] = [];
	let columnNames: string[] | undefined;
	while (statement.step()) {
		columnNames ??= statement.getColumnNames();
		const values = statement.get();
		const row: Record<string, unknown> = {};
		columnNames.forEach((name, index) => (row[name] = values[index]));
		// V8 stores an object that was built key by key as a hash table. Its copy is several times faster to use.
		rows.push({ ...row } as Row);
	}
	return rows;
}

function wrapConnection(connection: SqlJsDatabase): Omit<Database, 'close'> {
	const statements = new StatementCache(connection);
	return {
		execute: async sql => void connection.exec(sql),
		run: async (sql, parameters) => void statements.run(sql, parameters),
		query: async (sql, parameters) => statements.run(sql, parameters),
		async runTransaction(work) {
			connection.run('BEGIN');
			try {
				await work();
				connection.run('COMMIT');
			} catch (error) {
				try {
					connection.run('ROLLBACK');
				} catch {
					// SQLite has already rolled back. expo-sqlite also keeps the first error.
				}
				throw error;
			}
		},
		async serialize() {
			// sql.js reopens the connection to export it, which resets the pragmas and frees the statements.
			const [pragmas] = statements.run<{ foreign_keys: number }>('PRAGMA foreign_keys');
			const bytes = connection.export();
			statements.clear();
			connection.run(`PRAGMA foreign_keys = ${pragmas?.foreign_keys}`);
			return bytes;
		},
	};
}

/** Real SQLite in memory. The data outlives `close`, as a file does. */
export class FakeDatabaseProvider implements DatabaseProvider {
	private database: Omit<Database, 'close'> | null = null;

	constructor(private initialBytes: Uint8Array | null = null) {}

	/** The next `open` reads `bytes`, as after the file has been replaced or damaged. */
	replaceFile(bytes: Uint8Array): void {
		this.initialBytes = bytes;
		this.database = null;
	}

	async open(): Promise<Database> {
		this.database ??= wrapConnection(new (await initSqlJs()).Database(this.initialBytes?.slice()));
		return { ...this.database, close: async () => undefined };
	}

	async openInMemory(bytes: Uint8Array): Promise<Database> {
		const connection = new (await initSqlJs()).Database(bytes.slice());
		return { ...wrapConnection(connection), close: async () => connection.close() };
	}
}
