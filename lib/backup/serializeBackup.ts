import type { Backup } from '@/types/backup';

import { BACKUP_VERSION } from './upgradeBackup';

export const BACKUP_FORMAT = 'handful-backup';

/** Returns the backup as JSON with one row per line, which is compact and still readable in a text editor. */
export function serializeBackup({ exportedAt, settings, ...tables }: Backup): string {
	const members = Object.entries({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, settings, ...tables });
	return `{\n${members.map(([name, value]) => `\t"${name}": ${serializeMember(value)}`).join(',\n')}\n}\n`;
}

function serializeMember(value: unknown): string {
	if (!Array.isArray(value) || value.length === 0) return JSON.stringify(value);
	return `[\n${value.map(row => `\t\t${JSON.stringify(row)}`).join(',\n')}\n\t]`;
}
