import { addDays, getWeekStart, toLocalDate } from '@/lib/dates/localDate';
import { createLocalDateTime, toLocalTime } from '@/lib/dates/localTime';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { type ControlsProps, PanelButton, PanelSection } from './PanelControls';

export function ClockControls({ fakes: { clock } }: ControlsProps) {
	const now = clock.getNow();
	const today = toLocalDate(now);
	return (
		<PanelSection title="Clock">
			<label>
				Time
				<input
					type="datetime-local"
					value={createLocalDateTime(today, toLocalTime(now))}
					onChange={({ target }) => target.value && clock.setNow(target.value)}
				/>
			</label>
			<PanelButton label="+10 min" onPress={() => clock.advance(10 * millisecondsInMinute)} />
			<PanelButton label="+1 hour" onPress={() => clock.advance(millisecondsInHour)} />
			<PanelButton label="+1 week" onPress={() => clock.advance(7 * millisecondsInDay)} />
			<PanelButton label="Tonight" onPress={() => clock.setNow(`${today}T23:00`)} />
			<PanelButton label="Next morning" onPress={() => clock.setNow(`${addDays(today, 1)}T08:00`)} />
			<PanelButton label="Sunday" onPress={() => clock.setNow(`${addDays(getWeekStart(today), 6)}T10:00`)} />
			<PanelButton label="Real time" onPress={() => clock.setNow(new Date())} />
		</PanelSection>
	);
}
