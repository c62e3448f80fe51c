import { isOccurrence, isPlannedLater } from '@/lib/cards/cardState';
import { normalizeCardFields } from '@/lib/cards/normalizeCardFields';
import { customizeCard, touchCard } from '@/lib/cards/writeCard';
import { removeFromHand } from '@/lib/deal/hand';
import { copyFieldsToFollowing } from '@/lib/series/editFollowing';
import { type CardIds, runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { Card, CardFields } from '@/types/card';
import type { EditScope } from '@/types/recurrence';

interface UpdateOptions {
	/** Applies only to an open occurrence. Defaults to `single`. */
	scope?: EditScope;
	/** The card as the editor found it. However often one visit saves, `rescheduleCount` rises at most once. */
	baseline?: Pick<Card, 'plannedDate' | 'rescheduleCount'>;
}

function listChangedNames(card: Card, fields: CardFields): (keyof CardFields)[] {
	const names = Object.keys(fields) as (keyof CardFields)[];
	return names.filter(name => JSON.stringify(fields[name]) !== JSON.stringify(card[name]));
}

/** Saves `changes` and leaves every other field as it is. */
export function updateCard(
	context: AppContext,
	cardIds: CardIds,
	changes: Partial<CardFields>,
	options: UpdateOptions = {},
) {
	return runCardAction(context, cardIds, (draft, card) => {
		const fields = normalizeCardFields({ ...card, ...changes });
		const changedNames = listChangedNames(card, fields);
		if (changedNames.length === 0) return;

		const { scope = 'single', baseline = card } = options;
		const isDateChanged = changedNames.includes('plannedDate');
		const rescheduleCount = isDateChanged
			? baseline.rescheduleCount + Number(fields.plannedDate !== baseline.plannedDate)
			: card.rescheduleCount;
		const appliesToFollowing = scope === 'following' && card.status === 'open';
		const isOnlyMoved = isDateChanged && changedNames.length === 1 && fields.plannedDate !== null;
		const writeCard = appliesToFollowing || isOnlyMoved ? touchCard : customizeCard;
		const savedCard = writeCard(draft, card, { ...fields, rescheduleCount });

		if (isDateChanged && card.status === 'open' && isPlannedLater(savedCard, draft.now.planningDate)) {
			removeFromHand(draft, card.id);
		}
		if (appliesToFollowing && isOccurrence(savedCard)) copyFieldsToFollowing(draft, savedCard, changedNames);
	});
}

/** Removes the "Waiting on" mark of a delegated card. */
export function clearDelegation(context: AppContext, cardId: string) {
	return runCardAction(context, cardId, (draft, card) => {
		if (card.delegatedTo !== null) touchCard(draft, card, { delegatedTo: null });
	});
}
