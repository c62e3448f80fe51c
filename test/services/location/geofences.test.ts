import { isSuccess } from '@/services/actions/runAction';
import { completeCard } from '@/services/cards/completeCard';
import { GEOFENCE_STATES_FLAG } from '@/services/location/geofenceStates';
import { handleGeofenceEvent } from '@/services/location/handleGeofenceEvent';
import { removeLocationReminder, setLocationReminder } from '@/services/location/setLocationReminder';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import {
	buildTestLocation,
	createPermittedAdapters,
	FAR_AWAY,
	listPendingTimes,
	movePhone,
	POST_OFFICE,
	startPermittedApp,
} from '@/test/support/reminders';
import { TestApp } from '@/test/support/startTestApp';

const FIELDS = { label: 'Post office', ...POST_OFFICE, radiusM: 200 };

async function startWithLocation({ position = FAR_AWAY, fields = {}, rows, ...options } = {}) {
	const locationRows = { cards: [buildTestCard('Parcel', fields)], locationReminders: [buildTestLocation('Parcel')] };
	const fakes = await createPermittedAdapters({ rows: { ...locationRows, ...rows }, ...options });
	fakes.locationMonitor.position = position;
	return new TestApp(fakes).launch();
}

function buildLocationRows(count) {
	const cards = Array.from({ length: count }, (_, index) => buildTestCard(`Card ${index}`));
	return { cards: [...cards, buildTestCard('Extra')], locationReminders: cards.map(({ id }) => buildTestLocation(id)) };
}

function countAlerts(app) {
	return app.fakes.notifier.calls.filter(({ method }) => method === 'present').length;
}

describe('registration', () => {
	test('setting a location monitors it', async () => {
		const app = await startPermittedApp({ rows: { cards: [buildTestCard('Parcel')] } });
		await setLocationReminder(app.context, 'Parcel', FIELDS);
		await app.waitUntilIdle();
		expect(app.fakes.locationMonitor.regions).toMatchObject([{ ...POST_OFFICE, radiusM: 200 }]);
	});

	test.each([completeCard, removeLocationReminder])('%p stops monitoring and deletes the state', async action => {
		const app = await startWithLocation();
		await action(app.context, 'Parcel');
		await app.waitUntilIdle();
		expect(app.fakes.locationMonitor.regions).toEqual([]);
		expect(app.fakes.flagStorage.flags.has(GEOFENCE_STATES_FLAG)).toBe(false);
	});

	test('an unrelated change does not register again', async () => {
		const app = await startWithLocation();
		await app.addCard({ title: 'Other', source: 'typed' });
		await app.waitUntilIdle();
		expect(app.fakes.locationMonitor.registrationCount).toBe(1);
	});

	test('a return to the foreground registers again', async () => {
		const app = await startWithLocation();
		app.fakes.locationMonitor.regions = [];
		app.fakes.lifecycle.setForeground(true);
		await app.waitUntilIdle();
		expect(app.fakes.locationMonitor.regions).toHaveLength(1);
	});

	test('nothing is monitored without the background permission', async () => {
		const app = await startWithLocation({ permissions: { backgroundLocation: 'denied' } });
		expect(app.fakes.locationMonitor.regions).toEqual([]);
	});

	test('a 21st location is refused with the limit', async () => {
		const app = await startPermittedApp({ rows: buildLocationRows(20) });
		expect(await setLocationReminder(app.context, 'Extra', FIELDS)).toEqual({ status: 'failed' });
		expect(app.state.toast.message).toMatch(/20 places/);
	});

	test('one of 20 locations can still be edited', async () => {
		const app = await startPermittedApp({ rows: buildLocationRows(20) });
		expect(isSuccess(await setLocationReminder(app.context, 'Card 0', { ...FIELDS, radiusM: 500 }))).toBe(true);
	});

	test('of 25 restored locations 20 are monitored', async () => {
		const app = await startPermittedApp({ rows: buildLocationRows(25) });
		expect(app.fakes.locationMonitor.regions).toHaveLength(20);
	});
});

describe('alerts', () => {
	test('arriving alerts with the card and the location', async () => {
		const app = await startWithLocation();
		await movePhone(app, POST_OFFICE);
		expect(app.fakes.notifier.delivered).toMatchObject([
			{ body: { title: 'Parcel', text: 'You’re near Post office' } },
		]);
	});

	test.each([
		['inside', POST_OFFICE],
		['unknown', null],
	])('the registration event does not alert when the position was %s', async (_name, position) => {
		const app = await startWithLocation({ position });
		await movePhone(app, POST_OFFICE);
		expect(countAlerts(app)).toBe(0);
	});

	test('the event that iOS repeats at launch does not alert', async () => {
		const app = await startWithLocation();
		await movePhone(app, POST_OFFICE);
		await app.relaunch('2027-01-13T12:00');
		await movePhone(app, POST_OFFICE);
		expect(countAlerts(app)).toBe(1);
	});

	test.each([
		['09:59', 1],
		['10:00', 2],
	])('arriving at 09:00 and again at %s alerts %d times', async (time, expected) => {
		const app = await startWithLocation();
		await movePhone(app, POST_OFFICE);
		await movePhone(app, FAR_AWAY);
		await app.relaunch(`2027-01-13T${time}`);
		await movePhone(app, POST_OFFICE);
		expect(countAlerts(app)).toBe(expected);
	});

	test('moving the pin onto the user is not an arrival', async () => {
		const app = await startWithLocation();
		await setLocationReminder(app.context, 'Parcel', { ...FIELDS, ...FAR_AWAY });
		await app.waitUntilIdle();
		await movePhone(app, FAR_AWAY);
		expect(countAlerts(app)).toBe(0);
	});

	test('a late event for a finished card does not alert', async () => {
		const app = await startWithLocation();
		await completeCard(app.context, 'Parcel');
		await handleGeofenceEvent(app.context, { regionId: 'Parcel location', isInside: true });
		expect(countAlerts(app)).toBe(0);
	});

	test('a snoozed card does not alert', async () => {
		const app = await startWithLocation({ fields: { snoozeUntil: '2027-01-20' } });
		await movePhone(app, POST_OFFICE);
		expect(countAlerts(app)).toBe(0);
	});

	test('a card planned for a later day does not alert', async () => {
		const app = await startWithLocation({ fields: { plannedDate: '2027-03-01' } });
		await movePhone(app, POST_OFFICE);
		expect(countAlerts(app)).toBe(0);
	});

	test('after Tomorrow on its alert, a card does not alert again that day', async () => {
		const app = await startWithLocation();
		await movePhone(app, POST_OFFICE);
		app.fakes.notifier.pressAction('location:Parcel', 'postpone');
		await movePhone(app, FAR_AWAY);
		await app.setClock('2027-01-13T15:00');
		await movePhone(app, POST_OFFICE);
		expect(countAlerts(app)).toBe(1);
	});

	test('an arrival that is reported twice at once alerts once', async () => {
		const app = await startWithLocation();
		const event = { regionId: 'Parcel location', isInside: true };
		await Promise.all([handleGeofenceEvent(app.context, event), handleGeofenceEvent(app.context, event)]);
		expect(countAlerts(app)).toBe(1);
	});

	test('no position is stored', async () => {
		const app = await startWithLocation();
		await movePhone(app, POST_OFFICE);
		expect(JSON.parse(app.fakes.flagStorage.flags.get(GEOFENCE_STATES_FLAG))).toEqual([
			['Parcel', { regionId: 'Parcel location', isInside: true, notifiedAt: expect.any(String) }],
		]);
	});
});

describe('after closing time', () => {
	async function enterRegionAfterClosing(options) {
		const app = await startWithLocation({ now: '2027-01-13T22:30', ...options });
		await movePhone(app, POST_OFFICE);
		return app;
	}

	test('the alert moves to 08:00 and survives a launch', async () => {
		const app = await enterRegionAfterClosing();
		await app.relaunch('2027-01-14T00:30');
		expect(listPendingTimes(app.fakes)).toEqual(['2027-01-14T08:00']);
		expect(countAlerts(app)).toBe(0);
	});

	test('before the day starts, the alert moves to 08:00 of the same date', async () => {
		const app = await enterRegionAfterClosing({ now: '2027-01-14T01:00', settings: { dayStartTime: '04:00' } });
		expect(listPendingTimes(app.fakes)).toEqual(['2027-01-14T08:00']);
	});

	test('a card that ignores the closing time alerts at once', async () => {
		const app = await enterRegionAfterClosing({ fields: { ignoresClosingTime: true } });
		expect(countAlerts(app)).toBe(1);
	});

	test.each([completeCard, removeLocationReminder])('%p cancels the deferred alert', async action => {
		const app = await enterRegionAfterClosing();
		await action(app.context, 'Parcel');
		await app.waitUntilIdle();
		expect(app.fakes.notifier.pending).toEqual([]);
	});

	test('deferred alerts displace the latest reminders, within the limit of iOS', async () => {
		const { cards, locationReminders } = buildLocationRows(10);
		const series = buildTestSeries('Pills', { freq: 'daily', startDate: '2027-01-14' }, { plannedTime: '10:00' });
		const app = await enterRegionAfterClosing({
			rows: { ...series, cards: [...cards, ...series.cards], locationReminders },
		});
		expect(app.fakes.notifier.pending).toHaveLength(60);
		expect(listPendingTimes(app.fakes).filter(time => time === '2027-01-14T08:00')).toHaveLength(10);
	});
});

describe('a series', () => {
	function startWithSeries(startDate) {
		return startWithLocation({ rows: buildTestSeries('Parcel', { freq: 'weekly', startDate }) });
	}

	test('the alert is for the current occurrence', async () => {
		const app = await startWithSeries('2027-01-13');
		await movePhone(app, POST_OFFICE);
		expect(app.fakes.notifier.delivered[0].body.cardId).toBe('Parcel_2027-01-13');
	});

	test('there is no alert once the current occurrence is done', async () => {
		const app = await startWithSeries('2027-01-13');
		await completeCard(app.context, 'Parcel_2027-01-13');
		await movePhone(app, POST_OFFICE);
		expect(countAlerts(app)).toBe(0);
	});

	test('a location set on an occurrence belongs to the template', async () => {
		const app = await startWithSeries('2027-01-20');
		await setLocationReminder(app.context, 'Parcel_2027-01-27', { ...FIELDS, label: 'Depot' });
		expect((await app.readRows()).locationReminders).toMatchObject([{ cardId: 'Parcel', label: 'Depot' }]);
	});
});
