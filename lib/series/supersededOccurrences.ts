import type { Occurrence } from '@/lib/cards/cardState';
import { deleteCard } from '@/lib/cards/writeCard';
import { listOccurrences } from '@/lib/recurrence/listOccurrences';
import type { Draft } from '@/lib/tables/Draft';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { listSeries, type Series } from './listSeries';
import { createOccurrenceId } from './occurrenceId';

/** Returns whether the occurrence that arrives on `date` replaces `card`. One that the user has worked on stays. */
function isSupersededOn(tables: Tables, card: Occurrence, date: LocalDate): boolean {
	const isMovedAhead = (card.plannedDate ?? date) > date || (card.snoozeUntil ?? date) > date;
	const isDeleted = tables.exceptions.get(createOccurrenceId(card.ruleId, date))?.kind === 'deleted';
	const isCompletionBased = tables.rules.get(card.ruleId)?.isCompletionBased;
	return (
		card.occurrenceDate < date &&
		card.customizedFields.length === 0 &&
		!isMovedAhead &&
		!isDeleted &&
		!isCompletionBased
	);
}

/** Returns whether `card` was moved onto the date of a later occurrence, which will replace it on that date. */
export function isMovedOntoLaterOccurrence(tables: Tables, series: Series, card: Occurrence): boolean {
	const date = card.plannedDate;
	if (date === null || !isSupersededOn(tables, card, date)) return false;
	return series.segments.some(({ rule }) => listOccurrences(rule, date, date).length > 0);
}

/** Deletes the open occurrences that a later one has replaced, so that missed ones do not pile up. */
export function deleteSupersededOccurrences(draft: Draft): void {
	const handCardIds = draft.tables.hands.get(draft.now.planningDate)?.cardIds ?? [];
	for (const { currentDate, openOccurrences } of listSeries(draft.tables, draft.now.planningDate)) {
		if (currentDate === null) continue;
		for (const card of openOccurrences) {
			if (isSupersededOn(draft.tables, card, currentDate) && !handCardIds.includes(card.id)) deleteCard(draft, card.id);
		}
	}
}
