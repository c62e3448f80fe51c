import type { Page } from '@playwright/test';

import { DAY_PALETTE, NIGHT_PALETTE } from '@/styles/palettes';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';

import { expect, test } from './support/fixtures';

const rows = {
	cards: [
		buildTestCard('Pack, label; post', { priority: 3, dueAt: '2027-01-15T18:00' }),
		buildTestCard('Second', { priority: 2 }),
		buildTestCard('Third', { priority: 1 }),
	],
};

function getTopCard(page: Page) {
	return page.getByTestId('top-card');
}

function expectTopTitleColor(page: Page, hexColor: string) {
	const channels = hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16));
	return expect(getTopCard(page).getByRole('heading')).toHaveCSS('color', `rgb(${channels.join(', ')})`);
}

function expectTopTitle(page: Page, title: string) {
	return expect(getTopCard(page).getByRole('heading')).toHaveText(title);
}

test('undo puts a swiped card back on top', async ({ app, page }) => {
	await app.open({ rows });
	await app.swipe(getTopCard(page), 'right');
	await expectTopTitle(page, 'Second');

	await page.getByRole('button', { name: 'Undo' }).tap();

	await expectTopTitle(page, 'Pack, label; post');
	await expect(getTopCard(page)).toBeInViewport({ ratio: 1 });
});

test('a double tap on Done completes one card', async ({ app, page }) => {
	await app.open({ rows });

	// Both taps run in the page, so that a busy machine cannot stretch the gap between them.
	await page.getByRole('button', { name: 'Done', exact: true }).evaluate(async button => {
		button.click();
		await new Promise(requestAnimationFrame);
		button.click();
	});

	await expectTopTitle(page, 'Second');
	await app.touch.waitInPage(1000);
	await expect(page.getByRole('button', { name: '2 cards left' })).toBeVisible();
});

test('the card shows the label of its action at the threshold', async ({ app, page }) => {
	await app.open({ rows });
	const { x, y } = await app.touch.pressDown(getTopCard(page));
	await app.touch.moveTo({ x: x + 160, y });

	await expect(getTopCard(page).getByText('Done', { exact: true }).locator('..')).toHaveCSS('opacity', '0.96');
});

test('a swipe down puts the card under the others', async ({ app, page }) => {
	await app.open({ rows });
	const { x, y } = await app.touch.pressDown(getTopCard(page));
	await app.touch.moveTo({ x, y: y + 180 });
	await app.touch.release();

	await expectTopTitle(page, 'Second');
	await expect(page.getByRole('button', { name: '3 cards left' })).toBeVisible();
});

test('a drag down scrolls a long back instead of moving the card', async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await app.open({ rows });
	await getTopCard(page).tap();
	await getTopCard(page).getByText('Due in 2 days').scrollIntoViewIfNeeded();
	const { x, y } = await app.touch.pressDown(getTopCard(page));
	await app.touch.moveTo({ x, y: y + 200 });
	await app.touch.release();

	await expect(page.getByRole('group', { name: 'Source, Typed' })).toBeInViewport();
});

test('a short drag resets the card and changes nothing', async ({ app, page }) => {
	await app.open({ rows });
	const expectedRows = await app.readRows();
	const { x, y } = await app.touch.pressDown(getTopCard(page));
	await app.touch.moveTo({ x: x + 45, y });
	await app.touch.release();

	await expect(getTopCard(page)).toBeInViewport({ ratio: 1 });
	expect(await app.readRows()).toEqual(expectedRows);
});

test('a swipe whose write fails restores the card with a toast', async ({ app, page }) => {
	await app.open({ rows });
	await app.failNextWrite();
	await app.swipe(getTopCard(page), 'right');

	await expect(page.getByText('Couldn’t save that.')).toBeVisible();
	await expectTopTitle(page, 'Pack, label; post');
	await expect(getTopCard(page)).toBeInViewport({ ratio: 1 });
});

test('under reduced motion the card fades where it is', async ({ app, page, allowedConsoleMessages }) => {
	allowedConsoleMessages.push(/^\[Reanimated\] Reduced motion setting is enabled/);
	await page.emulateMedia({ reducedMotion: 'reduce' });
	await app.open({ rows });
	await getTopCard(page).evaluate(card => {
		window.transforms = new Set();
		const recordTransform = () => window.transforms.add(getComputedStyle(card).transform);
		new MutationObserver(recordTransform).observe(card, { attributeFilter: ['style'] });
	});

	await page.getByRole('button', { name: 'Done', exact: true }).tap();

	await expectTopTitle(page, 'Second');
	expect(await page.evaluate(() => [...window.transforms].filter(Boolean))).toEqual(['matrix(1, 0, 0, 1, 0, 0)']);
});

test('a tap flips the card to its dates and score', async ({ app, page }) => {
	await app.open({ rows });
	await getTopCard(page).tap();

	await expect(page.getByRole('group', { name: 'Due, Fri 15 Jan, 18:00' })).toBeVisible();
	await expect(page.getByRole('group', { name: 'Due in 2 days, +26' })).toBeVisible();
});

test('the back of a card shows its source, creation time and reschedule count', async ({ app, page }) => {
	const card = buildTestCard('Call', { source: 'voice', createdAt: '2027-01-10T15:30:00.000Z', rescheduleCount: 2 });
	await app.open({ rows: { cards: [card] } });
	await getTopCard(page).tap();

	for (const name of ['Source, Spoken', 'Recorded, Sun 10 Jan, 10:30', 'Rescheduled, 2 times']) {
		await expect(page.getByRole('group', { name })).toBeVisible();
	}
});

test('Split adds the edited steps after confirmation', async ({ app, page }) => {
	await app.open({ rows });
	await page.getByRole('button', { name: 'Split' }).tap();
	await page.getByRole('textbox', { name: 'Step 2' }).fill('Write the label');
	await page.getByRole('button', { name: 'Remove step 3' }).tap();
	await page.getByRole('button', { name: 'Add 2 steps' }).tap();

	await expect(getTopCard(page).getByRole('checkbox')).toHaveText(['Pack', 'Write the label']);
});

test('midnight deals a new hand without a restart', async ({ app, page }) => {
	await app.open({ rows, now: '2027-01-13T23:58' });
	await expect(page.getByRole('button', { name: 'Deal more' })).toBeDisabled();

	await app.setClock('2027-01-14T00:01');

	await expect(page.getByRole('button', { name: '3 cards left' })).toBeVisible();
	await expect(page.getByText('Thu 14 Jan')).toBeVisible();
});

test('the night theme applies from closing time until midnight', async ({ app, page }) => {
	await app.open({ rows, now: '2027-01-13T21:30', settings: { closingTime: '22:00' } });

	await app.setClock('2027-01-13T22:00');
	await expectTopTitleColor(page, NIGHT_PALETTE.cardText);

	await app.setClock('2027-01-14T00:00');
	await expectTopTitleColor(page, DAY_PALETTE.cardText);
});

test('day start: the theme stays dim until the time chosen in Settings', async ({ app, page }) => {
	await app.open({ rows, path: '/settings' });
	await page.getByRole('button', { name: 'My day starts at, Midnight' }).tap();
	for (const time of ['01:00', '02:00']) await page.getByText(time, { exact: true }).tap();
	await page.getByRole('button', { name: 'Set', exact: true }).tap();
	await page.getByRole('button', { name: 'Back', exact: true }).tap();

	await app.setClock('2027-01-14T01:59');
	await expectTopTitleColor(page, NIGHT_PALETTE.cardText);

	await app.setClock('2027-01-14T02:00');
	await expectTopTitleColor(page, DAY_PALETTE.cardText);
});

test('day start: a card swiped to Tomorrow at 23:40 returns at 04:00, not at 00:05', async ({ app, page }) => {
	await app.open({ rows, settings: { dayStartTime: '04:00' } });
	await app.setClock('2027-01-13T23:40');
	await app.swipe(getTopCard(page), 'left');
	await expectTopTitle(page, 'Second');

	await app.setClock('2027-01-14T00:05');
	await expectTopTitle(page, 'Second');

	await app.setClock('2027-01-14T04:00');
	await expectTopTitle(page, 'Pack, label; post');
});

test('day start: a daily card finished at 01:00 returns that morning', async ({ app, page }) => {
	const seriesRows = buildTestSeries('Stretch', { freq: 'daily', startDate: '2027-01-13' });
	await app.open({ rows: seriesRows, settings: { dayStartTime: '04:00' } });
	await app.setClock('2027-01-14T01:00');
	await app.swipe(getTopCard(page), 'right');
	await expect(page.getByText(/^1 card done/)).toBeVisible();

	await app.relaunch({ now: '2027-01-14T07:00' });

	await expectTopTitle(page, 'Stretch');
});
