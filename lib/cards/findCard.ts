import { isInfrequent } from '@/lib/recurrence/fillPatternDefaults';
import { findSeries } from '@/lib/series/listSeries';
import { parseOccurrenceId } from '@/lib/series/occurrenceId';
import { copySteps, getOccurrence, listVirtualOccurrences } from '@/lib/series/virtualOccurrences';
import type { Card, Step } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { LocationReminder } from '@/types/location';
import type { RecurrenceRule } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

const NO_STEPS: readonly Step[] = [];

/** Returns the card in `tables`, or the virtual occurrence, that has the id `cardId`. */
export function findCard(tables: Tables, today: LocalDate, cardId: string): Card | undefined {
	const storedCard = tables.cards.get(cardId);
	if (storedCard) return storedCard;

	const parsedId = parseOccurrenceId(cardId);
	const series = parsedId && findSeries(tables, today, parsedId);
	if (!series) return undefined;
	return listVirtualOccurrences(tables, series, parsedId.occurrenceDate, parsedId.occurrenceDate)[0];
}

/**
 * Like `findCard`, but it also rebuilds an occurrence that has lapsed, for a screen or a notification that still
 * shows it. Load the card first: a finished occurrence that is not in `tables` would be rebuilt as open.
 */
export function resolveCard(tables: Tables, today: LocalDate, cardId: string): Card | undefined {
	const card = findCard(tables, today, cardId);
	const parsedId = parseOccurrenceId(cardId);
	if (card || !parsedId || tables.exceptions.has(cardId)) return card;
	const series = findSeries(tables, today, parsedId);
	const hasLapsed = series && parsedId.occurrenceDate < (series.currentDate ?? '');
	return hasLapsed ? getOccurrence(series, parsedId.occurrenceDate) : undefined;
}

/** Returns whether `card` is an occurrence that exists only through its rule. */
export function isVirtual(tables: Tables, card: Card): boolean {
	return card.status === 'open' && card.occurrenceDate !== null && !tables.cards.has(card.id);
}

export function listSteps(tables: Tables, today: LocalDate, card: Card): readonly Step[] {
	if (!isVirtual(tables, card)) return tables.steps.get(card.id) ?? NO_STEPS;
	const template = findSeries(tables, today, card)?.template;
	const templateSteps = template && tables.steps.get(template.id);
	return templateSteps ? copySteps(templateSteps, card) : NO_STEPS;
}

export function findRule(tables: Tables, card: Card): RecurrenceRule | undefined {
	return card.ruleId === null ? undefined : tables.rules.get(card.ruleId);
}

/** Returns whether `card` repeats by the month or the year, as rent and birthdays do. */
export function isInfrequentOccurrence(tables: Tables, card: Card): boolean {
	return isInfrequent(findRule(tables, card)?.freq);
}

/** Returns the card that holds the location reminder of `card`: itself, or the template of its series. */
export function findLocationOwner(tables: Tables, today: LocalDate, card: Card): Card {
	return findSeries(tables, today, card)?.template ?? card;
}

export function findLocationReminder(tables: Tables, today: LocalDate, card: Card): LocationReminder | undefined {
	return tables.locationReminders.get(findLocationOwner(tables, today, card).id);
}
