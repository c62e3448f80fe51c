import { startTransition, useCallback, useEffect, useMemo, useState } from 'react';

import {
	type CalendarPage,
	createPageSelector,
	filterItems,
	getOpenItemsByDate,
	type ItemsByDate,
} from '@/lib/calendar/calendarItems';
import {
	type DateRange,
	getMonthRange,
	getRangeKey,
	getWeekRange,
	type GridMode,
	listAdjacentRanges,
} from '@/lib/calendar/calendarRange';
import type { AppContext } from '@/services/app/AppContext';
import { readDoneCardsByRange } from '@/services/calendar/readDoneCardsByRange';
import type { LocalDate } from '@/types/dates';

import { useAppStore } from './useAppStore';
import { useCardFilter } from './useCardFilter';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDeferredTables } from './useDeferredTables';
import { useFirstWeekday } from './useFirstWeekday';

/** Lets a turned page paint before the next one is rendered. */
const PRELOAD_DELAY_MS = 200;

/** Returns a function that gives the filtered open items of a range. Its identity changes with its results. */
export function useOpenItemsSelector(): (range: DateRange) => ItemsByDate {
	const tables = useDeferredTables(currentTables => currentTables);
	const today = useAppStore(state => state.planningDate);
	const filter = useCardFilter();
	return useCallback(range => filterItems(getOpenItemsByDate(tables, today, range), filter), [tables, today, filter]);
}

/** The done cards of the adjacent pages are read ahead, so that a turned page appears whole and renders once. */
function usePageSelector(mode: GridMode, { start, end }: DateRange): (range: DateRange) => CalendarPage {
	const tables = useDeferredTables(currentTables => currentTables);
	const today = useAppStore(state => state.planningDate);
	const filter = useCardFilter();
	const readDoneCards = useCallback(
		(context: AppContext) =>
			readDoneCardsByRange(context, [{ start, end }, ...listAdjacentRanges(mode, { start, end })]),
		[mode, start, end],
	);
	const doneCardsByRange = useDatabaseQuery(readDoneCards);
	const selectPage = useMemo(() => createPageSelector(tables, today, filter), [tables, today, filter]);
	return useCallback(
		range => selectPage(range, doneCardsByRange?.get(getRangeKey(range))),
		[selectPage, doneCardsByRange],
	);
}

/** Returns the filtered open and done items of the week of `date`. */
export function useWeekPage(date: LocalDate): CalendarPage {
	const range = getWeekRange(date, useFirstWeekday());
	return usePageSelector('week', range)(range);
}

/**
 * Returns the filtered open and done items of the month of `date`. `preloadedPages` follows later, in an interruptible
 * render, with that month and the two beside it.
 */
export function useMonthPages(date: LocalDate): { page: CalendarPage; preloadedPages: CalendarPage[] } {
	const { start, end } = getMonthRange(date);
	const getPage = usePageSelector('month', { start, end });
	const [preloadedPages, setPreloadedPages] = useState<CalendarPage[]>([]);
	useEffect(() => {
		const timer = setTimeout(() => {
			const ranges = [{ start, end }, ...listAdjacentRanges('month', { start, end })];
			startTransition(() => setPreloadedPages(ranges.map(getPage)));
		}, PRELOAD_DELAY_MS);
		return () => clearTimeout(timer);
	}, [getPage, start, end]);
	return { page: getPage({ start, end }), preloadedPages };
}
