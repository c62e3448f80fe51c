import { screen } from '@testing-library/react-native';

import { adjustWheel, pressButton, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

test('the deal size is saved', async () => {
	const app = await renderApp({ path: '/settings' });
	await pressControl('radio', '5');
	await app.waitUntilIdle();
	expect(app.state.tables.settings.dealSize).toBe(5);
});

test('the minute budget is set on its wheel', async () => {
	await renderApp({ path: '/settings' });
	await pressButton('Minute budget, Off');
	await adjustWheel('Minute budget', 'decrement');
	await pressButton('Set');
	expect(await screen.findByRole('button', { name: 'Minute budget, 75 min' })).toBeOnTheScreen();
});

test('the minute budget can be switched off', async () => {
	const app = await renderApp({ path: '/settings', settings: { budgetMin: 60 } });
	await pressButton('Minute budget, 60 min');
	await pressButton('Off');
	await app.waitUntilIdle();
	expect(app.state.tables.settings.budgetMin).toBeNull();
});

test('the closing time wheel stops at its last value', async () => {
	const app = await renderApp({ path: '/settings', settings: { closingTime: '23:45' } });
	await pressButton('Closing time, 23:45');
	await adjustWheel('Closing time', 'increment');
	await adjustWheel('Closing time', 'increment');
	await pressButton('Set');
	await app.waitUntilIdle();
	expect(app.state.tables.settings.closingTime).toBe('24:00');
});

test('a switch whose write fails returns to its value and shows a toast', async () => {
	const app = await renderApp({ path: '/settings' });
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await pressControl('switch', 'Fade long-overdue cards');
	expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
	expect(screen.getByRole('switch', { name: 'Fade long-overdue cards' })).toBeChecked();
});

test('choosing Chinese translates the open screen', async () => {
	await renderApp({ path: '/settings' });
	await pressButton('Language, Same as phone');
	await pressControl('radio', '简体中文');
	expect(await screen.findByRole('heading', { name: '设置' })).toBeOnTheScreen();
});
