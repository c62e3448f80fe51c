import type { CDPSession, Locator, Page } from '@playwright/test';

const MOVE_STEP_COUNT = 8;
const REST_BEFORE_RELEASE_MS = 150;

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

/** One finger, sent through Chromium's own input pipeline. */
export class TouchScreen {
	private position: Point = { x: 0, y: 0 };

	constructor(
		private readonly page: Page,
		private readonly session: CDPSession,
	) {}

	async pressDown(target: TouchTarget): Promise<Point> {
		this.position = await resolvePoint(target);
		await this.session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [this.position] });
		return this.position;
	}

	/** The timer runs in the page, so a shorter long-press timer fires first however busy the machine is. */
	async holdStill(durationMs: number): Promise<void> {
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
		await this.holdStill(REST_BEFORE_RELEASE_MS);
		await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
	}
}
