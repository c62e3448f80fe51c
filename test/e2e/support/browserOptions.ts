import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell opens a context in half the CPU time of the full browser.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
	const directories = (process.env.PATH ?? '').split(path.delimiter);
	const candidates = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
	const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
	if (!executablePath) throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Set CHROMIUM_PATH.`);
	return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
	executablePath: findChromium(),
	args: [
		'--disable-background-networking',
		'--disable-component-update',
		'--disable-sync',
		'--disable-quic',
		'--disable-gpu',
		'--no-first-run',
		// A phone does not snap glyphs to whole pixels.
		'--font-render-hinting=none',
	],
} satisfies LaunchOptions;

export const PHONE_CONTEXT_OPTIONS = {
	viewport: { width: 390, height: 844 },
	isMobile: true,
	hasTouch: true,
	locale: 'en-GB',
	timezoneId: 'America/New_York',
} satisfies BrowserContextOptions;
