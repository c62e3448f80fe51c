import { isTemplate } from '@/lib/cards/cardState';
import { getDueDate } from '@/lib/cards/deadline';
import { isSnoozeEndedBy, planCard, planForTomorrow } from '@/lib/cards/transitions';
import { addDays } from '@/lib/dates/localDate';
import { getHandCardIds } from '@/lib/deal/hand';
import type { Draft } from '@/lib/tables/Draft';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { type CardIds, runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';

/** Returns false for a card that cannot be planned, or that already has this plan in full effect. */
function needsPlanning(draft: Draft, card: Card, date: LocalDate | null, time: LocalTime | null): boolean {
	if (card.status !== 'open' || isTemplate(card)) return false;
	const today = draft.now.planningDate;
	const leavesHand = date !== null && date > today && getHandCardIds(draft.tables, today).includes(card.id);
	return card.plannedDate !== date || card.plannedTime !== time || isSnoozeEndedBy(card, date) || leavesHand;
}

/** Plans open cards for tomorrow, at the same time of day. A second call does nothing. */
export function postponeCard(context: AppContext, cardIds: CardIds) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			const today = draft.now.planningDate;
			if (!needsPlanning(draft, card, addDays(today, 1), card.plannedTime)) return 'postponed';
			if (planForTomorrow(draft, card).id !== card.id) return 'postponedIntoNext';
			return getDueDate(card) === today ? 'postponedPastDeadline' : 'postponed';
		},
		{
			describeForUndo: (card, cardCount, action) =>
				describeCardAction(cardCount === 1 ? action : 'postponed')(card, cardCount),
		},
	);
}

/** Plans open cards for `date`, or clears their plans. Without `time` each keeps its own. A deadline never changes. */
export function rescheduleCard(context: AppContext, cardIds: CardIds, date: LocalDate | null, time?: LocalTime | null) {
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			const plannedTime = time === undefined ? card.plannedTime : time;
			if (needsPlanning(draft, card, date, plannedTime)) planCard(draft, card, date, plannedTime);
		},
		{ describeForUndo: describeCardAction('rescheduled') },
	);
}
