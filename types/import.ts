import type { Backup } from './backup';
import type { RowSet } from './tables';

export type ImportWarningCode =
	| 'titleShortened'
	| 'untitled'
	| 'unsupportedRecurrence'
	| 'recurrenceStartsLater'
	| 'unreadableDate'
	| 'assumedPastDate'
	| 'assumedStartDate'
	| 'estimateTooLong'
	| 'completionTimeOnOpenCard'
	| 'subtaskDetails'
	| 'tooManySteps'
	| 'attachment'
	| 'projectComment'
	| 'alarm'
	| 'location'
	| 'focusSessionsOmitted';

/** Something in the source that a card cannot hold as it is. */
export interface ImportWarning {
	code: ImportWarningCode;
	cardId: string;
	title: string;
	/** Null for a source that is not a file. */
	lineNumber: number | null;
	/** The source's value; empty when the code says everything. */
	value: string;
}

/** Rows that are only inserted, never merged. Their ids derive from the source. */
export interface CardImport extends RowSet {
	format: 'csv' | 'todoist' | 'ticktick' | 'reminders';
	warnings: ImportWarning[];
}

export interface BackupImport extends Backup {
	format: 'backup';
	warnings: ImportWarning[];
}

export type ParsedImport = CardImport | BackupImport;
