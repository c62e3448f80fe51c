import { isOccurrence, isTemplate, type Occurrence } from '@/lib/cards/cardState';
import { markDeleted } from '@/lib/cards/transitions';
import { touchCard } from '@/lib/cards/writeCard';
import type { Draft } from '@/lib/tables/Draft';
import type { Card } from '@/types/card';
import type { DeleteScope } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

import { advanceCompletionRule } from './advanceCompletionRule';
import { findSeries, type Series } from './listSeries';
import { getSeriesId } from './occurrenceId';
import { endRuleBefore, keepLapsedOccurrencesAbsent, listOpenOccurrencesFrom } from './seriesRange';

function softDeleteSingle(draft: Draft, card: Occurrence): void {
	markDeleted(draft, card);
	const skippedDate = card.occurrenceDate > draft.now.planningDate ? card.occurrenceDate : draft.now.planningDate;
	if (card.status === 'open') advanceCompletionRule(draft, card, skippedDate);
}

function softDeleteFollowing(draft: Draft, series: Series, card: Occurrence): void {
	const laterCards = listOpenOccurrencesFrom(series, card.occurrenceDate).filter(({ id }) => id !== card.id);
	for (const occurrence of [card, ...laterCards]) markDeleted(draft, occurrence);
	for (const { rule } of series.segments) endRuleBefore(draft, rule, card.occurrenceDate);
	keepLapsedOccurrencesAbsent(draft, series);
}

function softDeleteSeries(draft: Draft, { segments, openOccurrences }: Series): void {
	for (const card of [...openOccurrences, ...segments.map(({ template }) => template)]) markDeleted(draft, card);
	// Only an occurrence that was deleted by itself has an exception, which keeps it deleted when the series returns.
	for (const card of openOccurrences) draft.set('exceptions', card.id, null);
}

export function softDeleteOccurrences(draft: Draft, card: Occurrence, scope: DeleteScope): void {
	const series = findSeries(draft.tables, draft.now.planningDate, card);
	if (!series || scope === 'single') softDeleteSingle(draft, card);
	else if (scope === 'following') softDeleteFollowing(draft, series, card);
	else softDeleteSeries(draft, series);
}

/** Returns whether one deletion of the whole series burned both `card` and `template`. */
export function wasDeletedWithSeries(tables: Tables, card: Card, template: Card): boolean {
	if (card.ruleId === null || template.ruleId === null || card.status !== 'burned') return false;
	if (tables.exceptions.has(card.id)) return false;
	return getSeriesId(card.ruleId) === getSeriesId(template.ruleId) && card.burnedAt === template.burnedAt;
}

/** Returns the burned cards as the ash heap lists them: a burned series once, as its original template. */
export function collapseDeletedSeries(tables: Tables, deletedCards: Card[]): Card[] {
	const originalTemplates = deletedCards.filter(card => isTemplate(card) && card.ruleId === getSeriesId(card.ruleId));
	return deletedCards.filter(
		card => !originalTemplates.some(template => template !== card && wasDeletedWithSeries(tables, card, template)),
	);
}

export function restoreSeries(draft: Draft, template: Card): void {
	for (const card of [...draft.tables.cards.values()]) {
		if (!wasDeletedWithSeries(draft.tables, card, template)) continue;
		touchCard(draft, card, { status: isOccurrence(card) && card.doneAt !== null ? 'done' : 'open', burnedAt: null });
	}
}
