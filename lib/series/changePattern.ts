import type { Occurrence } from '@/lib/cards/cardState';
import { findCard, findLocationOwner } from '@/lib/cards/findCard';
import { deleteCard, saveCard, touchCard } from '@/lib/cards/writeCard';
import { listOccurrences } from '@/lib/recurrence/listOccurrences';
import type { Draft } from '@/lib/tables/Draft';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { buildRule } from './buildRule';
import { findSeries, type Series, type SeriesSegment } from './listSeries';
import { endRuleBefore, keepLapsedOccurrencesAbsent, listOpenOccurrencesFrom, splitSegment } from './seriesRange';
import { getFirstDate } from './startSeries';
import { findVirtualOccurrence } from './virtualOccurrences';

function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
	return first < second ? first : second;
}

/** Returns whether `card` is still exactly what its rule produced, so that dropping it loses nothing. */
function isPristine(card: Occurrence): boolean {
	return !card.isCustomized && card.plannedDate === card.occurrenceDate && card.snoozeUntil === null;
}

/** Gives `card` and the occurrences that follow it a new pattern. Returns the id of the card to show in its place. */
export function changePattern(
	draft: Draft,
	series: Series,
	segment: SeriesSegment,
	card: Occurrence,
	pattern: RecurrencePattern,
): string {
	const today = draft.now.date;
	const firstDate = getFirstDate(pattern);
	const changeDate = getEarlierDate(card.occurrenceDate, pattern.startDate);
	const rule = buildRule(splitSegment(draft, series, segment, card.occurrenceDate).rule.id, pattern, draft.now.instant);

	const splitSeries = findSeries(draft.tables, today, card) ?? series;
	for (const otherSegment of splitSeries.segments) endRuleBefore(draft, otherSegment.rule, changeDate);
	draft.set('rules', rule.id, rule);
	for (const occurrence of listOpenOccurrencesFrom(splitSeries, changeDate)) {
		const isOnPattern = listOccurrences(rule, occurrence.occurrenceDate, occurrence.occurrenceDate).length > 0;
		if (isOnPattern || !isPristine(occurrence)) saveCard(draft, occurrence, { ruleId: rule.id });
		else deleteCard(draft, occurrence.id);
	}
	keepLapsedOccurrencesAbsent(draft, series);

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
	saveCard(draft, source, { locationId: null });
	saveCard(draft, target, { locationId: reminder.id });
}

/** Turns `card` into an ordinary card and ends its series before it. */
export function stopRepeating(draft: Draft, series: Series, card: Occurrence): void {
	const locationOwner = findLocationOwner(draft.tables, draft.now.date, card);
	const detachedCard = touchCard(draft, card, { ruleId: null, occurrenceDate: null, isCustomized: false });
	draft.set('exceptions', card.id, null);
	moveLocationReminder(draft, locationOwner, detachedCard);

	for (const { rule } of series.segments) endRuleBefore(draft, rule, card.occurrenceDate);
	for (const occurrence of listOpenOccurrencesFrom(series, card.occurrenceDate)) {
		if (occurrence.id !== card.id && isPristine(occurrence)) deleteCard(draft, occurrence.id);
	}
	keepLapsedOccurrencesAbsent(draft, series);
}
