import * as v from 'valibot';

import { buildCard } from '@/lib/cards/buildCard';
import { drainArray } from '@/lib/import/drainArray';
import { ImportError } from '@/lib/import/ImportError';
import type { Backup } from '@/types/backup';
import type { TableName } from '@/types/tables';

import {
	cardSchema,
	documentSchema,
	exceptionSchema,
	focusSessionSchema,
	handSchema,
	locationReminderSchema,
	ruleSchema,
	settingsSchema,
	stepSchema,
} from './backupSchema';
import { checkIntegrity } from './checkIntegrity';
import { BACKUP_FORMAT } from './serializeBackup';
import { BACKUP_VERSION, upgradeValue } from './upgradeBackup';
import { upgradeSeries } from './upgradeSeries';

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.optional(v.unknown()) });

/** An object that was filled key by key can take several times the memory of the literal that `buildCard` returns. */
const compactCardSchema = v.pipe(
	cardSchema,
	v.transform(card => buildCard(card)),
);

/**
 * Returns the contents of a parsed JSON backup, or throws an `ImportError` with the first cause for rejecting it.
 * It empties the tables of `json` as it goes, so that a large backup is never in memory twice.
 */
export function parseBackupDocument(json: unknown): Backup {
	checkHeader(json);
	const { version, exportedAt, settings } = parseValue(documentSchema, json, []);
	// The schema has checked that these are arrays. Its output has copies of them, which would keep the rows in memory.
	const tables = json as Record<TableName, unknown[]>;
	const parseRows = <Row>(schema: v.GenericSchema<unknown, Row>, tableName: TableName) =>
		Array.from(drainArray(tables[tableName]), (row, index) =>
			parseValue(schema, upgradeValue(tableName, row, version), [tableName, index]),
		);
	const backup: Backup = {
		exportedAt,
		settings: parseValue(settingsSchema, upgradeValue('settings', settings, version), ['settings']),
		cards: parseRows(compactCardSchema, 'cards'),
		steps: parseRows(stepSchema, 'steps'),
		rules: parseRows(ruleSchema, 'rules'),
		exceptions: parseRows(exceptionSchema, 'exceptions'),
		hands: parseRows(handSchema, 'hands'),
		focusSessions: parseRows(focusSessionSchema, 'focusSessions'),
		locationReminders: parseRows(locationReminderSchema, 'locationReminders'),
	};
	checkIntegrity(backup);
	return version === 1 ? { ...backup, ...upgradeSeries(backup) } : backup;
}

/** Runs before the other checks, because a later version may have any structure. */
function checkHeader(json: unknown): void {
	const header = v.safeParse(headerSchema, json);
	if (!header.success) throw new ImportError('notBackup');
	const { version } = header.output;
	if (typeof version === 'number' && version > BACKUP_VERSION) {
		throw new ImportError('newerBackupVersion', { value: String(version) });
	}
}

function parseValue<Value>(schema: v.GenericSchema<unknown, Value>, input: unknown, parentKeys: unknown[]): Value {
	const result = v.safeParse(schema, input, { abortEarly: true });
	if (result.success) return result.output;

	const [{ type, path = [] }] = result.issues;
	const column = formatPath([...parentKeys, ...path.map(({ key }) => key)]);
	if (type === 'max_code_points') throw new ImportError('notesTooLong', { column });
	const value = path.length === 0 ? input : path.at(-1)?.value;
	throw new ImportError('invalidBackupField', { column, value: describeValue(value) });
}

/** Returns a path such as `cards[3].title`. */
function formatPath(keys: unknown[]): string {
	return keys
		.map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`))
		.join('')
		.slice(1);
}

/** Returns undefined for a field that is absent, and for an object or array, which may have any size and depth. */
function describeValue(value: unknown): string | undefined {
	return value === undefined || (typeof value === 'object' && value !== null) ? undefined : String(value);
}
