import { screen } from '@testing-library/react-native';

import { DEFAULT_DAILY_HAND_TIME } from '@/config/reminders';
import { buildTestCard } from '@/test/support/builders';
import { pressButton, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

async function renderLastStep(options = {}) {
	const app = await renderApp({ isOnboarded: false, ...options });
	for (const name of ['Skip', 'Next', 'Next']) await pressButton(name);
	return app;
}

test('a practice card flips', async () => {
	await renderApp({ isOnboarded: false });
	await pressButton('Flip the card');
	expect(await screen.findByText('This is the back')).toBeOnTheScreen();
});

test('the practice stores nothing', async () => {
	const app = await renderApp({ isOnboarded: false });
	const rows = await app.readRows();
	await pressButton('Done');
	await screen.findByRole('heading', { name: 'Not today? Swipe left' });
	await pressButton('Tomorrow');
	await screen.findByLabelText('Cards a day');
	expect(await app.readRows()).toEqual(rows);
});

test('saves the deal size and the closing time', async () => {
	const app = await renderApp({ isOnboarded: false });
	await pressButton('Skip');
	await pressControl('radio', '5');
	await pressButton('Next');
	await pressControl('radio', '21:30');
	await pressButton('Next');
	await pressButton('Start');
	await screen.findByRole('tab', { name: 'Today' });
	expect(app.state.tables.settings).toMatchObject({ dealSize: 5, closingTime: '21:30' });
});

test('Back keeps the earlier choice', async () => {
	await renderApp({ isOnboarded: false });
	await pressButton('Skip');
	await pressControl('radio', '5');
	await pressButton('Next');
	await pressButton('Back');
	expect(screen.getByRole('radio', { name: '5' })).toBeChecked();
});

test('the daily notification is off until it is chosen', async () => {
	const app = await renderLastStep();
	await pressButton('Start');
	await screen.findByRole('tab', { name: 'Today' });
	expect(app.state.tables.settings.dailyHandNotificationTime).toBeNull();
});

test('turns the daily notification on', async () => {
	const app = await renderLastStep();
	await pressControl('switch', 'Morning hand');
	await app.waitUntilIdle();
	expect(app.state.tables.settings.dailyHandNotificationTime).toBe(DEFAULT_DAILY_HAND_TIME);
});

test('can end on the Import screen', async () => {
	await renderLastStep();
	await pressButton('Import my tasks');
	expect(await screen.findByRole('heading', { name: 'Import' })).toBeOnTheScreen();
});

test('ends on the link that launched the app', async () => {
	await renderLastStep({ path: '/card/Report', rows: { cards: [buildTestCard('Report')] } });
	await pressButton('Start');
	expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Report');
});

test('stays open when its write fails', async () => {
	const app = await renderApp({ isOnboarded: false });
	await pressButton('Skip');
	await pressControl('radio', '5');
	await pressButton('Next');
	await pressButton('Next');
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await pressButton('Start');
	await screen.findByText(/Couldn’t save/);
	expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
