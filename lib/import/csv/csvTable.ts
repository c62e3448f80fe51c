import type { Moment } from '@/types/dates';
import type { CardImport, DateOrder } from '@/types/import';

import type { ImportedTask } from '../importedTask';
import type { CsvRecord } from './readCsvRecords';

export interface CsvFormat {
	name: CardImport['format'];
	/** Every column that the format defines. */
	columns: readonly string[];
	requiredColumns: readonly string[];
	/** True when another program writes the format, and may add columns in a later version. */
	allowsUnknownColumns: boolean;
	readTasks(table: CsvTable, now: Moment): Iterable<ImportedTask>;
}

export interface CsvTable {
	fileName: string;
	/** The cells of the header. */
	names: string[];
	/** Per cell of the header, its name in `CsvFormat.columns`, or null for a column that is not read. */
	columns: (string | null)[];
	/** The records below the header. */
	records: CsvRecord[];
	/** The records above the header or behind a closing Markdown fence. */
	skippedRecords: CsvRecord[];
	/** The user's choice, for a file whose dates prove no order. */
	fallbackDateOrder: DateOrder | null;
	/** Set when the last record lacks cells, so that the file may be truncated there. */
	incompleteLineNumber: number | null;
}
