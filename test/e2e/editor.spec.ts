import { expect, test } from '@/test/e2e/support/fixtures';
import { buildTestCard, buildTestSteps } from '@/test/support/builders';

const CARDS = [buildTestCard('Report')];

test('acceptance 10: checking all three steps finishes the card', async ({ app, page }) => {
	await app.open({ path: '/card/Report', rows: { cards: CARDS } });
	await page.getByRole('button', { name: 'Add a step' }).tap();
	await page.keyboard.type('Draft\nReview\nSend');

	for (const name of ['Draft', 'Review', 'Send']) await page.getByRole('checkbox', { name }).tap();

	await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
	await app.waitUntilIdle();
	expect((await app.readRows()).cards).toMatchObject([{ status: 'done' }]);
});

test('unchecking a step reopens a finished card', async ({ app, page }) => {
	await app.open({ path: '/card/Report', rows: { cards: CARDS, steps: buildTestSteps('Report', ['Draft']) } });
	await page.getByRole('checkbox', { name: 'Draft' }).tap();
	await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();

	await page.getByRole('checkbox', { name: 'Draft' }).tap();

	await expect(page.getByRole('button', { name: 'Complete' })).toBeVisible();
});

test('text typed just before leaving survives a relaunch', async ({ app, page }) => {
	await app.open({ path: '/card/Report', rows: { cards: CARDS } });
	await page.getByRole('textbox', { name: 'Notes' }).fill('Two pages');
	await page.getByRole('button', { name: 'Back' }).tap();
	await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

	await app.relaunch({ path: '/card/Report' });

	await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Two pages');
});

test('dragging a step by its handle reorders the steps', async ({ app, page }) => {
	const steps = buildTestSteps('Report', ['Draft', 'Review', 'Send']);
	await app.open({ path: '/card/Report', rows: { cards: CARDS, steps } });

	await app.touch.pressDown(page.getByRole('button', { name: 'Move or delete Draft' }));
	await app.touch.moveTo(page.getByRole('button', { name: 'Add a step' }));
	await app.touch.release();

	await expect(page.getByRole('textbox', { name: 'Step 3' })).toHaveValue('Draft');
	await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tapped wheel row becomes the estimate', async ({ app, page }) => {
	await app.open({ path: '/card/Report', rows: { cards: CARDS } });
	await page.getByRole('button', { name: 'Estimate, None' }).tap();

	await page.getByText('25 min', { exact: true }).tap();
	await page.getByRole('button', { name: 'Set', exact: true }).tap();

	await expect(page.getByRole('button', { name: 'Estimate, 25 min' })).toBeVisible();
});
