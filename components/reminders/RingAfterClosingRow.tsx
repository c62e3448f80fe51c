import { SwitchRow } from '@/components/ui/SwitchRow';
import { DEFERRED_REMINDER_TIME } from '@/config/reminders';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useUpcomingReminders } from '@/hooks/useUpcomingReminders';
import type { ReminderOptions, ReminderSchedule } from '@/lib/reminders/cardReminders';
import { findDeferral } from '@/lib/reminders/closingTime';
import { formatTimeOfDay } from '@/lib/reminders/describeReminders';
import { selectSettings } from '@/store/selectors';
import type { Frequency } from '@/types/recurrence';

export interface ReminderScheduleProps {
	schedule: ReminderSchedule;
	/** The frequency of the card's series, if it has one. */
	frequency?: Frequency;
	onChange: (changes: Pick<ReminderOptions, 'ignoresClosingTime'>) => void;
}

interface RingAfterClosingRowProps extends ReminderScheduleProps {
	/** Shows the switch also when no upcoming reminder falls in the closed period. */
	isAlwaysShown?: boolean;
}

/** The `ignoresClosingTime` switch, with a note on what happens to the card's reminders in the closed period. */
export function RingAfterClosingRow({ schedule, frequency, onChange, isAlwaysShown }: RingAfterClosingRowProps) {
	const formatter = useFormatter();
	const { t, formatTime } = formatter;
	const settings = useAppStore(selectSettings);
	const reminders = useUpcomingReminders(schedule, frequency);
	const closedReminder = useUpcomingReminders({ ...schedule, ignoresClosingTime: true }, frequency).find(
		({ type, fireAtMs }) => type !== 'extra' && findDeferral(fireAtMs, { current: settings }) !== null,
	);
	if (!closedReminder && !isAlwaysShown) return null;

	function getNote(): string {
		if (!closedReminder) return t('reminders.closing.unaffected');
		if (schedule.ignoresClosingTime) {
			return t('reminders.closing.exempt', { time: formatTimeOfDay(closedReminder.fireAtMs, formatter) });
		}
		const summary = reminders.find(({ type }) => type === 'summary');
		return summary
			? t('reminders.closing.summary', { time: formatTimeOfDay(summary.fireAtMs, formatter) })
			: t('reminders.closing.morning', { time: formatTime(DEFERRED_REMINDER_TIME) });
	}

	return (
		<SwitchRow
			icon="moon"
			label={t('reminders.closing.label')}
			note={getNote()}
			value={schedule.ignoresClosingTime}
			onChange={ignoresClosingTime => onChange({ ignoresClosingTime })}
		/>
	);
}
