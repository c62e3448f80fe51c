import { isOccurrence, isTemplate } from '@/lib/cards/cardState';
import { changePattern, stopRepeating } from '@/lib/series/changePattern';
import { findSegment, findSeries } from '@/lib/series/listSeries';
import { startSeries } from '@/lib/series/startSeries';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { RecurrencePattern } from '@/types/recurrence';

/**
 * Adds a rule to an open card, changes it for an occurrence and those that follow, or removes it when `pattern`
 * is null. The value is the id of the card that stands in for `cardId` afterwards, which the editor must follow.
 */
export function setRecurrence(context: AppContext, cardId: string, pattern: RecurrencePattern | null) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			if (card.status !== 'open' || isTemplate(card)) return cardId;
			const series = findSeries(draft.tables, draft.now.planningDate, card);
			const segment = findSegment(draft.tables, draft.now.planningDate, card);
			if (!isOccurrence(card) || !series || !segment) return pattern ? startSeries(draft, card, pattern) : cardId;

			if (pattern) return changePattern(draft, series, segment, card, pattern);
			stopRepeating(draft, series, card);
			return cardId;
		},
		{ loadsSeries: true },
	);
}
