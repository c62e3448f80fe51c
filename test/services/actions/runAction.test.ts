import { undoAction } from '@/services/actions/undoAction';
import { completeCard } from '@/services/cards/completeCard';
import { postponeCard, rescheduleCard } from '@/services/cards/rescheduleCard';
import { snoozeCard } from '@/services/cards/snoozeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { setStepDone } from '@/services/cards/steps';
import { updateCard } from '@/services/cards/updateCard';
import { delegateCard, planCardForToday } from '@/services/triage/triageCard';
import { buildTestCard, buildTestSeries, buildTestSteps } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const series = buildTestSeries('gym', { freq: 'daily', startDate: '2027-01-14' });
const rows = {
	rules: series.rules,
	cards: [...series.cards, ...['a', 'b', 'c', 'd'].map(title => buildTestCard(title))],
	steps: [...buildTestSteps('b', ['only step']), ...buildTestSteps('gym', ['stretch'])],
};

const ACTIONS = [
	['completing', context => completeCard(context, 'b')],
	['postponing', context => postponeCard(context, 'b')],
	['snoozing', context => snoozeCard(context, 'b', '2027-02-01')],
	['burning', context => softDeleteCard(context, 'b')],
	['dragging', context => rescheduleCard(context, 'b', '2027-01-20', '10:15')],
	['checking the last step', context => setStepDone(context, 'b', 'only step', true)],
	['delegating', context => delegateCard(context, 'b', 'Lin')],
	['triaging to today', context => planCardForToday(context, 'd')],
	['completing a virtual occurrence', context => completeCard(context, 'gym_2027-01-15')],
	['burning following occurrences', context => softDeleteCard(context, 'gym_2027-01-16', 'following')],
	['burning a series', context => softDeleteCard(context, 'gym_2027-01-16', 'series')],
];

describe.each(ACTIONS)('%s', (_, runAction) => {
	test('is reversed exactly by undo', async () => {
		const app = await startTestApp({ rows });
		const expectedRows = await app.readRows();
		await runAction(app.context);
		await app.undo();
		expect(await app.readRows()).toEqual(expectedRows);
	});

	test('changes neither the store nor the database when the write fails', async () => {
		const app = await startTestApp({ rows });
		const expected = [app.state.tables, await app.readRows()];
		app.fakes.databaseFaults.isNextWriteFailing = true;
		await runAction(app.context);
		expect([app.state.tables, await app.readRows()]).toEqual(expected);
	});
});

test('a failed write shows an error toast without undo', async () => {
	const app = await startTestApp({ rows });
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await completeCard(app.context, 'a');
	expect(app.state.toast).toMatchObject({ tone: 'error', undoChanges: null });
});

test('an action queued behind a failed write is saved', async () => {
	const app = await startTestApp({ rows });
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await Promise.all([completeCard(app.context, 'a'), completeCard(app.context, 'b')]);
	await app.relaunch();
	expect(app.listHandTitles()).toEqual(['a', 'c']);
});

test('the store changes before the transaction starts', async () => {
	const app = await startTestApp({ rows });
	let titlesAtCommit;
	jest.spyOn(app.context.database, 'runTransaction').mockImplementationOnce(async () => {
		titlesAtCommit = app.listHandTitles();
	});
	await completeCard(app.context, 'a');
	expect(titlesAtCommit).toEqual(['b', 'c']);
});

test('a double swipe postpones once', async () => {
	const app = await startTestApp({ rows });
	await Promise.all([postponeCard(app.context, 'a'), postponeCard(app.context, 'a')]);
	await app.undo();
	expect(app.listHandTitles()).toEqual(['a', 'b', 'c']);
});

test('a later write to the same card withdraws the undo', async () => {
	const app = await startTestApp({ rows });
	await completeCard(app.context, 'a');
	const toastId = app.state.toast.id;
	await updateCard(app.context, 'a', { title: 'renamed' });
	await undoAction(app.context, toastId);
	expect(await app.getCard('a')).toMatchObject({ title: 'renamed', status: 'done' });
});

test('a later write to another card keeps the undo', async () => {
	const app = await startTestApp({ rows });
	await completeCard(app.context, 'a');
	await updateCard(app.context, 'd', { title: 'renamed' }, { baseline: await app.getCard('d') });
	await app.undo();
	expect((await app.getCard('a')).status).toBe('open');
});
