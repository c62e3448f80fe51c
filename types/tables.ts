import type { Card, Hand, Step } from './card';
import type { FocusSession } from './focus';
import type { LocationReminder } from './location';
import type { RecurrenceException, RecurrenceRule } from './recurrence';
import type { Settings } from './settings';

/** The value that each in-memory table holds per key. */
export interface TableValues {
	/** By card id. */
	cards: Card;
	/** By card id, in order. A card without steps has no entry. */
	steps: readonly Step[];
	/** By rule id. */
	rules: RecurrenceRule;
	/** By occurrence id. */
	exceptions: RecurrenceException;
	/** By date. */
	hands: Hand;
	/** By session id. */
	focusSessions: FocusSession;
	/** By card id. */
	locationReminders: LocationReminder;
}

export type TableName = keyof TableValues;

export type TableMaps = { readonly [Name in TableName]: ReadonlyMap<string, TableValues[Name]> };

/** The rows in memory: every row that today needs, and any other row that was loaded since launch. */
export interface Tables extends TableMaps {
	readonly settings: Settings;
}

/** New values by table and key. Null deletes the key. */
export type TableChanges = { [Name in TableName]: Map<string, TableValues[Name] | null> };

export interface ChangeSet extends TableChanges {
	settings: Settings | null;
}

/** Rows as flat lists, the form that bulk reads, bulk writes and files use. */
export interface RowSet {
	cards: Card[];
	steps: Step[];
	rules: RecurrenceRule[];
	exceptions: RecurrenceException[];
	hands: Hand[];
	focusSessions: FocusSession[];
	locationReminders: LocationReminder[];
}
