import { isTemplate } from '@/lib/cards/cardState';
import { markSnoozed, markUnsnoozed } from '@/lib/cards/transitions';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { type CardIds, runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { LocalDate } from '@/types/dates';

export function snoozeCard(context: AppContext, cardIds: CardIds, until: LocalDate) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			if (card.status === 'open' && !isTemplate(card) && card.snoozeUntil !== until) markSnoozed(draft, card, until);
		},
		{ describeForUndo: describeCardAction('snoozed') },
	);
}

export function unsnoozeCard(context: AppContext, cardIds: CardIds) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			if (card.snoozeUntil !== null) markUnsnoozed(draft, card);
		},
		{ describeForUndo: describeCardAction('unsnoozed') },
	);
}
