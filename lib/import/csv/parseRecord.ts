import * as v from 'valibot';

import { ImportError, type ImportErrorCode } from '../ImportError';
import { textCell } from './cellSchemas';
import type { CsvTable } from './csvTable';
import { countLineFeeds, type CsvRecord } from './readCsvRecords';

/** Keywords, numbers and dates are at most this long, and repeat from row to row. */
const MAX_CACHED_CELL_LENGTH = 32;
/** Stops the cache of a column of unique values, such as ids or timestamps, from growing with the file. */
const MAX_CACHED_CELL_COUNT = 2000;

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

/** Receives a cell that its schema rejects. If it returns, the cell is read as empty. */
export type InvalidCellHandler = (error: ImportError) => void;

function throwError(error: ImportError): never {
	throw error;
}

function createCellParser(table: CsvTable, column: string, schema: v.GenericSchema) {
	const cellIndex = table.columns.indexOf(column);
	if (schema === textCell) return (record: CsvRecord) => record.cells[cellIndex] ?? '';

	const valuesByText = new Map<string, unknown>();
	return (record: CsvRecord, onInvalidCell: InvalidCellHandler): unknown => {
		const text = record.cells[cellIndex] ?? '';
		const cachedValue = valuesByText.get(text);
		if (cachedValue !== undefined) return cachedValue;

		const result = v.safeParse(schema, text);
		if (!result.success) {
			const code = result.issues[0].message === 'invalidDate' ? 'invalidDate' : 'invalidValue';
			onInvalidCell(createCellError(text === '' ? 'missingValue' : code, table, record, column));
			return text === '' ? text : v.parse(schema, '');
		}
		const isCacheable = text.length <= MAX_CACHED_CELL_LENGTH && valuesByText.size < MAX_CACHED_CELL_COUNT;
		if (isCacheable) valuesByText.set(text, result.output);
		return result.output;
	};
}

/** Returns a function that parses the cells that `schema` names. By default it throws for a rejected cell. */
export function createRecordParser<Schema extends v.ObjectSchema<Record<string, v.GenericSchema>, undefined>>(
	schema: Schema,
	table: CsvTable,
) {
	const cellParsers = Object.entries(schema.entries).map(([column, cellSchema]) => ({
		column,
		parseCell: createCellParser(table, column, cellSchema),
	}));
	return (record: CsvRecord, onInvalidCell: InvalidCellHandler = throwError) => {
		const row: Record<string, unknown> = {};
		for (const { column, parseCell } of cellParsers) row[column] = parseCell(record, onInvalidCell);
		return row as v.InferOutput<Schema>;
	};
}
