import { MAX_CSV_COLUMN_COUNT } from '@/config/limits';
import type { ImportFile } from '@/types/adapters/import';
import type { ImportOptions } from '@/types/import';

import { checkCsvSize } from '../checkCsvSize';
import { ImportError } from '../ImportError';
import type { CsvTable } from './csvTable';
import { isMarkdownFence, type CsvHeader } from './findHeader';
import { readCsvBatches, type CsvRecord } from './readCsvRecords';

const MAX_PREAMBLE_CELL_COUNT = 3;

function checkColumnCount({ lineNumber, cells }: CsvRecord): void {
	if (cells.length > MAX_CSV_COLUMN_COUNT) throw new ImportError('tooManyColumns', { lineNumber });
}

function checkColumns({ format, lineNumber, cells, columns }: CsvHeader): void {
	const missingColumn = format.requiredColumns.find(column => !columns.includes(column));
	if (missingColumn) {
		throw new ImportError('missingColumn', { lineNumber, column: missingColumn, value: cells.join(', ') });
	}
	cells.forEach((cell, index) => {
		const column = columns[index] ?? null;
		if (column === null && cell !== '' && !format.allowsUnknownColumns) {
			throw new ImportError('unknownColumn', { lineNumber, column: cell });
		}
		if (column !== null && columns.indexOf(column) < index) {
			throw new ImportError('duplicateColumn', { lineNumber, column: cell });
		}
	});
}

/** A title or export details above the header are skipped. A fuller row there is a task that sorting has moved. */
function checkPreambleRecord({ lineNumber, cells }: CsvRecord): void {
	if (cells.filter(Boolean).length > MAX_PREAMBLE_CELL_COUNT) throw new ImportError('rowAboveHeader', { lineNumber });
}

/** A value under no column name means that an unquoted delimiter has shifted the cells, or would be lost. */
function checkRecordWidth(names: string[], { lineNumber, cells }: CsvRecord): void {
	const value = cells.find((cell, index) => cell !== '' && !names[index]);
	if (value !== undefined) throw new ImportError('extraCell', { lineNumber, value });
}

/** Files that were joined end to end repeat the header. */
function isHeaderCopy(header: CsvHeader, { cells }: CsvRecord): boolean {
	return cells.length > 1 && cells.every((cell, index) => cell === (header.cells[index] ?? ''));
}

/**
 * Returns the line of a last record that lacks cells, unless the file omits trailing cells throughout and ends
 * with a line break. A program writes every cell, so its export is rejected instead.
 */
function findIncompleteLine(header: CsvHeader, records: CsvRecord[], isUnterminated: boolean): number | null {
	const width = header.cells.findLastIndex(Boolean) + 1;
	const lastRecord = records.at(-1);
	if (lastRecord === undefined || lastRecord.cells.length >= width) return null;
	const isOnlyShortRecord = records.find(record => record.cells.length < width) === lastRecord;
	const isExport =
		header.format.allowsUnknownColumns || header.format.columns.every(name => header.columns.includes(name));
	if (isExport && isUnterminated && isOnlyShortRecord) {
		throw new ImportError('truncatedFile', { lineNumber: lastRecord.lineNumber });
	}
	return isUnterminated || isOnlyShortRecord ? lastRecord.lineNumber : null;
}

/** Reads the records under `header`. A wrong header is rejected before any of them is read. */
export async function readCsvTable(file: ImportFile, header: CsvHeader, options: ImportOptions): Promise<CsvTable> {
	const { columnMatch, dateOrder = null } = options;
	checkColumnCount(header);
	if (!columnMatch) checkColumns(header);
	const names = columnMatch?.columns.map(column => column.name) ?? header.cells;
	const columns = columnMatch?.columns.map(column => column.field) ?? header.columns;
	const firstLineNumber = columnMatch?.hasHeader === false ? 1 : header.lineNumber + 1;

	const records: CsvRecord[] = [];
	const skippedRecords: CsvRecord[] = [];
	let isUnterminated = false;
	let isBehindFence = false;
	for await (const batch of readCsvBatches(file, header.delimiter)) {
		for (const record of batch.records) {
			checkColumnCount(record);
			if (isMarkdownFence(record)) {
				isBehindFence = record.lineNumber > header.lineNumber && !isBehindFence;
			} else if (record.lineNumber >= firstLineNumber && !isBehindFence) {
				records.push(record);
			} else if (record.lineNumber !== header.lineNumber) {
				if (record.lineNumber < header.lineNumber) checkPreambleRecord(record);
				skippedRecords.push(record);
			}
		}
		checkCsvSize(file.byteCount, records.length + skippedRecords.length, 0);
		isUnterminated = batch.isUnterminated && !isBehindFence;
	}

	const incompleteLineNumber = findIncompleteLine(header, records, isUnterminated);
	const taskRecords = records.filter(
		record => record.lineNumber === header.lineNumber || !isHeaderCopy(header, record),
	);
	for (const record of taskRecords) checkRecordWidth(names, record);
	const hasKnownValue = ({ cells }: CsvRecord) => cells.some((cell, index) => cell !== '' && columns[index]);
	return {
		fileName: file.name,
		names,
		columns,
		records: taskRecords.filter(hasKnownValue),
		skippedRecords,
		fallbackDateOrder: dateOrder,
		incompleteLineNumber,
	};
}
