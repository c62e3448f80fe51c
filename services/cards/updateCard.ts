import { type CardChanges, editCard } from '@/lib/cards/editCard';
import { saveCard, touchCard } from '@/lib/cards/writeCard';
import { describeCardAction, describeStatusChange } from '@/services/actions/describeCardAction';
import { type CardIds, runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';
import type { EditScope } from '@/types/recurrence';

interface UpdateOptions {
	/** Applies only to an open occurrence. Defaults to `single`. */
	scope?: EditScope;
	/** The card as the editor found it. However often one visit saves, `rescheduleCount` rises at most once. */
	baseline?: Pick<Card, 'plannedDate' | 'rescheduleCount'>;
}

/**
 * Saves the fields and steps in `changes`, and leaves every other field as it is. The editor's saves, which have a
 * `baseline`, offer undo only when they change the card's status.
 */
export function updateCard(context: AppContext, cardIds: CardIds, changes: CardChanges, options: UpdateOptions = {}) {
	const { scope, baseline } = options;
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			const savedCard = editCard(draft, card, changes, scope);
			if (!baseline || savedCard.plannedDate === card.plannedDate) return savedCard;
			const rescheduleCount = baseline.rescheduleCount + Number(savedCard.plannedDate !== baseline.plannedDate);
			return saveCard(draft, savedCard, { rescheduleCount });
		},
		{
			describeForUndo: (card, cardCount, savedCard) =>
				describeStatusChange(card, savedCard) ??
				(baseline ? null : describeCardAction('updated')(savedCard, cardCount)),
		},
	);
}

/** Removes the "Waiting on" mark of a delegated card. */
export function clearDelegation(context: AppContext, cardIds: CardIds) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			if (card.delegatedTo !== null) touchCard(draft, card, { delegatedTo: null });
		},
		{ describeForUndo: describeCardAction('updated') },
	);
}
