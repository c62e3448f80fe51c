import type { ActionButtonProps } from '@/components/ui/ActionButton';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslator } from '@/hooks/useTranslator';
import { type DealAvailability, getDealAvailability } from '@/lib/deal/candidates';
import { dealAdditionalCards, dealCardOverBudget } from '@/services/hand/dealAdditionalCards';
import { selectIsClosed } from '@/store/selectors';

interface DealAction {
	availability: DealAvailability;
	/** Why "Deal more" can deal nothing; null when it can. */
	reason: string | null;
	button: ActionButtonProps;
}

/** Returns the "Deal more" button for the current state, which is "Deal one anyway" once the budget is spent. */
export function useDealAction(): DealAction {
	const t = useTranslator();
	const context = useAppContext();
	const availability = useAppStore(state =>
		getDealAvailability(state.tables, state.planningDate, selectIsClosed(state)),
	);
	const isBudgetSpent = availability === 'budgetSpent';
	const reason = availability === 'available' ? null : t(`today.cannotDeal.${availability}`);
	const deal = useSingleFlight(() => (isBudgetSpent ? dealCardOverBudget : dealAdditionalCards)(context));

	const button: ActionButtonProps = {
		label: t(isBudgetSpent ? 'today.dealOneAnyway' : 'today.dealMore'),
		icon: 'clone',
		variant: 'outline',
		disabledReason: isBudgetSpent ? null : reason,
		onPress: deal,
	};
	return { availability, reason, button };
}
