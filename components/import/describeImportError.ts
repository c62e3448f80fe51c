import type { TFunction } from 'i18next';

import { MAX_CSV_COLUMN_COUNT, MAX_IMPORT_FILE_MEGABYTES, MAX_NOTES_LENGTH, MAX_STEP_COUNT } from '@/config/limits';
import type { ImportError } from '@/lib/import/ImportError';

const MAX_QUOTED_LENGTH = 120;
const HINTED_COLUMNS = ['status', 'priority', 'estimate_min', 'source', 'reschedule_count', 'focus_sessions'] as const;

/** Keeps a cell of any size from filling the screen. */
export function shortenQuotation(text: string): string {
	const line = text.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
	return text.length > MAX_QUOTED_LENGTH ? `${line}…` : line;
}

/** Returns the cause of a rejected file, and how to fix it, in the user's words. */
export function describeImportError(error: ImportError, t: TFunction): string {
	const message = t(`importing.errors.${error.code}`, {
		column: shortenQuotation(error.column ?? ''),
		value: shortenQuotation(error.value ?? ''),
		maxColumnCount: MAX_CSV_COLUMN_COUNT,
		maxMegabytes: MAX_IMPORT_FILE_MEGABYTES,
		maxNotesLength: MAX_NOTES_LENGTH,
		maxStepCount: MAX_STEP_COUNT,
	});
	const hintedColumn = HINTED_COLUMNS.find(column => error.code === 'invalidValue' && column === error.column);
	return hintedColumn ? `${message} ${t(`importing.expectedValues.${hintedColumn}`)}` : message;
}
