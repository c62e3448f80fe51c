import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEFAULT_SETTINGS } from '@/config/defaults';
import { parseBackup } from '@/lib/backup/parseBackup';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { parseImportFile } from '@/lib/import/parseImportFile';

/** Wednesday morning, local time. */
const IMPORT_TIME = '2027-01-13T09:00';

export function readImportFixture(fileName: string): string {
	return readFileSync(join(__dirname, '../fixtures/import', fileName), 'utf8');
}

/** Parses `lines`, joined by line feeds, as an import file. */
export function parseLines(...lines: string[]) {
	return parseImportFile(new TextEncoder().encode(lines.join('\n')), new Date(IMPORT_TIME));
}

export async function parseFirstCard(...lines: string[]) {
	return (await parseLines(...lines)).cards[0];
}

export function serializeAsBackup({ format: _format = '', warnings: _warnings = [], ...rows }): string {
	return serializeBackup({ exportedAt: '2027-01-12T20:00:00.000Z', settings: DEFAULT_SETTINGS, ...rows });
}

/** Throws unless a backup of `rows` would be accepted. */
export function validateAsBackup(rows): void {
	parseBackup(serializeAsBackup(rows));
}
