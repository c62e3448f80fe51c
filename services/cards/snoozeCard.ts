import { markSnoozed } from '@/lib/cards/transitions';
import { touchCard } from '@/lib/cards/writeCard';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { LocalDate } from '@/types/dates';

export function snoozeCard(context: AppContext, cardId: string, until: LocalDate) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			if (card.status === 'open' && card.snoozeUntil !== until) markSnoozed(draft, card, until);
		},
		{ describeForUndo: describeCardAction('snoozed') },
	);
}

export function unsnoozeCard(context: AppContext, cardId: string) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			if (card.snoozeUntil !== null) touchCard(draft, card, { snoozeUntil: null });
		},
		{ describeForUndo: describeCardAction('unsnoozed') },
	);
}
