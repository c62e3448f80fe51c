import type { Occurrence } from '@/lib/cards/cardState';
import { addDays } from '@/lib/dates/localDate';
import { getDateAfterCompletion } from '@/lib/recurrence/getDateAfterCompletion';
import type { Draft } from '@/lib/tables/Draft';
import type { LocalDate } from '@/types/dates';

import { createOccurrenceId } from './occurrenceId';

function isDateUsed({ tables }: Draft, ruleId: string, date: LocalDate): boolean {
	const id = createOccurrenceId(ruleId, date);
	return tables.cards.has(id) || tables.exceptions.has(id);
}

/** Moves a completion-based rule on to its next date after `card` was completed or skipped on `handledDate`. */
export function advanceCompletionRule(draft: Draft, card: Occurrence, handledDate: LocalDate): void {
	const rule = draft.tables.rules.get(card.ruleId);
	if (!rule?.isCompletionBased) return;

	// A reopened card is completed a second time: the next date is recounted, unless it is already in use.
	const isFirstHandling = card.occurrenceDate === rule.startDate;
	if (isFirstHandling ? rule.count === 1 : isDateUsed(draft, rule.id, rule.startDate)) return;

	// After an early completion the next date can be one that an earlier occurrence's id already holds.
	let startDate = getDateAfterCompletion(rule, handledDate);
	for (let dayCount = 1; isDateUsed(draft, rule.id, startDate); dayCount += 1) {
		startDate = getDateAfterCompletion(rule, addDays(handledDate, dayCount));
	}
	const count = isFirstHandling && rule.count !== null ? rule.count - 1 : rule.count;
	draft.set('rules', rule.id, { ...rule, startDate, count, updatedAt: draft.now.instant });
}
