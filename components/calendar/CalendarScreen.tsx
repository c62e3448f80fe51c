import { useRouter } from 'expo-router';
import { useState } from 'react';

import { FilterBar } from '@/components/labels/FilterBar';
import { useAnnouncement } from '@/components/ui/announcements';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import { useCalendarNavigation } from '@/hooks/useCalendarNavigation';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useFormatter } from '@/hooks/useFormatter';
import { useHolidays } from '@/hooks/useHolidays';
import { type CalendarMode, getWeekRange } from '@/lib/calendar/calendarRange';
import { getHolidayRange, type HolidaysByDate } from '@/lib/calendar/holidays';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { AgendaView } from './AgendaView';
import { type CalendarActions, CalendarActionsContext } from './CalendarActions';
import { CalendarToolbar } from './CalendarToolbar';
import { DaySheet } from './DaySheet';
import { HolidayNotice } from './HolidayNotice';
import { MonthView } from './MonthView';
import { MoveSheet } from './MoveSheet';
import { WeekView } from './WeekView';

const NO_HOLIDAYS: HolidaysByDate = new Map();
/** One element for every render, so that a page turn does not render the chips. */
const FILTER_BAR = <FilterBar />;

function CalendarHeader({ mode, date }: { mode: CalendarMode; date: LocalDate }) {
	const { t, today, formatDateRange, formatMonthYear } = useFormatter();
	const { start, end } = getWeekRange(date, useFirstWeekday());
	const year = end.slice(0, 4);
	const yearSuffix = today.startsWith(year) ? '' : ` ${year}`;
	const periodText = mode === 'week' ? formatDateRange(start, end) + yearSuffix : formatMonthYear(date, 'short');
	useAnnouncement(periodText);
	return <TabHeader title={t('calendar.title')} detail={periodText} />;
}

export function CalendarScreen() {
	const router = useRouter();
	const navigation = useCalendarNavigation();
	const { mode, selectedDate, resetCount, selectDate, changePage } = navigation;
	const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);
	const [cardToMove, setCardToMove] = useState<Card | null>(null);
	const holidaysOn = useAppStore(state => state.tables.settings.holidaysOn);
	const { state: holidayState } = useHolidays(getHolidayRange(selectedDate), holidaysOn);
	const holidays = holidayState.status === 'ready' ? holidayState.holidays : NO_HOLIDAYS;

	const actions: CalendarActions = {
		openCard: card => router.push({ pathname: '/card/[id]', params: { id: card.id } }),
		addCard: (date, time) => router.push({ pathname: '/add', params: time ? { date, time } : { date } }),
		moveCard: setCardToMove,
		selectDate,
		openDay: setSheetDate,
	};

	return (
		<Screen isTab>
			<CalendarHeader mode={mode} date={navigation.visibleDate} />
			<CalendarToolbar
				mode={mode}
				onChangeMode={navigation.changeMode}
				onChangePage={changePage}
				onGoToToday={navigation.goToToday}
			/>
			{FILTER_BAR}
			<HolidayNotice status={holidayState.status} />
			<CalendarActionsContext value={actions}>
				{/* A new key returns the view to its initial scroll position. */}
				{mode === 'agenda' && (
					<AgendaView
						key={`${resetCount}:${selectedDate}`}
						startDate={selectedDate}
						holidays={holidays}
						onScrollToDate={navigation.setScrolledDate}
					/>
				)}
				{mode === 'week' && (
					<WeekView key={resetCount} selectedDate={selectedDate} holidays={holidays} onChangePage={changePage} />
				)}
				{mode === 'month' && (
					<MonthView key={resetCount} selectedDate={selectedDate} holidays={holidays} onChangePage={changePage} />
				)}
			</CalendarActionsContext>
			{sheetDate && (
				<DaySheet
					date={sheetDate}
					holiday={holidays.get(sheetDate)}
					actions={actions}
					onClose={() => setSheetDate(null)}
				/>
			)}
			{cardToMove && <MoveSheet card={cardToMove} onClose={() => setCardToMove(null)} />}
		</Screen>
	);
}
