import { screen, within } from '@testing-library/react-native';

import { buildTestCard } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const SUNDAY = '2027-01-17T09:00';
const ANIMATION_MS = 1000;

function buildStaleRows(cardCount) {
	const buildStaleCard = (_, index) =>
		buildTestCard(`Card ${index + 1}`, { lastTouchedAt: new Date(2026, 5, index + 1).toISOString() });
	return { cards: Array.from({ length: cardCount }, buildStaleCard) };
}

async function sendToBox(app, name) {
	await pressButton(name);
	await app.advanceTimers(ANIMATION_MS);
}

describe('the banner', () => {
	test('opens triage on a Sunday', async () => {
		const app = await renderApp({ rows: buildStaleRows(2), now: SUNDAY });
		await pressButton('Sort 2 old cards');
		expect(app.router.getPathname()).toBe('/triage');
	});

	test.each([
		['on a weekday', { rows: buildStaleRows(2) }],
		['when nothing is stale', { now: SUNDAY }],
	])('is absent %s', async (_, options) => {
		await renderApp(options);
		expect(screen.queryByRole('button', { name: /old card/ })).toBeNull();
	});

	test('stays dismissed only for the day', async () => {
		const app = await renderApp({ rows: buildStaleRows(2), now: SUNDAY });
		await pressButton('Not today');
		expect(screen.queryByRole('button', { name: /old card/ })).toBeNull();
		await app.setClock('2027-01-24T09:00');
		expect(screen.getByRole('button', { name: /old card/ })).toBeOnTheScreen();
	});
});

test.each([
	['Schedule', 'Schedule for'],
	['Delegate', 'Who has it?'],
])('the sheet of %s names the card that it is about', async (boxName, sheetTitle) => {
	const app = await renderApp({ path: '/triage', rows: buildStaleRows(2) });
	await sendToBox(app, boxName);
	expect(within(screen.getByLabelText(sheetTitle)).getByText('Card 1')).toBeOnTheScreen();
});

test('opening a picker withdraws the undo of the previous card', async () => {
	const app = await renderApp({ path: '/triage', rows: buildStaleRows(2) });
	await sendToBox(app, 'Burn');
	await sendToBox(app, 'Schedule');
	expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('undo returns the card and the progress', async () => {
	const app = await renderApp({ path: '/triage', rows: buildStaleRows(3) });
	await sendToBox(app, 'Do now');
	await pressButton('Undo');
	expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('after ten cards the summary offers ten more', async () => {
	const app = await renderApp({ path: '/triage', rows: buildStaleRows(21) });
	for (let count = 0; count < 10; count += 1) await sendToBox(app, 'Do now');
	await pressButton('Ten more');
	expect(screen.getByRole('heading', { name: 'Card 11' })).toBeOnTheScreen();
});

test('says so when nothing is stale', async () => {
	await renderApp({ path: '/triage' });
	expect(screen.getByRole('heading', { name: 'Nothing stale' })).toBeOnTheScreen();
});
