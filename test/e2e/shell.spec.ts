import { finishOnboarding } from '@/test/e2e/support/finishOnboarding';
import { expect, test } from '@/test/e2e/support/fixtures';

test('swiping both practice cards leads to the first choice', async ({ app, page }) => {
	await app.open({ isOnboarded: false });

	await app.swipe(page.getByTestId('top-card'), 'right');
	await expect(page.getByRole('heading', { name: 'Not today? Swipe left' })).toBeVisible();
	await app.swipe(page.getByTestId('top-card'), 'left');

	await expect(page.getByRole('radiogroup', { name: 'Cards a day' })).toBeVisible();
});

test('a double tap on Next does not skip the closing time', async ({ app, page }) => {
	await app.open({ isOnboarded: false });
	await page.getByRole('button', { name: 'Skip' }).tap();

	await app.touch.doubleTap(page.getByRole('button', { name: 'Next' }));

	await expect(page.getByRole('radiogroup', { name: 'Closing time' })).toBeVisible();
});

test('Back from the import that onboarding opened leads to Today', async ({ app, page }) => {
	await app.open({ isOnboarded: false });
	await finishOnboarding(page, { exitLabel: 'Import my tasks' });
	await expect(page.getByRole('heading', { name: 'Import', exact: true })).toBeVisible();

	await page.getByRole('button', { name: 'Back', exact: true }).tap();

	await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('the choices of onboarding are kept after a relaunch', async ({ app, page }) => {
	await app.open({ isOnboarded: false });
	await finishOnboarding(page, { dealSize: 5, closingTime: '21:00' });
	await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

	await app.relaunch({ path: '/settings' });

	await expect(page.getByRole('radio', { name: '5' })).toBeChecked();
	await expect(page.getByRole('button', { name: 'Closing time, 21:00' })).toBeVisible();
});

test('a link that launches a fresh install opens after onboarding', async ({ app, page }) => {
	await app.open({ isOnboarded: false, path: '/add?text=Buy%20milk' });
	await finishOnboarding(page);

	await expect(page.getByRole('textbox')).toHaveValue('Buy milk');
});

test('a link that arrives during onboarding opens after it', async ({ app, page }) => {
	await app.open({ isOnboarded: false });
	await app.navigate('/add?text=Buy%20milk');
	await finishOnboarding(page);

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
