import { appCsvFormat } from '../appCsv/appCsvFormat';
import { findColumnByName } from '../appCsv/columnSynonyms';
import { ImportError } from '../ImportError';
import type { CsvFormat } from './csvTable';
import { normalizeColumnName } from './foldCell';
import { parseCsvText, type CsvRecord } from './readCsvRecords';
import { ticktickFormat } from '../ticktick/ticktickFormat';
import { todoistFormat } from '../todoist/todoistFormat';

export interface CsvHeader extends CsvRecord {
	format: CsvFormat;
	delimiter: string;
	/** Per cell, its name in `format.columns`, or null. */
	columns: (string | null)[];
	/** The first records under the header. */
	sampleRecords: CsvRecord[];
}

interface DelimitedRecords {
	delimiter: string;
	records: CsvRecord[];
}

/** Tab is first, so that a file with a single column may have unquoted commas in its values. */
const DELIMITERS = ['\t', ',', ';', '|', '，'];
const HEADER_SEARCH_LENGTH = 20_000;
const HEADER_SEARCH_RECORD_COUNT = 30;
const EXTERNAL_FORMATS = [todoistFormat, ticktickFormat];
/** With this many of another app's columns, a header is that app's even though a required column is missing. */
const MIN_RECOGNIZED_COLUMN_COUNT = 9;

function matchColumns(format: CsvFormat, cells: string[]): (string | null)[] {
	const columnsByName = new Map(format.columns.map(column => [normalizeColumnName(column), column]));
	return cells.map(cell => columnsByName.get(normalizeColumnName(cell)) ?? null);
}

function countDistinct(columns: (string | null)[]): number {
	return new Set(columns.filter(Boolean)).size;
}

/** Names such as "Title" and "Priority" are in any spreadsheet, so they alone do not make a file another app's export. */
function recognizeFormat(cells: string[]): CsvFormat {
	const isRecognized = (format: CsvFormat) => {
		const columns = matchColumns(format, cells);
		const hasRequiredColumns = format.requiredColumns.every(column => columns.includes(column));
		return hasRequiredColumns || countDistinct(columns) >= MIN_RECOGNIZED_COLUMN_COUNT;
	};
	return EXTERNAL_FORMATS.find(isRecognized) ?? appCsvFormat;
}

/** Returns how many of `cells` are column names. One alone, such as "Done" or "Planned", may be a value, unless it is `title`. */
function countColumnNames(cells: string[]): number {
	const columns = matchColumns(recognizeFormat(cells), cells);
	const nameCount = Math.max(countDistinct(columns), countDistinct(cells.map(findColumnByName)));
	return nameCount > 1 || columns.includes('title') ? nameCount : 0;
}

function buildHeader({ delimiter, records }: DelimitedRecords, record: CsvRecord): CsvHeader {
	const format = recognizeFormat(record.cells);
	const sampleRecords = records.slice(records.indexOf(record) + 1);
	return { ...record, format, delimiter, columns: matchColumns(format, record.cells), sampleRecords };
}

/** Returns the first record with the most column names, split by the delimiter that gives it the most cells. */
function findNamedHeader(candidates: DelimitedRecords[]): CsvHeader | null {
	let best: CsvHeader | null = null;
	let bestNameCount = 0;
	for (const candidate of candidates) {
		for (const record of candidate.records) {
			const nameCount = countColumnNames(record.cells);
			const isWiderSplit = record.lineNumber === best?.lineNumber && record.cells.length > best.cells.length;
			if (nameCount < bestNameCount || (nameCount === bestNameCount && !isWiderSplit)) continue;
			best = buildHeader(candidate, record);
			bestNameCount = nameCount;
		}
	}
	return best;
}

/** Returns the first record of the median width, split by the delimiter that gives the greatest such width. */
function findUnnamedHeader(candidates: DelimitedRecords[]): CsvHeader | null {
	let best: CsvHeader | null = null;
	for (const candidate of candidates) {
		const widths = candidate.records.map(record => record.cells.length).sort((first, second) => first - second);
		const medianWidth = widths[Math.floor(widths.length / 2)] ?? 0;
		const record = candidate.records.find(({ cells }) => cells.length >= medianWidth);
		if (record && record.cells.length > (best?.cells.length ?? 0)) best = buildHeader(candidate, record);
	}
	return best;
}

export function isMarkdownFence({ cells: [firstCell = '', ...otherCells] }: CsvRecord): boolean {
	return /^(```|~~~)[`~]*\w*$/.test(firstCell) && otherCells.length === 0;
}

/** Returns the line of `leadingText` that is most likely the header, with its delimiter and format. */
export function findHeader(leadingText: string): CsvHeader {
	const text = leadingText.trimEnd().slice(0, HEADER_SEARCH_LENGTH);
	const candidates = DELIMITERS.map(delimiter => {
		const records = parseCsvText(text, delimiter).records.slice(0, HEADER_SEARCH_RECORD_COUNT);
		return { delimiter, records: records.filter(record => !isMarkdownFence(record)) };
	});
	const header = findNamedHeader(candidates) ?? findUnnamedHeader(candidates);
	if (header === null) throw parseCsvText(text, ',').error ?? new ImportError('emptyFile');
	return header;
}
