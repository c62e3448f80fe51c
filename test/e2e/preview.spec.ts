import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const LAUNCH_TIMEOUT_MS = 60_000;

test('a second tab shows the database error screen', async ({ app, context, allowedConsoleMessages }) => {
	allowedConsoleMessages.push(/Access Handle/);
	await app.open();

	const secondPage = await context.newPage();
	await new AppDriver(secondPage).open();

	await expect(secondPage.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test.describe('in a wide window', () => {
	test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

	test('the panel loads the sample deck into a fresh install', async ({ page }) => {
		const phone = page.frameLocator('iframe');
		await page.goto('/');
		await expect(phone.getByRole('button', { name: 'Skip' })).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });

		await page.getByRole('button', { name: 'Load Chinese sample' }).click();
		await phone.getByRole('tab', { name: '牌堆' }).click();

		await expect(phone.getByRole('checkbox', { name: '评审春季目录设计稿' })).toBeVisible();
	});

	test('the panel moves the clock past closing time', async ({ page }) => {
		const phone = page.frameLocator('iframe');
		await page.goto('/');
		await page.getByRole('button', { name: 'Load English sample' }).click({ timeout: LAUNCH_TIMEOUT_MS });
		await phone.getByRole('tab', { name: 'Today' }).waitFor();

		await page.getByRole('button', { name: 'Tonight' }).click();

		await expect(phone.getByText('Closed', { exact: true })).toBeVisible();
	});

	for (const [url, buttonName] of [
		['handful://add', 'Add to deck'],
		['handful://count', 'Open Today'],
		['handful://finish', 'Open Today'],
	]) {
		test(`the panel opens ${url}`, async ({ page }) => {
			const phone = page.frameLocator('iframe');
			await page.goto('/');
			await page.getByRole('button', { name: 'Load English sample' }).click({ timeout: LAUNCH_TIMEOUT_MS });
			await phone.getByRole('tab', { name: 'Today' }).waitFor();

			await page.getByRole('button', { name: url }).click();

			await expect(phone.getByRole('button', { name: buttonName })).toBeVisible();
		});
	}
});
