import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useUpcomingReminders } from '@/hooks/useUpcomingReminders';
import { findMainSubject, type ReminderOptions, type ReminderSchedule } from '@/lib/reminders/cardReminders';
import { describeReminderReason, describeMissingReminder } from '@/lib/reminders/describeReminders';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { Frequency } from '@/types/recurrence';

import { OffsetChoices } from './OffsetChoices';
import { RingAfterClosingRow } from './RingAfterClosingRow';

interface RemindSheetProps {
	initialSchedule: ReminderSchedule;
	frequency: Frequency | undefined;
	/** Receives only the fields that the user has set. */
	onConfirm: (changes: Partial<ReminderOptions>) => void;
	onClose: () => void;
}

function FireTimeList({ schedule, frequency }: { schedule: ReminderSchedule; frequency: Frequency | undefined }) {
	const formatter = useFormatter();
	const { colors } = useTheme();
	const reminders = useUpcomingReminders(schedule, frequency);
	return (
		<View style={[styles.list, SHAPES.diagonal, { backgroundColor: colors.card }]}>
			{reminders.map(reminder => (
				<View key={`${reminder.type}:${reminder.fireAtMs}`} accessible style={styles.fireTime}>
					<Text variant="rowTitle" color="cardText">
						{formatter.formatInstant(new Date(reminder.fireAtMs).toISOString())}
					</Text>
					<Text variant="chip" color="cardTextMuted">
						{describeReminderReason(reminder, formatter)}
					</Text>
				</View>
			))}
			{reminders.length === 0 && <Text color="cardTextMuted">{describeMissingReminder(schedule, formatter)}</Text>}
		</View>
	);
}

/** The list of times is above the controls, so that they stay in place while the sheet grows. */
export function RemindSheet({ initialSchedule, frequency, onConfirm, onClose }: RemindSheetProps) {
	const { t, formatDateTime } = useFormatter();
	const [changes, setChanges] = useState<Partial<ReminderOptions>>({});
	const schedule = { ...initialSchedule, ...changes };
	const subject = findMainSubject(schedule);
	const addChanges = (next: Partial<ReminderOptions>) => setChanges(previous => ({ ...previous, ...next }));

	return (
		<PickerSheet
			isScrollable
			title={t('reminders.remind.label')}
			message={
				subject
					? t(`reminders.remind.subject.${subject.kind}`, { date: formatDateTime(subject.date, subject.time) })
					: undefined
			}
			color="actionFocus"
			onConfirm={() => onConfirm(changes)}
			onClose={onClose}
		>
			<FireTimeList schedule={schedule} frequency={frequency} />
			<OffsetChoices
				offsets={schedule.reminderOffsets}
				isUntimed={subject?.time === null}
				onChange={reminderOffsets => addChanges({ reminderOffsets })}
			/>
			<Section>
				<SwitchRow
					icon="repeat"
					label={t('reminders.remind.repeats')}
					note={t('reminders.remind.repeatsNote')}
					value={schedule.repeatsReminder}
					onChange={repeatsReminder => addChanges({ repeatsReminder })}
				/>
				<RingAfterClosingRow isAlwaysShown schedule={schedule} frequency={frequency} onChange={addChanges} />
			</Section>
		</PickerSheet>
	);
}

const styles = StyleSheet.create({
	list: { gap: 6, padding: SPACING.inset },
	fireTime: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'baseline',
		justifyContent: 'space-between',
		columnGap: SPACING.screenMargin,
	},
});
