import type { Page } from '@playwright/test';

import { createSampleDeck } from '@/dev/sample/createSampleDeck';
import { expect, test } from '@/test/e2e/support/fixtures';
import { buildTestCard } from '@/test/support/builders';
import { DATASET_DATE } from '@/test/support/createDataset';

const HAND_ROWS = { cards: [buildTestCard('Book the dentist', { priority: 3 }), buildTestCard('Water the plants')] };

const getInput = (page: Page) => page.getByRole('textbox', { name: 'New card' });
const getAddButton = (page: Page) => page.getByRole('button', { name: 'Add to deck' });

async function closeSheet(page: Page) {
	await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 150 } });
	await expect(getInput(page)).toBeHidden();
}

test('acceptance 5: quick add reads the date, time, tag and person of a Chinese phrase', async ({ app, page }) => {
	await app.open({ path: '/deck' });
	await page.getByRole('button', { name: 'Add a card' }).first().click();
	await getInput(page).pressSequentially('明天上午十点 #设计 @Lin 评审稿');
	for (const label of ['Tomorrow', '10:00', '#设计', '@Lin']) {
		await expect(page.getByRole('button', { name: `Remove ${label}` })).toBeVisible();
	}

	await getAddButton(page).click();
	await closeSheet(page);

	await expect(page.getByRole('button', { name: '评审稿', exact: true })).toBeVisible();
	expect((await app.readRows()).cards).toMatchObject([
		{ title: '评审稿', plannedDate: '2027-01-14', plannedTime: '10:00', tags: ['设计'], people: ['Lin'] },
	]);
});

test('the input is empty and focused after a card is added', async ({ app, page }) => {
	await app.open({ path: '/add' });
	await getInput(page).fill('Buy stamps');
	await getAddButton(page).click();

	await expect(getInput(page)).toHaveValue('');
	await expect(getInput(page)).toBeFocused();
});

test("a new card reaches today's hand in two taps", async ({ app, page }) => {
	await app.open({ path: '/', rows: HAND_ROWS });
	await page.getByRole('button', { name: 'Add a card' }).first().click();
	await getInput(page).fill('Buy stamps');
	await page.getByRole('button', { name: 'Add to today’s hand' }).click();

	await expect(page.getByText('In your hand: Buy stamps')).toBeVisible();
});

test('the last card of a long list can be scrolled into view', async ({ app, page }) => {
	await app.open({ path: '/add' });
	await getInput(page).fill(Array.from({ length: 40 }, (_, index) => `Pack box ${index + 1}`).join('\n'));
	await page.getByRole('radio', { name: 'A card per line' }).click();
	await page.getByRole('group', { name: 'Card title: Pack box 1', exact: true }).hover();

	await expect(async () => {
		await page.mouse.wheel(0, 2000);
		await expect(page.getByRole('group', { name: 'Card title: Pack box 40' })).toBeInViewport({ timeout: 500 });
	}).toPass();
	await expect(page.getByRole('button', { name: 'Add 40 cards' })).toBeInViewport();
});

test('removing the time chip keeps the repeat', async ({ app, page }) => {
	await app.open({ path: '/add' });
	await getInput(page).fill('Gym every Monday at 7am');
	await page.getByRole('button', { name: 'Remove 07:00' }).click();

	await expect(page.getByRole('group', { name: 'Card title: Gym at 7am' })).toBeVisible();
	await expect(page.getByRole('button', { name: 'Remove Every Monday' })).toBeVisible();
});

test('a removed date is read again after the whole text is replaced', async ({ app, page }) => {
	await app.open({ path: '/add' });
	await getInput(page).fill('Watch the sunrise tomorrow');
	await page.getByRole('button', { name: 'Remove Tomorrow' }).click();
	await getInput(page).fill('Call Mum tomorrow');

	await expect(page.getByRole('button', { name: 'Remove Tomorrow' })).toBeVisible();
});

test('pinyin composition is not interrupted by the preview', async ({ app, page }) => {
	await app.open({ path: '/add' });
	await getInput(page).fill('明天');
	const session = await page.context().newCDPSession(page);
	for (const text of ['k', 'kai', 'kai hui']) {
		await session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
	}
	await session.send('Input.insertText', { text: '开会' });

	await expect(getInput(page)).toHaveValue('明天开会');
});

test('a draft survives a dismissal and a relaunch', async ({ app, page }) => {
	await app.open({ path: '/add' });
	await getInput(page).fill('Ask about the lease');
	await closeSheet(page);

	await app.relaunch({ path: '/add' });

	await expect(getInput(page)).toHaveValue('Ask about the lease');
});

test('a dictated card has the source voice', async ({ app, page }) => {
	await app.open({ path: '/add' });
	await page.getByRole('button', { name: 'Dictate' }).click();
	await expect(page.getByRole('status', { name: 'Listening' })).toBeVisible();
	await app.evaluate(({ fakes }) => fakes.speechRecognizer.emitTranscript('Call the vet at half past four'));
	await page.getByRole('button', { name: 'Stop listening' }).click();
	await getAddButton(page).click();

	expect((await app.readRows()).cards).toMatchObject([
		{ title: 'Call the vet', plannedTime: '16:30', source: 'voice' },
	]);
});

test('text that launches the app from the share menu opens the filled sheet', async ({ app, page }) => {
	await app.open({
		beforeLaunch: () => app.evaluate(({ fakes }) => fakes.sharedTextReceiver.shareText('Read this tomorrow')),
	});
	await expect(getInput(page)).toHaveValue('Read this tomorrow');
	await getAddButton(page).click();

	expect((await app.readRows()).cards).toMatchObject([{ title: 'Read this', source: 'share' }]);
});

test('the finish link names the card, and a repeat within 30 seconds finishes no other', async ({ app, page }) => {
	await app.open({ path: '/finish', rows: HAND_ROWS });
	await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
	await expect(page.getByText('Book the dentist', { exact: true }).last()).toBeVisible();

	await app.relaunch({ path: '/finish' });

	await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
	const { cards } = await app.readRows();
	expect(cards.filter(card => card.status === 'done')).toMatchObject([{ title: 'Book the dentist' }]);
});

test('the count link shows the cards left and leads to Today', async ({ app, page }) => {
	await app.open({ path: '/count', rows: HAND_ROWS });
	await expect(page.getByRole('heading', { name: '2 cards left' })).toBeVisible();

	await page.getByRole('button', { name: 'Open Today' }).click();

	await expect(page).toHaveURL('/');
});

test('adding and undoing a list leaves the Deck under the sheet intact', async ({ app, page }) => {
	await app.open({ path: '/deck', rows: createSampleDeck('en', DATASET_DATE) });
	await app.navigate('/add');
	await page.getByRole('textbox', { name: 'New card' }).fill('Stamps today\nVet tomorrow\nPassport by March 1\nGate');
	await page.getByRole('radio', { name: /per line/i }).tap();
	await page.getByRole('button', { name: /^Add 4/ }).tap();

	await page.getByRole('button', { name: 'Undo', exact: true }).tap();

	await expect(page.getByText('Book the dentist').last()).toBeAttached();
});
