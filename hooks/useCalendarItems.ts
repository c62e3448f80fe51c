import { useIsFocused } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { groupItemsByDate, type ItemsByDate } from '@/lib/calendar/calendarItems';
import type { DateRange } from '@/lib/calendar/calendarRange';
import type { AppContext } from '@/services/app/AppContext';
import { listDoneCards } from '@/services/calendar/listDoneCards';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Follows the store only while the screen is focused, so that actions on other tabs do not render the calendar. */
export function useCalendarItems({ start, end }: DateRange): ItemsByDate {
	const { store } = useAppContext();
	const isFocused = useIsFocused();
	const focusedTables = useAppStore(state => (isFocused ? state.tables : null));
	const today = useAppStore(state => state.date);
	const doneCards = useDatabaseQuery(
		useCallback((context: AppContext) => listDoneCards(context, { start, end }), [start, end]),
	);
	// An empty result changes nothing, so it need not render the page a second time.
	const storedDoneCards = doneCards?.length ? doneCards : null;

	return useMemo(
		() => groupItemsByDate(focusedTables ?? store.getState().tables, today, { start, end }, storedDoneCards ?? []),
		[store, focusedTables, today, start, end, storedDoneCards],
	);
}
