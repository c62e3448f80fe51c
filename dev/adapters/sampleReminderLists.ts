import { addDays, toLocalDate } from '@/lib/dates/localDate';
import { buildSystemReminder } from '@/test/fakes/import/FakeSystemReminderStore';
import type { SystemReminderList } from '@/types/adapters/import';

/** The contents of the preview's Reminders app, with dates that follow `now`. */
export function createSampleReminderLists(now: Date): SystemReminderList[] {
	const getDueAt = (dayCount: number, time = '00:00') =>
		new Date(`${addDays(toLocalDate(now), dayCount)}T${time}`).toISOString();
	const reminderFieldsByList = {
		Home: [
			{ title: 'Put the bins out', dueAt: getDueAt(1, '19:00'), recurrence: 'FREQ=WEEKLY' },
			{ title: 'Descale the kettle', dueAt: getDueAt(5), recurrence: 'FREQ=MONTHLY;INTERVAL=3' },
			{ title: 'Read the meters', dueAt: getDueAt(2), recurrence: 'FREQ=MONTHLY;BYMONTHDAY=1,15' },
			{ title: 'Fix the kitchen tap', notes: 'The washer is 19 mm.' },
		],
		Errands: [
			{ title: 'Collect the parcel', location: 'Post office', dueAt: getDueAt(0) },
			{ title: 'Renew the passport', url: 'https://example.com/passport' },
		],
		工作: [{ title: '提交报销单', dueAt: getDueAt(3, '10:00') }],
	};
	return Object.entries(reminderFieldsByList).map(([title, reminders]) => ({
		id: title,
		title,
		reminders: reminders.map(buildSystemReminder),
	}));
}
