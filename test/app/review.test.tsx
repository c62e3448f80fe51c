import { screen, userEvent } from '@testing-library/react-native';

import { completeCard } from '@/services/cards/completeCard';
import { buildDoneCard, buildSession } from '@/test/support/backupBuilders';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const rows = {
	cards: [
		buildDoneCard('Book the dentist', '2027-01-13'),
		buildDoneCard('Send the invoice', '2027-01-12'),
		buildDoneCard('Wrap the presents', '2026-12-20'),
	],
	focusSessions: [
		buildSession('today', { localDate: '2027-01-13' }),
		buildSession('past', { localDate: '2026-12-20' }),
	],
};

test('without history it shows the empty state', async () => {
	await renderApp({ path: '/review' });
	expect(await screen.findByRole('heading', { name: 'No history yet' })).toBeOnTheScreen();
});

test('it shows the figures of today and of the year', async () => {
	await renderApp({ path: '/review', rows });
	for (const label of [
		'Done today, 1',
		'Focus minutes, 25',
		'Longest streak, 2',
		'Current streak, 2',
		'Cards done, 2',
	]) {
		expect(await screen.findByLabelText(label)).toBeOnTheScreen();
	}
});

test('a completion appears without a reload', async () => {
	const app = await renderApp({ path: '/review', rows });
	void app.addCard({ title: 'Call the bank' }).then(cardId => completeCard(app.context, cardId));
	expect(await screen.findByRole('button', { name: /^Call the bank, done at/ })).toBeOnTheScreen();
});

test('a card shows the time of the zone in which it was finished', async () => {
	const card = { ...buildDoneCard('Pack', '2027-01-13'), doneAt: '2027-01-13T04:50:00.000Z', doneUtcOffsetMin: 480 };
	await renderApp({ path: '/review', rows: { cards: [card] } });
	expect(await screen.findByRole('button', { name: 'Pack, done at 12:50' })).toBeOnTheScreen();
});

test('the day rolls over when it starts, not at midnight', async () => {
	const app = await renderApp({ path: '/review', rows, settings: { dayStartTime: '04:00' } });
	await app.setClock('2027-01-14T03:59');
	expect(await screen.findByLabelText('Done today, 1')).toBeOnTheScreen();
});

test('a finished card can be reopened', async () => {
	await renderApp({ path: '/review', rows });
	await userEvent.press(await screen.findByRole('checkbox', { name: 'Reopen Book the dentist' }));
	expect(await screen.findByLabelText('Done today, 0')).toBeOnTheScreen();
});

test('a finished card opens in the editor', async () => {
	const app = await renderApp({ path: '/review', rows });
	await pressButton(/^Book the dentist, done at/);
	expect(decodeURIComponent(app.router.getPathname())).toBe('/card/Book the dentist');
});

test('the day rolls over at midnight', async () => {
	const app = await renderApp({ path: '/review', rows });
	await app.setClock('2027-01-14T00:01');
	expect(await screen.findByLabelText('Done today, 0')).toBeOnTheScreen();
});

test('a month reads as a sentence for screen readers', async () => {
	await renderApp({ path: '/review', rows });
	const name = 'January 2027: 2 cards done on 2 days, 25 min of focus';
	expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('paging stops at the first year of history', async () => {
	await renderApp({ path: '/review', rows });
	await pressButton('Previous year');
	expect(await screen.findByRole('heading', { name: '2026' })).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
});

test('paging stops at the current year', async () => {
	await renderApp({ path: '/review', rows });
	expect(await screen.findByRole('button', { name: 'Next year' })).toBeDisabled();
});

test('an earlier month opens on its last active day', async () => {
	await renderApp({ path: '/review', rows });
	await pressButton('Previous year');
	await pressButton(/^December 2026/);
	expect(await screen.findByRole('button', { name: /^Sunday 20 December 2026/ })).toBeSelected();
});

test('a day of the month shows its cards', async () => {
	await renderApp({ path: '/history', rows });
	await pressButton(/^Tuesday 12 January/);
	expect(await screen.findByRole('button', { name: /^Send the invoice, done at/ })).toBeOnTheScreen();
});

test('a link with an invalid date opens today', async () => {
	await renderApp({ path: '/history?date=2027-02-30', rows });
	expect(await screen.findByRole('button', { name: /^Wednesday 13 January/ })).toBeSelected();
});

test('a failed read offers a retry', async () => {
	const app = await renderApp({ path: '/review', rows });
	jest.spyOn(app.context.database, 'query').mockRejectedValueOnce(new Error('disk I/O error'));
	await pressButton('Previous year');
	await pressButton('Try again');
	expect(await screen.findByRole('heading', { name: '2026' })).toBeOnTheScreen();
});
