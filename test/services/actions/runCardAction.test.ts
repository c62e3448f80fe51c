import { completeCard } from '@/services/cards/completeCard';
import { postponeCard, rescheduleCard } from '@/services/cards/rescheduleCard';
import { snoozeCard } from '@/services/cards/snoozeCard';
import { restoreCard, softDeleteCard } from '@/services/cards/softDeleteCard';
import { appendSteps } from '@/services/cards/steps';
import { updateCard } from '@/services/cards/updateCard';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const CARD_IDS = ['a', 'b', 'c'];
const rows = { cards: CARD_IDS.map(title => buildTestCard(title)) };

describe('the status', () => {
	test.each([
		['saved', context => completeCard(context, 'a')],
		['unchanged', context => restoreCard(context, 'a')],
		['notFound', context => completeCard(context, 'unknown')],
		['failed', context => snoozeCard(context, 'a', '2027-01-13')],
	])('can be %s', async (expectedStatus, runAction) => {
		const app = await startTestApp({ rows });
		expect((await runAction(app.context)).status).toBe(expectedStatus);
	});
});

describe('an action on many cards', () => {
	test('counts the cards that it changed', async () => {
		const app = await startTestApp({ rows });
		await completeCard(app.context, 'a');
		await completeCard(app.context, [...CARD_IDS, 'unknown']);
		expect(app.state.toast.message).toBe('Done: 2 cards');
	});

	test('has one undo', async () => {
		const app = await startTestApp({ rows });
		const expectedRows = await app.readRows();
		await softDeleteCard(app.context, CARD_IDS);
		await app.undo();
		expect(await app.readRows()).toEqual(expectedRows);
	});

	test('changes none of them if the write fails', async () => {
		const app = await startTestApp({ rows });
		app.fakes.databaseFaults.isNextWriteFailing = true;
		await postponeCard(app.context, CARD_IDS);
		expect(app.listHandTitles()).toEqual(CARD_IDS);
	});
});

test.each([
	[(context, cardId) => completeCard(context, cardId), { status: 'done' }],
	[(context, cardId) => softDeleteCard(context, cardId), { status: 'burned' }],
	[(context, cardId) => snoozeCard(context, cardId, '2027-01-20'), { snoozeUntil: '2027-01-20' }],
	[(context, cardId) => rescheduleCard(context, cardId, '2027-01-20'), { plannedDate: '2027-01-20' }],
	[(context, cardId) => updateCard(context, cardId, { notes: 'mine' }), { notes: 'mine' }],
	[(context, cardId) => appendSteps(context, cardId, ['one']), { customizedFields: ['steps'] }],
])('action %# applies to an occurrence that lapsed at midnight', async (runAction, expectedFields) => {
	const app = await startTestApp({ rows: buildTestSeries('s', { freq: 'daily', startDate: '2027-01-13' }) });
	await app.setClock('2027-01-14T00:01');
	await runAction(app.context, 's_2027-01-13');
	await app.relaunch();
	expect(await app.getCard('s_2027-01-13')).toMatchObject(expectedFields);
});

describe('planning a snoozed card', () => {
	const snoozedRows = { cards: [buildTestCard('a', { snoozeUntil: '2027-01-28' })] };

	test.each([
		['a drag', context => rescheduleCard(context, 'a', '2027-01-18', null)],
		['the editor', context => updateCard(context, 'a', { plannedDate: '2027-01-18' })],
		['Tomorrow', context => postponeCard(context, 'a')],
	])('for an earlier date by %s unsnoozes it', async (_, runAction) => {
		const app = await startTestApp({ rows: snoozedRows });
		await runAction(app.context);
		await app.setClock('2027-01-18T09:00');
		expect(app.listHandTitles()).toEqual(['a']);
	});

	test('for a later date keeps the snooze', async () => {
		const app = await startTestApp({ rows: snoozedRows });
		await rescheduleCard(app.context, 'a', '2027-02-01');
		expect((await app.getCard('a')).snoozeUntil).toBe('2027-01-28');
	});
});

test('Tomorrow on a card that is due today says that it will be late', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Taxes', { dueAt: '2027-01-13T17:00' })] } });
	await postponeCard(app.context, 'Taxes');
	expect(app.state.toast.message).toBe('Tomorrow, when it will be late: Taxes');
});
