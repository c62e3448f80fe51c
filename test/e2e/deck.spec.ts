import type { Page } from '@playwright/test';

import { buildTestCard } from '@/test/support/builders';
import { createDataset } from '@/test/support/createDataset';

import { expect, test } from './support/fixtures';

const MAX_MOUNTED_ROW_COUNT = 60;

/** A trial tap fails if another element, such as a wrong pinned header, covers its target. */
async function expectTopHeader(page: Page, name: string) {
	await page.getByRole('button', { name }).tap({ trial: true, timeout: 5000 });
}

test('a row shows its deadline and its priority', async ({ app, page }) => {
	const card = buildTestCard('Pay rent', { priority: 3, dueAt: '2027-01-10T18:00' });
	await app.open({ path: '/deck', rows: { cards: [card] } });

	const row = page.getByRole('button', { name: 'Pay rent', exact: true });
	await expect(row).toContainText('3 days late');
	await expect(row.getByRole('img', { name: 'High priority' })).toBeVisible();
});

test('a card that is completed from its row stays done after a relaunch', async ({ app, page }) => {
	await app.open({ path: '/deck', rows: { cards: [buildTestCard('Call Mum'), buildTestCard('Pay rent')] } });

	await page.getByRole('checkbox', { name: 'Complete Call Mum' }).tap();
	await expect(page.getByRole('heading', { name: 'Deck' }).locator('..')).toContainText('1 card');
	await app.relaunch();

	await expect(page.getByRole('checkbox')).toHaveAccessibleName('Complete Pay rent');
});

test('a collapsed bucket stays collapsed after a relaunch', async ({ app, page }) => {
	await app.open({ path: '/deck', rows: { cards: [buildTestCard('Plan the trip', { plannedDate: '2027-03-01' })] } });

	await page.getByRole('button', { name: 'Someday, 1 card' }).tap();
	await app.relaunch();

	await expect(page.getByRole('button', { name: 'Someday, 1 card', expanded: false })).toBeVisible();
	await expect(page.getByRole('button', { name: 'Plan the trip' })).toBeHidden();
});

test('the Deck scrolls 10,000 cards with a bounded number of mounted rows', async ({ app, page }) => {
	const rows = createDataset({ openCount: 10_000, completedCount: 0, ruleCount: 0 });
	rows.cards.push(buildTestCard('Oldest card', { createdAt: '2020-01-01T00:00:00.000Z' }));
	await app.open({ path: '/deck', rows });
	await expect(page.getByRole('checkbox').first()).toBeVisible();

	await page.mouse.move(200, 400);
	await expect(async () => {
		await page.mouse.wheel(0, 150_000);
		await expect(page.getByRole('button', { name: 'Oldest card' })).toBeInViewport({ timeout: 500 });
	}).toPass();

	expect(await page.locator('[role="checkbox"]').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
	await expect(page.getByRole('button', { name: 'Ash heap' })).toBeInViewport();
});

test('the pinned header stays correct after the editor moves a card to another bucket', async ({ app, page }) => {
	const cards = [
		buildTestCard('Call Mum'),
		buildTestCard('Pay rent'),
		buildTestCard('Trip', { plannedDate: '2027-03-01' }),
	];
	await app.open({ path: '/deck', rows: { cards } });

	await page.getByRole('button', { name: 'Trip', exact: true }).tap();
	await page.getByRole('button', { name: /^Planned/ }).tap();
	await page.getByRole('button', { name: 'Tomorrow', exact: true }).tap();
	await expect.poll(async () => (await app.readRows()).cards.at(-1).plannedDate).toBe('2027-01-14');
	await page.goBack();

	await expectTopHeader(page, 'Today, 2 cards');
});

test('the pinned header stays correct after a card is restored', async ({ app, page }) => {
	const burnedFields = { status: 'burned', burnedAt: '2027-01-11T12:00:00.000Z', plannedDate: '2027-03-01' } as const;
	await app.open({ path: '/deck', rows: { cards: [buildTestCard('Call Mum'), buildTestCard('Trip', burnedFields)] } });

	await page.getByRole('button', { name: 'Ash heap' }).tap();
	await page.getByRole('button', { name: 'Restore Trip' }).tap();
	await page.getByRole('button', { name: 'Back to the deck' }).tap();

	await expectTopHeader(page, 'Today, 1 card');
});
