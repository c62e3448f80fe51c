import { useRouter } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCalendarItems } from '@/hooks/useCalendarItems';
import { useFormatter } from '@/hooks/useFormatter';
import { useHolidays } from '@/hooks/useHolidays';
import { useTranslator } from '@/hooks/useTranslator';
import type { CalendarPage } from '@/lib/calendar/calendarItems';
import {
	getAdjacentPageDate,
	getCalendarRange,
	type CalendarMode,
	type PageDirection,
} from '@/lib/calendar/calendarRange';
import type { HolidaysByDate } from '@/lib/calendar/holidays';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { CalendarActionsContext, type CalendarActions } from './CalendarActions';
import { CalendarToolbar } from './CalendarToolbar';
import { DaySheet } from './DaySheet';
import { HolidayNotice } from './HolidayNotice';
import { MonthView } from './MonthView';
import { MoveSheet } from './MoveSheet';
import { WeekView } from './WeekView';

const NO_HOLIDAYS: HolidaysByDate = new Map();

export function CalendarScreen() {
	const t = useTranslator();
	const router = useRouter();
	const { today, formatDateRange, formatMonthYear } = useFormatter();
	const [mode, setMode] = useState<CalendarMode>('week');
	// Null follows today, also across midnight.
	const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
	const [resetCount, setResetCount] = useState(0);
	const [isDaySheetOpen, setIsDaySheetOpen] = useState(false);
	const [cardToMove, setCardToMove] = useState<Card | null>(null);

	const selectedDate = chosenDate ?? today;
	const { start, end } = getCalendarRange(mode, selectedDate);
	const itemsByDate = useCalendarItems(mode, { start, end });
	const { state: holidayState } = useHolidays({ start, end });
	const holidays = holidayState.status === 'ready' ? holidayState.holidays : NO_HOLIDAYS;
	const page = useMemo<CalendarPage>(
		() => ({ start, end, itemsByDate, holidays }),
		[start, end, itemsByDate, holidays],
	);

	const turnPage = useCallback(
		(direction: PageDirection) => setChosenDate(date => getAdjacentPageDate(mode, date ?? today, direction, today)),
		[mode, today],
	);

	const actions = useMemo<CalendarActions>(
		() => ({
			openCard: card => router.push({ pathname: '/card/[id]', params: { id: card.id } }),
			addCard: (date, time) => router.push({ pathname: '/add', params: time ? { date, time } : { date } }),
			moveCard: setCardToMove,
			showDay: date => {
				setChosenDate(date);
				setIsDaySheetOpen(mode === 'week');
			},
		}),
		[router, mode],
	);

	const goToToday = useCallback(() => {
		setChosenDate(null);
		setResetCount(count => count + 1);
	}, []);

	const yearSuffix = end.slice(0, 4) === today.slice(0, 4) ? '' : ` ${end.slice(0, 4)}`;
	const rangeText = mode === 'week' ? formatDateRange(start, end) + yearSuffix : formatMonthYear(start, 'short');

	return (
		<Screen isTab>
			<TabHeader title={t('calendar.title')} detail={rangeText} />
			<CalendarToolbar mode={mode} onChangeMode={setMode} onTurnPage={turnPage} onGoToToday={goToToday} />
			<HolidayNotice status={holidayState.status} />
			<CalendarActionsContext value={actions}>
				{/* A new key returns the view to its initial scroll position. */}
				{mode === 'week' ? (
					<WeekView key={resetCount} page={page} onTurnPage={turnPage} />
				) : (
					<MonthView key={resetCount} page={page} selectedDate={selectedDate} onTurnPage={turnPage} />
				)}
			</CalendarActionsContext>
			{isDaySheetOpen && (
				<DaySheet page={page} date={selectedDate} actions={actions} onClose={() => setIsDaySheetOpen(false)} />
			)}
			{cardToMove && <MoveSheet card={cardToMove} onClose={() => setCardToMove(null)} />}
		</Screen>
	);
}
