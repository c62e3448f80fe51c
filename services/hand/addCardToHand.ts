import { isTemplate } from '@/lib/cards/cardState';
import { touchCard } from '@/lib/cards/writeCard';
import { appendToHand, isClosed } from '@/lib/deal/dealCards';
import { getHandCardIds, setHandCardIds } from '@/lib/deal/hand';
import { ValidationError } from '@/lib/errors';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { runAction } from '@/services/actions/runAction';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';

/** Adds any open card to the hand before closing time, whatever the deal size and budget. It ends a snooze. */
export function addCardToHand(context: AppContext, cardId: string) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			const isInHand = getHandCardIds(draft.tables, draft.now.planningDate).includes(cardId);
			if (card.status !== 'open' || isTemplate(card) || isInHand) return;
			if (isClosed(draft)) throw new ValidationError('handClosed');
			appendToHand(draft, [touchCard(draft, card, { snoozeUntil: null })]);
		},
		{ describeForUndo: describeCardAction('addedToHand') },
	);
}

export function moveCardToTop(context: AppContext, cardId: string) {
	return runAction(context, draft => {
		const cardIds = getHandCardIds(draft.tables, draft.now.planningDate);
		if (cardIds.indexOf(cardId) > 0) setHandCardIds(draft, [cardId, ...cardIds.filter(id => id !== cardId)]);
	});
}
