import { MAX_TITLE_LENGTH } from '@/config/limits';
import { toFormValues } from '@/lib/editor/cardFormValues';
import { CardEditSession } from '@/services/cards/CardEditSession';
import { updateCard } from '@/services/cards/updateCard';
import { buildTestCard, buildTestSeries, buildTestSteps } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const DAILY_ROWS = buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-20' });
const OCCURRENCE_ID = 'Run_2027-01-21';

/** `editFields` changes the form's values as the user does. */
async function startSession(rows = { cards: [buildTestCard('Report')] }, cardId = 'Report') {
	const app = await startTestApp({ rows });
	const card = await app.getCard(cardId);
	const values = toFormValues(card, rows.steps ?? []);
	const session = new CardEditSession(app.context, card, () => values);
	function editFields(changes) {
		Object.assign(values, changes);
		for (const name of Object.keys(changes)) session.markEdited(name);
	}
	return { app, session, editFields };
}

test('a save keeps a field that changed outside the editor', async () => {
	const { app, session, editFields } = await startSession();
	await updateCard(app.context, 'Report', { priority: 3 });
	editFields({ notes: 'Two pages' });
	await session.save();
	expect(await app.getCard('Report')).toMatchObject({ priority: 3, notes: 'Two pages' });
});

test('an outside change reaches the form unless the user has edited that field', async () => {
	const { app, session, editFields } = await startSession();
	editFields({ notes: 'Mine' });
	await updateCard(app.context, 'Report', { priority: 3, notes: 'Theirs' });
	expect(session.getExternalChanges()).toEqual({ priority: 3 });
});

test('the trimmed title of a save does not replace the text being typed', async () => {
	const { session, editFields } = await startSession();
	editFields({ title: 'Report on ' });
	await session.save();
	expect(session.getExternalChanges()).toEqual({});
});

test('several planned dates in one session count as one reschedule', async () => {
	const { app, session, editFields } = await startSession();
	for (const plannedDate of ['2027-01-14', '2027-01-15']) {
		editFields({ plannedDate });
		await session.save();
	}
	expect(await app.getCard('Report')).toMatchObject({ plannedDate: '2027-01-15', rescheduleCount: 1 });
});

test('a change that is reversed while it is being saved ends reversed', async () => {
	const { app, session, editFields } = await startSession();
	editFields({ priority: 2 });
	const firstSave = session.save();
	editFields({ priority: 0 });
	await Promise.all([firstSave, session.save()]);
	expect((await app.getCard('Report')).priority).toBe(0);
});

test('an invalid title does not prevent saving the other fields', async () => {
	const { app, session, editFields } = await startSession();
	editFields({ title: 'x'.repeat(MAX_TITLE_LENGTH + 1), notes: 'Kept' });
	await session.save();
	expect(await app.getCard('Report')).toMatchObject({ title: 'Report', notes: 'Kept' });
});

test('a failed write saves neither the fields nor the steps', async () => {
	const { app, session, editFields } = await startSession();
	const expectedRows = await app.readRows();
	app.fakes.databaseFaults.isNextWriteFailing = true;
	editFields({ notes: 'Kept', steps: [{ id: 'new', text: 'Draft' }] });
	await session.save();
	expect(await app.readRows()).toEqual(expectedRows);
});

test('a change whose write failed is saved by the next attempt', async () => {
	const { app, session, editFields } = await startSession();
	app.fakes.databaseFaults.isNextWriteFailing = true;
	editFields({ notes: 'Kept' });
	expect([await session.save(), await session.save()]).toEqual([false, true]);
	expect((await app.readRows()).cards[0].notes).toBe('Kept');
});

test('a blank step is not an unsaved change', async () => {
	const { session, editFields } = await startSession();
	editFields({ steps: [{ id: 'new', text: ' ' }] });
	expect(session.hasUnsavedChanges()).toBe(false);
});

test('a checked step that is erased and retyped stays checked', async () => {
	const steps = buildTestSteps('Report', ['Draft', 'Send']).map(step => ({ ...step, done: step.order === 0 }));
	const { app, session, editFields } = await startSession({ cards: [buildTestCard('Report')], steps });
	for (const text of ['', 'Outline']) {
		editFields({ steps: [{ id: 'Draft', text }, steps[1]] });
		await session.save({ isTyping: true });
	}
	expect((await app.readRows()).steps[0]).toMatchObject({ text: 'Outline', done: true });
});

describe('an occurrence', () => {
	async function listTitles(app) {
		return [(await app.getCard(OCCURRENCE_ID)).title, (await app.getCard('Run_2027-01-22')).title];
	}

	async function startRenaming() {
		const visit = await startSession(DAILY_ROWS, OCCURRENCE_ID);
		visit.editFields({ title: 'Swim' });
		return visit;
	}

	test('needs no scope to move to another date', async () => {
		const { session, editFields } = await startSession(DAILY_ROWS, OCCURRENCE_ID);
		editFields({ plannedDate: '2027-01-25' });
		expect(session.needsScope()).toBe(false);
	});

	test('is edited alone without a scope', async () => {
		const { app, session } = await startRenaming();
		await session.save();
		expect(await listTitles(app)).toEqual(['Swim', 'Run']);
	});

	test('keeps an edit when the next one arrives before it is saved', async () => {
		const { app, session } = await startRenaming();
		await app.setClock('2027-01-22T00:01');
		await session.save();
		await app.relaunch();
		expect(await listTitles(app)).toEqual(['Swim', 'Run']);
	});

	test('passes to the series what was typed before and after an app switch', async () => {
		const { app, session, editFields } = await startRenaming();
		await session.suspend();
		await session.resume();
		editFields({ notes: 'Goggles' });
		session.setScope('series');
		await session.save();
		expect(await app.getCard('Run_2027-01-22')).toMatchObject({ title: 'Swim', notes: 'Goggles' });
	});

	test('keeps an unanswered edit for itself when the app is ended', async () => {
		const { app, session } = await startRenaming();
		await session.suspend();
		await app.relaunch();
		expect(await listTitles(app)).toEqual(['Swim', 'Run']);
	});

	test('saves nothing after the question was cancelled', async () => {
		const { app, session } = await startRenaming();
		session.setScope(null);
		await session.suspend();
		await app.relaunch();
		expect(await listTitles(app)).toEqual(['Run', 'Run']);
	});
});
