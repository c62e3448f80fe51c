import { buildTestCard } from '@/test/support/builders';
import { toLocalDateTime } from '@/test/support/reminders';

import { librarySystem, toAndroidTaskPayload } from './mockLibraries';
import { MockPhone } from './MockPhone';

jest.mock('expo-location', () => jest.requireActual('./mockLibraries').locationLibrary);
jest.mock('expo-notifications', () => jest.requireActual('./mockLibraries').notificationsLibrary);
jest.mock('expo-task-manager', () => jest.requireActual('./mockLibraries').taskManagerLibrary);
jest.mock('@/modules/handful-platform', () => ({ hasPlayServices: () => true }));

const CALL = buildTestCard('Call', { plannedDate: '2027-01-13', plannedTime: '10:00' });

let phone;

const listPendingTimes = () => [...librarySystem.pending.values()].map(({ trigger }) => toLocalDateTime(trigger.date));

async function readCard() {
	return (await phone.openApp()).getCard('Call');
}

/** Android reports a press to the task and to the listeners of the new process. iOS opens the app with it. */
const PRESS_BY_PLATFORM = {
	android: response => phone.runTask('notification-action', toAndroidTaskPayload(response)),
	ios: () => phone.openApp(),
};

async function deliverReminderToKilledApp(platform) {
	phone = await MockPhone.create(platform, { rows: { cards: [CALL] } });
	await phone.openApp();
	await phone.killApp();
	phone.setClock('2027-01-13T10:01');
}

describe.each(['android', 'ios'])('with the app killed on %s', platform => {
	const pressButton = title => PRESS_BY_PLATFORM[platform](librarySystem.pressButton('planned:Call', title));

	beforeEach(() => deliverReminderToKilledApp(platform));

	test('Done completes the card', async () => {
		await pressButton('Done');
		expect(await readCard()).toMatchObject({ status: 'done' });
	});

	test.each(['Done', 'In 15 min', 'Tomorrow'])('%s removes the notification', async title => {
		await pressButton(title);
		expect(librarySystem.presented.size).toBe(0);
	});

	test.each([
		['In 15 min', '2027-01-13T10:16'],
		['Tomorrow', '2027-01-14T10:00'],
	])('%s has scheduled %s before the process can be suspended', async (title, expected) => {
		await pressButton(title);
		expect(listPendingTimes()).toEqual([expected]);
	});

	test('Tomorrow counts as one change of plan', async () => {
		await pressButton('Tomorrow');
		expect(await readCard()).toMatchObject({ plannedDate: '2027-01-14', rescheduleCount: 1 });
	});

	test('the notification stays when the write fails', async () => {
		const { databaseProvider } = phone.fakes;
		const openDatabase = databaseProvider.open.bind(databaseProvider);
		jest.spyOn(databaseProvider, 'open').mockImplementation(async () => {
			const database = await openDatabase();
			jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));
			return database;
		});
		await pressButton('Done');
		expect(librarySystem.presented.size).toBe(1);
	});
});

describe('a notification of version 1.0', () => {
	function buildReleasedRequest(cardId, fireTime) {
		const date = new Date(fireTime);
		const content = { title: cardId, body: 'Planned', categoryIdentifier: 'card' };
		const data = { cardId, fireAt: date.toISOString() };
		return { identifier: `planned:${cardId}`, content: { ...content, data }, trigger: { type: 'date', date } };
	}

	async function upgradeWith(card, now) {
		phone = await MockPhone.create('android', { rows: { cards: [card] } });
		librarySystem.registeredTasks.add('notification-action');
		librarySystem.categories.set('card', [
			{ identifier: 'complete', buttonTitle: 'Done' },
			{ identifier: 'postpone', buttonTitle: 'Tomorrow' },
		]);
		librarySystem.pending.set('planned:Call', buildReleasedRequest('Call', '2027-01-13T10:00'));
		phone.setClock(now);
	}

	test('that is pending is replaced, not doubled', async () => {
		await upgradeWith(CALL, '2027-01-13T09:30');
		await phone.openApp();
		expect(listPendingTimes()).toEqual(['2027-01-13T10:00']);
	});

	test('that is shown stays', async () => {
		await upgradeWith(CALL, '2027-01-13T10:30');
		await phone.openApp();
		expect(librarySystem.presented.size).toBe(1);
	});

	test('that is shown is withdrawn if its card was re-planned since', async () => {
		const lastTouchedAt = new Date('2027-01-13T10:10').toISOString();
		await upgradeWith({ ...CALL, plannedDate: '2027-01-20', lastTouchedAt }, '2027-01-13T10:30');
		await phone.openApp();
		expect(librarySystem.presented.size).toBe(0);
	});

	test.each([
		['Done', { status: 'done' }],
		['Tomorrow', { plannedDate: '2027-01-14', rescheduleCount: 1 }],
	])('applies %s before the new version has been opened', async (title, expected) => {
		await upgradeWith(CALL, '2027-01-13T10:30');
		await PRESS_BY_PLATFORM.android(librarySystem.pressButton('planned:Call', title));
		expect(await readCard()).toMatchObject(expected);
	});
});
