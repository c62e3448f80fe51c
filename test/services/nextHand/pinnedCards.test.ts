import {
	createHandPreview,
	listPickChoices,
	listPreviewCards,
	pinPreviewCard,
	replacePreviewCard,
} from '@/lib/nextHand/handPreview';
import { completeCard } from '@/services/cards/completeCard';
import { setPinnedCards } from '@/services/nextHand/pinnedCards';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { createDataset } from '@/test/support/createDataset';
import { startTestApp } from '@/test/support/startTestApp';

const TOMORROW = '2027-01-14';
const NEXT_MORNING = `${TOMORROW}T07:00`;

function startApp(extraRows = { cards: [] }) {
	const cards = [
		buildTestCard('High', { priority: 3 }),
		buildTestCard('Medium', { priority: 2 }),
		buildTestCard('Low'),
	];
	return startTestApp({ rows: { ...extraRows, cards: [...cards, ...extraRows.cards] }, settings: { dealSize: 1 } });
}

async function listNextHandTitles(app) {
	await app.relaunch(NEXT_MORNING);
	return app.listHandTitles();
}

test('the morning deal takes the kept card', async () => {
	const app = await startApp();
	await setPinnedCards(app.context, TOMORROW, ['Low']);
	expect(await listNextHandTitles(app)).toEqual(['Low']);
});

test('keeping leaves today’s hand as it is', async () => {
	const app = await startApp();
	await setPinnedCards(app.context, TOMORROW, ['Low']);
	expect(app.listHandTitles()).toEqual(['High']);
});

test('keeping again replaces the earlier picks', async () => {
	const app = await startApp();
	await setPinnedCards(app.context, TOMORROW, ['Low']);
	await setPinnedCards(app.context, TOMORROW, ['Medium']);
	expect(await listNextHandTitles(app)).toEqual(['Medium']);
});

test('an empty list leaves the hand to the deal', async () => {
	const app = await startApp();
	await setPinnedCards(app.context, TOMORROW, ['Low']);
	await setPinnedCards(app.context, TOMORROW, []);
	expect(await listNextHandTitles(app)).toEqual(['High']);
});

test('a pick that is finished in the evening is replaced by the deal', async () => {
	const app = await startApp();
	await setPinnedCards(app.context, TOMORROW, ['Low']);
	await completeCard(app.context, 'Low');
	expect(await listNextHandTitles(app)).toEqual(['High']);
});

test('a pick that was planned for a later day moves to that date', async () => {
	const app = await startApp({ cards: [buildTestCard('Later', { plannedDate: '2027-02-01' })] });
	await setPinnedCards(app.context, TOMORROW, ['Later']);
	expect(await listNextHandTitles(app)).toEqual(['Later']);
});

test('tomorrow’s occurrence of a series can be kept', async () => {
	const app = await startApp(buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-10' }));
	await setPinnedCards(app.context, TOMORROW, [`Run_${TOMORROW}`]);
	expect(await listNextHandTitles(app)).toEqual(['Run']);
});

test('undo restores every row', async () => {
	const app = await startApp({ cards: [buildTestCard('Later', { plannedDate: '2027-02-01' })] });
	const rows = await app.readRows();
	await setPinnedCards(app.context, TOMORROW, ['Low', 'Later']);
	await app.undo();
	expect(await app.readRows()).toEqual(rows);
});

test.each([
	[1, null],
	[3, 60],
	[9, 240],
	[9, null],
])('at deal size %s and budget %s the morning deals the hand that was previewed', async (dealSize, budgetMin) => {
	const rows = { ...createDataset({ scale: 0.1, completedCount: 0 }), hands: [] };
	const app = await startTestApp({ rows, settings: { dealSize, budgetMin } });
	const { tables } = app.state;
	let preview = createHandPreview(tables, TOMORROW);
	preview = replacePreviewCard(tables, preview, preview.cardIds[0]);
	const lastChoice = listPickChoices(tables, TOMORROW, listPreviewCards(tables, preview)).at(-1);
	const cardIds = listPreviewCards(tables, pinPreviewCard(tables, preview, lastChoice.id)).map(card => card.id);

	await setPinnedCards(app.context, TOMORROW, cardIds);
	await app.relaunch(NEXT_MORNING);

	expect(new Set(app.state.tables.hands.get(TOMORROW).cardIds)).toEqual(new Set(cardIds));
});
