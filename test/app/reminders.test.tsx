import { act, screen, userEvent } from '@testing-library/react-native';

import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { ALERT_PERMISSIONS, buildTestLocation } from '@/test/support/reminders';
import { renderApp } from '@/test/support/renderApp';

function renderWithCard(path, { plannedTime = '10:00', permissions, rows } = {}) {
	return renderApp({
		path,
		rows: { cards: [buildTestCard('Call', { plannedDate: '2027-01-13', plannedTime })], ...rows },
		prepare: fakes => Object.assign(fakes.permissions.statuses, ALERT_PERMISSIONS, permissions),
	});
}

async function tapNotification(app, id) {
	await act(() => app.fakes.notifier.tapNotification(id));
	await app.waitUntilIdle();
}

describe('the editor', () => {
	test('says that a reminder after closing time moves', async () => {
		await renderWithCard('/card/Call', { plannedTime: '22:30' });
		expect(screen.getByText(/22:30 is after closing time.*0?8:00 the next morning/)).toBeOnTheScreen();
	});

	test('has no note for a reminder that arrives on time', async () => {
		await renderWithCard('/card/Call');
		expect(screen.queryByText(/closing time|Notifications are off|an hour late/)).toBeNull();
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

	test('names a place without a label by its coordinates', async () => {
		await renderWithCard('/card/Call', { rows: { locationReminders: [buildTestLocation('Call', { label: '' })] } });
		expect(screen.getByRole('button', { name: 'Place, 31.24, 121.49' })).toBeOnTheScreen();
	});
});

describe('Settings', () => {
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

	test('of a lapsed occurrence opens the current one', async () => {
		const rows = buildTestSeries('Pills', { freq: 'daily', startDate: '2027-01-13' }, { plannedTime: '23:00' });
		const app = await renderWithCard('/settings', { rows });
		await app.setClock('2027-01-14T08:00');
		await tapNotification(app, 'planned:Pills_2027-01-13');
		expect(app.router.getPathname()).toBe('/card/Pills_2027-01-14');
	});
});
