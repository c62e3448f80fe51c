import { fireEvent, screen } from 'expo-router/testing-library';

import { HOLIDAY_CALENDAR, PERSONAL_CALENDAR } from '@/test/fakes/calendar/FakeCalendarStore';
import { buildTestSeries } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

/** The week of 1 February 2027 has rest days from Friday on. */
function renderWithHolidays({ path = '/calendar', now = '2027-02-01T09:00', permission = 'granted', prepare } = {}) {
	return renderApp({
		path,
		now,
		settings: { holidaysOn: true },
		prepare: fakes => {
			fakes.permissions.statuses.calendar = permission;
			prepare?.(fakes.calendarStore);
		},
	});
}

describe('on the calendar', () => {
	test('by default no calendar is read and no permission is requested', async () => {
		const { fakes } = await renderApp({ path: '/calendar' });
		expect([...fakes.calendarStore.readCalendarIds, ...fakes.permissions.promptedNames]).toEqual([]);
	});

	test('rest days are marked', async () => {
		await renderWithHolidays();
		expect(await screen.findAllByRole('button', { name: /春节, rest day$/ })).toHaveLength(3);
	});

	test('a make-up workday is marked', async () => {
		await renderWithHolidays({ now: '2027-02-15T09:00' });
		expect(await screen.findByRole('button', { name: /^Saturday.*春节, make-up workday$/ })).toBeOnTheScreen();
	});

	test('only the holiday calendar is read', async () => {
		const { fakes } = await renderWithHolidays();
		expect([...fakes.calendarStore.readCalendarIds]).toEqual([HOLIDAY_CALENDAR.id]);
	});

	test('denied access is explained', async () => {
		await renderWithHolidays({ permission: 'denied' });
		expect(screen.getByText('Holidays need calendar access.')).toBeOnTheScreen();
	});

	test('a missing holiday calendar is explained', async () => {
		await renderWithHolidays({ prepare: store => store.setCalendars([PERSONAL_CALENDAR]) });
		expect(await screen.findByText('No holiday calendar on this phone.')).toBeOnTheScreen();
	});

	test('a hidden holiday calendar is explained', async () => {
		await renderWithHolidays({ prepare: store => store.setCalendars([{ ...HOLIDAY_CALENDAR, isHidden: true }]) });
		expect(await screen.findByText('The holiday calendar is hidden on this phone.')).toBeOnTheScreen();
	});

	test('a call that throws shows a toast and leaves the calendar working', async () => {
		await renderWithHolidays({ prepare: store => store.setFailing(true) });
		expect(await screen.findByText('Couldn’t read holidays')).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: /^Friday.*0 cards$/ })).toBeOnTheScreen();
	});
});

describe('in Settings', () => {
	test('turning holidays on asks for access and names the calendar', async () => {
		const app = await renderApp({ path: '/settings' });
		await fireEvent.press(screen.getByRole('switch', { name: 'China’s public holidays' }));
		expect(await screen.findByRole('button', { name: 'Holiday calendar, 中国大陆节假日' })).toBeOnTheScreen();
		expect(app.fakes.permissions.promptedNames).toEqual(['calendar']);
	});

	test('another calendar can be chosen', async () => {
		await renderWithHolidays({ path: '/settings' });
		await fireEvent.press(await screen.findByRole('button', { name: /^Holiday calendar/ }));
		await fireEvent.press(screen.getByRole('radio', { name: 'Personal' }));
		expect(await screen.findByRole('button', { name: 'Holiday calendar, Personal' })).toBeOnTheScreen();
	});

	test('a hidden calendar cannot be chosen', async () => {
		const calendars = [{ ...PERSONAL_CALENDAR, isHidden: true }, HOLIDAY_CALENDAR];
		await renderWithHolidays({ path: '/settings', prepare: store => store.setCalendars(calendars) });
		await fireEvent.press(await screen.findByRole('button', { name: /^Holiday calendar/ }));
		expect(screen.getByRole('radio', { name: 'Personal' })).toBeDisabled();
	});

	test('Try again recovers from a failure', async () => {
		const app = await renderWithHolidays({ path: '/settings', prepare: store => store.setFailing(true) });
		app.fakes.calendarStore.setFailing(false);
		await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
		expect(await screen.findByRole('button', { name: 'Holiday calendar, 中国大陆节假日' })).toBeOnTheScreen();
	});
});

describe('in the repeat builder', () => {
	async function turnOnWorkdays(prepare) {
		const rows = buildTestSeries('Work', { freq: 'weekly', startDate: '2027-01-14' });
		await renderApp({ path: '/card/Work_2027-01-14', rows, prepare });
		await pressButton(/^Repeat/);
		await fireEvent.press(await screen.findByRole('switch', { name: /workdays/ }));
	}

	test('the note says how far the days are known', async () => {
		await turnOnWorkdays();
		expect(await screen.findByText(/known up to 7 Oct/)).toBeOnTheScreen();
	});

	test('without a holiday calendar the note says that the rule is Monday to Friday', async () => {
		await turnOnWorkdays(fakes => fakes.calendarStore.setCalendars([]));
		expect(await screen.findByText(/^No holiday calendar.*Monday to Friday/)).toBeOnTheScreen();
	});
});
