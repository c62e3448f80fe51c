import { useCallback, useMemo } from 'react';

import { addStoredDoneCards, groupItemsByDate, type ItemsByDate } from '@/lib/calendar/calendarItems';
import { type CalendarMode, type DateRange, getRangeKey, listAdjacentRanges } from '@/lib/calendar/calendarRange';
import type { AppContext } from '@/services/app/AppContext';
import { readDoneCardsByRange } from '@/services/calendar/readDoneCardsByRange';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFocusedTables } from './useFocusedTables';

/** The done cards of the adjacent pages are read ahead, so that a turned page appears whole and renders once. */
export function useCalendarItems(mode: CalendarMode, { start, end }: DateRange): ItemsByDate {
	const { store } = useAppContext();
	const tables = useFocusedTables() ?? store.getState().tables;
	const today = useAppStore(state => state.planningDate);
	const readDoneCards = useCallback(
		(context: AppContext) =>
			readDoneCardsByRange(context, [{ start, end }, ...listAdjacentRanges(mode, { start, end })]),
		[mode, start, end],
	);
	const doneCardsByRange = useDatabaseQuery(readDoneCards);
	const doneCards = doneCardsByRange?.get(getRangeKey({ start, end }));

	const itemsByDate = useMemo(() => groupItemsByDate(tables, today, { start, end }), [tables, today, start, end]);
	return useMemo(() => addStoredDoneCards(itemsByDate, tables, doneCards ?? []), [itemsByDate, tables, doneCards]);
}
