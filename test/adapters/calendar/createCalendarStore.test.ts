import { getCalendars } from 'expo-calendar';
import { Platform } from 'react-native';

import { createCalendarStore } from '@/adapters/calendar/createCalendarStore';

jest.mock('expo-calendar', () => ({ EntityTypes: { EVENT: 'event' }, getCalendars: jest.fn() }));

// The tests run in America/New_York, where local midnight in October is 04:00 UTC.
function mockCalendar(events) {
	const calendar = {
		id: 'holidays',
		title: '中国大陆节假日',
		source: { name: 'Subscribed' },
		listEvents: jest.fn().mockResolvedValue(events.map(event => ({ title: '国庆节（休）', allDay: true, ...event }))),
	};
	getCalendars.mockResolvedValue([calendar]);
	return calendar;
}

function listOctoberEvents(calendarId = 'holidays') {
	return createCalendarStore().listAllDayEvents(calendarId, '2027-10-01', '2027-10-31');
}

afterEach(() => jest.restoreAllMocks());

test('lists calendars with their account', async () => {
	mockCalendar([]);
	expect(await createCalendarStore().listCalendars()).toEqual([
		{ id: 'holidays', title: '中国大陆节假日', accountName: 'Subscribed', isHidden: false },
	]);
});

test('asks for event calendars only, which needs no reminders permission', async () => {
	mockCalendar([]);
	await createCalendarStore().listCalendars();
	expect(getCalendars).toHaveBeenLastCalledWith('event');
});

test.each([
	['ios', '2027-10-01T04:00:00.000Z', '2027-10-08T03:59:59.000Z'],
	['ios', '2027-10-01T04:00:00.000Z', '2027-10-08T04:00:00.000Z'],
	['android', '2027-10-01T00:00:00.000Z', '2027-10-08T00:00:00.000Z'],
])('on %s an event from %s to %s covers 1 to 7 October', async (platform, startDate, endDate) => {
	jest.replaceProperty(Platform, 'OS', platform);
	mockCalendar([{ startDate, endDate }]);
	expect(await listOctoberEvents()).toEqual([
		{ title: '国庆节（休）', startDate: '2027-10-01', endDate: '2027-10-07' },
	]);
});

test('an event without duration covers its start date', async () => {
	mockCalendar([{ startDate: '2027-10-01T04:00:00.000Z', endDate: '2027-10-01T04:00:00.000Z' }]);
	expect(await listOctoberEvents()).toMatchObject([{ startDate: '2027-10-01', endDate: '2027-10-01' }]);
});

test('omits timed events', async () => {
	mockCalendar([{ allDay: false, startDate: '2027-10-01T14:00:00.000Z', endDate: '2027-10-01T15:00:00.000Z' }]);
	expect(await listOctoberEvents()).toEqual([]);
});

test('omits events outside the range', async () => {
	mockCalendar([{ startDate: '2027-09-30T04:00:00.000Z', endDate: '2027-10-01T04:00:00.000Z' }]);
	expect(await listOctoberEvents()).toEqual([]);
});

test('reads no other calendar when the id is unknown', async () => {
	const calendar = mockCalendar([]);
	expect(await listOctoberEvents('removed')).toBeNull();
	expect(calendar.listEvents).not.toHaveBeenCalled();
});

test('rejects when the system call fails', async () => {
	getCalendars.mockRejectedValue(new Error('Missing permission'));
	await expect(listOctoberEvents()).rejects.toThrow('Missing permission');
});
