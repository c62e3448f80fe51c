import { MAX_IMPORT_FILE_BYTES } from '@/config/limits';
import { parseBackup } from '@/lib/backup/parseBackup';
import { createMoment } from '@/lib/dates/localTime';
import type { ParsedImport } from '@/types/import';

import { appCsvFormat } from './appCsv/appCsvFormat';
import { readCsvTable } from './csv/readCsvTable';
import { decodeText } from './decodeText';
import { findJsonText } from './findJsonText';
import { ImportError } from './ImportError';
import { ticktickFormat } from './ticktick/ticktickFormat';
import { todoistFormat } from './todoist/todoistFormat';

const CSV_FORMATS = [appCsvFormat, todoistFormat, ticktickFormat];

/**
 * Recognizes a backup, the app's CSV, a Todoist export or a TickTick export by its content, and resolves to its
 * rows. Relative dates count from `now`. Rejects with an `ImportError` that gives the cause and the line.
 */
export async function parseImportFile(bytes: Uint8Array, now: Date): Promise<ParsedImport> {
	if (bytes.byteLength > MAX_IMPORT_FILE_BYTES) throw new ImportError('fileTooLarge');
	const text = decodeText(bytes);
	const jsonText = findJsonText(text);
	if (jsonText !== null) return { ...parseBackup(jsonText), format: 'backup', warnings: [] };
	const { format, table } = readCsvTable(text, CSV_FORMATS);
	return format.parseTable(table, createMoment(now));
}
