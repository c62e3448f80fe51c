import { enableCalendarLog, enableSyncedCalendarLog } from '@/services/focus/calendarLog';
import { pauseFocus, resumeFocus, stopFocus } from '@/services/focus/sessionActions';

import { readSessions, runAt, startFocusedApp, toInstant } from './startFocusedApp';

function startLoggingApp({ focusCalendarOn = true, permission = 'granted' } = {}) {
	const prepare = fakes => (fakes.permissions.statuses.calendar = permission);
	return startFocusedApp({ settings: { focusCalendarOn }, prepare });
}

test('a session that ended while the app was killed gets exactly one event', async () => {
	const app = await startLoggingApp();
	await app.relaunch(toInstant('10:40'));
	await app.relaunch(toInstant('10:41'));
	expect(app.fakes.focusCalendar.events).toEqual([
		{ title: 'Write', notes: '25 min of focus', startsAt: toInstant('10:00'), endsAt: toInstant('10:25') },
	]);
	expect(await readSessions(app)).toMatchObject([{ calendarEventId: 'event-1' }]);
});

test('a double tap on Stop writes one event', async () => {
	const app = await startLoggingApp();
	await runAt(app, '10:10', context => Promise.all([stopFocus(context), stopFocus(context)]));
	expect(app.fakes.focusCalendar.events).toMatchObject([{ endsAt: toInstant('10:10') }]);
});

test('a session of less than a minute gets no event', async () => {
	const app = await startLoggingApp();
	await runAt(app, '10:00:30', stopFocus);
	expect(app.fakes.focusCalendar.events).toEqual([]);
});

test('a session that was paused overnight is an event of its focused minutes', async () => {
	const app = await startLoggingApp();
	await runAt(app, '10:10', pauseFocus);
	await app.setClock('2027-01-14T02:00');
	await resumeFocus(app.context);
	await app.setClock('2027-01-14T02:15');
	expect(app.fakes.focusCalendar.events).toMatchObject([{ startsAt: toInstant('10:00'), endsAt: toInstant('10:25') }]);
});

test('with calendar access revoked, a toast says that the session was not written', async () => {
	const app = await startLoggingApp({ permission: 'denied' });
	await app.setClock(toInstant('10:25'));
	expect(app.state.toast.message).toBe('Not in your calendar: calendar access is off.');
});

test('with logging off there is no event and no toast', async () => {
	const app = await startLoggingApp({ focusCalendarOn: false });
	await app.setClock(toInstant('10:25'));
	expect([app.fakes.focusCalendar.events, app.state.toast]).toEqual([[], null]);
});

test('a calendar that throws shows a toast and the session is still logged', async () => {
	const app = await startLoggingApp();
	app.fakes.focusCalendar.isFailing = true;
	await app.setClock(toInstant('10:25'));
	expect(app.state.toast.message).toBe('The session is logged here, but not in your calendar.');
	expect(await readSessions(app)).toMatchObject([{ completed: true, calendarEventId: null }]);
});

test('a refused permission leaves logging off', async () => {
	const app = await startLoggingApp({ focusCalendarOn: false, permission: 'denied' });
	await enableCalendarLog(app.context);
	expect(app.state.tables.settings.focusCalendarOn).toBe(false);
});

describe('a synchronized account', () => {
	test('needs consent before logging turns on', async () => {
		const app = await startLoggingApp({ focusCalendarOn: false });
		app.fakes.focusCalendar.syncedAccountName = 'iCloud';
		expect(await enableCalendarLog(app.context)).toBe('iCloud');
		expect(app.state.tables.settings.focusCalendarOn).toBe(false);
	});

	test('receives events after consent', async () => {
		const app = await startLoggingApp({ focusCalendarOn: false });
		app.fakes.focusCalendar.syncedAccountName = 'iCloud';
		await enableSyncedCalendarLog(app.context, 'iCloud');
		await app.setClock(toInstant('10:25'));
		expect(app.fakes.focusCalendar.events).toHaveLength(1);
	});

	test('that appears later receives nothing and turns logging off', async () => {
		const app = await startLoggingApp();
		app.fakes.focusCalendar.syncedAccountName = 'iCloud';
		await app.setClock(toInstant('10:25'));
		expect(app.fakes.focusCalendar.events).toEqual([]);
		expect(app.state.tables.settings.focusCalendarOn).toBe(false);
	});
});
