import { MAX_TITLE_LENGTH } from '@/config/limits';
import { CardEditSession } from '@/services/cards/CardEditSession';
import { updateCard } from '@/services/cards/updateCard';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const DAILY_ROWS = buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-20' });
const OCCURRENCE_ID = 'Run_2027-01-21';

async function startSession(rows = { cards: [buildTestCard('Report')] }, cardId = 'Report') {
	const app = await startTestApp({ rows });
	const session = new CardEditSession(app.context, await app.getCard(cardId), []);
	return { app, session, values: session.getSavedValues() };
}

test('a save keeps a field that changed outside the editor', async () => {
	const { app, session, values } = await startSession();
	await updateCard(app.context, 'Report', { priority: 3 });
	await session.save({ ...values, notes: 'Two pages' });
	expect(await app.getCard('Report')).toMatchObject({ priority: 3, notes: 'Two pages' });
});

test('an outside change reaches the form unless the user has edited that field', async () => {
	const { app, session, values } = await startSession();
	await updateCard(app.context, 'Report', { priority: 3, notes: 'Theirs' });
	expect(session.takeExternalChanges({ ...values, notes: 'Mine' })).toEqual({ priority: 3 });
});

test('the trimmed title of a save does not replace the text being typed', async () => {
	const { session, values } = await startSession();
	const typedValues = { ...values, title: 'Report on ' };
	await session.save(typedValues);
	expect(session.takeExternalChanges(typedValues)).toEqual({});
});

test('several planned dates in one session count as one reschedule', async () => {
	const { app, session, values } = await startSession();
	await session.save({ ...values, plannedDate: '2027-01-14' });
	await session.save({ ...values, plannedDate: '2027-01-15' });
	expect(await app.getCard('Report')).toMatchObject({ plannedDate: '2027-01-15', rescheduleCount: 1 });
});

test('a change that is reversed while it is being saved ends reversed', async () => {
	const { app, session, values } = await startSession();
	await Promise.all([session.save({ ...values, priority: 2 }), session.save(values)]);
	expect((await app.getCard('Report')).priority).toBe(0);
});

test('an invalid title does not hold back the other fields', async () => {
	const { app, session, values } = await startSession();
	const isSaved = await session.save({ ...values, title: 'x'.repeat(MAX_TITLE_LENGTH + 1), notes: 'Kept' });
	expect(isSaved).toBe(false);
	expect(await app.getCard('Report')).toMatchObject({ title: 'Report', notes: 'Kept' });
});

test('a change whose write failed is saved by the next attempt', async () => {
	const { app, session, values } = await startSession();
	app.fakes.databaseFaults.isNextWriteFailing = true;
	expect(await session.save({ ...values, notes: 'Kept' })).toBe(false);
	expect(await session.save({ ...values, notes: 'Kept' })).toBe(true);
	expect((await app.readRows()).cards[0].notes).toBe('Kept');
});

test('a blank step is not an unsaved change', async () => {
	const { session, values } = await startSession();
	expect(session.hasUnsavedChanges({ ...values, steps: [{ id: 'new', text: ' ' }] })).toBe(false);
});

test('moving an occurrence to another date needs no scope', async () => {
	const { session, values } = await startSession(DAILY_ROWS, OCCURRENCE_ID);
	expect(session.needsScope({ ...values, plannedDate: '2027-01-25' })).toBe(false);
});

test('without a scope an edit applies to one occurrence', async () => {
	const { app, session, values } = await startSession(DAILY_ROWS, OCCURRENCE_ID);
	await session.save({ ...values, title: 'Swim' });
	expect((await app.getCard(OCCURRENCE_ID)).title).toBe('Swim');
	expect((await app.getCard('Run_2027-01-22')).title).toBe('Run');
});

test('an edit is kept when the next occurrence arrives before it is saved', async () => {
	const { app, session, values } = await startSession(DAILY_ROWS, OCCURRENCE_ID);
	await app.setClock('2027-01-22T00:01');
	await session.save({ ...values, notes: 'Five kilometres' });
	await app.relaunch();
	expect(await app.getCard(OCCURRENCE_ID)).toMatchObject({ notes: 'Five kilometres' });
});
