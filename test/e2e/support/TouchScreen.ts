import type { CDPSession, Locator, Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

import { DOUBLE_TAP } from '@/styles/tokens';

const MOVE_STEP_COUNT = 8;
const REST_BEFORE_RELEASE_MS = 150;
const DOUBLE_TAP_GAP_MS = 250;
const RECENT_TOUCH_SELECTOR = 'html[data-recent-touch]';

export interface Point {
	x: number;
	y: number;
}

/** A locator stands for its center. */
export type TouchTarget = Locator | Point;

export async function resolvePoint(target: TouchTarget): Promise<Point> {
	if ('x' in target) return target;
	// This also waits until the element has stopped moving.
	await target.scrollIntoViewIfNeeded();
	const { x, y, width, height } = await target.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Runs in the page. Sets the attribute of `RECENT_TOUCH_SELECTOR` for `timeoutMs` after each touch, and after each
 * change of the controls that follows it, up to twice `timeoutMs` from the touch.
 */
function markRecentTouches(timeoutMs: number): void {
	let timer: ReturnType<typeof setTimeout>;
	let endTime = 0;
	function extendMark() {
		const durationMs = Math.min(timeoutMs, endTime - performance.now());
		if (durationMs <= 0) return;
		document.documentElement.toggleAttribute('data-recent-touch', true);
		clearTimeout(timer);
		timer = setTimeout(() => document.documentElement.toggleAttribute('data-recent-touch', false), durationMs);
	}
	function markTouch() {
		endTime = performance.now() + 2 * timeoutMs;
		extendMark();
	}
	for (const type of ['pointerup', 'click']) window.addEventListener(type, markTouch, { capture: true });
	new MutationObserver(extendMark).observe(document, {
		subtree: true,
		childList: true,
		attributeFilter: ['aria-label'],
	});
}

/** One finger, sent through Chromium's own input pipeline. */
export class TouchScreen {
	private position: Point = { x: 0, y: 0 };

	constructor(
		private readonly page: Page,
		private readonly session: CDPSession,
	) {}

	/** Makes every Playwright action wait until the app would no longer take it for the second half of a double tap. */
	async separateTaps(): Promise<void> {
		await this.page.addInitScript(markRecentTouches, DOUBLE_TAP.timeoutMs);
		const recentTouch = this.page.locator(RECENT_TOUCH_SELECTOR);
		await this.page.addLocatorHandler(recentTouch, () => this.waitUntilTouchExpires(), { noWaitAfter: true });
	}

	/** Taps `target`, and `gapMs` later `secondTarget`, which is by default whatever is then at the same point. */
	async doubleTap(target: TouchTarget, { secondTarget = target, gapMs = DOUBLE_TAP_GAP_MS } = {}): Promise<void> {
		await this.waitUntilTouchExpires();
		const points = [await resolvePoint(target), await resolvePoint(secondTarget)];
		const startTime = Date.now();
		for (const [index, point] of points.entries()) {
			await sleep(index * gapMs);
			// The events carry their own times, so that a busy machine cannot stretch the gap.
			const timestamp = (startTime + index * gapMs) / 1000;
			await this.session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
			await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
		}
	}

	/** Swipes twice from `target` by `distanceX`, without a pause between the two. */
	async doubleSwipe(target: TouchTarget, distanceX: number): Promise<void> {
		const start = await this.pressDown(target);
		const end = { x: start.x + distanceX, y: start.y };
		await this.moveTo(end);
		await this.release();
		this.position = start;
		await this.session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
		await this.moveTo(end);
		await this.release();
	}

	async pressDown(target: TouchTarget): Promise<Point> {
		await this.waitUntilTouchExpires();
		this.position = await resolvePoint(target);
		await this.session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [this.position] });
		return this.position;
	}

	/** The timer runs in the page, so a shorter long-press timer fires first however busy the machine is. */
	async waitInPage(durationMs: number): Promise<void> {
		await this.page.evaluate(delayMs => new Promise(resolve => setTimeout(resolve, delayMs)), durationMs);
	}

	async moveTo(target: TouchTarget, stepCount = MOVE_STEP_COUNT): Promise<void> {
		const start = this.position;
		const end = await resolvePoint(target);
		for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
			const fraction = stepIndex / stepCount;
			this.position = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
			await this.session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [this.position] });
		}
	}

	/** The finger rests first. Lifting it in motion starts a fling, and Chromium spends the next tap on stopping that. */
	async release(): Promise<void> {
		await this.waitInPage(REST_BEFORE_RELEASE_MS);
		await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
	}

	private async waitUntilTouchExpires(): Promise<void> {
		await this.page.waitForFunction(selector => !document.querySelector(selector), RECENT_TOUCH_SELECTOR);
	}
}
