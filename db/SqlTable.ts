import type { SqlExecutor, SqlValue } from '@/types/adapters/database';

type ColumnType = 'scalar' | 'boolean' | 'json';

interface TableDefinition<Row> {
	name: string;
	primaryKey: (keyof Row & string)[];
	columns: Record<keyof Row & string, ColumnType>;
	/** Columns that are computed from the row on write and never read back. */
	derivedColumns?: Record<string, (row: Row) => SqlValue>;
}

/** Keeps the parameter count of a statement far below SQLite's limit of 32,766. */
const ROWS_PER_STATEMENT = 100;

/** An SQL operand for `IN`. Bind it to `JSON.stringify(values)`, which may be of any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

function quoteName(name: string): string {
	return `"${name}"`;
}

/** Converts between the rows of one SQL table and typed objects. */
export class SqlTable<Row extends object> {
	private readonly columnNames: (keyof Row & string)[];

	constructor(private readonly definition: TableDefinition<Row>) {
		this.columnNames = Object.keys(definition.columns) as (keyof Row & string)[];
	}

	/** `clause` is the SQL after `FROM table`, such as `WHERE status = ?`. */
	async select(sql: SqlExecutor, clause = '', parameters: SqlValue[] = []): Promise<Row[]> {
		const { name, columns } = this.definition;
		const statement = `SELECT ${this.columnNames.map(quoteName).join()} FROM ${name} ${clause}`;
		const rows = await sql.query<Record<string, unknown>>(statement, parameters);
		for (const column of this.columnNames) {
			if (columns[column] === 'boolean') for (const row of rows) row[column] = row[column] === 1;
			if (columns[column] === 'json') for (const row of rows) row[column] = JSON.parse(String(row[column]));
		}
		return rows as Row[];
	}

	/** Inserts `rows` and updates those that exist. `onBatch` receives the row count of each statement. */
	async upsert(sql: SqlExecutor, rows: readonly Row[], onBatch?: (rowCount: number) => void): Promise<void> {
		const { name, primaryKey, derivedColumns = {} } = this.definition;
		const names = [...this.columnNames, ...Object.keys(derivedColumns)];
		const placeholders = `(${names.map(() => '?').join()})`;
		// Assigning to a key column would make SQLite check every row that references it.
		const assignments = names
			.filter(column => !primaryKey.some(key => key === column))
			.map(column => `${quoteName(column)} = excluded.${quoteName(column)}`);

		for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
			const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
			await sql.run(
				`INSERT INTO ${name} (${names.map(quoteName).join()}) VALUES ${batch.map(() => placeholders).join()}
				ON CONFLICT (${primaryKey.join()}) DO UPDATE SET ${assignments.join()}`,
				batch.flatMap(row => this.encodeRow(row)),
			);
			onBatch?.(batch.length);
		}
	}

	async deleteWhereIn(sql: SqlExecutor, column: keyof Row & string, values: readonly string[]): Promise<void> {
		if (values.length === 0) return;
		await sql.run(`DELETE FROM ${this.definition.name} WHERE ${column} IN ${JSON_LIST}`, [JSON.stringify(values)]);
	}

	private encodeRow(row: Row): SqlValue[] {
		const { columns, derivedColumns = {} } = this.definition;
		const values = this.columnNames.map(column => {
			if (columns[column] === 'boolean') return row[column] ? 1 : 0;
			if (columns[column] === 'json') return JSON.stringify(row[column]);
			return row[column] as SqlValue;
		});
		return [...values, ...Object.values(derivedColumns).map(deriveValue => deriveValue(row))];
	}
}
