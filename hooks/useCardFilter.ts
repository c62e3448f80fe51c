import { useMemo } from 'react';

import { type CardFilter, parseFilter } from '@/lib/deck/cardFilter';
import { CARD_FILTER_FLAG } from '@/services/labels/cardFilter';

import { useAppStore } from './useAppStore';

/** Returns the filter that the Deck and the Calendar share. It keeps its identity until it changes. */
export function useCardFilter(): CardFilter {
	const json = useAppStore(state => state.flags[CARD_FILTER_FLAG]);
	return useMemo(() => parseFilter(json), [json]);
}
