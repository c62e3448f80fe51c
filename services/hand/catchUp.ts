import { isPastDeadline } from '@/lib/cards/deadline';
import { planCard } from '@/lib/cards/transitions';
import { distributePlannedDates } from '@/lib/deal/distributePlannedDates';
import { listMissedPlans } from '@/lib/deal/undealtCards';
import type { Draft } from '@/lib/tables/Draft';
import { i18n } from '@/locales/i18n';
import { runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';

/** A card keeps its time of day unless that is after its deadline. Returns the card count. */
export function planMissedCards(draft: Draft): number {
	const assignments = distributePlannedDates(draft.tables, draft.now.planningDate);
	for (const { card, date } of assignments) {
		planCard(draft, card, date, isPastDeadline(card, date, card.plannedTime) ? null : card.plannedTime);
	}
	return assignments.length;
}

/** Distributes the missed plans over the coming days, with one undo. */
export function distributeMissedPlans(context: AppContext) {
	return runAction(context, planMissedCards, {
		describeForUndo: count => ({ tone: 'schedule', message: i18n.t('today.catchUp.distributed', { count }) }),
	});
}

/** Removes the planned date of every missed plan, with one undo. Deadlines stay. */
export function clearMissedPlans(context: AppContext) {
	return runAction(
		context,
		draft => {
			const cards = listMissedPlans(draft.tables, draft.now.planningDate);
			for (const card of cards) planCard(draft, card, null, null);
			return cards.length;
		},
		{ describeForUndo: count => ({ tone: 'primary', message: i18n.t('today.catchUp.cleared', { count }) }) },
	);
}
