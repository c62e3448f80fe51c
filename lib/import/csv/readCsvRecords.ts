import Papa from 'papaparse';

import { ImportError } from '../ImportError';

export interface CsvRecord {
	/** The physical line on which the record starts. */
	lineNumber: number;
	/** Without padding. */
	cells: string[];
}

/** Control characters other than tab and line feed, and byte order marks inside concatenated files. */
const NON_PRINTING_PATTERN = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\ufeff]/g;

/** Returns `text` with line feeds as its line ends, composed accents and no control characters. */
export function normalizeCsvText(text: string): string {
	return text.replace(/\r\n?/g, '\n').replace(NON_PRINTING_PATTERN, '').normalize('NFC');
}

/** Papa Parse recognizes a quoted cell only when no spaces precede its opening quote. */
function removeQuotePadding(text: string, delimiter: string): string {
	const quotedCellPattern = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}\\n]|$)`, 'g');
	return text.replace(quotedCellPattern, '$1$2');
}

/** Removes padding. Line breaks at the ends of text belong to it. */
function trimCell(cell: string): string {
	const trimmedCell = cell.trim();
	return trimmedCell !== '' && cell.includes('\n') ? cell.replace(/^[ \t]+|(?<![ \t])[ \t]+$/g, '') : trimmedCell;
}

export function countLineFeeds(text: string): number {
	let count = 0;
	for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) count++;
	return count;
}

/** Returns the records that have a value, up to the first one with a quoting error, and that error. */
export function readCsvRecords(text: string, delimiter: string): { records: CsvRecord[]; error: ImportError | null } {
	const unpaddedText = removeQuotePadding(text, delimiter);
	const records: CsvRecord[] = [];
	let error: ImportError | null = null;
	let lineNumber = 1;
	let recordStart = 0;
	Papa.parse<string[]>(unpaddedText, {
		delimiter,
		newline: '\n',
		step: ({ data, errors, meta }, parser) => {
			const [quoteError] = errors;
			if (quoteError) {
				error = new ImportError(quoteError.code === 'MissingQuotes' ? 'unclosedQuote' : 'misplacedQuote', {
					lineNumber: lineNumber + countLineFeeds(unpaddedText.slice(recordStart, quoteError.index)),
				});
				parser.abort();
				return;
			}
			const cells = data.map(trimCell);
			if (cells.some(cell => cell !== '')) records.push({ lineNumber, cells });
			lineNumber += countLineFeeds(unpaddedText.slice(recordStart, meta.cursor));
			recordStart = meta.cursor;
		},
	});
	return { records, error };
}
