import { isSuccess } from '@/services/actions/runAction';
import { createCards } from '@/services/cards/createCards';
import { postponeCard, rescheduleCard } from '@/services/cards/rescheduleCard';
import { snoozeCard } from '@/services/cards/snoozeCard';
import { updateCard } from '@/services/cards/updateCard';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

function startWithCard(fields = {}) {
	return startTestApp({ rows: { cards: [buildTestCard('a', fields)] } });
}

describe('rescheduleCount', () => {
	test('is 0 for a card created with a planned date', async () => {
		const app = await startTestApp();
		expect((await app.getCard(await app.addCard({ title: 'a', plannedDate: '2027-02-01' }))).rescheduleCount).toBe(0);
	});

	test('rises when a card without a date is postponed', async () => {
		const app = await startWithCard();
		await postponeCard(app.context, 'a');
		expect(await app.getCard('a')).toMatchObject({ plannedDate: '2027-01-14', rescheduleCount: 1 });
	});

	test('does not rise for a change of time alone', async () => {
		const app = await startWithCard({ plannedDate: '2027-01-20' });
		await rescheduleCard(app.context, 'a', '2027-01-20', '10:00');
		expect(await app.getCard('a')).toMatchObject({ plannedTime: '10:00', rescheduleCount: 0 });
	});

	test('rises once for an editor visit that saves several dates', async () => {
		const app = await startWithCard();
		const baseline = await app.getCard('a');
		await updateCard(app.context, 'a', { plannedDate: '2027-01-20' }, { baseline });
		await updateCard(app.context, 'a', { plannedDate: '2027-01-21' }, { baseline });
		expect((await app.getCard('a')).rescheduleCount).toBe(1);
	});
});

test('planning past the deadline leaves the deadline unchanged', async () => {
	const app = await startWithCard({ dueAt: '2027-01-16T18:00' });
	await rescheduleCard(app.context, 'a', '2027-01-22', null);
	expect(await app.getCard('a')).toMatchObject({ plannedDate: '2027-01-22', dueAt: '2027-01-16T18:00' });
});

test('an update keeps the fields that it does not name', async () => {
	const app = await startWithCard({ notes: 'kept' });
	await snoozeCard(app.context, 'a', '2027-02-01');
	await updateCard(app.context, 'a', { title: 'b' });
	expect(await app.getCard('a')).toMatchObject({ title: 'b', notes: 'kept', snoozeUntil: '2027-02-01' });
});

test('SQL syntax in text is stored as text', async () => {
	const app = await startWithCard();
	const fields = { title: `'); DROP TABLE cards; --`, notes: '100% "_" \\ 😀', tags: ['a"b', '设计'] };
	await updateCard(app.context, 'a', fields);
	await app.relaunch();
	expect(await app.getCard('a')).toMatchObject(fields);
});

test('tags that differ only in letter case or prefix are stored once', async () => {
	const app = await startWithCard();
	await updateCard(app.context, 'a', { tags: ['Home', '#home', ' ', '＃家'] });
	expect((await app.getCard('a')).tags).toEqual(['Home', '家']);
});

test.each([
	[{ title: '  ' }, 'A card needs a title.'],
	[{ title: 'x'.repeat(201) }, 'A title can have up to 200 characters.'],
	[{ notes: 'x'.repeat(100_001) }, 'Notes can have up to 100000 characters.'],
	[{ estimateMin: 0 }, 'An estimate can be 1 to 1440 minutes.'],
	[{ plannedDate: '2027-02-30' }, '2027-02-30 is not a date that a card can have.'],
])('invalid input %# is refused with its cause', async (changes, expectedMessage) => {
	const app = await startWithCard();
	const result = await updateCard(app.context, 'a', changes);
	expect([isSuccess(result), app.state.toast.message]).toEqual([false, expectedMessage]);
});

test('one invalid card stops a whole batch', async () => {
	const app = await startTestApp();
	await createCards(app.context, [{ title: 'valid' }, { title: '' }]);
	expect((await app.readRows()).cards).toEqual([]);
});

test('giving a snoozed card a time on its earlier planned date unsnoozes it', async () => {
	const card = buildTestCard('Taxes', { plannedDate: '2027-01-18', snoozeUntil: '2027-01-28' });
	const app = await startTestApp({ rows: { cards: [card] } });
	await updateCard(app.context, 'Taxes', { plannedTime: '10:00' });
	expect((await app.getCard('Taxes')).snoozeUntil).toBeNull();
});
