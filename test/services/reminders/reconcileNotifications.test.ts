import { buildDeadline } from '@/lib/cards/deadline';
import { completeCard } from '@/services/cards/completeCard';
import { postponeCard } from '@/services/cards/rescheduleCard';
import { snoozeCard } from '@/services/cards/snoozeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { updateCard } from '@/services/cards/updateCard';
import { setDailyHandNotification, updateSettings } from '@/services/settings/updateSettings';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { listPendingTimes, returnToForeground, startPermittedApp } from '@/test/support/reminders';
import { setTimeZone } from '@/test/support/timeZones';

const TODAY = '2027-01-13';

function startWithCard(fields = {}, options = {}) {
	const card = buildTestCard('Call', { plannedDate: TODAY, plannedTime: '10:00', ...fields });
	return startPermittedApp({ rows: { cards: [card] }, ...options });
}

function startWithDailySeries(plannedTime, options = {}) {
	const rows = buildTestSeries('Pills', { freq: 'daily', startDate: TODAY }, { plannedTime });
	return startPermittedApp({ rows, ...options });
}

test.each([
	[{}, ['Planned for 10:00']],
	[{ plannedTime: '23:00' }, ['Last call · Planned for 23:00', 'Planned for 23:00 last night']],
	[{ plannedTime: null, ...buildDeadline(TODAY, '18:00') }, ['Due today at 18:00', 'Due at 18:00']],
	[
		{ plannedTime: null, ...buildDeadline(TODAY, '23:59') },
		['Last call · Due at 23:59', 'Was due at 23:59 last night'],
	],
	[{ plannedTime: null, ...buildDeadline('2027-01-15', null) }, ['Due today']],
	[{ ...buildDeadline('2027-01-17', null), reminderOffsets: [2880, 1440] }, ['Due Sun 17 Jan', 'Due tomorrow']],
	[{ plannedDate: null, plannedTime: null, extraReminderAt: '2027-01-13T20:00:00.000Z' }, ['You asked to be reminded']],
])('the notifications of %j read %j', async (fields, texts) => {
	const app = await startWithCard(fields);
	expect(app.fakes.notifier.pending.map(({ body }) => body.text)).toEqual(texts);
});

test.each([completeCard, softDeleteCard])('%p cancels the reminder', async finishCard => {
	const app = await startWithCard();
	await finishCard(app.context, 'Call');
	await app.waitUntilIdle();
	expect(app.fakes.notifier.pending).toEqual([]);
});

test('undo restores the reminder', async () => {
	const app = await startWithCard();
	await completeCard(app.context, 'Call');
	await app.waitUntilIdle();
	await app.undo();
	await app.waitUntilIdle();
	expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T10:00`]);
});

test('postponing replaces the reminder with one call', async () => {
	const app = await startWithCard();
	app.fakes.notifier.calls.length = 0;
	await postponeCard(app.context, 'Call');
	await app.waitUntilIdle();
	expect(app.fakes.notifier.calls).toEqual([
		{ method: 'schedule', id: 'planned:Call', fireAt: new Date('2027-01-14T10:00').toISOString() },
	]);
});

test('a change that affects no reminder makes no notifier call', async () => {
	const app = await startWithCard();
	app.fakes.notifier.calls.length = 0;
	await updateCard(app.context, 'Call', { notes: 'About Sunday' });
	await app.waitUntilIdle();
	expect(app.fakes.notifier.calls).toEqual([]);
});

test('a new title reaches the pending notification', async () => {
	const app = await startWithCard();
	await updateCard(app.context, 'Call', { title: 'Call Mum' });
	await app.waitUntilIdle();
	expect(app.fakes.notifier.pending[0].body.title).toBe('Call Mum');
});

test('a change of language translates the text and the buttons', async () => {
	const app = await startWithCard();
	await updateSettings(app.context, { language: 'zh-Hans' });
	await app.waitUntilIdle();
	expect(app.fakes.notifier.pending[0].body.text).toBe('计划在 10:00');
	expect(app.fakes.notifier.labels).toEqual({
		channelName: '提醒',
		complete: '完成',
		remindLater: '15 分钟后',
		postpone: '明天',
	});
});

test('a later closing time returns a deferred reminder to its own time', async () => {
	const app = await startWithCard({ plannedTime: '22:00' }, { settings: { closingTime: '21:00' } });
	await updateSettings(app.context, { closingTime: '23:00' });
	await app.waitUntilIdle();
	expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T22:00`]);
});

test('an occurrence postponed onto the next one leaves one reminder on that day', async () => {
	const app = await startWithDailySeries('10:00');
	await postponeCard(app.context, `Pills_${TODAY}`);
	await app.waitUntilIdle();
	expect(listPendingTimes(app.fakes).slice(0, 2)).toEqual(['2027-01-14T10:00', '2027-01-15T10:00']);
});

test("a launch at 00:30 keeps last night's deferred reminder of a daily card", async () => {
	const app = await startWithDailySeries('23:00');
	await app.relaunch('2027-01-14T00:30');
	expect(listPendingTimes(app.fakes).slice(0, 2)).toEqual(['2027-01-14T08:00', '2027-01-14T21:45']);
});

test('returning to the foreground refills the set to 60', async () => {
	const app = await startWithDailySeries('10:00');
	await app.setClock(`${TODAY}T10:30`);
	await returnToForeground(app);
	expect(app.fakes.notifier.pending).toHaveLength(60);
});

test('on Android the set holds 496', async () => {
	const app = await startWithDailySeries('10:00', { pendingLimit: 500 });
	expect(app.fakes.notifier.pending).toHaveLength(496);
});

test('a change of time zone moves the reminder without changing its text', async () => {
	const app = await startWithCard({ plannedDate: '2027-01-20' });
	app.fakes.notifier.calls.length = 0;
	setTimeZone('Asia/Shanghai');
	await returnToForeground(app);
	expect(app.fakes.notifier.calls).toEqual([
		{ method: 'reschedule', id: 'planned:Call', fireAt: '2027-01-20T02:00:00.000Z' },
	]);
});

test('only the last reminder of a full set asks the user to open the app', async () => {
	const app = await startWithDailySeries('10:00');
	expect(app.fakes.notifier.pending.slice(-2).map(({ body }) => body.text)).toEqual([
		'Planned for 10:00',
		'Planned for 10:00. Open Handful to keep reminders coming.',
	]);
});

test('a launch schedules again what Android may have dropped on a force stop', async () => {
	const app = await startWithCard();
	app.fakes.notifier.calls.length = 0;
	await app.relaunch();
	expect(app.fakes.notifier.calls).toMatchObject([{ method: 'schedule', id: 'planned:Call' }]);
});

test('a launch cancels a notification whose card no longer exists', async () => {
	const app = await startPermittedApp();
	await app.fakes.notifier.schedule('planned:Gone', '2027-02-01T00:00:00.000Z', {
		title: 'Gone',
		cardId: 'Gone',
		scheduleKeys: {},
	});
	await app.relaunch();
	expect(app.fakes.notifier.pending).toEqual([]);
});

test('granting exact alarms schedules the reminders again', async () => {
	const app = await startWithCard({}, { permissions: { exactAlarms: 'denied' } });
	app.fakes.notifier.calls.length = 0;
	app.fakes.permissions.statuses.exactAlarms = 'granted';
	await returnToForeground(app);
	expect(app.fakes.notifier.calls).toMatchObject([{ method: 'schedule', id: 'planned:Call' }]);
});

test('a reminder that Android is delivering late is not cancelled', async () => {
	const app = await startWithCard();
	app.fakes.notifier.isDeliveryDelayed = true;
	await app.relaunch(`${TODAY}T10:05`);
	expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T10:00`]);
});

test('completing a card in the app dismisses its delivered notification', async () => {
	const app = await startWithCard();
	await app.setClock(`${TODAY}T10:00`);
	expect(app.fakes.notifier.delivered).toHaveLength(1);
	await completeCard(app.context, 'Call');
	await app.waitUntilIdle();
	expect(app.fakes.notifier.delivered).toEqual([]);
});

describe('a delivered notification', () => {
	async function deliverNotification() {
		const app = await startWithCard({ plannedTime: null, ...buildDeadline(TODAY, '17:00') });
		await app.setClock(`${TODAY}T16:00`);
		return app;
	}

	test.each([
		['re-planned', context => postponeCard(context, 'Call')],
		['snoozed', context => snoozeCard(context, 'Call', '2027-01-20')],
		['given another deadline', context => updateCard(context, 'Call', buildDeadline('2027-01-20', null))],
	])('is withdrawn when its card is %s', async (_name, changeCard) => {
		const app = await deliverNotification();
		await changeCard(app.context);
		await app.waitUntilIdle();
		expect(app.fakes.notifier.delivered).toEqual([]);
	});

	test('stays when only the notes change', async () => {
		const app = await deliverNotification();
		await app.setClock(`${TODAY}T16:05`);
		await updateCard(app.context, 'Call', { notes: 'About Sunday' });
		await app.waitUntilIdle();
		expect(app.fakes.notifier.delivered).toHaveLength(1);
	});

	test("is replaced by the card's next one", async () => {
		const app = await deliverNotification();
		await app.setClock(`${TODAY}T17:00`);
		expect(app.fakes.notifier.delivered).toMatchObject([{ id: 'due:Call' }]);
	});
});

describe('the daily notification', () => {
	test('is scheduled at the chosen time, after asking for the permission', async () => {
		const app = await startPermittedApp({ permissions: { notifications: 'undetermined' } });
		await setDailyHandNotification(app.context, '07:30');
		await app.waitUntilIdle();
		expect(app.fakes.notifier.dailyNotification).toMatchObject({ time: '07:30', title: 'A new day, a new hand' });
	});

	test('stays off when the permission is refused', async () => {
		const app = await startPermittedApp({ permissions: { notifications: 'denied' } });
		expect(await setDailyHandNotification(app.context, '07:30')).toBe(false);
		expect(app.state.tables.settings.dailyHandNotificationTime).toBeNull();
	});

	test('is cancelled when turned off', async () => {
		const app = await startPermittedApp({ settings: { dailyHandNotificationTime: '07:30' } });
		await setDailyHandNotification(app.context, null);
		await app.waitUntilIdle();
		expect(app.fakes.notifier.dailyNotification).toBeNull();
	});

	test('moves to 08:00 when its time is before the day start', async () => {
		const app = await startPermittedApp({ settings: { dailyHandNotificationTime: '04:30', dayStartTime: '05:00' } });
		expect(app.fakes.notifier.dailyNotification.time).toBe('08:00');
	});
});

test('of the delivered notifications of a daily card only the latest stays', async () => {
	const app = await startWithDailySeries('10:00');
	await app.relaunch('2027-01-16T09:00');
	expect(app.fakes.notifier.delivered.map(({ body }) => body.cardId)).toEqual(['Pills_2027-01-15']);
});

describe('when scheduling fails', () => {
	async function startFailingApp() {
		const app = await startPermittedApp();
		const schedule = jest.spyOn(app.fakes.notifier, 'schedule').mockRejectedValue(new Error('Refused'));
		const cardId = await app.addCard({ title: 'Call', source: 'typed', plannedDate: TODAY, plannedTime: '10:00' });
		await app.waitUntilIdle();
		return { app, schedule, cardId };
	}

	test('a toast says so', async () => {
		const { app } = await startFailingApp();
		expect(app.state.toast.message).toMatch(/Couldn’t schedule reminders/);
	});

	test('a repeated failure leaves the undo toast', async () => {
		const { app, cardId } = await startFailingApp();
		await postponeCard(app.context, cardId);
		await app.waitUntilIdle();
		expect(app.state.toast.undoChanges).not.toBeNull();
	});

	test('the next return to the foreground retries', async () => {
		const { app, schedule } = await startFailingApp();
		schedule.mockRestore();
		await returnToForeground(app);
		expect(app.fakes.notifier.pending).toHaveLength(1);
	});
});
