import { createCalendar, getCalendars, getDefaultCalendarSync } from 'expo-calendar';
import { Platform } from 'react-native';

import { focusCalendar } from '@/adapters/focus/focusCalendar';

jest.mock('expo-calendar', () => ({
	CalendarAccessLevel: { OWNER: 'owner' },
	EntityTypes: { EVENT: 'event' },
	SourceType: { LOCAL: 'local' },
	createCalendar: jest.fn(),
	getCalendars: jest.fn(),
	getDefaultCalendarSync: jest.fn(),
}));

const LOCAL_SOURCE = { id: 'local-id', name: 'Default', type: 'local' };
const ICLOUD_SOURCE = { id: 'icloud-id', name: 'iCloud', type: 'caldav' };
const WORK_SOURCE = { id: 'work-id', name: 'Work', type: 'exchange' };
const event = {
	title: 'Write',
	notes: '25 min',
	startsAt: '2027-01-13T10:00:00.000Z',
	endsAt: '2027-01-13T10:25:00.000Z',
};

function buildCalendar(title, source) {
	return { title, source, allowsModifications: true, createEvent: jest.fn(async () => ({ id: `${title} event` })) };
}

beforeEach(() => {
	jest.restoreAllMocks();
	jest.resetAllMocks();
	createCalendar.mockImplementation(async ({ title }) => buildCalendar(title, LOCAL_SOURCE));
});

test('an event goes in the existing own calendar and in no other', async () => {
	const calendars = [buildCalendar('Home', LOCAL_SOURCE), buildCalendar('Handful Focus', LOCAL_SOURCE)];
	getCalendars.mockResolvedValue(calendars);
	await focusCalendar.createEvent(event);
	expect(calendars.map(calendar => calendar.createEvent.mock.calls)).toEqual([
		[],
		[[{ title: 'Write', notes: '25 min', startDate: new Date(event.startsAt), endDate: new Date(event.endsAt) }]],
	]);
});

test('a calendar created in the other language is reused', async () => {
	getCalendars.mockResolvedValue([buildCalendar('一手牌专注', LOCAL_SOURCE)]);
	expect(await focusCalendar.createEvent(event)).toBe('一手牌专注 event');
});

test('only event calendars are listed, which needs no reminders permission', async () => {
	getCalendars.mockResolvedValue([buildCalendar('Home', LOCAL_SOURCE)]);
	await focusCalendar.getSyncedAccountName();
	expect(getCalendars).toHaveBeenCalledWith('event');
});

test('a missing permission rejects without creating a calendar', async () => {
	getCalendars.mockRejectedValue(new Error('Missing permission'));
	await expect(focusCalendar.createEvent(event)).rejects.toThrow('Missing permission');
	expect(createCalendar).not.toHaveBeenCalled();
});

describe('on iOS', () => {
	test('a missing or deleted calendar is created in the local source', async () => {
		getCalendars.mockResolvedValue([buildCalendar('Family', ICLOUD_SOURCE), buildCalendar('Home', LOCAL_SOURCE)]);
		expect(await focusCalendar.createEvent(event)).toBe('Handful Focus event');
		expect(createCalendar).toHaveBeenCalledWith(expect.objectContaining({ entityType: 'event', sourceId: 'local-id' }));
	});

	test('iCloud is the account when there is no local source', async () => {
		getCalendars.mockResolvedValue([buildCalendar('Meetings', WORK_SOURCE), buildCalendar('Family', ICLOUD_SOURCE)]);
		expect(await focusCalendar.getSyncedAccountName()).toBe('iCloud');
	});

	test('the default account is the last resort', async () => {
		getCalendars.mockResolvedValue([buildCalendar('Meetings', WORK_SOURCE)]);
		getDefaultCalendarSync.mockReturnValue({ source: WORK_SOURCE });
		expect(await focusCalendar.getSyncedAccountName()).toBe('Work');
	});

	test('an own calendar that moved to iCloud reports that account', async () => {
		getCalendars.mockResolvedValue([
			buildCalendar('Home', LOCAL_SOURCE),
			buildCalendar('Handful Focus', ICLOUD_SOURCE),
		]);
		expect(await focusCalendar.getSyncedAccountName()).toBe('iCloud');
	});
});

describe('on Android', () => {
	beforeEach(() => {
		jest.replaceProperty(Platform, 'OS', 'android');
		getCalendars.mockResolvedValue([buildCalendar('Handful Focus', { name: 'me', type: 'com.google' })]);
	});

	test('the calendar is created in a local account, even beside a synchronized one of the same title', async () => {
		await focusCalendar.createEvent(event);
		expect(createCalendar).toHaveBeenCalledWith({
			title: 'Handful Focus',
			name: 'focus',
			color: '#ff62a0',
			ownerAccount: 'Handful',
			accessLevel: 'owner',
			source: { name: 'Handful', type: 'local', isLocalAccount: true },
		});
	});

	test('no account is synchronized', async () => {
		expect(await focusCalendar.getSyncedAccountName()).toBeNull();
	});
});
