import type { Backup } from './backup';
import type { RowSet } from './tables';

export const APP_CSV_COLUMNS = [
	'id',
	'title',
	'notes',
	'status',
	'priority',
	'due',
	'planned',
	'snooze_until',
	'estimate_min',
	'tags',
	'people',
	'recurrence',
	'subtasks',
	'source',
	'created_at',
	'completed_at',
	'reschedule_count',
	'focus_sessions',
] as const;

export type AppCsvColumn = (typeof APP_CSV_COLUMNS)[number];

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface MatchedColumn {
	name: string;
	sampleValues: string[];
	/** Null skips the column. */
	field: AppCsvColumn | null;
}

/** The user's mapping from the columns of any spreadsheet to the app's. */
export interface ColumnMatch {
	headerLineNumber: number;
	/** False when that line is a task like the others. */
	hasHeader: boolean;
	columns: MatchedColumn[];
}

/** The user's answers to what a file leaves open. */
export interface ImportOptions {
	columnMatch?: ColumnMatch;
	/** Applies when no date in the file proves an order. */
	dateOrder?: DateOrder;
}

export interface CardCounts {
	/** A series counts by the cards that the Deck shows of it. Includes `snoozed`. */
	open: number;
	snoozed: number;
	done: number;
	burned: number;
}

export type ImportWarningCode =
	| 'incompleteRow'
	| 'skippedLine'
	| 'totalRow'
	| 'unreadableValue'
	| 'titleShortened'
	| 'untitled'
	| 'unsupportedRecurrence'
	| 'recurrenceStartsLater'
	| 'holidayCalendar'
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
	/** Null for a line that yields no card. */
	cardId: string | null;
	title: string;
	/** Null for a source that is not a file. */
	lineNumber: number | null;
	/** Set when several files are imported at once. */
	fileName?: string;
	/** The source's value; empty when the code says everything. */
	value: string;
}

/** Rows that are only inserted, never merged. Their ids derive from the source. */
export interface CardImport extends RowSet {
	format: 'csv' | 'todoist' | 'ticktick' | 'reminders';
	/** The projects of a Todoist import. */
	projectNames?: string[];
	warnings: ImportWarning[];
}

export interface BackupImport extends Backup {
	format: 'backup';
	warnings: ImportWarning[];
}

export type ParsedImport = CardImport | BackupImport;
