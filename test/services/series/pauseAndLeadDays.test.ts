import { buildDeadline } from '@/lib/cards/deadline';
import { listSteps } from '@/lib/cards/findCard';
import { listDeckCards } from '@/lib/deck/listOpenCards';
import { completeCard } from '@/services/cards/completeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { setStepDone } from '@/services/cards/steps';
import { updateCard } from '@/services/cards/updateCard';
import { setRecurrence, setSeriesPause } from '@/services/series/seriesActions';
import { startTestApp } from '@/test/support/startTestApp';

import { DAILY, listCalendarDates, listOpenIds, startSeriesApp, WEDNESDAYS } from './startSeriesApp';

const TODAY_ID = 's_2027-01-13';

describe('a pause', () => {
	async function startPausedApp(pattern, until) {
		const app = await startSeriesApp(pattern);
		await setSeriesPause(app.context, TODAY_ID, until);
		return app;
	}

	test('skips the dates before its end, which use up the count', async () => {
		const app = await startPausedApp({ ...WEDNESDAYS, count: 4 }, '2027-01-27');
		expect(listCalendarDates(app)).toEqual(['01-27', '02-03']);
	});

	test('takes today’s occurrence out of the hand', async () => {
		expect((await startPausedApp(DAILY, '2027-01-20')).listHandTitles()).toEqual([]);
	});

	test('leaves no missed occurrence when it is over', async () => {
		const app = await startPausedApp(WEDNESDAYS, '2027-01-25');
		await app.relaunch('2027-01-25T09:00');
		expect(listOpenIds(app)).toEqual(['s_2027-01-27']);
	});

	test('can be ended early, without the dates that it skipped', async () => {
		const app = await startPausedApp({ ...WEDNESDAYS, count: 4 }, '2027-02-01');
		await app.relaunch('2027-01-22T09:00');
		await setSeriesPause(app.context, 's_2027-02-03', null);
		expect(listCalendarDates(app)).toEqual(['01-27', '02-03']);
	});

	test('is refused if it would leave the series without a date', async () => {
		const app = await startPausedApp({ ...WEDNESDAYS, count: 2 }, '2027-03-01');
		expect([app.state.toast.message, listCalendarDates(app)]).toEqual([
			'The repeat ends before that day.',
			['01-13', '01-20'],
		]);
	});

	test('snoozes an edited occurrence until its end', async () => {
		const app = await startSeriesApp(DAILY);
		await updateCard(app.context, TODAY_ID, { notes: 'mine' });
		await setSeriesPause(app.context, TODAY_ID, '2027-01-20');
		expect(await app.getCard(TODAY_ID)).toMatchObject({ notes: 'mine', snoozeUntil: '2027-01-20' });
	});

	test.each([
		['a completion-based rule', { ...DAILY, isCompletionBased: true }, {}],
		['a lead time', { freq: 'monthly', startDate: '2027-01-19', leadDays: 7 }, buildDeadline('2027-01-19', null)],
	])('keeps the checked steps of a card that it only delays, under %s', async (_, pattern, fields) => {
		const app = await startSeriesApp(pattern, { fields, stepTexts: ['one', 'two'] });
		const [cardId] = listOpenIds(app);
		await setStepDone(app.context, cardId, `${cardId}:0`, true);
		await setSeriesPause(app.context, cardId, '2027-01-16');
		await app.relaunch('2027-01-16T09:00');
		const [card] = app.select(listDeckCards);
		expect(app.select((tables, today) => listSteps(tables, today, card))[0].done).toBe(true);
	});

	test('returns the occurrence of a completion-based rule when it is ended after a series edit', async () => {
		const app = await startPausedApp({ ...DAILY, isCompletionBased: true }, '2027-01-25');
		await updateCard(app.context, 's_2027-01-25', { title: 'Swim' }, { scope: 'series' });
		await setSeriesPause(app.context, 's_2027-01-25', null);
		expect(listCalendarDates(app)).toEqual(['01-13']);
	});

	test('can be cleared together with an end that lies inside it', async () => {
		const app = await startPausedApp(WEDNESDAYS, '2027-02-10');
		await setRecurrence(app.context, 's_2027-02-10', { ...WEDNESDAYS, until: '2027-01-27', pausedUntil: null });
		expect(listCalendarDates(app)).toEqual(['01-13', '01-20', '01-27']);
	});

	test('survives a change of the rule', async () => {
		const app = await startPausedApp(WEDNESDAYS, '2027-02-15');
		await setRecurrence(app.context, 's_2027-02-17', { ...WEDNESDAYS, byWeekday: [5] });
		expect(listCalendarDates(app)).toEqual(['02-19', '02-26']);
	});

	test('moves the one occurrence of a completion-based rule to its end', async () => {
		const app = await startPausedApp({ ...DAILY, interval: 3, isCompletionBased: true }, '2027-01-25');
		expect(listCalendarDates(app)).toEqual(['01-25']);
	});

	test('can be undone', async () => {
		const app = await startPausedApp(DAILY, '2027-01-20');
		await app.undo();
		expect(app.listHandTitles()).toEqual(['s']);
	});
});

describe('a lead time', () => {
	const BY_THE_FIFTH = { freq: 'monthly', startDate: '2027-02-05', leadDays: 7 };
	const DEADLINE = { dueAt: '2027-02-05T23:59', isDueAllDay: true };

	test.each([
		['2027-01-28T09:00', []],
		['2027-01-29T09:00', ['s']],
	])('gives the hand at %s the cards %j', async (now, expectedTitles) => {
		const app = await startSeriesApp(BY_THE_FIFTH, { fields: DEADLINE, now });
		expect(app.listHandTitles()).toEqual(expectedTitles);
	});

	test('plans each card ahead and leaves its deadline', async () => {
		const app = await startSeriesApp(BY_THE_FIFTH, { fields: DEADLINE });
		expect(await app.getCard('s_2027-03-05')).toMatchObject({ plannedDate: '2027-02-26', dueAt: '2027-03-05T23:59' });
	});

	test('does not restore a card that was finished ahead of its deadline', async () => {
		const app = await startSeriesApp(BY_THE_FIFTH, { fields: DEADLINE, now: '2027-01-30T09:00' });
		await completeCard(app.context, 's_2027-02-05');
		await app.relaunch('2027-02-06T09:00');
		expect(listOpenIds(app)).toEqual(['s_2027-03-05']);
	});

	test('does not restore the previous card when the arrived one is deleted', async () => {
		const app = await startSeriesApp(BY_THE_FIFTH, { fields: DEADLINE, now: '2027-02-27T09:00' });
		await softDeleteCard(app.context, 's_2027-03-05');
		expect(listOpenIds(app)).toEqual(['s_2027-04-05']);
	});

	test('starts no earlier than today for a new series', async () => {
		const app = await startTestApp();
		const pattern = { ...BY_THE_FIFTH, startDate: '2027-01-15' };
		await app.addCard({ title: 'Report', dueAt: '2027-01-15T23:59', isDueAllDay: true, pattern });
		expect(app.select(listDeckCards)).toMatchObject([{ plannedDate: '2027-01-13' }]);
	});

	test('does not apply without a deadline', async () => {
		expect(listCalendarDates(await startSeriesApp(BY_THE_FIFTH))).toEqual(['02-05']);
	});
});
