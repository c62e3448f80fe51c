import type { Page } from '@playwright/test';

import { DAY_PALETTE, NIGHT_PALETTE } from '@/styles/palettes';
import { buildTestCard } from '@/test/support/builders';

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
	await app.touch.holdStill(1000);
	await expect(page.getByRole('button', { name: '2 cards left' })).toBeVisible();
});

test('the card takes on the word of its action at the threshold', async ({ app, page }) => {
	await app.open({ rows });
	const { x, y } = await app.touch.pressDown(getTopCard(page));
	await app.touch.moveTo({ x: x + 160, y });

	await expect(getTopCard(page).getByText('Done', { exact: true }).locator('..')).toHaveCSS('opacity', '0.96');
});

test('a short drag springs back and changes nothing', async ({ app, page }) => {
	await app.open({ rows });
	const expectedRows = await app.readRows();
	const { x, y } = await app.touch.pressDown(getTopCard(page));
	await app.touch.moveTo({ x: x + 45, y });
	await app.touch.release();

	await expect(getTopCard(page)).toBeInViewport({ ratio: 1 });
	expect(await app.readRows()).toEqual(expectedRows);
});

test('a swipe whose write fails brings the card back with a toast', async ({ app, page }) => {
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

test('a tap flips the card to its facts and score', async ({ app, page }) => {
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
