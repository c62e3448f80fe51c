import { buildTestCard } from '@/test/support/builders';

import { expect, test } from './support/fixtures';

test('a done card is found by part of a Chinese word and opens in the editor', async ({ app, page }) => {
	const doneFields = { status: 'done', doneDate: '2026-12-04', doneAt: '2026-12-04T15:00:00.000Z' } as const;
	await app.open({ path: '/deck', rows: { cards: [buildTestCard('周五评审设计稿', doneFields)] } });

	await page.getByRole('button', { name: 'Search' }).tap();
	await page.getByRole('textbox', { name: 'Search cards' }).fill('设计');
	await page.getByRole('button', { name: '周五评审设计稿' }).tap();

	await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('周五评审设计稿');
});
