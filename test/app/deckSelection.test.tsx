import { fireEvent, screen } from '@testing-library/react-native';

import { buildTestCard } from '@/test/support/builders';
import { pressButton, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const cards = [
	buildTestCard('Call', { plannedDate: '2027-01-15', plannedTime: '10:00', tags: ['work'] }),
	buildTestCard('Pay', { plannedDate: '2027-01-16', dueAt: '2027-01-17T18:00', tags: ['work', 'money'] }),
	buildTestCard('Trip', { plannedDate: '2027-03-01' }),
];

function runAccessibilityAction(name, actionName) {
	return fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Renders the Deck with Call and Pay selected. */
async function renderSelection(options = {}) {
	const app = await renderApp({ path: '/deck', rows: { cards }, ...options });
	await runAccessibilityAction('Call', 'select');
	await pressButton('Pay');
	return app;
}

async function readField(app, name) {
	await app.waitUntilIdle();
	return (await app.readRows()).cards.map(card => card[name]);
}

describe('a row’s accessibility action', () => {
	test.each([
		['complete', { status: 'done' }],
		['postpone', { plannedDate: '2027-01-14' }],
	])('%s does what its swipe does', async (actionName, expectedFields) => {
		const app = await renderApp({ path: '/deck', rows: { cards } });
		await runAccessibilityAction('Trip', actionName);
		await app.waitUntilIdle();
		expect(await app.getCard('Trip')).toMatchObject(expectedFields);
	});
});

describe('the selection', () => {
	test('extends to a bucket by its header', async () => {
		await renderSelection();
		await pressControl('checkbox', 'Select Someday');
		expect(screen.getByRole('heading', { name: '3 selected' })).toBeOnTheScreen();
	});

	test('ends with its last card', async () => {
		await renderSelection();
		await pressControl('checkbox', 'Select This week');
		expect(screen.getByRole('heading', { name: 'Deck' })).toBeOnTheScreen();
	});

	test('excludes the cards that a filter hides', async () => {
		const app = await renderSelection();
		await runAccessibilityAction('#money, 1 card', 'exclude');
		await pressButton('Done');
		expect(await readField(app, 'status')).toEqual(['done', 'open', 'open']);
	});

	test('returns after a failed write', async () => {
		const app = await renderSelection();
		app.fakes.databaseFaults.isNextWriteFailing = true;
		await pressButton('Burn');
		await app.waitUntilIdle();
		expect(screen.getByRole('button', { name: 'Pay' })).toBeSelected();
	});
});

describe('an action on the selection', () => {
	test('Plan keeps each card’s time of day', async () => {
		const app = await renderSelection();
		await pressButton('Plan');
		await pressButton('Tomorrow');
		expect(await readField(app, 'plannedTime')).toEqual(['10:00', null, null]);
	});

	test('Plan can clear the dates', async () => {
		const app = await renderSelection();
		await pressButton('Plan');
		await pressButton('No date');
		expect(await readField(app, 'plannedDate')).toEqual([null, null, '2027-03-01']);
	});

	test('the Weekend shortcut shows its date', async () => {
		await renderSelection();
		await pressButton('Plan');
		expect(screen.getByRole('button', { name: 'Weekend' })).toHaveTextContent(/Sat 16/);
	});

	test('Plan warns when a shortcut passes a deadline', async () => {
		await renderSelection();
		await pressButton('Plan');
		expect(screen.getByText('That is after the deadline of 1 card.')).toBeOnTheScreen();
	});

	test('Snooze applies a shortcut in one tap', async () => {
		const app = await renderSelection();
		await pressButton('Snooze');
		await pressButton('Weekend');
		expect(await readField(app, 'snoozeUntil')).toEqual(['2027-01-16', '2027-01-16', null]);
	});

	test('Snooze advances its preselected date at midnight', async () => {
		const app = await renderSelection({ now: '2027-01-13T23:58' });
		await pressButton('Snooze');
		await app.setClock('2027-01-14T00:01');
		await pressButton('Snooze to Fri 15 Jan');
		expect(await readField(app, 'snoozeUntil')).toEqual(['2027-01-15', '2027-01-15', null]);
	});

	test('Add to hand adds every card', async () => {
		const app = await renderSelection();
		await pressButton('More');
		await pressButton('Add to hand');
		await app.waitUntilIdle();
		expect(app.listHandTitles()).toEqual(['Call', 'Pay']);
	});

	test('Add to hand is disabled after closing time', async () => {
		await renderSelection({ now: '2027-01-13T22:30' });
		await pressButton('More');
		expect(screen.getByRole('button', { name: 'Add to hand' })).toBeDisabled();
	});

	test('Priority sets it on every card', async () => {
		const app = await renderSelection();
		await pressButton('More');
		await pressButton('Priority');
		await pressControl('radio', 'High priority');
		expect(await readField(app, 'priority')).toEqual([3, 3, 0]);
	});

	test.each([
		['removes a tag that all cards have', '#work', [[], ['money'], []]],
		['adds a tag that only some cards have', '#money', [['work', 'money'], ['work', 'money'], []]],
	])('Tags %s', async (_, label, expectedTags) => {
		const app = await renderSelection();
		await pressButton('More');
		await pressButton('Tags');
		await pressControl('checkbox', label);
		await pressButton('Apply');
		expect(await readField(app, 'tags')).toEqual(expectedTags);
	});
});
