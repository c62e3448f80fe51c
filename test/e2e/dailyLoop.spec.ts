import type { Page } from '@playwright/test';

import { buildTestCard } from '@/test/support/builders';

import { tapButton } from './support/controls';
import { finishOnboarding } from './support/finishOnboarding';
import { expect, test } from './support/fixtures';

const NEXT_MORNING = '2027-01-14T08:00';
const TITLES = ['Call the bank', 'Post the letter', 'Water the plants'];

function getTopTitle(page: Page) {
	return page.getByTestId('top-card').getByRole('heading');
}

async function addCards(page: Page, lines: string[]) {
	await page.getByRole('button', { name: 'Add a card' }).last().tap();
	for (const line of lines) {
		await page.getByRole('textbox', { name: 'New card' }).fill(line);
		await tapButton(page, 'Add to deck');
		await expect(page.getByRole('textbox', { name: 'New card' })).toBeEmpty();
	}
	await page.getByRole('button', { name: 'Close' }).tap({ position: { x: 20, y: 120 } });
	await page.waitForURL(url => url.pathname !== '/add');
}

async function expectHand(page: Page, titles: string[]) {
	await tapButton(page, `${titles.length} cards left`);
	const checkboxes = page.getByRole('dialog').getByRole('checkbox');
	await expect(checkboxes).toHaveCount(titles.length);
	for (const [index, title] of titles.entries()) {
		await expect(checkboxes.nth(index)).toHaveAccessibleName(`Complete ${title}`);
	}
}

test('a new user adds cards and deals the first hand', async ({ app, page }) => {
	await app.open();
	await addCards(page, TITLES);
	await expect(page.getByText('3 cards are waiting in the deck.')).toBeVisible();

	await tapButton(page, 'Deal my hand');

	await expectHand(page, TITLES);
});

test('a relaunch keeps the hand as the swipes left it', async ({ app, page }) => {
	await app.open({ rows: { cards: TITLES.map(title => buildTestCard(title)) } });
	await app.swipe(page.getByTestId('top-card'), 'right');
	await expect(getTopTitle(page)).toHaveText('Post the letter');

	await app.relaunch();

	await expect(getTopTitle(page)).toHaveText('Post the letter');
});

test('a card swiped left is in the next day’s hand', async ({ app, page }) => {
	await app.open({ rows: { cards: TITLES.map(title => buildTestCard(title)) }, settings: { dealSize: 1 } });
	await app.swipe(page.getByTestId('top-card'), 'left');
	await expect(page.getByRole('heading', { name: 'Hand empty' })).toBeVisible();

	await app.relaunch({ now: NEXT_MORNING });

	await expect(getTopTitle(page)).toHaveText('Call the bank');
});

test('acceptance 1: a fresh install shows the empty hand and an empty deck', async ({ app, page }) => {
	await app.open({ isOnboarded: false });
	await finishOnboarding(page);

	await expect(page.getByRole('heading', { name: 'Hand empty' })).toBeVisible();
	await page.getByRole('tab', { name: 'Deck' }).tap();
	await expect(page.getByRole('heading', { name: 'Deck', exact: true }).locator('..')).toContainText('0 cards');
});

test('acceptance 2: at deal size 2 the next day’s hand holds the two priority-3 cards', async ({ app, page }) => {
	await app.open({ isOnboarded: false });
	await finishOnboarding(page, { dealSize: 2 });
	await addCards(page, ['Alpha !!!', 'Bravo', 'Charlie !!', 'Delta !', 'Echo !!!']);

	await app.relaunch({ now: NEXT_MORNING });

	await expectHand(page, ['Alpha', 'Echo']);
});

test('acceptance 3: a budget of 30 deals the 25-minute and 5-minute cards', async ({ app, page }) => {
	await app.open({ path: '/settings' });
	await tapButton(page, 'Minute budget, Off');
	for (const option of ['60 min', '30 min']) await page.getByText(option, { exact: true }).tap();
	await tapButton(page, 'Set');
	await tapButton(page, 'Back');
	await addCards(page, ['Alpha !!! 25m', 'Bravo !! 20m', 'Charlie ! 5m']);

	await tapButton(page, 'Deal my hand');

	await expect(page.getByRole('group', { name: '30 of 30 minutes used' })).toBeVisible();
	await expectHand(page, ['Alpha', 'Charlie']);
});
