import { useState } from 'react';

import {
	CALENDAR_MODES,
	type CalendarMode,
	getAdjacentPageDate,
	type PageDirection,
} from '@/lib/calendar/calendarRange';
import { setFlag } from '@/services/app/flags';
import type { LocalDate } from '@/types/dates';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

const CALENDAR_MODE_FLAG = 'calendarMode';

interface Position {
	/** Null follows today, also across midnight. */
	selectedDate: LocalDate | null;
	/** The date at the top of the agenda, once it has been scrolled. */
	scrolledDate: LocalDate | null;
	/** Increments whenever the view should return to its initial scroll position. */
	resetCount: number;
}

/** Holds the Calendar's view, which is remembered across launches, and its date, which is not. */
export function useCalendarNavigation() {
	const context = useAppContext();
	const today = useAppStore(state => state.planningDate);
	const modeFlag = useAppStore(state => state.flags[CALENDAR_MODE_FLAG]);
	const mode = CALENDAR_MODES.find(value => value === modeFlag) ?? 'week';
	const [position, setPosition] = useState<Position>({ selectedDate: null, scrolledDate: null, resetCount: 0 });

	const selectDate = (date: LocalDate) =>
		setPosition(previous => ({ ...previous, selectedDate: date, scrolledDate: null }));

	const setScrolledDate = (date: LocalDate | null) =>
		setPosition(previous => (previous.scrolledDate === date ? previous : { ...previous, scrolledDate: date }));

	const goToToday = () =>
		setPosition(({ resetCount }) => ({ selectedDate: null, scrolledDate: null, resetCount: resetCount + 1 }));

	const changePage = (direction: PageDirection) =>
		setPosition(({ selectedDate, scrolledDate, resetCount }) => ({
			selectedDate: getAdjacentPageDate(mode, scrolledDate ?? selectedDate ?? today, direction, today),
			scrolledDate: null,
			resetCount: mode === 'agenda' ? resetCount + 1 : resetCount,
		}));

	function changeMode(nextMode: CalendarMode) {
		if (nextMode === mode) return;
		setPosition(({ selectedDate, scrolledDate, resetCount }) => ({
			selectedDate: scrolledDate ?? selectedDate,
			scrolledDate: null,
			resetCount,
		}));
		void setFlag(context, CALENDAR_MODE_FLAG, nextMode);
	}

	const selectedDate = position.selectedDate ?? today;
	return {
		mode,
		selectedDate,
		visibleDate: position.scrolledDate ?? selectedDate,
		resetCount: position.resetCount,
		changeMode,
		changePage,
		goToToday,
		selectDate,
		setScrolledDate,
	};
}
