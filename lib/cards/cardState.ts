import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

export type Occurrence = Card & { ruleId: string; occurrenceDate: LocalDate };

export function isOccurrence(card: Card): card is Occurrence {
	return card.ruleId !== null && card.occurrenceDate !== null;
}

export function isTemplate(card: Card): card is Card & { ruleId: string } {
	return card.ruleId !== null && card.occurrenceDate === null;
}

/** Returns whether `card` is still exactly what its rule produced, so that dropping it loses nothing. */
export function isPristine(card: Occurrence): boolean {
	return card.customizedFields.length === 0 && card.plannedDate === card.occurrenceDate && card.snoozeUntil === null;
}

export function isSnoozed(card: Card, today: LocalDate): boolean {
	return card.snoozeUntil !== null && card.snoozeUntil > today;
}

export function isPlannedLater(card: Card, today: LocalDate): boolean {
	return card.plannedDate !== null && card.plannedDate > today;
}
