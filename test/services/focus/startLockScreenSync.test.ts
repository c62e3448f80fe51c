import { completeCard } from '@/services/cards/completeCard';
import { pauseFocus, resumeFocus, stopFocus } from '@/services/focus/sessionActions';
import { updateSettings } from '@/services/settings/updateSettings';

import { readSessions, runAt, startFocusedApp, toInstant } from './startFocusedApp';

const denyNotifications = fakes => (fakes.permissions.statuses.notifications = 'denied');

test('a session shows its card and its end on the lock screen', async () => {
	const app = await startFocusedApp();
	expect(app.fakes.focusCountdown.content).toMatchObject({
		title: 'Write',
		statusText: 'Ends at 10:25',
		timer: { isPaused: false, endsAtMs: Date.parse(toInstant('10:25')) },
	});
});

test('closing time does not move the end alert', async () => {
	const app = await startFocusedApp({ now: '2027-01-13T20:50', settings: { closingTime: '21:00' } });
	expect(app.fakes.focusAlert.request).toEqual({
		fireAt: toInstant('21:15'),
		title: 'Time is up: 25 min of focus',
		body: 'Write',
	});
});

test('a pause freezes the countdown and cancels the alert', async () => {
	const app = await startFocusedApp();
	await runAt(app, '10:10', pauseFocus);
	expect(app.fakes.focusCountdown.content.statusText).toBe('Paused · 15:00 left');
	expect(app.fakes.focusAlert.request).toBeNull();
});

test('resuming schedules the alert for the new end', async () => {
	const app = await startFocusedApp();
	await runAt(app, '10:10', pauseFocus);
	await runAt(app, '10:30', resumeFocus);
	expect(app.fakes.focusAlert.request.fireAt).toBe(toInstant('10:45'));
});

test.each([
	['stopping', stopFocus],
	['completing the card', context => completeCard(context, 'Write')],
])('%s removes the countdown and the alert', async (_, action) => {
	const app = await startFocusedApp();
	await runAt(app, '10:10', action);
	expect([app.fakes.focusCountdown.content, app.fakes.focusAlert.request]).toEqual([null, null]);
});

test('the end removes the countdown and lets the alert sound', async () => {
	const app = await startFocusedApp();
	await app.setClock(toInstant('10:25'));
	expect(app.fakes.focusCountdown.content).toBeNull();
	expect(app.fakes.focusAlert.request).not.toBeNull();
});

test('the countdown follows the language', async () => {
	const app = await startFocusedApp();
	await runAt(app, '10:01', context => updateSettings(context, { language: 'zh-Hans' }));
	expect(app.fakes.focusCountdown.content.label).toBe('专注');
});

test('without the notification permission the session runs with no alert', async () => {
	const app = await startFocusedApp({ prepare: denyNotifications });
	expect(app.fakes.focusAlert.request).toBeNull();
	expect(await readSessions(app)).toMatchObject([{ endedAt: null }]);
});

test('granting the permission later schedules the alert', async () => {
	const app = await startFocusedApp({ prepare: denyNotifications });
	app.fakes.permissions.statuses.notifications = 'granted';
	await runAt(app, '10:05', () => app.fakes.lifecycle.setForeground(true));
	expect(app.fakes.focusAlert.request.fireAt).toBe(toInstant('10:25'));
});

test('a countdown that fails shows a toast and leaves the alert', async () => {
	const prepare = fakes => jest.spyOn(fakes.focusCountdown, 'show').mockRejectedValue(new Error('start failed'));
	const app = await startFocusedApp({ prepare });
	expect(app.state.toast.tone).toBe('error');
	expect(app.fakes.focusAlert.request).not.toBeNull();
});
