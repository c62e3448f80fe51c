import { act, screen, userEvent } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { buildTestCard } from '@/test/support/builders';
import { pressButton, replaceText } from '@/test/support/interactions';
import { ALERT_PERMISSIONS, buildTestLocation, POST_OFFICE } from '@/test/support/reminders';
import { renderApp } from '@/test/support/renderApp';

function FakeLocationMap({ accessibilityLabel, onPinChange }) {
	return <Pressable role="button" aria-label={accessibilityLabel} onPress={() => onPinChange(POST_OFFICE)} />;
}

function renderPicker({ rows, prepare } = {}) {
	return renderApp({ path: '/place/Parcel', rows: { cards: [buildTestCard('Parcel')], ...rows }, prepare });
}

async function readLocations(app) {
	return (await act(() => app.readRows())).locationReminders;
}

test('typed coordinates, the name and the radius are saved', async () => {
	const app = await renderPicker();
	await replaceText('Name', ' Opera house ');
	await replaceText('Latitude', '-33.8568');
	await replaceText('Longitude', '151.2153');
	await userEvent.press(screen.getByRole('radio', { name: '500 m' }));
	await pressButton('Set place');
	expect(await readLocations(app)).toMatchObject([
		{ label: 'Opera house', lat: -33.8568, lng: 151.2153, radiusM: 500 },
	]);
});

test('a latitude out of range is refused beside its field', async () => {
	const app = await renderPicker();
	await replaceText('Latitude', '91');
	await replaceText('Longitude', '0');
	await pressButton('Set place');
	expect(screen.getByText('Enter a latitude from −90 to 90.')).toBeOnTheScreen();
	expect(await readLocations(app)).toEqual([]);
});

test('a pasted pair fills both fields', async () => {
	await renderPicker();
	await replaceText('Latitude', '31.2304, 121.4737');
	expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('121.4737');
});

test('"I am here" asks for foreground location only, and fills in the position', async () => {
	const app = await renderPicker();
	await pressButton('I am here');
	expect(app.fakes.permissions.promptedNames).toEqual(['location']);
	expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('31.2304');
});

test('a refused location permission leaves typing', async () => {
	await renderPicker({ prepare: fakes => (fakes.permissions.promptAnswers.location = 'denied') });
	await pressButton('I am here');
	expect(screen.getByText(/You can still type coordinates/)).toBeOnTheScreen();
});

test('a failed fix says what to do next', async () => {
	await renderPicker({ prepare: fakes => (fakes.locationMonitor.position = null) });
	await pressButton('I am here');
	expect(screen.getByText(/Couldn’t find your position/)).toBeOnTheScreen();
});

test('saving asks for notifications and background location', async () => {
	const app = await renderPicker();
	await replaceText('Latitude', '31.24, 121.49');
	await pressButton('Set place');
	expect(app.fakes.permissions.promptedNames).toEqual(['notifications', 'location', 'backgroundLocation']);
});

test('a failed save keeps the form', async () => {
	const app = await renderPicker();
	await replaceText('Latitude', '31.24, 121.49');
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await pressButton('Set place');
	expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('31.24');
	expect(app.state.toast.tone).toBe('error');
});

test('the map mounts only after consent', async () => {
	await renderPicker({ prepare: fakes => (fakes.LocationMap = FakeLocationMap) });
	await pressButton('Show map');
	expect(screen.getByText(/map service will load/)).toBeOnTheScreen();
	expect(screen.queryByLabelText(/^Map\./)).toBeNull();
});

test('a phone without a map has no map button', async () => {
	await renderPicker();
	expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});

test('a phone without Play Services explains it and disables "I am here"', async () => {
	await renderPicker({ prepare: fakes => (fakes.locationMonitor.availability = 'unsupported') });
	expect(screen.getByText(/need Google Play services/)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'I am here' })).toBeDisabled();
});

test('a denied background permission links to the settings', async () => {
	const app = await renderPicker({ prepare: fakes => (fakes.permissions.statuses.backgroundLocation = 'denied') });
	await pressButton(/Place reminders are off/);
	expect(app.fakes.permissions.openedSettings).toEqual(['backgroundLocation']);
});

test('with 20 other locations, saving is disabled and says why', async () => {
	const cards = Array.from({ length: 20 }, (_, index) => buildTestCard(`Card ${index}`));
	const locationReminders = cards.map(({ id }) => buildTestLocation(id));
	await renderPicker({ rows: { cards: [...cards, buildTestCard('Parcel')], locationReminders } });
	expect(screen.getByRole('button', { name: 'Set place' })).toBeDisabled();
	expect(screen.getByText(/Up to 20 places/)).toBeOnTheScreen();
});

test('removing a location can be undone', async () => {
	const app = await renderPicker({
		rows: { locationReminders: [buildTestLocation('Parcel')] },
		prepare: fakes => Object.assign(fakes.permissions.statuses, ALERT_PERMISSIONS),
	});
	await pressButton('Remove');
	expect(app.fakes.locationMonitor.regions).toEqual([]);
	await pressButton('Undo');
	expect(app.fakes.locationMonitor.regions).toHaveLength(1);
});

test('an unknown card shows that it is missing', async () => {
	await renderPicker({ rows: { cards: [] } });
	expect(await screen.findByText('Card not found')).toBeOnTheScreen();
});
