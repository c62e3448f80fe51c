import { screen } from '@testing-library/react-native';

import { buildTestCard } from '@/test/support/builders';
import { pressButton, pressControl, replaceText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const rows = { cards: [buildTestCard('Report', { tags: ['work'] }), buildTestCard('Laundry', { tags: ['home'] })] };

describe('Tags and people', () => {
	async function openWorkTag() {
		const app = await renderApp({ path: '/labels', rows });
		await pressButton('#work, 1 card');
		return app;
	}

	test('a renamed tag is listed under its new name', async () => {
		const app = await openWorkTag();
		await pressButton('Rename or merge');
		await replaceText('New name', 'office');
		await pressButton('Rename');
		await app.waitUntilIdle();
		expect(await screen.findByRole('button', { name: '#office, 1 card' })).toBeOnTheScreen();
	});

	test('the name of another tag turns the rename into a merge', async () => {
		await openWorkTag();
		await pressButton('Rename or merge');
		await replaceText('New name', 'HOME');
		expect(screen.getByText('#home already exists. The two become one.')).toBeOnTheScreen();
	});

	test.each([
		['Remove', []],
		['Cancel', ['work']],
	])('answering "Remove #work?" with %s leaves %j', async (answer, expectedTags) => {
		const app = await openWorkTag();
		await pressButton('Remove from all cards');
		await pressButton(answer);
		await app.waitUntilIdle();
		expect((await app.getCard('Report')).tags).toEqual(expectedTags);
	});

	test('a tag is not dealt on a day that is switched off', async () => {
		const app = await openWorkTag();
		await pressControl('checkbox', 'Thursday');
		await app.waitUntilIdle();
		await app.setClock('2027-01-14T09:00');
		expect(app.listHandTitles()).toEqual(['Laundry']);
	});
});

describe('the filter', () => {
	test('has no bar while no card has a label', async () => {
		await renderApp({ path: '/deck', rows: { cards: [buildTestCard('Walk')] } });
		expect(screen.queryByRole('button', { name: 'Filter' })).toBeNull();
	});

	test('shows how many cards match', async () => {
		await renderApp({ path: '/deck', rows });
		await pressButton('#work, 1 card');
		expect(screen.getByText('1 of 2')).toBeOnTheScreen();
	});

	test('shows the empty state when it hides every card', async () => {
		const app = await renderApp({ path: '/deck', rows });
		await pressButton('#work, 1 card');
		await pressControl('checkbox', 'Complete Report');
		await app.advanceTimers(1000);
		expect(screen.getByText('The filter hides every card in the deck.')).toBeOnTheScreen();
	});
});
