import { buildDoneCard, buildSession } from '@/test/support/backupBuilders';
import { buildTestCard } from '@/test/support/builders';

import { expect, test } from './support/fixtures';

test('a card finished on Today appears in Review and can be reopened', async ({ app, page }) => {
	await app.open({ rows: { cards: [buildTestCard('Book the dentist')] } });
	await page.getByRole('button', { name: 'Done', exact: true }).click();
	await page.getByRole('tab', { name: 'Review' }).click();
	await expect(page.getByRole('group', { name: 'Done today, 1' })).toBeVisible();

	await page.getByRole('checkbox', { name: 'Reopen Book the dentist' }).click();
	await expect(page.getByRole('heading', { name: 'No history yet' })).toBeVisible();
});

test('a day of an earlier year shows its cards and focus time', async ({ app, page }) => {
	const cards = [buildDoneCard('Plant the bulbs', '2026-03-02'), buildDoneCard('File the return', '2026-03-20')];
	await app.open({ path: '/review', rows: { cards, focusSessions: [buildSession('a', { localDate: '2026-03-02' })] } });

	await page.getByRole('button', { name: 'Previous year' }).click();
	await page.getByRole('button', { name: /^March 2026: 2 cards/ }).click();
	await page.getByRole('button', { name: /^Monday 2 March 2026/ }).click();

	await expect(page.getByRole('button', { name: /^Plant the bulbs/ })).toBeVisible();
	await expect(page.getByRole('group', { name: 'Focus minutes, 25' })).toBeVisible();
});
