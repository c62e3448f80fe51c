import { completeCard, reopenCard } from '@/services/cards/completeCard';
import { purgeCard } from '@/services/cards/purgeCards';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { startFocus } from '@/services/focus/sessionActions';
import { readDayReview, readYearReview } from '@/services/review/readReview';
import { buildDoneCard, buildSession } from '@/test/support/backupBuilders';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';
import { setTimeZone } from '@/test/support/timeZones';

function readDay(app, date = app.state.planningDate) {
	return readDayReview(app.context, date);
}

function readYear(app, year = 2027) {
	return readYearReview(app.context, year, app.state.planningDate);
}

/** Completes one new card at each local time, through the services. */
async function startAppWithCompletions(localTimes) {
	const app = await startTestApp({ now: localTimes[0] });
	for (const localTime of localTimes) {
		await app.setClock(localTime);
		await completeCard(app.context, await app.addCard({ title: localTime }));
	}
	await app.waitUntilIdle();
	return app;
}

test('a day lists its cards, latest first', async () => {
	const app = await startAppWithCompletions(['2027-01-12T23:59', '2027-01-13T08:40', '2027-01-13T09:12']);
	expect((await readDay(app)).cards.map(card => card.title)).toEqual(['2027-01-13T09:12', '2027-01-13T08:40']);
});

test('a day sums its focus minutes, sessions that stopped early included', async () => {
	const focusSessions = [buildSession('full'), buildSession('stopped', { minutes: 10, completed: false })];
	const app = await startTestApp({ rows: { focusSessions } });
	expect((await readDay(app, '2027-01-04')).focusMinutes).toBe(35);
});

test('a streak continues across New Year', async () => {
	const app = await startAppWithCompletions(['2026-12-30T12:00', '2026-12-31T23:59', '2027-01-01T00:00']);
	expect(await readYear(app)).toMatchObject({ longestStreakLength: 3, currentStreakLength: 3 });
});

test.each([
	['America/New_York', ['2027-03-13T23:50', '2027-03-14T23:50', '2027-03-15T00:10']],
	['America/New_York', ['2027-11-06T00:10', '2027-11-07T00:10', '2027-11-07T23:50', '2027-11-08T23:50']],
	['America/Havana', ['2027-03-13T23:50', '2027-03-14T01:00', '2027-03-15T00:10']],
	['Pacific/Auckland', ['2027-04-03T00:10', '2027-04-04T23:50', '2027-04-05T00:10']],
])('a streak continues across a DST change in %s (%#)', async (timeZone, localTimes) => {
	setTimeZone(timeZone);
	const app = await startAppWithCompletions(localTimes);
	expect((await readYear(app)).longestStreakLength).toBe(3);
});

test('a date without a completion ends a streak', async () => {
	const app = await startAppWithCompletions(['2027-01-01T09:00', '2027-01-02T09:00', '2027-01-04T09:00']);
	expect(await readYear(app)).toMatchObject({ longestStreakLength: 2, currentStreakLength: 1 });
});

test('focus alone does not make a streak', async () => {
	const app = await startTestApp({ rows: { focusSessions: [buildSession('session')] } });
	expect(await readYear(app)).toMatchObject({ longestStreakLength: 0, firstDate: '2027-01-04' });
});

test('an undone completion leaves no history', async () => {
	const app = await startAppWithCompletions(['2027-01-13T09:00']);
	await app.undo();
	expect(await readYear(app)).toMatchObject({ activity: new Map(), currentStreakLength: 0, firstDate: null });
});

test('a reopened card leaves the date on which it was done', async () => {
	const app = await startTestApp({ rows: { cards: [buildDoneCard('card', '2027-01-04')] } });
	await reopenCard(app.context, 'card');
	expect(await readDay(app, '2027-01-04')).toMatchObject({ doneCount: 0, cards: [] });
});

test('a focus session across midnight counts once, on the date on which it started', async () => {
	const app = await startTestApp({ now: '2027-01-13T23:50', rows: { cards: [buildTestCard('card')] } });
	await startFocus(app.context, 'card', 25);
	await app.relaunch('2027-01-14T00:30');
	expect([...(await readYear(app)).activity]).toEqual([['2027-01-13', { doneCount: 0, focusMinutes: 25 }]]);
});

test('the focus minutes of a purged card stay', async () => {
	const rows = { cards: [buildTestCard('card')], focusSessions: [buildSession('session', { cardId: 'card' })] };
	const app = await startTestApp({ rows });
	await softDeleteCard(app.context, 'card');
	await purgeCard(app.context, 'card');
	expect((await readDay(app, '2027-01-04')).focusMinutes).toBe(25);
});

test('history is unchanged by a change of time zone', async () => {
	setTimeZone('America/New_York');
	const app = await startAppWithCompletions(['2026-12-31T23:30', '2027-01-01T00:30']);
	setTimeZone('Asia/Shanghai');
	await app.relaunch();
	expect([...(await readYear(app, 2026)).activity.keys()]).toEqual(['2026-12-31']);
	expect(await readYear(app)).toMatchObject({ longestStreakLength: 2 });
});

describe('after a flight from Los Angeles that skips 11 February', () => {
	async function startAppInSydney() {
		setTimeZone('America/Los_Angeles');
		const app = await startAppWithCompletions(['2027-02-09T18:00', '2027-02-10T18:00']);
		setTimeZone('Australia/Sydney');
		await app.relaunch('2027-02-12T09:00');
		return app;
	}

	test('the streak holds on the day of arrival', async () => {
		expect((await readYear(await startAppInSydney())).currentStreakLength).toBe(2);
	});

	test('a completion on the day of arrival continues the streak', async () => {
		const app = await startAppInSydney();
		await completeCard(app.context, await app.addCard({ title: 'Unpack' }));
		expect(await readYear(app)).toMatchObject({ longestStreakLength: 3, currentStreakLength: 3 });
	});

	test('a whole day in Sydney without a completion ends the streak', async () => {
		const app = await startAppInSydney();
		await app.setClock('2027-02-13T09:00');
		expect((await readYear(app)).currentStreakLength).toBe(0);
	});
});

test('a completion before the day starts counts for the day before', async () => {
	const app = await startTestApp({ now: '2027-01-14T01:00', settings: { dayStartTime: '04:00' } });
	await completeCard(app.context, await app.addCard({ title: 'Read' }));
	expect(await readDay(app)).toMatchObject({ date: '2027-01-13', doneCount: 1 });
});

test('reading a year loads no history into the store', async () => {
	const app = await startTestApp({ rows: { cards: [buildDoneCard('card', '2027-01-04')] } });
	await readYear(app);
	expect(app.state.tables.cards.size).toBe(0);
});
