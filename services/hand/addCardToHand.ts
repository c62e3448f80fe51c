import { isTemplate } from '@/lib/cards/cardState';
import { touchCard } from '@/lib/cards/writeCard';
import { isClosed, pinToHand } from '@/lib/deal/dealCards';
import { getHandCardIds, moveWithinHand } from '@/lib/deal/hand';
import { ValidationError } from '@/lib/errors';
import type { Draft } from '@/lib/tables/Draft';
import { i18n } from '@/locales/i18n';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { type CardIds, runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';

function addToHand(draft: Draft, card: Card): void {
	const isInHand = getHandCardIds(draft.tables, draft.now.planningDate).includes(card.id);
	if (card.status !== 'open' || isTemplate(card) || isInHand) return;
	if (isClosed(draft)) throw new ValidationError('handClosed');
	pinToHand(draft, [touchCard(draft, card, { snoozeUntil: null })]);
}

/** Adds any open cards to the hand before closing time, whatever the deal size and budget. It ends a snooze. */
export function addCardToHand(context: AppContext, cardIds: CardIds) {
	return runCardAction(context, cardIds, addToHand, { describeForUndo: describeCardAction('addedToHand') });
}

/** Makes `cardId` the top card, and adds it to the hand first if needed. */
export function moveCardToTop(context: AppContext, cardId: string) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			addToHand(draft, card);
			moveWithinHand(draft, card.id, 'top');
		},
		{ describeForUndo: ({ title }) => ({ tone: 'primary', message: i18n.t('today.movedToTop', { title }) }) },
	);
}

/** Moves a card of the hand under the others. No field of the card changes. */
export function moveCardToBottom(context: AppContext, cardId: string) {
	return runCardAction(context, cardId, (draft, card) => moveWithinHand(draft, card.id, 'bottom'), {
		describeForUndo: ({ title }) => ({ tone: 'snooze', message: i18n.t('today.movedToBottom', { title }) }),
	});
}
