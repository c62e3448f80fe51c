import { buildDeadline } from '@/lib/cards/deadline';
import { rescheduleCard } from '@/services/cards/rescheduleCard';
import { handleNotificationAction } from '@/services/reminders/handleNotificationAction';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { listPendingTimes, startPermittedApp, toLocalDateTime } from '@/test/support/reminders';

const TODAY = '2027-01-13';
const TOMORROW = '2027-01-14';

let app;

/** Starts the app, lets the clock reach `now`, and returns the event of pressing `action` on the shown notification. */
async function prepareEvent(rows, now, action) {
	app = await startPermittedApp({ rows });
	await app.setClock(now);
	const { id, body } = app.fakes.notifier.delivered.at(-1);
	return { action, notificationId: id, cardId: body.cardId, scheduleKey: body.scheduleKeys[body.cardId] };
}

async function reportEvents(...events) {
	await Promise.all(events.map(event => handleNotificationAction(app.context, event)));
	await app.waitUntilIdle();
}

const buildRows = fields => ({ cards: [buildTestCard('Card', fields)] });

async function pressAction(action, fields, now) {
	await reportEvents(await prepareEvent(buildRows(fields), now, action));
}

describe('In 15 min', () => {
	const PLAN = { plannedDate: TODAY, plannedTime: '10:00' };

	test('fires 15 minutes after the press', async () => {
		await pressAction('remindLater', PLAN, `${TODAY}T10:07`);
		expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T10:22`]);
	});

	test('leaves the plan', async () => {
		await pressAction('remindLater', PLAN, `${TODAY}T10:07`);
		expect(await app.getCard('Card')).toMatchObject({ ...PLAN, rescheduleCount: 0 });
	});

	test('fires also when that is after closing', async () => {
		await pressAction('remindLater', { plannedDate: TODAY, plannedTime: '21:50' }, `${TODAY}T21:50`);
		expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T22:05`]);
	});

	test('is cancelled by a new plan', async () => {
		await pressAction('remindLater', PLAN, `${TODAY}T10:07`);
		await rescheduleCard(app.context, 'Card', '2027-01-20', null);
		await app.waitUntilIdle();
		expect(listPendingTimes(app.fakes)).toEqual([]);
	});
});

describe('Tomorrow', () => {
	const DEADLINE = buildDeadline(TODAY, '17:00');

	test('on a timed plan fires at that time tomorrow', async () => {
		await pressAction('postpone', { plannedDate: TODAY, plannedTime: '10:00' }, `${TODAY}T10:00`);
		expect(listPendingTimes(app.fakes)).toEqual([`${TOMORROW}T10:00`]);
	});

	test("on today's deadline fires tomorrow morning", async () => {
		await pressAction('postpone', DEADLINE, `${TODAY}T17:00`);
		expect(app.fakes.notifier.pending).toMatchObject([{ body: { text: 'Was due yesterday at 17:00' } }]);
		expect(listPendingTimes(app.fakes)).toEqual([`${TOMORROW}T09:00`]);
	});

	test('reports the next fire time', async () => {
		await pressAction('postpone', DEADLINE, `${TODAY}T17:00`);
		expect(app.state.toast.message).toBe('Next reminder: Tomorrow, 09:00 · Card');
	});

	test.each([null, TOMORROW])('unsnoozes a snoozed card that is planned for %s', async plannedDate => {
		await pressAction('postpone', { ...DEADLINE, plannedDate, snoozeUntil: '2027-01-20' }, `${TODAY}T17:00`);
		expect(await app.getCard('Card')).toMatchObject({ plannedDate: TOMORROW, snoozeUntil: null });
	});

	test("on last night's deferred reminder fires the next morning", async () => {
		await pressAction('postpone', { plannedDate: TODAY, plannedTime: '22:30' }, `${TOMORROW}T08:00`);
		expect(listPendingTimes(app.fakes)[0]).toBe('2027-01-15T09:00');
	});

	test('on an early reminder leaves the later plan', async () => {
		await pressAction(
			'postpone',
			{ plannedDate: '2027-01-20', plannedTime: '10:00', reminderOffsets: [10_080] },
			`${TODAY}T10:00`,
		);
		expect(await app.getCard('Card')).toMatchObject({ plannedDate: '2027-01-20' });
		expect(listPendingTimes(app.fakes)).toEqual([`${TOMORROW}T09:00`]);
	});

	test('does not overwrite a plan that was changed after the notification', async () => {
		const event = await prepareEvent(buildRows(DEADLINE), `${TODAY}T16:00`, 'postpone');
		await rescheduleCard(app.context, 'Card', TODAY, '16:30');
		await reportEvents(event);
		expect(await app.getCard('Card')).toMatchObject({ plannedDate: TODAY, extraReminderAt: null });
	});
});

test.each(['remindLater', 'postpone'])('undo reverses %s that was reported twice at once', async action => {
	const event = await prepareEvent(buildRows(buildDeadline(TODAY, '17:00')), `${TODAY}T17:00`, action);
	await reportEvents(event, event);
	await app.undo();
	expect(await app.getCard('Card')).toMatchObject({ plannedDate: null, extraReminderAt: null });
});

describe("on last night's reminder of a daily card", () => {
	const LAPSED_ID = `Pills_${TODAY}`;
	const CURRENT_ID = `Pills_${TOMORROW}`;

	function prepareLapsedEvent(action) {
		const rows = buildTestSeries('Pills', { freq: 'daily', startDate: TODAY }, { plannedTime: '22:30' });
		return prepareEvent(rows, `${TOMORROW}T08:00`, action);
	}

	async function readStatuses() {
		const occurrences = (await app.readRows()).cards.filter(card => card.occurrenceDate !== null);
		return Object.fromEntries(occurrences.map(card => [card.id, card.status]));
	}

	function findExtraTime() {
		return toLocalDateTime(app.fakes.notifier.pending.find(({ id }) => id.startsWith('extra:')).fireAt);
	}

	test('Done completes the lapsed occurrence and leaves the current one open', async () => {
		await reportEvents(await prepareLapsedEvent('complete'));
		expect(await readStatuses()).toEqual({ [LAPSED_ID]: 'done', [CURRENT_ID]: 'open' });
	});

	test('undo reverses a Done that was reported twice at once', async () => {
		const event = await prepareLapsedEvent('complete');
		await reportEvents(event, event);
		await app.undo();
		expect(await readStatuses()).toEqual({ [CURRENT_ID]: 'open' });
	});

	test('In 15 min fires, also when the app stays open meanwhile', async () => {
		await reportEvents(await prepareLapsedEvent('remindLater'));
		await app.setClock(`${TOMORROW}T08:05`);
		expect(findExtraTime()).toBe(`${TOMORROW}T08:15`);
	});

	test('Tomorrow fires the next morning', async () => {
		await reportEvents(await prepareLapsedEvent('postpone'));
		await app.setClock('2027-01-15T07:00');
		expect(findExtraTime()).toBe('2027-01-15T09:00');
	});
});
