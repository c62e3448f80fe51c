import { dismissToast } from '@/services/actions/toasts';
import { completeCard } from '@/services/cards/completeCard';
import { purgeCard } from '@/services/cards/purgeCards';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { startFocus } from '@/services/focus/sessionActions';

import { readSessions, runAt, startFocusedApp, toInstant } from './startFocusedApp';

afterEach(() => jest.useRealTimers());

test('25 minutes started at 10:00 and opened at 10:40 are one completed session ending 10:25', async () => {
	const app = await startFocusedApp();
	await app.relaunch(toInstant('10:40'));
	await app.relaunch(toInstant('10:41'));
	expect(await readSessions(app)).toMatchObject([{ minutes: 25, completed: true, endedAt: toInstant('10:25') }]);
});

test('a session that ends between two minutes is logged at its end, with a haptic', async () => {
	const app = await startFocusedApp({ now: '2027-01-13T10:00:20' });
	jest.useFakeTimers();
	await app.setClock(toInstant('10:25:00'));
	await app.setClock(toInstant('10:25:20'));
	await jest.advanceTimersByTimeAsync(21_000);
	expect(await readSessions(app)).toMatchObject([{ completed: true }]);
	expect(app.fakes.haptics.playedEffects).toEqual(['success']);
});

test('a session that ends in the background is logged on return', async () => {
	const app = await startFocusedApp();
	app.fakes.lifecycle.setForeground(false);
	await app.setClock(toInstant('10:40'));
	app.fakes.lifecycle.setForeground(true);
	expect(await readSessions(app)).toMatchObject([{ endedAt: toInstant('10:25') }]);
});

test('a failed write is retried in the next minute', async () => {
	const app = await startFocusedApp();
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await app.setClock(toInstant('10:40'));
	expect(await readSessions(app)).toMatchObject([{ endedAt: null }]);
	await app.setClock(toInstant('10:41'));
	expect(await readSessions(app)).toMatchObject([{ endedAt: toInstant('10:25') }]);
});

describe.each([
	['completed', completeCard],
	['burned', softDeleteCard],
])('when the card is %s at 10:10', (_, finishCard) => {
	const loggedSession = { cardId: 'Write', minutes: 10, completed: false, endedAt: toInstant('10:10') };
	let app;

	beforeEach(async () => {
		app = await startFocusedApp();
		await runAt(app, '10:10', context => finishCard(context, 'Write'));
	});

	test('the session is logged once undo has expired', async () => {
		dismissToast(app.context, app.state.toast.id);
		expect(await readSessions(app)).toMatchObject([loggedSession]);
	});

	test('undo continues the session', async () => {
		await app.undo();
		expect(await readSessions(app)).toMatchObject([{ endedAt: null }]);
		expect(app.fakes.focusAlert.request.fireAt).toBe(toInstant('10:25'));
	});

	test('the session is logged after the app is killed', async () => {
		await app.relaunch(toInstant('12:00'));
		expect(await readSessions(app)).toMatchObject([loggedSession]);
	});

	test('a session on another card can start at once', async () => {
		await startFocus(app.context, 'Read', 25);
		expect(await readSessions(app)).toMatchObject([loggedSession, { cardId: 'Read', endedAt: null }]);
	});
});

test('the session of a purged card keeps its minutes', async () => {
	const app = await startFocusedApp();
	await runAt(app, '10:10', context => softDeleteCard(context, 'Write'));
	await purgeCard(app.context, 'Write');
	expect(await readSessions(app)).toMatchObject([{ cardId: null, minutes: 10 }]);
});
