import { type CardFilter, isFilterActive, parseFilter } from '@/lib/deck/cardFilter';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';

export const CARD_FILTER_FLAG = 'cardFilter';

export function readCardFilter({ store }: AppContext): CardFilter {
	return parseFilter(store.getState().flags[CARD_FILTER_FLAG]);
}

/** Sets the filter of the Deck and the Calendar. It persists across launches. */
export function saveCardFilter(context: AppContext, filter: CardFilter): Promise<void> {
	return setFlag(context, CARD_FILTER_FLAG, isFilterActive(filter) ? JSON.stringify(filter) : null);
}
