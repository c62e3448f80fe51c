import { runQuery } from '@/services/actions/runQuery';
import { restoreSnapshot } from '@/services/backup/importBackup';
import { createSnapshot, listSnapshots } from '@/services/backup/snapshots';
import { resolveRestoredSessions } from '@/services/focus/restoredSessions';
import { stopFocus } from '@/services/focus/sessionActions';

import { readSessions, runAt, startFocusedApp, toInstant } from './startFocusedApp';

test('restoring a snapshot from during a session keeps its 8 minutes and its one event', async () => {
	const prepare = fakes => (fakes.permissions.statuses.calendar = 'granted');
	const app = await startFocusedApp({ settings: { focusCalendarOn: true }, prepare });
	await runAt(app, '10:05', context => createSnapshot(context, 'daily'));
	await runAt(app, '10:08', stopFocus);
	const [snapshot] = await listSnapshots(app.fakes);
	await runAt(app, '12:00', context => restoreSnapshot(context, snapshot));
	expect(await readSessions(app)).toMatchObject([{ minutes: 8, completed: false }]);
	expect(app.fakes.focusCalendar.events).toHaveLength(1);
});

test.each([
	['10:20', { endedAt: null }],
	['12:00', { endedAt: toInstant('10:05'), minutes: 5 }],
])('an unknown session from a 10:05 copy, restored at %s, has %j', async (time, expected) => {
	const app = await startFocusedApp();
	const sessions = (await readSessions(app)).map(session => ({ ...session, id: 'unknown' }));
	const times = { takenAt: toInstant('10:05'), now: toInstant(time) };
	expect(await runQuery(app.context, sql => resolveRestoredSessions(sql, sessions, times))).toMatchObject([expected]);
});
