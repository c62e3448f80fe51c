import { useMemo, useState } from 'react';

import { type CardFilter, parseFilter } from '@/lib/deck/cardFilter';
import { CARD_FILTER_FLAG } from '@/services/labels/cardFilter';

import { useAppStore } from './useAppStore';
import { useIsSelectedRoute } from './useIsSelectedRoute';

/**
 * Returns the filter that the Deck and the Calendar share. It keeps its identity until it changes. A hidden tab does
 * not render for a change, and gets the new filter on its return.
 */
export function useCardFilter(): CardFilter {
	const isSelected = useIsSelectedRoute();
	const storedJson = useAppStore(state => (isSelected ? state.flags[CARD_FILTER_FLAG] : null));
	const [json, setJson] = useState(storedJson ?? undefined);
	if (storedJson !== null && storedJson !== json) setJson(storedJson);
	return useMemo(() => parseFilter(json), [json]);
}
