import type { Occurrence } from '@/lib/cards/cardState';
import { saveSteps, touchCard } from '@/lib/cards/writeCard';
import { addDays } from '@/lib/dates/localDate';
import { countOccurrencesBefore } from '@/lib/recurrence/countOccurrencesBefore';
import { fillPatternDefaults } from '@/lib/recurrence/fillPatternDefaults';
import { findNextOccurrence } from '@/lib/recurrence/findNextOccurrence';
import type { Draft } from '@/lib/tables/Draft';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern, RecurrenceRule } from '@/types/recurrence';

import { buildRule } from './buildRule';
import { indexSeries, type Series, type SeriesSegment } from './listSeries';
import { createSiblingRuleId } from './occurrenceId';
import { copySteps, findCurrentVirtualOccurrence, findVirtualOccurrence } from './virtualOccurrences';

/** Returns the part of `rule` from `date` on: the same dates, with the count that remains. */
export function getRemainingPattern(rule: RecurrenceRule, date: LocalDate): RecurrencePattern {
	const startDate = findNextOccurrence(rule, date);
	if (startDate === null || date <= rule.startDate) return rule;
	const count = rule.count === null ? null : rule.count - countOccurrencesBefore(rule, startDate);
	return { ...fillPatternDefaults(rule), startDate, count };
}

export function listOpenOccurrencesFrom(series: Series, date: LocalDate): Occurrence[] {
	return series.openOccurrences.filter(card => card.occurrenceDate >= date);
}

/** Ends `rule` on the day before `date`, unless it has ended by then. */
export function endRuleBefore(draft: Draft, rule: RecurrenceRule, date: LocalDate): void {
	if (findNextOccurrence(rule, date) === null) return;
	draft.set('rules', rule.id, { ...rule, count: null, until: addDays(date, -1), updatedAt: draft.now.instant });
}

/** Call it after changing the rules of `previousSeries`: an occurrence before `cutoffDate` must not come back. */
export function keepLapsedOccurrencesAbsent(
	draft: Draft,
	previousSeries: Series,
	cutoffDate = previousSeries.currentDate,
): void {
	const series = indexSeries(draft.tables, draft.now.planningDate).get(previousSeries.id);
	const card = series && findCurrentVirtualOccurrence(draft.tables, series);
	if (!card || card.occurrenceDate === previousSeries.currentDate) return;
	if (cutoffDate === null || card.occurrenceDate >= cutoffDate) return;
	const { ruleId, occurrenceDate } = card;
	draft.set('exceptions', card.id, {
		ruleId,
		occurrenceDate,
		kind: 'deleted',
		movedTo: null,
		recordedDate: draft.now.planningDate,
	});
}

/**
 * Returns a segment that holds the occurrences of `segment` from `date` on, and no earlier virtual one. If earlier
 * virtual occurrences exist the series gains a segment; otherwise the rule's start moves up.
 */
export function splitSegment(draft: Draft, series: Series, segment: SeriesSegment, date: LocalDate): SeriesSegment {
	const { rule, template } = segment;
	const pattern = getRemainingPattern(rule, date);
	if (pattern === rule) return segment;

	const firstVirtualCard = findVirtualOccurrence(draft.tables, { ...series, segments: [segment] });
	if (!firstVirtualCard || firstVirtualCard.occurrenceDate >= date) {
		const shortenedRule = buildRule(rule.id, pattern, draft.now.instant);
		draft.set('rules', rule.id, shortenedRule);
		keepLapsedOccurrencesAbsent(draft, series);
		return { rule: shortenedRule, template };
	}

	const newRule = buildRule(createSiblingRuleId(rule.id, draft.createId()), pattern, draft.now.instant);
	endRuleBefore(draft, rule, date);
	draft.set('rules', newRule.id, newRule);
	const newTemplate = touchCard(draft, { ...template, id: draft.createId(), ruleId: newRule.id, locationId: null });
	saveSteps(draft, newTemplate.id, copySteps(draft.tables.steps.get(template.id) ?? [], newTemplate));
	for (const card of listOpenOccurrencesFrom(series, date)) {
		if (card.ruleId === rule.id) touchCard(draft, card, { ruleId: newRule.id });
	}
	return { rule: newRule, template: newTemplate };
}
