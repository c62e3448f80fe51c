import { completeCard } from '@/services/cards/completeCard';
import { updateSettings } from '@/services/settings/updateSettings';
import { selectIsClosed } from '@/store/selectors';
import { buildTestCard } from '@/test/support/builders';
import { createTestAdapters, startTestApp, TestApp } from '@/test/support/startTestApp';
import { setTimeZone } from '@/test/support/timeZones';

const rows = { cards: [buildTestCard('a', { priority: 3 }), buildTestCard('b', { priority: 2 }), buildTestCard('c')] };
const settings = { dealSize: 2 };

async function listHandDates(app) {
	return (await app.readRows()).hands.map(hand => hand.date);
}

test('the first launch of a date deals a hand', async () => {
	expect((await startTestApp({ rows, settings })).listHandTitles()).toEqual(['a', 'b']);
});

test('cards added on the first day are not dealt by themselves', async () => {
	const app = await startTestApp();
	await app.addCard({ title: 'new' });
	await app.relaunch('2027-01-13T15:00');
	expect(app.listHandTitles()).toEqual([]);
});

test('a hand does not refill after a relaunch', async () => {
	const app = await startTestApp({ rows, settings });
	await completeCard(app.context, 'a');
	await app.relaunch();
	expect(app.listHandTitles()).toEqual(['b']);
});

test('unfinished cards are candidates again the next day', async () => {
	const app = await startTestApp({ rows, settings });
	await completeCard(app.context, 'a');
	await app.relaunch('2027-01-14T08:00');
	expect(app.listHandTitles()).toEqual(['b', 'c']);
});

test('being dealt does not touch a card', async () => {
	const app = await startTestApp({ rows, settings });
	expect((await app.getCard('a')).lastTouchedAt).toBe(rows.cards[0].lastTouchedAt);
});

describe('open from 23:58 until 00:02', () => {
	async function advancePastMidnight() {
		const app = await startTestApp({ rows, settings, now: '2027-01-13T23:58' });
		for (const time of ['00:00', '00:01', '00:02']) await app.setClock(`2027-01-14T${time}`);
		return app;
	}

	test('exactly one hand is dealt', async () => {
		expect(await listHandDates(await advancePastMidnight())).toEqual(['2027-01-14']);
	});

	test('the closed period ends', async () => {
		expect(selectIsClosed((await advancePastMidnight()).state)).toBe(false);
	});
});

test('a first launch after closing time deals nothing', async () => {
	expect((await startTestApp({ rows, now: '2027-01-13T22:00' })).listHandTitles()).toEqual([]);
});

test('a closing time of 24:00 never closes', async () => {
	const app = await startTestApp({ rows, settings: { closingTime: '24:00' }, now: '2027-01-13T23:59' });
	expect(app.listHandTitles()).toHaveLength(3);
});

test('moving the closing time later deals the hand that was withheld', async () => {
	const app = await startTestApp({ rows, settings, now: '2027-01-13T22:15' });
	await updateSettings(app.context, { closingTime: '23:00' });
	expect(app.listHandTitles()).toEqual(['a', 'b']);
});

describe('launched in the background', () => {
	async function launchInBackground() {
		const fakes = await createTestAdapters({ rows, settings });
		fakes.lifecycle.setForeground(false);
		return new TestApp(fakes).launch();
	}

	test('no hand is dealt', async () => {
		expect(await listHandDates(await launchInBackground())).toEqual([]);
	});

	test('coming to the foreground deals it', async () => {
		const app = await launchInBackground();
		app.fakes.lifecycle.setForeground(true);
		await app.waitUntilIdle();
		expect(app.listHandTitles()).toEqual(['a', 'b']);
	});
});

test('a westward time zone change into a date that has a hand reuses that hand', async () => {
	setTimeZone('Asia/Shanghai');
	const app = await startTestApp({ rows, settings });
	await completeCard(app.context, 'a');
	await app.relaunch('2027-01-14T08:00');
	setTimeZone('America/New_York');
	await app.relaunch();
	expect([app.state.planningDate, app.listHandTitles()]).toEqual(['2027-01-13', ['b']]);
});
