import { useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useHolidays } from '@/hooks/useHolidays';
import { useTranslator } from '@/hooks/useTranslator';
import { setFlag } from '@/services/app/flags';
import {
	HOLIDAY_CALENDAR_FLAG,
	listHolidayRules,
	setHolidaysOn,
	type HolidayResult,
} from '@/services/calendar/holidays';

function CalendarRow({ result }: { result: Exclude<HolidayResult, { status: 'failed' }> }) {
	const t = useTranslator();
	const context = useAppContext();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const calendar = result.status === 'noCalendar' ? null : result.calendar;

	function getNote(): string | null {
		if (result.status === 'noCalendar') return t('calendar.holidays.noCalendar');
		if (result.status === 'hidden') return t('calendar.holidays.hidden');
		return result.holidays.size === 0 ? t('calendar.holidays.noMarkedDays') : null;
	}

	function selectCalendar(calendarId: string) {
		setIsPickerOpen(false);
		void setFlag(context, HOLIDAY_CALENDAR_FLAG, calendarId);
	}

	return (
		<>
			<Row
				icon="calendar"
				label={t('calendar.holidays.calendar')}
				value={calendar?.title ?? t('common.none')}
				note={getNote()}
				onPress={result.calendars.length > 0 ? () => setIsPickerOpen(true) : undefined}
			/>
			{isPickerOpen && (
				<Sheet
					title={t('calendar.holidays.calendar')}
					message={t('calendar.holidays.chooseCalendar')}
					onClose={() => setIsPickerOpen(false)}
				>
					<Section>
						{result.calendars.map(({ id, title, accountName, isHidden }) => (
							<Row
								key={id}
								role="radio"
								aria-checked={id === calendar?.id}
								fill="surface"
								label={title}
								note={isHidden ? t('calendar.holidays.hidden') : accountName}
								disabledReason={isHidden ? t('calendar.holidays.hidden') : null}
								trailing={id === calendar?.id && <Icon name="check" color="actionPrimary" />}
								onPress={() => selectCalendar(id)}
							/>
						))}
					</Section>
				</Sheet>
			)}
		</>
	);
}

/** The holiday rows for a `Section` of Settings. Rules use the calendar's row also while the overlay is off. */
export function HolidaySettings() {
	const t = useTranslator();
	const context = useAppContext();
	const year = useFormatter().today.slice(0, 4);
	const holidaysOn = useAppStore(state => state.tables.settings.holidaysOn);
	const hasHolidayRule = useAppStore(state => listHolidayRules(state.tables).length > 0);
	const range = { start: `${year}-01-01`, end: `${year}-12-31` };
	const { state, reloadHolidays } = useHolidays(range, holidaysOn || hasHolidayRule);

	return (
		<>
			<SwitchRow
				icon="umbrella-beach"
				label={t('calendar.holidays.setting')}
				note={
					state.status === 'noAccess' ? (
						<PermissionNotice permission="calendar" explanation={t('calendar.holidays.noAccess')} />
					) : (
						t('calendar.holidays.explanation')
					)
				}
				value={holidaysOn}
				onChange={isOn => void setHolidaysOn(context, isOn)}
			/>
			{state.status === 'failed' && (
				<Row
					icon="rotate-right"
					color="actionPrimary"
					label={t('common.retry')}
					note={t('calendar.holidays.failed')}
					onPress={reloadHolidays}
				/>
			)}
			{'calendars' in state && <CalendarRow result={state} />}
		</>
	);
}
