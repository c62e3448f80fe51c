import { BACKGROUND_TASK_TIMEOUT_MS } from '@/services/app/backgroundTasks';
import { readErrorLog } from '@/services/app/errorLog';
import { LAUNCH_READ_TIMEOUT_MS } from '@/services/app/withTimeout';
import { startFocus } from '@/services/focus/sessionActions';
import { buildTestCard } from '@/test/support/builders';
import { createPermittedAdapters, listPendingTimes, startPermittedApp } from '@/test/support/reminders';
import { TestApp } from '@/test/support/startTestApp';

const TODAY = '2027-01-13';
const ROWS = { cards: [buildTestCard('Call', { plannedDate: TODAY, plannedTime: '10:00' })] };
const NEW_CARD = { title: 'Post', source: 'typed', plannedDate: TODAY, plannedTime: '11:00' };

function makeCallHang(adapter, methodName) {
	return jest.spyOn(adapter, methodName).mockReturnValue(new Promise(() => undefined));
}

/** Lets everything that can finish do so, without reaching a timeout. */
const flushTasks = () => jest.advanceTimersByTimeAsync(100);
const advanceToTimeout = () => jest.advanceTimersByTimeAsync(BACKGROUND_TASK_TIMEOUT_MS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a lock-screen call that hangs does not delay a reminder', async () => {
	const app = await startPermittedApp({ rows: ROWS });
	makeCallHang(app.fakes.focusCountdown, 'show');
	await startFocus(app.context, 'Call', 25);
	await app.addCard(NEW_CARD);
	await flushTasks();
	expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T10:00`, `${TODAY}T11:00`]);
});

describe('while a notification call hangs', () => {
	let app;
	let listPending;

	beforeEach(async () => {
		app = await startPermittedApp({ rows: ROWS });
		listPending = makeCallHang(app.fakes.notifier, 'listPending');
		await app.addCard(NEW_CARD);
	});

	test('Done on a notification is applied', async () => {
		app.fakes.clock.setNow(`${TODAY}T10:00`);
		app.fakes.notifier.pressAction('planned:Call', 'complete');
		await flushTasks();
		expect(await app.getCard('Call')).toMatchObject({ status: 'done' });
	});

	test('a session is logged', async () => {
		await startFocus(app.context, 'Call', 25);
		app.fakes.clock.setNow(`${TODAY}T09:30`);
		await flushTasks();
		expect((await app.readRows()).focusSessions).toMatchObject([{ minutes: 25 }]);
	});

	test('the timeout is shown', async () => {
		await advanceToTimeout();
		expect(app.state.toast.message).toMatch(/Couldn’t schedule reminders/);
	});

	test('the timeout is logged', async () => {
		await advanceToTimeout();
		expect(await readErrorLog(app.fakes)).toMatchObject([{ source: 'Reminders' }]);
	});

	test('the next minute retries', async () => {
		await advanceToTimeout();
		listPending.mockRestore();
		await app.setClock(`${TODAY}T09:01`);
		expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T10:00`, `${TODAY}T11:00`]);
	});
});

describe('a permission read that hangs at launch', () => {
	async function launchWithHangingRead(fakes) {
		const readStatus = fakes.permissions.getStatus.bind(fakes.permissions);
		const getStatus = jest
			.spyOn(fakes.permissions, 'getStatus')
			.mockImplementation(name => (name === 'notifications' ? new Promise(() => undefined) : readStatus(name)));
		const launch = new TestApp(fakes).launch();
		await jest.advanceTimersByTimeAsync(LAUNCH_READ_TIMEOUT_MS + BACKGROUND_TASK_TIMEOUT_MS + 100);
		return { app: await launch, getStatus };
	}

	test('turns off only its own permission', async () => {
		const { app } = await launchWithHangingRead(await createPermittedAdapters());
		expect(app.state.permissions).toMatchObject({ notifications: 'denied', location: 'granted' });
	});

	test('does not cancel the pending reminders', async () => {
		const fakes = await createPermittedAdapters({ rows: ROWS });
		const body = { title: 'Call', text: '', cardId: 'Call', scheduleKeys: {} };
		await fakes.notifier.schedule('planned:Call', new Date(`${TODAY}T10:00`).toISOString(), body);
		await launchWithHangingRead(fakes);
		expect(listPendingTimes(fakes)).toEqual([`${TODAY}T10:00`]);
	});

	test('is retried the next minute', async () => {
		const { app, getStatus } = await launchWithHangingRead(await createPermittedAdapters({ rows: ROWS }));
		getStatus.mockRestore();
		await app.setClock(`${TODAY}T09:01`);
		expect(listPendingTimes(app.fakes)).toEqual([`${TODAY}T10:00`]);
	});
});
