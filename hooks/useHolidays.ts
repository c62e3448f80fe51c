import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { DateRange } from '@/lib/calendar/calendarRange';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import { HOLIDAY_CALENDAR_FLAG, loadHolidays, type HolidayResult } from '@/services/calendar/holidays';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

export type HolidayState = HolidayResult | { status: 'off' | 'noAccess' | 'loading' };

/** Reads the holidays of a range while the screen is visible. It keeps the previous result while the next loads. */
export function useHolidays(
	{ start, end }: DateRange,
	isEnabled: boolean,
): { state: HolidayState; reloadHolidays: () => void } {
	const context = useAppContext();
	const isFocused = useIsFocused();
	const isForeground = useAppStore(state => state.isForeground);
	const hasAccess = useAppStore(state => state.permissions.calendar === 'granted');
	const calendarId = useAppStore(state => state.flags[HOLIDAY_CALENDAR_FLAG]);
	const [result, setResult] = useState<HolidayResult>();
	const [reloadCount, setReloadCount] = useState(0);

	const shouldLoad = isEnabled && hasAccess && isFocused && isForeground;
	useEffect(() => {
		if (!shouldLoad) return;
		let isCurrent = true;
		void loadHolidays(context, { start, end }).then(nextResult => isCurrent && setResult(nextResult));
		return () => {
			isCurrent = false;
		};
	}, [context, shouldLoad, calendarId, start, end, reloadCount]);

	// One toast per failure, not one per page.
	const hasFailed = result?.status === 'failed';
	useEffect(() => {
		if (hasFailed) showToast(context, { tone: 'error', message: i18n.t('calendar.holidays.failedToast') });
	}, [context, hasFailed]);

	function getState(): HolidayState {
		if (!isEnabled) return { status: 'off' };
		if (!hasAccess) return { status: 'noAccess' };
		return result ?? { status: 'loading' };
	}

	function reloadHolidays() {
		setResult(undefined);
		setReloadCount(count => count + 1);
	}

	return { state: getState(), reloadHolidays };
}
