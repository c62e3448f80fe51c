import { isPristine, type Occurrence } from '@/lib/cards/cardState';
import { findCard, findLocationOwner } from '@/lib/cards/findCard';
import { deleteCard, touchCard } from '@/lib/cards/writeCard';
import { getDateAfterCompletion } from '@/lib/recurrence/getDateAfterCompletion';
import { listOccurrences } from '@/lib/recurrence/listOccurrences';
import type { Draft } from '@/lib/tables/Draft';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { buildRule } from './buildRule';
import { findSeries, type Series, type SeriesSegment } from './listSeries';
import { endRuleBefore, keepLapsedOccurrencesAbsent, listOpenOccurrencesFrom, splitSegment } from './seriesRange';
import { getFirstDate } from './startSeries';
import { findVirtualOccurrence, isVirtualDate } from './virtualOccurrences';

function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
	return first < second ? first : second;
}

function isOnPattern(pattern: RecurrencePattern, { occurrenceDate }: Occurrence): boolean {
	return listOccurrences(pattern, occurrenceDate, occurrenceDate).length > 0;
}

/**
 * Returns the earliest date on which a change at `card` may add an occurrence. An earlier date has lapsed, or may
 * belong to a completed occurrence that is not in the store.
 */
function getCutoffDate(series: Series, card: Occurrence, today: LocalDate): LocalDate {
	const date = getEarlierDate(card.occurrenceDate, today);
	return series.currentDate !== null && series.currentDate > date ? series.currentDate : date;
}

/** A completion-based pattern whose one date is handled or lapsed could never advance, so it counts on from there. */
function skipHandledStart(
	draft: Draft,
	series: Series,
	pattern: RecurrencePattern,
	cutoffDate: LocalDate,
): RecurrencePattern {
	if (!pattern.isCompletionBased) return pattern;
	const isAvailable = (date: LocalDate) =>
		series.openOccurrences.some(card => card.occurrenceDate === date) ||
		(date >= cutoffDate && isVirtualDate(draft.tables, series, date));
	let { startDate } = pattern;
	while (!isAvailable(startDate)) startDate = getDateAfterCompletion(pattern, startDate);
	return { ...pattern, startDate };
}

/**
 * Returns the segments that `pattern` replaces. If it keeps the end date that a split gave `segment`, the later
 * segments go on after that date.
 */
function listReplacedSegments(series: Series, segment: SeriesSegment, pattern: RecurrencePattern): SeriesSegment[] {
	const { until } = segment.rule;
	if (until === null || pattern.until !== until) return series.segments;
	return series.segments.filter(({ rule }) => rule.startDate <= until);
}

/** Gives `card` and the occurrences that follow it a new pattern. Returns the id of the card to show instead. */
export function changePattern(
	draft: Draft,
	series: Series,
	segment: SeriesSegment,
	card: Occurrence,
	requestedPattern: RecurrencePattern,
): string {
	const today = draft.now.planningDate;
	const cutoffDate = getCutoffDate(series, card, today);
	const pattern = skipHandledStart(draft, series, requestedPattern, cutoffDate);
	const firstDate = getFirstDate(pattern);
	const changeDate = getEarlierDate(card.occurrenceDate, pattern.startDate);
	const rule = buildRule(splitSegment(draft, series, segment, card.occurrenceDate).rule.id, pattern, draft.now.instant);

	const splitSeries = findSeries(draft.tables, today, card) ?? series;
	const replacedRules = listReplacedSegments(splitSeries, segment, pattern).map(replaced => replaced.rule);
	for (const replacedRule of replacedRules) endRuleBefore(draft, replacedRule, changeDate);
	draft.set('rules', rule.id, rule);
	for (const occurrence of listOpenOccurrencesFrom(splitSeries, changeDate)) {
		const previousRule = replacedRules.find(({ id }) => id === occurrence.ruleId);
		if (!previousRule) continue;
		const isDropped = isOnPattern(previousRule, occurrence) && !isOnPattern(rule, occurrence);
		if (isDropped && isPristine(occurrence)) deleteCard(draft, occurrence.id);
		else touchCard(draft, occurrence, { ruleId: rule.id });
	}
	keepLapsedOccurrencesAbsent(draft, series, cutoffDate);

	if (findCard(draft.tables, today, card.id)) return card.id;
	const changedSeries = findSeries(draft.tables, today, card) ?? series;
	const nextCard = listOpenOccurrencesFrom(changedSeries, firstDate)[0];
	return (findVirtualOccurrence(draft.tables, changedSeries, firstDate) ?? nextCard ?? card).id;
}

function moveLocationReminder(draft: Draft, source: Card, target: Card): void {
	const reminder = draft.tables.locationReminders.get(source.id);
	if (!reminder) return;
	draft.set('locationReminders', source.id, null);
	draft.set('locationReminders', target.id, { ...reminder, cardId: target.id });
	touchCard(draft, source, { locationId: null });
	touchCard(draft, target, { locationId: reminder.id });
}

/** Turns `card` into an ordinary card and ends its series before it. */
export function stopRepeating(draft: Draft, series: Series, card: Occurrence): void {
	const locationOwner = findLocationOwner(draft.tables, draft.now.planningDate, card);
	const detachedCard = touchCard(draft, card, { ruleId: null, occurrenceDate: null, customizedFields: [] });
	draft.set('exceptions', card.id, null);
	moveLocationReminder(draft, locationOwner, detachedCard);

	for (const { rule } of series.segments) endRuleBefore(draft, rule, card.occurrenceDate);
	for (const occurrence of listOpenOccurrencesFrom(series, card.occurrenceDate)) {
		if (occurrence.id !== card.id && isPristine(occurrence)) deleteCard(draft, occurrence.id);
	}
	keepLapsedOccurrencesAbsent(draft, series);
}
