import * as v from 'valibot';

import { ImportError } from '@/lib/import/ImportError';
import type { Backup } from '@/types/backup';

import {
	cardSchema,
	documentSchema,
	exceptionSchema,
	focusSessionSchema,
	handSchema,
	locationReminderSchema,
	ruleSchema,
	stepSchema,
} from './backupSchema';
import { checkIntegrity } from './checkIntegrity';
import { BACKUP_FORMAT, BACKUP_VERSION } from './serializeBackup';

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.optional(v.unknown()) });

/** Returns the contents of a JSON backup, or throws an `ImportError` with the first cause for rejecting it. */
export function parseBackup(text: string): Backup {
	const json = parseJson(text);
	checkHeader(json);
	const document = parseValue(documentSchema, json, []);
	const backup: Backup = {
		exportedAt: document.exportedAt,
		settings: document.settings,
		cards: parseRows(cardSchema, document.cards, 'cards'),
		steps: parseRows(stepSchema, document.steps, 'steps'),
		rules: parseRows(ruleSchema, document.rules, 'rules'),
		exceptions: parseRows(exceptionSchema, document.exceptions, 'exceptions'),
		hands: parseRows(handSchema, document.hands, 'hands'),
		focusSessions: parseRows(focusSessionSchema, document.focusSessions, 'focusSessions'),
		locationReminders: parseRows(locationReminderSchema, document.locationReminders, 'locationReminders'),
	};
	checkIntegrity(backup);
	return backup;
}

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		throw new ImportError('invalidJson');
	}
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

function parseRows<Row>(schema: v.GenericSchema<unknown, Row>, rows: unknown[], tableName: string): Row[] {
	return rows.map((row, index) => parseValue(schema, row, [tableName, index]));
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

/** Returns undefined for a field that is absent. */
function describeValue(value: unknown): string | undefined {
	return typeof value === 'string' ? value : JSON.stringify(value);
}
