export type SqlValue = string | number | null;

export interface SqlExecutor {
	/** Runs one or more statements without parameters. */
	execute(sql: string): Promise<void>;
	/** Runs one statement that returns no rows. */
	run(sql: string, parameters?: SqlValue[]): Promise<void>;
	query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. Callers must not overlap calls; the app's task queue serializes them. */
export interface Database extends SqlExecutor {
	/** Commits when `work` resolves and rolls back when it rejects. */
	runTransaction(work: () => Promise<void>): Promise<void>;
	/** Returns the bytes of the database file. Call it outside a transaction. */
	serialize(): Promise<Uint8Array>;
	close(): Promise<void>;
}

export interface DatabaseProvider {
	open(): Promise<Database>;
	/** Opens the output of `serialize` as a separate database that is discarded on `close`. No bytes give an empty one. */
	openInMemory(bytes: Uint8Array): Promise<Database>;
}
