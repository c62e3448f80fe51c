import { buildTestCard } from '@/test/support/builders';

import { expect, test } from './support/fixtures';

const ROWS = { cards: [buildTestCard('Plan the trip', { plannedDate: '2027-03-01' })] };

async function softDeleteCardFromDeck(page) {
	await page.getByRole('button', { name: 'Plan the trip' }).tap();
	await page.getByRole('button', { name: 'Burn', exact: true }).tap();
	await expect(page.getByRole('heading', { name: 'Deck empty' })).toBeVisible();
}

test('acceptance 11: a burned card is restored to its bucket', async ({ app, page }) => {
	await app.open({ path: '/deck', rows: ROWS });
	await softDeleteCardFromDeck(page);

	await page.getByRole('button', { name: 'Ash heap' }).tap();
	await page.getByRole('button', { name: 'Restore Plan the trip' }).tap();
	await page.getByRole('button', { name: 'Back to the deck' }).tap();

	await expect(page.getByRole('button', { name: 'Someday, 1 card' })).toBeVisible();
	await expect(page.getByRole('button', { name: 'Plan the trip', exact: true })).toBeVisible();
});

test('acceptance 11: a card burned 91 days ago is gone after a relaunch', async ({ app, page }) => {
	await app.open({ path: '/deck', now: '2027-01-13T09:41', rows: ROWS });
	await softDeleteCardFromDeck(page);

	await app.relaunch({ path: '/deleted', now: '2027-04-14T09:41' });

	await expect(page.getByRole('heading', { name: 'No ashes' })).toBeVisible();
	expect((await app.readRows()).cards).toEqual([]);
});
