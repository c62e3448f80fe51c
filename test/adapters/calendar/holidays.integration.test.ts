import { getCalendars } from 'expo-calendar';
import { Platform } from 'react-native';

import { createCalendarStore } from '@/adapters/calendar/createCalendarStore';
import { WORKDAYS } from '@/config/weekdays';
import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { loadHolidays } from '@/services/calendar/holidays';
import { buildTestSeries } from '@/test/support/builders';
import { createTestAdapters, TestApp } from '@/test/support/startTestApp';

jest.mock('expo-calendar', () => ({ EntityTypes: { EVENT: 'event' }, getCalendars: jest.fn() }));

const WEEK = { start: '2027-01-31', end: '2027-02-06' };

// Sunday 31 January is a workday, and Friday 5 February a rest day. The tests run in America/New_York.
const EVENTS_BY_PLATFORM = {
	ios: [
		{ title: '春节（班）', startDate: '2027-01-31T05:00:00.000Z', endDate: '2027-02-01T04:59:59.000Z' },
		{ title: '春节（休）', startDate: '2027-02-05T05:00:00.000Z', endDate: '2027-02-13T04:59:59.000Z' },
	],
	android: [
		{ title: '春节（班）', startDate: '2027-01-31T00:00:00.000Z', endDate: '2027-02-01T00:00:00.000Z' },
		{ title: '春节（休）', startDate: '2027-02-05T00:00:00.000Z', endDate: '2027-02-13T00:00:00.000Z' },
	],
};

/** As in the library, only Android has `isVisible`, and a hidden calendar lists no events. */
function buildCalendar(id, fields = {}) {
	const events = EVENTS_BY_PLATFORM[Platform.OS].map(event => ({ ...event, allDay: true }));
	const listEvents = async () => (fields.isVisible === false ? [] : events);
	return { id, title: '中国大陆节假日', source: { name: 'Subscribed' }, listEvents, ...fields };
}

async function startAppWithCalendars(calendars) {
	getCalendars.mockResolvedValue(calendars);
	const pattern = { freq: 'weekly', byWeekday: WORKDAYS, startDate: '2027-01-14', usesHolidayCalendar: true };
	const fakes = await createTestAdapters({ rows: buildTestSeries('Clock in', pattern) });
	fakes.permissions.statuses.calendar = 'granted';
	return new TestApp({ ...fakes, calendarStore: createCalendarStore() }).launch();
}

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'])('on %s a series on workdays follows the system calendar', async platform => {
	jest.replaceProperty(Platform, 'OS', platform);
	const app = await startAppWithCalendars([buildCalendar('holidays')]);
	const cards = app.select((tables, today) => listCardsInRange(tables, today, WEEK.start, WEEK.end));
	expect(cards.map(card => card.plannedDate.slice(5))).toEqual(['01-31', '02-01', '02-02', '02-03', '02-04']);
});

describe('on Android', () => {
	beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

	test('a hidden holiday calendar is reported', async () => {
		const { context } = await startAppWithCalendars([buildCalendar('hidden', { isVisible: false })]);
		expect((await loadHolidays(context, WEEK)).status).toBe('hidden');
	});

	test('a visible holiday calendar is preferred to a hidden one', async () => {
		const calendars = [buildCalendar('hidden', { isVisible: false }), buildCalendar('visible', { isVisible: true })];
		const { context } = await startAppWithCalendars(calendars);
		expect(await loadHolidays(context, WEEK)).toMatchObject({ status: 'ready', calendar: { id: 'visible' } });
	});
});
