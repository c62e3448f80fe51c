import type { CDPSession, Page } from '@playwright/test';

import type { Preview } from '@/dev/createPreview';
import { PHONE_LOCALES } from '@/dev/phoneLocales';
import type { Seed } from '@/dev/writeSeed';
import { DATASET_DATE } from '@/test/support/createDataset';
import type { LocalDateTime } from '@/types/dates';
import type { RowSet } from '@/types/tables';

import { resolvePoint, TouchScreen, type TouchTarget } from './TouchScreen';

export const DEFAULT_NOW = `${DATASET_DATE}T09:41`;

/** Covers Metro's first build and the largest seeds. A test's own timeout ends a stuck launch sooner. */
const LAUNCH_TIMEOUT_MS = 900_000;
export const LONG_PRESS_MS = 700;
const SWIPE_WIDTH_FRACTION = 0.45;
const MIN_NOTCHED_PHONE_HEIGHT = 800;

export interface OpenOptions extends Seed {
	path?: string;
	/** The clock runs on from this local time. */
	now?: LocalDateTime;
	/** The phone's language. `en` is British English with a 24-hour clock. */
	language?: keyof typeof PHONE_LOCALES;
	isOpenFailing?: boolean;
	/** Runs before the app mounts. Use `evaluate` in it to set up the fakes. */
	beforeLaunch?: () => Promise<unknown>;
}

/** Operates the simulated phone around the app. */
export class AppDriver {
	touch: TouchScreen;
	private session: CDPSession | null = null;
	private prepareNextLaunch: (() => Promise<unknown>) | null = null;

	constructor(protected readonly page: Page) {}

	/** Installs the app afresh and launches it. */
	async open({ path = '/', beforeLaunch, ...options }: OpenOptions = {}): Promise<void> {
		if (this.session) await this.uninstall();
		else await this.connect();
		this.prepareNextLaunch = async () => {
			await this.applyOptions(options);
			await beforeLaunch?.();
		};
		await this.load(path);
	}

	/** Ends the app's process and launches it again. With `now`, that time has come while the app was closed. */
	async relaunch({ path, now, beforeLaunch }: Pick<OpenOptions, 'path' | 'now' | 'beforeLaunch'> = {}): Promise<void> {
		await this.waitUntilIdle();
		const url = path ?? this.page.url();
		await this.unload();
		this.prepareNextLaunch = async () => {
			if (now) await this.evaluate(({ fakes }, time) => fakes.clock.setNow(time), now);
			await beforeLaunch?.();
		};
		await this.load(url);
	}

	/** Runs `callback` in the page. It can use only its parameters, and its result must be serializable. */
	async evaluate<Result, Argument>(
		callback: (preview: Preview, argument: Argument) => Result | Promise<Result>,
		argument?: Argument,
	): Promise<Result> {
		const preview = await this.page.evaluateHandle(() => window.preview);
		return preview.evaluate(callback, argument);
	}

	async setClock(now: LocalDateTime): Promise<void> {
		await this.evaluate(({ fakes }, time) => fakes.clock.setNow(time), now);
		await this.waitUntilIdle();
	}

	async setForeground(isForeground: boolean): Promise<void> {
		await this.evaluate(({ fakes }, value) => fakes.lifecycle.setForeground(value), isForeground);
		await this.waitUntilIdle();
	}

	async failNextWrite(): Promise<void> {
		await this.waitUntilIdle();
		await this.evaluate(({ fakes }) => void (fakes.databaseFaults.isNextWriteFailing = true));
	}

	/** Opens `path` in the running app, as a link does. */
	navigate(path: string): Promise<void> {
		return this.evaluate(({ router }, href) => router.navigate(href), path);
	}

	/** Resolves when pending writes, and the work that follows from them, have finished. */
	waitUntilIdle(): Promise<void> {
		return this.evaluate(preview => preview.waitUntilIdle());
	}

	/** Reads the committed rows from SQLite. */
	readRows(): Promise<RowSet> {
		return this.evaluate(preview => preview.readRows());
	}

	async swipe(target: TouchTarget, direction: 'left' | 'right'): Promise<void> {
		const distance = this.page.viewportSize().width * SWIPE_WIDTH_FRACTION;
		const { x, y } = await this.touch.pressDown(target);
		await this.touch.moveTo({ x: direction === 'left' ? x - distance : x + distance, y });
		await this.touch.release();
	}

	async longPress(target: TouchTarget): Promise<void> {
		await this.touch.pressDown(target);
		await this.touch.waitInPage(LONG_PRESS_MS);
		await this.touch.release();
	}

	/** Long-presses `source`, moves to `destination` and releases. */
	async drag(source: TouchTarget, destination: TouchTarget): Promise<void> {
		const destinationPoint = await resolvePoint(destination);
		await this.touch.pressDown(source);
		await this.touch.waitInPage(LONG_PRESS_MS);
		await this.touch.moveTo(destinationPoint);
		await this.touch.release();
	}

	private async connect(): Promise<void> {
		this.session = await this.page.context().newCDPSession(this.page);
		this.touch = new TouchScreen(this.page, this.session);
		await this.touch.separateTaps();
		const isNotched = this.page.viewportSize().height >= MIN_NOTCHED_PHONE_HEIGHT;
		const insets = isNotched ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
		await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
		await this.page.exposeFunction('prepareLaunch', async () => {
			await this.prepareNextLaunch?.();
			this.prepareNextLaunch = null;
		});
	}

	private applyOptions(options: OpenOptions): Promise<void> {
		const { now = DEFAULT_NOW, language = 'en', isOpenFailing = false, ...seed } = options;
		// Playwright transfers one string far faster than a large object.
		const seedJson = JSON.stringify(seed);
		return this.evaluate(
			async ({ fakes, writeSeed }, phone) => {
				await writeSeed(JSON.parse(phone.seedJson));
				fakes.clock.setNow(phone.now);
				fakes.device.localeOverride = phone.locale;
				fakes.databaseFaults.isOpenFailing = phone.isOpenFailing;
			},
			{ seedJson, now, locale: PHONE_LOCALES[language], isOpenFailing },
		);
	}

	private async load(url: string): Promise<void> {
		const crash = new Promise<never>((_, reject) => this.page.once('pageerror', reject));
		const isLaunched = () => window.preview?.fakes.device.isSplashScreenVisible === false;
		const launch = this.page
			.goto(url, { timeout: LAUNCH_TIMEOUT_MS })
			.then(() => this.page.waitForFunction(isLaunched, null, { polling: 100, timeout: LAUNCH_TIMEOUT_MS }));
		await Promise.race([launch, crash]);
		await this.waitUntilIdle();
	}

	/** The SQLite worker locks the database files until it has ended. */
	private async unload(): Promise<void> {
		const closures = this.page.workers().map(worker => new Promise(resolve => worker.once('close', resolve)));
		await this.page.goto('about:blank');
		await Promise.all(closures);
	}

	private async uninstall(): Promise<void> {
		const { origin } = new URL(this.page.url());
		await this.unload();
		await this.session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'local_storage,file_systems' });
	}
}
