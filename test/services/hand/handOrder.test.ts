import { summarizeHand } from '@/lib/deal/hand';
import { completeCard } from '@/services/cards/completeCard';
import { postponeCard, rescheduleCard } from '@/services/cards/rescheduleCard';
import { snoozeCard, unsnoozeCard } from '@/services/cards/snoozeCard';
import { restoreCard, softDeleteCard } from '@/services/cards/softDeleteCard';
import { addCardToHand, moveCardToBottom, moveCardToTop } from '@/services/hand/addCardToHand';
import { dealFilteredCard } from '@/services/hand/dealAdditionalCards';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const TODAY = '2027-01-13';
const cards = [
	buildTestCard('a', { priority: 3 }),
	buildTestCard('night', { priority: 2, plannedDate: TODAY, plannedTime: '21:30' }),
	buildTestCard('b', { tags: ['home'] }),
];

function startWithTwoDealt(settings = {}) {
	return startTestApp({ rows: { cards }, settings: { dealSize: 2, ...settings } });
}

test('an added untimed card goes before the timed ones', async () => {
	const app = await startWithTwoDealt();
	await addCardToHand(app.context, 'b');
	expect(app.listHandTitles()).toEqual(['a', 'b', 'night']);
});

test('an added card is recorded as picked', async () => {
	const app = await startWithTwoDealt();
	await addCardToHand(app.context, 'b');
	expect((await app.getCard('b')).pinnedDate).toBe(TODAY);
});

test('moving a card to the top adds it to the hand', async () => {
	const app = await startWithTwoDealt();
	await moveCardToTop(app.context, 'b');
	expect(app.listHandTitles()).toEqual(['b', 'a', 'night']);
});

test('a filtered deal puts its card on top, whatever the budget', async () => {
	const app = await startWithTwoDealt({ budgetMin: 30 });
	await dealFilteredCard(app.context, { kind: 'tag', tag: 'home' });
	expect(app.listHandTitles()).toEqual(['b', 'a', 'night']);
});

describe('moveCardToBottom', () => {
	test('puts the card under the others', async () => {
		const app = await startWithTwoDealt();
		await moveCardToBottom(app.context, 'a');
		expect(app.listHandTitles()).toEqual(['night', 'a']);
	});

	test('changes no card', async () => {
		const app = await startWithTwoDealt();
		const expectedCards = (await app.readRows()).cards;
		await moveCardToBottom(app.context, 'a');
		expect((await app.readRows()).cards).toEqual(expectedCards);
	});

	test('does nothing for the only open card', async () => {
		const app = await startWithTwoDealt();
		await completeCard(app.context, 'night');
		expect((await moveCardToBottom(app.context, 'a')).status).toBe('unchanged');
	});
});

describe('a card that left the hand', () => {
	test.each([
		['restored', softDeleteCard, restoreCard],
		['planned back to today', postponeCard, (context, cardId) => rescheduleCard(context, cardId, TODAY, null)],
		['woken', (context, cardId) => snoozeCard(context, cardId, '2027-01-20'), unsnoozeCard],
	])('returns when it is %s on the same day', async (_, removeCard, revertCard) => {
		const app = await startWithTwoDealt();
		await removeCard(app.context, 'a');
		await revertCard(app.context, 'a');
		expect(app.listHandTitles()).toEqual(['a', 'night']);
	});

	test('stays out when it is restored on a later day', async () => {
		const app = await startWithTwoDealt();
		await softDeleteCard(app.context, 'a');
		await app.setClock('2027-01-14T09:00');
		await restoreCard(app.context, 'a');
		expect(app.listHandTitles()).not.toContain('a');
	});
});

test('a card that was never dealt does not join the hand when it is planned for today', async () => {
	const app = await startWithTwoDealt();
	await rescheduleCard(app.context, 'b', TODAY, null);
	expect(app.listHandTitles()).toEqual(['a', 'night']);
});

test('an older untimed routine alternates with undated cards', async () => {
	const createdAt = '2020-01-01T00:00:00.000Z';
	const rows = buildTestSeries('routine', { freq: 'daily', startDate: TODAY }, { createdAt });
	rows.cards.push(buildTestCard('undated'));
	const app = await startTestApp({ rows, settings: { dealSize: 1 } });
	const dealtTitles = [];
	for (const day of [13, 14, 15, 16]) {
		await app.setClock(`2027-01-${day}T09:00`);
		dealtTitles.push(app.select(summarizeHand).openCards[0].title);
	}
	expect(dealtTitles).toEqual(['routine', 'undated', 'routine', 'undated']);
});
