import { screen } from '@testing-library/react-native';

import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { pressButton, pressControl, replaceText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const OCCURRENCE_ID = 'Run_2027-01-21';
const NEXT_OCCURRENCE_ID = 'Run_2027-01-22';

function renderOccurrence() {
	const rows = buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-20' });
	return renderApp({ path: `/card/${OCCURRENCE_ID}`, rows });
}

test('the scope is asked once per visit', async () => {
	const app = await renderOccurrence();
	await pressControl('radio', 'High priority');
	await pressButton('All upcoming');
	await pressControl('radio', 'Low priority');
	await app.waitUntilIdle();
	expect((await app.getCard(NEXT_OCCURRENCE_ID)).priority).toBe(1);
});

test('typing is not interrupted by the scope question', async () => {
	const app = await renderOccurrence();
	await replaceText('Title', 'Swim');
	await app.advanceTimers(5000);
	expect(screen.queryByRole('button', { name: 'Only this' })).not.toBeOnTheScreen();
});

test('leaving asks for the scope of typed text', async () => {
	const app = await renderOccurrence();
	await replaceText('Title', 'Swim');
	await pressButton('Back');
	await pressButton('Only this');
	await screen.findByRole('tab', { name: 'Today' });
	expect((await app.getCard(OCCURRENCE_ID)).title).toBe('Swim');
	expect((await app.getCard(NEXT_OCCURRENCE_ID)).title).toBe('Run');
});

test('cancelling the scope question keeps the editor and its text', async () => {
	await renderOccurrence();
	await replaceText('Title', 'Swim');
	await pressButton('Back');
	await pressButton('Cancel');
	expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Swim');
});

test('the changes can be discarded at the scope question', async () => {
	const app = await renderOccurrence();
	await replaceText('Title', 'Swim');
	await pressButton('Back');
	await pressButton('Discard the changes');
	await screen.findByRole('tab', { name: 'Today' });
	expect((await app.getCard(OCCURRENCE_ID)).title).toBe('Run');
});

test('the builder stays open and applies when its card lapses at midnight', async () => {
	const app = await renderOccurrence();
	await pressButton(/^Repeat/);
	await app.setClock('2027-01-22T00:01');
	await pressControl('radio', 'Week');
	await pressButton('Set repeat');
	await app.waitUntilIdle();
	expect((await app.readRows()).rules).toMatchObject([{ freq: 'weekly' }]);
});

test('ending a repeat asks first', async () => {
	const app = await renderOccurrence();
	await pressButton(/^Repeat/);
	await pressButton('Don’t repeat');
	await screen.findByText('End this repeat?');
	expect((await app.readRows()).rules).toMatchObject([{ until: null }]);
});

test('a paused series says so and can be resumed', async () => {
	const rows = buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-01', pausedUntil: '2027-01-21' });
	const app = await renderApp({ path: `/card/${OCCURRENCE_ID}`, rows });
	await screen.findByText(/^Paused until/);
	await pressButton('Resume');
	await app.waitUntilIdle();
	expect(await app.getCard('Run_2027-01-14')).toMatchObject({ status: 'open' });
});

test('burning the whole series removes the other occurrences', async () => {
	const app = await renderOccurrence();
	await pressButton('Burn');
	await pressButton('The whole series');
	await screen.findByRole('tab', { name: 'Today' });
	expect(await app.getCard(NEXT_OCCURRENCE_ID)).toBeUndefined();
});

test('after a rule is added the editor shows the first occurrence', async () => {
	const app = await renderApp({ path: '/card/Report', rows: { cards: [buildTestCard('Report')] } });
	await pressButton('Repeat, Never');
	await pressButton('Set repeat');
	await app.waitUntilIdle();
	expect(app.router.getPathname()).toMatch(/^\/card\/.+_2027-01-13$/);
});
