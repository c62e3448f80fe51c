import type { Moment } from '@/types/dates';
import type { Settings } from '@/types/settings';
import type { ChangeSet, TableChanges, TableMaps, TableName, Tables, TableValues } from '@/types/tables';

import { createChangeSet, TABLE_NAMES } from './changeSet';

/** The writes of one action. Reads through `tables` see earlier writes; the original tables never change. */
export class Draft {
	/** The values to commit. */
	readonly changes = createChangeSet();
	/** The previous values of the same keys: the rollback and the undo. */
	readonly inverse = createChangeSet();

	constructor(
		public tables: Tables,
		readonly now: Moment,
		readonly createId: () => string,
	) {}

	/** A null `value` deletes the key. For a card, prefer `saveCard` and `deleteCard`, which keep related rows consistent. */
	set<Name extends TableName>(name: Name, key: string, value: TableValues[Name] | null): void {
		const tableMaps: TableMaps = this.tables;
		const changes: TableChanges = this.changes;
		const inverse: TableChanges = this.inverse;
		const previousValue = tableMaps[name].get(key) ?? null;
		if (previousValue === value) return;

		const isCopied = changes[name].size > 0;
		const table = isCopied ? (tableMaps[name] as Map<string, TableValues[Name]>) : new Map(tableMaps[name]);
		if (value === null) table.delete(key);
		else table.set(key, value);

		// Each write yields a new object, because results are cached by the identity of `tables`.
		this.tables = { ...this.tables, [name]: table };
		if (!inverse[name].has(key)) inverse[name].set(key, previousValue);
		changes[name].set(key, value);
	}

	setSettings(settings: Settings): void {
		this.inverse.settings ??= this.tables.settings;
		this.changes.settings = settings;
		this.tables = { ...this.tables, settings };
	}

	applyChanges(changes: ChangeSet): void {
		for (const name of TABLE_NAMES) {
			for (const [key, value] of changes[name]) this.set(name, key, value);
		}
		if (changes.settings) this.setSettings(changes.settings);
	}
}
