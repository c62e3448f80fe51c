import { Note } from '@/components/ui/Note';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useFormatter } from '@/hooks/useFormatter';
import { useHolidays } from '@/hooks/useHolidays';
import { getHolidayRange } from '@/lib/calendar/holidays';
import type { RecurrenceRule } from '@/types/recurrence';

/** Shows the last date of a rule's holiday data, or why it has none. It fits a row's `note`. */
export function HolidayDataNote({ holidays = {} }: { holidays?: RecurrenceRule['holidays'] }) {
	const { t, today, formatShortDate } = useFormatter();
	const { state } = useHolidays(getHolidayRange(today), true);
	const dates = [...Object.keys(holidays), ...(state.status === 'ready' ? state.holidays.keys() : [])];
	const lastDate = dates.sort().at(-1);
	const coverage =
		lastDate !== undefined && lastDate >= today
			? t('calendar.holidays.rule.knownUntil', { date: formatShortDate(lastDate) })
			: t('calendar.holidays.rule.noData');

	if (state.status === 'off' || state.status === 'loading') return null;
	if (state.status === 'ready') return <Note>{coverage}</Note>;
	const reason = t(`calendar.holidays.notices.${state.status}`);
	const explanation = t('calendar.holidays.rule.withReason', { reason, coverage });
	if (state.status === 'noAccess') return <PermissionNotice permission="calendar" explanation={explanation} />;
	return <Note>{explanation}</Note>;
}
