import type { ChangeSet, TableName } from '@/types/tables';

export const TABLE_NAMES: readonly TableName[] = [
	'cards',
	'steps',
	'rules',
	'exceptions',
	'hands',
	'focusSessions',
	'locationReminders',
];

export function createChangeSet(): ChangeSet {
	return {
		settings: null,
		cards: new Map(),
		steps: new Map(),
		rules: new Map(),
		exceptions: new Map(),
		hands: new Map(),
		focusSessions: new Map(),
		locationReminders: new Map(),
	};
}

export function isChangeSetEmpty(changes: ChangeSet): boolean {
	return changes.settings === null && TABLE_NAMES.every(name => changes[name].size === 0);
}

export function haveCommonRow(first: ChangeSet, second: ChangeSet): boolean {
	if (first.settings !== null && second.settings !== null) return true;
	return TABLE_NAMES.some(name => [...first[name].keys()].some(key => second[name].has(key)));
}
