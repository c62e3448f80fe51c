import type { Page } from '@playwright/test';

import { buildTestCard } from '@/test/support/builders';

import { expect, test } from './support/fixtures';

const rows = {
	cards: [
		buildTestCard('Report', { tags: ['work'], plannedDate: '2027-01-14' }),
		buildTestCard('Invoice', { tags: ['work'], people: ['Lin'], plannedDate: '2027-01-14' }),
		buildTestCard('Lathe', { tags: ['workshop'], plannedDate: '2027-01-14' }),
		buildTestCard('Laundry', { tags: ['home'] }),
	],
};

function getChip(page: Page, label: string) {
	return page.getByRole('button', { name: new RegExp(`^${label},`) });
}

async function expectListedTitles(page: Page, expectedTitles: string[]) {
	const listTitles = () =>
		page
			.getByRole('checkbox', { name: /^Complete / })
			.evaluateAll(checkboxes => checkboxes.map(checkbox => checkbox.ariaLabel.replace('Complete ', '')).sort());
	await expect.poll(listTitles).toEqual(expectedTitles);
}

test('filter: a chip shows only the cards with exactly that tag', async ({ app, page }) => {
	await app.open({ path: '/deck', rows });
	await getChip(page, '#work').tap();
	await expectListedTitles(page, ['Invoice', 'Report']);
});

test('filter: a long press on a chip hides its cards', async ({ app, page }) => {
	await app.open({ path: '/deck', rows });
	await app.longPress(getChip(page, '#work'));
	await expectListedTitles(page, ['Lathe', 'Laundry']);
});

test('filter: the sheet hides a person without a gesture', async ({ app, page }) => {
	await app.open({ path: '/deck', rows });
	await page.getByRole('button', { name: 'Filter' }).tap();
	await page.getByRole('checkbox', { name: 'Hide @Lin' }).tap();
	await page.getByRole('button', { name: 'Done' }).tap();
	await expectListedTitles(page, ['Lathe', 'Laundry', 'Report']);
});

test('filter: the Calendar shares it', async ({ app, page }) => {
	await app.open({ path: '/deck', rows });
	await getChip(page, '#work').tap();
	await page.getByRole('tab', { name: 'Calendar' }).tap();

	await expect(page.getByRole('button', { name: /^Report, / })).toBeVisible();
	await expect(page.getByRole('button', { name: /^Lathe/ })).toBeHidden();
});

test('filter: Today ignores it', async ({ app, page }) => {
	await app.open({ path: '/deck', rows });
	await getChip(page, '#work').tap();
	await page.getByRole('tab', { name: 'Today' }).tap();
	await expect(page.getByTestId('top-card')).toContainText('Laundry');
});

test('filter: after a relaunch its chip is visible, however rare the label', async ({ app, page }) => {
	const tags = Array.from({ length: 20 }, (_, index) => `project${index}`);
	await app.open({ path: '/deck', rows: { cards: [...rows.cards, buildTestCard('Everything', { tags })] } });
	await page.getByRole('button', { name: 'Filter' }).tap();
	await page.getByRole('checkbox', { name: 'Only #project9' }).tap();
	await app.relaunch();

	await expect(getChip(page, '#project9')).toBeInViewport({ ratio: 1 });
});

test('filter: it follows a tag that is merged into another', async ({ app, page }) => {
	await app.open({ path: '/deck', rows });
	await getChip(page, '#workshop').tap();
	await page.getByRole('button', { name: 'Filter, 1 on' }).tap();
	await page.getByRole('button', { name: 'Edit tags' }).tap();
	await getChip(page, '#workshop').tap();
	await page.getByRole('button', { name: 'Rename or merge' }).tap();
	await page.getByRole('button', { name: '#home', exact: true }).tap();
	await page.getByRole('button', { name: 'Merge', exact: true }).tap();
	await page.getByRole('button', { name: 'Back' }).tap();

	await expectListedTitles(page, ['Lathe', 'Laundry']);
});

test('filter: the Deck follows a change made in the Calendar', async ({ app, page }) => {
	await app.open({ path: '/deck', rows });
	await page.getByRole('tab', { name: 'Calendar' }).tap();
	// The Deck stays mounted with chips of the same names. It is inert, which a query by role ignores.
	await getChip(page, '#work').and(page.locator(':not([inert] *)')).tap();
	await page.getByRole('tab', { name: 'Deck' }).tap();
	await expectListedTitles(page, ['Invoice', 'Report']);
});
