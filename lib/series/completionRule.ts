import { isPristine, type Occurrence } from '@/lib/cards/cardState';
import { deleteCard, detachOccurrence, hasCheckedStep, saveCard, saveRule } from '@/lib/cards/writeCard';
import { addDays } from '@/lib/dates/localDate';
import { findNextOccurrence, getDateAfterCompletion } from '@/lib/recurrence/occurrenceDates';
import type { Draft } from '@/lib/tables/Draft';
import type { LocalDate } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';

import { findSeries, type Series } from './listSeries';
import { createOccurrenceId } from './occurrenceId';
import { findVirtualOccurrence, getOccurrence, isDateUsed } from './virtualOccurrences';

// A completion-based rule has one date, its `startDate`, and its series has one open occurrence until it ends.

/** Returns `rule` after its occurrence was completed or skipped on `handledDate`. */
export function getAdvancedRule(rule: RecurrenceRule, handledDate: LocalDate): RecurrenceRule {
	const count = rule.count === null ? null : rule.count - 1;
	return { ...rule, startDate: getDateAfterCompletion(rule, handledDate), count, pausedUntil: null };
}

/** Checks the rule first, because `findSeries` scans every card again after each write. */
function findCompletionSeries({ tables, now }: Draft, ruleId: string): Series | undefined {
	return tables.rules.get(ruleId)?.isCompletionBased ? findSeries(tables, now.planningDate, { ruleId }) : undefined;
}

/** A card that was finished early can hold the id of the rule's date. The open one then takes the next unused id. */
export function ensureOpenOccurrence(draft: Draft, ruleId: string): void {
	const series = findCompletionSeries(draft, ruleId);
	if (!series || series.openOccurrences.length > 0) return;
	const date = findNextOccurrence(series.rule, series.rule.startDate);
	if (date === null || !isDateUsed(draft.tables, ruleId, date)) return;

	let occurrenceDate = addDays(date, 1);
	while (isDateUsed(draft.tables, ruleId, occurrenceDate)) occurrenceDate = addDays(occurrenceDate, 1);
	saveCard(draft, { ...getOccurrence(series, date), id: createOccurrenceId(ruleId, occurrenceDate), occurrenceDate });
}

/** Call it after `card` was completed or skipped on `handledDate`. */
export function advanceCompletionRule(draft: Draft, card: Occurrence, handledDate: LocalDate): void {
	const series = findCompletionSeries(draft, card.ruleId);
	if (!series || series.openOccurrences.length > 0) return;
	const { rule } = series;
	if (rule.count === 1) {
		saveRule(draft, { ...rule, startDate: card.occurrenceDate, pausedUntil: null });
		return;
	}
	saveRule(draft, getAdvancedRule(rule, handledDate));
	ensureOpenOccurrence(draft, rule.id);
}

/** Removes the occurrence that followed `card`. Call it before `card` is open again. */
export function rewindCompletionRule(draft: Draft, card: Occurrence): void {
	const series = findCompletionSeries(draft, card.ruleId);
	if (!series) return;
	const { rule, openOccurrences } = series;
	const hasNext = openOccurrences.length > 0 || findVirtualOccurrence(draft.tables, series) !== undefined;
	for (const nextCard of openOccurrences) {
		if (isPristine(nextCard) && !hasCheckedStep(draft, nextCard)) deleteCard(draft, nextCard.id);
		else detachOccurrence(draft, nextCard);
	}
	const count = rule.count !== null && hasNext ? rule.count + 1 : rule.count;
	saveRule(draft, { ...rule, startDate: card.occurrenceDate, count, pausedUntil: null });
}
