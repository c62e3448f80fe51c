import { parseChunked } from '@discoveryjs/json-ext';

import { parseBackupDocument } from '@/lib/backup/parseBackup';
import { BACKUP_FORMAT } from '@/lib/backup/serializeBackup';
import type { ImportFile } from '@/types/adapters/import';
import type { Backup } from '@/types/backup';

import { ImportError } from './ImportError';
import { readLeadingText, readTextChunks } from './readText';

/** Inside a CSV cell the quotation marks would be doubled, so a backup pasted into a note does not match. */
const BACKUP_MARKER_PATTERN = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);
const OBJECT_START_PATTERN = /\{\s*"/;
/** An object, or an array that starts as JSON does, in an optional Markdown fence. `[Draft] Tasks` does not match. */
const JSON_START_PATTERN = /^\s*(```.*\s*)?(\{|\[\s*[[\]{"])/;
/** A tool that sorts or reverses the members moves the marker behind the rows. */
const TABLE_START_PATTERN = /^[^[{]*\{\s*"(cards|steps|locationReminders)"\s*:/;

export function isJsonText(leadingText: string): boolean {
	return BACKUP_MARKER_PATTERN.test(leadingText) || JSON_START_PATTERN.test(leadingText);
}

/** A backup that passed through a note or a message may have other text before it, which is left out. */
async function* readJsonChunks(file: ImportFile): AsyncGenerator<string> {
	let isFirstChunk = true;
	for await (const text of readTextChunks(file)) {
		yield isFirstChunk ? text.slice(text.search(OBJECT_START_PATTERN)) : text;
		isFirstChunk = false;
	}
}

async function readJsonDocument(file: ImportFile): Promise<unknown> {
	const documents: unknown[] = [];
	try {
		// The promise also resolves for some truncated texts, whereas `onRootValue` receives only a complete value.
		await parseChunked(readJsonChunks(file), { onRootValue: document => documents.push(document) });
	} catch (error) {
		if (error instanceof RangeError) throw new ImportError('invalidJson');
		// A syntax error behind a complete document is other text, such as a closing fence.
		if (!(error instanceof SyntaxError)) throw error;
	}
	if (documents.length === 0) throw new ImportError('invalidJson');
	return documents[0];
}

/** Resolves to the contents of a JSON backup, or rejects with an `ImportError`. Other files are not read to their end. */
export async function readBackupFile(file: ImportFile): Promise<Backup> {
	const leadingText = await readLeadingText(file);
	if (!BACKUP_MARKER_PATTERN.test(leadingText) && !TABLE_START_PATTERN.test(leadingText)) {
		const isTruncatedInsideMarker = `{"format":"${BACKUP_FORMAT}"`.startsWith(leadingText.replace(/\s/g, ''));
		throw new ImportError(isTruncatedInsideMarker ? 'invalidJson' : 'notBackup');
	}
	return parseBackupDocument(await readJsonDocument(file));
}
