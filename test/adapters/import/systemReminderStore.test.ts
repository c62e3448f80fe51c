import { getCalendars } from 'expo-calendar';
import { Platform } from 'react-native';

import { systemReminderStore } from '@/adapters/import/systemReminderStore';

jest.mock('expo-calendar', () => ({
	EntityTypes: { REMINDER: 'reminder' },
	ReminderStatus: { INCOMPLETE: 'incomplete' },
	getCalendars: jest.fn(),
}));

/** The native module reports an absent property as null. */
function mockReminder(fields) {
	const absentFields = { notes: null, url: null, location: null, alarms: null, dueDate: null, recurrenceRule: null };
	const listReminders = jest.fn(async () => [{ id: 'A1', title: 'Call', ...absentFields, ...fields }]);
	getCalendars.mockResolvedValue([{ id: 'list', title: 'Home', listReminders }]);
	return listReminders;
}

async function readReminder(fields) {
	mockReminder(fields);
	return (await systemReminderStore.readLists())[0].reminders[0];
}

test.each([
	['ios', true],
	['android', false],
])('availability on %s is %s', (os, expected) => {
	const replacedProperty = jest.replaceProperty(Platform, 'OS', os);
	expect(systemReminderStore.isAvailable()).toBe(expected);
	replacedProperty.restore();
});

test('asks only for the incomplete reminders of reminder lists', async () => {
	const listReminders = mockReminder({});
	await systemReminderStore.readLists();
	expect(getCalendars).toHaveBeenLastCalledWith('reminder');
	expect(listReminders).toHaveBeenCalledWith(null, null, 'incomplete');
});

test('absent properties become empty', async () => {
	expect(await readReminder({})).toEqual({
		id: 'A1',
		title: 'Call',
		notes: '',
		url: '',
		location: '',
		createdAt: null,
		dueAt: null,
		alarms: [],
		recurrence: null,
	});
});

test('reads the due date', async () => {
	expect((await readReminder({ dueDate: '2027-01-14T15:00:00.000Z' })).dueAt).toBe('2027-01-14T15:00:00.000Z');
});

test.each([
	['an absolute alarm', { absoluteDate: '2027-01-13T15:00:00.000Z', relativeOffset: 0 }, ['2027-01-13T15:00:00.000Z']],
	['a relative alarm', { relativeOffset: -30 }, ['2027-01-14T14:30:00.000Z']],
	['a location alarm', { relativeOffset: 0, structuredLocation: { title: 'Post office' } }, []],
])('reads the times of %s', async (_description, alarm, expectedInstants) => {
	expect((await readReminder({ dueDate: '2027-01-14T15:00:00.000Z', alarms: [alarm] })).alarms).toEqual(
		expectedInstants,
	);
});

test('reads the title of a location alarm', async () => {
	const alarms = [{ relativeOffset: 0 }, { structuredLocation: { title: 'Post office' } }];
	expect((await readReminder({ alarms })).location).toBe('Post office');
});

test.each([
	[
		{ frequency: 'weekly', interval: 2, daysOfTheWeek: [1, 2, 7].map(day => ({ dayOfTheWeek: day, weekNumber: 0 })) },
		'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO,SA',
	],
	[
		{ frequency: 'monthly', daysOfTheWeek: [{ dayOfTheWeek: 3, weekNumber: 2 }], occurrence: 3, endDate: null },
		'FREQ=MONTHLY;BYDAY=2TU;COUNT=3',
	],
	[{ frequency: 'daily', occurrence: null, endDate: '2027-02-01T04:59:59.000Z' }, 'FREQ=DAILY;UNTIL=20270131'],
])('the recurrence %j is %s', async (recurrenceRule, expected) => {
	expect((await readReminder({ recurrenceRule })).recurrence).toBe(expected);
});
