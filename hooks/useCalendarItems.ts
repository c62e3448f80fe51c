import { useCallback, useEffect, useMemo } from 'react';

import {
	addDoneItems,
	type CalendarPage,
	filterItems,
	getOpenItemsByDate,
	type ItemsByDate,
} from '@/lib/calendar/calendarItems';
import {
	type DateRange,
	getPageRange,
	getRangeKey,
	type GridMode,
	listAdjacentRanges,
} from '@/lib/calendar/calendarRange';
import type { AppContext } from '@/services/app/AppContext';
import { readDoneCardsByRange } from '@/services/calendar/readDoneCardsByRange';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useCardFilter } from './useCardFilter';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFirstWeekday } from './useFirstWeekday';
import { useFocusedTables } from './useFocusedTables';

/** Lets a turned page paint before the next one is computed. */
const READ_AHEAD_DELAY_MS = 200;

function useCalendarTables(): Tables {
	const { store } = useAppContext();
	return useFocusedTables() ?? store.getState().tables;
}

/** Returns a function that gives the filtered open items of a range. Its identity changes with its results. */
export function useOpenItemsSelector(): (range: DateRange) => ItemsByDate {
	const tables = useCalendarTables();
	const today = useAppStore(state => state.planningDate);
	const filter = useCardFilter();
	return useCallback(range => filterItems(getOpenItemsByDate(tables, today, range), filter), [tables, today, filter]);
}

/**
 * Returns the filtered open and done items of the week or month of `date`. The adjacent pages are read ahead, so that a turned
 * page appears whole and renders once.
 */
export function useCalendarPage(mode: GridMode, date: LocalDate): CalendarPage {
	const { start, end } = getPageRange(mode, date, useFirstWeekday());
	const tables = useCalendarTables();
	const today = useAppStore(state => state.planningDate);
	const readDoneCards = useCallback(
		(context: AppContext) =>
			readDoneCardsByRange(context, [{ start, end }, ...listAdjacentRanges(mode, { start, end })]),
		[mode, start, end],
	);
	const doneCards = useDatabaseQuery(readDoneCards)?.get(getRangeKey({ start, end }));

	useEffect(() => {
		const timer = setTimeout(() => {
			for (const range of listAdjacentRanges(mode, { start, end })) getOpenItemsByDate(tables, today, range);
		}, READ_AHEAD_DELAY_MS);
		return () => clearTimeout(timer);
	}, [tables, today, mode, start, end]);

	const filter = useCardFilter();
	return useMemo(() => {
		const itemsByDate = addDoneItems(getOpenItemsByDate(tables, today, { start, end }), tables, doneCards ?? []);
		return { start, end, itemsByDate: filterItems(itemsByDate, filter) };
	}, [tables, today, start, end, doneCards, filter]);
}
