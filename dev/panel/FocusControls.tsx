import { createMoment } from '@/lib/dates/localTime';
import type { Instant } from '@/types/dates';
import type { WidgetContent } from '@/types/widget';

import { type ControlsProps, PanelCheckbox, PanelList, PanelSection } from './PanelControls';

const LISTED_WIDGET_ENTRY_COUNT = 3;

function formatInstant(instant: Instant): string {
	const { calendarDate: date, time } = createMoment(new Date(instant));
	return `${date} ${time}`;
}

function describeWidgetContent(content: WidgetContent): string {
	if (content.kind === 'message') return `${content.firstLine} ${content.secondLine}`;
	return `${content.title} · ${content.countLabel}`;
}

export function FocusControls({ fakes }: ControlsProps) {
	const { focusAlert, focusCalendar, focusCountdown, homeWidget } = fakes;
	const countdown = focusCountdown.content;
	const alert = focusAlert.request;
	return (
		<>
			<PanelSection title="Widget">
				<PanelList
					items={homeWidget.timeline
						.slice(0, LISTED_WIDGET_ENTRY_COUNT)
						.map(({ startsAt, content }) => `From ${formatInstant(startsAt)}: ${describeWidgetContent(content)}`)}
				/>
			</PanelSection>
			<PanelSection title="Lock screen">
				<PanelList
					items={[
						countdown && `Countdown: ${countdown.title} · ${countdown.statusText}`,
						alert && `Alert at ${formatInstant(alert.fireAt)}: ${alert.title}`,
					].filter(Boolean)}
				/>
			</PanelSection>
			<PanelSection title="Focus calendar">
				<PanelList
					items={focusCalendar.events.map(event => `${formatInstant(event.startsAt)}: ${event.title} · ${event.notes}`)}
				/>
				<PanelCheckbox
					label="Calendars are in iCloud"
					value={focusCalendar.syncedAccountName !== null}
					onChange={isSynced => Object.assign(focusCalendar, { syncedAccountName: isSynced ? 'iCloud' : null })}
				/>
				<PanelCheckbox
					label="Calendar writes fail"
					value={focusCalendar.isFailing}
					onChange={isFailing => Object.assign(focusCalendar, { isFailing })}
				/>
			</PanelSection>
		</>
	);
}
