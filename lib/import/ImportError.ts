export type ImportErrorCode =
	// Any file
	| 'fileTooLarge'
	| 'emptyFile'
	| 'notUtf8'
	| 'truncatedFile'
	| 'archiveFile'
	| 'pdfFile'
	| 'imageFile'
	| 'documentFile'
	| 'binaryFile'
	// Several files
	| 'notTodoistProject'
	| 'duplicateProject'
	// CSV
	| 'tooManyCards'
	| 'tooManyColumns'
	| 'recordTooLong'
	| 'unclosedQuote'
	| 'misplacedQuote'
	| 'missingColumn'
	| 'unknownColumn'
	| 'duplicateColumn'
	| 'rowAboveHeader'
	| 'extraCell'
	| 'missingValue'
	| 'invalidValue'
	| 'invalidDate'
	| 'ambiguousDate'
	| 'conflictingDates'
	// CSV and backup
	| 'duplicateId'
	| 'notesTooLong'
	// Backup
	| 'tooManySteps'
	| 'invalidJson'
	| 'notBackup'
	| 'newerBackupVersion'
	| 'invalidBackupField'
	| 'danglingReference';

interface ImportErrorDetails {
	/** The 1-based physical line of the file. */
	lineNumber?: number;
	/** The CSV column name, or the path of the backup field, such as `cards[3].dueAt`. */
	column?: string;
	/** The rejected value, id or version. */
	value?: string;
}

/** The reason why a file is rejected. The import screen derives the user's text from `code` and the details. */
export class ImportError extends Error {
	override readonly name = 'ImportError';
	readonly code: ImportErrorCode;
	readonly lineNumber: number | null;
	readonly column: string | null;
	readonly value: string | null;
	/** Set when the file is one of several. */
	fileName: string | null = null;

	constructor(code: ImportErrorCode, { lineNumber, column, value }: ImportErrorDetails = {}) {
		const location = lineNumber === undefined ? '' : ` at line ${lineNumber}`;
		const columnText = column === undefined ? '' : `, column "${column}"`;
		const valueText = value === undefined ? '' : `, value "${value.slice(0, 200)}"`;
		super(`Import rejected: ${code}${location}${columnText}${valueText}`);
		this.code = code;
		this.lineNumber = lineNumber ?? null;
		this.column = column ?? null;
		this.value = value ?? null;
	}
}
