import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { adjustWheel, pressButton, pressControl } from '@/test/support/interactions';
import { ALERT_PERMISSIONS, buildTestLocation, listPendingTimes } from '@/test/support/reminders';
import { renderApp } from '@/test/support/renderApp';

function renderWithCard(path, { plannedTime = '10:00', plannedDate = '2027-01-13', fields, permissions, rows } = {}) {
	return renderApp({
		path,
		rows: { cards: [buildTestCard('Call', { plannedDate, plannedTime, ...fields })], ...rows },
		prepare: fakes => Object.assign(fakes.permissions.statuses, ALERT_PERMISSIONS, permissions),
	});
}

async function tapNotification(app, id) {
	await act(() => app.fakes.notifier.tapNotification(id));
	await app.waitUntilIdle();
}

describe('the editor', () => {
	test('shows the fire times of a card planned after closing time', async () => {
		await renderWithCard('/card/Call', { plannedTime: '22:30' });
		expect(screen.getByText('Today, 21:45\nTomorrow, 08:00')).toBeOnTheScreen();
	});

	test.each([
		['21:00', 'Otherwise you hear at 21:45, before you close.'],
		['21:50', 'Otherwise you hear at 08:00 the next morning.'],
	])('at %s says of a 22:30 card "%s"', async (time, note) => {
		const app = await renderWithCard('/card/Call', { plannedTime: '22:30' });
		await app.setClock(`2027-01-13T${time}`);
		expect(screen.getByText(note)).toBeOnTheScreen();
	});

	test('Ring after closing schedules the reminder at its own time', async () => {
		const app = await renderWithCard('/card/Call', { plannedTime: '22:30' });
		await pressControl('switch', 'Ring after closing');
		await app.waitUntilIdle();
		expect(listPendingTimes(app.fakes)).toEqual(['2027-01-13T22:30']);
	});

	test('has no note for a reminder that arrives on time', async () => {
		await renderWithCard('/card/Call');
		expect(screen.queryByText(/after closing|Notifications are off|an hour late/)).toBeNull();
	});

	test('says that notifications are off', async () => {
		await renderWithCard('/card/Call', { permissions: { notifications: 'denied' } });
		expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
	});

	test('does not mention notifications on a card without a reminder', async () => {
		await renderWithCard('/card/Call', { plannedTime: null, permissions: { notifications: 'denied' } });
		expect(screen.queryByText(/Notifications are off/)).toBeNull();
	});

	test('links to the exact-alarm setting', async () => {
		const app = await renderWithCard('/card/Call', { permissions: { exactAlarms: 'denied' } });
		await userEvent.press(screen.getByRole('button', { name: /an hour late/ }));
		expect(app.fakes.permissions.openedSettings).toEqual(['exactAlarms']);
	});

	test('names a location without a label by its coordinates', async () => {
		await renderWithCard('/card/Call', { rows: { locationReminders: [buildTestLocation('Call', { label: '' })] } });
		expect(screen.getByRole('button', { name: 'Place, 31.24, 121.49' })).toBeOnTheScreen();
	});
});

describe('the Remind sheet', () => {
	async function openSheet(fields) {
		const app = await renderWithCard('/card/Call', { plannedDate: '2027-01-25', fields });
		await pressButton(/^Remind, /);
		return app;
	}

	async function confirmSheet(app) {
		await pressButton('Set');
		await app.waitUntilIdle();
		return listPendingTimes(app.fakes);
	}

	test('shows the time of a choice before it is set', async () => {
		await openSheet();
		await pressControl('checkbox', '1 day before');
		expect(screen.getByText('Sun 24 Jan, 10:00')).toBeOnTheScreen();
	});

	test('schedules the chosen reminders in place of the default', async () => {
		const app = await openSheet();
		await pressControl('checkbox', '1 week before');
		await pressControl('checkbox', '10 min before');
		expect(await confirmSheet(app)).toEqual(['2027-01-18T10:00', '2027-01-25T09:50']);
	});

	test('takes any other offset from its wheels', async () => {
		const app = await openSheet();
		await pressButton('Other…');
		await adjustWheel('Unit', 'increment');
		await pressButton('Add');
		expect(await confirmSheet(app)).toEqual(['2027-01-23T10:00']);
	});

	test('None cancels the reminder', async () => {
		const app = await openSheet();
		await pressControl('radio', 'None');
		expect(await confirmSheet(app)).toEqual([]);
	});

	test('Default restores the reminder', async () => {
		const app = await openSheet({ reminderOffsets: [] });
		await pressControl('radio', 'Default');
		expect(await confirmSheet(app)).toEqual(['2027-01-25T10:00']);
	});

	test('Keep reminding adds three repeats', async () => {
		const app = await openSheet();
		await pressControl('switch', 'Keep reminding');
		expect(await confirmSheet(app)).toHaveLength(4);
	});

	test('offers no fourth reminder', async () => {
		await openSheet({ reminderOffsets: [60, 10, 0] });
		expect(screen.getByRole('checkbox', { name: '1 day before' })).toBeDisabled();
	});

	test('says that a card without dates has no reminder', async () => {
		await openSheet({ plannedDate: null, plannedTime: null });
		expect(screen.getByText(/Give this card a plan or a deadline/)).toBeOnTheScreen();
	});
});

describe('Settings', () => {
	test('turns the daily notification on at 08:00', async () => {
		const app = await renderWithCard('/settings');
		await pressControl('switch', 'Morning hand');
		await app.waitUntilIdle();
		expect(app.fakes.notifier.dailyNotification).toMatchObject({ time: '08:00' });
	});

	test('changes the time of the daily notification', async () => {
		const app = await renderWithCard('/settings');
		await pressControl('switch', 'Morning hand');
		await pressButton('Nudge me at, 08:00');
		await adjustWheel('Hour', 'decrement');
		await pressButton('Set');
		await app.waitUntilIdle();
		expect(app.fakes.notifier.dailyNotification).toMatchObject({ time: '07:00' });
	});

	test('shows the next reminder', async () => {
		await renderWithCard('/settings');
		expect(screen.getByText('Today, 10:00')).toBeOnTheScreen();
	});

	test('turns notifications on', async () => {
		const app = await renderWithCard('/settings', { permissions: { notifications: 'undetermined' } });
		await userEvent.press(screen.getByRole('button', { name: 'Notifications, Off' }));
		await app.waitUntilIdle();
		expect(screen.getByRole('button', { name: 'Notifications, On' })).toBeOnTheScreen();
	});

	test('explains a permission that was revoked while the app was in the background', async () => {
		const app = await renderWithCard('/settings');
		app.fakes.permissions.statuses.notifications = 'denied';
		await app.setForeground(true);
		expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
	});
});

describe('a tapped notification', () => {
	test('opens its card', async () => {
		const app = await renderWithCard('/settings');
		await app.setClock('2027-01-13T10:00');
		await tapNotification(app, 'planned:Call');
		expect(app.router.getPathname()).toBe('/card/Call');
	});

	test('of several cards returns to Today', async () => {
		const cards = ['Call', 'Post'].map(title =>
			buildTestCard(title, { plannedDate: '2027-01-13', plannedTime: '23:00' }),
		);
		const app = await renderWithCard('/', { rows: { cards } });
		await pressButton('Settings');
		await app.setClock('2027-01-13T21:45');
		await tapNotification(app, 'summary:2027-01-13');
		expect([app.router.getPathname(), router.canDismiss()]).toEqual(['/', false]);
	});

	test('of a lapsed occurrence opens the current one', async () => {
		const rows = buildTestSeries('Pills', { freq: 'daily', startDate: '2027-01-13' }, { plannedTime: '23:00' });
		const app = await renderWithCard('/settings', { rows });
		await app.setClock('2027-01-14T08:00');
		await tapNotification(app, 'planned:Pills_2027-01-13');
		expect(app.router.getPathname()).toBe('/card/Pills_2027-01-14');
	});
});
