import { appendToHand, dealCards, isClosed } from '@/lib/deal/dealCards';
import { type DealFilter, findFilteredCard } from '@/lib/deal/dealFilter';
import { moveWithinHand } from '@/lib/deal/hand';
import { ValidationError } from '@/lib/errors';
import type { Draft } from '@/lib/tables/Draft';
import { i18n } from '@/locales/i18n';
import { runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';

/** `deal` returns the number of cards dealt, which is the action's value. */
function runDealAction(context: AppContext, deal: (draft: Draft) => number) {
	return runAction(
		context,
		draft => {
			if (isClosed(draft)) throw new ValidationError('handClosed');
			return deal(draft);
		},
		{ describeForUndo: count => ({ tone: 'primary', message: i18n.t('today.dealt', { count }) }) },
	);
}

/** Deals up to the deal size within the remaining budget. */
export function dealAdditionalCards(context: AppContext) {
	return runDealAction(context, dealCards);
}

/** Deals the best card whatever the budget. */
export function dealCardOverBudget(context: AppContext) {
	return runDealAction(context, draft => dealCards(draft, { cardCount: 1, remainingMin: Infinity }));
}

/** Deals the best card that matches `filter` to the top of the hand, whatever the budget. */
export function dealFilteredCard(context: AppContext, filter: DealFilter) {
	return runDealAction(context, draft => {
		const card = findFilteredCard(draft.tables, draft.now.planningDate, filter);
		if (!card) return 0;
		appendToHand(draft, [card]);
		moveWithinHand(draft, card.id, 'top');
		return 1;
	});
}
