import { act, getMockContext, renderRouter, screen } from 'expo-router/testing-library';

import { ONBOARDED_FLAG } from '@/config/onboarding';
import { AdaptersContext } from '@/hooks/useAdapters';

import { createTestAdapters, TestApp } from './startTestApp';

// Loading the routes here keeps their first, uncached transform out of the first test's timeout.
const routeContext = getMockContext('./app');
for (const routePath of routeContext.keys()) routeContext(routePath);

/** Renders the real routes at `path`, over `fakes`. It returns the router, and does not wait for the first screen. */
export function renderRoutes(fakes, path = '/') {
	const wrapper = ({ children }) => <AdaptersContext value={fakes}>{children}</AdaptersContext>;
	return renderRouter('./app', { initialUrl: path, wrapper });
}

/** The app with its interface. Jest's timers are fake while it is rendered. */
class RenderedApp extends TestApp {
	router;

	/** Lets pending writes, and the renders that follow from them, finish. */
	waitUntilIdle() {
		return act(() => super.waitUntilIdle());
	}

	setClock(now) {
		return act(() => super.setClock(now));
	}

	async setForeground(isForeground) {
		await act(() => this.fakes.lifecycle.setForeground(isForeground));
		await this.waitUntilIdle();
	}

	async advanceTimers(durationMs) {
		await act(() => jest.advanceTimersByTimeAsync(durationMs));
		await this.waitUntilIdle();
	}
}

/**
 * Renders the app on real SQL and fake adapters. `options` are those of `createTestAdapters`; `prepare` receives the
 * fakes before the launch.
 */
export async function renderApp({ path = '/', isOnboarded = true, prepare = undefined, ...options } = {}) {
	const fakes = await createTestAdapters(options);
	if (isOnboarded) await fakes.flagStorage.write(ONBOARDED_FLAG, 'true');
	await prepare?.(fakes);
	const app = await new RenderedApp(fakes).launch();
	app.router = await renderRoutes(fakes, path);
	await screen.findAllByRole('button');
	await app.waitUntilIdle();
	return app;
}
