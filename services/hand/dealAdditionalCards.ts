import { dealCards, isClosed } from '@/lib/deal/dealCards';
import type { DealLimits } from '@/lib/deal/pickCards';
import { ValidationError } from '@/lib/errors';
import { type ActionResult, runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';

function dealWithinLimits(context: AppContext, limits?: DealLimits): Promise<ActionResult<number>> {
	return runAction(context, draft => {
		if (isClosed(draft)) throw new ValidationError('handClosed');
		return dealCards(draft, limits);
	});
}

/** Deals up to the deal size within the remaining budget. The value is the number of cards dealt. */
export function dealAdditionalCards(context: AppContext): Promise<ActionResult<number>> {
	return dealWithinLimits(context);
}

/** Deals the best card whatever the budget. */
export function dealCardOverBudget(context: AppContext): Promise<ActionResult<number>> {
	return dealWithinLimits(context, { cardCount: 1, remainingMin: Infinity });
}
