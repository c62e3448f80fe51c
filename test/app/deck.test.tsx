import { act, screen, userEvent } from '@testing-library/react-native';

import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { doubleTap, pressControl, replaceText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const ROW_ACTION_WAIT_MS = 400;
const BURNED_CARD = buildTestCard('Ukulele', { status: 'burned', burnedAt: '2027-01-11T12:00:00.000Z' });

async function pressControlAndWait(app, role, name) {
	await pressControl(role, name);
	await app.advanceTimers(ROW_ACTION_WAIT_MS);
}

describe('Deck', () => {
	test('a new card shows behind the open quick add sheet', async () => {
		const app = await renderApp({ path: '/deck', rows: { cards: [buildTestCard('Old')] } });
		await pressControlAndWait(app, 'button', 'Add a card');
		await replaceText('New card', 'Buy stamps');
		await pressControlAndWait(app, 'button', 'Add to deck');
		expect(screen.getByText('2 cards', { includeHiddenElements: true })).toBeOnTheScreen();
	});

	test('a card added on another tab shows on the return', async () => {
		const app = await renderApp({ path: '/deck' });
		await pressControlAndWait(app, 'tab', 'Review');
		await act(() => app.addCard({ title: 'Buy stamps' }));
		await pressControlAndWait(app, 'tab', 'Deck');
		expect(screen.getByRole('button', { name: 'Buy stamps' })).toBeOnTheScreen();
	});

	test('each bucket counts its cards, without snoozed and burned ones', async () => {
		const cards = [
			buildTestCard('Tomorrow', { plannedDate: '2027-01-14' }),
			buildTestCard('Due in March', { dueAt: '2027-03-01T10:00', plannedDate: '2027-02-01' }),
			buildTestCard('Asleep', { snoozeUntil: '2027-02-01' }),
			BURNED_CARD,
		];
		await renderApp({ path: '/deck', rows: { cards } });
		for (const name of ['Today, 0 cards', 'This week, 1 card', 'Someday, 1 card', 'No date, 0 cards']) {
			expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
		}
	});

	test('This week names each day', async () => {
		await renderApp({ path: '/deck', rows: { cards: [buildTestCard('Pay', { plannedDate: '2027-01-15' })] } });
		expect(screen.getByRole('heading', { name: 'Friday 15' })).toBeOnTheScreen();
	});

	test('the empty state is not shown while its only card is snoozed', async () => {
		await renderApp({ path: '/deck', rows: { cards: [buildTestCard('Asleep', { snoozeUntil: '2027-02-01' })] } });
		expect(screen.getByText('1 card is snoozed, and returns by itself.')).toBeOnTheScreen();
	});

	test('a series shows its next occurrence with the rule', async () => {
		await renderApp({ path: '/deck', rows: buildTestSeries('Bins', { freq: 'weekly', startDate: '2027-01-15' }) });
		expect(await screen.findByRole('button', { name: 'Bins' })).toHaveAccessibilityValue({ text: /Every Friday/ });
	});

	test('a double tap on a checkbox completes the card once', async () => {
		const app = await renderApp({ path: '/deck', rows: { cards: [buildTestCard('Call'), buildTestCard('Pay')] } });
		await doubleTap(await screen.findByRole('checkbox', { name: 'Complete Call' }));
		await app.advanceTimers(ROW_ACTION_WAIT_MS);
		expect((await app.readRows()).cards.map(card => card.status)).toEqual(['done', 'open']);
	});

	test('a failed write leaves the row unchecked', async () => {
		const app = await renderApp({ path: '/deck', rows: { cards: [buildTestCard('Call')] } });
		app.fakes.databaseFaults.isNextWriteFailing = true;
		await pressControlAndWait(app, 'checkbox', 'Complete Call');
		expect(screen.getByRole('checkbox', { name: 'Complete Call' })).not.toBeChecked();
	});
});

describe('Snoozed', () => {
	test('unsnoozing a card ends its snooze', async () => {
		const cards = [buildTestCard('Napkins', { snoozeUntil: '2027-02-01' })];
		const app = await renderApp({ path: '/snoozed', rows: { cards } });
		await pressControlAndWait(app, 'button', 'Wake Napkins');
		expect((await app.getCard('Napkins')).snoozeUntil).toBeNull();
	});
});

describe('Waiting', () => {
	const cards = [buildTestCard('Roof', { delegatedTo: 'Sam', snoozeUntil: '2027-01-20' })];

	test.each([
		['2027-01-19T09:00', 'Follow up Wed 20 Jan'],
		['2027-01-20T09:00', 'Time to follow up'],
	])('at %s a card says "%s"', async (now, expectedText) => {
		await renderApp({ path: '/waiting', rows: { cards }, now });
		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	test('the follow-up date can be changed', async () => {
		const app = await renderApp({ path: '/waiting', rows: { cards } });
		await pressControlAndWait(app, 'button', 'Change the follow-up of Roof');
		await pressControlAndWait(app, 'button', 'Follow up, Wed 20 Jan');
		await pressControlAndWait(app, 'button', 'Weekend');
		await pressControlAndWait(app, 'button', 'Hand it over');
		expect(await app.getCard('Roof')).toMatchObject({ delegatedTo: 'Sam', snoozeUntil: '2027-01-16' });
	});
});

describe('Ash heap', () => {
	test('a card shows its remaining days', async () => {
		await renderApp({ path: '/deleted', rows: { cards: [BURNED_CARD] } });
		expect(await screen.findByLabelText('88 days left')).toBeOnTheScreen();
	});

	test.each([
		['Delete', 0],
		['Cancel', 1],
	])('answering "Delete forever?" with %s leaves %i cards', async (answer, expectedCount) => {
		const app = await renderApp({ path: '/deleted', rows: { cards: [BURNED_CARD] } });
		await pressControlAndWait(app, 'button', 'Delete Ukulele forever');
		await pressControlAndWait(app, 'button', answer);
		expect((await app.readRows()).cards).toHaveLength(expectedCount);
	});
});

describe('Search', () => {
	const cards = [
		buildTestCard('Catalogue', { notes: 'Lin needs comments', tags: ['design'] }),
		buildTestCard('Buy linen', { snoozeUntil: '2027-02-01' }),
		buildTestCard('Email Lin', { status: 'done', doneDate: '2027-01-06', doneAt: '2027-01-06T12:00:00.000Z' }),
		{ ...BURNED_CARD, title: 'Violin' },
	];

	async function renderSearch(query) {
		const app = await renderApp({ path: '/search', rows: { cards } });
		await userEvent.paste(screen.getByLabelText('Search cards'), query);
		await app.waitUntilIdle();
		return app;
	}

	test('it finds open, snoozed and done cards, and no burned ones', async () => {
		await renderSearch('lin');
		const labels = screen.getAllByRole('checkbox').map(checkbox => checkbox.props.accessibilityLabel);
		expect(labels).toEqual(['Complete Buy linen', 'Complete Catalogue', 'Reopen Email Lin']);
	});

	test('a match in the notes is shown as an excerpt', async () => {
		await renderSearch('comments');
		expect(screen.getByText('Lin needs comments')).toBeOnTheScreen();
	});

	test('a tag chip completes the word being typed', async () => {
		const app = await renderSearch('des');
		await pressControlAndWait(app, 'button', '#design · 1');
		expect(screen.getByLabelText('Search cards')).toHaveDisplayValue(/^#design/);
	});

	test('a query without results shows the empty state', async () => {
		await renderSearch('zebra');
		expect(screen.getByText('No match')).toBeOnTheScreen();
	});
});
