import { buildDeadline } from '@/lib/cards/deadline';
import { completeCard } from '@/services/cards/completeCard';
import { updateCard } from '@/services/cards/updateCard';
import { updateSettings } from '@/services/settings/updateSettings';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { listPendingTimes, startPermittedApp } from '@/test/support/reminders';

const TODAY = '2027-01-13';
const NEXT_MORNING = '2027-01-14T08:00';

const buildDailySeries = fields => buildTestSeries('Pills', { freq: 'daily', startDate: TODAY }, fields);

describe('changing the closing time', () => {
	async function changeClosingTime({ from, to, at, plannedTime = '21:30' }) {
		const cards = [buildTestCard('Call', { plannedDate: TODAY, plannedTime })];
		const app = await startPermittedApp({ rows: { cards }, settings: { closingTime: from } });
		await app.setClock(`${TODAY}T${at}`);
		await updateSettings(app.context, { closingTime: to });
		await app.waitUntilIdle();
		return app;
	}

	test('returns a deferred reminder to its own time while that is ahead', async () => {
		const app = await changeClosingTime({ from: '21:00', to: '23:00', at: '21:15', plannedTime: '22:00' });
		expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T22:00`]);
	});

	test('keeps a reminder that is waiting for the morning', async () => {
		const app = await changeClosingTime({ from: '21:00', to: '22:00', at: '21:45' });
		expect(listPendingTimes(app.fakes)).toEqual([NEXT_MORNING]);
	});

	test('keeps the waiting reminder through a launch', async () => {
		const app = await changeClosingTime({ from: '21:00', to: '22:00', at: '21:45' });
		await app.relaunch('2027-01-14T00:30');
		expect(listPendingTimes(app.fakes)).toEqual([NEXT_MORNING]);
	});

	test('keeps the waiting reminder through Done and Undo', async () => {
		const app = await changeClosingTime({ from: '21:00', to: '22:00', at: '21:45' });
		await completeCard(app.context, 'Call');
		await app.waitUntilIdle();
		await app.undo();
		await app.waitUntilIdle();
		expect(listPendingTimes(app.fakes)).toEqual([NEXT_MORNING]);
	});

	test('does not defer a reminder that has fired', async () => {
		const app = await changeClosingTime({ from: '22:00', to: '21:00', at: '21:45' });
		expect(listPendingTimes(app.fakes)).toEqual([]);
	});

	test('does not repeat a closing summary that has fired', async () => {
		const app = await changeClosingTime({ from: '21:00', to: '22:00', at: '20:50', plannedTime: '22:30' });
		expect(listPendingTimes(app.fakes)).toEqual([NEXT_MORNING]);
	});

	test('moves a closing summary that is still ahead', async () => {
		const app = await changeClosingTime({ from: '21:00', to: '22:00', at: '20:30', plannedTime: '22:30' });
		expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T21:45`, NEXT_MORNING]);
	});

	test('gives a second closing summary to a card that was edited after the first', async () => {
		const app = await changeClosingTime({ from: '21:00', to: '22:00', at: '20:50', plannedTime: null });
		await updateCard(app.context, 'Call', { plannedTime: '22:30' });
		await app.waitUntilIdle();
		expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T21:45`, NEXT_MORNING]);
	});
});

describe.each([
	['a card', 'Pills', undefined, fields => ({ cards: [buildTestCard('Pills', { plannedDate: TODAY, ...fields })] })],
	['one occurrence', `Pills_${TODAY}`, 'single', buildDailySeries],
	['a series', `Pills_${TODAY}`, 'series', buildDailySeries],
])('switching ignoresClosingTime of %s after its 22:30 reminder time', (_, cardId, scope, buildRows) => {
	async function listTimesAfterSwitch(ignoresClosingTime) {
		const rows = buildRows({ plannedTime: '22:30', ignoresClosingTime: !ignoresClosingTime });
		const app = await startPermittedApp({ rows, now: `${TODAY}T22:10` });
		await app.setClock(`${TODAY}T22:40`);
		await updateCard(app.context, cardId, { ignoresClosingTime }, { scope });
		await app.waitUntilIdle();
		return listPendingTimes(app.fakes);
	}

	test('on keeps the reminder that waits for the morning', async () => {
		expect(await listTimesAfterSwitch(true)).toContain(NEXT_MORNING);
	});

	test('off does not repeat the reminder that has fired', async () => {
		expect(await listTimesAfterSwitch(false)).not.toContain(NEXT_MORNING);
	});
});

test("with a 04:00 day start, a launch at 04:30 keeps last night's deferred reminder of a daily card", async () => {
	const rows = buildTestSeries('Pills', { freq: 'daily', startDate: TODAY }, { plannedTime: '23:00' });
	const app = await startPermittedApp({ rows, settings: { dayStartTime: '04:00' } });
	await app.relaunch('2027-01-14T04:30');
	expect(listPendingTimes(app.fakes)[0]).toBe(NEXT_MORNING);
});

describe('the closing summary', () => {
	const ESSAY = buildTestCard('Essay', buildDeadline(TODAY, '23:59'));
	const TABLET = buildTestCard('Tablet', { plannedDate: TODAY, plannedTime: '22:30' });

	async function deliverSummary(cards) {
		const app = await startPermittedApp({ rows: { cards } });
		await app.setClock(`${TODAY}T21:45`);
		return app;
	}

	test("names the night's cards in the order of their times", async () => {
		const app = await deliverSummary([ESSAY, TABLET]);
		expect(app.fakes.notifier.delivered).toMatchObject([
			{ body: { title: 'Last call: 2 cards', text: 'Tablet · Planned for 22:30\nEssay · Due at 23:59', cardId: null } },
		]);
	});

	test.each([
		['07:59', true],
		['08:00', false],
	])('at %s the next day is shown: %s', async (time, isShown) => {
		const app = await deliverSummary([ESSAY, TABLET]);
		await app.setClock(`2027-01-14T${time}`);
		expect(app.fakes.notifier.delivered.some(({ body }) => body.cardId === null)).toBe(isShown);
	});

	test('counts the cards beyond five', async () => {
		const app = await deliverSummary(Array.from({ length: 8 }, (_, index) => ({ ...ESSAY, id: `Essay ${index}` })));
		expect(app.fakes.notifier.delivered[0].body.text).toMatch(/\nand 3 more$/);
	});

	test("of one card has that card's buttons", async () => {
		const app = await deliverSummary([ESSAY]);
		expect(app.fakes.notifier.delivered).toMatchObject([{ body: { title: 'Essay', cardId: 'Essay' } }]);
	});

	test.each([
		[['Essay'], 1],
		[['Essay', 'Tablet'], 0],
	])('after completing %j, %d is shown', async (cardIds, expectedCount) => {
		const app = await deliverSummary([ESSAY, TABLET]);
		await completeCard(app.context, cardIds);
		await app.waitUntilIdle();
		expect(app.fakes.notifier.delivered).toHaveLength(expectedCount);
	});
});
