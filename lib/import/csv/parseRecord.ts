import * as v from 'valibot';

import { ImportError, type ImportErrorCode } from '../ImportError';
import { textCell } from './cellSchemas';
import { countLineFeeds, type CsvRecord } from './readCsvRecords';
import type { CsvTable } from './readCsvTable';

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

function createCellParser(table: CsvTable, column: string, schema: v.GenericSchema): (record: CsvRecord) => unknown {
	const cellIndex = table.columns.indexOf(column);
	if (schema === textCell) return record => record.cells[cellIndex] ?? '';

	const valuesByText = new Map<string, unknown>();
	return record => {
		const text = record.cells[cellIndex] ?? '';
		const cachedValue = valuesByText.get(text);
		if (cachedValue !== undefined) return cachedValue;

		const result = v.safeParse(schema, text);
		if (!result.success) {
			const code = result.issues[0].message === 'invalidDate' ? 'invalidDate' : 'invalidValue';
			throw createCellError(text === '' ? 'missingValue' : code, table, record, column);
		}
		const isCacheable = text.length <= MAX_CACHED_CELL_LENGTH && valuesByText.size < MAX_CACHED_CELL_COUNT;
		if (isCacheable) valuesByText.set(text, result.output);
		return result.output;
	};
}

/** Returns a function that parses the cells that `schema` names, and throws an `ImportError` for a rejected one. */
export function createRecordParser<Schema extends v.ObjectSchema<Record<string, v.GenericSchema>, undefined>>(
	schema: Schema,
	table: CsvTable,
): (record: CsvRecord) => v.InferOutput<Schema> {
	const cellParsers = Object.entries(schema.entries).map(([column, cellSchema]) => ({
		column,
		parseCell: createCellParser(table, column, cellSchema),
	}));
	return record => {
		const row: Record<string, unknown> = {};
		for (const { column, parseCell } of cellParsers) row[column] = parseCell(record);
		return row as v.InferOutput<Schema>;
	};
}
