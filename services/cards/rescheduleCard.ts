import { isTemplate } from '@/lib/cards/cardState';
import { planCard } from '@/lib/cards/transitions';
import { addDays } from '@/lib/dates/localDate';
import { getHandCardIds } from '@/lib/deal/hand';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { type CardIds, runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { LocalDate, LocalTime } from '@/types/dates';

/** Plans an open card for tomorrow, at the same time of day. A second call does nothing. */
export function postponeCard(context: AppContext, cardIds: CardIds) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			const tomorrow = addDays(draft.now.planningDate, 1);
			const isInHand = getHandCardIds(draft.tables, draft.now.planningDate).includes(card.id);
			if (card.status !== 'open' || isTemplate(card) || (card.plannedDate === tomorrow && !isInHand)) return;
			planCard(draft, card, tomorrow, card.plannedTime);
		},
		{ describeForUndo: describeCardAction('postponed') },
	);
}

/** Plans one open card or occurrence for `date` and `time`. The deadline never changes. */
export function rescheduleCard(context: AppContext, cardIds: CardIds, date: LocalDate, time: LocalTime | null) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			if (card.status !== 'open' || (card.plannedDate === date && card.plannedTime === time)) return;
			planCard(draft, card, date, time);
		},
		{ describeForUndo: describeCardAction('rescheduled') },
	);
}
