import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createSampleDeck, SAMPLE_SETTINGS } from '@/dev/sample/createSampleDeck';
import { getDatePart } from '@/lib/dates/localTime';
import { i18n } from '@/locales/i18n';
import { AppDriver, DEFAULT_NOW, type OpenOptions } from '@/test/e2e/support/AppDriver';
import { test as baseTest, expect } from '@/test/e2e/support/fixtures';

import { applyFontScaleLimits } from './applyFontScaleLimits';
import { listInaccessibleControls } from './listInaccessibleControls';
import { parseVariant, type Variant } from './variants';

const NIGHT_TIME = '22:30';
const SETTLE_DURATION_MS = 500;

// Mobile Chromium scales font sizes and line heights as a phone's text size setting does. Icons keep their size.
const LARGE_TEXT_CSS = `html { text-size-adjust: 130%; } [style*='FontAwesome'] { text-size-adjust: 100%; }`;

/** Opens the app in the language, theme and text size of a variant, by default with the sample deck. */
class VariantDriver extends AppDriver {
	constructor(
		page: Page,
		private readonly variant: Variant,
	) {
		super(page);
	}

	override async open(options: OpenOptions = {}): Promise<void> {
		const { language, isNight, isLargeText } = this.variant;
		const { now = DEFAULT_NOW } = options;
		const date = getDatePart(now);
		await super.open({
			language,
			rows: createSampleDeck(language, date),
			...options,
			settings: { ...(!options.rows && SAMPLE_SETTINGS), ...options.settings },
			beforeLaunch: async () => {
				if (isLargeText) await this.page.addStyleTag({ content: LARGE_TEXT_CSS });
				await options.beforeLaunch?.();
			},
		});
		// A launch after closing time would deal no hand, so the clock passes closing time after the launch.
		const nightDateTime = `${date}T${NIGHT_TIME}`;
		if (isNight && now < nightDateTime) await this.setClock(nightDateTime);
	}
}

interface Fixtures {
	variant: Variant;
	/** Translates into the variant's language. */
	t: TFunction;
	/** Writes screenshots/<variant>/<name>.png and checks the accessibility of the controls on the screen. */
	capture: (name: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
	variant: [parseVariant('en-day-390'), { option: true }],

	app: ({ page, variant }, provide) => provide(new VariantDriver(page, variant)),

	t: ({ variant }, provide) => provide(i18n.getFixedT(variant.language)),

	capture: ({ app, page, variant }, provide) =>
		provide(async name => {
			await app.waitUntilIdle();
			if (variant.isLargeText) await page.evaluate(applyFontScaleLimits);
			// Reanimated runs in JavaScript here, so Playwright cannot fast-forward its animations.
			await page.waitForTimeout(SETTLE_DURATION_MS);
			// Covers the text that appeared during the wait.
			if (variant.isLargeText) await page.evaluate(applyFontScaleLimits);
			await page.screenshot({ path: `screenshots/${variant.name}/${name}.png` });
			const controls = await page.evaluate(listInaccessibleControls);
			expect.soft(controls, `controls without a role or name in ${variant.name}/${name}`).toEqual([]);
		}),
});

export { expect };
