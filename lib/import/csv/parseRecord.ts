import type * as z from 'zod';

import { ImportError, type ImportErrorCode } from '../ImportError';
import { countLineFeeds, type CsvRecord } from './readCsvRecords';
import type { CsvTable } from './readCsvTable';

/** Returns an empty string when the table or the record lacks `column`. */
export function getCell(table: CsvTable, record: CsvRecord, column: string): string {
	return record.cells[table.columns.indexOf(column)] ?? '';
}

/** The line number is that of the cell, which follows any line breaks inside the cells before it. */
export function createCellError(
	code: ImportErrorCode,
	table: CsvTable,
	record: CsvRecord,
	column: string,
): ImportError {
	const precedingCells = record.cells.slice(0, Math.max(0, table.columns.indexOf(column)));
	const lineNumber = record.lineNumber + countLineFeeds(precedingCells.join(''));
	return new ImportError(code, { lineNumber, column, value: getCell(table, record, column) });
}

/** Parses the cells that `schema` names, or throws an `ImportError` for the first one that it rejects. */
export function parseRecord<Schema extends z.ZodObject>(
	schema: Schema,
	table: CsvTable,
	record: CsvRecord,
): z.output<Schema> {
	const cellsByColumn: Record<string, string> = {};
	for (const column in schema.shape) cellsByColumn[column] = getCell(table, record, column);
	const result = schema.safeParse(cellsByColumn);
	if (result.success) return result.data;

	const [issue] = result.error.issues;
	const column = String(issue?.path[0]);
	if (cellsByColumn[column] === '') throw createCellError('missingValue', table, record, column);
	throw createCellError(issue?.message === 'invalidDate' ? 'invalidDate' : 'invalidValue', table, record, column);
}
