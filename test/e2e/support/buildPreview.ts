import { chromium, type FullConfig } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './browserOptions';

/** Launches the app once, so that Metro's first build counts against no test's timeout. */
export default async function buildPreview({ projects }: FullConfig): Promise<void> {
	const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
	try {
		const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL: projects[0].use.baseURL });
		await new AppDriver(page).open();
	} finally {
		await browser.close();
	}
}
