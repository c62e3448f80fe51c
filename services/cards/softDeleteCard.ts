import { selectDeletedCards } from '@/db/cards';
import { isOccurrence, isTemplate } from '@/lib/cards/cardState';
import { markDeleted, markRestored } from '@/lib/cards/transitions';
import { collapseDeletedSeries, restoreSeries, softDeleteOccurrences } from '@/lib/series/deleteOccurrences';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { type CardIds, runCardAction } from '@/services/actions/runCardAction';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';
import type { DeleteScope } from '@/types/recurrence';

/** Burns a card. `scope` applies only to an occurrence. */
export function softDeleteCard(context: AppContext, cardIds: CardIds, scope: DeleteScope = 'single') {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			if (card.status === 'burned' || isTemplate(card)) return;
			if (isOccurrence(card)) softDeleteOccurrences(draft, card, scope);
			else markDeleted(draft, card);
		},
		{ describeForUndo: describeCardAction('deleted') },
	);
}

/** Restores a burned card or, given its template, a burned series. */
export function restoreCard(context: AppContext, cardIds: CardIds) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			if (card.status !== 'burned') return;
			if (isTemplate(card)) restoreSeries(draft, card);
			else markRestored(draft, card);
		},
		{ describeForUndo: describeCardAction('restored'), loadsDeletedSeries: true },
	);
}

/** Returns the burned cards, the most recent first. A template stands for its whole series. */
export async function listDeletedCards(context: AppContext): Promise<Card[]> {
	const deletedCards = await runQuery(context, selectDeletedCards);
	return collapseDeletedSeries(context.store.getState().tables, deletedCards);
}
