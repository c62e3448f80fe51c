import { expect, test } from '@/test/e2e/support/fixtures';

test('the choices of onboarding are kept after a relaunch', async ({ app, page }) => {
	await app.open({ isOnboarded: false });
	await page.getByRole('radio', { name: '5' }).tap();
	await page.getByRole('button', { name: 'Next' }).tap();
	await page.getByRole('radio', { name: '21:00' }).tap();
	await page.getByRole('button', { name: 'Start' }).tap();
	await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

	await app.relaunch({ path: '/settings' });

	await expect(page.getByRole('radio', { name: '5' })).toBeChecked();
	await expect(page.getByRole('button', { name: 'Closing time, 21:00' })).toBeVisible();
});

test('a link that launches a fresh install opens after onboarding', async ({ app, page }) => {
	await app.open({ isOnboarded: false, path: '/add?text=Buy%20milk' });
	await page.getByRole('button', { name: 'Next' }).tap();
	await page.getByRole('button', { name: 'Start' }).tap();

	await expect(page.getByRole('textbox')).toHaveValue('Buy milk');
});

test('a link that arrives during onboarding opens after it', async ({ app, page }) => {
	await app.open({ isOnboarded: false });
	await app.navigate('/add?text=Buy%20milk');
	await page.getByRole('button', { name: 'Next' }).tap();
	await page.getByRole('button', { name: 'Start' }).tap();

	await expect(page.getByRole('textbox')).toHaveValue('Buy milk');
});

test('the chosen language is kept after a relaunch', async ({ app, page }) => {
	await app.open({ path: '/settings' });
	await page.getByRole('button', { name: /^Language/ }).tap();
	await page.getByRole('radio', { name: '简体中文' }).tap();

	await app.relaunch({ path: '/' });

	await expect(page.getByRole('tab', { name: '今天' })).toBeVisible();
});

test('dragging a sheet down closes it', async ({ app, page }) => {
	await app.open({ path: '/settings' });
	await page.getByRole('button', { name: /^Closing time/ }).tap();

	const start = await app.touch.pressDown(page.getByRole('heading', { name: 'Closing time' }));
	await app.touch.moveTo({ x: start.x, y: start.y + 200 });
	await app.touch.release();

	await expect(page.getByRole('dialog')).toBeHidden();
});

test('scrolling a wheel changes its value', async ({ app, page }) => {
	await app.open({ path: '/settings' });
	await page.getByRole('button', { name: 'Closing time, 22:00' }).tap();
	const wheel = page.getByRole('slider', { name: 'Closing time' });

	const start = await app.touch.pressDown(wheel);
	await app.touch.moveTo({ x: start.x, y: start.y + 100 });
	await app.touch.release();

	await expect(wheel).toHaveAttribute('aria-valuetext', /^(18|19|20|21):/);
});
