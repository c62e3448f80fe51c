import { summarizeHand } from '@/lib/deal/hand';
import { completeCard } from '@/services/cards/completeCard';
import { postponeCard, rescheduleCard } from '@/services/cards/rescheduleCard';
import { snoozeCard } from '@/services/cards/snoozeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { updateCard } from '@/services/cards/updateCard';
import { addCardToHand, moveCardToTop } from '@/services/hand/addCardToHand';
import { dealAdditionalCards, dealCardOverBudget } from '@/services/hand/dealAdditionalCards';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const rows = { cards: ['a', 'b', 'c', 'd', 'e'].map(title => buildTestCard(title, { estimateMin: 10 })) };

function startWithBudget(budgetMin) {
	return startTestApp({ rows, settings: { dealSize: 2, budgetMin } });
}

test('deals up to the deal size again', async () => {
	const app = await startWithBudget(null);
	await dealAdditionalCards(app.context);
	expect(app.listHandTitles()).toEqual(['a', 'b', 'c', 'd']);
});

test('deals only within the remaining budget', async () => {
	const app = await startWithBudget(30);
	await dealAdditionalCards(app.context);
	expect(app.listHandTitles()).toEqual(['a', 'b', 'c']);
});

test('one card can be dealt over the budget', async () => {
	const app = await startWithBudget(20);
	await dealCardOverBudget(app.context);
	expect(app.listHandTitles()).toEqual(['a', 'b', 'c']);
});

test('a completed card keeps its minutes spent', async () => {
	const app = await startWithBudget(20);
	await completeCard(app.context, 'a');
	expect(app.select(summarizeHand).usedMin).toBe(20);
});

test.each([
	['postponing', context => postponeCard(context, 'a')],
	['snoozing', context => snoozeCard(context, 'a', '2027-01-20')],
	['burning', context => softDeleteCard(context, 'a')],
	['dragging to a later day', context => rescheduleCard(context, 'a', '2027-01-20', null)],
	['planning for a later day', context => updateCard(context, 'a', { plannedDate: '2027-01-20' })],
])('%s takes a card out of the hand and releases its minutes', async (_, runAction) => {
	const app = await startWithBudget(20);
	await runAction(app.context);
	expect([app.listHandTitles(), app.select(summarizeHand).usedMin]).toEqual([['b'], 10]);
});

test('the user can add a card whatever the size and budget', async () => {
	const app = await startWithBudget(20);
	await addCardToHand(app.context, 'e');
	expect(app.listHandTitles()).toEqual(['a', 'b', 'e']);
});

test('bringing a card to the top keeps the previous top card in the hand', async () => {
	const app = await startWithBudget(null);
	await moveCardToTop(app.context, 'b');
	expect(app.listHandTitles()).toEqual(['b', 'a']);
});

describe('after closing time', () => {
	async function startClosed() {
		const app = await startWithBudget(null);
		await app.setClock('2027-01-13T22:30');
		return app;
	}

	test.each([
		['Deal more', context => dealAdditionalCards(context)],
		['Deal one anyway', context => dealCardOverBudget(context)],
		['Add to hand', context => addCardToHand(context, 'e')],
	])('%s is refused with the reason', async (_, runAction) => {
		const app = await startClosed();
		await runAction(app.context);
		expect([app.listHandTitles(), app.state.toast.message]).toEqual([['a', 'b'], expect.stringMatching(/^Closed/)]);
	});

	test('a card in the hand can still be completed', async () => {
		const app = await startClosed();
		await completeCard(app.context, 'a');
		expect(app.listHandTitles()).toEqual(['b']);
	});
});
