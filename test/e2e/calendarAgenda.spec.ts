import { buildDeadline } from '@/lib/cards/deadline';
import { LONG_PRESS_MS } from '@/test/e2e/support/AppDriver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';

const CALL = buildTestCard('Call', { plannedDate: '2027-01-13', plannedTime: '10:00', estimateMin: 60 });
const TAX = buildTestCard('Tax', { plannedDate: '2027-01-15', estimateMin: 30 });
const PILLS = buildTestSeries('Pills', { freq: 'daily', startDate: '2027-01-14' });

const getButton = (page, name) => page.getByRole('button', { name });

async function openAgenda(app, page, rows) {
	await app.open({ path: '/calendar', rows });
	await page.getByRole('radio', { name: 'List' }).tap();
}

async function scrollUntilVisible(page, locator) {
	await page.getByTestId('agenda-view').hover();
	await expect(async () => {
		await page.mouse.wheel(0, 600);
		await expect(locator).toBeInViewport({ timeout: 300 });
	}).toPass({ intervals: [0] });
}

test('agenda: a long title is shown whole', async ({ app, page }) => {
	const title = 'Review the scope of the spring catalogue with the printers, the designers and the sales team in Leeds';
	await openAgenda(app, page, { cards: [buildTestCard(title, buildDeadline('2027-01-14', null))] });
	const isClipped = element => element.scrollHeight > element.clientHeight || element.scrollWidth > element.clientWidth;
	expect(await page.getByText(title).evaluate(isClipped)).toBe(false);
});

test('agenda: dragging a card to another day keeps its time and adds to that load', async ({ app, page }) => {
	await openAgenda(app, page, { cards: [CALL, TAX] });
	await app.drag(getButton(page, /^Call, planned/), getButton(page, /^Tax, planned/));
	await expect(getButton(page, 'Call, planned, Fri 15 Jan, 10:00')).toBeVisible();
	await expect(getButton(page, 'Friday 15 January, 2 cards, about 90 min')).toBeVisible();
});

test('agenda: a card can be dragged to a day without cards', async ({ app, page }) => {
	await openAgenda(app, page, { cards: [CALL, TAX] });
	await app.drag(getButton(page, /^Call, planned/), getButton(page, 'Add a card on Monday 18 January'));
	await expect(getButton(page, 'Call, planned, Mon 18 Jan, 10:00')).toBeVisible();
});

test('agenda: a drag past the deadline shows a warning', async ({ app, page }) => {
	await openAgenda(app, page, { cards: [{ ...CALL, ...buildDeadline('2027-01-13', null) }, TAX] });
	await app.touch.pressDown(getButton(page, /^Call, planned/));
	await app.touch.waitInPage(LONG_PRESS_MS);
	await app.touch.moveTo(getButton(page, /^Tax, planned/));
	await expect(page.getByText('Fri 15 Jan · 10:00 · After its deadline')).toBeVisible();
});

test('agenda: a card held at the bottom reaches the next month', async ({ app, page }) => {
	await openAgenda(app, page, { ...PILLS, cards: [...PILLS.cards, CALL] });
	const { y, height } = await page.getByTestId('agenda-view').boundingBox();

	const { x } = await app.touch.pressDown(getButton(page, /^Call, planned/));
	await app.touch.waitInPage(LONG_PRESS_MS);
	await app.touch.moveTo({ x, y: y + height - 2 });
	await page.waitForFunction(() => document.body.textContent.includes('Feb 2027'));
	await app.touch.moveTo({ x, y: y + height / 2 }, 1);
	await app.touch.release();

	const readPlannedDate = async () => (await app.readRows()).cards.find(card => card.id === 'Call').plannedDate;
	await expect.poll(readPlannedDate).toMatch(/^2027-02/);
});

test('agenda: a drag that starts at once scrolls the list', async ({ app, page }) => {
	await openAgenda(app, page, PILLS);
	const { x, y } = await app.touch.pressDown(getButton(page, 'Pills, repeats, Thu 21 Jan'));
	await app.touch.moveTo({ x, y: y - 300 }, 2);
	await app.touch.release();
	await expect(getButton(page, 'Pills, repeats, Tomorrow')).not.toBeInViewport();
});

test('agenda: the day heading opens a sheet with Move buttons', async ({ app, page }) => {
	await openAgenda(app, page, { cards: [CALL] });
	await getButton(page, /^Wednesday 13 January/).tap();
	await getButton(page, 'Move Call').tap();
	await getButton(page, /^Tomorrow/).tap();
	await expect.poll(async () => (await app.readRows()).cards).toMatchObject([{ plannedDate: '2027-01-14' }]);
});

test('agenda: the header follows the scroll', async ({ app, page }) => {
	await openAgenda(app, page, PILLS);
	await scrollUntilVisible(page, page.getByText('Apr 2027', { exact: true }));
});

test('agenda: one tap returns to today', async ({ app, page }) => {
	await openAgenda(app, page, PILLS);
	await scrollUntilVisible(page, page.getByText('Feb 2027', { exact: true }));
	await getButton(page, 'Go to today').tap();
	await expect(getButton(page, 'Pills, repeats, Tomorrow')).toBeInViewport();
});

test('agenda: the Calendar opens in the list again after a relaunch', async ({ app, page }) => {
	await openAgenda(app, page, { cards: [CALL] });
	await expect(page.getByTestId('agenda-view')).toBeVisible();
	await app.relaunch();
	await expect(page.getByRole('radio', { name: 'List' })).toBeChecked();
});
