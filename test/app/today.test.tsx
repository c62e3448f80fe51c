import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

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

test('a split can apply to all upcoming occurrences', async () => {
	const app = await renderApp({ rows: buildTestSeries('Pack, post', { freq: 'daily', startDate: '2027-01-13' }) });
	await pressButton('Split');
	await pressButton('Add 2 steps');
	await pressButton('All upcoming');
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

test('Later in the Snooze sheet puts the card under the others', async () => {
	const app = await renderApp({ rows: { cards } });
	await pressButton('Snooze');
	await pressButton('Later');
	await app.waitUntilIdle();
	expect(app.listHandTitles()).toEqual(['Second', 'First']);
});

test('Deal for… in the hand sheet deals a card with the chosen tag', async () => {
	const rows = { cards: [...cards, buildTestCard('Weed', { tags: ['garden'] })] };
	const app = await renderApp({ rows, settings: { dealSize: 1 } });
	await pressButton('1 card left');
	await pressButton('Deal for…');
	await pressButton('#garden');
	await app.waitUntilIdle();
	expect(app.listHandTitles()).toEqual(['Weed', 'First']);
});

test('the back of a plain card gives its reason in words', async () => {
	await renderApp({ rows: { cards: [buildTestCard('a'), buildTestCard('b')] }, settings: { dealSize: 1 } });
	await pressButton('Flip the card');
	expect(screen.getByText('Among equals, it had waited longest.')).toBeOnTheScreen();
});

test('no minutes are shown without a budget or an estimate', async () => {
	await renderApp({ rows: { cards } });
	expect(screen.queryByLabelText(/minutes/)).toBeNull();
});

describe('the banner of a timed card', () => {
	const rows = { cards: [...cards, buildTestCard('Sync', { plannedDate: '2027-01-13', plannedTime: '10:00' })] };

	test('brings the card to the top', async () => {
		const app = await renderApp({ rows, settings: { dealSize: 1 } });
		await pressButton('10:00, Sync, in 60 min');
		await app.waitUntilIdle();
		expect(app.listHandTitles()).toEqual(['Sync', 'First']);
	});

	test('finishes the card', async () => {
		const app = await renderApp({ rows });
		await pressButton('Finish Sync');
		await app.waitUntilIdle();
		expect(app.state.tables.cards.get('Sync').status).toBe('done');
	});

	test('opens the editor after closing time', async () => {
		const app = await renderApp({ rows, now: '2027-01-13T22:30' });
		await pressButton('10:00, Sync, 12 h ago');
		expect(app.router.getPathname()).toBe('/card/Sync');
	});
});

describe('Also today', () => {
	const rows = { cards: [...cards, buildTestCard('Planned', { plannedDate: '2027-01-13' })] };

	test('is hidden at zero', async () => {
		await renderApp({ rows: { cards } });
		expect(screen.queryByRole('button', { name: /also today/i })).toBeNull();
	});

	test('adds a card to the hand', async () => {
		const app = await renderApp({ rows, settings: { dealSize: 1 } });
		await pressButton('1 also today');
		await pressButton('Add to hand: Planned');
		await app.advanceTimers(ANIMATION_MS);
		expect(app.listHandTitles()).toEqual(['First', 'Planned']);
	});

	test('turns into the late counter when a deadline passes', async () => {
		const lateRows = {
			cards: [
				buildTestCard('First', { pinnedDate: '2027-01-13' }),
				buildTestCard('Due', { dueAt: '2027-01-13T10:00' }),
			],
		};
		const app = await renderApp({ rows: lateRows, settings: { dealSize: 1 } });
		await app.setClock('2027-01-13T10:01');
		expect(screen.getByRole('button', { name: 'Also today, 1 late' })).toBeOnTheScreen();
	});

	test('shows the cards planned earlier only on request', async () => {
		const missedRows = { cards: [cards[0], buildTestCard('Missed', { plannedDate: '2027-01-05' })] };
		await renderApp({ rows: missedRows, settings: { dealSize: 1 } });
		await pressButton('1 also today');
		expect(screen.queryByText('Missed')).toBeNull();
		await pressButton('Planned earlier · 1');
		expect(screen.getByText('Missed')).toBeOnTheScreen();
	});

	test('moves all of today’s cards to tomorrow', async () => {
		const plannedCards = ['a', 'b'].map(title => buildTestCard(title, { plannedDate: '2027-01-13' }));
		const app = await renderApp({ rows: { cards: [cards[0], ...plannedCards] }, settings: { dealSize: 1 } });
		await pressButton('2 also today');
		await pressButton('All to tomorrow');
		await app.waitUntilIdle();
		expect(['a', 'b'].map(id => app.state.tables.cards.get(id).plannedDate)).toEqual(['2027-01-14', '2027-01-14']);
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
		[/is snoozed/, { rows: { cards: [buildTestCard('Snoozed', { snoozeUntil: '2027-02-01' })] } }],
		[/your first hand comes tomorrow/, { rows: { cards }, now: '2027-01-13T22:30' }],
		[
			/A new hand comes tomorrow/,
			{ rows: { cards: [buildTestCard('Dealt', { lastDealtDate: '2027-01-12' })] }, now: '2027-01-13T22:30' },
		],
	])('disables Deal more and says %s', async (expectedReason, options) => {
		await renderApp(options);
		expect(screen.getByText(expectedReason)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Deal more' })).toBeDisabled();
	});

	test('counts the cards done outside the hand, as Review does', async () => {
		const doneFields = { status: 'done', doneDate: '2027-01-13', doneAt: '2027-01-13T13:00:00.000Z' };
		await renderApp({ rows: { cards: ['a', 'b'].map(title => buildTestCard(title, doneFields)) } });
		expect(await screen.findByText(/^2 cards done/)).toBeOnTheScreen();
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

	test('shows a timed deadline as late once it passes', async () => {
		const app = await renderApp({ rows: { cards: [buildTestCard('First', { dueAt: '2027-01-13T10:00' })] } });
		expect(screen.getByText('Due 10:00')).toBeOnTheScreen();
		await app.setClock('2027-01-13T16:00');
		expect(screen.getByText('Late since 10:00')).toBeOnTheScreen();
	});

	test('shows the time of a deadline after midnight and before the day start', async () => {
		const rows = { cards: [buildTestCard('First', { dueAt: '2027-01-14T02:00' })] };
		await renderApp({ rows, settings: { dayStartTime: '04:00' } });
		expect(screen.getByText('Due 02:00')).toBeOnTheScreen();
	});

	test('shows the planned time', async () => {
		await renderApp({ rows: { cards: [buildTestCard('First', { plannedDate: '2027-01-13', plannedTime: '18:30' })] } });
		expect(screen.getByText('18:30')).toBeOnTheScreen();
	});

	describe('a link in the notes', () => {
		const rows = { cards: [buildTestCard('First', { notes: 'Read https://example.com/a.' })] };

		test('opens in the browser', async () => {
			const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
			await renderApp({ rows });
			await pressButton('example.com');
			expect(openUrl).toHaveBeenCalledWith('https://example.com/a');
		});

		test('that cannot open is reported', async () => {
			jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles the URL.'));
			await renderApp({ rows });
			await pressButton('example.com');
			expect(await screen.findByText('Couldn’t open that link.')).toBeOnTheScreen();
		});
	});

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

test('the next hand shows a deadline that passed earlier today as late', async () => {
	await renderApp({
		now: '2027-01-13T16:00',
		rows: { cards: [buildTestCard('First', { dueAt: '2027-01-13T10:00' })] },
	});
	await pressButton('1 card left');
	await pressButton('Tomorrow’s hand');
	expect(await screen.findByText('Late')).toBeOnTheScreen();
});
