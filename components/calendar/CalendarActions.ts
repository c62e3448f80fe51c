import { createContext, use } from 'react';

import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';

export interface CalendarActions {
	openCard(card: Card): void;
	addCard(date: LocalDate, time: LocalTime | null): void;
	/** Opens a date picker, the alternative to dragging. */
	moveCard(card: Card): void;
	/** Widens `date` in the week, lists it under the month, or starts the agenda on it. */
	selectDate(date: LocalDate): void;
	/** Opens a sheet with every card of `date`. */
	openDay(date: LocalDate): void;
}

export const CalendarActionsContext = createContext<CalendarActions | null>(null);

export function useCalendarActions(): CalendarActions {
	const actions = use(CalendarActionsContext);
	if (actions === null) throw new Error('useCalendarActions requires a CalendarActionsContext provider.');
	return actions;
}
