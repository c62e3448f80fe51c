import { defineTask } from 'expo-task-manager';

import { defineBackgroundTasks } from '@/adapters/reminders/defineBackgroundTasks';
import { stopApp } from '@/services/app/initializeApp';
import { buildTestCard } from '@/test/support/builders';
import { buildTestLocation, listPendingTimes, startPermittedApp } from '@/test/support/reminders';

jest.mock('expo-location', () => ({ GeofencingEventType: { Enter: 1, Exit: 2 } }));
jest.mock('expo-notifications', () => ({ DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT' }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const ENTER = { eventType: 1, region: { identifier: 'Parcel location' } };
const EXIT = { ...ENTER, eventType: 2 };

let app;

function runTask(name, data, error = null) {
	const [, executor] = defineTask.mock.calls.findLast(([taskName]) => taskName === name);
	return executor({ data, error });
}

/** Android passes the data as a JSON string. */
function pressAction(actionIdentifier) {
	const dataString = JSON.stringify({ cardId: 'Parcel', fireAt: '2027-01-13T15:00:00.000Z' });
	const request = { identifier: 'planned:Parcel', content: { title: 'Parcel', dataString } };
	return runTask('notification-action', { actionIdentifier, notification: { request } });
}

async function readStoredRows() {
	await app.launch();
	return app.readRows();
}

// The app schedules the reminder and is terminated. The reminder then fires, and a task starts a new process.
beforeEach(async () => {
	const cards = [buildTestCard('Parcel', { plannedDate: '2027-01-13', plannedTime: '10:00' })];
	app = await startPermittedApp({ rows: { cards, locationReminders: [buildTestLocation('Parcel')] } });
	await stopApp(app.context);
	app.fakes.lifecycle.setForeground(false);
	app.fakes.clock.setNow('2027-01-13T10:01');
	defineBackgroundTasks(app.fakes);
});

test('Done completes the card and dismisses the notification', async () => {
	await pressAction('complete');
	expect(app.fakes.notifier.delivered).toEqual([]);
	expect((await readStoredRows()).cards).toMatchObject([{ status: 'done' }]);
});

test("Tomorrow has scheduled tomorrow's reminder by the time the task returns", async () => {
	await pressAction('postpone');
	expect(listPendingTimes(app.fakes)).toEqual(['2027-01-14T10:00']);
});

test('Tomorrow reported twice counts once', async () => {
	await Promise.all([pressAction('postpone'), pressAction('postpone')]);
	expect((await readStoredRows()).cards).toMatchObject([{ plannedDate: '2027-01-14', rescheduleCount: 1 }]);
});

test('the notification stays when the write fails', async () => {
	await app.launch();
	jest.spyOn(app.context.database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));
	await pressAction('complete');
	expect(app.fakes.notifier.delivered).toHaveLength(1);
});

test('a task on a new day deals no hand', async () => {
	app.fakes.clock.setNow('2027-01-14T09:00');
	await runTask('geofence', EXIT);
	expect((await readStoredRows()).hands.map(({ date }) => date)).not.toContain('2027-01-14');
});

test('entering a region alerts', async () => {
	await runTask('geofence', ENTER);
	expect(app.fakes.notifier.calls).toContainEqual({ method: 'present', id: 'location:Parcel' });
});

test.each([
	['leaving a region', EXIT, null],
	['a monitoring error', null, { message: 'Geofencing not available.' }],
])('%s does not alert', async (_name, data, error) => {
	await runTask('geofence', data, error);
	expect(app.fakes.notifier.calls.map(({ method }) => method)).not.toContain('present');
});
