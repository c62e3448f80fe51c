import { DETACHED_FIELDS, isOccurrence, isPristine, isTemplate } from '@/lib/cards/cardState';
import { getAdvancedRule } from '@/lib/series/completionRule';
import { createOccurrenceId } from '@/lib/series/occurrenceId';
import type { Card } from '@/types/card';
import type { Instant } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';
import type { RowSet } from '@/types/tables';

type SeriesRows = Pick<RowSet, 'cards' | 'rules' | 'exceptions'>;

/** Returns when `card` last changed in `rows`. For a template, a change to its rule counts too. */
export function getLastChange(rows: RowSet, card: Card): Instant {
	const ruleChange = isTemplate(card) ? rows.rules.find(rule => rule.id === card.ruleId)?.updatedAt : undefined;
	return ruleChange !== undefined && ruleChange > card.updatedAt ? ruleChange : card.updatedAt;
}

/** A completion-based rule has one date. If the other side handled that occurrence, the series would end there. */
function advanceHandledRules({ rules, cards, exceptions }: SeriesRows): RecurrenceRule[] {
	const occurrences = cards.filter(isOccurrence);
	const openRuleIds = new Set(occurrences.filter(card => card.status === 'open').map(card => card.ruleId));
	const handledDates = new Map(occurrences.map(card => [card.id, card.doneDate]));
	for (const { ruleId, occurrenceDate, kind, recordedDate } of exceptions) {
		if (kind === 'deleted') handledDates.set(createOccurrenceId(ruleId, occurrenceDate), recordedDate);
	}

	function advanceRule(rule: RecurrenceRule): RecurrenceRule {
		const handledDate = handledDates.get(createOccurrenceId(rule.id, rule.startDate));
		if (!handledDate || rule.count === 1) return rule;
		const advancedRule = getAdvancedRule(rule, handledDate);
		return advanceRule(advancedRule.startDate > rule.startDate ? advancedRule : getAdvancedRule(rule, rule.startDate));
	}
	return rules.map(rule => (rule.isCompletionBased && !openRuleIds.has(rule.id) ? advanceRule(rule) : rule));
}

/**
 * Makes rows that were merged by id agree. A rule is dropped when a newer version of its template card has another rule
 * or none. Its occurrences then become ordinary cards, except the open ones on which the user set nothing.
 */
export function reconcileSeries(rows: SeriesRows): SeriesRows {
	const ruleIds = new Set(rows.cards.filter(isTemplate).map(template => template.ruleId));
	const cards = rows.cards.flatMap(card => {
		if (!isOccurrence(card) || ruleIds.has(card.ruleId)) return [card];
		if (card.status === 'open' && isPristine(card)) return [];
		return [{ ...card, ...DETACHED_FIELDS }];
	});
	const rules = rows.rules.filter(rule => ruleIds.has(rule.id));
	const exceptions = rows.exceptions.filter(exception => ruleIds.has(exception.ruleId));
	return { cards, exceptions, rules: advanceHandledRules({ rules, cards, exceptions }) };
}
