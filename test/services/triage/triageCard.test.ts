import { listDeckCards } from '@/lib/deck/listOpenCards';
import { listStaleCards } from '@/lib/triage/listStaleCards';
import { isSuccess } from '@/services/actions/runAction';
import { delegateCard, keepCard, planCardForToday, scheduleCard } from '@/services/triage/triageCard';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const STALE_FIELDS = { lastTouchedAt: '2026-11-01T12:00:00.000Z', plannedDate: '2027-01-13' };
const rows = { cards: [buildTestCard('top', { priority: 3 }), buildTestCard('stale', STALE_FIELDS)] };

function startTriage() {
	return startTestApp({ rows, settings: { dealSize: 1 } });
}

test('Do now adds the card to the hand', async () => {
	const app = await startTriage();
	await planCardForToday(app.context, 'stale');
	expect(app.listHandTitles()).toEqual(['top', 'stale']);
});

test('Do now after closing time leaves the hand unchanged', async () => {
	const app = await startTriage();
	await app.setClock('2027-01-13T22:30');
	await planCardForToday(app.context, 'stale');
	expect(app.listHandTitles()).toEqual(['top']);
});

test('scheduling a card for the date that it already has ends its staleness', async () => {
	const app = await startTriage();
	await scheduleCard(app.context, 'stale', '2027-01-13', null);
	expect(app.select(listStaleCards)).toEqual([]);
});

test.each([
	['2027-01-19T09:00', []],
	['2027-01-20T09:00', ['Lin']],
])('the delegated cards in the deck at %s are with %j', async (now, expectedPeople) => {
	const app = await startTriage();
	await delegateCard(app.context, 'stale', ' @Lin ');
	await app.relaunch(now);
	expect(app.select(listDeckCards).flatMap(card => card.delegatedTo ?? [])).toEqual(expectedPeople);
});

test('delegating to an empty name is refused', async () => {
	const app = await startTriage();
	expect(isSuccess(await delegateCard(app.context, 'stale', '@'))).toBe(false);
});

test('a delegated card is snoozed until its follow-up date', async () => {
	const app = await startTriage();
	await delegateCard(app.context, 'stale', 'Lin', '2027-02-03');
	expect((await app.getCard('stale')).snoozeUntil).toBe('2027-02-03');
});

test.each([
	['2027-01-26T09:00', false],
	['2027-01-27T09:00', true],
])('whether a kept card is stale at %s is %s', async (now, expectedIsStale) => {
	const app = await startTriage();
	await keepCard(app.context, 'stale', 'stale');
	await app.relaunch(now);
	expect(app.select(listStaleCards).some(card => card.id === 'stale')).toBe(expectedIsStale);
});

test.each([
	['stale', '2027-01-13'],
	['missedPlans', null],
])('keeping a card from the source %s leaves the plan %s', async (source, expectedDate) => {
	const app = await startTriage();
	await keepCard(app.context, 'stale', source);
	expect((await app.getCard('stale')).plannedDate).toBe(expectedDate);
});
