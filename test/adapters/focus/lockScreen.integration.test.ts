import { focusAlert } from '@/adapters/focus/focusAlert';
import { focusCountdown as androidCountdown } from '@/adapters/focus/focusCountdown.android';
import { focusCountdown as iosCountdown } from '@/adapters/focus/focusCountdown.ios';
import { pauseFocus, startFocus, stopFocus } from '@/services/focus/sessionActions';
import { librarySystem } from '@/test/adapters/reminders/mockLibraries';
import { MockPhone } from '@/test/adapters/reminders/MockPhone';
import { buildTestCard } from '@/test/support/builders';

jest.mock('expo-location', () => jest.requireActual('../reminders/mockLibraries').locationLibrary);
jest.mock('expo-notifications', () => jest.requireActual('../reminders/mockLibraries').notificationsLibrary);
jest.mock('expo-task-manager', () => jest.requireActual('../reminders/mockLibraries').taskManagerLibrary);

/** The countdowns on the lock screen, each as its end time or, while paused, null. They outlive the process. */
let mockCountdowns = [];

jest.mock('@/modules/handful-platform', () => ({
	hasPlayServices: () => true,
	showCountdownNotification: ({ endsAtMs }) => (mockCountdowns = [{ endsAtMs }]),
	hideCountdownNotification: () => (mockCountdowns = []),
}));

jest.mock('expo-widgets', () => ({
	createLiveActivity: () => ({
		start: ({ timer }) => mockCountdowns.push({ endsAtMs: timer.endsAtMs ?? null }),
		getInstances: () =>
			mockCountdowns.map(countdown => ({
				update: async ({ timer }) => (countdown.endsAtMs = timer.endsAtMs ?? null),
				end: async () => (mockCountdowns = mockCountdowns.filter(other => other !== countdown)),
			})),
	}),
}));

const END_DATE = new Date('2027-01-13T09:25');

describe.each([
	['android', androidCountdown],
	['ios', iosCountdown],
])('a session on %s', (platform, focusCountdown) => {
	let phone;
	let app;

	const listAlertDates = () => [...librarySystem.pending.values()].map(({ trigger }) => trigger.date);

	async function runAction(action) {
		await action(app.context);
		await app.waitUntilIdle();
	}

	async function relaunchAt(now) {
		await phone.killApp();
		phone.setClock(now);
		app = await phone.openApp();
	}

	beforeEach(async () => {
		mockCountdowns = [];
		const rows = { cards: [buildTestCard('Write')] };
		phone = await MockPhone.create(platform, { rows, extraAdapters: { focusAlert, focusCountdown } });
		app = await phone.openApp();
		await runAction(context => startFocus(context, 'Write', 25));
	});

	test('counts down to an alert that reminder reconciliation keeps', () => {
		expect([mockCountdowns, listAlertDates()]).toEqual([[{ endsAtMs: END_DATE.getTime() }], [END_DATE]]);
	});

	test('freezes, without an alert, while paused', async () => {
		await runAction(pauseFocus);
		expect([mockCountdowns, listAlertDates()]).toEqual([[{ endsAtMs: null }], []]);
	});

	test('leaves nothing when stopped', async () => {
		await runAction(stopFocus);
		expect([mockCountdowns, listAlertDates()]).toEqual([[], []]);
	});

	test('has one countdown after a relaunch', async () => {
		await relaunchAt('2027-01-13T09:10');
		expect(mockCountdowns).toEqual([{ endsAtMs: END_DATE.getTime() }]);
	});

	test('that ended with the app killed has alerted, and its countdown is removed at launch', async () => {
		await relaunchAt('2027-01-13T09:40');
		const shownTitles = [...librarySystem.presented.values()].map(({ content }) => content.title);
		expect([mockCountdowns, shownTitles]).toEqual([[], ['Time is up: 25 min of focus']]);
	});
});
