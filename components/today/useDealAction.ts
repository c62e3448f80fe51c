import type { ActionButtonProps } from '@/components/ui/ActionButton';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useTranslator';
import { isClosedAt } from '@/lib/dates/localTime';
import { type DealAvailability, getDealAvailability, listDealCandidates } from '@/lib/deal/candidates';
import { listDealtCards } from '@/lib/deal/hand';
import { dealAdditionalCards, dealCardOverBudget } from '@/services/hand/dealAdditionalCards';
import type { Moment } from '@/types/dates';
import type { Tables } from '@/types/tables';

interface DealAction {
	availability: DealAvailability;
	/** Why "Deal more" can deal nothing; null when it can. */
	reason: string | null;
	/** True when cards are waiting and none has been dealt today. */
	isFirstDeal: boolean;
	dealButton: ActionButtonProps;
	/** "Deal for…", without its handler. Null when no filter could deal a card. */
	filterButton: ActionButtonProps | null;
}

/** Returns the deal buttons. "Deal more" is "Deal my hand" at first, and "Deal one anyway" once the budget is spent. */
export function useDealAction(tables: Tables, now: Moment): DealAction {
	const t = useTranslator();
	const context = useAppContext();
	const availability = getDealAvailability(tables, now.planningDate, isClosedAt(now.time, tables.settings));
	const hasDealtCards = listDealtCards(tables, now.planningDate).length > 0;
	const hasCandidates = listDealCandidates(tables, now.planningDate).length > 0;
	const isBudgetSpent = availability === 'budgetSpent';
	const isFirstDeal = availability === 'available' && !hasDealtCards;
	const reason = availability === 'available' ? null : t(`today.cannotDeal.${availability}`);
	const regularLabel = t(isFirstDeal ? 'today.dealFirstHand' : 'today.dealMore');

	return {
		availability,
		reason,
		isFirstDeal,
		dealButton: {
			label: isBudgetSpent ? t('today.dealOneAnyway') : regularLabel,
			variant: isFirstDeal ? 'fill' : 'outline',
			disabledReason: isBudgetSpent ? null : reason,
			onPress: () => void (isBudgetSpent ? dealCardOverBudget : dealAdditionalCards)(context),
			style: isBudgetSpent && { flexGrow: 1.5 },
		},
		filterButton:
			hasCandidates && availability !== 'closed'
				? { label: t('today.dealFilter.title'), variant: 'outline', color: 'textMuted' }
				: null,
	};
}
