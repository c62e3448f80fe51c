import { completeCard } from '@/services/cards/completeCard';
import { buildTestCard } from '@/test/support/builders';
import { buildTestLocation, POST_OFFICE, toLocalDateTime } from '@/test/support/reminders';

import { librarySystem, locationLibrary } from './mockLibraries';
import { MockPhone } from './MockPhone';

jest.mock('expo-location', () => jest.requireActual('./mockLibraries').locationLibrary);
jest.mock('expo-notifications', () => jest.requireActual('./mockLibraries').notificationsLibrary);
jest.mock('expo-task-manager', () => jest.requireActual('./mockLibraries').taskManagerLibrary);
jest.mock('@/modules/handful-platform', () => ({ hasPlayServices: () => true }));

const { Enter, Exit } = locationLibrary.GeofencingEventType;

const listShownTexts = () => [...librarySystem.presented.values()].map(({ content }) => content.body);

describe.each(['android', 'ios'])('with the app killed on %s', platform => {
	let phone;

	const sendEvent = eventType => phone.runTask('geofence', { eventType, region: librarySystem.regions[0] });

	beforeEach(async () => {
		const rows = { cards: [buildTestCard('Parcel')], locationReminders: [buildTestLocation('Parcel')] };
		phone = await MockPhone.create(platform, { rows });
		await phone.openApp();
		await phone.killApp();
	});

	test('the system monitors the location', () => {
		expect(librarySystem.regions).toMatchObject([
			{ latitude: POST_OFFICE.lat, longitude: POST_OFFICE.lng, radius: 200 },
		]);
	});

	test('arriving alerts before the process can be suspended', async () => {
		await sendEvent(Enter);
		expect(listShownTexts()).toEqual(['You’re near Post office']);
	});

	test('the Enter that a later launch repeats does not alert', async () => {
		await sendEvent(Enter);
		await phone.killApp();
		librarySystem.presented.clear();
		phone.setClock('2027-01-13T12:00');
		await sendEvent(Enter);
		expect(listShownTexts()).toEqual([]);
	});

	test('arriving after closing schedules the alert for 08:00', async () => {
		phone.setClock('2027-01-13T22:30');
		await sendEvent(Enter);
		const fireTimes = [...librarySystem.pending.values()].map(({ trigger }) => toLocalDateTime(trigger.date));
		expect(fireTimes).toEqual(['2027-01-14T08:00']);
	});

	test('leaving does not alert', async () => {
		await sendEvent(Exit);
		expect(listShownTexts()).toEqual([]);
	});

	test('a monitoring error does not alert', async () => {
		await phone.runTask('geofence', null, { message: 'Geofencing not available.' });
		expect(listShownTexts()).toEqual([]);
	});

	test('an event on a new day deals no hand', async () => {
		phone.setClock('2027-01-14T09:00');
		await sendEvent(Exit);
		const { hands } = await (await phone.openApp()).readRows();
		expect(hands.map(({ date }) => date)).not.toContain('2027-01-14');
	});

	test('completing the last card with a location ends the monitoring', async () => {
		const app = await phone.openApp();
		await completeCard(app.context, 'Parcel');
		await app.waitUntilIdle();
		expect(librarySystem.registeredTasks.has('geofence')).toBe(false);
	});
});
