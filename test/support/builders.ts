import { buildCard } from '@/lib/cards/buildCard';
import { buildRule } from '@/lib/recurrence/fillPatternDefaults';
import type { Card, Step } from '@/types/card';
import type { RecurrencePattern } from '@/types/recurrence';
import type { RowSet } from '@/types/tables';

const CREATED_AT = '2027-01-10T12:00:00.000Z';

export function buildRowSet(rows: Partial<RowSet>): RowSet {
	const emptyRows = { cards: [], steps: [], rules: [], exceptions: [], hands: [] };
	return { ...emptyRows, focusSessions: [], locationReminders: [], ...rows };
}

/** Returns an open card whose id is its title, unless `fields` says otherwise. */
export function buildTestCard(title: string, fields: Partial<Card> = {}): Card {
	return buildCard({ id: title, title, createdAt: CREATED_AT, ...fields });
}

/** Returns unchecked steps whose ids are their texts. */
export function buildTestSteps(cardId: string, texts: string[]): Step[] {
	return texts.map((text, order) => ({ id: text, cardId, text, order, done: false }));
}

/** Returns the rule and the template of a series. Its occurrences have the ids `${title}_${date}`. */
export function buildTestSeries(title: string, pattern: RecurrencePattern, fields: Partial<Card> = {}) {
	return {
		rules: [buildRule(title, pattern, CREATED_AT)],
		cards: [buildTestCard(title, { ruleId: title, plannedDate: pattern.startDate, ...fields })],
	};
}
