import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './test/e2e/support/browserOptions';
import { listVariants, type Variant } from './test/screenshots/support/variants';

const port = process.env.PREVIEW_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;
const isCi = Boolean(process.env.CI);

export default defineConfig<{ variant: Variant }>({
	globalSetup: './test/e2e/support/buildPreview.ts',
	fullyParallel: true,
	forbidOnly: isCi,
	// Touch gestures depend on timing. A test that needs a retry is still reported, as flaky.
	retries: isCi ? 2 : 0,
	timeout: 180_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: {
		...PHONE_CONTEXT_OPTIONS,
		baseURL,
		// Metro would compress the whole bundle again for each launch.
		extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
		launchOptions: CHROMIUM_LAUNCH_OPTIONS,
		actionTimeout: 60_000,
		screenshot: 'only-on-failure',
	},
	projects: [
		{ name: 'e2e', testDir: 'test/e2e' },
		...listVariants(process.env.SCREENSHOT_VARIANTS).map(variant => ({
			name: 'screenshots',
			testDir: 'test/screenshots',
			use: { variant, viewport: variant.viewport, deviceScaleFactor: 2 },
		})),
	],
	webServer: {
		command: `npx expo start --web --offline --port ${port} dev`,
		// Headless mode neither opens a browser nor downloads React Native DevTools.
		env: { EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
		url: baseURL,
		reuseExistingServer: !isCi,
		timeout: 180_000,
		stderr: 'ignore',
	},
});
