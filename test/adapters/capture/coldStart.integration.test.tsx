import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createSharedTextReceiver } from '@/adapters/capture/createSharedTextReceiver';
import { ONBOARDED_FLAG } from '@/config/onboarding';
import { buildTestCard } from '@/test/support/builders';
import { listStackRoutes } from '@/test/support/listStackRoutes';
import { renderRoutes } from '@/test/support/renderApp';
import { createTestAdapters, TestApp } from '@/test/support/startTestApp';

import { linkingLibrary, librarySystem } from './mockLibraries';

jest.mock('expo-linking', () => ({
	...jest.requireActual('expo-linking'),
	...jest.requireActual('./mockLibraries').linkingLibrary,
}));
jest.mock('expo-share-intent', () => ({
	parseShareIntent: jest.requireActual('expo-share-intent').parseShareIntent,
	...jest.requireActual('./mockLibraries').shareIntentLibrary,
}));

// expo-router's testing library replaces the mock above for the modules that load after it.
Object.assign(jest.requireMock('expo-linking'), linkingLibrary);

const HAND_ROWS = { cards: [buildTestCard('first', { priority: 3 }), buildTestCard('second')] };

let app;
let router;

async function waitUntilIdle() {
	await act(() => jest.advanceTimersByTimeAsync(1000));
	await act(() => app.waitUntilIdle());
}

/** Mounts the interface without an initial URL, so that the router asks the system as it does on a phone. */
async function mountInterface() {
	router = await renderRoutes(app.fakes, null);
	await act(() => app.launch());
	await waitUntilIdle();
}

async function openUrl(url) {
	await act(async () => librarySystem.openUrl(url));
	await waitUntilIdle();
}

describe.each(['android', 'ios'])('on %s', platform => {
	beforeEach(async () => {
		jest.replaceProperty(Platform, 'OS', platform);
		// React Native's own answer arrives after the router's timeout on a slow cold start.
		jest.spyOn(Linking, 'getInitialURL').mockReturnValue(new Promise(() => {}));
		librarySystem.reset();
		const fakes = await createTestAdapters({ rows: HAND_ROWS });
		await fakes.flagStorage.write(ONBOARDED_FLAG, 'true');
		app = new TestApp({ ...fakes, sharedTextReceiver: createSharedTextReceiver() });
	});

	test('a start without a link opens Today', async () => {
		await mountInterface();
		expect(listStackRoutes(router)).toEqual(['(tabs)']);
	});

	test('an add link that starts the app fills the sheet', async () => {
		librarySystem.openUrl('handful://add?source=share&text=Buy%20milk');
		await mountInterface();
		expect(screen.getByLabelText('New card')).toHaveDisplayValue('Buy milk');
	});

	test('shared text that starts the app fills the sheet', async () => {
		librarySystem.shareText('Read this');
		await mountInterface();
		expect(screen.getByLabelText('New card')).toHaveDisplayValue('Read this');
	});

	test('a finish link that starts the app completes the top card', async () => {
		librarySystem.openUrl('handful://finish');
		await mountInterface();
		expect(app.listHandTitles()).toEqual(['second']);
	});

	test('a launch link is not handled again by a new activity or scene', async () => {
		librarySystem.openUrl('handful://finish');
		await mountInterface();
		Linking.getInitialURL.mockResolvedValue('handful://finish');
		await screen.unmount();
		await app.setClock('2027-01-13T15:00');
		await mountInterface();
		expect(app.listHandTitles()).toEqual(['second']);
	});

	test('a link to the running app is not handled again by a new activity or scene', async () => {
		await mountInterface();
		await openUrl('handful://finish');
		await screen.unmount();
		await app.setClock('2027-01-13T15:00');
		await mountInterface();
		expect(app.listHandTitles()).toEqual(['second']);
	});

	test('a link to another screen closes the quick add sheet first', async () => {
		librarySystem.openUrl('handful://add');
		await mountInterface();
		await openUrl('handful://count');
		expect(listStackRoutes(router)).toEqual(['(tabs)', 'count']);
	});

	test('the text of a sheet that a link closed is there when it reopens', async () => {
		librarySystem.openUrl('handful://add?text=milk');
		await mountInterface();
		await openUrl('handful://count');
		await openUrl('handful://add');
		expect(screen.getByLabelText('New card')).toHaveDisplayValue('milk');
	});

	test('shared text fills a sheet that is already open', async () => {
		librarySystem.openUrl('handful://add');
		await mountInterface();
		await act(async () => librarySystem.shareText('Read this'));
		await waitUntilIdle();
		expect(screen.getByLabelText('New card')).toHaveDisplayValue('Read this');
	});
});
