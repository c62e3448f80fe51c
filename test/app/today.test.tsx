import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildTestCard, buildTestSeries, buildTestSteps } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const ANIMATION_MS = 1000;
const cards = [buildTestCard('First', { priority: 3 }), buildTestCard('Second', { priority: 2 })];

test('the left counter brings another card to the top', async () => {
	const app = await renderApp({ rows: { cards } });
	await pressButton('2 cards left');
	await pressButton('Bring to the top: Second');
	await app.waitUntilIdle();
	expect(app.listHandTitles()).toEqual(['Second', 'First']);
});

test('Snooze hides the card until the chosen date', async () => {
	const app = await renderApp({ rows: { cards } });
	await pressButton('Snooze');
	await pressButton('Next week');
	await app.waitUntilIdle();
	expect(app.state.tables.cards.get('First').snoozeUntil).toBe('2027-01-18');
});

test('snoozing past the deadline shows a note', async () => {
	await renderApp({ rows: { cards: [buildTestCard('First', { dueAt: '2027-01-15T18:00' })] } });
	await pressButton('Snooze');
	expect(screen.getByText('That is after its deadline (Fri 15 Jan, 18:00).')).toBeOnTheScreen();
});

test('a split can apply to the following occurrences', async () => {
	const app = await renderApp({ rows: buildTestSeries('Pack, post', { freq: 'daily', startDate: '2027-01-13' }) });
	await pressButton('Split');
	await pressButton('Add 2 steps');
	await pressButton('This and following');
	await app.setClock('2027-01-14T09:00');
	expect(app.state.tables.steps.get('Pack, post_2027-01-14')).toHaveLength(2);
});

test('an emptied hand mentions the cards that are still set for today', async () => {
	const rows = { cards: [cards[0], buildTestCard('Post', { plannedDate: '2027-01-13' })] };
	const app = await renderApp({ rows, settings: { dealSize: 1 } });
	await pressButton('Done');
	await app.advanceTimers(ANIMATION_MS);
	expect(screen.getByRole('button', { name: '1 today' })).toBeOnTheScreen();
});

test('steps typed for a daily card are kept when midnight passes before the confirmation', async () => {
	const app = await renderApp({ rows: buildTestSeries('Pack, post', { freq: 'daily', startDate: '2027-01-13' }) });
	await pressButton('Split');
	await app.setClock('2027-01-14T00:01');
	await pressButton('Add 2 steps');
	await pressButton('Only this');
	await app.waitUntilIdle();
	expect(app.state.tables.steps.get('Pack, post_2027-01-13')).toHaveLength(2);
});

test('the back of an occurrence states its rule', async () => {
	await renderApp({ rows: buildTestSeries('Bins', { freq: 'weekly', byWeekday: [3], startDate: '2027-01-13' }) });
	await pressButton('Flip the card');
	expect(screen.getByLabelText('Repeats, Every Wednesday')).toBeOnTheScreen();
});

describe('Also today', () => {
	const rows = { cards: [...cards, buildTestCard('Planned', { plannedDate: '2027-01-13' })] };

	test('is hidden at zero', async () => {
		await renderApp({ rows: { cards } });
		expect(screen.queryByRole('button', { name: /also today/ })).toBeNull();
	});

	test('adds a card to the hand', async () => {
		const app = await renderApp({ rows, settings: { dealSize: 1 } });
		await pressButton('1 also today');
		await pressButton('Add to hand: Planned');
		await app.advanceTimers(ANIMATION_MS);
		expect(app.listHandTitles()).toEqual(['First', 'Planned']);
	});

	test('completes a card after closing time', async () => {
		const app = await renderApp({ rows, now: '2027-01-13T22:30' });
		await pressButton('1 also today');
		await userEvent.press(screen.getByRole('checkbox', { name: 'Complete Planned' }));
		await app.advanceTimers(ANIMATION_MS);
		expect(app.state.tables.cards.get('Planned').status).toBe('done');
	});
});

describe('an empty hand', () => {
	test.each([
		[/^The deck is empty/, {}],
		[/planned for later/, { rows: { cards: [buildTestCard('Later', { plannedDate: '2027-02-01' })] } }],
		[/^Closed until morning/, { rows: { cards }, now: '2027-01-13T22:30' }],
	])('disables Deal more and says %s', async (expectedReason, options) => {
		await renderApp(options);
		expect(screen.getByText(expectedReason)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Deal more' })).toBeDisabled();
	});

	test('offers one card anyway once the budget is spent', async () => {
		const app = await renderApp({ rows: { cards }, settings: { budgetMin: 10 } });
		await pressButton('Deal one anyway');
		await app.waitUntilIdle();
		expect(app.listHandTitles()).toEqual(['First']);
	});
});

describe('the front of a card', () => {
	/** Reports a size to the nearest view around `element` that measures itself. */
	function fireLayout(element, height, width = 200) {
		if (!element.props.onLayout) return fireLayout(element.parent, height, width);
		return fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } });
	}

	test('chips stay through the first layout, which has no width', async () => {
		await renderApp({ rows: { cards: [buildTestCard('First', { tags: ['home', 'admin'] })] } });
		await fireLayout(screen.getByText('#home'), 56, 0);
		expect(screen.getByText('#admin')).toBeOnTheScreen();
	});

	test('a chip that wraps is replaced by a count', async () => {
		await renderApp({ rows: { cards: [buildTestCard('First', { tags: ['home', 'admin', 'urgent'] })] } });
		await fireLayout(screen.getByText('#home'), 56);
		expect(screen.queryByText('#urgent')).toBeNull();
		expect(screen.getByText('+1')).toBeOnTheScreen();
	});

	test('taller steps reduce the number shown', async () => {
		await renderApp({ rows: { cards, steps: buildTestSteps('First', ['Pack', 'Label', 'Post']) } });
		expect(screen.getByRole('checkbox', { name: 'Post' })).toBeOnTheScreen();
		await fireLayout(screen.getByRole('checkbox', { name: 'Pack' }), 60);
		expect(screen.queryByRole('checkbox', { name: 'Post' })).toBeNull();
	});
});
