import { handleFinishLink } from '@/services/capture/finishLink';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const LATER = '2027-01-13T15:00';

function startWithHand() {
	return startTestApp({ rows: { cards: [buildTestCard('first', { priority: 3 }), buildTestCard('second')] } });
}

test('the link completes the top card', async () => {
	const app = await startWithHand();
	expect(await handleFinishLink(app.context)).toBe('first');
	expect(app.listHandTitles()).toEqual(['second']);
});

test('undo returns the card to the top', async () => {
	const app = await startWithHand();
	await handleFinishLink(app.context);
	await app.undo();
	expect(app.listHandTitles()).toEqual(['first', 'second']);
});

test('two simultaneous deliveries complete one card', async () => {
	const app = await startWithHand();
	const cardIds = await Promise.all([handleFinishLink(app.context), handleFinishLink(app.context)]);
	expect(cardIds).toEqual(['first', 'first']);
	expect(app.listHandTitles()).toEqual(['second']);
});

test('a later link completes the next card', async () => {
	const app = await startWithHand();
	await handleFinishLink(app.context);
	await app.setClock(LATER);
	await handleFinishLink(app.context);
	expect(app.listHandTitles()).toEqual([]);
});

test('a link that starts the app again later completes the next card', async () => {
	const app = await startWithHand();
	await handleFinishLink(app.context);
	await app.relaunch(LATER);
	await handleFinishLink(app.context);
	expect(app.listHandTitles()).toEqual([]);
});
