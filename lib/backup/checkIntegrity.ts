import { MAX_STEP_COUNT } from '@/config/limits';
import { ImportError } from '@/lib/import/ImportError';
import { getExceptionKey } from '@/lib/series/occurrenceId';
import type { Step } from '@/types/card';
import type { RowSet, TableName } from '@/types/tables';

/** Throws an `ImportError` for a duplicate key, a reference to a missing row or a card with too many steps. */
export function checkIntegrity(rows: RowSet): void {
	const cardIds = collectUniqueKeys('cards', rows.cards, card => card.id);
	const ruleIds = collectUniqueKeys('rules', rows.rules, rule => rule.id);
	const locationIds = collectUniqueKeys('locationReminders', rows.locationReminders, location => location.id);
	collectUniqueKeys('locationReminders', rows.locationReminders, location => location.cardId);
	collectUniqueKeys('steps', rows.steps, step => step.id);
	collectUniqueKeys('exceptions', rows.exceptions, getExceptionKey);
	collectUniqueKeys('hands', rows.hands, hand => hand.date);
	collectUniqueKeys('focusSessions', rows.focusSessions, session => session.id);

	checkReferences('cards', rows.cards, 'ruleId', ruleIds);
	checkReferences('cards', rows.cards, 'locationId', locationIds);
	checkReferences('steps', rows.steps, 'cardId', cardIds);
	checkReferences('exceptions', rows.exceptions, 'ruleId', ruleIds);
	checkReferences('hands', rows.hands, 'cardIds', cardIds);
	checkReferences('focusSessions', rows.focusSessions, 'cardId', cardIds);
	checkReferences('locationReminders', rows.locationReminders, 'cardId', cardIds);

	for (const hand of rows.hands) collectUniqueKeys('hands', hand.cardIds, cardId => cardId);
	checkStepCounts(rows.steps);
}

function collectUniqueKeys<Row>(tableName: TableName, rows: Row[], getKey: (row: Row) => string): Set<string> {
	const keys = new Set<string>();
	for (const row of rows) {
		const key = getKey(row);
		if (keys.has(key)) throw new ImportError('duplicateId', { column: tableName, value: key });
		keys.add(key);
	}
	return keys;
}

function checkReferences<Field extends string>(
	tableName: TableName,
	rows: Record<Field, string | string[] | null>[],
	field: Field,
	existingIds: Set<string>,
): void {
	rows.forEach((row, index) => {
		const reference: string | string[] | null = row[field];
		const missingId = [reference ?? []].flat().find(id => !existingIds.has(id));
		if (missingId !== undefined) {
			throw new ImportError('danglingReference', { column: `${tableName}[${index}].${field}`, value: missingId });
		}
	});
}

function checkStepCounts(steps: Step[]): void {
	const stepCounts = new Map<string, number>();
	steps.forEach(({ cardId }, index) => {
		const stepCount = (stepCounts.get(cardId) ?? 0) + 1;
		if (stepCount > MAX_STEP_COUNT) throw new ImportError('tooManySteps', { column: `steps[${index}]`, value: cardId });
		stepCounts.set(cardId, stepCount);
	});
}
