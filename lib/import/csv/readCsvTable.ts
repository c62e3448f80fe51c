import type { Moment } from '@/types/dates';
import type { CardImport } from '@/types/import';

import { ImportError } from '../ImportError';
import { foldCell } from './foldCell';
import { normalizeCsvText, readCsvRecords, type CsvRecord } from './readCsvRecords';

export interface CsvFormat {
	/** Every column that the format defines. */
	columns: readonly string[];
	requiredColumns: readonly string[];
	/** True when another program writes the format, and may add columns in a later version. */
	allowsUnknownColumns: boolean;
	parseTable(table: CsvTable, now: Moment): CardImport;
}

export interface CsvTable {
	/** Per cell of the header, its name in `CsvFormat.columns`, or null for a column that is not read. */
	columns: (string | null)[];
	/** The records below the header. */
	records: CsvRecord[];
}

interface HeaderCandidate {
	format: CsvFormat;
	delimiter: string;
	record: CsvRecord;
	knownColumnCount: number;
}

/** Tab is first, so that a file with a single column may have unquoted commas in its values. */
const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LENGTH = 20_000;
const HEADER_SEARCH_RECORD_COUNT = 30;
const MAX_PREAMBLE_CELL_COUNT = 3;

/** Makes `Snooze until`, `snoozeUntil` and `snooze_until` equal. */
function normalizeColumnName(name: string): string {
	return foldCell(name).replace(/[\s_-]/g, '');
}

function matchColumns(format: CsvFormat, cells: string[]): (string | null)[] {
	const columnsByName = new Map(format.columns.map(column => [normalizeColumnName(column), column]));
	return cells.map(cell => columnsByName.get(normalizeColumnName(cell)) ?? null);
}

function isBetterHeader(candidate: HeaderCandidate, best: HeaderCandidate): boolean {
	if (candidate.knownColumnCount !== best.knownColumnCount) return candidate.knownColumnCount > best.knownColumnCount;
	const isWider = candidate.record.cells.length > best.record.cells.length;
	return isWider && (best.knownColumnCount === 0 || candidate.record.lineNumber === best.record.lineNumber);
}

/**
 * Returns the leading record, delimiter and format with the most known column names. When no name is known it
 * returns the first of the widest records, so that the error can name the line that looks like a header.
 */
function findHeader(text: string, formats: readonly CsvFormat[]): HeaderCandidate | null {
	let best: HeaderCandidate | null = null;
	for (const delimiter of DELIMITERS) {
		const { records } = readCsvRecords(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
		for (const record of records.slice(0, HEADER_SEARCH_RECORD_COUNT)) {
			for (const format of formats) {
				const knownColumnCount = new Set(matchColumns(format, record.cells).filter(Boolean)).size;
				const candidate = { format, delimiter, record, knownColumnCount };
				if (best === null || isBetterHeader(candidate, best)) best = candidate;
			}
		}
	}
	return best;
}

function checkHeader(format: CsvFormat, { lineNumber, cells }: CsvRecord, columns: (string | null)[]): void {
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

/** A value under no column name means that an unquoted delimiter has shifted the cells, or would be lost. */
function checkRecordWidth(header: CsvRecord, { lineNumber, cells }: CsvRecord): void {
	const value = cells.find((cell, index) => cell !== '' && !header.cells[index]);
	if (value !== undefined) throw new ImportError('extraCell', { lineNumber, value });
}

/** A title or export details above the header are skipped. A fuller row there is a task that sorting has moved. */
function checkPreamble(header: CsvRecord, records: CsvRecord[]): void {
	const taskRecord = records.find(
		({ lineNumber, cells }) => lineNumber < header.lineNumber && cells.filter(Boolean).length > MAX_PREAMBLE_CELL_COUNT,
	);
	if (taskRecord) throw new ImportError('rowAboveHeader', { lineNumber: taskRecord.lineNumber });
}

/** Recognizes which of `formats` the text has. The first format wins a tie. */
export function readCsvTable(rawText: string, formats: readonly CsvFormat[]): { format: CsvFormat; table: CsvTable } {
	const text = normalizeCsvText(rawText).trimEnd();
	const candidate = findHeader(text, formats);
	const { records: allRecords, error } = readCsvRecords(text, candidate?.delimiter ?? ',');
	if (error) throw error;
	if (candidate === null) throw new ImportError('emptyFile');

	const { format, record: header } = candidate;
	const columns = matchColumns(format, header.cells);
	checkHeader(format, header, columns);
	checkPreamble(header, allRecords);
	// Files that were joined end to end repeat the header.
	const isHeaderCopy = ({ cells }: CsvRecord) =>
		cells.length > 1 && cells.every((cell, index) => cell === (header.cells[index] ?? ''));
	const records = allRecords.filter(record => record.lineNumber > header.lineNumber && !isHeaderCopy(record));
	for (const record of records) checkRecordWidth(header, record);
	const hasKnownValue = ({ cells }: CsvRecord) => cells.some((cell, index) => cell !== '' && columns[index]);
	return { format, table: { columns, records: records.filter(hasKnownValue) } };
}
