import { HOLIDAY_CALENDAR, PERSONAL_CALENDAR } from '@/test/fakes/calendar/FakeCalendarStore';

import { PanelCheckbox, PanelSection, type ControlsProps } from './PanelControls';

export function CalendarControls({ fakes: { calendarStore } }: ControlsProps) {
	return (
		<PanelSection title="Holiday calendar">
			<PanelCheckbox
				label="The phone has a holiday calendar"
				value={calendarStore.calendars.includes(HOLIDAY_CALENDAR)}
				onChange={isPresent =>
					calendarStore.setCalendars(isPresent ? [PERSONAL_CALENDAR, HOLIDAY_CALENDAR] : [PERSONAL_CALENDAR])
				}
			/>
			<PanelCheckbox
				label="Reading calendars fails"
				value={calendarStore.isFailing}
				onChange={isFailing => calendarStore.setFailing(isFailing)}
			/>
		</PanelSection>
	);
}
