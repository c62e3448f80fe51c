import { act, screen, within } from '@testing-library/react-native';

import { updateCard } from '@/services/cards/updateCard';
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

async function chooseTriageAction(app, name) {
	await pressButton(name);
	await app.advanceTimers(ANIMATION_MS);
}

describe('the banner', () => {
	test('opens triage on a Sunday', async () => {
		const app = await renderApp({ rows: buildStaleRows(2), now: SUNDAY });
		await pressButton('Sunday triage, 2 old cards');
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
		await pressButton('Not today: Sunday triage');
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
	await chooseTriageAction(app, boxName);
	expect(within(screen.getByLabelText(sheetTitle)).getByText('Card 1')).toBeOnTheScreen();
});

test('opening a picker dismisses the undo of the previous card', async () => {
	const app = await renderApp({ path: '/triage', rows: buildStaleRows(2) });
	await chooseTriageAction(app, 'Burn');
	await chooseTriageAction(app, 'Schedule');
	expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('undo returns the card and the progress', async () => {
	const app = await renderApp({ path: '/triage', rows: buildStaleRows(3) });
	await chooseTriageAction(app, 'Do now');
	await pressButton('Undo');
	expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('after ten cards the summary offers ten more', async () => {
	const app = await renderApp({ path: '/triage', rows: buildStaleRows(21) });
	for (let count = 0; count < 10; count += 1) await chooseTriageAction(app, 'Do now');
	await pressButton('Ten more');
	expect(screen.getByRole('heading', { name: 'Card 11' })).toBeOnTheScreen();
});

test('shows the empty state when nothing is stale', async () => {
	await renderApp({ path: '/triage' });
	expect(screen.getByRole('heading', { name: 'Nothing stale' })).toBeOnTheScreen();
});

test.each([
	['Keep', { status: 'open', plannedDate: null, lastTouchedAt: expect.stringMatching(/^2027-01/) }],
	['Done', { status: 'done' }],
])('%s sorts the top card', async (name, expectedFields) => {
	const app = await renderApp({ path: '/triage', rows: buildStaleRows(2) });
	await chooseTriageAction(app, name);
	expect(await app.getCard('Card 1')).toMatchObject(expectedFields);
});

test('an edited card stays on the stack', async () => {
	const app = await renderApp({ path: '/triage', rows: buildStaleRows(2) });
	await act(() => updateCard(app.context, 'Card 1', { title: 'Edited' }));
	expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('a sheet keeps its card when the midnight deal takes that card', async () => {
	const app = await renderApp({ path: '/triage', rows: buildStaleRows(2), now: '2027-01-17T23:58' });
	await chooseTriageAction(app, 'Schedule');
	await app.setClock('2027-01-18T00:01');
	await chooseTriageAction(app, 'Tomorrow');
	expect((await app.getCard('Card 1')).plannedDate).toBe('2027-01-19');
});

test('a deadline that passed earlier today reads as late', async () => {
	const [card] = buildStaleRows(1).cards;
	const rows = { cards: [{ ...card, dueAt: '2027-01-17T08:00' }] };
	await renderApp({ path: '/triage', rows, now: SUNDAY });
	expect(screen.getByText('Late since 08:00')).toBeOnTheScreen();
});

test('delegating past the deadline shows a note', async () => {
	const [card] = buildStaleRows(1).cards;
	const app = await renderApp({ path: '/triage', rows: { cards: [{ ...card, dueAt: '2027-01-15T18:00' }] } });
	await chooseTriageAction(app, 'Delegate');
	expect(screen.getByText('That is after its deadline (Fri 15 Jan, 18:00).')).toBeOnTheScreen();
});

describe('missed plans', () => {
	const cards = [
		buildTestCard('Dealt', { priority: 3 }),
		buildTestCard('Recent', { plannedDate: '2027-01-12' }),
		buildTestCard('Earliest', { plannedDate: '2027-01-04' }),
	];
	const renderMissedPlans = () =>
		renderApp({ path: '/triage?source=missedPlans', rows: { cards }, settings: { dealSize: 1 } });

	test('Keep clears the earliest plan first', async () => {
		const app = await renderMissedPlans();
		await chooseTriageAction(app, 'Keep');
		expect((await app.getCard('Earliest')).plannedDate).toBeNull();
	});

	test('the summary says when none is left', async () => {
		const app = await renderMissedPlans();
		await chooseTriageAction(app, 'Keep');
		await chooseTriageAction(app, 'Do now');
		expect(screen.getByText('No earlier plan is left.')).toBeOnTheScreen();
	});
});
