export const reminders = {
	title: 'Reminders',
	text: {
		planned: {
			timed: 'Planned for {{time}}',
			deferred: 'Planned for {{time}} last night',
			untimed: 'Planned for today',
		},
		due: { timed: 'Due at {{time}}', deferred: 'Was due at {{time}} last night', untimed: 'Due today' },
		atLimit: '{{scheduleText}}. Open Handful to keep reminders coming.',
	},
	deferredNote: '{{time}} is after closing time, so the reminder comes at {{morningTime}} the next morning.',
	scheduleFailed: 'Couldn’t schedule reminders. Handful will try again.',
	settings: {
		notifications: 'Notifications',
		on: 'On',
		explanation: 'At planned times and deadlines. After closing time they wait until {{morningTime}}.',
		next: 'Next reminder',
		exactTiming: 'On-time delivery',
		places: 'Places',
		placeCount: '{{used}} of {{limit}}',
	},
};
