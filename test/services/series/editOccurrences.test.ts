import { listSteps } from '@/lib/cards/findCard';
import { completeCard } from '@/services/cards/completeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { setStepDone, setSteps } from '@/services/cards/steps';
import { updateCard } from '@/services/cards/updateCard';
import { setRecurrence } from '@/services/series/seriesActions';
import { buildTestCard, buildTestSteps } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

import { DAILY, listCalendarCards, listCalendarDates, listOpenIds, startSeriesApp, WEDNESDAYS } from './startSeriesApp';

const TODAY_ID = 's_2027-01-13';
const FOLLOWING = { scope: 'following' };

describe('editing fields', () => {
	test.each([
		['single', 's_2027-01-15', ['s', 's', 'new', 's']],
		['following', TODAY_ID, ['new', 'new', 'new', 'new']],
		['following', 's_2027-01-14', ['s', 'new', 'new', 'new']],
		['following', 's_2027-01-15', ['s', 's', 'new', 'new']],
	])('scope %s at %s gives the titles %j', async (scope, cardId, expectedTitles) => {
		const app = await startSeriesApp({ ...DAILY, count: 4 });
		await updateCard(app.context, cardId, { title: 'new' }, { scope });
		await app.relaunch();
		expect(listCalendarCards(app).map(card => card.title)).toEqual(expectedTitles);
	});

	test('a completed occurrence neither changes nor returns', async () => {
		const app = await startSeriesApp({ ...DAILY, count: 5 });
		await completeCard(app.context, 's_2027-01-16');
		await updateCard(app.context, 's_2027-01-15', { title: 'new' }, FOLLOWING);
		expect(await app.getCard('s_2027-01-16')).toMatchObject({ title: 's', status: 'done' });
	});

	test('a deadline keeps its offset in the following occurrences', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await updateCard(app.context, 's_2027-01-27', { dueAt: '2027-01-28T12:00' }, FOLLOWING);
		expect((await app.getCard('s_2027-02-10')).dueAt).toBe('2027-02-11T12:00');
	});

	test('a rule on the 31st does not drift when it is edited in February', async () => {
		const app = await startSeriesApp({ freq: 'monthly', startDate: '2027-01-31' });
		await updateCard(app.context, 's_2027-02-28', { title: 'new' }, FOLLOWING);
		expect(await app.getCard('s_2027-03-31')).toMatchObject({ title: 'new' });
	});

	test('a split series still leaves one missed card', async () => {
		const app = await startSeriesApp(DAILY);
		await updateCard(app.context, 's_2027-01-16', { title: 'new' }, FOLLOWING);
		await app.relaunch('2027-01-25T09:00');
		expect(listOpenIds(app)).toEqual(['s_2027-01-25']);
	});

	test('steps reach the following occurrences', async () => {
		const app = await startSeriesApp(DAILY);
		await setSteps(app.context, TODAY_ID, [{ text: 'stretch' }], 'following');
		const card = await app.getCard('s_2027-02-01');
		expect(listSteps(app.state.tables, app.state.planningDate, card)).toMatchObject([{ text: 'stretch' }]);
	});
});

describe('changing the rule', () => {
	const WEDNESDAYS_AND_FRIDAYS = { ...WEDNESDAYS, byWeekday: [3, 5], until: '2027-01-22' };

	test('adding a weekday keeps today’s card in the hand', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await setRecurrence(app.context, TODAY_ID, WEDNESDAYS_AND_FRIDAYS);
		expect(app.listHandTitles()).toEqual(['s']);
	});

	test('a deleted occurrence stays deleted', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await softDeleteCard(app.context, 's_2027-01-20');
		await setRecurrence(app.context, TODAY_ID, WEDNESDAYS_AND_FRIDAYS);
		expect(listCalendarDates(app)).toEqual(['01-13', '01-15', '01-22']);
	});

	test('a change at a future occurrence leaves the earlier ones', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await setRecurrence(app.context, 's_2027-01-27', { ...DAILY, startDate: '2027-01-27', count: 2 });
		expect(listCalendarDates(app)).toEqual(['01-13', '01-20', '01-27', '01-28']);
	});

	test('a change of weekday hands over to the first new occurrence', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		const { value } = await setRecurrence(app.context, TODAY_ID, { ...WEDNESDAYS, byWeekday: [5] });
		expect([value, listOpenIds(app)]).toEqual(['s_2027-01-15', ['s_2027-01-15']]);
	});

	test('today’s card stays in the hand when an earlier edit moved the start of the rule past it', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await updateCard(app.context, 's_2027-01-20', { title: 'new' }, FOLLOWING);
		await setRecurrence(app.context, TODAY_ID, { ...app.state.tables.rules.get('s'), byWeekday: [3, 5] });
		expect(app.listHandTitles()).toEqual(['s']);
	});

	test('keeping the end date that a split gave the rule does not end the series', async () => {
		const app = await startSeriesApp({ ...WEDNESDAYS, count: 4 });
		await updateCard(app.context, 's_2027-01-27', { title: 'new' }, FOLLOWING);
		await setRecurrence(app.context, TODAY_ID, { ...app.state.tables.rules.get('s'), byWeekday: [3, 5] });
		expect(listCalendarDates(app)).toEqual(['01-13', '01-15', '01-20', '01-22', '01-27', '02-03']);
	});

	test('moving the start back onto a completed occurrence does not reopen it', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await completeCard(app.context, TODAY_ID);
		await updateCard(app.context, 's_2027-01-20', { title: 'new' }, FOLLOWING);
		await app.relaunch('2027-01-15T09:00');
		await setRecurrence(app.context, 's_2027-01-20', { ...WEDNESDAYS, interval: 2 });
		expect(listOpenIds(app)).toEqual(['s_2027-01-27']);
	});

	test('a completion-based rule that starts on a completed occurrence counts from it', async () => {
		const app = await startSeriesApp(DAILY);
		await completeCard(app.context, TODAY_ID);
		await setRecurrence(app.context, 's_2027-01-14', { ...DAILY, interval: 3, isCompletionBased: true });
		expect(listOpenIds(app)).toEqual(['s_2027-01-16']);
	});

	test('a completion-based rule that starts on a lapsed occurrence counts from it', async () => {
		const app = await startSeriesApp({ ...DAILY, startDate: '2027-01-01' });
		const pattern = { ...DAILY, startDate: '2027-01-12', interval: 3, isCompletionBased: true };
		await setRecurrence(app.context, TODAY_ID, pattern);
		expect(listOpenIds(app)).toEqual(['s_2027-01-15']);
	});

	test('removing the rule leaves one ordinary card', async () => {
		const app = await startSeriesApp({ ...DAILY, startDate: '2027-01-01' });
		await setRecurrence(app.context, TODAY_ID, null);
		await app.relaunch('2027-01-20T09:00');
		expect(listCalendarCards(app)).toMatchObject([{ id: TODAY_ID, ruleId: null }]);
	});
});

describe('adding a rule to a card', () => {
	const rows = { cards: [buildTestCard('a')], steps: buildTestSteps('a', ['one', 'two']) };

	test('its first occurrence takes over the checked steps and the slot in the hand', async () => {
		const app = await startTestApp({ rows });
		await setStepDone(app.context, 'a', 'one', true);
		const { value } = await setRecurrence(app.context, 'a', DAILY);
		const { hands, steps } = app.state.tables;
		expect([hands.get('2027-01-13').cardIds, steps.get(value).map(step => step.done)]).toEqual([
			[value],
			[true, false],
		]);
	});

	test('it leaves the hand when the rule starts later', async () => {
		const app = await startTestApp({ rows });
		await setRecurrence(app.context, 'a', { ...DAILY, startDate: '2027-01-20' });
		expect(app.listHandTitles()).toEqual([]);
	});

	test.each([
		[null, '2027-02-01T12:00'],
		['2027-01-13', '2027-02-03T12:00'],
	])('a deadline before the first occurrence moves with a card planned for %s', async (plannedDate, expectedDueAt) => {
		const app = await startTestApp({
			rows: { cards: [buildTestCard('a', { plannedDate, dueAt: '2027-01-15T12:00' })] },
		});
		const { value } = await setRecurrence(app.context, 'a', {
			freq: 'monthly',
			byMonthDay: 1,
			startDate: '2027-01-15',
		});
		expect((await app.getCard(value)).dueAt).toBe(expectedDueAt);
	});

	test('a rule without dates is refused', async () => {
		const app = await startTestApp({ rows });
		await setRecurrence(app.context, 'a', { ...DAILY, until: '2027-01-01' });
		expect(app.state.toast.message).toBe('That repeat has no dates.');
	});
});
