import type { SqlExecutor, SqlValue } from '@/types/adapters/database';

import { DatabaseDamageError } from './integrity';

type ColumnType = 'scalar' | 'boolean' | 'json';

interface TableDefinition<Row> {
	name: string;
	primaryKey: (keyof Row & string)[];
	columns: Record<keyof Row & string, ColumnType>;
	/** Columns that are computed from the row on write and never read back. */
	derivedColumns?: { names: string[]; getValues: (row: Row) => SqlValue[] };
}

/** Keeps the parameter count of a statement far below SQLite's limit of 32,766. */
const ROWS_PER_STATEMENT = 100;

/** An SQL operand for `IN`. Bind it to `JSON.stringify(values)`, which may be of any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

function quoteName(name: string): string {
	return `"${name}"`;
}

function encodeValue(type: ColumnType, value: unknown): SqlValue {
	if (type === 'boolean') return value ? 1 : 0;
	return type === 'json' ? JSON.stringify(value) : (value as SqlValue);
}

function parseJsonColumn(name: string, value: unknown): unknown {
	// The most common value, which is faster to create than to parse.
	if (value === '[]') return [];
	try {
		return JSON.parse(String(value));
	} catch {
		throw new DatabaseDamageError(`column ${name} does not hold JSON`);
	}
}

/** Converts between the rows of one SQL table and typed objects. */
export class SqlTable<Row extends object> {
	private readonly columns: { name: keyof Row & string; type: ColumnType }[];
	private readonly selectClause: string;
	private readonly insertClause: string;
	private readonly rowPlaceholders: string;
	private readonly conflictClause: string;

	constructor(private readonly definition: TableDefinition<Row>) {
		const { name: tableName, primaryKey, columns, derivedColumns } = definition;
		const columnNames = Object.keys(columns) as (keyof Row & string)[];
		const writtenNames = [...columnNames, ...(derivedColumns?.names ?? [])];
		// Assigning to a key column would make SQLite check every row that references it.
		const assignments = writtenNames
			.filter(name => !primaryKey.some(key => key === name))
			.map(name => `${quoteName(name)} = excluded.${quoteName(name)}`);

		this.columns = columnNames.map(name => ({ name, type: columns[name] }));
		this.selectClause = `SELECT ${columnNames.map(quoteName).join()} FROM ${tableName}`;
		this.insertClause = `INSERT INTO ${tableName} (${writtenNames.map(quoteName).join()})`;
		this.rowPlaceholders = `(${writtenNames.map(() => '?').join()})`;
		this.conflictClause = `ON CONFLICT (${primaryKey.join()}) DO UPDATE SET ${assignments.join()}`;
	}

	/** `clause` is the SQL after `FROM table`, such as `WHERE status = ?`. */
	async select(sql: SqlExecutor, clause = '', parameters: SqlValue[] = []): Promise<Row[]> {
		const rows = await sql.query<Record<string, unknown>>(`${this.selectClause} ${clause}`, parameters);
		for (const { name, type } of this.columns) {
			if (type === 'boolean') for (const row of rows) row[name] = row[name] === 1;
			if (type === 'json') for (const row of rows) row[name] = parseJsonColumn(name, row[name]);
		}
		return rows as Row[];
	}

	/** Inserts `rows` and updates those that exist. `onBatch` receives the row count of each statement. */
	async upsert(sql: SqlExecutor, rows: readonly Row[], onBatch?: (rowCount: number) => void): Promise<void> {
		for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
			const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
			const placeholders = batch.map(() => this.rowPlaceholders).join();
			await sql.run(`${this.insertClause} VALUES ${placeholders} ${this.conflictClause}`, this.encodeRows(batch));
			onBatch?.(batch.length);
		}
	}

	async deleteWhereIn(sql: SqlExecutor, column: keyof Row & string, values: readonly string[]): Promise<void> {
		if (values.length === 0) return;
		await sql.run(`DELETE FROM ${this.definition.name} WHERE ${column} IN ${JSON_LIST}`, [JSON.stringify(values)]);
	}

	private encodeRows(rows: readonly Row[]): SqlValue[] {
		const { derivedColumns } = this.definition;
		const values: SqlValue[] = [];
		for (const row of rows) {
			for (const { name, type } of this.columns) values.push(encodeValue(type, row[name]));
			if (derivedColumns) values.push(...derivedColumns.getValues(row));
		}
		return values;
	}
}
