import Papa from 'papaparse';

import { MAX_CSV_RECORD_LENGTH } from '@/config/limits';
import type { ImportFile } from '@/types/adapters/import';

import { ImportError } from '../ImportError';
import { readTextChunks } from '../readText';

export interface CsvRecord {
	/** The physical line on which the record starts. */
	lineNumber: number;
	/** Without padding. */
	cells: string[];
}

export interface CsvBatch {
	/** The records that have a value. */
	records: CsvRecord[];
	/** True when the file ends in the last of `records`, without a line break. */
	isUnterminated: boolean;
}

interface ParsedText {
	/** The records that have a value, up to the first one with a quoting error. */
	records: CsvRecord[];
	error: ImportError | null;
	/** The text from the record with the error on, and the line on which it starts. */
	remainder: { text: string; lineNumber: number };
}

/** Terminal colour codes, control characters other than tab and line feed, and byte order marks inside concatenated files. */
const NON_PRINTING_PATTERN = /\x1b\[[\d;]*m|[\0-\x08\x0b\x0c\x0e-\x1f\x7f\ufeff]/g;

/** Returns `text` with line feeds as its line ends, composed accents and no control characters. */
function normalizeCsvText(text: string): string {
	return text.replace(/\r\n?/g, '\n').replace(NON_PRINTING_PATTERN, '').normalize('NFC');
}

/** Papa Parse recognizes a quoted cell only when no spaces precede its opening quote. The last cell may be unclosed. */
function removeQuotePadding(text: string, delimiter: string): string {
	if (!text.includes(' "')) return text;
	const quotedCell = '"[^"]*(?:""[^"]*)*(?:"|$)';
	return text.replace(new RegExp(`(^|[${delimiter}\\n]) *(${quotedCell}) *(?=[${delimiter}\\n]|$)`, 'g'), '$1$2');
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

export function parseCsvText(rawText: string, delimiter: string, firstLineNumber = 1): ParsedText {
	const text = removeQuotePadding(normalizeCsvText(rawText), delimiter);
	const records: CsvRecord[] = [];
	let error: ImportError | null = null;
	let lineNumber = firstLineNumber;
	let recordStart = 0;
	Papa.parse<string[]>(text, {
		delimiter,
		newline: '\n',
		step: ({ data, errors, meta }, parser) => {
			const [quoteError] = errors;
			if (quoteError) {
				error = new ImportError(quoteError.code === 'MissingQuotes' ? 'unclosedQuote' : 'misplacedQuote', {
					lineNumber: lineNumber + countLineFeeds(text.slice(recordStart, quoteError.index)),
				});
				parser.abort();
				return;
			}
			const cells = data.map(trimCell);
			if (cells.some(cell => cell !== '')) records.push({ lineNumber, cells });
			lineNumber += countLineFeeds(text.slice(recordStart, meta.cursor));
			recordStart = meta.cursor;
		},
	});
	return { records, error, remainder: { text: text.slice(recordStart), lineNumber } };
}

/** Returns the length of the complete lines in `text`. A final CR may be the first half of CRLF, so it ends none. */
function getCompleteLength(text: string): number {
	return Math.max(text.lastIndexOf('\n'), text.slice(0, -1).lastIndexOf('\r')) + 1;
}

/** Yields the records of `file` chunk by chunk. A record that spans chunks is parsed again with the next one. */
export async function* readCsvBatches(file: ImportFile, delimiter: string): AsyncGenerator<CsvBatch> {
	let pendingText = '';
	let lineNumber = 1;
	for await (const chunk of readTextChunks(file)) {
		if (pendingText.length > MAX_CSV_RECORD_LENGTH) throw new ImportError('recordTooLong', { lineNumber });
		const text = pendingText + chunk;
		const completeLength = getCompleteLength(text);
		const { records, error, remainder } = parseCsvText(text.slice(0, completeLength), delimiter, lineNumber);
		if (error?.code === 'misplacedQuote') throw error;
		yield { records, isUnterminated: false };
		pendingText = remainder.text + text.slice(completeLength);
		lineNumber = remainder.lineNumber;
	}
	const { records, error } = parseCsvText(`${pendingText}\n`, delimiter, lineNumber);
	if (error) throw error;
	yield { records, isUnterminated: records.length > 0 && !pendingText.endsWith('\r') };
}
