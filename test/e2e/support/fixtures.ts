import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

const ALLOWED_CONSOLE_MESSAGES = [
	// The failures that a test injects.
	/Injected failure/,
	// FlashList and the navigators ask for the native driver, which a browser lacks.
	/^Animated: `useNativeDriver` is not supported/,
	// react-native-svg's web build logs this for the rotation that react-native-circular-progress always sets.
	/Invalid DOM property.*transform-origin/s,
];

interface Fixtures {
	app: AppDriver;
	/** Push a pattern here in a test that expects the app to log an error. */
	allowedConsoleMessages: RegExp[];
	/** Fails the test on a console error or warning, an uncaught exception, or a request to another origin. */
	faultMonitor: void;
}

export const test = baseTest.extend<Fixtures>({
	app: ({ page }, provide) => provide(new AppDriver(page)),

	allowedConsoleMessages: ({ page: _page }, provide) => provide([...ALLOWED_CONSOLE_MESSAGES]),

	faultMonitor: [
		async ({ context, baseURL, allowedConsoleMessages }, provide) => {
			const messages: string[] = [];
			const externalUrls: string[] = [];
			context.on('console', message => {
				if (['error', 'warning'].includes(message.type())) messages.push(message.text());
			});
			context.on('weberror', webError => messages.push(String(webError.error().stack)));
			context.on('request', request => {
				const url = new URL(request.url());
				if (url.protocol.startsWith('http') && url.origin !== baseURL) externalUrls.push(url.href);
			});

			await provide();

			const unexpected = messages.filter(message => !allowedConsoleMessages.some(pattern => pattern.test(message)));
			expect(unexpected, 'console errors and warnings').toEqual([]);
			expect(externalUrls, 'requests to another origin').toEqual([]);
		},
		{ auto: true },
	],
});

export { expect };
