import { markSnoozed } from '@/lib/cards/transitions';
import { touchCard } from '@/lib/cards/writeCard';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { type CardIds, runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { LocalDate } from '@/types/dates';

export function snoozeCard(context: AppContext, cardIds: CardIds, until: LocalDate) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			if (card.status === 'open' && card.snoozeUntil !== until) markSnoozed(draft, card, until);
		},
		{ describeForUndo: describeCardAction('snoozed') },
	);
}

export function unsnoozeCard(context: AppContext, cardIds: CardIds) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			if (card.snoozeUntil !== null) touchCard(draft, card, { snoozeUntil: null });
		},
		{ describeForUndo: describeCardAction('unsnoozed') },
	);
}
