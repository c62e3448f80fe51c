import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useUpcomingReminders } from '@/hooks/useUpcomingReminders';
import { findRule } from '@/lib/cards/findCard';
import type { ReminderOptions } from '@/lib/reminders/cardReminders';
import { describeFireTimes, describeMissingReminder } from '@/lib/reminders/describeReminders';
import { describeReminderOffset } from '@/lib/reminders/reminderOffsets';
import type { Card } from '@/types/card';

import { ReminderNotice } from './ReminderNotice';
import { RemindSheet } from './RemindSheet';

interface RemindRowProps {
	/** An open card, with the values that its form currently holds. */
	card: Card;
	onChange: (changes: Partial<ReminderOptions>) => void;
}

/** The card editor's row for reminders. It shows its fire times, and opens the choices. */
export function RemindRow({ card, onChange }: RemindRowProps) {
	const formatter = useFormatter();
	const { t } = formatter;
	const frequency = useAppStore(state => findRule(state.tables, card)?.freq);
	const reminders = useUpcomingReminders(card, frequency);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const offsets = card.reminderOffsets;

	function getValue(): string {
		if (!offsets?.length)
			return t(offsets === null && reminders.length > 0 ? 'reminders.remind.default' : 'common.none');
		const [offsetMin = 0] = offsets;
		return offsets.length === 1
			? describeReminderOffset(offsetMin, t)
			: t('reminders.remind.count', { count: offsets.length });
	}

	function getNote(): string | null {
		if (reminders.length > 0) return describeFireTimes(reminders, formatter);
		return offsets?.length ? describeMissingReminder(card, formatter) : null;
	}

	function confirmChanges(changes: Partial<ReminderOptions>) {
		setIsSheetOpen(false);
		if (Object.keys(changes).length > 0) onChange(changes);
	}

	return (
		<>
			<Row
				icon={reminders.length > 0 ? 'bell' : 'bell-slash'}
				label={t('reminders.remind.label')}
				value={getValue()}
				note={getNote()}
				onPress={() => setIsSheetOpen(true)}
			/>
			<ReminderNotice isStored schedule={card} frequency={frequency} onChange={onChange} />
			{isSheetOpen && (
				<RemindSheet
					initialSchedule={card}
					frequency={frequency}
					onConfirm={confirmChanges}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}
