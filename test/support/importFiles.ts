import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEFAULT_SETTINGS } from '@/config/defaults';
import { parseBackupDocument } from '@/lib/backup/parseBackup';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { createMoment } from '@/lib/dates/localTime';
import { readImportFiles } from '@/lib/import/readImportFiles';
import { createImportFile } from '@/test/fakes/import/FakeFilePicker';
import type { ImportOptions } from '@/types/import';

/** Wednesday morning, local time. */
const IMPORT_TIME = '2027-01-13T09:00';

export function readImportFixture(fileName: string): string {
	return readFileSync(join(__dirname, '../fixtures/import', fileName), 'utf8');
}

export function createImportMoment(localTime = IMPORT_TIME) {
	return createMoment(new Date(localTime));
}

/** Parses the files that `contentsByName` describes, as if the user had picked them together. */
export function parseFiles(contentsByName: Record<string, string | Uint8Array>, options?: ImportOptions) {
	const files = Object.entries(contentsByName).map(([name, contents]) => createImportFile(name, contents));
	return readImportFiles(files, createImportMoment(), options);
}

/** Parses one file. Its name adds no tag to a Todoist export. */
export function parseContents(contents: string | Uint8Array, options?: ImportOptions) {
	return parseFiles({ 'Inbox.csv': contents }, options);
}

/** Parses `lines`, joined by line feeds, as an import file. */
export function parseLines(...lines: string[]) {
	return parseContents(lines.join('\n'));
}

export async function parseFirstCard(...lines: string[]) {
	return (await parseLines(...lines)).cards[0];
}

export function serializeAsBackup({ format: _format = '', warnings: _warnings = [], ...rows }): string {
	return serializeBackup({ exportedAt: '2027-01-12T20:00:00.000Z', settings: DEFAULT_SETTINGS, ...rows });
}

/** Throws unless a backup of `rows` would be accepted. */
export function validateAsBackup(rows): void {
	parseBackupDocument(JSON.parse(serializeAsBackup(rows)));
}
