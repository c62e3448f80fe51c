import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

export type Occurrence = Card & { ruleId: string; occurrenceDate: LocalDate };

/** The fields that turn an occurrence into an ordinary card. */
export const DETACHED_FIELDS = { ruleId: null, occurrenceDate: null, customizedFields: [] } satisfies Partial<Card>;

export function isOccurrence(card: Card): card is Occurrence {
	return card.ruleId !== null && card.occurrenceDate !== null;
}

export function isTemplate(card: Card): card is Card & { ruleId: string } {
	return card.ruleId !== null && card.occurrenceDate === null;
}

/** Returns whether the user has neither edited, moved nor snoozed `card`. Checked steps do not count. */
export function isPristine(card: Occurrence): boolean {
	return card.customizedFields.length === 0;
}

/** Returns the planned date of `card`. An occurrence whose plan was cleared still belongs to its own date. */
export function getCommittedDate<Row extends Card>(card: Row): LocalDate | Row['occurrenceDate'] {
	return card.plannedDate ?? card.occurrenceDate;
}

export function isSnoozed(card: Card, today: LocalDate): boolean {
	return card.snoozeUntil !== null && card.snoozeUntil > today;
}

export function isPlannedLater(card: Card, today: LocalDate): boolean {
	return card.plannedDate !== null && card.plannedDate > today;
}

/** Returns whether `card` is snoozed or planned beyond `today`. */
export function isDeferred(card: Card, today: LocalDate): boolean {
	return isSnoozed(card, today) || isPlannedLater(card, today);
}
