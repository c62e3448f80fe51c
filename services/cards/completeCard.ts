import { isTemplate } from '@/lib/cards/cardState';
import { markDone, markOpen } from '@/lib/cards/transitions';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { type CardIds, runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';

/** Completes an open card, or one occurrence of a series. A second call does nothing. */
export function completeCard(context: AppContext, cardIds: CardIds) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			if (card.status === 'open' && !isTemplate(card)) markDone(draft, card);
		},
		{ describeForUndo: describeCardAction('completed') },
	);
}

export function reopenCard(context: AppContext, cardIds: CardIds) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			if (card.status === 'done') markOpen(draft, card);
		},
		{ describeForUndo: describeCardAction('reopened') },
	);
}
