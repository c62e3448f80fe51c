import { buildTestCard } from '@/test/support/builders';

import type { AppDriver } from './support/AppDriver';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

const TOMORROW = '2027-01-14';
const MAX_TOUCH_COUNT = 12;

/** The cards are planned for later, so that none is dealt. */
function buildRows(cardCount: number, fields = {}) {
	const buildCard = (_, index) => buildTestCard(`Card ${index}`, { plannedDate: '2027-03-01', ...fields });
	return { cards: Array.from({ length: cardCount }, buildCard) };
}

async function readField(app: AppDriver, name: string) {
	return (await app.readRows()).cards.map(card => card[name]);
}

test('selection: ten cards move to one date in at most 12 touches', async ({ app, page }) => {
	await page.setViewportSize({ width: 430, height: 1000 });
	await app.open({ path: '/deck', rows: buildRows(11) });
	let touchCount = 0;
	await page.exposeFunction('countTouch', () => (touchCount += 1));
	await page.evaluate(() => window.addEventListener('touchstart', window['countTouch'], { capture: true }));

	await app.longPress(getButton(page, 'Card 0'));
	for (let index = 1; index < 10; index += 1) await getButton(page, `Card ${index}`).tap();
	await getButton(page, 'Plan').tap();
	await getButton(page, 'Next week').tap();

	await expect(page.getByRole('button', { name: 'This week, 10 cards' })).toBeVisible();
	expect(touchCount).toBeLessThanOrEqual(MAX_TOUCH_COUNT);
});

test('selection: one undo reverses the action on all cards', async ({ app, page }) => {
	await app.open({ path: '/deck', rows: buildRows(3) });
	await app.longPress(getButton(page, 'Card 0'));
	await getButton(page, 'Select all').tap();
	await getButton(page, 'Burn').tap();
	await expect(page.getByRole('heading', { name: 'Deck empty' })).toBeVisible();

	await getButton(page, 'Undo').tap();

	await expect.poll(() => readField(app, 'status')).toEqual(['open', 'open', 'open']);
});

test('selection: its actions replace the tab bar until it ends', async ({ app, page }) => {
	await app.open({ path: '/deck', rows: buildRows(1) });
	await app.longPress(getButton(page, 'Card 0'));
	await expect(page.getByRole('tablist')).toBeHidden();

	await getButton(page, 'End selection').tap();

	await expect(page.getByRole('tablist')).toBeVisible();
});

test('selection: search results get a tag together', async ({ app, page }) => {
	await app.open({ path: '/search', rows: buildRows(2) });
	await page.getByRole('textbox').fill('card');
	await app.longPress(getButton(page, 'Card 0'));
	await getButton(page, 'Card 1').tap();
	await getButton(page, 'More').tap();
	await getButton(page, 'Tags').tap();
	await page.getByRole('textbox', { name: 'New tag' }).fill('trip');
	await getButton(page, 'Apply').tap();

	await expect.poll(() => readField(app, 'tags')).toEqual([['trip'], ['trip']]);
});

test('selection: snoozed cards are unsnoozed together', async ({ app, page }) => {
	await app.open({ path: '/snoozed', rows: buildRows(2, { snoozeUntil: '2027-02-01' }) });
	await app.longPress(getButton(page, 'Card 0'));
	await getButton(page, 'Select all').tap();
	await getButton(page, 'More').tap();
	await getButton(page, 'Wake').tap();

	await expect.poll(() => readField(app, 'snoozeUntil')).toEqual([null, null]);
});

test('one swipe to the left plans a listed card for tomorrow', async ({ app, page }) => {
	await app.open({ path: '/deck', rows: buildRows(2) });
	await app.swipe(getButton(page, 'Card 1'), 'left');

	await expect.poll(() => readField(app, 'plannedDate')).toEqual(['2027-03-01', TOMORROW]);
	await expect(getButton(page, 'Card 1')).toBeInViewport({ ratio: 1 });
});

test('a swipe to the right completes a listed card', async ({ app, page }) => {
	await app.open({ path: '/deck', rows: buildRows(2) });
	await app.swipe(getButton(page, 'Card 0'), 'right');

	await expect.poll(() => readField(app, 'status')).toEqual(['done', 'open']);
	await expect(getButton(page, 'Card 1')).toBeInViewport({ ratio: 1 });
});

test('a row returns when its swipe fails to save', async ({ app, page }) => {
	await app.open({ path: '/deck', rows: buildRows(1) });
	await app.failNextWrite();
	await app.swipe(getButton(page, 'Card 0'), 'right');

	await expect(page.getByRole('alert')).toContainText('Couldn’t save');
	await expect(getButton(page, 'Card 0')).toBeInViewport({ ratio: 1 });
});

test('a vertical drag on a row scrolls the list', async ({ app, page }) => {
	await app.open({ path: '/deck', rows: buildRows(30) });
	const { x, y } = await app.touch.pressDown(getButton(page, 'Card 13'));
	await app.touch.moveTo({ x: x + 10, y: y - 300 });
	await app.touch.release();

	await expect(getButton(page, 'Card 0')).not.toBeInViewport();
});
