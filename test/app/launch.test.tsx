import { screen } from '@testing-library/react-native';

import { TOAST_DURATION_MS } from '@/config/defaults';
import { buildTestCard } from '@/test/support/builders';
import { pressButton, pressControl } from '@/test/support/interactions';
import { renderApp, renderRoutes } from '@/test/support/renderApp';
import { createTestAdapters } from '@/test/support/startTestApp';

const ROWS = { cards: [buildTestCard('Report')] };

describe('a database that does not open', () => {
	async function renderFailedLaunch() {
		const fakes = await createTestAdapters();
		fakes.databaseFaults.isOpenFailing = true;
		await renderRoutes(fakes);
		await screen.findByRole('heading', { name: 'Can’t open your deck' });
		return fakes;
	}

	test('ends the splash screen', async () => {
		const fakes = await renderFailedLaunch();
		expect(fakes.device.isSplashScreenVisible).toBe(false);
	});

	test('reports a retry that fails too', async () => {
		await renderFailedLaunch();
		await pressButton('Try again');
		expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
	});

	test('starts the app after a retry that succeeds', async () => {
		const fakes = await renderFailedLaunch();
		fakes.databaseFaults.isOpenFailing = false;
		await pressButton('Try again');
		expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
	});
});

test('an unknown link leads to Today', async () => {
	const app = await renderApp({ path: '/no-such-route' });
	await pressButton('Go to Today');
	expect(app.router.getPathname()).toBe('/');
});

test('a tab opens its route', async () => {
	const app = await renderApp();
	await pressControl('tab', 'Deck');
	expect(app.router.getPathname()).toBe('/deck');
});

describe('the toast', () => {
	test('follows the user to the next screen and undoes the action there', async () => {
		const app = await renderApp({ path: '/card/Report', rows: ROWS });
		await pressButton('Burn');
		await screen.findByRole('tab', { name: 'Today' });
		await pressButton('Undo');
		await app.waitUntilIdle();
		expect((await app.getCard('Report')).status).toBe('open');
	});

	test('disappears after its duration', async () => {
		const app = await renderApp({ path: '/card/Report', rows: ROWS });
		await pressButton('Complete');
		await screen.findByText('Done: Report');
		await app.advanceTimers(TOAST_DURATION_MS);
		expect(screen.queryByText('Done: Report')).not.toBeOnTheScreen();
	});
});
