import { pauseFocus, resumeFocus, startFocus, stopFocus } from '@/services/focus/sessionActions';
import { getFocusMinutes } from '@/services/focus/sessionResults';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

import { readSessions, runAt, startFocusedApp, toInstant } from './startFocusedApp';

test('stopping early logs the minutes with completed: false', async () => {
	const app = await startFocusedApp();
	await runAt(app, '10:12', stopFocus);
	expect(await readSessions(app)).toMatchObject([{ minutes: 12, completed: false, endedAt: toInstant('10:12') }]);
});

test('a pause moves the end and is not logged', async () => {
	const app = await startFocusedApp();
	await runAt(app, '10:10', pauseFocus);
	await runAt(app, '10:30', resumeFocus);
	await app.setClock(toInstant('11:00'));
	expect(await readSessions(app)).toMatchObject([{ minutes: 25, completed: true, endedAt: toInstant('10:45') }]);
});

test('a paused session is still paused after a relaunch', async () => {
	const app = await startFocusedApp();
	await runAt(app, '10:10', pauseFocus);
	await app.relaunch('2027-01-14T08:00');
	expect(await readSessions(app)).toMatchObject([{ endedAt: null, pausedAt: toInstant('10:10') }]);
});

test('no second session starts while one is active', async () => {
	const app = await startFocusedApp();
	expect(await startFocus(app.context, 'Read', 25)).toBe(false);
	expect(await readSessions(app)).toHaveLength(1);
});

test('a double tap starts one session', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Write')] } });
	await Promise.all([startFocus(app.context, 'Write', 25), startFocus(app.context, 'Write', 25)]);
	expect(await readSessions(app)).toHaveLength(1);
});

test.each([4, 91, NaN])('a length of %d minutes is refused', async plannedMin => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Write')] } });
	expect(await startFocus(app.context, 'Write', plannedMin)).toBe(false);
	expect(app.state.toast.tone).toBe('error');
});

test('no session starts on a done card', async () => {
	const card = buildTestCard('Write', { status: 'done', doneAt: toInstant('08:00'), doneDate: '2027-01-13' });
	const app = await startTestApp({ rows: { cards: [card] } });
	expect(await startFocus(app.context, 'Write', 25)).toBe(false);
});

test('starting asks for the notification permission', async () => {
	const app = await startFocusedApp();
	expect(app.fakes.permissions.promptedNames).toEqual(['notifications']);
});

test('a session across midnight counts on the date of its start', async () => {
	const app = await startFocusedApp({ now: '2027-01-13T23:50' });
	await app.setClock('2027-01-14T00:30');
	expect(await readSessions(app)).toMatchObject([{ localDate: '2027-01-13', minutes: 25 }]);
});

test("a card's focus minutes are the sum of its sessions", async () => {
	const app = await startFocusedApp();
	await runAt(app, '10:30', context => startFocus(context, 'Write', 25));
	await runAt(app, '10:40', stopFocus);
	expect([await getFocusMinutes(app.context, 'Write'), await getFocusMinutes(app.context, 'Read')]).toEqual([35, 0]);
});

describe('a session on an occurrence', () => {
	const rows = buildTestSeries('Stretch', { freq: 'daily', startDate: '2027-01-13' });

	test('materializes a virtual one', async () => {
		const app = await startTestApp({ rows });
		await startFocus(app.context, 'Stretch_2027-01-15', 25);
		expect((await app.readRows()).cards).toContainEqual(expect.objectContaining({ id: 'Stretch_2027-01-15' }));
	});

	test('is logged although its card has lapsed', async () => {
		const app = await startTestApp({ rows });
		await startFocus(app.context, 'Stretch_2027-01-13', 25);
		await app.relaunch('2027-01-14T09:00');
		expect(await readSessions(app)).toMatchObject([{ cardId: null, minutes: 25, completed: true }]);
	});
});
