import { createContext, use } from 'react';

import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';

export interface CalendarActions {
	openCard(card: Card): void;
	addCard(date: LocalDate, time: LocalTime | null): void;
	/** Opens a date picker, the alternative to dragging. */
	moveCard(card: Card): void;
	/** Shows every card of `date`: under the month's grid, or in a sheet over the week. */
	showDay(date: LocalDate): void;
}

export const CalendarActionsContext = createContext<CalendarActions | null>(null);

export function useCalendarActions(): CalendarActions {
	const actions = use(CalendarActionsContext);
	if (actions === null) throw new Error('useCalendarActions requires a CalendarActionsContext provider.');
	return actions;
}
