import { completeCard, reopenCard } from '@/services/cards/completeCard';
import { postponeCard, rescheduleCard } from '@/services/cards/rescheduleCard';
import { snoozeCard } from '@/services/cards/snoozeCard';
import { restoreCard, softDeleteCard } from '@/services/cards/softDeleteCard';
import { setStepDone } from '@/services/cards/steps';
import { updateCard } from '@/services/cards/updateCard';
import { startFocus } from '@/services/focus/sessionActions';
import { dealAdditionalCards } from '@/services/hand/dealAdditionalCards';
import { setRecurrence } from '@/services/series/seriesActions';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

import { DAILY, listCalendarDates, listOpenIds, startSeriesApp, WEDNESDAYS } from './startSeriesApp';

const TODAY_ID = 's_2027-01-13';

test('the deal materializes today’s occurrence and never the template', async () => {
	const app = await startSeriesApp(DAILY);
	expect((await app.readRows()).hands[0].cardIds).toEqual([TODAY_ID]);
});

test('completing an occurrence completes only that one', async () => {
	const app = await startSeriesApp({ ...DAILY, count: 3 });
	await completeCard(app.context, 's_2027-01-14');
	await app.relaunch();
	expect(listCalendarDates(app)).toEqual(['01-13', '01-15']);
});

test('a completed occurrence does not come back as missed', async () => {
	const app = await startSeriesApp(WEDNESDAYS);
	await completeCard(app.context, TODAY_ID);
	await app.relaunch('2027-01-18T09:00');
	expect(listOpenIds(app)).toEqual(['s_2027-01-20']);
});

test('each occurrence has fresh unchecked steps', async () => {
	const app = await startSeriesApp(DAILY, { stepTexts: ['stretch'] });
	await setStepDone(app.context, TODAY_ID, `${TODAY_ID}:0`, true);
	await app.relaunch('2027-01-14T09:00');
	expect(app.state.tables.steps.get('s_2027-01-14')).toMatchObject([{ text: 'stretch', done: false }]);
});

test('each occurrence keeps the template’s deadline offset', async () => {
	const app = await startSeriesApp(WEDNESDAYS, { fields: { dueAt: '2027-01-15T18:00' } });
	expect((await app.getCard('s_2027-02-03')).dueAt).toBe('2027-02-05T18:00');
});

test('dragging a future occurrence moves only that one', async () => {
	const app = await startSeriesApp({ ...WEDNESDAYS, count: 3 });
	await rescheduleCard(app.context, 's_2027-01-20', '2027-01-22', null);
	expect(listCalendarDates(app)).toEqual(['01-13', '01-22', '01-27']);
});

test('an occurrence dragged onto the next one keeps its deadline', async () => {
	const app = await startSeriesApp(WEDNESDAYS, { fields: { dueAt: '2027-01-14T18:00' } });
	await rescheduleCard(app.context, TODAY_ID, '2027-01-20', null);
	await app.relaunch('2027-01-20T09:00');
	expect(await app.getCard(TODAY_ID)).toMatchObject({ status: 'open', dueAt: '2027-01-14T18:00' });
});

test.each([
	['moved', context => rescheduleCard(context, 's_2027-02-24', '2027-02-25', null)],
	['edited', context => updateCard(context, 's_2027-02-24', { notes: 'recital' })],
])('the Deck shows the next occurrence beside a later one that was %s', async (_, runAction) => {
	const app = await startSeriesApp({ ...WEDNESDAYS, startDate: '2027-01-20' });
	await runAction(app.context);
	expect(listOpenIds(app).sort()).toEqual(['s_2027-01-20', 's_2027-02-24']);
});

test('the Deck shows the next occurrence when the current one was moved past it', async () => {
	const app = await startSeriesApp(WEDNESDAYS);
	await rescheduleCard(app.context, TODAY_ID, '2027-01-30', null);
	expect(listOpenIds(app).sort()).toEqual([TODAY_ID, 's_2027-01-20']);
});

test.each(TEST_TIME_ZONES)('daily 09:00 stays 09:00 across DST in %s', async timeZone => {
	setTimeZone(timeZone);
	const app = await startSeriesApp(DAILY, { fields: { plannedTime: '09:00' }, now: '2027-03-01T08:00' });
	app.fakes.permissions.statuses.notifications = 'granted';
	await app.relaunch();
	const fireHours = app.fakes.notifier.pending.map(({ fireAt }) => new Date(fireAt).getHours());
	expect(fireHours).toEqual(Array(60).fill(9));
});

describe('missed occurrences', () => {
	test('a daily card ignored for 10 days is one card', async () => {
		const app = await startSeriesApp(DAILY);
		for (let day = 14; day <= 23; day += 1) await app.setClock(`2027-01-${day}T09:00`);
		expect(listOpenIds(app)).toEqual(['s_2027-01-23']);
	});

	test('rent due on the 1st is dealt when the app is next opened on the 3rd', async () => {
		const app = await startSeriesApp({ freq: 'monthly', startDate: '2027-02-01' });
		await app.relaunch('2027-02-03T09:00');
		expect(app.state.tables.hands.get('2027-02-03').cardIds).toEqual(['s_2027-02-01']);
	});

	test.each([
		['edited', context => updateCard(context, TODAY_ID, { notes: 'bring a towel' })],
		['moved to a date that has passed', context => rescheduleCard(context, TODAY_ID, '2027-01-15', null)],
		['moved onto the date of the next', context => rescheduleCard(context, TODAY_ID, '2027-01-20', null)],
		['snoozed to a date that has passed', context => snoozeCard(context, TODAY_ID, '2027-01-15')],
		['moved to a date still ahead', context => rescheduleCard(context, TODAY_ID, '2027-01-22', null)],
		['snoozed to a date still ahead', context => snoozeCard(context, TODAY_ID, '2027-01-22')],
	])('one that is %s stays beside the next', async (_, runAction) => {
		const app = await startSeriesApp(WEDNESDAYS, { stepTexts: ['one', 'two'] });
		await runAction(app.context);
		await app.relaunch('2027-01-20T09:00');
		expect(listOpenIds(app).sort()).toEqual([TODAY_ID, 's_2027-01-20']);
	});

	test.each([
		['a checked step', (context, cardId) => setStepDone(context, cardId, `${cardId}:0`, true)],
		['a focus session', (context, cardId) => startFocus(context, cardId, 25)],
	])('%s on each of three days leaves one card', async (_, runAction) => {
		const app = await startSeriesApp(DAILY, { stepTexts: ['one', 'two'] });
		for (const day of [13, 14, 15]) {
			await runAction(app.context, `s_2027-01-${day}`);
			await app.setClock(`2027-01-${day}T12:00`);
			await app.setClock(`2027-01-${day + 1}T09:00`);
		}
		expect(listOpenIds(app)).toEqual(['s_2027-01-16']);
	});

	test('one whose session ran out while the app was closed does not stay beside the next', async () => {
		const app = await startSeriesApp(DAILY);
		await startFocus(app.context, TODAY_ID, 25);
		await app.relaunch('2027-01-14T09:00');
		expect(listOpenIds(app)).toEqual(['s_2027-01-14']);
	});

	async function focusAcrossMidnight() {
		const app = await startSeriesApp(DAILY, { now: '2027-01-13T23:50' });
		await startFocus(app.context, TODAY_ID, 25);
		await app.setClock('2027-01-14T00:01');
		return app;
	}

	test('one in focus at midnight can still be completed after the session', async () => {
		const app = await focusAcrossMidnight();
		await app.setClock('2027-01-14T00:20');
		await app.setClock('2027-01-14T00:21');
		expect(listOpenIds(app)).toContain(TODAY_ID);
	});

	test('one in focus at midnight is not dealt', async () => {
		const app = await focusAcrossMidnight();
		await dealAdditionalCards(app.context);
		expect(app.state.tables.hands.get('2027-01-14').cardIds).toEqual(['s_2027-01-14']);
	});

	test('the focus session of a lapsed one stays in the history', async () => {
		const app = await startSeriesApp(DAILY);
		await startFocus(app.context, TODAY_ID, 25);
		await app.setClock('2027-01-13T12:00');
		await app.setClock('2027-01-14T09:00');
		expect((await app.readRows()).focusSessions).toMatchObject([{ cardId: null, minutes: 25 }]);
	});

	test('one that was moved past the next is still there on its new date', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await rescheduleCard(app.context, TODAY_ID, '2027-01-22', null);
		await app.relaunch('2027-01-22T09:00');
		expect(listOpenIds(app)).toContain(TODAY_ID);
	});

	test('one stays when the next was deleted in advance', async () => {
		const app = await startSeriesApp({ ...WEDNESDAYS, startDate: '2027-01-20' });
		await softDeleteCard(app.context, 's_2027-01-27');
		await app.relaunch('2027-01-28T09:00');
		expect(listOpenIds(app)).toEqual(['s_2027-01-20']);
	});

	test('one that the user reopens is not removed', async () => {
		const app = await startSeriesApp(DAILY);
		await completeCard(app.context, TODAY_ID);
		await app.relaunch('2027-01-16T09:00');
		await reopenCard(app.context, TODAY_ID);
		await app.relaunch();
		expect(listOpenIds(app)).toContain(TODAY_ID);
	});
});

describe('postponing onto the date of the next occurrence', () => {
	test('shows one card on that date', async () => {
		const app = await startSeriesApp({ ...DAILY, count: 2 });
		await postponeCard(app.context, TODAY_ID);
		expect(listCalendarDates(app)).toEqual(['01-14']);
	});

	test('leaves one card when that date arrives', async () => {
		const app = await startSeriesApp(DAILY);
		await postponeCard(app.context, TODAY_ID);
		await app.setClock('2027-01-14T09:00');
		expect(listOpenIds(app)).toEqual(['s_2027-01-14']);
	});

	test('says that the cards were merged', async () => {
		const app = await startSeriesApp(DAILY);
		await postponeCard(app.context, TODAY_ID);
		expect(app.state.toast.message).toBe('Merged with tomorrow’s: s');
	});

	test('can be undone', async () => {
		const app = await startSeriesApp(DAILY);
		const expectedRows = await app.readRows();
		await postponeCard(app.context, TODAY_ID);
		await app.undo();
		expect(await app.readRows()).toEqual(expectedRows);
	});

	test('keeps an edited occurrence beside the next', async () => {
		const app = await startSeriesApp({ ...DAILY, count: 2 });
		await updateCard(app.context, TODAY_ID, { notes: 'bring a towel' });
		await postponeCard(app.context, TODAY_ID);
		expect(listCalendarDates(app)).toEqual(['01-14', '01-14']);
	});

	test('keeps the occurrence when the next one was deleted', async () => {
		const app = await startSeriesApp({ ...DAILY, count: 2 });
		await softDeleteCard(app.context, 's_2027-01-14');
		await postponeCard(app.context, TODAY_ID);
		expect(listOpenIds(app)).toEqual([TODAY_ID]);
	});
});

describe('a completion-based rule', () => {
	const EVERY_THREE_DAYS = { ...DAILY, interval: 3, isCompletionBased: true };

	test('counts the next date from the day of completion', async () => {
		const app = await startSeriesApp(EVERY_THREE_DAYS);
		await app.relaunch('2027-01-21T09:00');
		await completeCard(app.context, TODAY_ID);
		expect(listCalendarDates(app)).toEqual(['01-24']);
	});

	test('continues after an occurrence is skipped', async () => {
		const app = await startSeriesApp(EVERY_THREE_DAYS);
		await softDeleteCard(app.context, TODAY_ID);
		expect(listCalendarDates(app)).toEqual(['01-16']);
	});

	test('continues after a completion one whole interval early', async () => {
		const app = await startSeriesApp({ ...EVERY_THREE_DAYS, startDate: '2027-01-16' });
		await completeCard(app.context, 's_2027-01-16');
		expect(listCalendarDates(app)).toEqual(['01-16']);
	});

	test('counts from today however many occurrences are finished today', async () => {
		const app = await startSeriesApp(EVERY_THREE_DAYS);
		for (let count = 0; count < 3; count += 1) await completeCard(app.context, listOpenIds(app)[0]);
		await app.relaunch();
		expect(listCalendarDates(app)).toEqual(['01-16']);
	});

	test.each([
		['reopening', completeCard, reopenCard],
		['restoring', softDeleteCard, restoreCard],
	])('%s an occurrence removes the next', async (_, handleCard, reverse) => {
		const app = await startSeriesApp(EVERY_THREE_DAYS);
		await handleCard(app.context, TODAY_ID);
		await app.relaunch('2027-01-17T09:00');
		await reverse(app.context, TODAY_ID);
		await app.relaunch('2027-01-21T09:00');
		expect(listOpenIds(app)).toEqual([TODAY_ID]);
	});

	test('reopening returns the count that the completion used', async () => {
		const app = await startSeriesApp({ ...EVERY_THREE_DAYS, count: 2 });
		await completeCard(app.context, TODAY_ID);
		await reopenCard(app.context, TODAY_ID);
		await completeCard(app.context, TODAY_ID);
		expect(listCalendarDates(app)).toEqual(['01-16']);
	});

	test('reopening keeps an edited next occurrence as an ordinary card', async () => {
		const app = await startSeriesApp(EVERY_THREE_DAYS);
		await completeCard(app.context, TODAY_ID);
		await updateCard(app.context, 's_2027-01-16', { notes: 'use the new filter' });
		await reopenCard(app.context, TODAY_ID);
		expect(await app.getCard('s_2027-01-16')).toMatchObject({ notes: 'use the new filter', ruleId: null });
	});

	test('changing its start after a drag moves the one occurrence', async () => {
		const app = await startSeriesApp(EVERY_THREE_DAYS);
		await rescheduleCard(app.context, TODAY_ID, '2027-01-15', null);
		await setRecurrence(app.context, TODAY_ID, { ...EVERY_THREE_DAYS, startDate: '2027-01-20' });
		expect(listCalendarDates(app)).toEqual(['01-20']);
	});

	test('ends after its count', async () => {
		const app = await startSeriesApp({ ...EVERY_THREE_DAYS, count: 2 });
		await completeCard(app.context, TODAY_ID);
		await app.relaunch('2027-01-16T09:00');
		await completeCard(app.context, 's_2027-01-16');
		expect(listOpenIds(app)).toEqual([]);
	});
});
