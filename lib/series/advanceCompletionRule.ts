import type { Occurrence } from '@/lib/cards/cardState';
import { addDays } from '@/lib/dates/localDate';
import { getDateAfterCompletion } from '@/lib/recurrence/getDateAfterCompletion';
import type { Draft } from '@/lib/tables/Draft';
import type { LocalDate } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';

import { createOccurrenceId } from './occurrenceId';

/**
 * Returns a completion-based `rule` after its occurrence of `occurrenceDate` was completed or skipped on
 * `handledDate`, or null if the rule stays as it is. `isIdUsed` tells whether a card or an exception has an id.
 */
export function getAdvancedRule(
	rule: RecurrenceRule,
	occurrenceDate: LocalDate,
	handledDate: LocalDate,
	isIdUsed: (occurrenceId: string) => boolean,
): RecurrenceRule | null {
	const isDateUsed = (date: LocalDate) => isIdUsed(createOccurrenceId(rule.id, date));

	// A reopened card is completed a second time: the next date is recounted, unless it is already in use.
	const isFirstHandling = occurrenceDate === rule.startDate;
	if (isFirstHandling ? rule.count === 1 : isDateUsed(rule.startDate)) return null;

	// After an early completion the next date can be one that an earlier occurrence's id already holds.
	let startDate = getDateAfterCompletion(rule, handledDate);
	for (let dayCount = 1; isDateUsed(startDate); dayCount += 1) {
		startDate = getDateAfterCompletion(rule, addDays(handledDate, dayCount));
	}
	return { ...rule, startDate, count: isFirstHandling && rule.count !== null ? rule.count - 1 : rule.count };
}

/** Moves a completion-based rule on to its next date after `card` was completed or skipped on `handledDate`. */
export function advanceCompletionRule(draft: Draft, card: Occurrence, handledDate: LocalDate): void {
	const { rules, cards, exceptions } = draft.tables;
	const rule = rules.get(card.ruleId);
	if (!rule?.isCompletionBased) return;
	const advancedRule = getAdvancedRule(
		rule,
		card.occurrenceDate,
		handledDate,
		id => cards.has(id) || exceptions.has(id),
	);
	if (advancedRule) draft.set('rules', rule.id, { ...advancedRule, updatedAt: draft.now.instant });
}
