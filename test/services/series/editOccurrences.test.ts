import { buildDeadline } from '@/lib/cards/deadline';
import { listSteps } from '@/lib/cards/findCard';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { completeCard } from '@/services/cards/completeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { appendSteps, setStepDone } from '@/services/cards/steps';
import { updateCard } from '@/services/cards/updateCard';
import { setRecurrence } from '@/services/series/seriesActions';
import { buildTestCard, buildTestSteps } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

import { DAILY, listCalendarCards, listCalendarDates, listOpenIds, startSeriesApp, WEDNESDAYS } from './startSeriesApp';

const TODAY_ID = 's_2027-01-13';
const SERIES = { scope: 'series' };

function listStepTexts(app, card) {
	return app.select((tables, today) => listSteps(tables, today, card)).map(step => step.text);
}

describe('editing fields', () => {
	test.each([
		['single', 's_2027-01-15', ['s', 's', 'new', 's']],
		['series', TODAY_ID, ['new', 'new', 'new', 'new']],
		['series', 's_2027-01-15', ['new', 'new', 'new', 'new']],
	])('scope %s at %s gives the titles %j', async (scope, cardId, expectedTitles) => {
		const app = await startSeriesApp({ ...DAILY, count: 4 });
		await updateCard(app.context, cardId, { title: 'new' }, { scope });
		await app.relaunch();
		expect(listCalendarCards(app).map(card => card.title)).toEqual(expectedTitles);
	});

	test('a series edit leaves the rule as it is', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		const { rules } = await app.readRows();
		await updateCard(app.context, 's_2027-02-03', { title: 'new' }, SERIES);
		expect((await app.readRows()).rules).toEqual(rules);
	});

	test('a series edit changes only the fields that an occurrence has not set', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await updateCard(app.context, 's_2027-01-27', { notes: 'mine' });
		await updateCard(app.context, 's_2027-01-20', { title: 'new', notes: 'shared' }, SERIES);
		expect(await app.getCard('s_2027-01-27')).toMatchObject({ title: 'new', notes: 'mine' });
	});

	test('an occurrence that only carried a series edit still lapses', async () => {
		const app = await startSeriesApp(DAILY);
		await updateCard(app.context, TODAY_ID, { title: 'new' }, SERIES);
		await app.relaunch('2027-01-25T09:00');
		expect(listOpenIds(app)).toEqual(['s_2027-01-25']);
	});

	test('a planned date stays with its occurrence in a series edit', async () => {
		const app = await startSeriesApp({ ...WEDNESDAYS, count: 3 });
		await updateCard(app.context, 's_2027-01-20', { plannedDate: '2027-01-21', title: 'new' }, SERIES);
		expect(listCalendarDates(app)).toEqual(['01-13', '01-21', '01-27']);
	});

	test('a completed occurrence neither changes nor returns', async () => {
		const app = await startSeriesApp({ ...DAILY, count: 5 });
		await completeCard(app.context, 's_2027-01-16');
		await updateCard(app.context, 's_2027-01-15', { title: 'new' }, SERIES);
		expect(await app.getCard('s_2027-01-16')).toMatchObject({ title: 's', status: 'done' });
	});

	test.each([
		[TODAY_ID, '2027-01-14T12:00'],
		['s_2027-02-10', '2027-02-11T12:00'],
	])('a deadline keeps its offset in %s', async (cardId, expectedDueAt) => {
		const app = await startSeriesApp(WEDNESDAYS);
		await updateCard(app.context, 's_2027-01-27', { dueAt: '2027-01-28T12:00' }, SERIES);
		expect((await app.getCard(cardId)).dueAt).toBe(expectedDueAt);
	});

	test('steps reach the other occurrences', async () => {
		const app = await startSeriesApp(DAILY);
		await updateCard(app.context, TODAY_ID, { steps: [{ text: 'stretch' }] }, SERIES);
		expect(listStepTexts(app, await app.getCard('s_2027-02-01'))).toEqual(['stretch']);
	});

	test('a deadline keeps its offset in a completion-based series whose start was changed', async () => {
		const pattern = { ...DAILY, interval: 7, isCompletionBased: true };
		const app = await startSeriesApp(pattern);
		await setRecurrence(app.context, TODAY_ID, { ...pattern, startDate: '2027-01-25' });
		await updateCard(app.context, TODAY_ID, buildDeadline('2027-01-26', null), SERIES);
		await completeCard(app.context, TODAY_ID);
		expect(listCalendarCards(app)).toMatchObject([{ plannedDate: '2027-01-20', dueAt: '2027-01-21T23:59' }]);
	});

	test('a checked step stays checked when the series gains another', async () => {
		const app = await startSeriesApp(DAILY, { stepTexts: ['one', 'two'] });
		await setStepDone(app.context, TODAY_ID, `${TODAY_ID}:0`, true);
		await appendSteps(app.context, 's_2027-01-20', ['three'], 'series');
		expect(app.state.tables.steps.get(TODAY_ID).map(step => step.done)).toEqual([true, false, false]);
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

	test('a change at a future occurrence applies from today', async () => {
		const app = await startSeriesApp({ ...WEDNESDAYS, startDate: '2026-12-02' });
		await setRecurrence(app.context, 's_2027-01-27', { ...WEDNESDAYS_AND_FRIDAYS, startDate: '2026-12-02' });
		expect(listCalendarDates(app)).toEqual(['01-13', '01-15', '01-20', '01-22']);
	});

	test('a change of weekday returns the first new occurrence', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		const { value } = await setRecurrence(app.context, TODAY_ID, { ...WEDNESDAYS, byWeekday: [5] });
		expect([value, listOpenIds(app)]).toEqual(['s_2027-01-15', ['s_2027-01-15']]);
	});

	test('a change keeps the missed occurrence until the next one arrives', async () => {
		const pattern = { freq: 'monthly', byMonthDay: 1, startDate: '2026-12-01' };
		const app = await startSeriesApp(pattern, { now: '2027-01-13T23:00' });
		await setRecurrence(app.context, 's_2027-01-01', { ...pattern, byMonthDay: 20 });
		expect(listCalendarDates(app)).toEqual(['01-01', '01-20', '02-20']);
	});

	test('a change keeps an edited occurrence whose date the rule lost', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await updateCard(app.context, 's_2027-01-20', { notes: 'mine' });
		await setRecurrence(app.context, TODAY_ID, { ...WEDNESDAYS, byWeekday: [5], count: 1 });
		expect(listCalendarDates(app)).toEqual(['01-15', '01-20']);
	});

	test('a change does not reopen a completed occurrence', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await completeCard(app.context, TODAY_ID);
		await app.relaunch('2027-01-15T09:00');
		await setRecurrence(app.context, 's_2027-01-20', { ...WEDNESDAYS, interval: 2 });
		expect(listOpenIds(app)).toEqual(['s_2027-01-27']);
	});

	test('a change to counting from completion leaves one open occurrence', async () => {
		const app = await startSeriesApp(DAILY);
		const pattern = { ...DAILY, startDate: '2027-01-16', interval: 3, isCompletionBased: true };
		await setRecurrence(app.context, 's_2027-01-14', pattern);
		expect(listCalendarDates(app)).toEqual(['01-16']);
	});

	test('removing the rule can be undone', async () => {
		const app = await startSeriesApp(DAILY);
		const expectedRows = await app.readRows();
		await setRecurrence(app.context, TODAY_ID, null);
		await app.undo();
		expect(await app.readRows()).toEqual(expectedRows);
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

	test('a first occurrence that is still ahead stays virtual', async () => {
		const app = await startTestApp({ rows });
		const { value } = await setRecurrence(app.context, 'a', { ...DAILY, startDate: '2027-01-20' });
		expect(app.state.tables.cards.has(value)).toBe(false);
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

	test.each([
		[{ freq: 'lunarYearly', startDate: '2026-03-20' }, '2027-03-09'],
		[{ freq: 'monthly', startDate: '2026-03-05' }, '2027-02-05'],
		[{ freq: 'daily', interval: 7, isCompletionBased: true, startDate: '2026-03-20' }, '2027-01-13'],
	])('a rule that starts in the past, %j, first falls on %s', async (pattern, expectedDate) => {
		const app = await startTestApp({ rows });
		await setRecurrence(app.context, 'a', pattern);
		expect(app.select(listOpenCards).map(card => card.plannedDate)).toEqual([expectedDate]);
	});

	test('a rule without dates is refused', async () => {
		const app = await startTestApp({ rows });
		await setRecurrence(app.context, 'a', { ...DAILY, until: '2027-01-01' });
		expect(app.state.toast.message).toBe('That repeat has no dates.');
	});
});
