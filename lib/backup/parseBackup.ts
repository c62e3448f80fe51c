import * as z from 'zod';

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

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown().optional() });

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
	const header = headerSchema.safeParse(json);
	if (!header.success) throw new ImportError('notBackup');
	const { version } = header.data;
	if (typeof version === 'number' && version > BACKUP_VERSION) {
		throw new ImportError('newerBackupVersion', { value: String(version) });
	}
}

function parseRows<Row>(schema: z.ZodType<Row>, rows: unknown[], tableName: string): Row[] {
	return rows.map((row, index) => parseValue(schema, row, [tableName, index]));
}

function parseValue<Value>(schema: z.ZodType<Value>, input: unknown, parentPath: PropertyKey[]): Value {
	const result = schema.safeParse(input);
	if (result.success) return result.data;

	const [issue] = result.error.issues;
	const path = issue?.path ?? [];
	const column = z.core.toDotPath([...parentPath, ...path]);
	if (issue?.code === 'too_big' && path[0] === 'notes') throw new ImportError('notesTooLong', { column });
	throw new ImportError('invalidBackupField', { column, value: describeValue(getValueAtPath(input, path)) });
}

function getValueAtPath(root: unknown, path: PropertyKey[]): unknown {
	return path.reduce<unknown>((value, key) => Reflect.get(Object(value), key), root);
}

/** Returns undefined for a field that is absent. */
function describeValue(value: unknown): string | undefined {
	return typeof value === 'string' ? value : JSON.stringify(value);
}
