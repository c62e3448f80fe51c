import { screen } from '@testing-library/react-native';

import * as reminderNoteModule from '@/components/reminders/ReminderNote';
import * as rootStackModule from '@/components/shell/RootStack';
import { buildTestCard } from '@/test/support/builders';
import { pressButton, pressControl, replaceText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

/** Makes a part of the editor throw, and returns once the recovery screen shows. */
async function crashEditor() {
	jest.spyOn(reminderNoteModule, 'ReminderNote').mockImplementation(() => {
		throw new Error('Injected failure: render error');
	});
	await pressControl('radio', 'High priority');
	await screen.findByRole('heading', { name: 'Something went wrong' });
}

beforeEach(() => {
	// React logs each error that a boundary catches.
	jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('the recovery screen leads out of a screen that keeps failing', async () => {
	await renderApp({ path: '/card/Report', rows: { cards: [buildTestCard('Report')] } });
	await crashEditor();
	await pressButton('Go to Today');
	expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('a retry shows the screen again with the text typed before the error', async () => {
	await renderApp({ path: '/card/Report', rows: { cards: [buildTestCard('Report')] } });
	await replaceText('Notes', 'Two pages');
	await crashEditor();
	jest.mocked(reminderNoteModule.ReminderNote).mockRestore();
	await pressButton('Try again');
	expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Two pages');
});

test('a retry after an error outside every screen shows the hand again', async () => {
	jest.spyOn(rootStackModule, 'RootStack').mockImplementation(() => {
		throw new Error('Injected failure: render error');
	});
	await renderApp({ rows: { cards: [buildTestCard('Report')] } });
	await screen.findByRole('heading', { name: 'Something went wrong' });
	jest.mocked(rootStackModule.RootStack).mockRestore();
	await pressButton('Try again');
	expect(await screen.findByRole('heading', { name: 'Report' })).toBeOnTheScreen();
});
