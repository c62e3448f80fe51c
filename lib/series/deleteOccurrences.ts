import { getCommittedDate, isPristine, isTemplate, type Occurrence } from '@/lib/cards/cardState';
import { markDeleted } from '@/lib/cards/transitions';
import { deleteCard, detachOccurrence, saveRule, touchCard } from '@/lib/cards/writeCard';
import { addDays, getLaterDate } from '@/lib/dates/localDate';
import { syncHandMembership } from '@/lib/deal/hand';
import { findNextOccurrence } from '@/lib/recurrence/occurrenceDates';
import type { Draft } from '@/lib/tables/Draft';
import type { Card } from '@/types/card';
import type { DeleteScope } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

import { advanceCompletionRule } from './completionRule';
import { findSeries, type Series } from './listSeries';

/** Ends the rule before the date on which `card` stands, and returns the other stored occurrences from that date on. */
function endSeriesAt(draft: Draft, { rule, currentDate, openOccurrences }: Series, card: Occurrence): Occurrence[] {
	const endDate = rule.isCompletionBased ? rule.startDate : getCommittedDate(card);
	if (findNextOccurrence(rule, endDate) !== null) {
		// Without the current date, the rule's last occurrence would come back although it has lapsed.
		const effectiveDate = currentDate !== null && currentDate >= endDate ? endDate : rule.effectiveDate;
		saveRule(draft, { ...rule, count: null, until: addDays(endDate, -1), effectiveDate });
	}
	return openOccurrences.filter(other => other.id !== card.id && getCommittedDate(other) >= endDate);
}

function softDeleteSeries(draft: Draft, { template, openOccurrences }: Series): void {
	for (const card of [...openOccurrences, template]) markDeleted(draft, card);
	// Only an occurrence that was deleted by itself has an exception, which keeps it deleted when the series returns.
	for (const card of openOccurrences) draft.set('exceptions', card.id, null);
}

export function softDeleteOccurrences(draft: Draft, card: Occurrence, scope: DeleteScope): void {
	const today = draft.now.planningDate;
	const series = findSeries(draft.tables, today, card);
	if (!series || scope === 'single') {
		markDeleted(draft, card);
		if (card.status === 'open') advanceCompletionRule(draft, card, getLaterDate(getCommittedDate(card), today));
	} else if (scope === 'following') {
		for (const occurrence of [card, ...endSeriesAt(draft, series, card)]) markDeleted(draft, occurrence);
	} else {
		softDeleteSeries(draft, series);
	}
}

/** Turns `card` into an ordinary card, which takes over the series' location reminder, and ends the series at it. */
export function stopRepeating(draft: Draft, series: Series, card: Occurrence): void {
	const detachedCard = detachOccurrence(draft, card);
	for (const laterCard of endSeriesAt(draft, series, card).filter(isPristine)) deleteCard(draft, laterCard.id);

	const location = draft.tables.locationReminders.get(series.template.id);
	if (!location) return;
	draft.set('locationReminders', series.template.id, null);
	draft.set('locationReminders', card.id, { ...location, cardId: card.id });
	touchCard(draft, series.template, { locationId: null });
	touchCard(draft, detachedCard, { locationId: location.id });
}

/** Returns whether one deletion of the whole series burned both `card` and `template`. */
export function wasDeletedWithSeries(tables: Tables, card: Card, template: Card): boolean {
	return card.ruleId === template.ruleId && card.burnedAt === template.burnedAt && !tables.exceptions.has(card.id);
}

/** Returns the burned cards, with each burned series reduced to its template. */
export function collapseDeletedSeries(tables: Tables, deletedCards: Card[]): Card[] {
	const templates = deletedCards.filter(isTemplate);
	return deletedCards.filter(
		card => isTemplate(card) || !templates.some(template => wasDeletedWithSeries(tables, card, template)),
	);
}

export function restoreSeries(draft: Draft, template: Card): void {
	for (const card of [...draft.tables.cards.values()]) {
		if (!wasDeletedWithSeries(draft.tables, card, template)) continue;
		syncHandMembership(draft, touchCard(draft, card, { status: 'open', burnedAt: null }));
	}
}
